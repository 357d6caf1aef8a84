from datetime import UTC, date, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanlight.core.access import Role
from fanlight.core.clock import get_now
from fanlight.maintenance.models import MaintenanceStatus
from fanlight.maintenance.rules import TRANSITIONS, get_allowed_actions
from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_agent
from tests.factories.maintenance import MaintenanceCommentFactory, create_repair
from tests.support.client import get_error, run_concurrently, sign_in


def test_the_timeline_follows_each_status(house, path):
    manager = sign_in(house.staff)
    statuses = [
        manager.post(f"{path}/{action}").json["status"]
        for action in ("acknowledge", "start", "resolve")
    ]

    detail = sign_in(house.tenant).post(f"{path}/confirm").json

    assert [*statuses, detail["status"]] == ["acknowledged", "inProgress", "resolved", "closed"]
    assert [event["type"] for event in detail["timeline"]] == [
        "repairAcknowledged",
        "repairStarted",
        "repairResolved",
        "repairConfirmed",
    ]


@pytest.mark.parametrize(
    ("status", "expected_status"), [("reported", "acknowledged"), ("inProgress", "inProgress")]
)
def test_booking_a_visit_acknowledges_a_new_repair(house, repair, path, status, expected_status):
    repair.status = MaintenanceStatus(status)

    detail = sign_in(house.staff).patch(path, {"visitDate": "2027-01-20"}).json

    assert detail["status"] == expected_status


def test_a_tenant_reopens_with_a_note(house, repair, path):
    repair.status = MaintenanceStatus.RESOLVED

    detail = sign_in(house.tenant).post(f"{path}/reopen", {"note": "Still dripping"}).json

    assert (detail["status"], detail["comments"][0]["body"]) == ("reported", "Still dripping")


def test_a_tenant_cannot_confirm_an_unresolved_repair(house, path):
    assert get_error(sign_in(house.tenant).post(f"{path}/confirm")) == (409, "invalidTransition")


def test_a_tenant_cannot_resolve(house, path):
    assert sign_in(house.tenant).post(f"{path}/resolve").status_code == 403


def test_concurrent_transitions_apply_once(house, path):
    client = sign_in(house.staff)

    def send_acknowledgement():
        return client.post(f"{path}/acknowledge").status_code

    assert sorted(run_concurrently(send_acknowledgement, send_acknowledgement)) == [200, 409]


@given(st.sampled_from(MaintenanceStatus), st.sampled_from(Role))
def test_every_allowed_action_changes_the_status(status, role):
    targets = [TRANSITIONS[action].target_status for action in get_allowed_actions(status, role)]

    assert status not in targets


def test_an_internal_note_is_hidden_from_tenants(house, path):
    sign_in(house.staff).post(f"{path}/comments", {"body": "Tenant damage?", "isInternal": True})

    assert "Tenant damage?" in sign_in(house.landlord).get(path).text
    assert "Tenant damage?" not in sign_in(house.tenant).get(path).text


def test_a_tenant_cannot_write_an_internal_note(house, path):
    response = sign_in(house.tenant).post(f"{path}/comments", {"body": "Hi", "isInternal": True})

    assert response.status_code == 403


def test_a_patch_changes_only_the_fields_sent(house, path):
    client = sign_in(house.admin)
    client.patch(path, {"assigneeId": str(house.staff.id), "contractorName": "Aire Plumbing"})

    detail = client.patch(path, {"visitDate": "2027-01-12"}).json

    assert [detail[name] for name in ("assigneeId", "contractorName", "visitDate")] == [
        str(house.staff.id),
        "Aire Plumbing",
        "2027-01-12",
    ]


def test_a_past_visit_date_is_refused(house, path):
    response = sign_in(house.admin).patch(path, {"visitDate": "2027-01-09"})

    assert get_error(response) == (422, "visitDateInPast")


def test_an_unchanged_past_visit_date_is_accepted(house, repair, path):
    repair.visit_date = date(2027, 1, 9)

    assert sign_in(house.admin).patch(path, {"visitDate": "2027-01-09"}).status_code == 200


def test_a_member_of_another_agency_cannot_be_assigned(house, path):
    response = sign_in(house.admin).patch(path, {"assigneeId": str(create_agent().id)})

    assert get_error(response) == (403, "assigneeNotManager")


def test_removed_staff_are_no_longer_the_assignee(house, repair, path):
    repair.assignee_id = house.staff.id
    house.staff.removed_at = get_now()

    assert sign_in(house.admin).get(path).json["assigneeId"] is None


def test_a_share_cannot_move_to_another_tenancy(house, path):
    response = sign_in(house.admin).post(f"{path}/share", {"isSharedWithAllTenancies": True})

    assert get_error(response) == (409, "repairAlreadyShared")


@pytest.fixture
def former_tenant_path(house):
    tenancy = house.tenancy
    tenancy.status, tenancy.end_date = TenancyStatus.ENDED, date(2026, 12, 31)
    repair = create_repair(house.property, house.tenant, tenancy, visit_date=date(2027, 1, 12))
    for body, year in (("Earlier", 2026), ("Later", 2027)):
        MaintenanceCommentFactory(
            request_id=repair.id,
            author_id=house.staff.user_id,
            body=body,
            created_at=datetime(year, 1, 5, tzinfo=UTC),
        )
    return f"/maintenance-requests/{repair.id}"


def test_a_former_tenant_sees_nothing_newer_than_their_tenancy(house, former_tenant_path):
    client = sign_in(house.tenant)

    detail = client.get(former_tenant_path).json

    assert [comment["body"] for comment in detail["comments"]] == ["Earlier"]
    assert detail["visitDate"] is None
    assert client.get("/maintenance-requests").json["items"][0]["visitDate"] is None


def test_a_former_tenant_cannot_comment(house, former_tenant_path):
    response = sign_in(house.tenant).post(f"{former_tenant_path}/comments", {"body": "Hello"})

    assert response.status_code == 403
