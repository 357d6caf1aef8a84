from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import select

from fanlight.core.access import Actor
from fanlight.core.audit import AuditEvent
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.deferred_writes import defer_insert, flush_deferred_writes
from fanlight.core.error_handlers import register_duplicate_id_code
from fanlight.core.errors import ConflictError, ForbiddenError, InvalidInputError
from fanlight.core.formatting import format_date
from fanlight.core.records import RecordType, check_transition, update_record
from fanlight.files.attachments import attach_files
from fanlight.maintenance.announcements import (
    alert_all_managers,
    build_content,
    find_audience,
    notify_responsible_managers,
    notify_tenants,
    record_repair_event,
    record_shared_repair_event,
)
from fanlight.maintenance.models import (
    MAX_PHOTO_COUNT,
    OPEN_STATUSES,
    MaintenanceCategory,
    MaintenanceComment,
    MaintenanceRequest,
    MaintenanceShare,
    MaintenanceStatus,
    Urgency,
)
from fanlight.maintenance.rules import TRANSITIONS, MaintenanceAction
from fanlight.notifications.services import notify_members, notify_recipients
from fanlight.properties.models import Property
from fanlight.properties.recipients import get_manager_membership_ids

register_duplicate_id_code(MaintenanceRequest, "repairAlreadySent")
# A request and its shares are inserted by one statement, so either key may be violated first.
register_duplicate_id_code(MaintenanceShare, "repairAlreadySent")
register_duplicate_id_code(MaintenanceComment, "repairAlreadySent")


def check_photo_count(photo_file_ids: Sequence[UUID]) -> None:
    if len(photo_file_ids) > MAX_PHOTO_COUNT:
        message = f"`photoFileIds` has {len(photo_file_ids)} ids; the limit is {MAX_PHOTO_COUNT}"
        details = {"field": "photoFileIds", "maxCount": MAX_PHOTO_COUNT}
        raise InvalidInputError("tooManyRepairPhotos", message, details)


def create_repair(
    actor: Actor, home: Property, tenancy_ids: Sequence[UUID], values: Mapping[str, Any]
) -> tuple[MaintenanceRequest, AuditEvent]:
    """Create a request that `tenancy_ids` see, and its event. The caller authorizes every id."""
    repair = defer_insert(
        MaintenanceRequest(property=home, property_id=home.id, reported_by=actor.user_id, **values)
    )
    add_shares(repair, tenancy_ids)
    attach_files(repair.photo_file_ids, RecordType.MAINTENANCE_REQUEST, repair.id)

    summary = f"Repair reported ({repair.urgency})"
    event = record_shared_repair_event(actor, repair, tenancy_ids, "repairReported", summary)
    title = "Urgent repair" if repair.urgency == Urgency.URGENT else "Repair reported"
    content = build_content(repair, "repairReported", title, repair.description)
    audience = find_audience(repair, tenancy_ids)
    alert_all_managers(actor, repair, audience, content)
    notify_recipients(audience.tenants, content, actor)
    return repair, event


def create_repair_from_inspection(
    actor: Actor,
    property_id: UUID,
    description: str,
    photo_file_ids: Sequence[UUID],
    urgency: Urgency = Urgency.ROUTINE,
) -> MaintenanceRequest:
    """Create a request with an inspection item's first photos.

    Tenants see it only once a manager shares it, because the inspection may be unshared.
    """
    values = {
        "category": MaintenanceCategory.OTHER,
        "urgency": urgency,
        "description": description,
        "photo_file_ids": list(photo_file_ids[:MAX_PHOTO_COUNT]),
    }
    repair, _ = create_repair(actor, db.session.get_one(Property, property_id), [], values)
    # The inspection's item will refer to the request.
    flush_deferred_writes()
    return repair


def add_shares(repair: MaintenanceRequest, tenancy_ids: Sequence[UUID]) -> None:
    for tenancy_id in tenancy_ids:
        defer_insert(MaintenanceShare(request_id=repair.id, tenancy_id=tenancy_id))


def share_repair(actor: Actor, repair: MaintenanceRequest, tenancy_ids: Sequence[UUID]) -> None:
    """Share a managers-only request. A share never moves, because tenants may have commented."""
    if db.session.scalar(select(MaintenanceShare).filter_by(request_id=repair.id)):
        raise ConflictError("repairAlreadyShared", f"Request {repair.id} is already shared")
    add_shares(repair, tenancy_ids)
    summary = "Repair shared with tenants"
    record_shared_repair_event(actor, repair, tenancy_ids, "repairShared", summary)
    text = "You can follow its progress and add comments."
    content = build_content(repair, "repairShared", "Repair logged", text)
    notify_recipients(find_audience(repair, tenancy_ids).tenants, content, actor)


