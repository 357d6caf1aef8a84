import pytest
from sqlalchemy import delete

from fanlight.core.access import Role
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.messaging.models import Thread
from fanlight.messaging.threads import create_missing_threads
from fanlight.tenancies.models import TenancyTenant
from tests.factories.accounts import create_agent, create_landlord, create_supplier, create_tenant
from tests.factories.messaging import create_message, create_supplier_thread
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy, end_tenancy
from tests.support.client import get_error, get_item_ids, sign_in


def get_member_ids(membership, thread_id):
    return set(sign_in(membership).get(f"/threads/{thread_id}").json["memberIds"])


def get_user_ids(*memberships):
    return {str(membership.user_id) for membership in memberships}


def test_a_manager_lists_the_threads_of_a_new_property_and_tenancy(agent, home, tenancy):
    threads = sign_in(agent).get("/threads").json["items"]

    assert [(thread["contextType"], thread["contextId"]) for thread in threads] == [
        ("tenancy", str(tenancy.id)),
        ("property", str(home.id)),
    ]


def test_a_tenant_lists_only_the_tenancy_thread(tenant, tenancy):
    assert get_item_ids(sign_in(tenant).get("/threads")) == [str(tenancy.id)]


def test_a_tenant_cannot_open_the_property_thread(tenant, home, tenancy):
    assert sign_in(tenant).get(f"/threads/{home.id}/messages").status_code == 403


def test_bulk_inserted_records_get_their_threads(agent, home, tenancy):
    db.session.execute(delete(Thread))

    create_missing_threads([home.id])

    assert len(get_item_ids(sign_in(agent).get("/threads"))) == 2


def test_members_are_the_staff_the_landlord_and_the_tenants(agent, tenant):
    landlord, staff = create_landlord(), create_agent(agent.agency_id, Role.AGENT_STAFF)
    tenancy = create_tenancy(create_property(agent, landlord), tenant)

    assert get_member_ids(tenant, tenancy.id) == get_user_ids(agent, staff, landlord, tenant)


def test_members_of_an_order_thread_are_the_managers_and_the_supplier(agent, home, tenancy):
    supplier = create_supplier()
    thread_id = create_supplier_thread(home, supplier)

    assert get_member_ids(supplier, thread_id) == get_user_ids(agent, supplier)


def test_removed_staff_are_not_members(agent, home):
    create_agent(agent.agency_id, Role.AGENT_STAFF).removed_at = get_now()

    assert get_member_ids(agent, home.id) == get_user_ids(agent)


def test_the_detail_names_the_members(tenant, tenancy):
    members = sign_in(tenant).get(f"/threads/{tenancy.id}").json["members"]

    assert [(member["name"], member["role"]) for member in members] == [
        ("Priya Shah", "agentAdmin"),
        ("Siân Evans", "tenant"),
    ]


def test_a_former_tenant_reads_only_the_messages_from_before_the_end(agent, tenant, tenancy):
    earlier_message = create_message(agent, tenancy)
    end_tenancy(tenancy)
    create_message(agent, tenancy, "Deduct for the carpet")

    response = sign_in(tenant).get(f"/threads/{tenancy.id}/messages")

    assert get_item_ids(response) == [earlier_message["id"]]


@pytest.mark.parametrize("path", ["/threads", "/notifications"])
def test_a_former_tenant_gets_no_preview_of_a_later_message(agent, tenant, tenancy, path):
    end_tenancy(tenancy)
    create_message(agent, tenancy, "Deduct for the carpet")

    assert "carpet" not in sign_in(tenant).get(path).text


def test_a_former_tenant_cannot_send(tenant, tenancy):
    end_tenancy(tenancy)

    response = sign_in(tenant).post(f"/threads/{tenancy.id}/messages", {"body": "Hello"})

    assert get_error(response) == (409, "threadClosed")


def add_tenant(agent, tenancy):
    newcomer = create_tenant()
    other_tenancy = create_tenancy(create_property(agent), newcomer)
    db.session.add(
        TenancyTenant(tenancy_id=tenancy.id, contact_id=other_tenancy.tenants[0].id, position=1)
    )
    return newcomer


def test_a_tenant_added_later_reads_no_earlier_message(agent, tenancy):
    create_message(agent, tenancy)
    newcomer = add_tenant(agent, tenancy)

    assert get_item_ids(sign_in(newcomer).get(f"/threads/{tenancy.id}/messages")) == []


def test_has_messages_omits_a_thread_whose_messages_predate_the_tenant(agent, tenancy):
    create_message(agent, tenancy)
    newcomer = add_tenant(agent, tenancy)

    assert get_item_ids(sign_in(newcomer).get("/threads?hasMessages=true")) == []


def test_has_messages_includes_a_thread_with_a_message_to_the_tenant(agent, tenant, tenancy):
    create_message(agent, tenancy)

    assert get_item_ids(sign_in(tenant).get("/threads?hasMessages=true")) == [str(tenancy.id)]


def test_has_messages_false_lists_only_empty_threads(agent, home, tenancy):
    create_message(agent, home)

    assert get_item_ids(sign_in(agent).get("/threads?hasMessages=false")) == [str(tenancy.id)]


def test_a_tenant_reads_a_message_sent_before_they_accepted_the_invite(agent, tenant, home):
    tenancy = create_tenancy(home)
    message = create_message(agent, tenancy, "Welcome")
    tenancy.tenants[0].user_id = tenant.user_id

    assert get_item_ids(sign_in(tenant).get(f"/threads/{tenancy.id}/messages")) == [message["id"]]


def test_has_messages_omits_empty_threads(agent, home, tenancy):
    create_message(agent, home)

    assert get_item_ids(sign_in(agent).get("/threads?hasMessages=true")) == [str(home.id)]


def test_the_most_recently_active_thread_is_first(agent, home, tenancy):
    create_message(agent, home)

    assert get_item_ids(sign_in(agent).get("/threads")) == [str(home.id), str(tenancy.id)]


@pytest.mark.parametrize(("search", "expected_count"), [("14 albion", 2), ("sian", 1), ("%", 0)])
def test_search_matches_the_address_or_a_tenant(agent, tenancy, search, expected_count):
    response = sign_in(agent).get("/threads", query_string={"search": search})

    assert len(get_item_ids(response)) == expected_count


def test_the_list_has_a_constant_query_count(agent, sql_statements):
    for _ in range(3):
        create_message(agent, create_tenancy(create_property(agent), create_tenant()))
    client = sign_in(agent)
    db.session.commit()
    sql_statements.clear()

    client.get("/threads")

    assert len(sql_statements) == 3
