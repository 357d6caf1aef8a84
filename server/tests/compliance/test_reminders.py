from datetime import UTC, date, datetime, timedelta

from sqlalchemy import select

from fanlight.core.database import db
from fanlight.notifications.models import Notification
from tests.factories.properties import create_property
from tests.support.client import run_jobs


def get_digests():
    statement = (
        select(Notification).filter_by(kind="certificateDigest").order_by(Notification.created_at)
    )
    return db.session.scalars(statement).all()


def test_each_threshold_is_reminded_once_across_the_change_to_summer_time(home, clock):
    home.gas_safety_expiry = expiry_date = date(2027, 4, 10)
    for remaining_days in (61, 60, 59, 31, 30, 29, 8, 7, 6, 1, 0, -1):
        clock.move_to_date(str(expiry_date - timedelta(remaining_days)))
        run_jobs()

    assert [(expiry_date - item.created_at.date()).days for item in get_digests()] == [60, 30, 7, 0]


def test_digest_waits_for_seven_in_the_morning_by_london_time(home, clock):
    home.gas_safety_expiry = date(2027, 4, 10)
    for hour in (5, 6):
        clock.move_to(datetime(2027, 4, 3, hour, tzinfo=UTC))
        run_jobs()

    assert [item.created_at.hour for item in get_digests()] == [6]


def test_several_certificates_share_one_digest(home):
    home.gas_safety_expiry = home.eicr_expiry = date(2027, 1, 17)
    run_jobs()

    assert [item.title for item in get_digests()] == ["2 certificates need renewing"]


def test_reminder_that_arises_after_the_digest_waits_for_the_next_day(landlord, home, clock):
    home.gas_safety_expiry = date(2027, 1, 15)
    run_jobs()
    create_property(landlord, eicr_expiry=date(2027, 1, 15))
    run_jobs()
    clock.advance(days=1)
    run_jobs()

    assert [item.created_at.day for item in get_digests()] == [10, 11]


def test_home_without_gas_gets_no_gas_reminder(home):
    home.has_gas, home.gas_safety_expiry = False, date(2027, 1, 17)
    run_jobs()

    assert get_digests() == []