def transition_repair(
    actor: Actor, repair: MaintenanceRequest, action: MaintenanceAction, note: str | None
) -> None:
    """Apply `action` to the locked `repair`. `note` becomes a comment that tenants see."""
    transition = TRANSITIONS[action]
    allowed_targets = dict.fromkeys(transition.source_statuses, (transition.target_status,))
    check_transition(allowed_targets, repair.status, transition.target_status)
    repair.status = transition.target_status
    if action == MaintenanceAction.REOPEN:
        repair.visit_date = None
    record_repair_event(actor, repair, transition.event_type, transition.summary)
    if note:
        insert_comment(actor, repair, {"body": note, "is_internal": False})

    default_text = (
        "Please confirm that it’s fixed, or tell us if it isn’t."
        if action == MaintenanceAction.RESOLVE
        else "Open the repair to see the latest."
    )
    content = build_content(repair, transition.event_type, transition.summary, note or default_text)
    audience = find_audience(repair)
    notify_recipients(audience.tenants, content, actor)
    if action == MaintenanceAction.REOPEN:
        alert_all_managers(actor, repair, audience, content)
    elif not actor.is_manager:
        notify_responsible_managers(actor, repair, audience, content)


def update_repair(actor: Actor, repair: MaintenanceRequest, values: Mapping[str, Any]) -> None:
    if repair.status not in OPEN_STATUSES:
        message = f"Request {repair.id} is {repair.status}; reopen it before changing it"
        raise ConflictError("repairNotOpen", message, {"status": repair.status})
    changes = {name: value for name, value in values.items() if getattr(repair, name) != value}
    check_assignee(repair, changes.get("assignee_id"))
    check_visit_date(changes.get("visit_date"))
    if changes.get("visit_date") and repair.status == MaintenanceStatus.REPORTED:
        changes["status"] = MaintenanceStatus.ACKNOWLEDGED
    update_record(repair, changes)

    if "assignee_id" in changes:
        announce_assignee(actor, repair)
    if "visit_date" in changes:
        announce_visit(actor, repair)
    if "urgency" in changes:
        announce_urgency(actor, repair)


def check_assignee(repair: MaintenanceRequest, assignee_id: UUID | None) -> None:
    if assignee_id and assignee_id not in get_manager_membership_ids(repair.property_id):
        message = f"Membership {assignee_id} does not manage property {repair.property_id}"
        raise ForbiddenError("assigneeNotManager", message, {"field": "assigneeId"})


def check_visit_date(visit_date: date | None) -> None:
    if visit_date and visit_date < get_today():
        message = f"`visitDate` {visit_date} is before today, {get_today()}"
        raise InvalidInputError("visitDateInPast", message, {"field": "visitDate"})


def announce_assignee(actor: Actor, repair: MaintenanceRequest) -> None:
    summary = "Repair assigned" if repair.assignee_id else "Repair unassigned"
    record_repair_event(actor, repair, "repairAssigned", summary, is_internal=True)
    if repair.assignee_id:
        text = f"{actor.name} asked you to look after this repair."
        content = build_content(repair, "repairAssigned", "Repair assigned to you", text)
        notify_members([repair.assignee_id], content, actor)


def announce_visit(actor: Actor, repair: MaintenanceRequest) -> None:
    summary = (
        f"Repair visit booked for {format_date(repair.visit_date)}"
        if repair.visit_date
        else "Repair visit cancelled"
    )
    record_repair_event(actor, repair, "repairVisitChanged", summary)
    text = "Add a comment if that causes a problem."
    notify_tenants(actor, repair, build_content(repair, "repairVisitChanged", summary, text))


def announce_urgency(actor: Actor, repair: MaintenanceRequest) -> None:
    summary = f"Repair urgency changed to {repair.urgency}"
    record_repair_event(actor, repair, "repairUrgencyChanged", summary)
    if repair.urgency == Urgency.EMERGENCY:
        text = f"{actor.name} marked this repair as an emergency."
        content = build_content(repair, "repairUrgencyChanged", summary, text)
        alert_all_managers(actor, repair, find_audience(repair), content)


def insert_comment(
    actor: Actor, repair: MaintenanceRequest, values: Mapping[str, Any]
) -> MaintenanceComment:
    return defer_insert(MaintenanceComment(request_id=repair.id, author_id=actor.user_id, **values))


def create_comment(
    actor: Actor, repair: MaintenanceRequest, values: Mapping[str, Any]
) -> MaintenanceComment:
    if values["is_internal"] and not actor.is_manager:
        message = f"Role {actor.role} cannot set `isInternal`"
        raise ForbiddenError("forbidden", message, {"field": "isInternal"})
    comment = insert_comment(actor, repair, values)
    title = "Internal note on a repair" if comment.is_internal else "New comment on a repair"
    content = build_content(repair, "repairCommented", title, f"{actor.name}: {comment.body}")
    audience = find_audience(repair)
    notify_responsible_managers(actor, repair, audience, content)
    if not comment.is_internal:
        notify_recipients(audience.tenants, content, actor)
    return comment
