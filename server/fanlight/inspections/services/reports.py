"""Finalising an inspection, sharing its report, and its comments and repairs."""

from uuid import UUID

from sqlalchemy import delete

from fanlight.core.access import Actor
from fanlight.core.audit import record_event
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import ApiError, ConflictError, ForbiddenError, NotFoundError
from fanlight.core.formatting import format_date
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import RecordType, add_record, update_record
from fanlight.documents.models import DocumentCategory
from fanlight.documents.services import file_protected_document
from fanlight.inspections import rules
from fanlight.inspections.models import (
    Inspection,
    InspectionComment,
    InspectionItem,
    InspectionShare,
    InspectionStatus,
)
from fanlight.inspections.queries import get_items, get_shared_tenancies
from fanlight.inspections.services.editing import (
    delete_unused_photos,
    require_inspection_in_progress,
)
from fanlight.maintenance.models import Urgency
from fanlight.maintenance.services import create_repair_from_inspection
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import NotificationContent, notify_members
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.tenancies.permissions import build_tenancy_filter
from fanlight.tenancies.recipients import (
    select_party_membership_ids,
    select_tenant_membership_ids,
)
from fanlight.tenancies.sharing import resolve_shared_tenancy_ids

EVENT_SUMMARIES = {
    "finalised": "report finalised",
    "shared": "report shared with the tenants",
    "commented": "comment added",
}


def get_report_title(inspection: Inspection) -> str:
    return f"{rules.TYPE_LABELS[inspection.type]} of {format_date(inspection.inspected_date)}"


def build_content(inspection: Inspection, kind: str, title: str, body: str) -> NotificationContent:
    return NotificationContent(
        category=NotificationCategory.INSPECTIONS,
        kind=kind,
        ref_id=inspection.id,
        title=f"{title}: {inspection.property.address1}",
        body=body,
        path=f"/inspections/{inspection.id}",
        property_id=inspection.property_id,
    )


def record_report_event(
    actor: Actor, inspection: Inspection, action: str, tenancy_id: UUID | None = None
) -> None:
    record_event(
        actor,
        RecordType.INSPECTION,
        inspection.id,
        f"inspection.{action}",
        f"{get_report_title(inspection)}: {EVENT_SUMMARIES[action]}",
        property_id=inspection.property_id,
        tenancy_id=tenancy_id,
        is_internal=tenancy_id is None,
    )


def resolve_audience(
    inspection: Inspection, tenancy_id: UUID | None, *, is_shared_with_all_tenancies: bool
) -> list[UUID]:
    if not is_shared_with_all_tenancies:
        tenancy_id = tenancy_id or inspection.tenancy_id
    return resolve_shared_tenancy_ids(
        inspection.property_id,
        tenancy_id,
        is_shared_with_all_tenancies=is_shared_with_all_tenancies,
    )


def finalise_inspection(actor: Actor, inspection: Inspection) -> None:
    """Make the locked `inspection` read-only, and enqueue its PDF."""
    require_inspection_in_progress(inspection)
    db.session.execute(
        delete(InspectionItem).filter_by(inspection_id=inspection.id, is_removed=True)
    )
    delete_unused_photos(inspection, get_items(inspection.id))
    update_record(inspection, {"status": InspectionStatus.FINAL, "finalised_at": get_now()})
    record_report_event(actor, inspection, "finalised")
    enqueue_job("inspections.generate_report", inspection.id)

    outcome = {0: "Nothing needs", 1: "1 item needs"}.get(
        inspection.action_count, f"{inspection.action_count} items need"
    )
    body = f"{get_report_title(inspection)}. {outcome} action."
    content = build_content(inspection, "inspectionFinalised", "Inspection finished", body)
    notify_members(select_manager_membership_ids(inspection.property_id), content, actor)


