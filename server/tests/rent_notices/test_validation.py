from datetime import date

import pytest

from fanlight.accounts.models import Contact, User
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.properties.models import Nation
from fanlight.tenancies.models import TenancyStatus
from tests.factories.rent_notices import build_notice_body, build_proposal_body
from tests.support.client import get_error, run_concurrently, sign_in
from tests.support.pdf import extract_pdf_text

BY_HAND = {"serviceMethod": "handDelivery", "servedDate": "2027-01-10"}


def get_violations(response):
    assert get_error(response) == (422, "noticeInvalid")
    return response.json["error"]["details"]["violations"]


def serve_notice(client, tenancy, **values):
    return client.post("/rent-notices", build_notice_body(tenancy, **values))


def erase_contact(contact):
    contact.name, contact.email, contact.erased_at = "Former tenant 7F3A", None, get_now()


def test_validation_reports_every_violation_and_the_earliest_date(manager, tenancy):
    tenancy.start_date = tenancy.period_start_date = date(2026, 8, 10)
    body = build_proposal_body(tenancy, proposedRentPence=130_000, effectiveDate="2027-02-01")
    result = manager.post("/rent-notices/validate", body).json
    assert result["violations"] == [
        "noticePeriodTooShort",
        "increaseIntervalTooShort",
        "notPeriodStart",
        "rentNotHigher",
    ]
    assert result["earliestEffectiveDate"] == "2027-08-10"


def test_fix_for_a_late_date_is_the_next_period_start(manager, tenancy):
    body = build_proposal_body(tenancy, effectiveDate="2027-06-01")
    assert (
        manager.post("/rent-notices/validate", body).json["nextValidEffectiveDate"] == "2027-06-10"
    )


def test_service_validates_against_the_date_in_london(landlord, tenancy, clock):
    clock.move_to_date("2027-06-10")
    clock.advance(hours=11, minutes=30)
    response = serve_notice(sign_in(landlord), tenancy, effectiveDate="2027-08-10")
    assert get_violations(response) == ["noticePeriodTooShort"]


def test_email_cannot_be_backdated(manager, tenancy):
    response = serve_notice(manager, tenancy, servedDate="2026-12-01", effectiveDate="2027-02-10")
    assert get_violations(response) == ["noticePeriodTooShort"]


def test_notice_period_counts_from_receipt_by_post(manager, tenancy):
    response = serve_notice(manager, tenancy, serviceMethod="post", servedDate="2027-01-12")
    assert get_violations(response) == ["noticePeriodTooShort"]


@pytest.mark.parametrize(
    ("method", "served_date"), [("handDelivery", "2027-01-09"), ("post", "2027-01-11")]
)
def test_paper_cannot_be_received_too_early(manager, tenancy, method, served_date):
    values = {"serviceMethod": method, "servedDate": served_date, "effectiveDate": "2027-04-10"}
    assert get_violations(serve_notice(manager, tenancy, **values)) == ["servedDateTooEarly"]


def test_paper_needs_a_served_date(manager, tenancy):
    response = serve_notice(manager, tenancy, serviceMethod="post")
    assert list(response.json["error"]["details"]["fields"]) == ["servedDate"]


def test_email_needs_the_agreement_to_allow_it(manager, tenancy):
    tenancy.allows_email_service = False
    assert get_violations(serve_notice(manager, tenancy)) == ["emailServiceNotAllowed"]


def test_email_needs_an_address_for_every_tenant(manager, tenancy):
    tenancy.tenants[1].email = None
    assert get_violations(serve_notice(manager, tenancy)) == ["tenantEmailMissing"]


def test_erased_tenant_cannot_be_served_by_email(manager, tenancy):
    erase_contact(tenancy.tenants[0])
    assert "tenantErased" in get_violations(serve_notice(manager, tenancy))


