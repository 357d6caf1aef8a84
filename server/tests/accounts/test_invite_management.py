import pytest

from fanlight.core.access import Role
from tests.factories.accounts import ContactFactory, create_agent, create_landlord, create_tenant
from tests.factories.properties import create_property
from tests.support.client import get_error, get_item_ids, run_jobs, sign_in
from tests.support.mail import extract_invite_token

EMAIL = "sam@example.test"


@pytest.fixture
def admin(app):
    return create_agent()


def send_invite(admin, role="agentStaff", **values):
    invite = sign_in(admin).post("/invites", {"email": EMAIL, "role": role, **values}).json
    run_jobs()
    return invite


def accept_invite(client, message):
    token = extract_invite_token(message)
    return client.post(f"/invites/{token}/accept")


def test_resending_replaces_the_link(admin, outbox):
    invite = send_invite(admin)
    sign_in(admin).post(f"/invites/{invite['id']}/resend")
    run_jobs()
    invitee = sign_in(create_tenant(email=EMAIL))

    assert get_error(accept_invite(invitee, outbox[0])) == (409, "inviteRevoked")
    assert accept_invite(invitee, outbox[1]).status_code == 200


def test_an_expired_invite_can_be_resent(admin, clock):
    invite = send_invite(admin)
    clock.advance(days=8)

    assert sign_in(admin).post(f"/invites/{invite['id']}/resend").json["status"] == "pending"


def test_a_revoked_invite_cannot_be_accepted(admin, outbox):
    invite = send_invite(admin)

    sign_in(admin).post(f"/invites/{invite['id']}/revoke")

    response = accept_invite(sign_in(create_tenant(email=EMAIL)), outbox[0])
    assert get_error(response) == (409, "inviteRevoked")


def test_an_invite_as_staff_replaces_one_as_admin(admin):
    send_invite(admin, "agentAdmin")
    staff_invite = send_invite(admin, "agentStaff")

    response = sign_in(admin).get("/invites?role=agentAdmin&role=agentStaff")

    assert get_item_ids(response) == [staff_invite["id"]]


def test_staff_cannot_resend_a_staff_invite(admin):
    invite = send_invite(admin)
    staff_client = sign_in(create_agent(admin.agency_id, Role.AGENT_STAFF))

    assert staff_client.post(f"/invites/{invite['id']}/resend").status_code == 403


def test_an_invited_owner_sees_only_their_own_properties(admin, outbox):
    home = create_property(admin)
    create_property(admin)
    sign_in(admin).patch(f"/contacts/{home.landlord_id}", {"email": EMAIL})
    send_invite(admin, "landlord", contactId=str(home.landlord_id))
    owner_client = sign_in(create_landlord(email=EMAIL))

    accept_invite(owner_client, outbox[0])

    assert get_item_ids(owner_client.get("/properties")) == [str(home.id)]


def test_correcting_an_owners_email_revokes_their_invite(admin):
    contact = ContactFactory(agency_id=admin.agency_id, email=EMAIL)
    invite = send_invite(admin, "landlord", contactId=str(contact.id))

    sign_in(admin).patch(f"/contacts/{contact.id}", {"email": "right@example.test"})

    assert sign_in(admin).get(f"/invites/{invite['id']}").json["status"] == "revoked"
