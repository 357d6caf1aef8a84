"""Concurrent requests to one gevent process."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories.agreements import build_signature
from tests.fakes.payment_gateway import build_card_body
from tests.faults.support import records

# More than the connections in a process's pool.
REQUEST_COUNT = 20


@pytest.fixture(scope="module")
def let(deployment):
    return records.create_let(deployment)


def post_concurrently(client, path, body, *, has_same_key):
    keys = [f"{path}:{0 if has_same_key else index}" for index in range(REQUEST_COUNT)]
    with ThreadPoolExecutor(REQUEST_COUNT) as executor:
        return list(executor.map(lambda key: client.post_with_key(path, body, key), keys))


def count_successes(responses):
    assert max(response.status_code for response in responses) < 500
    return sum(response.ok for response in responses)


def test_duplicates_with_one_key_all_get_the_first_reply(let):
    responses = post_concurrently(let.tenant, let.messages_path, {"body": "Hi"}, has_same_key=True)

    assert {(response.status_code, response.text) for response in responses} == {
        (201, responses[0].text)
    }
    assert records.list_message_bodies(let) == ["Hi"]


@pytest.mark.parametrize(("has_same_key", "expected_count"), [(True, REQUEST_COUNT), (False, 1)])
def test_concurrent_payments_charge_once(deployment, let, has_same_key, expected_count):
    path, body = records.create_payment_path(let.landlord), {"card": build_card_body()}

    responses = post_concurrently(let.landlord, path, body, has_same_key=has_same_key)

    assert count_successes(responses) == expected_count
    assert len(records.list_charges(deployment, path)) == 1


def test_concurrent_notices_serve_one(let):
    body = records.build_earliest_notice_body(let)

    responses = post_concurrently(let.landlord, "/rent-notices", body, has_same_key=False)

    assert count_successes(responses) == 1


def test_concurrent_signatures_record_one(deployment):
    let = records.create_let(deployment, is_signed=False)
    agreement = records.send_agreement(let)
    path = f"/agreements/{agreement['id']}/sign"

    responses = post_concurrently(let.tenant, path, build_signature(agreement), has_same_key=False)

    assert count_successes(responses) == 1