@pytest.mark.parametrize("names", [[], ["former tenant 7f3a"]], ids=["no name", "pseudonym"])
def test_erased_tenant_needs_a_legal_name(manager, tenancy, names):
    erase_contact(tenancy.tenants[0])
    legal_names = [{"contactId": str(tenancy.tenants[0].id), "name": name} for name in names]
    response = serve_notice(manager, tenancy, **BY_HAND, legalNames=legal_names)
    assert get_violations(response) == ["legalNameMissing"]


def test_notice_names_an_erased_tenant_by_their_legal_name(manager, tenancy):
    erase_contact(tenancy.tenants[0])
    legal_names = [{"contactId": str(tenancy.tenants[0].id), "name": "Jan Kowalski"}]
    notice = serve_notice(manager, tenancy, **BY_HAND, legalNames=legal_names).json
    text = extract_pdf_text(manager.get(f"/files/{notice['pdfFileId']}").data)
    assert "Jan Kowalski Siân Ŵyn" in text
    assert "7F3A" not in text


def test_included_charges_cannot_exceed_the_rent(manager, tenancy):
    charges = [{"type": "water", "proposedPence": 140_001}]
    assert get_violations(serve_notice(manager, tenancy, charges=charges)) == ["chargesExceedRent"]


def test_second_notice_is_refused_while_one_is_open(manager, tenancy, notice_path):
    assert get_violations(serve_notice(manager, tenancy)) == ["noticeAlreadyOpen"]


def test_two_simultaneous_notices_leave_one_open(landlord, manager, tenancy):
    body, other_session = build_notice_body(tenancy), sign_in(landlord)
    responses = run_concurrently(
        lambda: manager.post("/rent-notices", body),
        lambda: other_session.post("/rent-notices", body),
    )
    assert sorted(response.status_code for response in responses) == [201, 422]
    assert len(manager.get("/rent-notices").json["items"]) == 1


def test_confirmed_increase_restarts_the_interval(manager, tenancy):
    history = {"firstRentIncreaseDate": "2026-06-10", "lastRentIncreaseDate": "2026-06-10"}
    response = serve_notice(manager, tenancy, increaseHistory=history)
    assert get_violations(response) == ["increaseIntervalTooShort"]


def test_confirmed_increases_are_stored_on_service(manager, tenancy):
    history = {"firstRentIncreaseDate": "2025-12-10", "lastRentIncreaseDate": "2026-06-10"}
    serve_notice(manager, tenancy, increaseHistory=history, effectiveDate="2027-06-10")
    assert manager.get(f"/tenancies/{tenancy.id}").json.items() >= history.items()


def test_increase_that_fanlight_recorded_cannot_be_denied(manager, tenancy):
    tenancy.is_already_signed = False
    tenancy.last_rent_increase_date = date(2026, 6, 10)
    history = {"firstRentIncreaseDate": None, "lastRentIncreaseDate": None}
    response = serve_notice(manager, tenancy, increaseHistory=history)
    assert get_error(response) == (422, "increaseHistoryFixed")


def test_notice_needs_the_address_of_the_landlord(landlord, manager, tenancy):
    db.session.get_one(User, landlord.user_id).address = None
    db.session.get_one(Contact, landlord.contact_id).address = None
    assert get_error(serve_notice(manager, tenancy)) == (422, "landlordAddressMissing")


def test_form_4a_does_not_apply_in_wales(manager, tenancy):
    tenancy.property.nation = Nation.WALES
    assert get_error(serve_notice(manager, tenancy)) == (422, "form4aNotApplicable")


def test_ended_tenancy_cannot_be_served(manager, tenancy):
    tenancy.status = TenancyStatus.ENDED
    assert get_error(serve_notice(manager, tenancy)) == (409, "invalidTransition")


def test_terms_cannot_be_corrected_under_an_open_notice(manager, tenancy, notice_path):
    response = manager.post(f"/tenancies/{tenancy.id}/correct", {"periodStartDate": "2025-07-01"})
    assert get_error(response) == (409, "rentIncreasePending")
