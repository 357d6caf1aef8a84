from datetime import date

import pytest

from fanlight.properties.models import Nation
from tests.factories.rent_notices import build_notice_body, create_notice
from tests.rent_notices.support import run_jobs_on
from tests.support.tasks import get_tasks


def get_rent_tasks(client):
    return [(task["kind"], task["dueDate"]) for task in get_tasks(client, "rent")]


@pytest.mark.parametrize(
    ("start_date", "expected_tasks"),
    [
        (date(2026, 3, 10), [("rentIncreaseAvailable", "2026-03-10")]),
        (date(2026, 3, 11), [("rentIncreaseUpcoming", "2027-03-11")]),
        (date(2026, 5, 11), []),
    ],
)
def test_task_says_when_the_rent_can_rise(manager, tenancy, start_date, expected_tasks):
    tenancy.start_date = start_date
    assert get_rent_tasks(manager) == expected_tasks


def test_no_increase_is_suggested_outside_england(manager, tenancy):
    tenancy.property.nation = Nation.SCOTLAND
    assert get_rent_tasks(manager) == []


def test_no_increase_is_suggested_while_a_notice_is_open(manager, notice_path):
    assert get_rent_tasks(manager) == []


def test_paper_notice_is_a_task_until_its_date(clock, landlord, manager, tenancy):
    values = {"serviceMethod": "post", "servedDate": "2027-01-12", "effectiveDate": "2027-04-10"}
    create_notice(landlord, tenancy, **values)
    assert get_rent_tasks(manager) == [("rentNoticeToDeliver", "2027-01-12")]
    clock.move_to_date("2027-01-13")
    assert get_rent_tasks(manager) == []


def test_challenge_is_a_task(manager, notice_path):
    manager.post(f"{notice_path}/record-challenge")
    assert get_rent_tasks(manager) == [("rentNoticeChallenged", "2027-03-10")]


def test_failed_service_is_a_task_until_a_new_notice(clock, landlord, manager, tenancy):
    manager.post("/rent-notices", build_notice_body(tenancy))
    run_jobs_on(clock, "2027-01-11")
    assert get_rent_tasks(manager)[0] == ("rentNoticeNotServed", "2027-01-10")
    create_notice(landlord, tenancy, effectiveDate="2027-04-10")
    assert get_rent_tasks(manager) == []
