"""Renders each version and the completed copy, and delivers that copy."""

from uuid import UUID

from fanlight.accounts.models import Contact
from fanlight.agreements.loading import find_agreement
from fanlight.agreements.models import Agreement, AgreementVersion, SignerRole
from fanlight.agreements.pdf import (
    append_signing_record,
    render_agreement_pdf,
)
from fanlight.agreements.services.events import emit_agreement_update, select_signer_membership_ids
from fanlight.agreements.services.rendering import build_signing_record, load_agreement_branding
from fanlight.agreements.terms import Section
from fanlight.core.database import db
from fanlight.core.jobs import enqueue_job, register_job
from fanlight.core.mail import MailAttachment, MailContent, send_mail
from fanlight.core.records import RecordType
from fanlight.documents.models import DocumentCategory
from fanlight.documents.services import file_protected_document
from fanlight.files.attachments import attach_files
from fanlight.files.models import File
from fanlight.files.services import read_file_content, store_generated_file
from fanlight.properties.models import Property

COMPLETED_TITLE = "Signed tenancy agreement"
# Mail servers commonly refuse a message over 25 MB, and Base64 adds a third.
MAX_ATTACHMENT_BYTES = 15 * 1024 * 1024


def store_agreement_pdf(agreement: Agreement, content: bytes, name: str) -> File:
    file = store_generated_file(content, name=name)
    attach_files([file.id], RecordType.AGREEMENT, agreement.id)
    emit_agreement_update(agreement)
    return file


@register_job("agreements.render_version")
def render_version(version_id: UUID) -> None:
    version = db.session.get_one(AgreementVersion, version_id)
    if version.pdf_file_id is not None:
        return
    agreement = db.session.get_one(Agreement, version.agreement_id)
    sections = [Section(**section) for section in version.sections_snapshot]
    content = render_agreement_pdf(version.terms, sections, load_agreement_branding(agreement))
    name = f"Tenancy agreement, version {version.number}"
    version.pdf_file_id = store_agreement_pdf(agreement, content, name).id


@register_job("agreements.render_completed_pdf")
def render_completed_pdf(agreement_id: UUID) -> None:
    """Append the signing record, file the result under Documents and email it to each party."""
    agreement = find_agreement(Agreement.id == agreement_id, Agreement.completed_file_id.is_(None))
    if agreement is None:
        return
    version = agreement.current_version
    assert version.pdf_file is not None
    record = build_signing_record(agreement)
    content = append_signing_record(
        read_file_content(version.pdf_file.id), record, load_agreement_branding(agreement)
    )
    agreement.completed_file = store_agreement_pdf(agreement, content, COMPLETED_TITLE)
    file_protected_document(
        property_id=agreement.property_id,
        file_id=agreement.completed_file.id,
        title=", ".join(filter(None, [COMPLETED_TITLE, version.terms.room_name])),
        category=DocumentCategory.AGREEMENT,
        tenancy_ids=[agreement.tenancy_id],
    )
    for party in get_copy_recipients(agreement):
        enqueue_job("agreements.mail_completed_pdf", agreement.id, {"contact_id": str(party.id)})


def get_copy_recipients(agreement: Agreement) -> list[Contact]:
    """Return the landlord and the signers who still have access, one per email address."""
    landlord_id = db.session.get_one(Property, agreement.property_id).landlord_id
    parties = [db.session.get_one(Contact, landlord_id)] + [
        signer.contact
        for signer in agreement.current_version.signers
        if db.session.scalar(select_signer_membership_ids(agreement, [signer]))
    ]
    return list({party.email: party for party in parties}.values())


@register_job("agreements.mail_completed_pdf")
def mail_completed_pdf(agreement_id: UUID, contact_id: str) -> None:
    contact = db.session.get_one(Contact, UUID(contact_id))
    agreement = find_agreement(Agreement.id == agreement_id)
    if contact.email is None or agreement is None or agreement.completed_file is None:
        return
    file = agreement.completed_file
    if file.size_bytes <= MAX_ATTACHMENT_BYTES:
        attachments = [MailAttachment(file.name, file.mime, read_file_content(file.id))]
        location = "Your copy is attached, with the signing record at the end. Please keep it."
    else:
        attachments = []
        location = "Your copy is too large to attach. Open it in the app, or ask the agent for it."
    premises = agreement.current_version.terms.premises
    is_tenant = any(
        signer.contact_id == contact.id and signer.role is SignerRole.TENANT
        for signer in agreement.current_version.signers
    )
    query = "?role=tenant" if is_tenant else ""
    content = MailContent(
        subject=f"Your signed tenancy agreement for {premises}",
        heading="Your signed tenancy agreement",
        paragraphs=[f"Everyone has signed the tenancy agreement for {premises}.", location],
        action_path=f"/agreements/{agreement.id}{query}" if contact.user_id else None,
    )
    send_mail(contact.email, content, attachments)
