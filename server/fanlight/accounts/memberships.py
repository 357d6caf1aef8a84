"""Users and the roles that they hold."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from fanlight.accounts.models import Agency, Contact, ContactKind, Membership, User
from fanlight.core.access import AGENT_ROLES, Actor, Role
from fanlight.core.database import db
from fanlight.core.errors import ForbiddenError
from fanlight.core.records import add_record, update_record


def get_or_create_user(email: str, name: str | None) -> User:
    user = db.session.scalar(select(User).filter_by(email=email)) or add_record(
        User(email=email, name="")
    )
    if user.deletion_requested_at is not None:
        raise ForbiddenError("accountDisabled", f"User {user.id} has requested deletion")
    user.name = user.name or name or ""
    return user


def find_membership(user_id: UUID, *conditions: ColumnElement[bool]) -> Membership | None:
    """Return the user's most recently used membership among those that satisfy `conditions`."""
    return db.session.scalar(
        select(Membership)
        .where(Membership.user_id == user_id, Membership.removed_at.is_(None), *conditions)
        .order_by(Membership.last_activated_at.desc().nulls_last())
        .limit(1)
    )


def register_role(user: User, role: Role, agency_name: str | None) -> Membership:
    """Give `user` the landlord role or an agency of their own, unless they already have it."""
    if role == Role.LANDLORD:
        return join_as_landlord(user)
    membership = find_membership(user.id, Membership.role.in_(AGENT_ROLES))
    if membership is not None:
        return membership
    agency = add_record(Agency(name=agency_name or get_display_name(user), created_by=user.id))
    return join_agency(user, agency.id, Role.AGENT_ADMIN)


def join_as_landlord(user: User) -> Membership:
    membership = find_membership(user.id, Membership.role == Role.LANDLORD)
    if membership is not None:
        return membership
    contact = create_own_contact(
        user, kind=ContactKind.LANDLORD, owner_user_id=user.id, address=user.address
    )
    return add_record(Membership(user_id=user.id, role=Role.LANDLORD, contact_id=contact.id))


def join_agency(user: User, agency_id: UUID, role: Role) -> Membership:
    membership = find_membership(user.id, Membership.agency_id == agency_id)
    if membership is not None:
        return membership
    contact = create_own_contact(user, kind=ContactKind.AGENT, agency_id=agency_id)
    return add_record(
        Membership(user_id=user.id, role=role, agency_id=agency_id, contact_id=contact.id)
    )


def join_as_tenant(user: User) -> Membership:
    membership = find_membership(user.id, Membership.role == Role.TENANT)
    return membership or add_record(Membership(user_id=user.id, role=Role.TENANT))


def create_own_contact(user: User, **values: Any) -> Contact:
    return add_record(
        Contact(
            name=get_display_name(user),
            email=user.email,
            phone=user.phone,
            user_id=user.id,
            **values,
        )
    )


def get_display_name(user: User) -> str:
    return user.name or user.email


def update_profile(actor: Actor, changes: dict[str, Any]) -> None:
    """Apply `changes` to the user, and to the contacts that represent them as a manager."""
    if changes.get("push_token"):
        # A token identifies a phone, which must not receive the pushes of its previous user.
        previous_users = update(User).where(
            User.push_token == changes["push_token"], User.id != actor.user_id
        )
        db.session.execute(previous_users.values(push_token=None))
    update_record(db.session.get_one(User, actor.user_id), changes)
    linked_contacts = update(Contact).where(Contact.user_id == actor.user_id)

    own_contact_changes = {name: changes[name] for name in ("name", "phone") if name in changes}
    if own_contact_changes:
        own_contact_ids = select(Membership.contact_id).filter_by(user_id=actor.user_id)
        db.session.execute(
            linked_contacts.where(Contact.id.in_(own_contact_ids)).values(own_contact_changes)
        )
    # An agency's contact for this landlord keeps its legal name, but follows the address.
    if "address" in changes:
        db.session.execute(
            linked_contacts.filter_by(kind=ContactKind.LANDLORD).values(address=changes["address"])
        )
