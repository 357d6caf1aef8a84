from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.accounts.memberships import register_role, update_profile
from fanlight.accounts.models import Membership, User
from fanlight.accounts.queries import get_profile
from fanlight.accounts.schemas import RegistrationSchema, UserSchema, UserUpdateSchema
from fanlight.accounts.sessions import activate_membership
from fanlight.core.access import allow_signed_in, get_actor
from fanlight.core.database import db
from fanlight.core.records import get_visible_record

blueprint = Blueprint("profile", __name__)


@blueprint.get("/me")
@allow_signed_in
@blueprint.response(200, UserSchema)
def get_me() -> dict[str, Any]:
    """Return the caller and their active membership."""
    actor = get_actor()
    return get_profile(actor.user_id, actor.membership_id)


@blueprint.patch("/me")
@allow_signed_in
@blueprint.arguments(UserUpdateSchema)
@blueprint.response(200, UserSchema)
def update_me(body: dict[str, Any]) -> dict[str, Any]:
    """Change the caller's profile. `address` is a landlord's address for notices."""
    actor = get_actor()
    update_profile(actor, body)
    return get_profile(actor.user_id, actor.membership_id)


@blueprint.post("/me/memberships")
@allow_signed_in
@blueprint.arguments(RegistrationSchema)
@blueprint.response(201, UserSchema)
def add_membership(body: dict[str, Any]) -> dict[str, Any]:
    """Register the caller as a landlord or an agency, and switch the session to that role."""
    actor = get_actor()
    user = db.session.get_one(User, actor.user_id, with_for_update={"key_share": True})
    membership = register_role(user, body["role"], body.get("agency_name"))
    activate_membership(actor.session_id, membership)
    return get_profile(actor.user_id, membership.id)


@blueprint.post("/me/memberships/<uuid:membership_id>/activate")
@allow_signed_in
@blueprint.response(200, UserSchema)
def switch_membership(membership_id: UUID) -> dict[str, Any]:
    """Switch the session to another of the caller's memberships."""
    actor = get_actor()
    is_own = (Membership.user_id == actor.user_id) & Membership.removed_at.is_(None)
    activate_membership(actor.session_id, get_visible_record(Membership, membership_id, is_own))
    return get_profile(actor.user_id, membership_id)
