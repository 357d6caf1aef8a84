"""The audit events and notifications of a maintenance request."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Contact, Membership
from fanlight.core.access import Actor, Role
from fanlight.core.audit import record_event
from fanlight.core.database import db
from fanlight.core.mail import MailContent
from fanlight.core.records import RecordType
from fanlight.maintenance.models import MaintenanceRequest, MaintenanceShare, Urgency
from fanlight.maintenance.permissions import select_residents
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import (
    NotificationContent,
    enqueue_contact_mail,
    notify_members,
)
from fanlight.properties.recipients import get_manager_membership_ids
from fanlight.tenancies.models import Tenancy, TenancyTenant
from fanlight.tenancies.sharing import CLOSED_STATUSES

MAX_EXCERPT_LENGTH = 300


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
    """Append an event. It joins a tenancy's history if that is the only current one to see it."""
    tenancy_ids = get_current_tenancy_ids(repair)
    record_event(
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


def notify_tenants(actor: Actor, repair: MaintenanceRequest, content: NotificationContent) -> None:
    statement = (
        select_residents(Membership.id)
        .join(MaintenanceShare, MaintenanceShare.tenancy_id == TenancyTenant.tenancy_id)
        .join(Contact, Contact.id == TenancyTenant.contact_id)
        .join(Membership, Membership.user_id == Contact.user_id)
        .where(MaintenanceShare.request_id == repair.id, Membership.role == Role.TENANT)
    )
    notify_members(db.session.scalars(statement).all(), content, actor)


def notify_responsible_managers(
    actor: Actor, repair: MaintenanceRequest, content: NotificationContent
) -> None:
    """Notify the assignee, or every manager if no current manager is assigned."""
    manager_ids = get_manager_membership_ids(repair.property_id)
    assignee_ids = [manager_id for manager_id in manager_ids if manager_id == repair.assignee_id]
    notify_members(assignee_ids or manager_ids, content, actor)


def alert_all_managers(
    actor: Actor, repair: MaintenanceRequest, content: NotificationContent
) -> None:
    """Notify every manager. An emergency overrides preferences, and needs no landlord account."""
    if repair.urgency == Urgency.EMERGENCY:
        title = f"Emergency repair: {repair.property.address1}"
        content = replace(content, kind="emergencyRepair", title=title, is_urgent=True)
        email_unregistered_landlord(repair, content)
    notify_members(get_manager_membership_ids(repair.property_id), content, actor)


def email_unregistered_landlord(repair: MaintenanceRequest, content: NotificationContent) -> None:
    statement = select(Contact.id).filter_by(id=repair.property.landlord_id, user_id=None)
    if contact_id := db.session.scalar(statement):
        paragraphs = [content.body, "Your letting agent has been told too."]
        enqueue_contact_mail(contact_id, MailContent(subject=content.title, paragraphs=paragraphs))
