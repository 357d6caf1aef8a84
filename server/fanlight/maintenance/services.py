from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import select

from fanlight.core.access import Actor
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, ForbiddenError, InvalidInputError
from fanlight.core.formatting import format_date
from fanlight.core.records import RecordType, add_record, check_transition, update_record
from fanlight.files.attachments import attach_files
from fanlight.maintenance.announcements import (
    alert_all_managers,
    build_content,
    notify_responsible_managers,
    notify_tenants,
    record_repair_event,
)
from fanlight.maintenance.models import (
    MAX_PHOTO_COUNT,
    OPEN_STATUSES,
    MaintenanceCategory,
    MaintenanceComment,
    MaintenanceRequest,
    MaintenanceShare,
    Urgency,
)
from fanlight.maintenance.rules import TRANSITIONS, MaintenanceAction
from fanlight.notifications.services import notify_members
from fanlight.properties.models import Property
from fanlight.properties.recipients import get_manager_membership_ids


def check_photo_count(photo_file_ids: Sequence[UUID]) -> None:
    if len(photo_file_ids) > MAX_PHOTO_COUNT:
        message = f"`photoFileIds` has {len(photo_file_ids)} ids; the limit is {MAX_PHOTO_COUNT}"
        details = {"field": "photoFileIds", "maxCount": MAX_PHOTO_COUNT}
        raise InvalidInputError("tooManyRepairPhotos", message, details)


def create_repair(
    actor: Actor, property_id: UUID, tenancy_ids: Sequence[UUID], values: Mapping[str, Any]
) -> MaintenanceRequest:
    """Create a request that `tenancy_ids` see. The caller authorizes every id."""
    check_unused_id(MaintenanceRequest, values.get("id"))
    home = db.session.get_one(Property, property_id)
    repair = add_record(MaintenanceRequest(property=home, reported_by=actor.user_id, **values))
    add_shares(repair, tenancy_ids)
    attach_files(repair.photo_file_ids, RecordType.MAINTENANCE_REQUEST, repair.id)

    record_repair_event(actor, repair, "repairReported", f"Repair reported ({repair.urgency})")
    title = "Urgent repair" if repair.urgency == Urgency.URGENT else "Repair reported"
    content = build_content(repair, "repairReported", title, repair.description)
    alert_all_managers(actor, repair, content)
    notify_tenants(actor, repair, content)
    return repair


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
    return create_repair(actor, property_id, [], values)


def check_unused_id(
    model: type[MaintenanceRequest | MaintenanceComment], record_id: UUID | None
) -> None:
    if record_id is not None and db.session.get(model, record_id) is not None:
        raise ConflictError("repairAlreadySent", f"{model.__name__} {record_id} already exists")


def add_shares(repair: MaintenanceRequest, tenancy_ids: Sequence[UUID]) -> None:
    db.session.add_all(
        MaintenanceShare(request_id=repair.id, tenancy_id=tenancy_id) for tenancy_id in tenancy_ids
    )


def share_repair(actor: Actor, repair: MaintenanceRequest, tenancy_ids: Sequence[UUID]) -> None:
    """Share a managers-only request. A share never moves, because tenants may have commented."""
    if db.session.scalar(select(MaintenanceShare).filter_by(request_id=repair.id)):
        raise ConflictError("repairAlreadyShared", f"Request {repair.id} is already shared")
    add_shares(repair, tenancy_ids)
    record_repair_event(actor, repair, "repairShared", "Repair shared with tenants")
    text = "You can follow its progress and add comments."
    notify_tenants(actor, repair, build_content(repair, "repairShared", "Repair logged", text))


def transition_repair(
    actor: Actor, repair: MaintenanceRequest, action: MaintenanceAction, note: str | None
) -> None:
    """Apply `action` to the locked `repair`. `note` becomes a comment that tenants see."""
    transition = TRANSITIONS[action]
    allowed_targets = dict.fromkeys(transition.source_statuses, (transition.target_status,))
    check_transition(allowed_targets, repair.status, transition.target_status)
    update_record(repair, {"status": transition.target_status})
    record_repair_event(actor, repair, transition.event_type, transition.summary)
    if note:
        insert_comment(actor, repair, {"body": note, "is_internal": False})

    default_text = (
        "Please confirm that it’s fixed, or tell us if it isn’t."
        if action == MaintenanceAction.RESOLVE
        else "Open the repair to see the latest."
    )
    content = build_content(repair, transition.event_type, transition.summary, note or default_text)
    notify_tenants(actor, repair, content)
    if action == MaintenanceAction.REOPEN:
        update_record(repair, {"visit_date": None})
        alert_all_managers(actor, repair, content)
    elif not actor.is_manager:
        notify_responsible_managers(actor, repair, content)


def update_repair(actor: Actor, repair: MaintenanceRequest, values: Mapping[str, Any]) -> None:
    if repair.status not in OPEN_STATUSES:
        message = f"Request {repair.id} is {repair.status}; reopen it before changing it"
        raise ConflictError("repairNotOpen", message, {"status": repair.status})
    changes = {name: value for name, value in values.items() if getattr(repair, name) != value}
    check_assignee(repair, changes.get("assignee_id"))
    check_visit_date(changes.get("visit_date"))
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
        alert_all_managers(actor, repair, content)


def insert_comment(
    actor: Actor, repair: MaintenanceRequest, values: Mapping[str, Any]
) -> MaintenanceComment:
    check_unused_id(MaintenanceComment, values.get("id"))
    return add_record(MaintenanceComment(request_id=repair.id, author_id=actor.user_id, **values))


def create_comment(
    actor: Actor, repair: MaintenanceRequest, values: Mapping[str, Any]
) -> MaintenanceComment:
    if values["is_internal"] and not actor.is_manager:
        message = f"Role {actor.role} cannot set `isInternal`"
        raise ForbiddenError("forbidden", message, {"field": "isInternal"})
    comment = insert_comment(actor, repair, values)
    title = "Internal note on a repair" if comment.is_internal else "New comment on a repair"
    content = build_content(repair, "repairCommented", title, f"{actor.name}: {comment.body}")
    notify_responsible_managers(actor, repair, content)
    if not comment.is_internal:
        notify_tenants(actor, repair, content)
    return comment
