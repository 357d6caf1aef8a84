from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from fanlight.accounts import contacts
from fanlight.accounts.models import Contact, ContactKind
from fanlight.accounts.permissions import build_contact_filter, get_owned_contact
from fanlight.accounts.schemas import (
    ContactCreateSchema,
    ContactQuerySchema,
    ContactSchema,
    ContactUpdateSchema,
)
from fanlight.core.access import MANAGER_ROLES, Role, allow_roles, allow_signed_in, get_actor
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.records import get_visible_record
from fanlight.core.schemas import build_page_schema

blueprint = Blueprint("contacts", __name__)


@blueprint.get("/contacts")
@allow_signed_in
@blueprint.arguments(ContactQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ContactSchema))
def list_contacts(query: dict[str, Any]) -> Page:
    """List the owners of properties, by name, except the erased ones."""
    statement = select(Contact).where(
        build_contact_filter(get_actor()),
        Contact.kind == ContactKind.LANDLORD,
        Contact.erased_at.is_(None),
    )
    if query.get("search"):
        statement = statement.where(Contact.name.icontains(query["search"], autoescape=True))
    return fetch_page(statement, query, [Contact.name, Contact.id], is_descending=False)


@blueprint.post("/contacts")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(ContactCreateSchema)
@blueprint.response(201, ContactSchema)
def create_contact(body: dict[str, Any]) -> Contact:
    """Create an owner, who needs no account."""
    return contacts.create_contact(get_actor(), ContactKind.LANDLORD, **body)


@blueprint.get("/contacts/<uuid:contact_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, ContactSchema)
def get_contact(contact_id: UUID) -> Contact:
    """Read a contact that the caller holds, or an agency's contact for the calling landlord."""
    actor = get_actor()
    is_visible = build_contact_filter(actor)
    if actor.role == Role.LANDLORD:
        is_visible |= (Contact.user_id == actor.user_id) & (Contact.kind == ContactKind.LANDLORD)
    return get_visible_record(Contact, contact_id, is_visible)


@blueprint.patch("/contacts/<uuid:contact_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(ContactUpdateSchema)
@blueprint.response(200, ContactSchema)
def update_contact(body: dict[str, Any], contact_id: UUID) -> Contact:
    """Change an owner's details."""
    contact = get_owned_contact(get_actor(), contact_id, ContactKind.LANDLORD)
    contacts.update_contact(contact, body)
    return contact
