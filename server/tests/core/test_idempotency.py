import pytest

from tests.factories.accounts import create_agent
from tests.support.client import get_error, get_item_ids, run_concurrently, sign_in

HEADERS = {"Idempotency-Key": "key-1"}


@pytest.fixture
def client(app):
    return sign_in(create_agent())


def create_contact(client, name="Sam"):
    return client.post("/contacts", {"name": name}, headers=HEADERS)


def test_repeated_key_returns_the_first_reply(client):
    first_response, second_response = create_contact(client), create_contact(client, "Alex")

    assert (second_response.status_code, second_response.json) == (201, first_response.json)


def test_concurrent_duplicates_create_one_record(client):
    run_concurrently(lambda: create_contact(client), lambda: create_contact(client))

    assert len(get_item_ids(client.get("/contacts"))) == 1


def test_key_is_scoped_to_its_user(client):
    create_contact(client)

    assert create_contact(sign_in(create_agent()), "Alex").json["name"] == "Alex"


def test_refused_request_does_not_consume_its_key(client):
    create_contact(client, "")

    assert create_contact(client).status_code == 201


def test_key_sent_to_another_route_is_refused(client):
    create_contact(client)
    response = client.post("/me/memberships", {"role": "landlord"}, headers=HEADERS)

    assert get_error(response) == (422, "idempotencyKeyReused")
