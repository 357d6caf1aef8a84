from datetime import UTC, date, datetime
from hashlib import sha256

import pytest
from sqlalchemy import select, update

from fanlight.accounts.memberships import get_or_create_user
from fanlight.agreements.models import AgreementSigner
from fanlight.core.database import db
from fanlight.documents.models import DocumentCategory
from fanlight.privacy import erasure_jobs
from fanlight.privacy.archive import get_archive_path
from fanlight.referencing.models import ReferenceStatus
from fanlight.tenancies.models import Tenancy, TenancyStatus
from tests.factories.accounts import create_agent, create_landlord, create_tenant
from tests.factories.agreements import create_draft_tenancy, create_sent_agreement
from tests.factories.messaging import create_message
from tests.factories.properties import create_property
from tests.factories.referencing import create_reference
from tests.factories.tenancies import create_tenancy
from tests.privacy.history import create_signed_letting, upload_document
from tests.privacy.support import (
    EMAIL,
    MENTION,
    NAME,
    PERSON,
    create_pdf_upload,
    download_text,
    erase_account,
    find_columns_with_trace,
    request_deletion,
)
from tests.support.client import get_error, run_jobs, sign_in


def get_agreement(letting):
    return sign_in(letting.agent).get(letting.agreement_path).json


def end_tenancy(tenancy, end_date):
    statement = update(Tenancy).filter_by(id=tenancy.id)
    db.session.execute(statement.values(status=TenancyStatus.ENDED, end_date=end_date))
    run_jobs()


def test_erasure_runs_at_the_start_of_day_28_in_summer_time(clock):
    tenant = create_tenant(**PERSON)
    clock.move_to_date("2027-03-10")
    assert request_deletion(tenant)["erasureDate"] == "2027-04-06"

    clock.move_to(datetime(2027, 4, 5, 22, 59, tzinfo=UTC))
    run_jobs()
    assert ("users", "name") in find_columns_with_trace()

    clock.advance(minutes=2)
    run_jobs()
    assert find_columns_with_trace() == set()


def test_address_can_register_again_after_erasure(clock):
    tenant = create_tenant(**PERSON)
    erase_account(tenant, clock)

    assert get_or_create_user(EMAIL, None).id != tenant.user_id


def test_joint_tenant_keeps_a_pseudonymised_agreement_with_the_signed_hash(clock):
    letting = create_signed_letting()
    signed_hash = db.session.scalar(select(AgreementSigner.pdf_sha256))
    erase_account(letting.tenant, clock)

    agreement = get_agreement(letting)
    text = download_text(letting.joint_tenant, agreement["pdfFileId"])
    assert agreement["status"] == "signed"
    assert NAME not in text
    assert all(part in text for part in ("Former tenant", "joe@example.test", signed_hash))


def test_archive_keeps_the_signed_bytes_through_a_second_erasure(clock):
    letting = create_signed_letting()
    agreement = get_agreement(letting)
    erase_account(letting.tenant, clock)
    erase_account(letting.joint_tenant, clock)

    content = get_archive_path(agreement["pdfFileId"]).read_bytes()
    assert sha256(content).hexdigest() == agreement["pdfSha256"]


def test_failed_erasure_is_retried_with_the_original_archived(clock, monkeypatch):
    letting = create_signed_letting()
    agreement = get_agreement(letting)
    with monkeypatch.context() as patch:
        patch.setattr(erasure_jobs, "delete_imports_naming", lambda _subject: 1 / 0)
        erase_account(letting.tenant, clock)
    clock.advance(minutes=1)
    run_jobs()

    content = get_archive_path(agreement["pdfFileId"]).read_bytes()
    assert sha256(content).hexdigest() == agreement["pdfSha256"]
    assert find_columns_with_trace() == set()


def test_archive_is_purged_six_years_after_the_tenancy_ends(clock):
    letting = create_signed_letting()
    path = get_archive_path(get_agreement(letting)["pdfFileId"])
    erase_account(letting.tenant, clock)
    clock.move_to_date("2033-02-01")
    end_tenancy(letting.tenancy, date(2027, 2, 1))
    assert path.exists()

    clock.advance(days=1)
    run_jobs()
    assert not path.exists()


def test_archive_of_a_managed_live_tenancy_is_never_purged(clock):
    letting = create_signed_letting()
    path = get_archive_path(get_agreement(letting)["pdfFileId"])
    erase_account(letting.tenant, clock)

    clock.move_to_date("2040-01-01")
    run_jobs()

    assert path.exists()


def test_archive_is_purged_six_years_after_the_last_manager_leaves(clock):
    agent = create_agent()
    file = create_pdf_upload(agent, MENTION)
    letting = create_signed_letting(agent, uploadedFileId=str(file.id))
    request_deletion(agent)
    erase_account(letting.tenant, clock)
    clock.move_to_date("2033-01-10")
    run_jobs()
    assert get_archive_path(file.id).exists()

    clock.advance(days=1)
    run_jobs()
    assert not get_archive_path(file.id).exists()
    assert "has been removed" in download_text(letting.joint_tenant, file.id)


