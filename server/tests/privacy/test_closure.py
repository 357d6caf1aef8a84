from fanlight.core.access import Role
from fanlight.core.database import db
from fanlight.core.realtime import socketio
from tests.factories.accounts import create_agent, create_landlord, create_tenant
from tests.factories.marketplace import create_approved_supplier, create_offering, create_order
from tests.factories.messaging import create_message
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.privacy.support import EMAIL, PERSON, request_deletion
from tests.support.client import ApiClient, get_item_ids, run_concurrently, run_jobs, sign_in
from tests.support.notifications import get_notifications


def test_request_revokes_every_session_and_socket(monkeypatch):
    tenant, closed_rooms = create_tenant(), []
    monkeypatch.setattr(socketio, "close_room", closed_rooms.append)
    other_phone = sign_in(tenant)
    request_deletion(tenant)

    assert other_phone.get("/me").status_code == 401
    assert closed_rooms == [f"user:{tenant.user_id}"]


def test_concurrent_requests_schedule_one_erasure():
    client = sign_in(create_tenant())

    responses = run_concurrently(*[lambda: client.post("/me/deletion-request")] * 2)

    assert {response.status_code for response in responses} <= {201, 401}
    assert len({response.json["id"] for response in responses if response.status_code == 201}) == 1


def test_confirmation_is_the_last_email(clock, outbox):
    landlord, tenant = create_landlord(), create_tenant(**PERSON)
    tenancy = create_tenancy(create_property(landlord), tenant)
    request_deletion(tenant)
    create_message(landlord, tenancy)
    clock.advance(days=1)
    run_jobs()

    subjects = [message.subject for message in outbox if EMAIL in message.recipients]
    assert subjects == ["Your Fanlight account is closed"]


def test_managers_of_a_live_tenancy_are_notified_of_the_erasure_date():
    agent, tenant = create_agent(), create_tenant()
    tenancy = create_tenancy(create_property(agent), tenant)
    request_deletion(tenant)

    (notification,) = get_notifications(agent)
    assert "before 6 February 2027" in notification["body"]
    assert notification["path"] == f"/tenancies/{tenancy.id}"


def test_tenants_of_a_self_managing_landlord_are_notified_and_keep_their_tenancy():
    landlord, tenant = create_landlord(), create_tenant()
    tenancy = create_tenancy(create_property(landlord), tenant)
    request_deletion(landlord)

    assert "no longer managed" in get_notifications(tenant)[0]["title"]
    assert sign_in(tenant).get(f"/tenancies/{tenancy.id}").json["status"] == "active"


def test_agency_keeps_managing_an_owners_property():
    agent, landlord = create_agent(), create_landlord()
    home = create_property(agent, landlord)
    request_deletion(landlord)

    assert sign_in(agent).get(f"/properties/{home.id}").json["status"] == "active"
    assert "still manages" in get_notifications(agent)[0]["body"]


def test_longest_serving_colleague_succeeds_the_last_admin():
    admin = create_agent()
    first_colleague = create_agent(admin.agency_id, Role.AGENT_STAFF, name="Tom Hale")
    second_colleague = create_agent(admin.agency_id, Role.AGENT_STAFF)
    (agency,) = sign_in(admin).get("/me/deletion-preview").json["agencies"]
    request_deletion(admin)

    assert (agency["successorName"], agency["isClosing"]) == ("Tom Hale", False)
    roles = [
        sign_in(member).get("/me").json["role"] for member in (first_colleague, second_colleague)
    ]
    assert roles == ["agentAdmin", "agentStaff"]


def test_closing_agency_returns_properties_to_owners_and_archives_the_rest():
    admin, landlord = create_agent(), create_landlord()
    returned_home, other_home = create_property(admin, landlord), create_property(admin)
    request_deletion(admin)

    assert sign_in(landlord).get(f"/properties/{returned_home.id}").json["agencyId"] is None
    db.session.refresh(other_home)
    assert other_home.status == "archived"


def test_suppliers_orders_are_cancelled_and_offerings_withdrawn():
    landlord = create_landlord()
    home, supplier = create_property(landlord), create_approved_supplier(landlord)
    order = create_order(home, landlord, create_offering(supplier))
    request_deletion(supplier)

    client = sign_in(landlord)
    assert client.get(f"/orders/{order.id}").json["status"] == "cancelled"
    assert get_item_ids(client.get(f"/offerings?propertyId={home.id}")) == []


def test_privacy_contact_needs_no_session(config):
    assert ApiClient().get("/privacy-contact").json == {"email": config.privacy_contact_email}
