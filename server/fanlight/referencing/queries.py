from collections.abc import Mapping, Sequence
from datetime import date
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from fanlight.accounts.models import Contact
from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.pagination import Page, fetch_page, get_schema_columns
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.properties.models import Property
from fanlight.referencing.models import (
    OPEN_STATUSES,
    PaymentStatus,
    ReferenceRequest,
    ReferenceStatus,
)
from fanlight.referencing.permissions import build_reference_filter
from fanlight.referencing.rules import RESULT_TIMEOUT
from fanlight.referencing.schemas import ReferenceSummarySchema
from fanlight.tenancies.models import Tenancy, TenancyStatus, TenancyTenant

PROPERTY_ADDRESS = select(Property.address1).where(Property.id == ReferenceRequest.property_id)
SELECT_SUMMARIES = select(
    *get_schema_columns(ReferenceRequest, ReferenceSummarySchema),
    PROPERTY_ADDRESS.scalar_subquery().label("property_address"),
)


def fetch_reference_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    filters = {name: query[name] for name in ("property_id", "status") if name in query}
    statement = SELECT_SUMMARIES.filter_by(**filters).where(build_reference_filter(actor))
    if "tenancy_id" in query:
        statement = statement.where(build_tenancy_reference_filter(query["tenancy_id"]))
    if "search" in query:
        statement = statement.where(
            ReferenceRequest.applicant_name.icontains(query["search"], autoescape=True)
            | ReferenceRequest.applicant_email.icontains(query["search"], autoescape=True)
        )
    return fetch_page(statement, query, [ReferenceRequest.created_at, ReferenceRequest.id])


def build_tenancy_reference_filter(tenancy_id: UUID) -> ColumnElement[bool]:
    """Match the tenancy's own references, and any other of one of its tenants at its property.

    The onboarding wizard orders references before the tenancy exists.
    """
    property_id = select(Tenancy.property_id).filter_by(id=tenancy_id).scalar_subquery()
    emails = select(Contact.email).join(TenancyTenant).filter_by(tenancy_id=tenancy_id)
    return (ReferenceRequest.property_id == property_id) & (
        (ReferenceRequest.tenancy_id == tenancy_id) | ReferenceRequest.applicant_email.in_(emails)
    )


def find_applicant_tenancy_id(reference: ReferenceRequest) -> UUID | None:
    """Return the applicant's latest tenancy at the property, other than a cancelled one.

    A tenant who has no email address is matched by name.
    """
    if reference.property_id is None:
        return None
    is_applicant = (Contact.email == reference.applicant_email) | (
        Contact.email.is_(None) & (Contact.name == reference.applicant_name)
    )
    return db.session.scalar(
        select(Tenancy.id)
        .join(TenancyTenant)
        .join(Contact)
        .where(Tenancy.property_id == reference.property_id)
        .where(Tenancy.status != TenancyStatus.CANCELLED, is_applicant)
        .order_by(Tenancy.start_date.desc())
        .limit(1)
    )


@register_task_query
def select_reference_tasks(actor: Actor, today: date) -> Sequence[Select[Any]]:
    select_references = partial(
        select_tasks,
        ref_id=ReferenceRequest.id,
        property_id=ReferenceRequest.property_id,
        due_date=ReferenceRequest.paid_date,
    )
    statements = [
        select_references("referenceRefundOffered", TaskPriority.DUE_SOON).where(
            ReferenceRequest.status == ReferenceStatus.FAILED
        ),
        select_references("referenceOverdue", TaskPriority.DUE_SOON).where(
            ReferenceRequest.status.in_(OPEN_STATUSES),
            ReferenceRequest.provider_ref.is_not(None),
            ReferenceRequest.paid_date <= today - RESULT_TIMEOUT,
        ),
    ]
    is_paid = ReferenceRequest.payment_status == PaymentStatus.PAID
    return [statement.where(is_paid, build_reference_filter(actor)) for statement in statements]
