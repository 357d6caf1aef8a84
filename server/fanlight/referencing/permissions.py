"""A reference is visible to its property's managers or, without one, to whoever ordered it."""

from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlalchemy.orm import joinedload

from fanlight.core.access import Actor
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.properties.permissions import build_manager_filter
from fanlight.referencing.models import ReferenceRequest


def build_reference_filter(actor: Actor) -> ColumnElement[bool]:
    if not actor.is_manager:
        return false()
    is_owner = (
        ReferenceRequest.agency_id == actor.agency_id
        if actor.is_agent
        else ReferenceRequest.owner_user_id == actor.user_id
    )
    is_manager = build_manager_filter(actor, ReferenceRequest.property_id)
    return is_manager | (ReferenceRequest.property_id.is_(None) & is_owner)


def get_visible_reference(
    actor: Actor, reference_id: UUID, *, lock: bool = False
) -> ReferenceRequest:
    return get_visible_record(
        ReferenceRequest,
        reference_id,
        build_reference_filter(actor),
        lock=lock,
        options=[joinedload(ReferenceRequest.property)],
    )


@register_file_policy(RecordType.REFERENCE)
def can_read_report(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(ReferenceRequest, attachment.record_id, build_reference_filter(actor))