def share_report_if_occupied(
    actor: Actor,
    inspection: Inspection,
    tenancy_id: UUID | None,
    *,
    is_shared_with_all_tenancies: bool,
) -> None:
    """Leave the report unshared if its tenancy has ended, which an offline client cannot detect."""
    try:
        share_report(
            actor, inspection, tenancy_id, is_shared_with_all_tenancies=is_shared_with_all_tenancies
        )
    except ApiError as error:
        if error.code not in ("noTenancyToShareWith", "sharedTenancyClosed"):
            raise


def share_report(
    actor: Actor,
    inspection: Inspection,
    tenancy_id: UUID | None,
    *,
    is_shared_with_all_tenancies: bool,
) -> None:
    """Share the locked `inspection` with each tenancy of the audience that lacks it."""
    tenancy_ids = resolve_audience(
        inspection, tenancy_id, is_shared_with_all_tenancies=is_shared_with_all_tenancies
    )
    if inspection.status != InspectionStatus.FINAL:
        raise ConflictError("inspectionNotFinal", f"Inspection {inspection.id} is in progress")
    body = f"{get_report_title(inspection)}. You can read it and add a comment."
    content = build_content(inspection, "inspectionShared", "Inspection report", body)
    existing_ids = {tenancy.id for tenancy in get_shared_tenancies(inspection.id)}
    new_ids = set(tenancy_ids) - existing_ids
    for new_id in new_ids:
        db.session.add(InspectionShare(inspection_id=inspection.id, tenancy_id=new_id))
        record_report_event(actor, inspection, "shared", new_id)
    notify_members(select_tenant_membership_ids(*new_ids), content, actor)
    update_record(inspection, {"shared_with_tenant": True})
    file_report(inspection)


def file_report(inspection: Inspection) -> None:
    """List the PDF, once it exists, under the Documents of managers and shared tenancies."""
    if inspection.pdf_file_id is not None:
        file_protected_document(
            property_id=inspection.property_id,
            file_id=inspection.pdf_file_id,
            title=get_report_title(inspection),
            category=DocumentCategory.INSPECTION,
            tenancy_ids=[tenancy.id for tenancy in get_shared_tenancies(inspection.id)],
        )


def create_comment(actor: Actor, inspection: Inspection, body: str) -> InspectionComment:
    tenancies = get_shared_tenancies(inspection.id, build_tenancy_filter(actor))
    tenancy_ids = [tenancy.id for tenancy in tenancies if tenancy.is_current]
    if not tenancy_ids:
        message = f"Inspection {inspection.id} is shared with no current tenancy of the caller"
        raise ForbiddenError("inspectionCommentsClosed", message)
    comment = InspectionComment(
        inspection_id=inspection.id, author_id=actor.user_id, body=body, tenancy_ids=tenancy_ids
    )
    recipient_ids = select_party_membership_ids(inspection.property_id, *tenancy_ids)
    for tenancy_id in tenancy_ids:
        record_report_event(actor, inspection, "commented", tenancy_id)
    text = f"{actor.name} commented on the report."
    content = build_content(inspection, "inspectionCommented", "New comment", text)
    notify_members(recipient_ids, content, actor)
    return add_record(comment)


def raise_repair(actor: Actor, inspection: Inspection, item_id: UUID) -> None:
    """Create a repair from an item of the locked `inspection`, unless it already has one."""
    item = db.session.get(InspectionItem, (inspection.id, item_id))
    if item is None or item.is_removed:
        raise NotFoundError("notFound", f"Inspection {inspection.id} has no item {item_id}")
    if item.repair_id is not None:
        return
    lines = [
        f"{item.room}, {item.item}: {rules.describe_result(item) or rules.NOT_INSPECTED}",
        rules.describe_finding(item),
        f"Found at the {get_report_title(inspection)}.",
    ]
    repair = create_repair_from_inspection(
        actor,
        inspection.property_id,
        "\n".join(filter(None, lines)),
        item.photo_file_ids,
        Urgency.URGENT if rules.is_urgent(item) else Urgency.ROUTINE,
    )
    update_record(item, {"repair_id": repair.id})
