from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.notifications.models import Notification
from fanlight.properties.models import Nation
from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_tenant
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, run_jobs


@pytest.fixture
def joint_tenant(app):
    return create_tenant()


@pytest.fixture
def tenancy(home, tenant, joint_tenant):
    """Monthly from 10 June 2025. Today is 10 January 2027."""
    return create_tenancy(home, tenant, joint_tenant)


@pytest.fixture
def give_notice(tenant_client, tenancy):
    path = f"/tenancies/{tenancy.id}/give-notice"
    return lambda end_date: tenant_client.post(path, {"endDate": end_date})


@pytest.fixture
def record_end(landlord_client, tenancy):
    path = f"/tenancies/{tenancy.id}/end"
    return lambda end_date: landlord_client.post(path, {"endDate": end_date})


def get_notified_membership_ids(kind):
    return sorted(db.session.scalars(select(Notification.membership_id).filter_by(kind=kind)))


def get_status_after_jobs(tenancy):
    run_jobs()
    db.session.refresh(tenancy)
    return tenancy.status


def test_tenant_sees_earliest_end_date(tenant_client, tenancy):
    assert tenant_client.get(f"/tenancies/{tenancy.id}").json["earliestEndDate"] == "2027-03-10"


@pytest.mark.parametrize("end_date", ["2027-03-10", "2027-04-09", "2027-04-10"])
def test_valid_notice_sets_end_date(give_notice, end_date):
    tenancy = give_notice(end_date).json

    assert (tenancy["endDate"], tenancy["endReason"]) == (end_date, "tenantNotice")


@pytest.mark.parametrize(
    ("end_date", "expected_code", "expected_valid_date"),
    [
        ("2027-03-09", "tenantNoticeTooShort", "2027-03-10"),
        ("2027-03-20", "endNotAtPeriodBoundary", "2027-04-09"),
    ],
)
def test_invalid_notice_names_valid_date(give_notice, end_date, expected_code, expected_valid_date):
    response = give_notice(end_date)

    assert get_error(response) == (422, expected_code)
    assert response.json["error"]["details"]["validEndDate"] == expected_valid_date


def test_notice_is_announced_to_manager_and_joint_tenant(give_notice, landlord, joint_tenant):
    give_notice("2027-03-10")

    assert get_notified_membership_ids("tenantNoticeGiven") == sorted(
        [landlord.id, joint_tenant.id]
    )


def test_second_notice_is_refused(give_notice):
    give_notice("2027-03-10")

    assert get_error(give_notice("2027-04-09")) == (409, "tenancyAlreadyEnding")


def test_notice_outside_england_waits_for_manager(give_notice, home):
    home.nation = Nation.SCOTLAND

    tenancy = give_notice("2027-02-07").json

    assert (tenancy["noticeEndDate"], tenancy["endDate"]) == ("2027-02-07", None)


@pytest.mark.parametrize(
    ("end_date", "expected_status"),
    [("2027-01-01", "ended"), ("2027-01-10", "ended"), ("2027-01-11", "active")],
)
def test_recorded_end_applies_at_once_unless_in_future(record_end, end_date, expected_status):
    assert record_end(end_date).json["status"] == expected_status


def test_end_before_start_is_refused(record_end):
    assert get_error(record_end("2025-06-09")) == (422, "endBeforeStart")


def test_withdrawn_end_clears_notice(give_notice, landlord_client, tenancy):
    give_notice("2027-03-10")

    reply = landlord_client.post(f"/tenancies/{tenancy.id}/withdraw-end").json

    assert (reply["endDate"], reply["endReason"], reply["noticeEndDate"]) == (None, None, None)


@pytest.mark.parametrize(
    ("action", "body"), [("end", {"endDate": "2027-04-01"}), ("withdraw-end", None)]
)
def test_tenancy_cannot_extend_into_next_let(landlord_client, home, tenancy, action, body):
    tenancy.end_date = date(2027, 3, 31)
    create_tenancy(home, status=TenancyStatus.DRAFT, start_date=date(2027, 4, 1))

    response = landlord_client.post(f"/tenancies/{tenancy.id}/{action}", body)

    assert get_error(response) == (409, "tenancyOverlap")


def test_active_tenancy_cannot_be_cancelled(landlord_client, tenancy):
    assert landlord_client.post(f"/tenancies/{tenancy.id}/cancel").status_code == 409


def test_cancellation_is_announced_to_tenants(landlord_client, tenancy, tenant, joint_tenant):
    tenancy.status = TenancyStatus.AWAITING_SIGNATURE

    landlord_client.post(f"/tenancies/{tenancy.id}/cancel")

    assert get_notified_membership_ids("tenancyCancelled") == sorted([tenant.id, joint_tenant.id])


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (datetime(2027, 6, 30, 22, 59, tzinfo=UTC), TenancyStatus.ACTIVE),
        (datetime(2027, 6, 30, 23, 1, tzinfo=UTC), TenancyStatus.ENDED),
    ],
)
def test_tenancy_ends_after_last_day_in_london(tenancy, clock, now, expected_status):
    tenancy.end_date = date(2027, 6, 30)
    clock.move_to(now)

    assert get_status_after_jobs(tenancy) is expected_status


@pytest.mark.parametrize(
    ("start_date", "is_signed", "expected_status"),
    [
        (date(2027, 1, 3), True, TenancyStatus.ACTIVE),
        (date(2027, 1, 10), True, TenancyStatus.ACTIVE),
        (date(2027, 1, 11), True, TenancyStatus.AWAITING_SIGNATURE),
        (date(2027, 1, 10), False, TenancyStatus.AWAITING_SIGNATURE),
    ],
)
def test_signed_tenancy_starts_from_start_date(home, start_date, is_signed, expected_status):
    tenancy = create_tenancy(
        home,
        status=TenancyStatus.AWAITING_SIGNATURE,
        start_date=start_date,
        signed_at=get_now() if is_signed else None,
    )

    assert get_status_after_jobs(tenancy) is expected_status
