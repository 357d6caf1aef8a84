from collections.abc import Mapping, Sequence
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, Text, and_, cast, func, select, tuple_
from sqlalchemy.orm import aliased

from fanlight.accounts.models import User
from fanlight.core.access import Actor
from fanlight.core.cached_pages import fetch_page_with_cached_statement
from fanlight.core.database import db
from fanlight.core.pagination import Page, PageStatement, fetch_page, get_schema_columns
from fanlight.core.search import build_search_filter
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.inspections.hazards import calculate_hazard_score, get_hazard_band
from fanlight.inspections.models import (
    Inspection,
    InspectionComment,
    InspectionItem,
    InspectionShare,
    InspectionStatus,
)
from fanlight.inspections.permissions import build_inspection_filter
from fanlight.inspections.rules import needs_action
from fanlight.inspections.schemas import InspectionBaselineItemSchema, InspectionBaselineSchema
from fanlight.properties.models import Property
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.permissions import build_tenancy_filter
from fanlight.tenancies.sharing import CLOSED_STATUSES

INSPECTION_COLUMNS = tuple(Inspection.__table__.columns)
ITEM_FIELD_NAMES = tuple(InspectionItem.__table__.columns.keys())
SELECT_ITEMS = (
    select(InspectionItem).where(~InspectionItem.is_removed).order_by(InspectionItem.position)
)
# A page has hundreds of items, which PostgreSQL serializes several times faster than Python.
BASELINE_ITEM = (
    SELECT_ITEMS.with_only_columns(
        *(
            getattr(InspectionItem, name).label(field.data_key)
            for name, field in InspectionBaselineItemSchema().fields.items()
        )
    )
    .where(InspectionItem.inspection_id == Inspection.id)
    .correlate(Inspection)
    .subquery("baseline_item")
)
BASELINE_ITEMS = func.array(select(BASELINE_ITEM.table_valued()).scalar_subquery())
SELECT_BASELINES = select(
    *get_schema_columns(Inspection, InspectionBaselineSchema),
    cast(func.array_to_json(BASELINE_ITEMS), Text).label("items"),
)


def list_inspections(actor: Actor, query: Mapping[str, Any]) -> Page:
    statement = (
        select(*INSPECTION_COLUMNS, Property.address1)
        .join_from(Inspection, Property)
        .where(build_inspection_filter(actor))
    )
    if "property_id" in query:
        statement = statement.where(Inspection.property_id == query["property_id"])
    if "status" in query:
        statement = statement.where(Inspection.status == query["status"])
    if query.get("search"):
        statement = statement.where(build_search_filter(Property.search_text, query["search"]))
    return fetch_page(statement, query, [Inspection.created_at, Inspection.id])


@cache
def build_baseline_filter() -> ColumnElement[bool]:
    """Return the condition that an inspection is its property's latest final one of its type."""
    later = aliased(Inspection)
    later_inspections = select(later.id).where(
        later.property_id == Inspection.property_id,
        later.type == Inspection.type,
        later.status == InspectionStatus.FINAL,
        tuple_(later.created_at, later.id) > tuple_(Inspection.created_at, Inspection.id),
    )
    return and_(Inspection.status == InspectionStatus.FINAL, ~later_inspections.exists())


def list_baselines(actor: Actor, query: Mapping[str, Any]) -> Page:
    """List the oldest baselines first, since their properties are the next to be inspected."""
    return fetch_page_with_cached_statement(build_baseline_statement, actor, query)


def build_baseline_statement(actor: Actor, query: Mapping[str, Any]) -> PageStatement:
    statement = SELECT_BASELINES.where(
        build_baseline_filter(), build_manager_filter(actor, Inspection.property_id)
    )
    if "property_id" in query:
        statement = statement.where(Inspection.property_id == query["property_id"])
    sort_key = [Inspection.created_at, Inspection.id]
    return PageStatement(statement, sort_key, has_cursor="cursor" in query, is_descending=False)


def get_items(inspection_id: UUID) -> Sequence[InspectionItem]:
    return db.session.scalars(SELECT_ITEMS.filter_by(inspection_id=inspection_id)).all()


def get_shared_tenancies(
    inspection_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[Row[Any]]:
    """Return the `id` and `is_current` of each tenancy that has the report."""
    statement = (
        select(Tenancy.id, Tenancy.status.not_in(CLOSED_STATUSES).label("is_current"))
        .join(InspectionShare)
        .where(InspectionShare.inspection_id == inspection_id, *conditions)
    )
    return db.session.execute(statement).all()


def serialize_item(actor: Actor, item: InspectionItem) -> dict[str, Any]:
    hazard = item.hazard
    values = {
        **{name: getattr(item, name) for name in ITEM_FIELD_NAMES},
        "hazard_score": round(float(calculate_hazard_score(hazard)), 2) if hazard else None,
        "hazard_band": get_hazard_band(hazard) if hazard else None,
        "needs_action": needs_action(item),
    }
    if not actor.is_manager:
        values.update(previous_photo_file_id=None, repair_id=None)
    return values


def get_inspection_detail(actor: Actor, inspection: Inspection) -> dict[str, Any]:
    tenancies = get_shared_tenancies(inspection.id, build_tenancy_filter(actor))
    tenancy_ids = [tenancy.id for tenancy in tenancies]
    return {
        **{column.key: getattr(inspection, column.key) for column in INSPECTION_COLUMNS},
        "address1": inspection.property.address1,
        "inspector_name": inspection.inspector.name,
        "tenancy_id": inspection.tenancy_id if actor.is_manager else tenancy_ids[0],
        "shared_tenancy_ids": tenancy_ids,
        "items": [serialize_item(actor, item) for item in get_items(inspection.id)],
        "comments": get_comments(inspection.id, set(tenancy_ids)),
        "can_comment": any(tenancy.is_current for tenancy in tenancies),
    }


def select_comments() -> Select[Any]:
    return select(*InspectionComment.__table__.columns, User.name.label("author_name")).join(User)


def get_comment(comment_id: UUID) -> Row[Any]:
    return db.session.execute(select_comments().where(InspectionComment.id == comment_id)).one()


def get_comments(inspection_id: UUID, tenancy_ids: set[UUID]) -> list[Row[Any]]:
    statement = select_comments().where(InspectionComment.inspection_id == inspection_id)
    comments = db.session.execute(statement.order_by(InspectionComment.created_at))
    return [comment for comment in comments if tenancy_ids.intersection(comment.tenancy_ids)]


@register_task_query
def select_inspection_tasks(actor: Actor, today: date) -> Sequence[Select[Any]]:
    statement = select_tasks(
        "inspectionUnfinished",
        TaskPriority.WAITING,
        ref_id=Inspection.id,
        property_id=Inspection.property_id,
        due_date=Inspection.inspected_date,
    )
    is_unfinished = Inspection.status == InspectionStatus.IN_PROGRESS
    return [statement.where(is_unfinished, build_inspection_filter(actor))]
