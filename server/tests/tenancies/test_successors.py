from datetime import UTC, datetime

import pytest

from fanlight.tenancies.models import TenancyStatus
from fanlight.tenancies.services.lifecycle import lock_tenancy, mark_tenancy_signed
from tests.factories.accounts import create_tenant
from tests.factories.maintenance import create_repair
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, get_item_ids, run_jobs, sign_in

NEW_TENANT = {"name": "Noor Rahman", "email": "noor@example.test"}


@pytest.fixture
def leaver(app):
    return create_tenant()


@pytest.fixture
def predecessor(home, tenant, leaver):
    return create_tenancy(home, tenant, leaver, room_name="Room 1")


@pytest.fixture
def post_successor(landlord_client, predecessor):
    body = {
        "startDate": "2027-02-01",
        "leavingTenantIds": [str(predecessor.tenants[1].id)],
        "newTenants": [NEW_TENANT],
    }
    path = f"/tenancies/{predecessor.id}/successors"
    return lambda **values: landlord_client.post(path, {**body, **values})


@pytest.fixture
def read_predecessor(landlord_client, predecessor):
    return lambda: landlord_client.get(f"/tenancies/{predecessor.id}").json


def sign_successor(response):
    successor = lock_tenancy(response.json["id"])
    successor.status = TenancyStatus.AWAITING_SIGNATURE
    mark_tenancy_signed(successor, None, allows_email_service=True)
    return successor


def test_successor_carries_over_terms_and_staying_tenant(post_successor, read_predecessor):
    successor, predecessor = post_successor().json, read_predecessor()

    copied_field_names = ["roomName", "rentPence", "rentPeriod", "depositPence", "periodStartDate"]
    assert [successor[name] for name in copied_field_names] == [
        predecessor[name] for name in copied_field_names
    ]
    assert [item["name"] for item in successor["tenants"]] == [
        predecessor["tenants"][0]["name"],
        "Noor Rahman",
    ]


def test_unsigned_successor_leaves_predecessor_running(post_successor, read_predecessor, clock):
    post_successor()
    clock.move_to(datetime(2027, 2, 2, tzinfo=UTC))

    run_jobs()

    assert (read_predecessor()["status"], read_predecessor()["endDate"]) == ("active", None)


def test_signed_successor_takes_over_on_start_date(post_successor, landlord_client, clock):
    sign_successor(post_successor())
    clock.move_to(datetime(2027, 2, 1, 0, 1, tzinfo=UTC))

    run_jobs()

    tenancies = landlord_client.get("/tenancies").json["items"]
    assert [(item["status"], item["endDate"]) for item in tenancies] == [
        ("active", None),
        ("ended", "2027-01-31"),
    ]


def test_successor_signed_late_takes_over_at_once(post_successor, read_predecessor):
    successor = sign_successor(post_successor(startDate="2027-01-05"))

    assert (successor.status, read_predecessor()["status"]) == ("active", "ended")


def test_cancelled_signed_successor_resumes_predecessor(
    post_successor, read_predecessor, landlord_client
):
    successor = sign_successor(post_successor())

    landlord_client.post(f"/tenancies/{successor.id}/cancel")

    assert (read_predecessor()["endDate"], read_predecessor()["successorId"]) == (None, None)


@pytest.mark.parametrize(
    ("end_date", "reason"), [("2027-06-30", "mutualAgreement"), ("2027-01-31", "sharerReplaced")]
)
def test_cancelled_signed_successor_restores_earlier_end(
    post_successor, predecessor, read_predecessor, landlord_client, end_date, reason
):
    body = {"endDate": end_date, "reason": reason}
    landlord_client.post(f"/tenancies/{predecessor.id}/end", body)
    successor = sign_successor(post_successor())

    landlord_client.post(f"/tenancies/{successor.id}/cancel")

    assert (read_predecessor()["endDate"], read_predecessor()["endReason"]) == (end_date, reason)


def test_cancelled_signed_successor_keeps_end_recorded_since(
    post_successor, predecessor, read_predecessor, landlord_client
):
    successor = sign_successor(post_successor())
    landlord_client.post(f"/tenancies/{predecessor.id}/end", {"endDate": "2027-01-20"})

    landlord_client.post(f"/tenancies/{successor.id}/cancel")

    assert read_predecessor()["endDate"] == "2027-01-20"


def test_leaver_sees_nothing_of_successor(post_successor, predecessor, leaver):
    post_successor()
    client = sign_in(leaver)

    assert get_item_ids(client.get("/tenancies")) == [str(predecessor.id)]
    assert client.get(f"/tenancies/{predecessor.id}").json["successorId"] is None


def test_second_successor_is_refused(post_successor):
    post_successor()

    assert get_error(post_successor()) == (409, "tenancyOverlap")


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"startDate": "2025-06-10"}, "successorStartsTooEarly"),
        ({"leavingTenantIds": [], "newTenants": []}, "noSharerChanged"),
        ({"depositPence": 150_001}, "depositAboveCap"),
    ],
)
def test_invalid_successor_is_refused(post_successor, values, expected_code):
    assert get_error(post_successor(**values)) == (422, expected_code)


@pytest.mark.parametrize(("new_tenant_count", "expected_status"), [(11, 201), (12, 422)])
def test_staying_tenant_counts_towards_the_limit(post_successor, new_tenant_count, expected_status):
    new_tenants = [
        {**NEW_TENANT, "email": f"noor{index}@example.test"} for index in range(new_tenant_count)
    ]

    assert post_successor(newTenants=new_tenants).status_code == expected_status


def test_one_sharer_must_stay(post_successor, predecessor):
    response = post_successor(leavingTenantIds=[str(contact.id) for contact in predecessor.tenants])

    assert get_error(response) == (422, "noSharerStaying")


def test_leaving_contact_must_be_tenant(post_successor, home):
    assert post_successor(leavingTenantIds=[str(home.landlord_id)]).status_code == 403


@pytest.fixture
def earlier_repair_path(home, tenant, predecessor, post_successor):
    """A repair of a tenancy that has since ended, with the leaver replaced."""
    repair = create_repair(home, tenant, predecessor)
    sign_successor(post_successor(startDate="2027-01-10"))
    return f"/maintenance-requests/{repair.id}"


def test_only_the_staying_tenant_can_comment_on_an_earlier_repair(
    earlier_repair_path, tenant, leaver
):
    clients = [sign_in(tenant), sign_in(leaver)]
    body = {"body": "It still drips."}

    can_comment = [client.get(earlier_repair_path).json["canComment"] for client in clients]
    replies = [client.post(f"{earlier_repair_path}/comments", body) for client in clients]

    assert can_comment == [True, False]
    assert [reply.status_code for reply in replies] == [201, 403]


def test_only_the_staying_tenant_is_notified_of_an_earlier_repair(
    earlier_repair_path, landlord_client, tenant, leaver
):
    landlord_client.post(f"{earlier_repair_path}/resolve")

    newest_notifications = [
        sign_in(item).get("/notifications").json["items"][0] for item in (tenant, leaver)
    ]

    assert [item["kind"] for item in newest_notifications] == ["repairResolved", "tenancyEnded"]
