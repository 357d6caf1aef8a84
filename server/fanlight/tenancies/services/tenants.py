"""The contacts who are the tenants of a tenancy."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import uuid4

from sqlalchemy import delete

from fanlight.accounts.models import Contact, ContactKind
from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.records import update_record
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy, TenancyTenant
from fanlight.tenancies.rules import find_email_violations
from fanlight.tenancies.services.events import record_tenancy_event
from fanlight.tenancies.services.invites import resend_tenant_invite, revoke_tenant_invites
from fanlight.tenancies.services.validation import raise_first_violation


def create_tenant_contact(home: Property, actor: Actor, values: Mapping[str, Any]) -> Contact:
    """The agency of `home` holds the contact, so that an owner who is replaced cannot reach it."""
    holder = {"agency_id": home.agency_id} if home.agency_id else {"owner_user_id": actor.user_id}
    contact = Contact(id=uuid4(), kind=ContactKind.TENANT, **holder, **values)
    db.session.add(contact)
    return contact


def set_tenants(tenancy: Tenancy, contacts: Sequence[Contact]) -> None:
    emails = [contact.email for contact in contacts]
    raise_first_violation(
        find_email_violations(emails, is_already_signed=tenancy.is_already_signed)
    )
    db.session.execute(delete(TenancyTenant).filter_by(tenancy_id=tenancy.id))
    db.session.add_all(
        TenancyTenant(tenancy_id=tenancy.id, contact_id=contact.id, position=position)
        for position, contact in enumerate(contacts)
    )
    db.session.flush()
    db.session.refresh(tenancy, ["tenants"])


def replace_tenants(tenancy: Tenancy, actor: Actor, tenants: Sequence[Mapping[str, Any]]) -> None:
    """Make `tenants` the tenants. A known email keeps its contact, invite and account."""
    raise_first_violation(
        find_email_violations([values.get("email") for values in tenants], is_already_signed=False)
    )
    unmatched_contacts = {contact.email: contact for contact in tenancy.tenants}
    contacts = []
    for values in tenants:
        contact = unmatched_contacts.pop(values["email"], None)
        if contact is None:
            contact = create_tenant_contact(tenancy.property, actor, values)
        else:
            for name, value in values.items():
                setattr(contact, name, value)
        contacts.append(contact)
    revoke_tenant_invites(tenancy, list(unmatched_contacts.values()))
    set_tenants(tenancy, contacts)


def correct_tenant(
    tenancy: Tenancy, actor: Actor, contact: Contact, values: Mapping[str, Any]
) -> None:
    """Correct a tenant's details.

    A changed email unlinks the account, which may be another person's, and moves any invite to the
    new address.
    """
    changes = {name: value for name, value in values.items() if getattr(contact, name) != value}
    if not changes:
        return
    if "email" in changes:
        _change_tenant_email(tenancy, actor, contact, changes["email"])
    if "name" in changes:
        contact.erased_at = None
    update_record(contact, changes)
    summary = f"A tenant's details were corrected: {', '.join(sorted(changes))}"
    record_tenancy_event(tenancy, actor, "tenantCorrected", summary)


def _change_tenant_email(
    tenancy: Tenancy, actor: Actor, contact: Contact, email: str | None
) -> None:
    # Revoking waits for a concurrent acceptance, whose link the refresh then reads.
    revoked_count = revoke_tenant_invites(tenancy, [contact])
    db.session.refresh(contact)
    was_invited = revoked_count > 0 or contact.user_id is not None
    update_record(contact, {"email": email, "user_id": None})
    emails = [tenant.email for tenant in tenancy.tenants]
    is_signed = tenancy.is_already_signed or tenancy.signed_at is not None
    raise_first_violation(find_email_violations(emails, is_already_signed=is_signed))
    if was_invited and email is not None:
        resend_tenant_invite(tenancy, contact, actor)
