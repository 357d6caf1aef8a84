"""An agreement as one caller may see it."""

from fanlight.agreements.models import (
    Agreement,
    AgreementSigner,
    AgreementStatus,
    AgreementVersion,
)
from fanlight.agreements.permissions import (
    find_own_signer,
    get_visible_versions,
)
from fanlight.agreements.rules import build_consent_wording
from fanlight.core.access import Actor
from fanlight.core.audit import get_timeline
from fanlight.core.database import JsonObject
from fanlight.files.models import File


def build_detail(actor: Actor, agreement: Agreement) -> JsonObject:
    versions = get_visible_versions(actor, agreement)
    terms = versions[-1].terms
    is_signed = agreement.status is AgreementStatus.SIGNED
    pdf_file = agreement.completed_file if is_signed else versions[-1].pdf_file
    own_signer = find_own_signer(actor, versions[-1])
    # A tenant who was added later does not see what happened before they were a signer.
    visible_since = agreement.created_at if actor.is_manager else versions[0].sent_at
    timeline = get_timeline(agreement.id, actor)
    return {
        **build_version_view(actor, versions[-1], pdf_file),
        "id": agreement.id,
        "created_at": agreement.created_at,
        "tenancy_id": agreement.tenancy_id,
        "property_id": agreement.property_id,
        "status": agreement.status,
        "void_reason": agreement.void_reason,
        "signed_at": agreement.signed_at,
        "premises": terms.premises,
        "terms": terms,
        "consent_wording": own_signer and build_consent_wording(own_signer.role, terms),
        "earlier_versions": [
            build_version_view(actor, version, version.pdf_file)
            for version in reversed(versions[:-1])
            if version.sent_at is not None
        ],
        "timeline": [event for event in timeline if event.created_at >= visible_since],
    }


def build_version_view(
    actor: Actor, version: AgreementVersion, pdf_file: File | None
) -> JsonObject:
    own_signer = find_own_signer(actor, version)
    return {
        "version_number": version.number,
        "sent_at": version.sent_at,
        "pdf_file_id": pdf_file and pdf_file.id,
        "pdf_sha256": pdf_file and pdf_file.sha256,
        "signers": [
            {**build_signer_view(signer), "is_current_user": signer is own_signer}
            for signer in version.signers
        ],
    }


def build_signer_view(signer: AgreementSigner) -> JsonObject:
    return {
        "id": signer.id,
        "contact_id": signer.contact_id,
        "user_id": signer.user_id or signer.contact.user_id,
        "name": signer.contact.name,
        "role": signer.role,
        "signed_at": signer.signed_at,
        "typed_name": signer.typed_name,
        "signature_file_id": signer.signature_file_id,
        "declined_at": signer.declined_at,
        "decline_reason": signer.decline_reason,
    }
