from uuid import UUID

from fanlight.accounts.sessions import authenticate_token
from fanlight.agreements.task_queries import select_agreements_awaiting_signature
from fanlight.core.database import db
from tests.agreements.helpers import get_path
from tests.factories.agreements import (
    create_draft_agreement,
    create_draft_tenancy,
    create_sent_agreement,
    sign_agreement,
)
from tests.factories.properties import PropertyFactory
from tests.support.client import get_item_ids, run_jobs
from tests.support.tasks import get_task_kinds

MAX_QUERY_COUNT = 8


def test_draft_is_a_task_to_send(letting):
    create_draft_agreement(letting.landlord, letting.tenancy)

    assert get_task_kinds(letting.landlord, "agreement") == ["agreementToSend"]


def test_sent_agreement_is_a_task_to_sign(letting):
    create_sent_agreement(letting.landlord, letting.tenancy)

    assert get_task_kinds(letting.landlord, "agreement") == ["agreementToSign"]


def test_agreement_that_the_manager_has_signed_is_a_task_that_awaits_signature(letting):
    sign_agreement(letting.landlord, create_sent_agreement(letting.landlord, letting.tenancy))

    assert get_task_kinds(letting.landlord, "agreement") == ["agreementAwaitingSignature"]


def test_declined_agreement_is_a_task_until_it_is_replaced(letting):
    agreement = create_sent_agreement(letting.landlord, letting.tenancy)
    letting.sian.post(get_path(agreement, "decline"), {"reason": "Wrong rent"})
    assert get_task_kinds(letting.landlord, "agreement") == ["agreementDeclined"]

    create_draft_agreement(letting.landlord, letting.tenancy)
    assert get_task_kinds(letting.landlord, "agreement") == ["agreementToSend"]


def test_only_a_sent_agreement_awaits_signature(letting):
    other_tenancy = create_draft_tenancy(PropertyFactory(landlord_id=letting.home.landlord_id))
    create_draft_agreement(letting.landlord, other_tenancy)
    sent = create_sent_agreement(letting.landlord, letting.tenancy)

    statement = select_agreements_awaiting_signature(authenticate_token(letting.landlord.token))

    assert db.session.scalars(statement).all() == [UUID(sent["id"])]


def test_list_filters_by_any_of_several_statuses(letting):
    voided = create_draft_agreement(letting.landlord, letting.tenancy)
    letting.landlord.post(get_path(voided, "void"))
    sent = create_sent_agreement(letting.landlord, letting.tenancy)

    response = letting.landlord.get("/agreements?status=sent&status=partiallySigned")

    assert get_item_ids(response) == [sent["id"]]


def test_list_row_agrees_with_the_record_for_each_party(letting):
    agreement = create_sent_agreement(letting.landlord, letting.tenancy)
    sign_agreement(letting.sian, agreement)
    letting.landlord.patch(get_path(agreement), {"extraClauses": ["No candles."]})
    run_jobs()

    for client in letting.parties:
        [row] = client.get("/agreements").json["items"]
        record = client.get(get_path(agreement)).json
        signer_pairs = zip(row.pop("signers"), record["signers"], strict=True)
        assert row.items() <= record.items()
        assert all(summary.items() <= signer.items() for summary, signer in signer_pairs)


def test_reads_make_a_bounded_number_of_queries(letting, sql_statements):
    for _ in range(3):
        agreement = create_sent_agreement(letting.landlord, letting.tenancy)
        letting.landlord.post(get_path(agreement, "void"))

    for path in ("/agreements", get_path(agreement)):
        sql_statements.clear()
        assert letting.sian.get(path).status_code == 200
        assert len(sql_statements) <= MAX_QUERY_COUNT
