"""A property is managed by its landlord and by the staff of its agency."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, false, select
from sqlalchemy.sql.base import ExecutableOption

from fanlight.accounts.models import Contact
from fanlight.core.access import Actor, Role
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.properties.models import Property


def build_property_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition on `Property` that `actor` manages it."""
    if actor.is_agent:
        return Property.agency_id == actor.agency_id
    if actor.role == Role.LANDLORD:
        return Property.landlord_id.in_(actor.contact_ids)
    return false()


def build_manager_filter(
    actor: Actor, property_id: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Return the condition that `actor` manages the property in the column `property_id`."""
    if not actor.is_manager:
        return false()
    managed_property = select(Property.id).where(
        Property.id == property_id, build_property_filter(actor)
    )
    return managed_property.correlate_except(Property).exists()


def get_managed_property(
    actor: Actor, property_id: UUID, *, lock: bool = False, options: Sequence[ExecutableOption] = ()
) -> Property:
    property_filter = build_property_filter(actor)
    return get_visible_record(Property, property_id, property_filter, lock=lock, options=options)


def can_change_landlord(actor: Actor, landlord: Contact | None) -> bool:
    """An agency may replace an owner that it recorded, but never one who appointed it."""
    if landlord is None:
        return actor.is_agent
    is_own_contact = actor.is_agent and landlord.agency_id == actor.agency_id
    return is_own_contact and not landlord.has_appointed_agency


@register_file_policy(RecordType.PROPERTY)
def can_read_cover_photo(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(Property, attachment.record_id, build_property_filter(actor))
