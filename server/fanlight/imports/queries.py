"""Reads a manager's whole portfolio, to compare it with a sheet or to export it."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import RowMapping, and_, func, or_, select
from sqlalchemy.orm import aliased

from fanlight.accounts.models import Contact, ContactKind
from fanlight.accounts.permissions import build_contact_filter
from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.imports.columns import Column
from fanlight.imports.records import (
    PROPERTY_ATTRIBUTES,
    TENANCY_ATTRIBUTES,
    TENANT_ATTRIBUTES,
    ExistingHome,
    ExistingTenancy,
    HomeKey,
    Landlord,
    Portfolio,
    build_street_key,
    normalize_words,
)
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.permissions import build_property_filter
from fanlight.tenancies.models import Tenancy, TenancyStatus, TenancyTenant
from fanlight.tenancies.rules import Occupancy

EXPORT_BATCH_SIZE = 200


def load_portfolio(actor: Actor, default_landlord_id: UUID | None) -> Portfolio:
    statement = select(Contact.name, Contact.email, Contact.id).where(
        build_contact_filter(actor), Contact.kind == ContactKind.LANDLORD
    )
    rows = db.session.execute(statement.order_by(Contact.created_at))
    landlords = [Landlord(row.name, row.email, row.id, is_new=False) for row in rows]
    return Portfolio(
        homes=_load_homes(actor),
        landlords=landlords,
        is_agency=actor.is_agent,
        default_landlord=next((item for item in landlords if item.id == default_landlord_id), None),
    )


def _load_homes(actor: Actor) -> dict[HomeKey, ExistingHome]:
    """Properties with one address count as one home, which is the active one if there is one."""
    properties = (
        select(Property.id, Property.status, Property.nation, Property.landlord_id)
        .add_columns(Property.address1, Property.address2, Property.postcode)
        .where(build_property_filter(actor))
        .order_by(Property.status != PropertyStatus.ACTIVE, Property.created_at)
    )
    homes: dict[HomeKey, ExistingHome] = {}
    homes_by_id = {}
    for row in db.session.execute(properties):
        key = (build_street_key(row.address1, row.address2), row.postcode)
        home = ExistingHome(row.id, row.status, row.nation, row.landlord_id is not None)
        homes_by_id[row.id] = homes.setdefault(key, home)

    tenancies = (
        select(Tenancy.property_id, Tenancy.room_name, Tenancy.start_date, Tenancy.end_date)
        .add_columns(func.array_agg(Contact.name), func.array_agg(Contact.email))
        .join(Tenancy.property)
        .join(Tenancy.tenants)
        .where(build_property_filter(actor), Tenancy.status != TenancyStatus.CANCELLED)
        .group_by(Tenancy.id)
    )
    for property_id, room_name, start_date, end_date, names, emails in db.session.execute(
        tenancies
    ):
        tenant_keys = frozenset([*map(normalize_words, names), *filter(None, emails)])
        tenancy = ExistingTenancy(Occupancy(room_name, start_date, end_date), tenant_keys)
        # A property that was added between the two queries has no entry.
        if property_id in homes_by_id:
            homes_by_id[property_id].tenancies.append(tenancy)
    return homes


def stream_export_batches(actor: Actor) -> Iterator[Sequence[RowMapping]]:
    """Yield a row for each current or signed upcoming tenant, and for each home without one."""
    landlord = aliased(Contact)
    attributes = {
        **{column: getattr(Property, name) for column, name in PROPERTY_ATTRIBUTES.items()},
        **{column: getattr(Tenancy, name) for column, name in TENANCY_ATTRIBUTES.items()},
        **{column: getattr(Contact, name) for column, name in TENANT_ATTRIBUTES.items()},
        Column.LANDLORD_NAME: landlord.name,
        Column.LANDLORD_EMAIL: landlord.email,
    }
    is_current = or_(
        Tenancy.status == TenancyStatus.ACTIVE,
        and_(Tenancy.status == TenancyStatus.AWAITING_SIGNATURE, Tenancy.signed_at.is_not(None)),
    )
    statement = (
        select(Property.has_gas, *(value.label(key.value) for key, value in attributes.items()))
        .select_from(Property)
        .outerjoin(landlord, landlord.id == Property.landlord_id)
        .outerjoin(Tenancy, and_(Tenancy.property_id == Property.id, is_current))
        .outerjoin(TenancyTenant, TenancyTenant.tenancy_id == Tenancy.id)
        .outerjoin(Contact, Contact.id == TenancyTenant.contact_id)
        .where(build_property_filter(actor), Property.status != PropertyStatus.ARCHIVED)
        .order_by(Property.postcode, Property.address1, Property.id)
        .order_by(Tenancy.room_name, Tenancy.start_date, TenancyTenant.position)
    )
    result = db.session.execute(statement, execution_options={"yield_per": EXPORT_BATCH_SIZE})
    return result.mappings().partitions()
