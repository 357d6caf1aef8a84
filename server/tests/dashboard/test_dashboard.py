from datetime import date

import pytest

from fanlight.accounts.sessions import create_session
from fanlight.core.task_list import TaskPriority
from fanlight.properties.models import PropertyStatus
from fanlight.tenancies.models import RentPeriod, TenancyStatus
from tests.factories.accounts import UserFactory, create_landlord
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import ApiClient, sign_in
from tests.support.tasks import get_task_kinds, get_tasks

IN_DATE = dict.fromkeys(["gas_safety_expiry", "epc_expiry", "eicr_expiry"], date(2027, 12, 1))


@pytest.fixture
def landlord(app):
    return create_landlord()


def get_dashboard(manager):
    return sign_in(manager).get("/dashboard").json


def test_user_without_a_membership_has_an_empty_dashboard(app):
    dashboard = ApiClient(create_session(UserFactory().id, None)).get("/dashboard").json

    assert not any(dashboard.values())


def test_property_count_includes_only_active_properties(landlord):
    for status in PropertyStatus:
        create_property(landlord, status=status)

    assert get_dashboard(landlord)["propertyCount"] == 1


def test_expired_or_missing_certificate_is_not_compliant(landlord):
    for gas_safety_expiry in (date(2027, 1, 10), date(2027, 1, 9), None):
        create_property(landlord, **IN_DATE | {"gas_safety_expiry": gas_safety_expiry})

    assert get_dashboard(landlord)["compliantPropertyCount"] == 1


def test_rent_roll_converts_active_weekly_rents_to_months(landlord):
    create_tenancy(create_property(landlord), rent_pence=130_000)
    create_tenancy(create_property(landlord), rent_pence=30_000, rent_period=RentPeriod.WEEKLY)
    create_tenancy(create_property(landlord), status=TenancyStatus.DRAFT)

    assert get_dashboard(landlord)["monthlyRentRollPence"] == 260_000


def test_tasks_are_ordered_by_priority_and_then_date(landlord):
    create_property(landlord, status=PropertyStatus.DRAFT)
    create_property(
        landlord,
        gas_safety_expiry=date(2027, 2, 1),
        epc_expiry=date(2027, 1, 20),
        eicr_expiry=date(2026, 1, 1),
    )

    assert get_task_kinds(sign_in(landlord)) == [
        "eicrExpired",
        "epcDueSoon",
        "gasSafetyDueSoon",
        "propertyDraft",
    ]


def test_task_pages_hold_each_task_once(landlord):
    for _ in range(3):
        create_property(landlord)
    client = sign_in(landlord)

    first_page = client.get("/tasks?limit=5").json
    second_page = client.get(f"/tasks?limit=5&cursor={first_page['nextCursor']}").json

    assert first_page["items"] + second_page["items"] == get_tasks(client)


def test_dashboard_takes_two_queries_and_at_most_one_per_priority(landlord, sql_statements):
    for _ in range(3):
        create_tenancy(create_property(landlord))
    client = sign_in(landlord)
    client.get("/me")
    sql_statements.clear()

    client.get("/dashboard")

    assert len(sql_statements) <= 2 + len(TaskPriority)
