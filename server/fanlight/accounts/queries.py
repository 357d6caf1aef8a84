from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from fanlight.accounts.models import Agency, Invite, Membership, Supplier, User
from fanlight.core.database import db

SELECT_PROFILE = (
    select(
        User,
        Membership.id,
        Membership.role,
        Membership.agency_id,
        Membership.supplier_id,
        Membership.contact_id,
        Membership.removed_at,
        Agency.name.label("agency_name"),
        Supplier.name.label("supplier_name"),
    )
    .outerjoin(Membership, Membership.user_id == User.id)
    .outerjoin(Agency, Agency.id == Membership.agency_id)
    .outerjoin(Supplier, Supplier.id == Membership.supplier_id)
    .where(User.id == bindparam("user_id"))
    .order_by(Membership.created_at)
)
MEMBERSHIP_FIELD_NAMES = (
    "role",
    "agency_id",
    "agency_name",
    "supplier_id",
    "supplier_name",
    "contact_id",
)


def get_profile(user_id: UUID, membership_id: UUID | None) -> dict[str, Any]:
    """Return the values of `UserSchema`, with `membership_id` as the active membership."""
    rows = db.session.execute(SELECT_PROFILE, {"user_id": user_id}).all()
    user = rows[0].User
    memberships = [row for row in rows if row.id is not None and row.removed_at is None]
    active_membership = next((row for row in memberships if row.id == membership_id), None)
    return {
        "id": user.id,
        "email": user.email,
        "name": user.name,
        "phone": user.phone,
        "address": user.address,
        "push_token": user.push_token,
        "deletion_requested_at": user.deletion_requested_at,
        "membership_id": membership_id,
        **{name: getattr(active_membership, name, None) for name in MEMBERSHIP_FIELD_NAMES},
        "memberships": memberships,
        "former_agency_name": None if memberships else rows[-1].agency_name,
    }


def get_inviter_name(invite: Invite) -> str:
    if invite.agency_id is not None:
        return db.session.get_one(Agency, invite.agency_id).name
    if invite.invited_by is not None:
        inviter = db.session.get_one(User, invite.invited_by)
        return inviter.name or inviter.email
    return "Fanlight"
