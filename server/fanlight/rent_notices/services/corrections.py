from collections.abc import Mapping
from typing import Any

from fanlight.core.errors import ConflictError
from fanlight.rent_notices.services.proposals import has_pending_increase
from fanlight.tenancies.models import Tenancy

# The terms against which a notice was validated.
NOTICE_TERM_NAMES = {
    "rent_pence",
    "rent_period",
    "start_date",
    "period_start_date",
    "allows_email_service",
}


def check_correction(tenancy: Tenancy, terms: Mapping[str, Any]) -> None:
    """Raise 409 if `terms` could make a pending increase void without anyone noticing."""
    is_changed = any(terms[name] != getattr(tenancy, name) for name in NOTICE_TERM_NAMES & {*terms})
    if is_changed and has_pending_increase(tenancy.id):
        message = f"Tenancy {tenancy.id} has a pending increase that relies on its current terms"
        raise ConflictError("rentIncreasePending", message)
