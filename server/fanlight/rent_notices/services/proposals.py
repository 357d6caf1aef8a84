"""Checks a proposed increase against a tenancy that has its `property` and `tenants` loaded."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Contact
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.errors import InvalidInputError
from fanlight.rent_notices import rules
from fanlight.rent_notices.form import Charge, Party, ServiceMethod
from fanlight.rent_notices.models import RentChange, RentNotice
from fanlight.rent_notices.rules import RentSchedule, Violation
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.rules import Terms, find_terms_violations
from fanlight.tenancies.services.endings import is_assured
from fanlight.tenancies.services.validation import raise_first_violation, require_status


@dataclass(frozen=True, kw_only=True)
class IncreaseHistory:
    first_rent_increase_date: date | None
    last_rent_increase_date: date | None


@dataclass(frozen=True, kw_only=True)
class Proposal:
    """A manager's input. Without `service_method`, the rules of service are not checked."""

    proposed_rent_pence: int
    effective_date: date
    service_method: ServiceMethod | None = None
    served_date: date | None = None
    increase_history: IncreaseHistory | None = None
    charges: Sequence[Charge] = ()
    legal_names: Sequence[Party] = ()
    joint_landlord_names: Sequence[str] = ()
    includes_landlord_contact_details: bool = True


@dataclass(frozen=True, kw_only=True)
class Assessment:
    violations: list[Violation]
    schedule: RentSchedule
    served_date: date
    earliest_served_date: date
    notice_end_date: date
    interval_end_date: date
    is_extra_week_required: bool
    earliest_effective_date: date
    next_valid_effective_date: date


def build_schedule(tenancy: Tenancy, history: IncreaseHistory | None = None) -> RentSchedule:
    """Return the tenancy's dates. A single known increase is both its first and its last."""
    dates = history or tenancy
    return RentSchedule(
        rent_period=tenancy.rent_period,
        start_date=tenancy.start_date,
        period_start_date=tenancy.period_start_date,
        first_increase_date=dates.first_rent_increase_date or dates.last_rent_increase_date,
        last_increase_date=dates.last_rent_increase_date or dates.first_rent_increase_date,
    )


def get_open_notice_id(tenancy_id: UUID) -> UUID | None:
    return db.session.scalar(select(RentNotice.id).filter_by(tenancy_id=tenancy_id, closed_at=None))


def has_pending_increase(tenancy_id: UUID) -> bool:
    """Return whether a notice, or a change under local rules, is waiting to take effect."""
    pending_change = select(RentChange.id).filter_by(tenancy_id=tenancy_id, applied_at=None)
    return bool(get_open_notice_id(tenancy_id) or db.session.scalar(pending_change))


def is_increase_history_editable(tenancy: Tenancy) -> bool:
    """Return whether every increase so far was made outside Fanlight."""
    changes = select(RentChange.id).filter_by(tenancy_id=tenancy.id)
    return tenancy.is_already_signed and not db.session.scalar(select(changes.exists()))


def get_landlord(tenancy: Tenancy) -> Contact:
    return db.session.get_one(Contact, tenancy.property.landlord_id)


def get_erased_parties(tenancy: Tenancy) -> list[Contact]:
    return [contact for contact in (*tenancy.tenants, get_landlord(tenancy)) if contact.erased_at]


def find_legal_name(contact: Contact, proposal: Proposal) -> str | None:
    """Return the name that a notice may give `contact`, which is never a pseudonym."""
    if contact.erased_at is None:
        return contact.name
    names = (party.name for party in proposal.legal_names if party.contact_id == contact.id)
    return next((name for name in names if name.casefold() != contact.name.casefold()), None)


def find_email_violations(tenancy: Tenancy) -> list[Violation]:
    violations = []
    if not tenancy.allows_email_service:
        violations.append(Violation.EMAIL_SERVICE_NOT_ALLOWED)
    if any(tenant.erased_at for tenant in tenancy.tenants):
        violations.append(Violation.TENANT_ERASED)
    elif not all(tenant.email for tenant in tenancy.tenants):
        violations.append(Violation.TENANT_EMAIL_MISSING)
    return violations


