"""An inspection is visible to its property's managers, and to the tenancies that have a share."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from fanlight.core.access import Actor
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.inspections.models import Inspection, InspectionShare
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.permissions import build_tenant_filter


def build_inspection_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return build_manager_filter(actor, Inspection.property_id)
    is_own_share = build_tenant_filter(actor, InspectionShare.tenancy_id)
    return Inspection.id.in_(
        select(InspectionShare.inspection_id).where(is_own_share).correlate(None)
    )


def get_visible_inspection(actor: Actor, inspection_id: UUID, *, lock: bool = False) -> Inspection:
    """Return the inspection with its `property` and `inspector` loaded."""
    options = [
        joinedload(Inspection.property, innerjoin=True),
        joinedload(Inspection.inspector, innerjoin=True),
    ]
    return get_visible_record(
        Inspection, inspection_id, build_inspection_filter(actor), lock=lock, options=options
    )


@register_file_policy(RecordType.INSPECTION)
def can_read_inspection_file(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(Inspection, attachment.record_id, build_inspection_filter(actor))
