from typing import Any

from sqlalchemy import update

from fanlight.accounts.models import Contact, ContactKind, Invite, InviteStatus
from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.errors import ConflictError
from fanlight.core.records import add_record, update_record


def create_contact(actor: Actor, kind: ContactKind, **values: Any) -> Contact:
    """Create a contact that belongs to the actor's agency, or to a landlord actor."""
    owner_user_id = None if actor.is_agent else actor.user_id
    return add_record(
        Contact(kind=kind, agency_id=actor.agency_id, owner_user_id=owner_user_id, **values)
    )


def update_contact(contact: Contact, changes: dict[str, Any]) -> None:
    if contact.user_id is not None and changes.get("email", contact.email) != contact.email:
        message = f"`email` of contact {contact.id} is the address of an account"
        raise ConflictError("contactAlreadyJoined", message, {"field": "email"})
    if changes.get("email", contact.email) != contact.email:
        pending_invites = update(Invite).filter_by(
            contact_id=contact.id, status=InviteStatus.PENDING
        )
        db.session.execute(pending_invites.values(status=InviteStatus.REVOKED))
    update_record(contact, changes)
