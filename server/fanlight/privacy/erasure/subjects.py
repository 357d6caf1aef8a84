"""The subject of an erasure, and the records whose free text may name them.

Names and phone numbers are neither unique nor verified. Free text is therefore searched only in
the properties that are related to the person, so that an erasure cannot alter unrelated records.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    SQLColumnExpression,
    Uuid,
    any_,
    func,
    literal,
    select,
    union,
)
from sqlalchemy.dialects.postgresql import ARRAY

from fanlight.accounts.models import Contact, Membership, User
from fanlight.core.audit import AuditEvent
from fanlight.core.database import db
from fanlight.marketplace.models import ServiceOrder
from fanlight.privacy.models import Erasure
from fanlight.privacy.redaction import ERASED_TEXT, Redactor
from fanlight.properties.models import Property
from fanlight.referencing.models import ReferenceRequest
from fanlight.tenancies.models import Tenancy, TenancyTenant


@dataclass(frozen=True, kw_only=True)
class Subject:
    user: User | None
    contact_ids: set[UUID]
    reference_ids: set[UUID]
    # The agencies and the supplier that the user worked for.
    agency_ids: set[UUID]
    supplier_ids: set[UUID]
    tenancy_ids: set[UUID]
    # The properties that the person rented, owned or applied for.
    home_ids: set[UUID]
    # `home_ids`, and the properties that the person worked on.
    property_ids: set[UUID]
    # The parties to `property_ids`, and everyone else who can see the person's records.
    related_contact_ids: set[UUID]
    related_user_ids: set[UUID]
    redactor: Redactor

    @property
    def pseudonym(self) -> str:
        return self.redactor.pseudonym


def build_id_filter(column: SQLColumnExpression[Any], ids: set[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, in one parameter, since PostgreSQL accepts at most 65,535."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def fetch_ids(statement: Executable) -> set[UUID]:
    return set(filter(None, db.session.scalars(statement)))


def get_user_contacts(user: User) -> Sequence[Contact]:
    """Return the linked contacts, and the unlinked ones with the user's address and name.

    An unlinked contact with another name is somebody else, whose address was mistyped.
    """
    linked_contacts = db.session.scalars(select(Contact).filter_by(user_id=user.id)).all()
    names = {user.name, user.email, *(contact.name for contact in linked_contacts)}
    unlinked_contacts = select(Contact).where(
        Contact.user_id.is_(None),
        Contact.email == user.email,
        func.lower(Contact.name).in_([func.lower(name) for name in names]),
    )
    return [*linked_contacts, *db.session.scalars(unlinked_contacts)]


def get_duplicate_contacts(contact: Contact) -> Sequence[Contact]:
    """Return `contact` with its holder's other records of that person, one for each tenancy."""
    if contact.email is None:
        return [contact]
    names = ("agency_id", "owner_user_id", "email", "name")
    statement = select(Contact).filter_by(**{name: getattr(contact, name) for name in names})
    return [contact, *db.session.scalars(statement.filter_by(user_id=None))]


def get_holder_references(
    record: Contact | ReferenceRequest, email: str | None
) -> Sequence[ReferenceRequest]:
    """Return the references on `email` that the agency or landlord who holds `record` ordered."""
    holder = {"agency_id": record.agency_id, "owner_user_id": record.owner_user_id}
    statement = select(ReferenceRequest).filter_by(applicant_email=email, **holder)
    return db.session.scalars(statement).all()


def load_person(
    erasure: Erasure,
) -> tuple[User | None, Sequence[Contact], Sequence[ReferenceRequest]]:
    if erasure.user_id is not None:
        user = db.session.get_one(User, erasure.user_id)
        statement = select(ReferenceRequest).filter_by(applicant_email=user.email)
        return user, get_user_contacts(user), db.session.scalars(statement).all()
    if erasure.contact_id is not None:
        contact = db.session.get_one(Contact, erasure.contact_id)
        return None, get_duplicate_contacts(contact), get_holder_references(contact, contact.email)
    reference = db.session.get(ReferenceRequest, erasure.reference_id)
    if reference is None or reference.applicant_email == ERASED_TEXT:
        return None, [], []
    return None, [], get_holder_references(reference, reference.applicant_email)


