"""Records a new certificate and gives tenants their copy."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import select

from fanlight.compliance.certificate_kinds import CERTIFICATES
from fanlight.compliance.models import CertificateKind
from fanlight.compliance.rules import calculate_expiry_date, calculate_latest_expiry_date
from fanlight.core.access import Actor
from fanlight.core.audit import record_event
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.errors import InvalidInputError
from fanlight.core.formatting import format_date
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import RecordType
from fanlight.documents.models import Document
from fanlight.documents.services import file_protected_document
from fanlight.documents.sharing import share_document
from fanlight.properties.models import EpcRating, Property
from fanlight.tenancies.models import Tenancy, TenancyStatus

CURRENT_STATUSES = (TenancyStatus.AWAITING_SIGNATURE, TenancyStatus.ACTIVE)


def derive_expiry_date(home: Property, kind: CertificateKind, issue_date: date) -> date:
    if issue_date > get_today():
        raise InvalidInputError(
            "issueDateInFuture", f"`issueDate` {issue_date} is after today", {"field": "issueDate"}
        )
    return calculate_expiry_date(
        kind, issue_date, getattr(home, CERTIFICATES[kind].expiry_column.key)
    )


def check_expiry_date(kind: CertificateKind, expiry_date: date) -> None:
    today = get_today()
    if expiry_date < today:
        message = f"`expiryDate` {expiry_date} is before today"
        raise InvalidInputError("certificateExpired", message, {"field": "expiryDate"})
    latest_date = calculate_latest_expiry_date(kind, today)
    if expiry_date > latest_date:
        message = (
            f"`expiryDate` {expiry_date} is after {latest_date}, the latest possible for {kind}"
        )
        raise InvalidInputError("certificateExpiryTooLate", message, {"field": "expiryDate"})


def record_certificate(
    actor: Actor,
    home: Property,
    kind: CertificateKind,
    *,
    file_id: UUID,
    expiry_date: date,
    epc_rating: EpcRating | None = None,
) -> Document:
    """Update the expiry date of `home`, file the authorized `file_id` and copy it to tenants."""
    check_expiry_date(kind, expiry_date)
    definition = CERTIFICATES[kind]
    setattr(home, definition.expiry_column.key, expiry_date)
    if kind == CertificateKind.EPC:
        home.epc_rating = epc_rating

    title = f"{definition.label}, valid until {format_date(expiry_date)}"
    document = file_protected_document(
        property_id=home.id,
        file_id=file_id,
        title=title,
        category=definition.category,
        is_sharing_locked=False,
    )
    record_event(
        actor, RecordType.PROPERTY, home.id, "certificate.recorded", title, property_id=home.id
    )
    if definition.given_field_name is not None:
        current_tenancies = select(Tenancy.id).where(
            Tenancy.property_id == home.id, Tenancy.status.in_(CURRENT_STATUSES)
        )
        give_certificate(actor, db.session.scalars(current_tenancies).all(), kind, document)
    return document


def give_certificate(
    actor: Actor, tenancy_ids: Collection[UUID], kind: CertificateKind, document: Document
) -> None:
    """Share `document` in the app, and email it to each tenant, who needs no account."""
    share_document(actor, document, tenancy_ids, should_notify=False)
    arguments = {"kind": kind, "document_id": str(document.id)}
    for tenancy_id in tenancy_ids:
        enqueue_job("compliance.email_certificate", tenancy_id, arguments)
