"""Derives the current members of threads."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    Text,
    any_,
    bindparam,
    case,
    cast,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by, array
from sqlalchemy.orm import aliased

from fanlight.accounts.models import Contact, Membership, User
from fanlight.core.access import AGENT_ROLES, Role
from fanlight.core.database import db
from fanlight.messaging.models import Thread
from fanlight.notifications.services import SELECT_ENABLED_MEMBERSHIPS
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy, TenancyStatus, TenancyTenant

Landlord = aliased(Contact, name="landlord")

IS_CLOSED = Tenancy.status.in_([TenancyStatus.ENDED, TenancyStatus.CANCELLED]).is_(True)
TENANTS = (
    select(
        func.array_agg(Contact.id).label("contact_ids"),
        func.array_agg(Contact.user_id).label("user_ids"),
        func.array_agg(aggregate_order_by(Contact.name, TenancyTenant.position)).label("names"),
    )
    .join_from(TenancyTenant, Contact)
    .where(TenancyTenant.tenancy_id == Thread.tenancy_id)
    .correlate(Thread)
    .lateral("tenants")
)
# Each thread with its parties. `find_members` takes one of these rows.
SELECT_THREAD_PARTIES = (
    select(
        Thread.id,
        Thread.supplier_id,
        Property.agency_id,
        Property.address1,
        Landlord.user_id.label("landlord_user_id"),
        case((~IS_CLOSED, TENANTS.c.user_ids)).label("current_tenant_user_ids"),
    )
    .join_from(Thread, Property)
    .outerjoin(Landlord, Landlord.id == Property.landlord_id)
    .outerjoin(Tenancy, Tenancy.id == Thread.tenancy_id)
    .join(TENANTS, true())
)
CURRENT_TENANT_CONTACT_IDS = case((~IS_CLOSED, TENANTS.c.contact_ids))

PARTY_NAMES = ("agency_id", "supplier_id", "landlord_user_id", "current_tenant_user_ids")


def build_member_filters(parties: Mapping[str, ColumnElement[Any]]) -> list[ColumnElement[bool]]:
    """Return, for each of a thread's `parties`, the condition that a membership belongs to it."""
    tenant_user_ids = any_(parties["current_tenant_user_ids"])
    return [
        Membership.role.in_(AGENT_ROLES) & (Membership.agency_id == parties["agency_id"]),
        (Membership.role == Role.SUPPLIER) & (Membership.supplier_id == parties["supplier_id"]),
        (Membership.role == Role.LANDLORD) & (Membership.user_id == parties["landlord_user_id"]),
        (Membership.role == Role.TENANT) & (Membership.user_id == tenant_user_ids),
    ]


PARTY_COLUMNS = {name: SELECT_THREAD_PARTIES.selected_columns[name] for name in PARTY_NAMES}
PARTY_PARAMETERS = {name: bindparam(name, type_=item.type) for name, item in PARTY_COLUMNS.items()}
SELECT_MEMBERS = (
    SELECT_ENABLED_MEMBERSHIPS.add_columns(User.name)
    .where(or_(*build_member_filters(PARTY_PARAMETERS)))
    .order_by(Membership.role, User.name)
)


def find_members(thread: Row[Any], statement: Select[Any] = SELECT_MEMBERS) -> Sequence[Row[Any]]:
    """Return the memberships of `thread`. `statement` may add columns to `SELECT_MEMBERS`."""
    parties = {name: getattr(thread, name) for name in PARTY_NAMES}
    return db.session.execute(statement, parties).all()


def add_member_ids(statement: Select[Any]) -> Select[Any]:
    """Add `member_ids` to `SELECT_THREAD_PARTIES`. A user appears once for each membership.

    The ids are text, because a page has hundreds and a `UUID` is slow to load and to format.
    """
    select_ids = SELECT_ENABLED_MEMBERSHIPS.with_only_columns(
        func.array_agg(cast(User.id, Text)).label("user_ids")
    ).correlate_except(Membership, User)
    member_ids: ColumnElement[Any] = array([], type_=Text)
    for member_filter in build_member_filters(PARTY_COLUMNS):
        # Unlike a scalar subquery, a lateral one can be evaluated once for each agency.
        party = select_ids.where(member_filter).lateral()
        statement = statement.join(party, true())
        member_ids = func.array_cat(member_ids, party.c.user_ids)
    return statement.add_columns(member_ids.label("member_ids"))
