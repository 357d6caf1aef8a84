"""The audit events and notifications of a maintenance request."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, union_all

from fanlight.accounts.models import Contact, Membership
from fanlight.core.access import Actor, Role
from fanlight.core.audit import AuditEvent, record_event
from fanlight.core.database import db
from fanlight.core.mail import MailContent
from fanlight.core.records import RecordType
from fanlight.maintenance.models import MaintenanceRequest, MaintenanceShare, Urgency
from fanlight.maintenance.permissions import select_residents
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import (
    NotificationContent,
    enqueue_contact_mail,
    find_recipients,
    notify_recipients,
)
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.tenancies.models import Tenancy, TenancyTenant
from fanlight.tenancies.sharing import CLOSED_STATUSES

MAX_EXCERPT_LENGTH = 300
SELECT_RESIDENT_MEMBERSHIP_IDS = (
    select_residents(Membership.id)
    .join(Contact, Contact.id == TenancyTenant.contact_id)
    .join(Membership, Membership.user_id == Contact.user_id)
    .where(Membership.role == Role.TENANT)
    .correlate(None)
)


def get_current_tenancy_ids(repair: MaintenanceRequest) -> list[UUID]:
    statement = (
        select(Tenancy.id)
        .join(MaintenanceShare)
        .where(MaintenanceShare.request_id == repair.id, Tenancy.status.not_in(CLOSED_STATUSES))
    )
    return list(db.session.scalars(statement))


def record_repair_event(
    actor: Actor,
    repair: MaintenanceRequest,
    event_type: str,
    summary: str,
    *,
    is_internal: bool = False,
) -> None:
    tenancy_ids = get_current_tenancy_ids(repair)
    record_shared_repair_event(
        actor, repair, tenancy_ids, event_type, summary, is_internal=is_internal
    )


def record_shared_repair_event(
    actor: Actor,
    repair: MaintenanceRequest,
    tenancy_ids: Sequence[UUID],
    event_type: str,
    summary: str,
    *,
    is_internal: bool = False,
) -> AuditEvent:
    """Append an event. It joins a tenancy's history if that is the only one of `tenancy_ids`."""
    return record_event(
        actor,
        RecordType.MAINTENANCE_REQUEST,
        repair.id,
        event_type,
        summary,
        property_id=repair.property_id,
        tenancy_id=tenancy_ids[0] if len(tenancy_ids) == 1 else None,
        is_internal=is_internal,
    )


def build_content(
    repair: MaintenanceRequest, kind: str, title: str, text: str
) -> NotificationContent:
    excerpt = text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"
    return NotificationContent(
        category=NotificationCategory.MAINTENANCE,
        kind=kind,
        ref_id=repair.id,
        title=f"{title}: {repair.property.address1}",
        body=excerpt,
        path=f"/maintenance-requests/{repair.id}",
        property_id=repair.property_id,
    )


@dataclass(frozen=True)
class Audience:
    """The recipients of the notifications about one request."""

    managers: list[Row[Any]]
    tenants: list[Row[Any]]


def find_audience(
    repair: MaintenanceRequest, tenancy_ids: Sequence[UUID] | None = None
) -> Audience:
    """Find the managers, and the residents of `tenancy_ids`, by default of the stored shares."""
    shared_ids = select(MaintenanceShare.tenancy_id).filter_by(request_id=repair.id)
    resident_ids = SELECT_RESIDENT_MEMBERSHIP_IDS.where(
        TenancyTenant.tenancy_id.in_(shared_ids if tenancy_ids is None else tenancy_ids)
    )
    membership_ids = union_all(select_manager_membership_ids(repair.property_id), resident_ids)
    recipients = find_recipients(membership_ids, NotificationCategory.MAINTENANCE)
    return Audience(
        managers=[recipient for recipient in recipients if recipient.role != Role.TENANT],
        tenants=[recipient for recipient in recipients if recipient.role == Role.TENANT],
    )


def notify_tenants(actor: Actor, repair: MaintenanceRequest, content: NotificationContent) -> None:
    notify_recipients(find_audience(repair).tenants, content, actor)


def notify_responsible_managers(
    actor: Actor, repair: MaintenanceRequest, audience: Audience, content: NotificationContent
) -> None:
    """Notify the assignee, or every manager if no current manager is assigned."""
    assignees = [manager for manager in audience.managers if manager.id == repair.assignee_id]
    notify_recipients(assignees or audience.managers, content, actor)


def alert_all_managers(
    actor: Actor, repair: MaintenanceRequest, audience: Audience, content: NotificationContent
) -> None:
    """Notify every manager. An emergency overrides preferences, and needs no landlord account."""
    if repair.urgency == Urgency.EMERGENCY:
        title = f"Emergency repair: {repair.property.address1}"
        content = replace(content, kind="emergencyRepair", title=title, is_urgent=True)
        email_unregistered_landlord(repair, content)
    notify_recipients(audience.managers, content, actor)


def email_unregistered_landlord(repair: MaintenanceRequest, content: NotificationContent) -> None:
    landlord_id = repair.property.landlord_id
    if landlord_id and db.session.get_one(Contact, landlord_id).user_id is None:
        paragraphs = [content.body, "Your letting agent has been told too."]
        enqueue_contact_mail(landlord_id, MailContent(subject=content.title, paragraphs=paragraphs))
