from fanlight.accounts.models import Membership
from fanlight.core.access import Role
from fanlight.core.records import add_record
from tests.factories.accounts import create_agent
from tests.factories.messaging import create_message
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy, end_tenancy
from tests.support.client import get_item_ids, sign_in


def test_unread_threads_are_paged_by_latest_activity(agent):
    colleague = create_agent(agent.agency_id, Role.AGENT_STAFF)
    homes = [create_property(agent) for _ in range(3)]
    for home in reversed(homes):
        create_message(colleague, home)
    client, path = sign_in(agent), "/threads?isUnread=true&limit=2"

    first_page = client.get(path)
    second_page = client.get(f"{path}&cursor={first_page.json['nextCursor']}")

    assert get_item_ids(first_page) + get_item_ids(second_page) == [str(home.id) for home in homes]


def test_is_unread_false_omits_unread_threads(agent, tenant, home, tenancy):
    create_message(tenant, tenancy)

    assert get_item_ids(sign_in(agent).get("/threads?isUnread=false")) == [str(home.id)]


def test_a_former_tenant_is_not_in_member_ids(agent, tenancy):
    end_tenancy(tenancy)

    [thread] = sign_in(agent).get("/threads?contextType=tenancy").json["items"]

    assert thread["memberIds"] == [str(agent.user_id)]


def test_a_user_with_two_roles_is_in_member_ids_once(agent, home):
    create_tenancy(home, add_record(Membership(user_id=agent.user_id, role=Role.TENANT)))

    [thread] = sign_in(agent).get("/threads?contextType=tenancy").json["items"]

    assert thread["memberIds"] == [str(agent.user_id)]
