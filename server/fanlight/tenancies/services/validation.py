"""Raises the API's errors for the violations that the pure rules find."""

from dataclasses import fields

from sqlalchemy import select

from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.properties.models import Nation, Property
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.rules import (
    Occupancy,
    Terms,
    TermsViolation,
    find_terms_violations,
    is_overlapping,
)


def check_terms(tenancy: Tenancy, nation: Nation) -> None:
    """Raise 422 for the first rule that the attributes of `tenancy` break."""
    terms = Terms(**{field.name: getattr(tenancy, field.name) for field in fields(Terms)})
    raise_first_violation(find_terms_violations(terms, nation, get_today()))


def raise_first_violation(violations: list[TermsViolation]) -> None:
    if violations:
        violation = violations[0]
        details = {"field": violation.field_name, **violation.details}
        raise InvalidInputError(violation.code, violation.message, details)


def check_availability(tenancy: Tenancy) -> None:
    """Raise 409 if the attributes of `tenancy`, which need not be flushed, overlap another let.

    The lock on the property serializes concurrent lets, so that the later one gets this error
    and not a violation of the exclusion constraint.
    """
    with db.session.no_autoflush:
        db.session.execute(
            select(Property.id).filter_by(id=tenancy.property_id).with_for_update(key_share=True)
        )
        other_rows = db.session.execute(
            select(*Tenancy.__table__.columns)
            .where(
                Tenancy.property_id == tenancy.property_id,
                Tenancy.id != tenancy.id,
                Tenancy.status != TenancyStatus.CANCELLED,
            )
            .order_by(Tenancy.start_date)
        ).all()
    occupancy = Occupancy(tenancy.room_name, tenancy.start_date, tenancy.end_date)
    for other_tenancy in other_rows:
        is_predecessor = other_tenancy.id == tenancy.predecessor_id and tenancy.signed_at is None
        is_successor = (
            other_tenancy.predecessor_id == tenancy.id and other_tenancy.signed_at is None
        )
        if is_predecessor or is_successor:
            continue
        if is_overlapping(
            occupancy,
            Occupancy(other_tenancy.room_name, other_tenancy.start_date, other_tenancy.end_date),
        ):
            details = {
                "tenancyId": other_tenancy.id,
                "status": other_tenancy.status,
                "roomName": other_tenancy.room_name,
                "startDate": other_tenancy.start_date.isoformat(),
                "endDate": other_tenancy.end_date and other_tenancy.end_date.isoformat(),
            }
            message = f"{occupancy} overlaps tenancy {other_tenancy.id}"
            raise ConflictError("tenancyOverlap", message, details)


def require_status(tenancy: Tenancy, *statuses: TenancyStatus) -> None:
    if tenancy.status not in statuses:
        message = f"Tenancy status is {tenancy.status}, expected one of: {', '.join(statuses)}"
        raise ConflictError("invalidTransition", message, {"status": tenancy.status})
