import pytest

from fanlight.accounts.models import Contact
from fanlight.core.database import db
from tests.agreements.helpers import (
    download_pdf,
    download_text,
    get_path,
    get_recipients,
    reload_agreement,
    sign_as_all,
)
from tests.factories.accounts import ADDRESS, create_tenant
from tests.factories.agreements import create_sent_agreement, sign_agreement
from tests.support.client import get_error, run_jobs, sign_in

NEW_CLAUSE = {"extraClauses": ["No candles."]}
NEW_TENANTS = [
    {"name": "Łukasz Żak", "email": "lukasz@example.test"},
    {"name": "Noor Rahman", "email": "noor@example.test"},
]


@pytest.fixture
def agreement(letting):
    """An agreement that only Łukasz has signed."""
    sent = create_sent_agreement(letting.landlord, letting.tenancy)
    return sign_agreement(letting.lukasz, sent).json


def count_signatures(version):
    return sum(signer["signedAt"] is not None for signer in version["signers"])


def test_edit_voids_signatures_and_keeps_them_in_the_history(letting, agreement):
    edited = letting.landlord.patch(get_path(agreement), NEW_CLAUSE).json

    assert (edited["status"], edited["versionNumber"], count_signatures(edited)) == ("draft", 2, 0)
    assert [count_signatures(version) for version in edited["earlierVersions"]] == [1]


def test_edit_leaves_the_earlier_pdf_unchanged(letting, agreement):
    expected_content = download_pdf(letting.lukasz, agreement)

    letting.landlord.patch(get_path(agreement), NEW_CLAUSE)
    run_jobs()

    assert download_pdf(letting.lukasz, agreement) == expected_content


def test_edit_that_changes_nothing_keeps_the_signatures(letting, agreement):
    edited = letting.landlord.patch(get_path(agreement), {"extraClauses": []}).json

    assert (edited["status"], count_signatures(edited)) == ("partiallySigned", 1)


def test_edit_notifies_the_signers(letting, agreement, outbox):
    letting.landlord.patch(get_path(agreement), NEW_CLAUSE)
    run_jobs()

    assert get_recipients(outbox, "being changed") == ["lukasz@example.test", "sian@example.test"]


def test_tenant_does_not_see_a_version_before_it_is_sent(letting, agreement):
    letting.landlord.patch(get_path(agreement), NEW_CLAUSE)
    draft = reload_agreement(letting.landlord, agreement)

    assert "candles" not in letting.sian.get(get_path(agreement)).text
    assert letting.sian.get(f"/files/{draft['pdfFileId']}").status_code == 403


def test_hash_of_an_earlier_version_is_refused(letting, agreement):
    letting.landlord.patch(get_path(agreement), NEW_CLAUSE)
    letting.landlord.post(get_path(agreement, "send"))
    run_jobs()

    assert get_error(sign_agreement(letting.sian, agreement)) == (409, "stalePdfSha256")


def test_edited_agreement_can_be_sent_and_signed_again(letting, agreement):
    letting.landlord.patch(get_path(agreement), NEW_CLAUSE)
    letting.landlord.post(get_path(agreement, "send"))

    completed = sign_as_all(letting.parties, reload_agreement(letting.sian, agreement))

    assert "No candles." in download_text(letting.sian, completed)


def test_void_notifies_the_signers(letting, agreement, outbox):
    letting.landlord.post(get_path(agreement, "void"))
    run_jobs()

    assert get_recipients(outbox, "withdrawn") == ["lukasz@example.test", "sian@example.test"]


def test_voided_agreement_can_be_replaced(letting, agreement):
    letting.landlord.post(get_path(agreement, "void"))

    assert create_sent_agreement(letting.landlord, letting.tenancy)["id"] != agreement["id"]


def test_new_rent_revises_the_agreement(letting, agreement):
    letting.landlord.patch(letting.tenancy_path, {"rentPence": 140_000})

    revised = reload_agreement(letting.landlord, agreement)
    assert (revised["status"], count_signatures(revised)) == ("draft", 0)
    assert "£1,400.00 a month" in download_text(letting.landlord, revised)


def test_corrected_tenant_name_revises_the_agreement(letting, agreement):
    tenant_path = f"{letting.tenancy_path}/tenants/{letting.tenancy.tenants[1].id}"

    letting.landlord.patch(tenant_path, {"name": "Siân Wyn"})

    assert reload_agreement(letting.landlord, agreement)["status"] == "draft"


def test_tenancy_edit_that_changes_no_term_keeps_the_signatures(letting, agreement):
    letting.landlord.patch(letting.tenancy_path, {"rentPence": 130_000})

    assert reload_agreement(letting.landlord, agreement)["status"] == "partiallySigned"


def test_rent_that_leaves_the_template_voids_the_agreement(letting, agreement):
    letting.landlord.patch(letting.tenancy_path, {"rentPence": 900_000})

    assert reload_agreement(letting.landlord, agreement)["voidReason"] == "termsChanged"


def test_removed_tenant_is_notified_and_loses_access(letting, agreement, outbox):
    letting.landlord.patch(letting.tenancy_path, {"tenants": NEW_TENANTS})
    run_jobs()

    assert "sian@example.test" in get_recipients(outbox, "being changed")
    assert letting.sian.get(get_path(agreement)).status_code == 403


def test_added_tenant_sees_nothing_of_an_earlier_version(letting, agreement):
    tenancy = letting.landlord.patch(letting.tenancy_path, {"tenants": NEW_TENANTS}).json
    noor = create_tenant(email="noor@example.test")
    db.session.get_one(Contact, tenancy["tenantIds"][1]).user_id = noor.user_id
    letting.landlord.post(get_path(agreement, "send"))

    view = sign_in(noor).get(get_path(agreement)).json

    assert view["earlierVersions"] == []
    assert [event["type"] for event in view["timeline"]] == ["agreementSent"]
    assert sign_in(noor).get(f"/files/{agreement['pdfFileId']}").status_code == 403


def test_changed_property_cannot_be_signed_for_on_the_old_version(letting, agreement):
    letting.home.address1 = "15 Albion Terrace"

    response = sign_agreement(letting.sian, agreement)

    assert get_error(response) == (409, "agreementOutdated")
    assert reload_agreement(letting.landlord, agreement)["premises"].startswith("15 Albion Terrace")


def test_draft_with_an_old_landlord_address_is_not_sent(letting, agreement):
    letting.landlord.patch(get_path(agreement), NEW_CLAUSE)
    letting.landlord.patch("/me", {"address": ADDRESS | {"address1": "9 New Road"}})

    response = letting.landlord.post(get_path(agreement, "send"))

    assert get_error(response) == (409, "agreementOutdated")
    revised = reload_agreement(letting.landlord, agreement)
    assert "9 New Road" in download_text(letting.landlord, revised)


def test_cancelled_tenancy_voids_the_agreement(letting, agreement):
    letting.landlord.post(f"{letting.tenancy_path}/cancel")

    assert reload_agreement(letting.landlord, agreement)["voidReason"] == "tenancyCancelled"
    assert letting.get_tenancy()["status"] == "cancelled"
    assert get_error(sign_agreement(letting.sian, agreement)) == (409, "agreementNotSignable")


def test_cancelled_tenancy_emails_a_signer_without_an_account(letting, agreement, outbox):
    letting.tenancy.tenants[1].user_id = None

    letting.landlord.post(f"{letting.tenancy_path}/cancel")
    run_jobs()

    assert get_recipients(outbox, "withdrawn") == ["sian@example.test"]
