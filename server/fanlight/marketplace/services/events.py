"""The audit events, notifications and socket events of an order."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, or_, select

from fanlight.accounts.models import Contact, Membership
from fanlight.core.access import Actor
from fanlight.core.audit import record_event
from fanlight.core.database import db
from fanlight.core.mail import MailContent
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import RecordType
from fanlight.marketplace.models import ServiceOrder
from fanlight.marketplace.permissions import IS_OCCUPYING_TENANCY
from fanlight.marketplace.rules import SERVICE_LABELS
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import (
    NotificationContent,
    enqueue_contact_mail,
    notify_members,
)
from fanlight.properties.recipients import get_manager_membership_ids
from fanlight.tenancies.models import Tenancy, TenancyTenant
from fanlight.tenancies.recipients import get_tenant_membership_ids


def announce_order_event(actor: Actor, order: ServiceOrder, kind: str, summary: str) -> None:
    """Record the event and notify the other party. A failed check alerts every manager."""
    db.session.flush()
    tenancy_ids = get_occupying_tenancy_ids(order)
    label = SERVICE_LABELS[order.service_type]
    record_event(
        actor,
        RecordType.ORDER,
        order.id,
        kind,
        f"{label} {summary}",
        property_id=order.property_id,
        tenancy_id=tenancy_ids[0] if len(tenancy_ids) == 1 else None,
    )
    parties = get_party_memberships(order)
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
    notify_members(choose_recipient_ids(order, parties), content, actor)


def get_party_memberships(order: ServiceOrder) -> Sequence[Row[Any]]:
    is_party = or_(
        Membership.id.in_(get_manager_membership_ids(order.property_id)),
        Membership.supplier_id == order.supplier_id,
    )
    statement = select(Membership.id, Membership.user_id, Membership.supplier_id).where(
        is_party, Membership.removed_at.is_(None)
    )
    return db.session.execute(statement).all()


def choose_recipient_ids(order: ServiceOrder, parties: Sequence[Row[Any]]) -> list[UUID]:
    """Return the supplier and the orderer, or every manager if the orderer is no longer one."""
    suppliers = [party for party in parties if party.supplier_id]
    managers = [party for party in parties if not party.supplier_id]
    orderers = [party for party in managers if party.user_id == order.ordered_by]
    if orderers and not order.has_failed:
        managers = orderers
    return [party.id for party in (*suppliers, *managers)]


def get_occupying_tenancy_ids(order: ServiceOrder) -> Sequence[UUID]:
    statement = select(Tenancy.id).where(ServiceOrder.id == order.id, IS_OCCUPYING_TENANCY)
    return db.session.scalars(statement).all()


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
    for tenancy_id in tenancy_ids:
        notify_members(get_tenant_membership_ids(tenancy_id), content, actor)
    unregistered_contacts = (
        select(Contact.id)
        .join(TenancyTenant)
        .where(TenancyTenant.tenancy_id.in_(tenancy_ids), Contact.user_id.is_(None))
    )
    for contact_id in db.session.scalars(unregistered_contacts).all():
        enqueue_contact_mail(contact_id, MailContent(subject=content.title, paragraphs=[body]))
