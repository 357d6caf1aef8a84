"""A signer's answer: a signature, or a refusal."""

from dataclasses import dataclass

from fanlight.agreements.models import Agreement, AgreementSigner, AgreementStatus, VoidReason
from fanlight.agreements.rules import build_consent_wording
from fanlight.agreements.services.drafting import transition_agreement
from fanlight.agreements.services.events import (
    notify_about_agreement,
    notify_all_parties,
    record_agreement_event,
    select_signer_membership_ids,
)
from fanlight.agreements.services.sending import check_is_signable
from fanlight.agreements.services.tenancy_changes import check_terms_are_current
from fanlight.agreements.services.voiding import mark_agreement_voided
from fanlight.core.access import Actor
from fanlight.core.clock import get_now
from fanlight.core.errors import ConflictError
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import RecordType, update_record
from fanlight.core.signatures import Strokes, render_signature_png
from fanlight.files.attachments import attach_files
from fanlight.files.models import PNG_MIME
from fanlight.files.services import store_generated_file
from fanlight.tenancies.services.lifecycle import mark_tenancy_signed

MAX_USER_AGENT_LENGTH = 300


@dataclass(frozen=True, kw_only=True)
class Submission:
    typed_name: str
    strokes: Strokes
    # The hash of the PDF that the signer was shown.
    pdf_sha256: str
    ip_address: str | None
    user_agent: str


def check_is_pending(agreement: Agreement, signer: AgreementSigner) -> None:
    if signer.signed_at is not None and agreement.status is not AgreementStatus.VOIDED:
        raise ConflictError("alreadySigned", f"Signer {signer.id} has already signed")
    check_is_signable(agreement)


def check_pdf_was_shown(agreement: Agreement, pdf_sha256: str) -> None:
    pdf_file = agreement.current_version.pdf_file
    if pdf_file is None:
        raise ConflictError("agreementPdfNotReady", f"Agreement {agreement.id} has no PDF yet")
    if pdf_sha256 != pdf_file.sha256:
        message = f"`pdfSha256` is {pdf_sha256}, but the current version's is {pdf_file.sha256}"
        raise ConflictError("stalePdfSha256", message)


def sign_agreement(
    agreement: Agreement, signer: AgreementSigner, actor: Actor, submission: Submission
) -> None:
    """Record the signature, and complete the agreement if it is the last."""
    check_is_pending(agreement, signer)
    check_pdf_was_shown(agreement, submission.pdf_sha256)
    check_terms_are_current(agreement)
    version = agreement.current_version
    image = render_signature_png(submission.strokes)
    image_file = store_generated_file(image, name="Signature", mime=PNG_MIME)
    attach_files([image_file.id], RecordType.AGREEMENT, agreement.id)
    evidence = {
        "signed_at": get_now(),
        "user_id": actor.user_id,
        "typed_name": submission.typed_name,
        "signature_file_id": image_file.id,
        "pdf_sha256": submission.pdf_sha256,
        "consent_wording": build_consent_wording(signer.role, version.terms),
        "ip_address": submission.ip_address,
        "user_agent": submission.user_agent[:MAX_USER_AGENT_LENGTH],
    }
    update_record(signer, evidence)
    summary = f"Signed version {version.number} of the agreement"
    record_agreement_event(agreement, actor, "agreementSignatureAdded", summary)
    if version.pending_signers:
        mark_partially_signed(agreement, signer, actor)
    else:
        complete_agreement(agreement, actor)


def mark_partially_signed(agreement: Agreement, signer: AgreementSigner, actor: Actor) -> None:
    transition_agreement(agreement, AgreementStatus.PARTIALLY_SIGNED)
    version = agreement.current_version
    signed_count = len(version.signers) - len(version.pending_signers)
    notify_about_agreement(
        agreement,
        select_signer_membership_ids(agreement, [version.landlord_signer]),
        actor,
        kind="agreementSignatureAdded",
        title=f"{signer.contact.name} signed the tenancy agreement",
        body=f"{signed_count} of {len(version.signers)} have signed.",
    )


def complete_agreement(agreement: Agreement, actor: Actor) -> None:
    transition_agreement(agreement, AgreementStatus.SIGNED, signed_at=get_now())
    record_agreement_event(agreement, None, "agreementSigned", "Agreement signed by everyone")
    notify_all_parties(
        agreement,
        actor,
        kind="agreementSigned",
        title="Everyone has signed the tenancy agreement",
        body="The signed copy is in the app, and is being emailed to everyone who signed.",
    )
    tenancy = agreement.tenancy
    uses_template = agreement.current_version.terms.options.uploaded_file_id is None
    mark_tenancy_signed(
        tenancy, actor, allows_email_service=uses_template or tenancy.allows_email_service
    )
    enqueue_job("agreements.render_completed_pdf", agreement.id)


def decline_agreement(
    agreement: Agreement, signer: AgreementSigner, actor: Actor, reason: str
) -> None:
    """Void the agreement, and notify every party of the declining signer and the reason."""
    check_is_pending(agreement, signer)
    update_record(signer, {"declined_at": get_now(), "decline_reason": reason})
    mark_agreement_voided(agreement, actor, VoidReason.DECLINED)
    notify_all_parties(
        agreement,
        actor,
        kind="agreementDeclined",
        title=f"{signer.contact.name} declined to sign the tenancy agreement",
        body=f"It can no longer be signed. Their reason: {reason}",
    )
