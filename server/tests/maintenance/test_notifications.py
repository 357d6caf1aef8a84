from sqlalchemy import select

from fanlight.accounts.models import Contact, User
from fanlight.core.database import db
from fanlight.maintenance.models import MaintenanceStatus, Urgency
from fanlight.notifications.models import Notification
from tests.factories.maintenance import build_report
from tests.factories.properties import create_property
from tests.support.client import run_jobs, sign_in


def get_notified_ids(**conditions):
    return set(db.session.scalars(select(Notification.membership_id).filter_by(**conditions)))


def get_manager_ids(house):
    return {house.admin.id, house.staff.id, house.landlord.id}


def report_emergency(reporter, home):
    sign_in(reporter).post("/maintenance-requests", build_report(home, urgency="emergency"))


def test_an_emergency_overrides_the_preferences_of_every_manager(house):
    report_emergency(house.tenant, house.property)

    assert get_notified_ids(is_urgent=True) == get_manager_ids(house)


def test_an_emergency_is_emailed_to_every_manager(house, outbox):
    report_emergency(house.tenant, house.property)
    run_jobs()

    managers = (house.admin, house.staff, house.landlord)
    expected_emails = [db.session.get_one(User, manager.user_id).email for manager in managers]
    emails = [mail.recipients[0] for mail in outbox if mail.subject.startswith("Emergency repair")]
    assert sorted(emails) == sorted(expected_emails)


def test_an_emergency_is_emailed_to_a_landlord_without_an_account(house, outbox):
    home = create_property(house.admin)

    report_emergency(house.staff, home)
    run_jobs()

    assert [db.session.get_one(Contact, home.landlord_id).email] in [
        mail.recipients for mail in outbox
    ]


def test_raising_the_urgency_to_emergency_alerts_the_other_managers(house, path):
    sign_in(house.staff).patch(path, {"urgency": "emergency"})

    assert get_notified_ids(is_urgent=True) == {house.admin.id, house.landlord.id}


def test_reopening_an_emergency_alerts_every_manager(house, repair, path):
    repair.status, repair.urgency = MaintenanceStatus.RESOLVED, Urgency.EMERGENCY

    sign_in(house.tenant).post(f"{path}/reopen")

    assert get_notified_ids(is_urgent=True) == get_manager_ids(house)


def test_a_visit_date_notifies_only_the_shared_tenancy(house, path):
    sign_in(house.staff).patch(path, {"visitDate": "2027-01-12"})

    assert get_notified_ids() == {house.tenant.id}


def test_a_tenant_comment_notifies_only_the_assignee(house, repair, path):
    repair.assignee_id = house.staff.id

    sign_in(house.tenant).post(f"{path}/comments", {"body": "It is worse."})

    assert get_notified_ids() == {house.staff.id}


def test_an_internal_note_notifies_no_tenant(house, path):
    sign_in(house.staff).post(f"{path}/comments", {"body": "Quote: £90", "isInternal": True})

    assert get_notified_ids() == {house.admin.id, house.landlord.id}
