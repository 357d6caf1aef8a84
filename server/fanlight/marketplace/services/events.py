"""The audit events, notifications and socket events of an order."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, union_all

from fanlight.accounts.models import Contact, Membership
from fanlight.core.access import Actor, Role
from fanlight.core.audit import AuditEvent, record_event
from fanlight.core.database import db
from fanlight.core.mail import MailContent
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import RecordType
from fanlight.marketplace.models import ServiceOrder
from fanlight.marketplace.permissions import build_occupancy_filter
from fanlight.marketplace.rules import SERVICE_LABELS
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import (
    NotificationContent,
    enqueue_contact_mail,
    find_recipients,
    notify_members,
    notify_recipients,
)
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.tenancies.models import Tenancy, TenancyTenant
from fanlight.tenancies.recipients import select_tenant_membership_ids


def announce_order_event(actor: Actor, order: ServiceOrder, kind: str, summary: str) -> AuditEvent:
    """Record the event and notify the other party. A failed check alerts every manager."""
    tenancy_ids = get_occupying_tenancy_ids(order)
    label = SERVICE_LABELS[order.service_type]
    parties = find_parties(order)
    emit_after_commit([party.user_id for party in parties], "order.updated", {"id": order.id})
    content = NotificationContent(
        category=NotificationCategory.ORDERS,
        kind=kind,
        ref_id=order.id,
        title=f"{label} {summary}",
        body=". ".join(filter(None, [order.property.address1, order.status_note])),
        path=f"/orders/{order.id}",
        property_id=order.property_id,
        is_urgent=order.has_failed,
    )
    notify_recipients(choose_recipients(order, parties), content, actor)
    return record_event(
        actor,
        RecordType.ORDER,
        order.id,
        kind,
        f"{label} {summary}",
        property_id=order.property_id,
        tenancy_id=tenancy_ids[0] if len(tenancy_ids) == 1 else None,
    )


def find_parties(order: ServiceOrder) -> Sequence[Row[Any]]:
    supplier_ids = select(Membership.id).filter_by(supplier_id=order.supplier_id).correlate(None)
    membership_ids = union_all(select_manager_membership_ids(order.property_id), supplier_ids)
    return find_recipients(membership_ids, NotificationCategory.ORDERS)


def choose_recipients(order: ServiceOrder, parties: Sequence[Row[Any]]) -> list[Row[Any]]:
    """Return the supplier and the orderer, or every manager if the orderer is no longer one."""
    suppliers = [party for party in parties if party.role == Role.SUPPLIER]
    managers = [party for party in parties if party.role != Role.SUPPLIER]
    orderers = [party for party in managers if party.user_id == order.ordered_by]
    if orderers and not order.has_failed:
        managers = orderers
    return [*suppliers, *managers]


def get_occupying_tenancy_ids(order: ServiceOrder) -> Sequence[UUID]:
    is_occupying = build_occupancy_filter(order.property_id, order.requested_date)
    return db.session.scalars(select(Tenancy.id).where(is_occupying)).all()


def notify_tenants(actor: Actor, order: ServiceOrder, kind: str, outcome: str, body: str) -> None:
    """Notify the tenants on `order.requested_date`. One without an account gets only the email."""
    tenancy_ids = get_occupying_tenancy_ids(order)
    content = NotificationContent(
        category=NotificationCategory.ORDERS,
        kind=kind,
        ref_id=order.id,
        title=f"{SERVICE_LABELS[order.service_type]} {outcome}: {order.property.address1}",
        body=body,
        path="/home",
        property_id=order.property_id,
    )
    notify_members(select_tenant_membership_ids(*tenancy_ids), content, actor)
    unregistered_contacts = (
        select(Contact.id)
        .join(TenancyTenant)
        .where(TenancyTenant.tenancy_id.in_(tenancy_ids), Contact.user_id.is_(None))
    )
    for contact_id in db.session.scalars(unregistered_contacts).all():
        enqueue_contact_mail(contact_id, MailContent(subject=content.title, paragraphs=[body]))
