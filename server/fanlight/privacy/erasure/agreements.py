"""Pseudonymises agreements, in their snapshots, signature evidence and PDFs."""

from dataclasses import asdict, replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from fanlight.agreements.loading import find_agreement
from fanlight.agreements.models import (
    OPEN_STATUSES,
    Agreement,
    AgreementSigner,
    AgreementVersion,
    VoidReason,
)
from fanlight.agreements.pdf import append_signing_record, render_agreement_pdf
from fanlight.agreements.services.rendering import build_signing_record, load_agreement_branding
from fanlight.agreements.services.voiding import void_agreement
from fanlight.agreements.terms import Section, Terms
from fanlight.agreements.terms_schemas import MAX_CLAUSE_LENGTH, TERMS_SNAPSHOT_SCHEMA
from fanlight.core.database import db
from fanlight.core.records import RecordType, update_record
from fanlight.core.schemas import MAX_NAME_LENGTH
from fanlight.files.attachments import detach_files
from fanlight.files.services import delete_file_if_unattached, read_file_content
from fanlight.privacy.archive import archive_original, replace_content
from fanlight.privacy.erasure.subjects import Subject, build_id_filter, fetch_ids
from fanlight.privacy.redaction import ERASED_TEXT
from fanlight.tenancies.models import Tenancy


def pseudonymise_agreements(subject: Subject, *, is_branding_changed: bool) -> None:
    own_version_ids = select(AgreementSigner.version_id).where(
        AgreementSigner.contact_id.in_(subject.contact_ids)
    )
    agreement_ids = fetch_ids(
        select(Agreement.id).where(build_id_filter(Agreement.property_id, subject.property_ids))
    ) | fetch_ids(
        select(AgreementVersion.agreement_id).where(AgreementVersion.id.in_(own_version_ids))
    )
    for agreement_id in sorted(agreement_ids):
        agreement = find_agreement(Agreement.id == agreement_id)
        assert agreement is not None
        if agreement.status in OPEN_STATUSES and is_party(subject, agreement.current_version.terms):
            void_unsigned_agreement(agreement)
        changes = [
            pseudonymise_version(subject, agreement, version, is_branding_changed)
            for version in agreement.versions
        ]
        if changes[-1] and agreement.completed_file_id is not None:
            regenerate_completed_pdf(subject, agreement, agreement.completed_file_id)
        db.session.flush()


def is_party(subject: Subject, terms: Terms) -> bool:
    party_ids = {terms.landlord_id, *(tenant.contact_id for tenant in terms.tenants)}
    return bool(party_ids & subject.contact_ids)


def void_unsigned_agreement(agreement: Agreement) -> None:
    """Nobody may sign a contract that names a pseudonym."""
    statement = (
        select(Tenancy)
        .filter_by(id=agreement.tenancy_id)
        .options(joinedload(Tenancy.property), joinedload(Tenancy.tenants))
        .with_for_update(of=Tenancy, key_share=True)
        .execution_options(populate_existing=True)
    )
    agreement.tenancy = db.session.scalars(statement).unique().one()
    db.session.refresh(agreement, ["status"])
    if agreement.status in OPEN_STATUSES:
        void_agreement(agreement, None, VoidReason.TERMS_CHANGED)


def pseudonymise_terms(subject: Subject, terms: Terms) -> Terms:
    redact_text, redact_value = subject.redactor.redact_text, subject.redactor.redact_value
    options = replace(
        terms.options,
        extra_clauses=[
            redact_text(text)[:MAX_CLAUSE_LENGTH] for text in terms.options.extra_clauses
        ],
        joint_landlord_names=[
            redact_text(name)[:MAX_NAME_LENGTH] for name in terms.options.joint_landlord_names
        ],
        support_description=terms.options.support_description
        and redact_text(terms.options.support_description)[:MAX_CLAUSE_LENGTH],
    )
    terms = replace(
        terms,
        tenants=[
            replace(tenant, name=subject.pseudonym, email=None)
            if tenant.contact_id in subject.contact_ids
            else tenant
            for tenant in terms.tenants
        ],
        agency_name=redact_value(terms.agency_name),
        room_name=redact_value(terms.room_name),
        options=options,
    )
    if terms.landlord_id not in subject.contact_ids:
        return terms
    return replace(
        terms,
        landlord_name=subject.pseudonym,
        service_address=terms.service_address and ERASED_TEXT,
        options=replace(options, service_address=None),
    )


def pseudonymise_sections(subject: Subject, version: AgreementVersion) -> list[Section]:
    """Redact only the clauses that quote what a manager typed, never the template's wording."""
    terms = version.terms
    typed_texts = [*terms.options.extra_clauses, terms.options.support_description, terms.room_name]

    def redact_clause(clause: str) -> str:
        for text in filter(None, typed_texts):
            clause = clause.replace(text, subject.redactor.redact_text(text))
        return clause

    return [
        Section(section["title"], [redact_clause(clause) for clause in section["clauses"]])
        for section in version.sections_snapshot
    ]


def pseudonymise_version(
    subject: Subject, agreement: Agreement, version: AgreementVersion, is_branding_changed: bool
) -> bool:
    """Return whether anything that a completed copy of `version` shows has changed."""
    own_signers = [item for item in version.signers if item.contact_id in subject.contact_ids]
    for signer in own_signers:
        erase_signature(subject, agreement, signer)
    terms = pseudonymise_terms(subject, version.terms)
    snapshot = TERMS_SNAPSHOT_SCHEMA.dump(terms)
    if snapshot == TERMS_SNAPSHOT_SCHEMA.dump(version.terms) and not is_branding_changed:
        return bool(own_signers)

    sections = pseudonymise_sections(subject, version)
    update_record(
        version, {"terms_snapshot": snapshot, "sections_snapshot": list(map(asdict, sections))}
    )
    del version.terms  # A cached property of the previous snapshot.
    if version.pdf_file_id is None:
        return True
    if terms.options.uploaded_file_id is None:
        if any(signer.signed_at for signer in version.signers):
            archive_original(version.pdf_file_id, agreement.tenancy_id)
        branding = load_agreement_branding(agreement)
        replace_content(version.pdf_file_id, render_agreement_pdf(terms, sections, branding))
    elif is_party(subject, terms):
        archive_original(version.pdf_file_id, agreement.tenancy_id, is_still_served=True)
    return True


def erase_signature(subject: Subject, agreement: Agreement, signer: AgreementSigner) -> None:
    file_id = signer.signature_file_id
    erased_values = dict.fromkeys(
        ("signature_file_id", "ip_address", "user_agent", "decline_reason")
    )
    update_record(signer, {**erased_values, "typed_name": signer.typed_name and subject.pseudonym})
    if file_id is not None:
        detach_files([file_id], RecordType.AGREEMENT, agreement.id)
        delete_file_if_unattached(file_id)


def regenerate_completed_pdf(subject: Subject, agreement: Agreement, file_id: UUID) -> None:
    version = agreement.current_version
    assert version.pdf_file_id is not None
    is_uploaded = version.terms.options.uploaded_file_id is not None
    is_still_served = is_uploaded and is_party(subject, version.terms)
    archive_original(file_id, agreement.tenancy_id, is_still_served=is_still_served)
    content = append_signing_record(
        read_file_content(version.pdf_file_id),
        build_signing_record(agreement),
        load_agreement_branding(agreement),
    )
    replace_content(file_id, content)
