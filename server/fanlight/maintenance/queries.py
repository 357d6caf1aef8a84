from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, case, func, null, or_, select
from sqlalchemy.orm import aliased

from fanlight.accounts.models import Agency, Contact, Membership, User
from fanlight.core.access import Actor
from fanlight.core.audit import AuditEvent, build_timeline_entry, get_timeline
from fanlight.core.clock import LONDON
from fanlight.core.database import db
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.records import is_record_visible
from fanlight.core.search import build_search_filter, split_search_terms
from fanlight.maintenance.models import (
    OPEN_STATUSES,
    MaintenanceComment,
    MaintenanceRequest,
    MaintenanceShare,
)
from fanlight.maintenance.permissions import build_current_tenancy_filter, build_repair_filter
from fanlight.maintenance.rules import get_allowed_actions
from fanlight.properties.models import Property
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.permissions import build_tenancy_filter
from fanlight.tenancies.sharing import CLOSED_STATUSES

ARRANGEMENT_FIELDS = ("assignee_name", "contractor_name", "contractor_phone", "visit_date")
SUMMARY_COLUMNS = (
    MaintenanceRequest.id,
    MaintenanceRequest.created_at,
    MaintenanceRequest.property_id,
    MaintenanceRequest.reported_by,
    MaintenanceRequest.category,
    MaintenanceRequest.urgency,
    MaintenanceRequest.status,
    MaintenanceRequest.description,
    MaintenanceRequest.photo_file_ids,
)
DETAIL_COLUMNS = (
    *SUMMARY_COLUMNS,
    MaintenanceRequest.allows_key_access,
    MaintenanceRequest.access_notes,
    MaintenanceRequest.contractor_name,
    MaintenanceRequest.contractor_phone,
    MaintenanceRequest.visit_date,
)


def select_open_repairs(actor: Actor) -> Select[Any]:
    """Select the id of each request that `actor` sees and that is not yet resolved."""
    return select(MaintenanceRequest.id).where(
        MaintenanceRequest.status.in_(OPEN_STATUSES), build_repair_filter(actor)
    )


def build_term_filter(term: str) -> ColumnElement[bool]:
    """Match the description or the address. PostgreSQL hashes the subquery if that is cheaper."""
    home = select(Property.id).where(
        Property.id == MaintenanceRequest.property_id,
        build_search_filter(Property.search_text, term),
    )
    return or_(
        build_search_filter(MaintenanceRequest.search_text, term),
        home.correlate_except(Property).exists(),
    )


def list_repairs(actor: Actor, query: Mapping[str, Any]) -> Page:
    visit_date: Any = MaintenanceRequest.visit_date
    if not actor.is_manager:
        visit_date = case((build_repair_filter(actor, is_write=True), visit_date), else_=null())
    statement = (
        select(*SUMMARY_COLUMNS, Property.address1, visit_date.label("visit_date"))
        .join(MaintenanceRequest.property)
        .where(build_repair_filter(actor))
    )
    if "property_id" in query:
        statement = statement.where(MaintenanceRequest.property_id == query["property_id"])
    if "status" in query:
        statement = statement.where(MaintenanceRequest.status.in_(query["status"]))
    if "urgency" in query:
        statement = statement.where(MaintenanceRequest.urgency.in_(query["urgency"]))
    if query["is_assigned_to_me"]:
        statement = statement.where(MaintenanceRequest.assignee_id == actor.membership_id)
    if query.get("search"):
        statement = statement.where(*map(build_term_filter, split_search_terms(query["search"])))

    age_key = [MaintenanceRequest.created_at, MaintenanceRequest.id]
    includes_open = any(status in OPEN_STATUSES for status in query.get("status", OPEN_STATUSES))
    if actor.is_manager and includes_open:
        sort_key = [MaintenanceRequest.sort_rank, *age_key]
        return fetch_page(statement, query, sort_key, is_descending=False)
    return fetch_page(statement, query, age_key)


def get_repair_detail(actor: Actor, repair: MaintenanceRequest) -> dict[str, Any]:
    """Return `repair` as `actor` sees it. A former tenant sees no activity after their end date."""
    tenancies = get_shared_tenancies(actor, repair)
    is_former_tenant = (
        not actor.is_manager
        and all(tenancy.status in CLOSED_STATUSES for tenancy in tenancies)
        and not is_record_visible(
            MaintenanceRequest, repair.id, build_repair_filter(actor, is_write=True)
        )
    )
    detail = {
        **build_repair_fields(
            actor, repair, tenancies, get_reporter_and_assignee(repair)._asdict()
        ),
        "timeline": get_timeline(repair.id, actor),
        "comments": get_comments(actor, repair.id),
        "can_comment": not is_former_tenant,
    }
    if is_former_tenant:
        end_date = max(tenancy.end_date or date.min for tenancy in tenancies)
        detail.update(
            dict.fromkeys(ARRANGEMENT_FIELDS),
            allowed_actions=[],
            timeline=filter_rows_by_end_date(detail["timeline"], end_date),
            comments=filter_rows_by_end_date(detail["comments"], end_date),
        )
    return detail


