import pytest

from tests.factories.rent_notices import build_notice_body
from tests.rent_notices.support import get_rent_pence, run_jobs_on
from tests.support.client import get_error, run_concurrently, sign_in


@pytest.fixture
def challenged_path(tenants, notice_path):
    sign_in(tenants[0]).post(f"{notice_path}/challenge", {"note": "Next door pays £1,250"})
    return notice_path


def test_notice_is_accepted_once_every_tenant_has_accepted(tenants, notice_path):
    statuses = [sign_in(tenant).post(f"{notice_path}/accept").json["status"] for tenant in tenants]
    assert statuses == ["served", "accepted"]


def test_simultaneous_acceptances_accept_the_notice(manager, tenants, notice_path):
    first_client, second_client = map(sign_in, tenants)
    run_concurrently(
        lambda: first_client.post(f"{notice_path}/accept"),
        lambda: second_client.post(f"{notice_path}/accept"),
    )
    assert manager.get(notice_path).json["status"] == "accepted"


def test_acceptance_does_not_lift_the_challenge_of_another_tenant(tenants, challenged_path):
    assert sign_in(tenants[1]).post(f"{challenged_path}/accept").json["status"] == "challenged"


def test_tenant_responds_once(tenants, challenged_path):
    response = sign_in(tenants[0]).post(f"{challenged_path}/accept")
    assert get_error(response) == (409, "invalidTransition")


def test_tenant_cannot_challenge_from_the_effective_date(clock, tenants, notice_path):
    clock.move_to_date("2027-03-10")
    response = sign_in(tenants[0]).post(f"{notice_path}/challenge")
    assert get_error(response) == (409, "invalidTransition")


def test_manager_cannot_accept_for_a_tenant(manager, notice_path):
    assert get_error(manager.post(f"{notice_path}/accept")) == (403, "forbidden")


def test_note_is_shown_to_managers_and_not_to_a_joint_tenant(manager, tenants, challenged_path):
    assert manager.get(challenged_path).json["tenantNote"] == "Next door pays £1,250"
    assert "Next door" not in sign_in(tenants[1]).get(challenged_path).text


def test_challenge_holds_the_rent(clock, tenancy, challenged_path):
    run_jobs_on(clock, "2027-03-10")
    assert get_rent_pence(tenancy) == 130_000


def test_rent_applies_from_its_date_if_no_application_was_made(
    clock, landlord, tenancy, challenged_path
):
    clock.move_to_date("2027-03-20")
    client = sign_in(landlord)
    client.post(f"{challenged_path}/record-outcome", {"outcome": "noApplication"})
    result = client.get(f"/tenancies/{tenancy.id}").json
    assert (result["rentPence"], result["lastRentIncreaseDate"]) == (140_000, "2027-03-10")


def test_agreed_rent_starts_on_the_agreed_date(clock, manager, tenancy, challenged_path):
    body = {"outcome": "agreed", "rentPence": 135_000, "startDate": "2027-04-10"}
    manager.post(f"{challenged_path}/record-outcome", body)
    run_jobs_on(clock, "2027-04-09")
    assert get_rent_pence(tenancy) == 130_000
    run_jobs_on(clock, "2027-04-10")
    assert get_rent_pence(tenancy) == 135_000


def test_tribunal_rent_is_capped_and_starts_with_the_next_period(clock, landlord, challenged_path):
    clock.move_to_date("2027-05-20")
    body = {"outcome": "tribunal", "rentPence": 150_000, "decisionDate": "2027-05-15"}
    notice = sign_in(landlord).post(f"{challenged_path}/record-outcome", body).json
    assert (notice["newRentPence"], notice["newRentStartDate"]) == (140_000, "2027-06-10")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"outcome": "agreed", "rentPence": 140_001}, "agreedRentOutOfRange"),
        ({"outcome": "agreed", "rentPence": 130_000}, "agreedRentOutOfRange"),
        ({"outcome": "agreed", "startDate": "2027-03-09"}, "agreedDateTooEarly"),
        ({"outcome": "agreed"}, "agreementUnchanged"),
        ({"outcome": "tribunal", "rentPence": 135_000}, "invalidInput"),
        (
            {"outcome": "tribunal", "rentPence": 135_000, "decisionDate": "2027-01-11"},
            "decisionDateOutOfRange",
        ),
    ],
)
def test_impossible_outcome_is_refused(manager, challenged_path, body, expected_code):
    response = manager.post(f"{challenged_path}/record-outcome", body)
    assert get_error(response) == (422, expected_code)


def test_challenge_made_outside_the_app_holds_the_rent(clock, manager, tenancy, notice_path):
    manager.post(f"{notice_path}/record-challenge")
    run_jobs_on(clock, "2027-03-10")
    assert get_rent_pence(tenancy) == 130_000


def test_challenge_recorded_after_the_effective_date_reverts_the_rent(
    clock, landlord, tenancy, notice_path
):
    run_jobs_on(clock, "2027-03-12")
    client = sign_in(landlord)
    client.post(f"{notice_path}/record-challenge")
    result = client.get(f"/tenancies/{tenancy.id}").json
    assert (result["rentPence"], result["lastRentIncreaseDate"]) == (130_000, None)


def test_withdrawn_notice_never_applies(clock, manager, tenancy, notice_path):
    manager.post(f"{notice_path}/withdraw")
    run_jobs_on(clock, "2027-03-10")
    assert get_rent_pence(tenancy) == 130_000


def test_withdrawal_allows_a_new_notice(manager, tenancy, notice_path):
    manager.post(f"{notice_path}/withdraw")
    assert manager.post("/rent-notices", build_notice_body(tenancy)).status_code == 201


def test_applied_notice_cannot_be_withdrawn(clock, landlord, notice_path):
    run_jobs_on(clock, "2027-03-10")
    response = sign_in(landlord).post(f"{notice_path}/withdraw")
    assert get_error(response) == (409, "invalidTransition")
