"""Derives the current members of threads."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Select, Uuid, any_, bindparam, case, func, or_, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from fanlight.accounts.models import Contact, Membership, User
from fanlight.accounts.sessions import IS_ENABLED
from fanlight.core.access import Role
from fanlight.core.database import db
from fanlight.messaging.models import Thread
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
# Each thread with its parties. `find_members` takes these rows.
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

PARTY_IDS = bindparam("party_ids", type_=ARRAY(Uuid))
SELECT_MEMBERSHIPS = (
    select(
        Membership.id,
        Membership.user_id,
        Membership.role,
        User.name,
        func.coalesce(Membership.agency_id, Membership.supplier_id, User.id).label("party_id"),
    )
    .join_from(Membership, User)
    .where(
        IS_ENABLED,
        or_(
            Membership.agency_id == any_(PARTY_IDS),
            Membership.supplier_id == any_(PARTY_IDS),
            Membership.user_id == any_(PARTY_IDS),
        ),
    )
)


def get_parties(thread: Row[Any]) -> list[tuple[UUID, Role]]:
    """Return each agency, supplier or user of `thread`, with a role that makes a member."""
    parties = [
        (thread.agency_id, Role.AGENT_ADMIN),
        (thread.agency_id, Role.AGENT_STAFF),
        (thread.supplier_id, Role.SUPPLIER),
        (thread.landlord_user_id, Role.LANDLORD),
        *((user_id, Role.TENANT) for user_id in set(thread.current_tenant_user_ids or ())),
    ]
    return [(party_id, role) for party_id, role in parties if party_id is not None]


def find_members(
    threads: Sequence[Row[Any]], statement: Select[Any] = SELECT_MEMBERSHIPS
) -> dict[UUID, list[Row[Any]]]:
    """Return the memberships of each of `threads` by thread id, in one query.

    `statement` is `SELECT_MEMBERSHIPS`, optionally with more columns.
    """
    parties_by_thread = {thread.id: get_parties(thread) for thread in threads}
    party_ids = {party_id for parties in parties_by_thread.values() for party_id, _ in parties}
    memberships_by_party = defaultdict(list)
    for membership in db.session.execute(statement, {"party_ids": list(party_ids)}):
        memberships_by_party[membership.party_id, membership.role].append(membership)
    return {
        thread_id: [member for party in parties for member in memberships_by_party[party]]
        for thread_id, parties in parties_by_thread.items()
    }
