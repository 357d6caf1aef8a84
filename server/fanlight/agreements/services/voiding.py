"""Ending an agreement before everyone has signed it."""

from fanlight.agreements.models import Agreement, AgreementStatus, VoidReason
from fanlight.agreements.services.drafting import transition_agreement
from fanlight.agreements.services.events import notify_all_parties, record_agreement_event
from fanlight.core.access import Actor
from fanlight.tenancies.services.lifecycle import revert_to_draft

VOID_SUMMARIES = {
    VoidReason.WITHDRAWN: "Agreement withdrawn",
    VoidReason.DECLINED: "Declined to sign, so the agreement is void",
    VoidReason.TENANCY_CANCELLED: "Agreement voided because the tenancy was cancelled",
    VoidReason.TERMS_CHANGED: "Agreement voided because the tenancy's details changed",
}
VOID_TITLE = "The tenancy agreement has been withdrawn"
VOID_BODY = "It can no longer be signed, and signatures on it no longer count."


def mark_agreement_voided(agreement: Agreement, actor: Actor | None, reason: VoidReason) -> None:
    transition_agreement(agreement, AgreementStatus.VOIDED, void_reason=reason)
    revert_to_draft(agreement.tenancy)
    event_type = "agreementDeclined" if reason is VoidReason.DECLINED else "agreementVoided"
    record_agreement_event(agreement, actor, event_type, VOID_SUMMARIES[reason])


def void_agreement(agreement: Agreement, actor: Actor | None, reason: VoidReason) -> None:
    """Void the agreement, and notify every party if its current version was sent."""
    mark_agreement_voided(agreement, actor, reason)
    if agreement.current_version.sent_at is not None:
        notify_all_parties(
            agreement, actor, kind="agreementVoided", title=VOID_TITLE, body=VOID_BODY
        )
