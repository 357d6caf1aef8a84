from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    func,
    select,
)

from fanlight.accounts.models import Agency, Contact, InviteStatus
from fanlight.core.access import Actor
from fanlight.core.audit import AuditEvent, select_events
from fanlight.core.clock import get_today
from fanlight.core.database import JsonObject, db
from fanlight.core.pagination import Page, fetch_page, get_schema_columns
from fanlight.core.search import build_search_filter
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy, TenancyStatus, TenancyTenant
from fanlight.tenancies.permissions import build_history_filter, build_tenancy_filter
from fanlight.tenancies.rules import find_next_rent_date
from fanlight.tenancies.schemas import TenancySummarySchema
from fanlight.tenancies.services.endings import get_earliest_end_date, is_assured
from fanlight.tenancies.services.invites import get_invite_statuses

SUMMARY_COLUMNS = get_schema_columns(Tenancy, TenancySummarySchema)


def list_tenancies(actor: Actor, query: Mapping[str, Any]) -> Page:
    """Return rows for `TenancySummarySchema`, latest start first."""
    address1 = select(Property.address1).where(Property.id == Tenancy.property_id)
    statement = select(
        *SUMMARY_COLUMNS,
        address1.scalar_subquery().label("address1"),
        _select_tenant_array(Contact.id).label("tenant_ids"),
        _select_tenant_array(Contact.name).label("tenant_names"),
    ).where(build_tenancy_filter(actor))
    if "property_id" in query:
        statement = statement.where(Tenancy.property_id == query["property_id"])
    if "status" in query:
        statement = statement.where(Tenancy.status == query["status"])
    if query.get("search"):
        statement = statement.where(
            build_tenancy_search_filter(Tenancy.property_id, Tenancy.id, query["search"])
        )
    return fetch_page(statement, query, [Tenancy.start_date, Tenancy.id])


def build_tenancy_search_filter(
    property_id: SQLColumnExpression[Any], tenancy_id: SQLColumnExpression[Any], search: str
) -> ColumnElement[bool]:
    """Match the address of `property_id`, or the name of a tenant of `tenancy_id`.

    PostgreSQL hashes each subquery if that is cheaper, and stops reading once the page is full.
    """
    home = select(Property.id).where(
        Property.id == property_id, build_search_filter(Property.search_text, search)
    )
    tenant = (
        select(TenancyTenant.tenancy_id)
        .join(Contact)
        .where(
            TenancyTenant.tenancy_id == tenancy_id, build_search_filter(Contact.search_text, search)
        )
    )
    return home.exists() | tenant.exists()


def find_contact_tenancy_id(contact_id: UUID) -> UUID | None:
    """Return the newest tenancy of `contact_id`, by preference one that is not cancelled."""
    return db.session.scalar(
        select(Tenancy.id)
        .join(TenancyTenant)
        .where(TenancyTenant.contact_id == contact_id)
        .order_by(Tenancy.status == TenancyStatus.CANCELLED, Tenancy.created_at.desc())
        .limit(1)
    )


def list_tenancy_events(actor: Actor, tenancy: Tenancy, query: Mapping[str, Any]) -> Page:
    statement = select_events(AuditEvent.tenancy_id == tenancy.id, build_history_filter(actor))
    return fetch_page(statement, query, [AuditEvent.created_at, AuditEvent.id])


def get_tenancy_detail(actor: Actor, tenancy: Tenancy) -> JsonObject:
    """Return the values of `TenancySchema` for a tenancy with its relationships loaded."""
    home = tenancy.property
    invite_statuses = get_invite_statuses(tenancy) if actor.is_manager else {}
    return {
        **{column.name: getattr(tenancy, column.name) for column in Tenancy.__table__.columns},
        **_get_related_values(actor, tenancy),
        **_calculate_dates(tenancy),
        "address": home.address,
        "nation": home.nation,
        "is_assured": is_assured(tenancy),
        "tenant_ids": [contact.id for contact in tenancy.tenants],
        "tenants": [_describe_tenant(actor, item, invite_statuses) for item in tenancy.tenants],
    }


def _select_tenant_array(column: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    values = (
        select(column)
        .join(TenancyTenant, TenancyTenant.contact_id == Contact.id)
        .where(TenancyTenant.tenancy_id == Tenancy.id)
        .order_by(TenancyTenant.position)
    )
    return func.array(values.scalar_subquery())


def _get_related_values(actor: Actor, tenancy: Tenancy) -> JsonObject:
    """Return the names of the landlord and agency, and the adjacent tenancies that are visible."""
    visible_ids = select(Tenancy.id).where(
        Tenancy.status != TenancyStatus.CANCELLED, build_tenancy_filter(actor)
    )
    statements: dict[str, Select[Any]] = {
        "landlord_name": select(Contact.name).filter_by(id=tenancy.property.landlord_id),
        "agency_name": select(Agency.name).filter_by(id=tenancy.property.agency_id),
        "predecessor_id": visible_ids.where(Tenancy.id == tenancy.predecessor_id),
        "successor_id": visible_ids.where(Tenancy.predecessor_id == tenancy.id).limit(1),
    }
    columns = [statement.scalar_subquery().label(name) for name, statement in statements.items()]
    return db.session.execute(select(*columns)).one()._asdict()


def _calculate_dates(tenancy: Tenancy) -> JsonObject:
    is_over = tenancy.status in {TenancyStatus.ENDED, TenancyStatus.CANCELLED}
    is_ending = tenancy.end_date is not None or tenancy.notice_end_date is not None
    can_give_notice = tenancy.status is TenancyStatus.ACTIVE and not is_ending
    next_rent_date = find_next_rent_date(
        start_date=tenancy.start_date,
        end_date=tenancy.end_date,
        period_start_date=tenancy.period_start_date,
        rent_period=tenancy.rent_period,
        today=get_today(),
    )
    return {
        "next_rent_date": None if is_over else next_rent_date,
        "earliest_end_date": get_earliest_end_date(tenancy) if can_give_notice else None,
    }


def _describe_tenant(
    actor: Actor, contact: Contact, invite_statuses: Mapping[UUID | None, InviteStatus]
) -> JsonObject:
    is_disclosed = actor.is_manager or contact.user_id == actor.user_id
    return {
        "id": contact.id,
        "name": contact.name,
        "erased_at": contact.erased_at,
        "has_account": contact.user_id is not None,
        "email": contact.email if is_disclosed else None,
        "phone": contact.phone if is_disclosed else None,
        "invite_status": invite_statuses.get(contact.id),
    }
