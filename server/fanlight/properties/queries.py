"""Property rows with their rent, tenants and certificate states."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    any_,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import joinedload

from fanlight.accounts.models import Contact
from fanlight.core.access import Actor
from fanlight.core.cached_pages import fetch_page_with_cached_statement
from fanlight.core.clock import get_today
from fanlight.core.database import JsonObject
from fanlight.core.pagination import PARENT_IDS, Page, PageStatement, fetch_child_rows
from fanlight.core.records import get_visible_record
from fanlight.core.search import build_search_filter
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.permissions import build_property_filter, can_change_landlord
from fanlight.properties.rules import DUE_SOON_PERIOD, get_certificate_status
from fanlight.properties.schemas import PropertyFilter
from fanlight.tenancies.models import RentPeriod, Tenancy, TenancyStatus, TenancyTenant

OPEN_TENANCY_STATUSES = (
    TenancyStatus.DRAFT,
    TenancyStatus.AWAITING_SIGNATURE,
    TenancyStatus.ACTIVE,
)
SUMMARY_COLUMNS = (
    Property.id,
    Property.agency_id,
    Property.landlord_id,
    Property.status,
    Property.wizard_step,
    Property.address1,
    Property.address2,
    Property.town,
    Property.postcode,
    Property.type,
    Property.bedrooms,
    Property.is_hmo,
    Property.cover_file_id,
    Property.has_gas,
    Property.gas_safety_expiry,
    Property.epc_expiry,
    Property.eicr_expiry,
)
TENANT_NAMES = (
    select(func.array_agg(aggregate_order_by(Contact.name, TenancyTenant.position)))
    .join_from(TenancyTenant, Contact)
    .where(TenancyTenant.tenancy_id == Tenancy.id)
    .scalar_subquery()
)
SELECT_OPEN_TENANCIES = (
    select(
        Tenancy.property_id.label("parent_id"),
        Tenancy.status,
        Tenancy.rent_pence,
        Tenancy.rent_period,
        TENANT_NAMES.label("tenant_names"),
    )
    .where(Tenancy.property_id == any_(PARENT_IDS), Tenancy.status.in_(OPEN_TENANCY_STATUSES))
    .order_by(Tenancy.room_name, Tenancy.start_date)
)


def build_property_statement(actor: Actor, query: Mapping[str, Any]) -> PageStatement:
    statement = select(*SUMMARY_COLUMNS).where(
        build_property_filter(actor), *build_list_conditions(query, get_today())
    )
    sort_key = [Property.created_at, Property.id]
    return PageStatement(statement, sort_key, has_cursor="cursor" in query, is_descending=True)


def list_properties(actor: Actor, query: Mapping[str, Any]) -> Page:
    today = get_today()
    page = fetch_page_with_cached_statement(build_property_statement, actor, query)
    tenancies = get_open_tenancies([item["id"] for item in page["items"]])
    page["items"] = [build_summary(item, tenancies[item["id"]], today) for item in page["items"]]
    return page


def get_property_detail(actor: Actor, property_id: UUID) -> dict[str, Any]:
    home = get_visible_record(
        Property,
        property_id,
        build_property_filter(actor),
        options=[joinedload(Property.landlord), joinedload(Property.agency)],
    )
    values = {column.key: getattr(home, column.key) for column in SUMMARY_COLUMNS}
    return build_summary(values, get_open_tenancies([home.id])[home.id], get_today()) | {
        "created_at": home.created_at,
        "nation": home.nation,
        "epc_rating": home.epc_rating,
        "hmo_licence_expiry": home.hmo_licence_expiry,
        "agency_name": home.agency.name if home.agency else None,
        "landlord": home.landlord,
        "can_change_landlord": can_change_landlord(actor, home.landlord),
    }


def build_list_conditions(query: Mapping[str, Any], today: date) -> list[ColumnElement[bool]]:
    if "status" in query:
        conditions = [Property.status == query["status"]]
    else:
        conditions = [Property.status != PropertyStatus.ARCHIVED]
    if "filter" in query:
        conditions.append(Property.status == PropertyStatus.ACTIVE)
        conditions.append(build_named_filter(query["filter"], today))
    if "landlord_id" in query:
        conditions.append(Property.landlord_id == query["landlord_id"])
    if query.get("search"):
        conditions.append(build_property_search_filter(query["search"]))
    return conditions


def build_named_filter(name: PropertyFilter, today: date) -> ColumnElement[bool]:
    if name == PropertyFilter.NEEDS_ATTENTION:
        gas_safety, epc, eicr = (
            expiry.is_(None) | (expiry <= today + DUE_SOON_PERIOD)
            for expiry in (Property.gas_safety_expiry, Property.epc_expiry, Property.eicr_expiry)
        )
        return or_(Property.has_gas & gas_safety, epc, eicr)
    is_let = (
        select(Tenancy.id)
        .where(Tenancy.property_id == Property.id, Tenancy.status == TenancyStatus.ACTIVE)
        .exists()
    )
    return is_let if name == PropertyFilter.LET else ~is_let


def build_property_search_filter(search: str) -> ColumnElement[bool]:
    """Match the address, the landlord's name, or the name of a past, present or future tenant."""
    is_name_match = build_search_filter(Contact.search_text, search)
    landlord = select(Contact.id).where(Contact.id == Property.landlord_id, is_name_match)
    tenant = (
        select(Tenancy.id)
        .join(TenancyTenant)
        .join(Contact)
        .where(
            Tenancy.property_id == Property.id,
            Tenancy.status != TenancyStatus.CANCELLED,
            is_name_match,
        )
    )
    return or_(
        build_search_filter(Property.search_text, search), landlord.exists(), tenant.exists()
    )


def get_open_tenancies(property_ids: Sequence[UUID]) -> dict[UUID, list[JsonObject]]:
    """Return the active and upcoming tenancies of each property, with their tenants' names."""
    return fetch_child_rows(SELECT_OPEN_TENANCIES, property_ids)


def build_summary(
    values: dict[str, Any], open_tenancies: Sequence[JsonObject], today: date
) -> dict[str, Any]:
    active_tenancies = [row for row in open_tenancies if row["status"] == TenancyStatus.ACTIVE]
    return values | {
        "gas_safety_status": get_certificate_status(
            values["gas_safety_expiry"], today, is_required=values["has_gas"]
        ),
        "epc_status": get_certificate_status(values["epc_expiry"], today),
        "eicr_status": get_certificate_status(values["eicr_expiry"], today),
        "monthly_rent_pence": sum_rent(active_tenancies, RentPeriod.MONTHLY),
        "weekly_rent_pence": sum_rent(active_tenancies, RentPeriod.WEEKLY),
        "tenant_names": [name for row in active_tenancies for name in row["tenant_names"] or ()],
        "has_upcoming_tenancy": len(open_tenancies) > len(active_tenancies),
    }


def sum_rent(tenancies: Sequence[JsonObject], rent_period: RentPeriod) -> int:
    return sum(row["rent_pence"] for row in tenancies if row["rent_period"] == rent_period)


@register_task_query
def select_property_tasks(actor: Actor, _today: date) -> list[Select[Any]]:
    drafts = select_tasks(
        "propertyDraft",
        TaskPriority.SUGGESTION,
        ref_id=Property.id,
        property_id=Property.id,
        due_date=cast(Property.created_at, Date),
    )
    return [drafts.where(build_property_filter(actor), Property.status == PropertyStatus.DRAFT)]
