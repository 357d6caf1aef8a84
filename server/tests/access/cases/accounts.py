from datetime import timedelta

from fanlight.accounts.models import Invite, User
from fanlight.accounts.tokens import hash_token
from fanlight.core.access import Role
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.records import add_record
from tests.access.scenario import AccessCase, register_case
from tests.factories.accounts import ContactFactory


def create_staff_invite(scenario):
    return add_record(
        Invite(
            email=db.session.get_one(User, scenario.landlord.user_id).email,
            role=Role.AGENT_STAFF,
            agency_id=scenario.admin.agency_id,
            invited_by=scenario.admin.user_id,
            token_hash=hash_token("token"),
            expires_at=get_now() + timedelta(days=1),
        )
    )


def build_own_account_case(scenario, path, json=None):
    return AccessCase(
        party=scenario.admin, path=path, json=json, private_values=[scenario.admin.user_id]
    )


@register_case("POST /auth/sign-out")
def build_sign_out(scenario):
    return build_own_account_case(scenario, "/auth/sign-out")


@register_case("GET /me")
def build_profile_read(scenario):
    return build_own_account_case(scenario, "/me")


@register_case("PATCH /me")
def build_profile_update(scenario):
    return build_own_account_case(scenario, "/me", {"name": "Sam"})


@register_case("POST /me/memberships")
def build_registration(scenario):
    return build_own_account_case(scenario, "/me/memberships", {"role": "landlord"})


@register_case("POST /me/memberships/{membership_id}/activate")
def build_role_switch(scenario):
    return AccessCase(party=scenario.admin, path=f"/me/memberships/{scenario.admin.id}/activate")


@register_case("POST /invites")
def build_owner_invite(scenario):
    contact = ContactFactory(agency_id=scenario.admin.agency_id)
    body = {"email": contact.email, "role": "landlord", "contactId": str(contact.id)}
    return AccessCase(party=scenario.admin, path="/invites", json=body)


@register_case("GET /invites/{invite_id}")
def build_invite_read(scenario):
    return AccessCase(party=scenario.admin, path=f"/invites/{create_staff_invite(scenario).id}")


@register_case("POST /invites/{token}/accept")
def build_invite_acceptance(scenario):
    create_staff_invite(scenario)
    return AccessCase(party=scenario.landlord, path="/invites/token/accept")


@register_case("GET /contacts")
def build_contact_list(scenario):
    return AccessCase(
        party=scenario.admin, path="/contacts", private_values=[scenario.property.landlord_id]
    )


@register_case("POST /contacts")
def build_contact_creation(scenario):
    return build_own_account_case(scenario, "/contacts", {"name": "Sam"})


@register_case("GET /contacts/{contact_id}")
def build_contact_read(scenario):
    return AccessCase(party=scenario.admin, path=f"/contacts/{scenario.property.landlord_id}")


@register_case("PATCH /contacts/{contact_id}")
def build_contact_update(scenario):
    return AccessCase(
        party=scenario.admin,
        path=f"/contacts/{scenario.property.landlord_id}",
        json={"name": "Sam"},
    )