def load_subject(erasure: Erasure) -> Subject:
    user, contacts, references = load_person(erasure)
    contact_ids = {contact.id for contact in contacts}
    user_ids = {user.id} if user else set()
    memberships = db.session.scalars(
        select(Membership).where(Membership.user_id.in_(user_ids))
    ).all()
    agency_ids = {item.agency_id for item in memberships if item.agency_id}
    supplier_ids = {item.supplier_id for item in memberships if item.supplier_id}

    tenancy_ids = fetch_ids(
        select(TenancyTenant.tenancy_id).where(TenancyTenant.contact_id.in_(contact_ids))
    )
    home_ids = {item.property_id for item in references if item.property_id} | fetch_ids(
        union(
            select(Tenancy.property_id).where(Tenancy.id.in_(tenancy_ids)),
            select(Property.id).where(Property.landlord_id.in_(contact_ids)),
        )
    )
    property_ids = home_ids | fetch_ids(
        union(
            select(Property.id).where(Property.agency_id.in_(agency_ids)),
            select(ServiceOrder.property_id).where(ServiceOrder.supplier_id.in_(supplier_ids)),
            select(AuditEvent.property_id).where(AuditEvent.actor_user_id.in_(user_ids)),
        )
    )
    related_contact_ids = contact_ids | get_party_ids(property_ids)

    reference_viewer_ids = select(Membership.user_id).where(
        Membership.id.in_(item.orderer_membership_id for item in references)
        | Membership.agency_id.in_(item.agency_id for item in references)
    )

    people: list[User | Contact] = [*contacts, *([user] if user else [])]
    label = (
        "supplier"
        if supplier_ids
        else next((item.kind.value for item in contacts), "applicant" if references else "user")
    )
    return Subject(
        user=user,
        contact_ids=contact_ids,
        reference_ids={reference.id for reference in references},
        agency_ids=agency_ids,
        supplier_ids=supplier_ids,
        tenancy_ids=tenancy_ids,
        home_ids=home_ids,
        property_ids=property_ids,
        related_contact_ids=related_contact_ids,
        related_user_ids=user_ids
        | get_related_user_ids(related_contact_ids, property_ids)
        | fetch_ids(reference_viewer_ids),
        redactor=Redactor(
            f"Former {label} {erasure.id.hex[:4].upper()}",
            names={person.name for person in people if person.name}
            | {item.applicant_name for item in references},
            emails={person.email for person in people if person.email}
            | {item.applicant_email for item in references},
            phones={person.phone for person in people if person.phone},
        ),
    )


def get_party_ids(property_ids: set[UUID]) -> set[UUID]:
    return fetch_ids(
        union(
            select(Property.landlord_id).where(build_id_filter(Property.id, property_ids)),
            select(TenancyTenant.contact_id)
            .join(Tenancy)
            .where(build_id_filter(Tenancy.property_id, property_ids)),
        )
    )


def get_related_user_ids(contact_ids: set[UUID], property_ids: set[UUID]) -> set[UUID]:
    """Return the users who are or hold `contact_ids`, or who have worked on `property_ids`."""
    is_related = build_id_filter(Contact.id, contact_ids)
    return fetch_ids(
        union(
            select(Contact.user_id).where(is_related),
            select(Contact.owner_user_id).where(is_related),
            select(Membership.user_id).where(
                Membership.agency_id.in_(select(Contact.agency_id).where(is_related))
            ),
            select(Membership.user_id)
            .join(ServiceOrder, ServiceOrder.supplier_id == Membership.supplier_id)
            .where(build_id_filter(ServiceOrder.property_id, property_ids)),
            select(AuditEvent.actor_user_id).where(
                build_id_filter(AuditEvent.property_id, property_ids)
            ),
        )
    )