def require_form_4a(tenancy: Tenancy) -> None:
    require_status(tenancy, TenancyStatus.ACTIVE)
    if not is_assured(tenancy):
        message = f"Tenancy {tenancy.id} is not an assured tenancy in England"
        raise InvalidInputError("form4aNotApplicable", message, {"nation": tenancy.property.nation})


def assess_proposal(tenancy: Tenancy, proposal: Proposal) -> Assessment:
    """Return every rule that `proposal` breaks today, and the dates that would satisfy them."""
    require_form_4a(tenancy)
    schedule = build_schedule(tenancy, proposal.increase_history)
    if proposal.increase_history and schedule != build_schedule(tenancy):
        _check_increase_history(tenancy, proposal.increase_history)

    method = proposal.service_method or ServiceMethod.HAND_DELIVERY
    earliest_served_date = rules.calculate_earliest_served_date(method, get_today())
    requested_date = None if method is ServiceMethod.EMAIL else proposal.served_date
    served_date = max(requested_date or earliest_served_date, earliest_served_date)

    violations = rules.find_date_violations(schedule, served_date, proposal.effective_date)
    if proposal.proposed_rent_pence <= tenancy.rent_pence:
        violations.append(Violation.RENT_NOT_HIGHER)
    if has_pending_increase(tenancy.id):
        violations.append(Violation.NOTICE_ALREADY_OPEN)
    if requested_date and requested_date < earliest_served_date:
        violations.append(Violation.SERVED_DATE_TOO_EARLY)
    violations += _find_content_violations(tenancy, proposal)

    interval_end_date = rules.calculate_interval_end_date(schedule)
    return Assessment(
        violations=violations,
        schedule=schedule,
        served_date=served_date,
        earliest_served_date=earliest_served_date,
        notice_end_date=rules.calculate_notice_end_date(served_date),
        interval_end_date=interval_end_date,
        is_extra_week_required=interval_end_date > rules.calculate_twelve_month_date(schedule),
        earliest_effective_date=rules.find_earliest_effective_date(schedule, served_date),
        next_valid_effective_date=rules.find_earliest_effective_date(
            schedule, served_date, proposal.effective_date
        ),
    )


def require_valid_proposal(tenancy: Tenancy, proposal: Proposal) -> Assessment:
    assessment = assess_proposal(tenancy, proposal)
    if assessment.violations:
        message = (
            f"A notice with servedDate={assessment.served_date}, "
            f"effectiveDate={proposal.effective_date} and "
            f"proposedRentPence={proposal.proposed_rent_pence} would be void: "
            f"{', '.join(assessment.violations)}"
        )
        details = {
            "violations": assessment.violations,
            "earliestEffectiveDate": assessment.earliest_effective_date.isoformat(),
        }
        raise InvalidInputError("noticeInvalid", message, details)
    return assessment


def _find_content_violations(tenancy: Tenancy, proposal: Proposal) -> list[Violation]:
    violations = []
    if proposal.service_method is ServiceMethod.EMAIL:
        violations += find_email_violations(tenancy)
    if proposal.service_method and not all(
        find_legal_name(contact, proposal) for contact in get_erased_parties(tenancy)
    ):
        violations.append(Violation.LEGAL_NAME_MISSING)
    if (
        sum(charge.existing_pence for charge in proposal.charges) > tenancy.rent_pence
        or sum(charge.proposed_pence for charge in proposal.charges) > proposal.proposed_rent_pence
    ):
        violations.append(Violation.CHARGES_EXCEED_RENT)
    return violations


def _check_increase_history(tenancy: Tenancy, history: IncreaseHistory) -> None:
    if not is_increase_history_editable(tenancy):
        message = f"`increaseHistory` differs from the recorded increases of tenancy {tenancy.id}"
        raise InvalidInputError("increaseHistoryFixed", message)
    terms = Terms(
        start_date=tenancy.start_date,
        rent_pence=tenancy.rent_pence,
        rent_period=tenancy.rent_period,
        deposit_pence=0,
        first_rent_increase_date=history.first_rent_increase_date,
        last_rent_increase_date=history.last_rent_increase_date,
    )
    raise_first_violation(find_terms_violations(terms, tenancy.property.nation, get_today()))