def build_new_repair_detail(
    actor: Actor, repair: MaintenanceRequest, tenancies: Sequence[Tenancy], event: AuditEvent
) -> dict[str, Any]:
    """Return what `get_repair_detail` would for the `repair` that `actor` has just created."""
    people = {
        "reporter_name": actor.name,
        "reporter_phone": actor.phone,
        "assignee_id": None,
        "assignee_name": None,
    }
    return {
        **build_repair_fields(actor, repair, tenancies, people),
        "timeline": [build_timeline_entry(event, actor)],
        "comments": [],
        "can_comment": True,
    }


def build_repair_fields(
    actor: Actor, repair: MaintenanceRequest, tenancies: Sequence[Any], people: Mapping[str, Any]
) -> dict[str, Any]:
    fields = {
        **{column.key: getattr(repair, column.key) for column in DETAIL_COLUMNS},
        **people,
        "address1": repair.property.address1,
        "address": repair.property.address,
        "tenancy_id": tenancies[0].id if len(tenancies) == 1 else None,
        "tenancies": tenancies,
        "allowed_actions": get_allowed_actions(repair.status, actor.role),
    }
    if not actor.is_manager:
        fields.update(assignee_id=None, reporter_phone=None)
    return fields


def filter_rows_by_end_date(rows: Sequence[Row[Any]], end_date: date) -> list[Row[Any]]:
    return [row for row in rows if row.created_at.astimezone(LONDON).date() <= end_date]


def get_shared_tenancies(actor: Actor, repair: MaintenanceRequest) -> Sequence[Row[Any]]:
    statement = (
        select(Tenancy.id, Tenancy.room_name, Tenancy.status, Tenancy.end_date)
        .join(MaintenanceShare)
        .where(MaintenanceShare.request_id == repair.id, build_tenancy_filter(actor))
        .order_by(Tenancy.room_name)
    )
    return db.session.execute(statement).all()


def get_reporter_and_assignee(repair: MaintenanceRequest) -> Row[Any]:
    """Return the reporter and the assignee. A removed member or former agency has no repairs."""
    assignee = aliased(User)
    is_assignee = and_(
        Membership.id == repair.assignee_id,
        Membership.removed_at.is_(None),
        Membership.agency_id.is_(None) | (Membership.agency_id == repair.property.agency_id),
    )
    statement = (
        select(
            User.name.label("reporter_name"),
            User.phone.label("reporter_phone"),
            Membership.id.label("assignee_id"),
            assignee.name.label("assignee_name"),
        )
        .select_from(User)
        .outerjoin(Membership, is_assignee)
        .outerjoin(assignee, assignee.id == Membership.user_id)
        .where(User.id == repair.reported_by)
    )
    return db.session.execute(statement).one()


def get_comments(actor: Actor, request_id: UUID) -> Sequence[Row[Any]]:
    statement = (
        select(*MaintenanceComment.__table__.columns, User.name.label("author_name"))
        .join(User)
        .where(MaintenanceComment.request_id == request_id)
    )
    if not actor.is_manager:
        statement = statement.where(~MaintenanceComment.is_internal)
    return db.session.execute(statement.order_by(MaintenanceComment.created_at)).all()


def list_assignees(repair: MaintenanceRequest, query: Mapping[str, Any]) -> Page:
    statement = (
        select(Membership.id, Membership.role, User.name)
        .join(User, User.id == Membership.user_id)
        .where(Membership.id.in_(select_manager_membership_ids(repair.property_id)))
    )
    return fetch_page(statement, query, [User.name, Membership.id], is_descending=False)


def list_reportable_homes(actor: Actor, query: Mapping[str, Any]) -> Page:
    """List the tenant `actor`'s current tenancies, each with whom to phone in an emergency."""
    is_self_managed = Property.agency_id.is_(None)
    landlord_phone = func.coalesce(User.phone, Contact.phone)
    statement = (
        select(
            Tenancy.id.label("tenancy_id"),
            Tenancy.property_id,
            Tenancy.room_name,
            Property.address1,
            func.coalesce(Agency.name, Contact.name).label("manager_name"),
            case((is_self_managed, landlord_phone), else_=Agency.out_of_hours_phone).label(
                "emergency_phone"
            ),
        )
        .join(Tenancy.property)
        .outerjoin(Property.agency)
        .outerjoin(Property.landlord)
        .outerjoin(User, User.id == Contact.user_id)
        .where(build_current_tenancy_filter(actor))
    )
    sort_key = [Tenancy.status != TenancyStatus.ACTIVE, Tenancy.start_date, Tenancy.id]
    return fetch_page(statement, query, sort_key, is_descending=False)
