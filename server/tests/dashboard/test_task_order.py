"""The task list is merged from one query per priority, on the benchmark's seeded portfolio."""

import pytest

from benchmarks.seeding import seed_portfolios
from benchmarks.seeding.people import build_token
from fanlight.appointments.models import Appointment
from fanlight.core.records import add_record
from tests.factories.accounts import create_agent, create_landlord
from tests.factories.properties import create_property
from tests.support.client import ApiClient, sign_in
from tests.support.tasks import get_task_kinds

# psycopg prepares a statement after this many executions.
PREPARE_THRESHOLD = 5


@pytest.fixture
def clients(app):
    seed_portfolios({"first": 60, "second": 20})
    return [ApiClient(build_token(key, "agentAdmin")) for key in ("first", "second")]


def fetch_all_tasks(client, limit):
    page = client.get(f"/tasks?limit={limit}").json
    tasks = page["items"]
    while page["nextCursor"]:
        page = client.get(f"/tasks?limit={limit}&cursor={page['nextCursor']}").json
        tasks += page["items"]
    return tasks


def test_small_pages_hold_the_same_tasks_as_one_large_page(clients):
    expected_tasks = clients[0].get("/tasks?limit=100").json["items"]

    assert 20 < len(expected_tasks) < 100
    assert fetch_all_tasks(clients[0], limit=2) == expected_tasks


def test_cached_statement_returns_only_the_tasks_of_its_caller(clients):
    first_ids, second_ids = (
        {task["propertyId"] for task in fetch_all_tasks(client, limit=100)} for client in clients
    )

    assert second_ids
    assert first_ids.isdisjoint(second_ids)


def test_tasks_are_ordered_by_priority_and_then_by_date(clients):
    keys = [(task["priority"], task["dueDate"]) for task in fetch_all_tasks(clients[0], limit=7)]

    assert keys == sorted(keys)


def test_reused_plan_returns_current_results(app):
    landlord = create_landlord()
    client = sign_in(landlord)
    for _ in range(PREPARE_THRESHOLD + 1):
        client.get("/dashboard")
    create_property(landlord)

    assert client.get("/dashboard").json["propertyCount"] == 1


def test_email_address_with_sql_characters_stays_text_in_a_task_query(app):
    email = "o'brien%s--@example.test"
    landlord = create_landlord()
    add_record(
        Appointment(
            property_id=create_property(landlord).id, requested_by=landlord.user_id, email=email
        )
    )

    assert get_task_kinds(sign_in(create_agent(email=email))) == ["appointmentRequested"]