def test_uploaded_agreement_is_served_until_the_tenancy_ends(clock):
    agent = create_agent()
    file = create_pdf_upload(agent, MENTION)
    letting = create_signed_letting(agent, uploadedFileId=str(file.id))
    file_ids = [file.id, get_agreement(letting)["pdfFileId"]]
    erase_account(letting.tenant, clock)
    assert all(EMAIL in download_text(letting.joint_tenant, file_id) for file_id in file_ids)

    end_tenancy(letting.tenancy, date(2027, 2, 1))
    assert all("has been removed" in download_text(agent, file_id) for file_id in file_ids)
    assert all(get_archive_path(file_id).exists() for file_id in file_ids)


@pytest.mark.parametrize(
    ("text", "category", "is_kept"),
    [
        (MENTION, DocumentCategory.OTHER, False),
        (MENTION, DocumentCategory.GAS_SAFETY, True),
        ("The bins go out on Monday.", DocumentCategory.OTHER, True),
    ],
)
def test_upload_is_withdrawn_if_it_names_the_person_and_is_no_certificate(
    clock, text, category, is_kept
):
    landlord, tenant = create_landlord(), create_tenant(**PERSON)
    tenancy = create_tenancy(create_property(landlord), tenant)
    file_id = upload_document(landlord, tenancy, text, category)
    erase_account(tenant, clock)

    assert (text in download_text(landlord, file_id)) is is_kept


def test_unsigned_agreement_is_voided(clock):
    landlord, tenant = create_landlord(), create_tenant(**PERSON)
    tenancy = create_draft_tenancy(create_property(landlord), tenant)
    agreement = create_sent_agreement(sign_in(landlord), tenancy)
    erase_account(tenant, clock)

    assert sign_in(landlord).get(f"/agreements/{agreement['id']}").json["status"] == "voided"


def test_namesake_in_another_home_is_untouched(clock):
    agent, tenant, namesake = create_agent(), create_tenant(**PERSON), create_tenant(name=NAME)
    create_tenancy(create_property(agent), tenant)
    other_tenancy = create_tenancy(create_property(agent), namesake)
    (namesake_contact,) = other_tenancy.tenants
    create_message(agent, other_tenancy, f"Hello {NAME}")
    erase_account(tenant, clock)

    messages = sign_in(namesake).get(f"/threads/{other_tenancy.id}/messages").json["items"]
    assert [message["body"] for message in messages] == [f"Hello {NAME}"]
    assert namesake_contact.name == NAME


def test_contact_with_a_mistyped_address_loses_only_that_address(clock):
    (contact,) = create_tenancy(create_property(create_landlord())).tenants
    name, contact.email = contact.name, EMAIL
    erase_account(create_tenant(**PERSON), clock)

    assert (contact.name, contact.email, contact.erased_at) == (name, None, None)


def test_manager_erases_a_contact_without_ending_the_tenancy():
    landlord = create_landlord()
    tenancy = create_tenancy(create_property(landlord))
    (contact,) = tenancy.tenants
    contact.name, contact.email = NAME, EMAIL
    create_message(landlord, tenancy, f"Hello {NAME}")

    assert sign_in(landlord).post(f"/contacts/{contact.id}/erasure").status_code == 201
    run_jobs()

    assert find_columns_with_trace() == set()
    assert sign_in(landlord).get(f"/tenancies/{tenancy.id}").json["status"] == "active"


def test_erased_owner_is_not_offered_for_another_property():
    client = sign_in(create_agent())
    owner = client.post("/contacts", json={"name": NAME}).json

    client.post(f"/contacts/{owner['id']}/erasure")
    run_jobs()

    assert client.get("/contacts").json["items"] == []


def test_manager_cannot_erase_a_contact_who_has_an_account():
    landlord = create_landlord()
    (contact,) = create_tenancy(create_property(landlord), create_tenant()).tenants

    response = sign_in(landlord).post(f"/contacts/{contact.id}/erasure")

    assert get_error(response) == (409, "personHasAccount")


def test_manager_erases_an_applicant_from_their_own_references_only():
    agent = create_agent()
    applicant = {"applicant_name": NAME, "applicant_email": EMAIL}
    reference = create_reference(agent, is_paid=True, status=ReferenceStatus.COMPLETED, **applicant)
    other_reference = create_reference(create_agent(), **applicant)

    assert sign_in(agent).post(f"/references/{reference.id}/erasure").status_code == 201
    run_jobs()

    db.session.expire_all()
    assert reference.applicant_name.startswith("Former applicant")
    assert other_reference.applicant_name == NAME


def test_erasing_an_applicant_deletes_their_unpaid_reference():
    agent = create_agent()
    applicant = {"applicant_name": NAME, "applicant_email": EMAIL}
    reference = create_reference(agent, is_paid=True, status=ReferenceStatus.COMPLETED, **applicant)
    unpaid_id = create_reference(agent, **applicant).id

    sign_in(agent).post(f"/references/{reference.id}/erasure")
    run_jobs()

    assert sign_in(agent).get(f"/references/{unpaid_id}").status_code == 404


def test_applicant_is_not_erased_during_their_checks():
    agent = create_agent()
    reference = create_reference(agent, is_paid=True)

    response = sign_in(agent).post(f"/references/{reference.id}/erasure")

    assert get_error(response) == (409, "applicantCheckInProgress")


def test_applicant_who_became_a_tenant_is_not_erased_through_the_reference():
    agent = create_agent()
    tenancy = create_tenancy(create_property(agent), create_tenant(**PERSON))
    reference = create_reference(agent, tenancy, applicant_email=EMAIL)

    response = sign_in(agent).post(f"/references/{reference.id}/erasure")

    assert get_error(response) == (409, "applicantIsTenant")
