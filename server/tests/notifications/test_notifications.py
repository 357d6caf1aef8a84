import pytest

from fanlight.accounts.memberships import join_as_tenant
from fanlight.accounts.models import User
from fanlight.core.clock import get_now
from fanlight.core.database import db
from tests.factories.accounts import create_agent, create_landlord, create_tenant
from tests.factories.notifications import create_notification
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_item_ids, run_jobs, sign_in

pytestmark = pytest.mark.usefixtures("app")


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["unreadCount"]


def test_the_list_is_newest_first():
    tenant = create_tenant()
    notification_ids = [str(create_notification(tenant).id) for _ in range(2)]

    assert get_item_ids(sign_in(tenant).get("/notifications")) == notification_ids[::-1]


def test_marking_one_read_leaves_the_others_unread():
    tenant = create_tenant()
    notification, _ = create_notification(tenant), create_notification(tenant)
    client = sign_in(tenant)

    response = client.post(f"/notifications/{notification.id}/read")

    assert response.json["readAt"] is not None
    assert get_unread_count(client) == 1


def test_read_all_affects_only_the_caller():
    tenants = create_tenant(), create_tenant()
    for tenant in tenants:
        create_notification(tenant)

    sign_in(tenants[0]).post("/notifications/read-all")

    assert [get_unread_count(sign_in(tenant)) for tenant in tenants] == [0, 1]


def test_the_list_includes_the_other_roles_of_the_user():
    landlord = create_landlord()
    tenant = join_as_tenant(db.session.get_one(User, landlord.user_id))
    tenancy = create_tenancy(create_property(create_agent()), tenant)
    create_notification(tenant, property_id=tenancy.property_id)

    items = sign_in(landlord).get("/notifications").json["items"]

    assert [item["membershipId"] for item in items] == [str(tenant.id)]


def test_a_removed_membership_hides_its_notifications():
    agent = create_agent()
    tenant = join_as_tenant(db.session.get_one(User, agent.user_id))
    create_notification(agent)
    agent.removed_at = get_now()

    assert get_item_ids(sign_in(tenant).get("/notifications")) == []


def test_losing_a_property_hides_its_notifications():
    agent = create_agent()
    home = create_property(agent)
    create_notification(agent, property_id=home.id)
    home.agency_id = None

    assert get_item_ids(sign_in(agent).get("/notifications")) == []


def test_losing_a_property_cancels_its_unsent_email(outbox):
    agent = create_agent()
    home = create_property(agent)
    create_notification(agent, property_id=home.id)
    home.agency_id = None

    run_jobs()

    assert outbox == []


def test_changing_one_preference_changes_no_other():
    client = sign_in(create_tenant())
    path = "/me/notification-preferences"

    client.patch(path, {"category": "messages", "isPushEnabled": False})
    client.patch(path, {"category": "messages", "isEmailEnabled": True})

    items = client.get(path).json["items"]
    assert [item for item in items if not (item["isPushEnabled"] and item["isEmailEnabled"])] == [
        {"category": "messages", "isPushEnabled": False, "isEmailEnabled": True}
    ]
