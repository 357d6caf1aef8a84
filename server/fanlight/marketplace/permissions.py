"""An order is visible to its property's managers and its supplier; an offering, once approved."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, or_, select
from sqlalchemy.orm import joinedload

from fanlight.accounts.models import Contact, Membership, Supplier, SupplierApproval, User
from fanlight.accounts.sessions import IS_ENABLED
from fanlight.core.access import Actor, Role
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.marketplace.models import ServiceOffering, ServiceOrder
from fanlight.properties.models import Property
from fanlight.properties.permissions import build_manager_filter, build_property_filter
from fanlight.tenancies.models import Tenancy, TenancyStatus


def build_occupancy_filter(
    property_id: UUID | SQLColumnExpression[UUID], visit_date: date | SQLColumnExpression[date]
) -> ColumnElement[bool]:
    """Return the condition on `Tenancy` that it occupies `property_id` on `visit_date`."""
    return and_(
        Tenancy.property_id == property_id,
        Tenancy.status.in_((TenancyStatus.AWAITING_SIGNATURE, TenancyStatus.ACTIVE)),
        Tenancy.start_date <= visit_date,
        or_(Tenancy.end_date.is_(None), Tenancy.end_date >= visit_date),
    )


IS_OCCUPYING_TENANCY = build_occupancy_filter(ServiceOrder.property_id, ServiceOrder.requested_date)


def build_own_approval_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition on `SupplierApproval` that `actor` or their agency gave it."""
    if actor.is_agent:
        return SupplierApproval.agency_id == actor.agency_id
    if actor.role == Role.LANDLORD:
        return SupplierApproval.landlord_user_id == actor.user_id
    return false()


def build_approval_filter(actor: Actor, home: Property | None) -> ColumnElement[bool]:
    """Return the condition on `SupplierApproval` that it applies to `home`, or to `actor`."""
    if home is not None:
        landlord_user_id = select(Contact.user_id).where(Contact.id == home.landlord_id)
        return or_(
            SupplierApproval.agency_id.in_([home.agency_id]),
            SupplierApproval.landlord_user_id.in_(landlord_user_id),
        )
    if actor.is_agent:
        return build_own_approval_filter(actor)
    agency_ids = select(Property.agency_id).where(build_property_filter(actor))
    return or_(build_own_approval_filter(actor), SupplierApproval.agency_id.in_(agency_ids))


def build_supplier_filter(actor: Actor, home: Property | None = None) -> ColumnElement[bool]:
    """A supplier sees itself. A manager sees the approved suppliers."""
    if not actor.is_manager:
        return Supplier.id == actor.supplier_id
    approved_ids = select(SupplierApproval.supplier_id).where(build_approval_filter(actor, home))
    return or_(Supplier.approved, Supplier.id.in_(approved_ids))


def build_offering_filter(actor: Actor, home: Property | None = None) -> ColumnElement[bool]:
    """A supplier sees its own offerings. A manager sees the active ones of approved suppliers."""
    if actor.role == Role.SUPPLIER:
        return ServiceOffering.supplier_id == actor.supplier_id
    if not actor.is_manager:
        return false()
    supplier_ids = (
        select(Supplier.id)
        .join(Membership)
        .join(User)
        .where(IS_ENABLED, build_supplier_filter(actor, home))
        .correlate(None)
    )
    return and_(ServiceOffering.is_active, ServiceOffering.supplier_id.in_(supplier_ids))


def get_visible_offering(
    actor: Actor, offering_id: UUID, home: Property | None = None
) -> ServiceOffering:
    return get_visible_record(
        ServiceOffering,
        offering_id,
        build_offering_filter(actor, home),
        options=[joinedload(ServiceOffering.supplier, innerjoin=True)],
    )


def build_order_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.role == Role.SUPPLIER:
        return ServiceOrder.supplier_id == actor.supplier_id
    return build_manager_filter(actor, ServiceOrder.property_id)


def get_visible_order(actor: Actor, order_id: UUID, *, lock: bool = False) -> ServiceOrder:
    """Return the order with its `property` and `supplier` loaded."""
    options = [
        joinedload(ServiceOrder.property, innerjoin=True),
        joinedload(ServiceOrder.supplier, innerjoin=True),
    ]
    return get_visible_record(
        ServiceOrder, order_id, build_order_filter(actor), lock=lock, options=options
    )


@register_file_policy(RecordType.ORDER)
def can_read_deliverable(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(ServiceOrder, attachment.record_id, build_order_filter(actor))
