"""Disables an account, and transfers, archives or cancels the records that depend on it."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import joinedload

from fanlight.accounts.models import (
    Agency,
    AuthSession,
    Contact,
    Invite,
    InviteStatus,
    Membership,
    Supplier,
    User,
)
from fanlight.accounts.sessions import find_membership_actor
from fanlight.accounts.staff import change_staff_role, revoke_staff_invites
from fanlight.appointments.models import Appointment, AppointmentStatus
from fanlight.appointments.services import end_appointment
from fanlight.core.access import Actor, Role
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import db
from fanlight.core.formatting import format_date
from fanlight.core.jobs import enqueue_job
from fanlight.core.realtime import disconnect_after_commit
from fanlight.core.records import add_record, update_record
from fanlight.maintenance.models import MaintenanceRequest
from fanlight.marketplace.models import OPEN_STATUSES, OrderStatus, ServiceOffering, ServiceOrder
from fanlight.marketplace.services.events import announce_order_event, notify_tenants
from fanlight.marketplace.services.suppliers import withdraw_all_approvals
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import MembershipIds, NotificationContent, notify_members
from fanlight.privacy import queries
from fanlight.privacy.exports import delete_exports
from fanlight.privacy.models import DataExport, Erasure
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.properties.services import record_property_event
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.recipients import select_tenant_membership_ids


def close_account(user_id: UUID) -> Erasure:
    """Disable the user in every role, and schedule their erasure."""
    user = db.session.get_one(User, user_id, with_for_update={"key_share": True})
    # A concurrent request may have closed the account while this one waited for the lock.
    if (erasure := db.session.scalar(select(Erasure).filter_by(user_id=user_id))) is not None:
        return erasure
    erasure = add_record(Erasure(user_id=user_id, erasure_date=queries.get_erasure_date()))

    memberships = queries.get_current_memberships(user_id)
    actors = [find_membership_actor(membership.id) for membership in memberships]
    update_record(user, {"deletion_requested_at": get_now(), "push_token": None})
    for membership, actor in zip(memberships, actors, strict=True):
        assert actor is not None
        if actor.is_agent:
            leave_agency(actor, membership)
        elif actor.role == Role.LANDLORD:
            close_landlord_role(actor, erasure.erasure_date)
        elif actor.role == Role.SUPPLIER:
            close_supplier_role(actor)
        else:
            close_tenant_role(actor, erasure.erasure_date)
        membership.removed_at = get_now()
        repairs = update(MaintenanceRequest).filter_by(assignee_id=membership.id)
        db.session.execute(repairs.values(assignee_id=None))

    db.session.execute(delete(AuthSession).filter_by(user_id=user_id))
    disconnect_after_commit(user_id)
    delete_exports(DataExport.user_id == user_id)
    enqueue_job("privacy.confirm_closure", erasure.id)
    return erasure


def close_tenant_role(actor: Actor, erasure_date: date) -> None:
    statement = queries.select_live_tenancies(actor.user_id).options(joinedload(Tenancy.property))
    for tenancy in db.session.scalars(statement).all():
        notify_of_closure(
            select_manager_membership_ids(tenancy.property_id),
            actor,
            tenancy.property,
            title=f"{actor.name or 'A tenant'} has closed their account",
            body=f"Their tenancy at {tenancy.property.address1} continues. "
            f"{describe_deadline(erasure_date)}",
            path=f"/tenancies/{tenancy.id}",
        )


def close_landlord_role(actor: Actor, erasure_date: date) -> None:
    revoke_invites((Invite.invited_by == actor.user_id) & Invite.agency_id.is_(None))
    db.session.execute(
        update(Appointment)
        .filter_by(requested_by=actor.user_id, status=AppointmentStatus.PENDING)
        .values(status=AppointmentStatus.WITHDRAWN)
    )
    for home in db.session.scalars(queries.select_owned_properties(actor.user_id)).all():
        if home.agency_id is None:
            archive_unmanaged_property(actor, home)
            continue
        notify_of_closure(
            select_manager_membership_ids(home.id),
            actor,
            home,
            title=f"{actor.name or 'An owner'} has closed their account",
            body=f"Your agency still manages {home.address1}. {describe_deadline(erasure_date)}",
            path=f"/properties/{home.id}",
        )


def close_supplier_role(actor: Actor) -> None:
    cancel_open_orders(actor, ServiceOrder.supplier_id == actor.supplier_id)
    withdraw_all_approvals(db.session.get_one(Supplier, actor.supplier_id), actor.email)
    offerings = update(ServiceOffering).filter_by(supplier_id=actor.supplier_id)
    db.session.execute(offerings.values(is_active=False))


def leave_agency(actor: Actor, membership: Membership) -> None:
    # The lock orders this with other staff changes, so that the agency keeps an admin.
    agency = db.session.get_one(Agency, actor.agency_id, with_for_update={"key_share": True})
    revoke_staff_invites(agency.id, Invite.invited_by == actor.user_id)
    colleagues = queries.get_colleagues(membership)
    if not colleagues:
        close_agency(actor)
    elif (successor := queries.find_successor(colleagues)) is not None:
        change_staff_role(actor, successor.Membership, Role.AGENT_ADMIN)
        content = NotificationContent(
            category=NotificationCategory.ACCOUNT,
            kind="adminRoleInherited",
            ref_id=agency.id,
            title="You are now your agency’s admin",
            body="The last admin has closed their account. You can make a colleague an admin too.",
            path="/agency",
            is_urgent=True,
        )
        notify_members([successor.Membership.id], content, None)


def close_agency(actor: Actor) -> None:
    """Return each property to its owner if they have an account, and archive the others."""
    statement = (
        select(Property, User.id)
        .join(Contact, Contact.id == Property.landlord_id)
        .outerjoin(User, (User.id == Contact.user_id) & User.deletion_requested_at.is_(None))
        .where(Property.agency_id == actor.agency_id, Property.status != PropertyStatus.DRAFT)
    )
    for home, owner_user_id in db.session.execute(statement).all():
        if owner_user_id is None:
            archive_unmanaged_property(actor, home)
        else:
            end_appointment(actor, home)
    revoke_invites(Invite.agency_id == actor.agency_id)


def archive_unmanaged_property(actor: Actor, home: Property) -> None:
    if home.status != PropertyStatus.ACTIVE:
        return
    cancel_open_orders(actor, ServiceOrder.property_id == home.id)
    home.status = PropertyStatus.ARCHIVED
    summary = "Archived because its manager closed their account"
    record_property_event(actor, home, "archived", summary)
    tenancy_ids = select(Tenancy.id).where(Tenancy.property_id == home.id, queries.IS_LIVE_TENANCY)
    notify_of_closure(
        select_tenant_membership_ids(*db.session.scalars(tenancy_ids)),
        None,
        home,
        title=f"{home.address1} is no longer managed in Fanlight",
        body="Your tenancy continues, but nobody will see repairs or messages that you send "
        "here, so contact your landlord directly. Save a copy of your agreement now.",
        path="/home",
    )


def cancel_open_orders(actor: Actor, condition: ColumnElement[bool]) -> None:
    statement = (
        select(ServiceOrder)
        .where(condition, ServiceOrder.status.in_(OPEN_STATUSES))
        .options(joinedload(ServiceOrder.property), joinedload(ServiceOrder.supplier))
        .with_for_update(of=ServiceOrder, key_share=True)
    )
    for order in db.session.scalars(statement).all():
        # The transition table lets only a manager cancel, but a closed supplier cannot attend.
        if order.status == OrderStatus.ACCEPTED and order.requested_date >= get_today():
            text = f"The visit on {format_date(order.requested_date)} will not go ahead."
            notify_tenants(actor, order, "visitCalledOff", "called off", text)
        order.status, order.proposed_date = OrderStatus.CANCELLED, None
        order.status_note = "They have closed their Fanlight account."
        announce_order_event(actor, order, "orderCancelled", "cancelled")


def revoke_invites(condition: ColumnElement[bool]) -> None:
    pending_invites = update(Invite).where(condition, Invite.status == InviteStatus.PENDING)
    db.session.execute(pending_invites.values(status=InviteStatus.REVOKED))


def describe_deadline(erasure_date: date) -> str:
    return (
        f"Save any papers you need before {format_date(erasure_date)}, when we erase their details."
    )


def notify_of_closure(
    membership_ids: MembershipIds,
    actor: Actor | None,
    home: Property,
    *,
    title: str,
    body: str,
    path: str,
) -> None:
    content = NotificationContent(
        category=NotificationCategory.ACCOUNT,
        kind="accountClosed",
        ref_id=home.id,
        title=title,
        body=body,
        path=path,
        property_id=home.id,
        is_urgent=True,
    )
    notify_members(membership_ids, content, actor)
