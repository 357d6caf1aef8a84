from datetime import UTC, datetime

import pytest

from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_tenant
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, get_item_ids, run_jobs, sign_in
from tests.support.mail import extract_invite_token


@pytest.fixture
def draft(home):
    return create_tenancy(home, status=TenancyStatus.DRAFT)


def send_invites(client, tenancy):
    response = client.post(f"/tenancies/{tenancy.id}/invites")
    run_jobs()
    return response


def accept_invite(message):
    """Accept the invite in `message` as its recipient, and return their client and the reply."""
    client = sign_in(create_tenant(email=message.recipients[0]))
    token = extract_invite_token(message)
    return client, client.post(f"/invites/{token}/accept")


def get_tenant_path(tenancy):
    return f"/tenancies/{tenancy.id}/tenants/{tenancy.tenants[0].id}"


def test_accepted_invite_gives_access(landlord_client, draft, outbox):
    send_invites(landlord_client, draft)

    client, _ = accept_invite(outbox[0])

    assert get_item_ids(client.get("/tenancies")) == [str(draft.id)]


def test_matching_email_without_invite_gives_no_access(draft):
    client = sign_in(create_tenant(email=draft.tenants[0].email))

    assert client.get(f"/tenancies/{draft.id}").status_code == 403


def test_pending_invite_is_not_sent_twice(landlord_client, draft, outbox):
    send_invites(landlord_client, draft)
    response = send_invites(landlord_client, draft)

    assert (len(outbox), response.json["tenants"][0]["inviteStatus"]) == (1, "pending")


def test_expired_invite_is_sent_again(landlord_client, draft, outbox, clock):
    send_invites(landlord_client, draft)
    clock.move_to(datetime(2027, 1, 18, tzinfo=UTC))

    send_invites(landlord_client, draft)

    assert len(outbox) == 2


def test_cancelling_revokes_invites(landlord_client, draft, outbox):
    send_invites(landlord_client, draft)

    landlord_client.post(f"/tenancies/{draft.id}/cancel")

    assert get_error(accept_invite(outbox[0])[1]) == (409, "inviteRevoked")


def test_cancelled_tenancy_sends_no_invites(landlord_client, draft):
    draft.status = TenancyStatus.CANCELLED

    assert send_invites(landlord_client, draft).status_code == 409


def test_corrected_email_moves_pending_invite(landlord_client, draft, outbox):
    send_invites(landlord_client, draft)

    landlord_client.patch(get_tenant_path(draft), {"email": "right@example.test"})
    run_jobs()

    assert [accept_invite(message)[1].status_code for message in outbox] == [409, 200]
    assert outbox[1].recipients == ["right@example.test"]


def test_corrected_email_unlinks_account(landlord_client, home, tenant, tenant_client):
    tenancy = create_tenancy(home, tenant)

    landlord_client.patch(get_tenant_path(tenancy), {"email": "right@example.test"})

    assert tenant_client.get(f"/tenancies/{tenancy.id}").status_code == 403


def test_corrected_name_keeps_account(landlord_client, home, tenant, tenant_client):
    tenancy = create_tenancy(home, tenant)

    landlord_client.patch(get_tenant_path(tenancy), {"name": "Łukasz Żak"})

    assert tenant_client.get(f"/tenancies/{tenancy.id}").json["tenants"][0]["name"] == "Łukasz Żak"


def test_contact_outside_tenancy_cannot_be_corrected(landlord_client, home, draft):
    path = f"/tenancies/{draft.id}/tenants/{home.landlord_id}"

    assert landlord_client.patch(path, {"name": "Sam"}).status_code == 403


def test_invite_by_email_alone_finds_the_tenancy(landlord_client, draft, outbox):
    landlord_client.post("/invites", {"email": draft.tenants[0].email, "role": "tenant"})
    run_jobs()

    client, _ = accept_invite(outbox[0])

    assert get_item_ids(client.get("/tenancies")) == [str(draft.id)]


def test_cancelling_revokes_an_invite_that_named_the_contact(landlord_client, draft):
    contact = draft.tenants[0]
    body = {"email": contact.email, "role": "tenant", "contactId": str(contact.id)}
    invite_id = landlord_client.post("/invites", body).json["id"]

    landlord_client.post(f"/tenancies/{draft.id}/cancel")

    assert landlord_client.get(f"/invites/{invite_id}").json["status"] == "revoked"
