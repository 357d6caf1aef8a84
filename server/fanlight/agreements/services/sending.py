"""Asking the signers to sign."""

from datetime import timedelta

from fanlight.accounts.models import Contact
from fanlight.agreements.models import SIGNABLE_STATUSES, Agreement, AgreementStatus
from fanlight.agreements.rules import TRANSITIONS
from fanlight.agreements.services.drafting import get_manager_signer_role, transition_agreement
from fanlight.agreements.services.events import (
    notify_about_agreement,
    record_agreement_event,
    select_signer_membership_ids,
)
from fanlight.agreements.services.tenancy_changes import check_terms_are_current
from fanlight.core.access import Actor
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, RateLimitError
from fanlight.core.records import check_transition, update_record
from fanlight.tenancies.services.invites import resend_tenant_invites
from fanlight.tenancies.services.lifecycle import mark_awaiting_signature

MIN_REMINDER_INTERVAL = timedelta(hours=1)


def check_is_signable(agreement: Agreement) -> None:
    if agreement.status not in SIGNABLE_STATUSES:
        message = (
            f"Agreement {agreement.id} is {agreement.status}, expected sent or partiallySigned"
        )
        raise ConflictError("agreementNotSignable", message, {"status": agreement.status})


def send_agreement(agreement: Agreement, actor: Actor) -> None:
    """Open the current version for signing. Its PDF need not have been rendered yet."""
    check_transition(TRANSITIONS, agreement.status, AgreementStatus.SENT)
    check_terms_are_current(agreement)
    version = agreement.current_version
    version.sent_at = get_now()
    transition_agreement(agreement, AgreementStatus.SENT)
    summary = f"Agreement version {version.number} sent for signing"
    record_agreement_event(agreement, actor, "agreementSent", summary)
    mark_awaiting_signature(agreement.tenancy, actor)
    request_signatures(agreement, actor, "agreementSent", "Your tenancy agreement is ready to sign")


def remind_signers(agreement: Agreement, actor: Actor) -> None:
    """Remind each pending signer. A tenant without an account gets a new invite."""
    check_is_signable(agreement)
    now = get_now()
    if agreement.reminded_at is not None and now < agreement.reminded_at + MIN_REMINDER_INTERVAL:
        message = f"The minimum interval between reminders is {MIN_REMINDER_INTERVAL}"
        raise RateLimitError("reminderTooSoon", message)
    update_record(agreement, {"reminded_at": now})
    record_agreement_event(agreement, actor, "agreementReminderSent", "Reminder to sign sent")
    request_signatures(agreement, actor, "agreementReminder", "Please sign the tenancy agreement")
    unregistered_tenants = [item for item in agreement.tenancy.tenants if item.user_id is None]
    resend_tenant_invites(agreement.tenancy, unregistered_tenants, actor)


def request_signatures(agreement: Agreement, actor: Actor, kind: str, title: str) -> None:
    membership_ids = select_signer_membership_ids(
        agreement, agreement.current_version.pending_signers
    )
    body = "Read the agreement and sign it in the app."
    notify_about_agreement(agreement, membership_ids, actor, kind=kind, title=title, body=body)


def reassign_landlord_signer(agreement: Agreement, actor: Actor) -> None:
    """Make `actor` the signer for the landlord, for example when a colleague has left."""
    check_is_signable(agreement)
    signer = agreement.current_version.landlord_signer
    if signer.signed_at is not None:
        raise ConflictError("landlordAlreadySigned", f"Signer {signer.id} has already signed")
    if signer.contact_id != actor.contact_id:
        contact = db.session.get_one(Contact, actor.contact_id)
        update_record(signer, {"contact": contact, "role": get_manager_signer_role(actor)})
        summary = "Took over signing for the landlord"
        record_agreement_event(agreement, actor, "agreementSignerReassigned", summary)
