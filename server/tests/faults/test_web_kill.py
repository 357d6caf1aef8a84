"""gunicorn is killed after four requests have done their work, and before they have committed."""

from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import pytest

from tests.factories.agreements import build_signature
from tests.fakes.payment_gateway import build_card_body
from tests.faults.support import records
from tests.faults.support.processes import wait_until


@pytest.fixture(scope="module")
def outcome(deployment):
    let, draft_let = records.create_let(deployment), records.create_let(deployment, is_signed=False)
    agreement = records.send_agreement(draft_let)
    agreement_path = f"/agreements/{agreement['id']}"
    payment_path = records.create_payment_path(let.landlord)
    let.tenant.post(let.messages_path, {"body": "Acknowledged"})
    writes = [
        (let.landlord, payment_path, {"card": build_card_body()}),
        (let.landlord, "/rent-notices", records.build_earliest_notice_body(let)),
        (let.tenant, let.messages_path, {"body": "Interrupted"}),
        (draft_let.tenant, f"{agreement_path}/sign", build_signature(agreement)),
    ]
    deployment.wait_for_jobs()

    with ThreadPoolExecutor(len(writes)) as executor:
        with deployment.block_commits():
            futures = [
                executor.submit(client.post_until_acknowledged, path, body)
                for client, path, body in writes
            ]
            wait_until(lambda: records.list_charges(deployment, payment_path))
            wait_until(lambda: deployment.count_blocked_connections() >= len(writes))
            deployment.web_server.kill()
        deployment.web_server.start()
        reference, *_ = [future.result() for future in futures]
    deployment.wait_for_jobs()

    return SimpleNamespace(
        let=let,
        reference=reference,
        charges=records.list_charges(deployment, payment_path),
        agreement=draft_let.landlord.get(agreement_path),
    )


def test_card_is_charged_once(outcome):
    assert (len(outcome.charges), outcome.reference["paymentStatus"]) == (1, "paid")


def test_signature_is_recorded_once(outcome):
    event_types = [event["type"] for event in outcome.agreement["timeline"]]

    assert event_types.count("agreementSignatureAdded") == 1


def test_notice_is_served_once(outcome, deployment):
    emails = deployment.smtp_server.list_messages(outcome.let.tenant_email, records.NOTICE_SUBJECT)

    assert (len(outcome.let.landlord.list_items("/rent-notices")), len(emails)) == (1, 1)


def test_no_message_is_lost_or_repeated(outcome):
    assert records.list_message_bodies(outcome.let) == ["Acknowledged", "Interrupted"]
