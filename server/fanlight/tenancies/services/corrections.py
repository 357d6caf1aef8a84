"""Recorded corrections of typing mistakes in a signed tenancy."""

from collections.abc import Callable, Mapping
from datetime import date
from typing import Any

from fanlight.core.access import Actor
from fanlight.core.clock import get_today
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.formatting import format_date, format_pence
from fanlight.core.schemas import convert_to_camel_case
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.services.events import announce_tenancy_event
from fanlight.tenancies.services.onboarding import apply_terms
from fanlight.tenancies.services.validation import require_status

# The other terms of an agreement that was signed in the app cannot have been mistyped since.
AMOUNT_NAMES = {"rent_pence", "deposit_pence"}
LABELS_AND_FORMATTERS: dict[str, tuple[str, Callable[[Any], str]]] = {
    "rent_pence": ("Rent", format_pence),
    "deposit_pence": ("Deposit", format_pence),
    "rent_period": ("Rent period", str),
    "start_date": ("Start date", format_date),
    "period_start_date": ("First rent day", format_date),
    "allows_email_service": ("Notices by email", lambda is_allowed: "yes" if is_allowed else "no"),
}


def correct_terms(tenancy: Tenancy, actor: Actor, terms: Mapping[str, Any]) -> None:
    """Store `terms`, and notify every party of each previous and corrected value."""
    require_status(tenancy, TenancyStatus.ACTIVE)
    if not tenancy.is_already_signed and not terms.keys() <= AMOUNT_NAMES:
        names = sorted(map(convert_to_camel_case, terms.keys() - AMOUNT_NAMES))
        raise ConflictError("tenancyAlreadySigned", f"The signed agreement fixes {names}")
    latest_start_date = min(get_today(), tenancy.end_date or date.max)
    if "start_date" in terms and terms["start_date"] > latest_start_date:
        message = f"startDate={terms['start_date']} is after {latest_start_date}"
        raise InvalidInputError("startDateTooLate", message, {"field": "startDate"})
    previous_values = {name: getattr(tenancy, name) for name in LABELS_AND_FORMATTERS}
    for name in apply_terms(tenancy, terms):
        label, format_value = LABELS_AND_FORMATTERS[name]
        previous_text = format_value(previous_values[name])
        summary = (
            f"{label} corrected from {previous_text} to {format_value(getattr(tenancy, name))}"
        )
        event_type = "rentCorrected" if name == "rent_pence" else "tenancyCorrected"
        announce_tenancy_event(tenancy, actor, event_type, f"{label} corrected", summary)
