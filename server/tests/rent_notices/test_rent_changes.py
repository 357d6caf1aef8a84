from datetime import UTC, date, datetime

import pytest

from fanlight.properties.models import Nation
from tests.factories.rent_notices import create_notice
from tests.rent_notices.support import get_rent_pence, run_jobs_on
from tests.support.client import get_error, run_jobs, sign_in


@pytest.fixture
def change_path(tenancy):
    tenancy.property.nation = Nation.WALES
    return f"/tenancies/{tenancy.id}/change-rent"


def get_history(landlord, tenancy):
    return sign_in(landlord).get(f"/tenancies/{tenancy.id}/rent-history").json


def test_unanswered_notice_applies_at_midnight_in_london(clock, landlord, tenancy):
    create_notice(landlord, tenancy, effectiveDate="2027-06-10")
    clock.move_to(datetime(2027, 6, 9, 22, 59, tzinfo=UTC))
    run_jobs()
    assert get_rent_pence(tenancy) == 130_000
    clock.advance(minutes=1)
    run_jobs()
    assert get_rent_pence(tenancy) == 140_000


def test_missed_effective_date_is_caught_up_with_the_right_dates(clock, tenancy, notice_path):
    run_jobs_on(clock, "2027-03-14")
    assert get_rent_pence(tenancy) == 140_000
    assert tenancy.first_rent_increase_date == tenancy.last_rent_increase_date == date(2027, 3, 10)


def test_notice_applies_exactly_once(clock, landlord, tenancy, notice_path):
    run_jobs_on(clock, "2027-03-10")
    run_jobs_on(clock, "2027-03-11")
    changes = get_history(landlord, tenancy)["changes"]
    assert [(item["previousRentPence"], item["rentPence"]) for item in changes] == [
        (130_000, 140_000)
    ]


def test_later_increase_keeps_the_first_increase_date(clock, landlord, tenancy):
    tenancy.last_rent_increase_date = date(2026, 3, 10)
    create_notice(landlord, tenancy)
    run_jobs_on(clock, "2027-03-10")
    assert get_rent_pence(tenancy) == 140_000
    assert tenancy.first_rent_increase_date == date(2026, 3, 10)


def test_ended_tenancy_keeps_its_rent(clock, landlord, manager, tenancy, notice_path):
    manager.post(f"/tenancies/{tenancy.id}/end", {"endDate": "2027-03-09"})
    run_jobs_on(clock, "2027-03-10")
    assert get_rent_pence(tenancy) == 130_000
    assert sign_in(landlord).get(notice_path).json["isOpen"] is False


def test_history_says_when_the_rent_can_next_rise(clock, landlord, tenancy, notice_path):
    run_jobs_on(clock, "2027-03-10")
    assert get_history(landlord, tenancy)["earliestEffectiveDate"] == "2028-03-10"


def test_history_lists_a_correction(landlord, manager, tenancy):
    manager.post(f"/tenancies/{tenancy.id}/correct", {"rentPence": 131_000})
    corrections = get_history(landlord, tenancy)["corrections"]
    assert [item["summary"] for item in corrections] == [
        "Rent corrected from £1,300.00 to £1,310.00"
    ]


def test_assured_rent_cannot_change_without_a_notice(manager, tenancy):
    body = {"rentPence": 140_000, "startDate": "2027-01-10"}
    response = manager.post(f"/tenancies/{tenancy.id}/change-rent", body)
    assert get_error(response) == (409, "form4aRequired")


def test_past_local_change_applies_at_once(manager, tenancy, change_path):
    manager.post(change_path, {"rentPence": 140_000, "startDate": "2027-01-01"})
    assert get_rent_pence(tenancy) == 140_000


def test_future_local_change_waits_for_its_date(clock, manager, tenancy, change_path):
    manager.post(change_path, {"rentPence": 140_000, "startDate": "2027-02-10"})
    run_jobs_on(clock, "2027-02-09")
    assert get_rent_pence(tenancy) == 130_000
    run_jobs_on(clock, "2027-02-10")
    assert get_rent_pence(tenancy) == 140_000


def test_local_reduction_is_not_an_increase(manager, tenancy, change_path):
    manager.post(change_path, {"rentPence": 120_000, "startDate": "2027-01-01"})
    assert (get_rent_pence(tenancy), tenancy.last_rent_increase_date) == (120_000, None)


def test_cancelled_local_change_never_applies(clock, manager, tenancy, change_path):
    manager.post(change_path, {"rentPence": 140_000, "startDate": "2027-02-10"})
    manager.post(f"/tenancies/{tenancy.id}/cancel-rent-change")
    run_jobs_on(clock, "2027-02-10")
    assert get_rent_pence(tenancy) == 130_000


def test_local_change_must_follow_the_previous_one(manager, change_path):
    manager.post(change_path, {"rentPence": 140_000, "startDate": "2027-01-01"})
    response = manager.post(change_path, {"rentPence": 135_000, "startDate": "2026-12-01"})
    assert get_error(response) == (422, "rentChangeTooEarly")
