"""Keeps an unsigned agreement consistent with its tenancy, property and parties."""

from fanlight.agreements.loading import find_agreement
from fanlight.agreements.models import OPEN_STATUSES, Agreement, VoidReason
from fanlight.agreements.services.drafting import revise_agreement
from fanlight.agreements.services.events import mail_signers_without_access
from fanlight.agreements.services.snapshots import build_terms
from fanlight.agreements.services.voiding import (
    VOID_BODY,
    VOID_TITLE,
    mark_agreement_voided,
    void_agreement,
)
from fanlight.core.access import Actor
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.tenancies.models import Tenancy


def find_open_agreement(tenancy: Tenancy) -> Agreement | None:
    agreement = find_agreement(
        Agreement.tenancy_id == tenancy.id, Agreement.status.in_(OPEN_STATUSES)
    )
    if agreement is not None:
        agreement.tenancy = tenancy
    return agreement


def refresh_tenancy_agreement(tenancy: Tenancy, actor: Actor) -> None:
    """Revise the tenancy's unsigned agreement, if it has one and one of its terms has changed."""
    agreement = find_open_agreement(tenancy)
    if agreement is not None:
        refresh_agreement(agreement, actor)


def void_tenancy_agreement(tenancy: Tenancy, actor: Actor) -> None:
    """Void the unsigned agreement of a cancelled tenancy, whose members are already notified."""
    agreement = find_open_agreement(tenancy)
    if agreement is None:
        return
    mark_agreement_voided(agreement, actor, VoidReason.TENANCY_CANCELLED)
    if agreement.current_version.sent_at is not None:
        mail_signers_without_access(agreement, VOID_TITLE, VOID_BODY)


def refresh_agreement(agreement: Agreement, actor: Actor | None) -> bool:
    """Return whether the terms were stale. Stale terms are replaced, or voided if now invalid."""
    current_terms = agreement.current_version.terms
    try:
        terms = build_terms(agreement.tenancy, current_terms.options)
    except InvalidInputError:
        void_agreement(agreement, actor, VoidReason.TERMS_CHANGED)
        return True
    if terms == current_terms:
        return False
    revise_agreement(agreement, actor, terms)
    return True


def check_terms_are_current(agreement: Agreement) -> None:
    """Refresh the agreement and raise 409 if its property or a party changed since it was built."""
    if refresh_agreement(agreement, None):
        message = f"The terms of agreement {agreement.id} were stale; it is now {agreement.status}"
        raise ConflictError("agreementOutdated", message, should_commit=True)
