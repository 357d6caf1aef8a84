from datetime import date, timedelta

import pytest
from sqlalchemy import union_all

from fanlight.accounts.sessions import find_membership_actor
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import db
from fanlight.files.models import JPEG_MIME
from fanlight.maintenance.models import MaintenanceStatus, Urgency
from fanlight.maintenance.queries import select_open_repairs
from fanlight.maintenance.services import create_repair_from_inspection
from fanlight.maintenance.task_queries import select_repair_tasks
from tests.factories.files import create_file
from tests.factories.maintenance import create_repair
from tests.support.client import get_item_ids, sign_in

PATH = "/maintenance-requests"


@pytest.fixture
def repair_ids(house):
    """The ids of five requests by name, oldest first."""
    values_by_name = {
        "closed": {"status": MaintenanceStatus.CLOSED, "urgency": Urgency.EMERGENCY},
        "visited": {"status": MaintenanceStatus.IN_PROGRESS, "visit_date": date(2027, 1, 8)},
        "routine": {"description": "Café door is 100% stuck", "assignee_id": house.admin.id},
        "urgent": {"urgency": Urgency.URGENT},
        "emergency": {"urgency": Urgency.EMERGENCY},
    }
    ids = {}
    for index, (name, values) in enumerate(values_by_name.items()):
        created_at = get_now() - timedelta(days=10 - index)
        repair = create_repair(
            house.property, house.tenant, house.tenancy, created_at=created_at, **values
        )
        ids[name] = str(repair.id)
    return ids


def test_a_manager_pages_through_emergencies_and_then_the_oldest(house, repair_ids):
    client = sign_in(house.admin)

    first_page = client.get(f"{PATH}?limit=2")
    second_page = client.get(PATH, query_string={"cursor": first_page.json["nextCursor"]})

    expected_names = ["emergency", "visited", "routine", "urgent", "closed"]
    assert get_item_ids(first_page) + get_item_ids(second_page) == [
        repair_ids[name] for name in expected_names
    ]


def test_a_tenant_sees_the_newest_first(house, repair_ids):
    assert get_item_ids(sign_in(house.tenant).get(PATH)) == list(reversed(repair_ids.values()))


@pytest.mark.parametrize(
    ("query_string", "expected_names"),
    [
        ("status=closed&status=inProgress", ["visited", "closed"]),
        ("urgency=urgent", ["urgent"]),
        ("isAssignedToMe=true", ["routine"]),
        ("search=albion cafe", ["routine"]),
        ("search=%25", ["routine"]),
    ],
)
def test_a_list_filter_returns_only_matching_repairs(
    house, repair_ids, query_string, expected_names
):
    response = sign_in(house.admin).get(f"{PATH}?{query_string}")

    assert get_item_ids(response) == [repair_ids[name] for name in expected_names]


@pytest.mark.parametrize("name", [None, "routine"])
def test_a_read_makes_at_most_eight_queries(house, repair_ids, sql_statements, name):
    client = sign_in(house.admin)
    client.get("/me")
    sql_statements.clear()

    response = client.get(f"{PATH}/{repair_ids[name]}" if name else PATH)

    assert response.status_code == 200
    assert len(sql_statements) <= 8


def test_open_repairs_exclude_closed_ones(house, repair_ids):
    open_ids = db.session.scalars(select_open_repairs(find_membership_actor(house.landlord.id)))

    assert set(map(str, open_ids)) == set(repair_ids.values()) - {repair_ids["closed"]}


def test_each_open_repair_has_one_task(house, repair_ids):
    statements = select_repair_tasks(find_membership_actor(house.admin.id), get_today())

    tasks = [(task.kind, str(task.ref_id)) for task in db.session.execute(union_all(*statements))]

    assert sorted(tasks) == [
        ("emergencyRepair", repair_ids["emergency"]),
        ("repairReported", repair_ids["routine"]),
        ("repairVisitPassed", repair_ids["visited"]),
        ("urgentRepairReported", repair_ids["urgent"]),
    ]


def test_an_inspection_item_becomes_a_private_repair_with_six_photos(house):
    photo_ids = [create_file(house.staff, JPEG_MIME).id for _ in range(7)]

    repair = create_repair_from_inspection(
        find_membership_actor(house.staff.id), house.property.id, "Kitchen: sink", photo_ids
    )

    assert repair.photo_file_ids == photo_ids[:6]
    assert sign_in(house.landlord).get(f"/files/{photo_ids[0]}").status_code == 200
    assert sign_in(house.tenant).get(f"/files/{photo_ids[0]}").status_code == 403
