"""What closing an account does to other people's records."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, Row, Select, Uuid, bindparam, select

from fanlight.accounts.memberships import get_display_name
from fanlight.accounts.models import Agency, Contact, Membership, User
from fanlight.accounts.staff import select_staff
from fanlight.core.access import Role
from fanlight.core.clock import get_today
from fanlight.core.database import count_rows, db
from fanlight.marketplace.models import OPEN_STATUSES, ServiceOrder
from fanlight.properties.models import Property, PropertyStatus
from fanlight.tenancies.models import Tenancy, TenancyTenant
from fanlight.tenancies.sharing import CLOSED_STATUSES

# Day 28, counting the day of the request as day 1.
ERASURE_DELAY = timedelta(days=27)
IS_LIVE_TENANCY = Tenancy.status.not_in(CLOSED_STATUSES)

Colleague = Row[tuple[Membership, User]]


@dataclass(frozen=True, kw_only=True)
class AgencyEffect:
    name: str
    is_closing: bool
    successor_name: str | None


@dataclass(frozen=True, kw_only=True)
class DeletionPreview:
    erasure_date: date
    live_tenancy_count: int
    self_managed_property_count: int
    agency_managed_property_count: int
    is_supplier: bool
    open_order_count: int
    agencies: list[AgencyEffect]


def get_erasure_date() -> date:
    return get_today() + ERASURE_DELAY


def get_current_memberships(user_id: UUID) -> Sequence[Membership]:
    statement = select(Membership).filter_by(user_id=user_id, removed_at=None)
    return db.session.scalars(statement.order_by(Membership.agency_id)).all()


def select_owned_properties(user_id: UUID | BindParameter[UUID]) -> Select[tuple[Property]]:
    contact_ids = select(Contact.id).filter_by(user_id=user_id)
    return select(Property).where(
        Property.landlord_id.in_(contact_ids), Property.status != PropertyStatus.ARCHIVED
    )


def select_live_tenancies(user_id: UUID | BindParameter[UUID]) -> Select[tuple[Tenancy]]:
    tenancy_ids = select(TenancyTenant.tenancy_id).join(Contact).filter_by(user_id=user_id)
    return select(Tenancy).where(Tenancy.id.in_(tenancy_ids), IS_LIVE_TENANCY)


def get_colleagues(membership: Membership) -> Sequence[Colleague]:
    """Return the other staff of `membership`'s agency, longest-serving first."""
    colleagues = select_staff(membership.agency_id).where(Membership.id != membership.id)
    statement = colleagues.with_only_columns(Membership, User).order_by(Membership.created_at)
    return db.session.execute(statement).all()


def find_successor(colleagues: Sequence[Colleague]) -> Colleague | None:
    """Return the first of `colleagues`, if none of them is an admin."""
    has_admin = any(membership.role == Role.AGENT_ADMIN for membership, _ in colleagues)
    return colleagues[0] if colleagues and not has_admin else None


def get_agency_effect(membership: Membership) -> AgencyEffect:
    colleagues = get_colleagues(membership)
    successor = find_successor(colleagues)
    return AgencyEffect(
        name=db.session.get_one(Agency, membership.agency_id).name,
        is_closing=not colleagues,
        successor_name=get_display_name(successor.User) if successor else None,
    )


def select_counts() -> Select[Any]:
    user_id = bindparam("user_id", type_=Uuid)
    properties = select_owned_properties(user_id)
    open_orders = select(ServiceOrder).where(
        ServiceOrder.supplier_id.in_(bindparam("supplier_ids")),
        ServiceOrder.status.in_(OPEN_STATUSES),
    )
    return select(
        count_rows(select_live_tenancies(user_id)).label("live_tenancy_count"),
        count_rows(properties.filter_by(agency_id=None)).label("self_managed_property_count"),
        count_rows(properties.where(Property.agency_id.is_not(None))).label(
            "agency_managed_property_count"
        ),
        count_rows(open_orders).label("open_order_count"),
    )


SELECT_COUNTS = select_counts()


def get_deletion_preview(user_id: UUID) -> DeletionPreview:
    memberships = get_current_memberships(user_id)
    supplier_ids = [item.supplier_id for item in memberships if item.supplier_id]
    counts = db.session.execute(SELECT_COUNTS, {"user_id": user_id, "supplier_ids": supplier_ids})
    return DeletionPreview(
        **counts.one()._asdict(),
        erasure_date=get_erasure_date(),
        is_supplier=bool(supplier_ids),
        agencies=[get_agency_effect(item) for item in memberships if item.agency_id],
    )
