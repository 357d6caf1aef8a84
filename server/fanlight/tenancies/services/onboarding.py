"""Creates tenancies and edits those that are not yet signed."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from fanlight.accounts.models import Contact
from fanlight.core.access import Actor
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.formatting import format_date, format_pence
from fanlight.core.records import add_record, update_record
from fanlight.properties.models import Property, PropertyStatus
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.schemas import MAX_TENANT_COUNT
from fanlight.tenancies.services.events import record_tenancy_event
from fanlight.tenancies.services.tenants import create_tenant_contact, replace_tenants, set_tenants
from fanlight.tenancies.services.validation import check_availability, check_terms, require_status


def create_tenancy(
    home: Property, actor: Actor, terms: Mapping[str, Any], tenants: Sequence[Mapping[str, Any]]
) -> Tenancy:
    """Create a draft, or with `terms["is_already_signed"]` a tenancy that needs no signatures."""
    tenancy = _add_tenancy(home, terms)
    set_tenants(tenancy, [create_tenant_contact(home, actor, values) for values in tenants])
    if not tenancy.is_already_signed:
        record_tenancy_event(tenancy, actor, "tenancyCreated", "Draft tenancy created")
        return tenancy
    has_started = tenancy.start_date <= get_today()
    status = TenancyStatus.ACTIVE if has_started else TenancyStatus.AWAITING_SIGNATURE
    update_record(tenancy, {"status": status, "signed_at": get_now()})
    summary = f"Signed tenancy added, with a start date of {format_date(tenancy.start_date)}"
    record_tenancy_event(tenancy, actor, "tenancyCreated", summary)
    return tenancy


def create_successor(
    predecessor: Tenancy,
    actor: Actor,
    *,
    start_date: date,
    leaving_tenants: Sequence[Contact],
    new_tenants: Sequence[Mapping[str, Any]],
    deposit_pence: int,
) -> Tenancy:
    """Create the draft that replaces `predecessor` once it is signed, on the same terms."""
    require_status(predecessor, TenancyStatus.ACTIVE)
    _check_successor_start(predecessor, start_date)
    staying_tenants = [contact for contact in predecessor.tenants if contact not in leaving_tenants]
    if not staying_tenants:
        message = "leavingTenantIds names every tenant, so no sharer carries the deposit over"
        raise InvalidInputError("noSharerStaying", message, {"field": "leavingTenantIds"})
    if not leaving_tenants and not new_tenants:
        message = "leavingTenantIds and newTenants are both empty"
        raise InvalidInputError("noSharerChanged", message, {"field": "leavingTenantIds"})
    tenant_count = len(staying_tenants) + len(new_tenants)
    if tenant_count > MAX_TENANT_COUNT:
        message = f"newTenants makes {tenant_count} tenants, above the limit of {MAX_TENANT_COUNT}"
        raise InvalidInputError("tooManyTenants", message, {"limit": MAX_TENANT_COUNT})
    terms = {
        "predecessor_id": predecessor.id,
        "room_name": predecessor.room_name,
        "start_date": start_date,
        "period_start_date": predecessor.period_start_date,
        "rent_pence": predecessor.rent_pence,
        "rent_period": predecessor.rent_period,
        "deposit_pence": deposit_pence,
    }
    successor = _add_tenancy(predecessor.property, terms)
    new_contacts = [
        create_tenant_contact(predecessor.property, actor, values) for values in new_tenants
    ]
    set_tenants(successor, [*staying_tenants, *new_contacts])
    summary = (
        f"Change of sharer drafted, with {format_pence(deposit_pence)} of deposit carried over"
    )
    record_tenancy_event(successor, actor, "tenancyCreated", summary)
    return successor


def update_unsigned_tenancy(
    tenancy: Tenancy,
    actor: Actor,
    terms: Mapping[str, Any],
    tenants: Sequence[Mapping[str, Any]] | None,
) -> None:
    require_status(tenancy, TenancyStatus.DRAFT, TenancyStatus.AWAITING_SIGNATURE)
    if tenancy.signed_at is not None:
        raise ConflictError("tenancyAlreadySigned", f"Tenancy {tenancy.id} is already signed")
    if tenancy.predecessor_id is not None and "start_date" in terms:
        predecessor = db.session.get_one(Tenancy, tenancy.predecessor_id)
        _check_successor_start(predecessor, terms["start_date"])
    previous_tenants = [(contact.id, contact.name) for contact in tenancy.tenants]
    changed_names = apply_terms(tenancy, terms)
    if tenants is not None:
        replace_tenants(tenancy, actor, tenants)
    if changed_names or previous_tenants != [(item.id, item.name) for item in tenancy.tenants]:
        record_tenancy_event(tenancy, actor, "tenancyEdited", "Draft terms changed")


def apply_terms(tenancy: Tenancy, terms: Mapping[str, Any]) -> list[str]:
    """Validate and store `terms`, and return the names of the attributes that changed.

    Periods that count from the start date follow it, as they do if `period_start_date` is None.
    """
    is_counted_from_start = tenancy.period_start_date == tenancy.start_date
    own_period_start_date = None if is_counted_from_start else tenancy.period_start_date
    terms = {"period_start_date": own_period_start_date, **terms}
    if terms["period_start_date"] is None:
        terms["period_start_date"] = terms.get("start_date", tenancy.start_date)
    changes = {name: value for name, value in terms.items() if getattr(tenancy, name) != value}
    for name, value in changes.items():
        setattr(tenancy, name, value)
    check_terms(tenancy, tenancy.property.nation)
    check_availability(tenancy)
    db.session.flush()
    return list(changes)


def set_agreement_file(tenancy: Tenancy, actor: Actor, file_id: UUID) -> None:
    """Store the authorized PDF `file_id` as the agreement of an already signed tenancy."""
    if not tenancy.is_already_signed or tenancy.agreement_file_id is not None:
        message = f"Tenancy {tenancy.id} is not already signed, or has an agreement file"
        raise ConflictError("agreementFileNotAllowed", message)
    update_record(tenancy, {"agreement_file_id": file_id})
    summary = "Copy of the signed agreement added"
    record_tenancy_event(tenancy, actor, "tenancyAgreementAdded", summary)


def _add_tenancy(home: Property, terms: Mapping[str, Any]) -> Tenancy:
    if home.status is not PropertyStatus.ACTIVE:
        message = f"Property {home.id} has status {home.status}, expected active"
        raise ConflictError("propertyNotActive", message, {"status": home.status})
    tenancy = Tenancy(id=uuid4(), property_id=home.id, property=home, **terms)
    tenancy.period_start_date = tenancy.period_start_date or tenancy.start_date
    tenancy.last_rent_increase_date = (
        tenancy.last_rent_increase_date or tenancy.first_rent_increase_date
    )
    check_terms(tenancy, home.nation)
    check_availability(tenancy)
    return add_record(tenancy)


def _check_successor_start(predecessor: Tenancy, start_date: date) -> None:
    if start_date <= predecessor.start_date:
        message = f"startDate={start_date} is not after the predecessor's {predecessor.start_date}"
        details = {"field": "startDate", "startDate": predecessor.start_date.isoformat()}
        raise InvalidInputError("successorStartsTooEarly", message, details)
