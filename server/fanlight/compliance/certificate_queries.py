"""The state of certificates, per property and across a portfolio."""

from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, func, literal, or_, select

from fanlight.compliance.certificate_kinds import CERTIFICATES, CertificateDefinition
from fanlight.compliance.models import CertificateKind
from fanlight.core.access import Actor
from fanlight.core.cached_pages import fetch_page_with_cached_statement
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.pagination import Page, PageStatement, merge_statements
from fanlight.documents.models import Document
from fanlight.documents.permissions import build_document_filter
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.permissions import build_property_filter
from fanlight.properties.rules import DUE_SOON_PERIOD, CertificateStatus, get_certificate_status

IS_ACTIVE = Property.status == PropertyStatus.ACTIVE
DATED_STATUSES = (CertificateStatus.EXPIRED, CertificateStatus.DUE_SOON, CertificateStatus.IN_DATE)
SORT_COLUMN_NAMES = ("sort_date", "property_id", "kind")


def build_noncompliant_filter(today: date) -> ColumnElement[bool]:
    """Return the condition that a certificate that the property needs is expired or missing."""
    return or_(
        *(
            build_status_filter(definition, status, today)
            for definition in CERTIFICATES.values()
            for status in (CertificateStatus.EXPIRED, CertificateStatus.MISSING)
        )
    )


def build_status_filter(
    definition: CertificateDefinition, status: CertificateStatus | None, today: date
) -> ColumnElement[bool]:
    """Return the condition for `status`, or for any status that needs action if it is None."""
    expiry, due_soon_date = definition.expiry_column, today + DUE_SOON_PERIOD
    if status == CertificateStatus.NOT_APPLICABLE:
        return ~definition.is_required
    conditions = {
        None: expiry.is_(None) | (expiry <= due_soon_date),
        CertificateStatus.MISSING: expiry.is_(None),
        CertificateStatus.EXPIRED: expiry < today,
        CertificateStatus.DUE_SOON: expiry.between(today, due_soon_date),
        CertificateStatus.IN_DATE: expiry > due_soon_date,
    }
    return definition.is_required & conditions[status]


def select_certificates(
    kind: CertificateKind, status: CertificateStatus | None, today: date
) -> Select[Any]:
    definition = CERTIFICATES[kind]
    expiry = definition.expiry_column
    # An index supplies the order of the bare column.
    sort_date = expiry if status in DATED_STATUSES else func.coalesce(expiry, today)
    return select(
        Property.id.label("property_id"),
        Property.address1.label("property_address"),
        Property.epc_rating,
        literal(kind.value, Text).label("kind"),
        expiry.label("expiry_date"),
        definition.is_required.label("is_required"),
        sort_date.label("sort_date"),
    )


def describe_certificate(values: dict[str, Any], today: date) -> dict[str, Any]:
    kind = CertificateKind(values["kind"])
    return values | {
        "kind": kind,
        "status": get_certificate_status(
            values["expiry_date"], today, is_required=values["is_required"]
        ),
        "epc_rating": values["epc_rating"] if kind == CertificateKind.EPC else None,
    }


def list_certificates(actor: Actor, query: Mapping[str, Any]) -> Page:
    today = get_today()
    page = fetch_page_with_cached_statement(build_certificate_statement, actor, query)
    page["items"] = [describe_certificate(item, today) for item in page["items"]]
    return page


def build_certificate_statement(actor: Actor, query: Mapping[str, Any]) -> PageStatement:
    status, today, has_cursor = query.get("status"), get_today(), "cursor" in query
    statements = [
        select_certificates(kind, status, today).where(
            build_property_filter(actor), IS_ACTIVE, build_status_filter(definition, status, today)
        )
        for kind, definition in CERTIFICATES.items()
    ]
    certificates = merge_statements(statements, SORT_COLUMN_NAMES, has_cursor=has_cursor)
    sort_key = [certificates.c[name] for name in SORT_COLUMN_NAMES]
    return PageStatement(select(certificates), sort_key, has_cursor=has_cursor, is_descending=False)


def get_property_certificates(actor: Actor, home: Property) -> list[dict[str, Any]]:
    """Return each kind of certificate of `home`, with its newest copy on file."""
    required_columns = [definition.is_required for definition in CERTIFICATES.values()]
    requirements = db.session.execute(select(*required_columns).where(Property.id == home.id)).one()
    documents = get_newest_documents(actor, home.id)
    return [
        describe_certificate(
            {
                "property_id": home.id,
                "property_address": home.address1,
                "epc_rating": home.epc_rating,
                "kind": kind,
                "expiry_date": getattr(home, definition.expiry_column.key),
                "is_required": is_required,
                "file_id": documents[kind].file_id if kind in documents else None,
            },
            get_today(),
        )
        for (kind, definition), is_required in zip(CERTIFICATES.items(), requirements, strict=True)
    ]


def get_newest_documents(actor: Actor, property_id: UUID) -> dict[CertificateKind, Document]:
    kinds = {definition.category: kind for kind, definition in CERTIFICATES.items()}
    statement = (
        select(Document)
        .where(
            Document.property_id == property_id,
            Document.category.in_(kinds),
            build_document_filter(actor),
        )
        .distinct(Document.category)
        .order_by(Document.category, Document.created_at.desc())
    )
    return {kinds[document.category]: document for document in db.session.scalars(statement)}
