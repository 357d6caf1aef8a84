"""Loads what an agreement's PDFs show, for their first rendering and after an erasure."""

from fanlight.accounts.models import User
from fanlight.agreements.models import Agreement, AgreementSigner
from fanlight.agreements.pdf import SignatureEvidence, SigningRecord
from fanlight.core.database import db
from fanlight.core.pdf import Branding
from fanlight.files.branding import load_branding
from fanlight.files.services import read_file_content
from fanlight.properties.models import Property


def load_agreement_branding(agreement: Agreement) -> Branding:
    return load_branding(db.session.get_one(Property, agreement.property_id).agency_id)


def build_signing_record(agreement: Agreement) -> SigningRecord:
    version = agreement.current_version
    # The hash of the bytes that were signed, which an erasure may since have replaced.
    pdf_sha256 = version.landlord_signer.pdf_sha256
    assert pdf_sha256 is not None
    return SigningRecord(
        agreement_id=agreement.id,
        version_number=version.number,
        premises=version.terms.premises,
        pdf_sha256=pdf_sha256,
        signatures=[load_evidence(signer) for signer in version.signers],
    )


def load_evidence(signer: AgreementSigner) -> SignatureEvidence:
    assert signer.signed_at is not None
    user = db.session.get_one(User, signer.user_id)
    is_erased = user.deletion_requested_at is not None and signer.contact.user_id is None
    return SignatureEvidence(
        role=signer.role,
        name=signer.contact.name,
        email=None if is_erased else user.email,
        typed_name=signer.typed_name,
        image=read_file_content(signer.signature_file_id) if signer.signature_file_id else None,
        signed_at=signer.signed_at,
        consent_wording=signer.consent_wording,
        ip_address=signer.ip_address,
        user_agent=signer.user_agent,
    )
