from smtplib import SMTPRecipientsRefused

import pytest

from fanlight.core.mail import send_mail
from fanlight.rent_notices.services import serving
from tests.factories.accounts import create_agent
from tests.factories.properties import create_property
from tests.factories.rent_notices import build_notice_body, build_proposal_body, create_notice
from tests.factories.tenancies import create_tenancy
from tests.rent_notices.support import get_rent_pence, run_jobs_on
from tests.support.client import get_error, run_jobs, sign_in
from tests.support.pdf import extract_pdf_text


@pytest.fixture
def fail_mail(monkeypatch):
    """Return a function that makes mail to the second tenant raise the given error."""

    def set_error(error):
        def send_mail_or_raise(recipient, *arguments):
            if recipient == "sian@example.test":
                raise error
            send_mail(recipient, *arguments)

        monkeypatch.setattr(serving, "send_mail", send_mail_or_raise)

    return set_error


def get_notice_recipients(outbox):
    return sorted(message.recipients[0] for message in outbox if message.attachments)


def get_subjects(outbox, recipient):
    return [message.subject for message in outbox if message.recipients == [recipient]]


def read_pdf_text(client, path):
    return extract_pdf_text(client.get(f"/files/{client.get(path).json['pdfFileId']}").data)


def test_each_tenant_is_emailed_the_stored_pdf(outbox, landlord, manager, tenancy):
    notice = manager.get(create_notice(landlord, tenancy)).json
    assert get_notice_recipients(outbox) == ["lukasz@example.test", "sian@example.test"]
    expected_content = manager.get(f"/files/{notice['pdfFileId']}").data
    assert {message.attachments[0].data for message in outbox} == {expected_content}


def test_service_by_email_records_the_address_and_time(manager, notice_path):
    notice = manager.get(notice_path).json
    assert [(item["email"], item["emailedAt"][:16]) for item in notice["recipients"]] == [
        ("lukasz@example.test", "2027-01-10T12:00"),
        ("sian@example.test", "2027-01-10T12:00"),
    ]
    assert notice["emailedAt"] is not None


def test_paper_notice_tells_tenants_that_the_app_is_not_service(outbox, landlord, tenants, tenancy):
    create_notice(landlord, tenancy, serviceMethod="handDelivery", servedDate="2027-01-10")
    assert get_notice_recipients(outbox) == []
    notification = sign_in(tenants[0]).get("/notifications").json["items"][0]
    assert "are not the formal notice" in notification["body"]


def test_temporary_failure_is_retried_without_repeating_an_email(
    outbox, fail_mail, monkeypatch, clock, landlord, manager, tenancy
):
    fail_mail(SMTPRecipientsRefused({"sian@example.test": (451, b"Try later")}))
    path = create_notice(landlord, tenancy)
    monkeypatch.undo()
    clock.advance(minutes=1)
    run_jobs()
    assert get_notice_recipients(outbox) == ["lukasz@example.test", "sian@example.test"]
    assert manager.get(path).json["status"] == "served"


def test_rejected_address_means_not_served_at_once(fail_mail, landlord, manager, tenancy):
    fail_mail(SMTPRecipientsRefused({"sian@example.test": (550, b"No such user")}))
    assert manager.get(create_notice(landlord, tenancy)).json["status"] == "notServed"


def test_tenant_without_an_account_is_emailed_that_their_copy_was_not_served(
    outbox, fail_mail, landlord, tenancy
):
    tenancy.tenants[0].user_id = None
    fail_mail(SMTPRecipientsRefused({"sian@example.test": (550, b"No such user")}))
    create_notice(landlord, tenancy)
    assert get_subjects(outbox, "lukasz@example.test")[1:] == ["Rent increase notice not served"]


def test_tenant_without_an_account_is_emailed_a_withdrawal(outbox, landlord, manager, tenancy):
    tenancy.tenants[0].user_id = None
    manager.post(f"{create_notice(landlord, tenancy)}/withdraw")
    run_jobs()
    assert get_subjects(outbox, "lukasz@example.test")[1:] == ["Rent increase withdrawn"]


def test_manager_is_notified_when_an_email_fails_all_day(
    fail_mail, clock, landlord, manager, tenancy
):
    fail_mail(ConnectionRefusedError())
    create_notice(landlord, tenancy)
    run_jobs_on(clock, "2027-01-11")
    assert manager.get("/notifications").json["items"][0]["kind"] == "rentNoticeNotServed"


