from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, select
from sqlalchemy.orm import contains_eager

from fanlight.accounts.models import Supplier, SupplierApproval
from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.search import build_search_filter, fold_text
from fanlight.marketplace.models import ServiceOffering
from fanlight.marketplace.permissions import build_offering_filter, build_own_approval_filter
from fanlight.properties.models import Property
from fanlight.properties.rules import get_postcode_area


def select_suppliers() -> Select[Any]:
    service_types = (
        select(func.array_agg(ServiceOffering.service_type.distinct()))
        .where(ServiceOffering.supplier_id == Supplier.id, ServiceOffering.is_active)
        .scalar_subquery()
    )
    return select(
        *Supplier.__table__.columns, func.coalesce(service_types, []).label("service_types")
    )


def get_supplier(supplier_id: UUID | None) -> Row[Any]:
    return db.session.execute(select_suppliers().where(Supplier.id == supplier_id)).one()


def build_name_filter(query: Mapping[str, Any]) -> ColumnElement[bool]:
    return build_search_filter(fold_text(Supplier.name), query.get("search", ""))


def list_own_suppliers(actor: Actor, query: Mapping[str, Any]) -> Page:
    statement = (
        select_suppliers()
        .join(SupplierApproval)
        .where(build_own_approval_filter(actor), build_name_filter(query))
    )
    return fetch_page(statement, query, [Supplier.name, Supplier.id], is_descending=False)


def list_offerings(actor: Actor, home: Property | None, query: Mapping[str, Any]) -> Page:
    statement = (
        select(ServiceOffering)
        .join(ServiceOffering.supplier)
        .options(contains_eager(ServiceOffering.supplier))
        .where(build_offering_filter(actor, home), build_name_filter(query))
    )
    if home is not None:
        statement = statement.where(
            Supplier.coverage_areas.any_() == get_postcode_area(home.postcode)
        )
    elif actor.is_manager:
        statement = statement.where(func.cardinality(Supplier.coverage_areas) > 0)
    if "service_type" in query:
        statement = statement.where(ServiceOffering.service_type == query["service_type"])
    sort_key = [ServiceOffering.service_type, ServiceOffering.price_pence, ServiceOffering.id]
    return fetch_page(statement, query, sort_key, is_descending=False)