def test_email_is_never_sent_after_the_day_of_service(outbox, clock, manager, tenancy):
    notice = manager.post("/rent-notices", build_notice_body(tenancy)).json
    run_jobs_on(clock, "2027-01-11")
    assert get_notice_recipients(outbox) == []
    assert manager.get(f"/rent-notices/{notice['id']}").json["status"] == "notServed"


def test_email_that_ends_after_midnight_is_not_service(monkeypatch, clock, landlord, tenancy):
    def send_mail_past_midnight(*_arguments):
        clock.advance(hours=7)

    monkeypatch.setattr(serving, "send_mail", send_mail_past_midnight)
    path = create_notice(landlord, tenancy)
    assert sign_in(landlord).get(path).json["status"] == "notServed"


def test_acceptance_in_the_app_does_not_replace_service(clock, manager, tenants, tenancy):
    notice = manager.post("/rent-notices", build_notice_body(tenancy)).json
    for tenant in tenants:
        assert sign_in(tenant).post(f"/rent-notices/{notice['id']}/accept").status_code == 200
    run_jobs_on(clock, "2027-03-10")
    assert get_rent_pence(tenancy) == 130_000


def test_withdrawn_notice_is_not_emailed(outbox, manager, tenancy):
    notice = manager.post("/rent-notices", build_notice_body(tenancy)).json
    manager.post(f"/rent-notices/{notice['id']}/withdraw")
    run_jobs()
    assert get_notice_recipients(outbox) == []


def test_served_notice_is_filed_in_the_documents_of_the_tenants(tenants, notice_path):
    documents = sign_in(tenants[0]).get("/documents").json["items"]
    assert [item["category"] for item in documents] == ["notice"]


def test_pdf_holds_the_values_of_the_tenancy_and_the_request(app):
    agent = create_agent(email="priya@example.test")
    tenancy = create_tenancy(
        create_property(agent, address1="9 Elm Road"), room_name="Attic", allows_email_service=True
    )
    charges = [{"type": "water", "existingPence": 2000, "proposedPence": 2550}]
    path = create_notice(agent, tenancy, charges=charges, jointLandlordNames=["Ada Pryce"])
    text = read_pdf_text(sign_in(agent), path)
    expected_values = [
        *(tenancy.tenants[0].name, "Attic, 9 Elm Road", "2 The Grove", "Ada Pryce", "Agency 0"),
        *("priya@example.test", "£1,300.00", "£1,400.00", "10 June 2025", "10 March 2027"),
        *("Water charges £20.00 £25.50", "Landlord’s agent Print name Priya Shah"),
    ]
    assert [value for value in expected_values if value not in text] == []


def test_landlord_can_leave_their_email_off_the_form(landlord, manager, tenancy):
    path = create_notice(landlord, tenancy, includesLandlordContactDetails=False)
    assert "@example.test" not in read_pdf_text(manager, path)


def test_preview_is_marked_and_serves_nothing(manager, tenancy):
    body = build_proposal_body(tenancy, serviceMethod="email")
    file_id = manager.post("/rent-notices/preview", body).json["fileId"]
    assert "Preview only" in extract_pdf_text(manager.get(f"/files/{file_id}").data)
    assert manager.get("/rent-notices").json["items"] == []


def test_tenant_cannot_read_a_preview(manager, tenants, tenancy):
    body = build_proposal_body(tenancy, serviceMethod="email")
    file_id = manager.post("/rent-notices/preview", body).json["fileId"]
    assert get_error(sign_in(tenants[0]).get(f"/files/{file_id}")) == (403, "forbidden")


def test_next_notice_starts_from_the_charges_that_took_effect(clock, landlord, tenancy):
    charges = [{"type": "water", "existingPence": 2000, "proposedPence": 2550}]
    create_notice(landlord, tenancy, charges=charges)
    run_jobs_on(clock, "2027-03-10")
    defaults = sign_in(landlord).get(f"/tenancies/{tenancy.id}/rent-notice-defaults").json
    assert defaults["charges"] == [{"type": "water", "existingPence": 2550, "proposedPence": 2550}]


@pytest.mark.parametrize("path_template", ["/rent-notices", "{notice}", "{tenancy}/rent-history"])
def test_notice_read_has_a_bounded_query_count(
    sql_statements, manager, tenancy, notice_path, path_template
):
    sql_statements.clear()
    response = manager.get(
        path_template.format(notice=notice_path, tenancy=f"/tenancies/{tenancy.id}")
    )
    assert response.status_code == 200
    assert len(sql_statements) <= 6
