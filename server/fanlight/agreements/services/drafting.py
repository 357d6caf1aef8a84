"""Creating an agreement and adding versions to it."""

from dataclasses import asdict, replace
from typing import Any
from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Contact
from fanlight.agreements.models import (
    Agreement,
    AgreementSigner,
    AgreementStatus,
    AgreementVersion,
    SignerRole,
)
from fanlight.agreements.rules import TRANSITIONS
from fanlight.agreements.services.events import notify_all_parties, record_agreement_event
from fanlight.agreements.services.snapshots import build_terms
from fanlight.agreements.template import build_sections
from fanlight.agreements.terms import Options, Terms
from fanlight.agreements.terms_schemas import TERMS_SNAPSHOT_SCHEMA
from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.errors import ConflictError
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import RecordType, add_record, check_transition, update_record
from fanlight.files.attachments import attach_files
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.services.lifecycle import revert_to_draft


def transition_agreement(agreement: Agreement, status: AgreementStatus, **changes: Any) -> None:
    check_transition(TRANSITIONS, agreement.status, status)
    update_record(agreement, {"status": status, **changes})


def get_manager_signer_role(actor: Actor) -> SignerRole:
    return SignerRole.AGENT if actor.is_agent else SignerRole.LANDLORD


def create_agreement(tenancy: Tenancy, actor: Actor, options: Options) -> Agreement:
    """Create a draft that each tenant and `actor` will sign."""
    check_tenancy_needs_agreement(tenancy)
    terms = build_terms(tenancy, options)
    agreement = add_record(Agreement(tenancy=tenancy, property_id=tenancy.property_id, versions=[]))
    add_version(agreement, terms, actor.contact_id, get_manager_signer_role(actor))
    record_agreement_event(agreement, actor, "agreementDrafted", "Agreement drafted")
    return agreement


def check_tenancy_needs_agreement(tenancy: Tenancy) -> None:
    existing_id = db.session.scalar(
        select(Agreement.id).where(
            Agreement.tenancy_id == tenancy.id, Agreement.status != AgreementStatus.VOIDED
        )
    )
    if existing_id is not None:
        message = f"Tenancy {tenancy.id} already has agreement {existing_id}"
        raise ConflictError("agreementExists", message, {"agreementId": str(existing_id)})
    if tenancy.status is not TenancyStatus.DRAFT:
        message = f"Tenancy {tenancy.id} has status {tenancy.status}, expected draft"
        raise ConflictError("tenancyNeedsNoAgreement", message, {"status": tenancy.status})


def edit_agreement(agreement: Agreement, actor: Actor, changes: dict[str, Any]) -> None:
    """Apply `changes` to the options. An edit that changes no term keeps the signatures."""
    check_transition(TRANSITIONS, agreement.status, AgreementStatus.DRAFT)
    current_terms = agreement.current_version.terms
    terms = build_terms(agreement.tenancy, replace(current_terms.options, **changes))
    if terms != current_terms:
        revise_agreement(agreement, actor, terms)


def revise_agreement(agreement: Agreement, actor: Actor | None, terms: Terms) -> None:
    """Return to draft with a new version. Signatures stay on the old one, where they are void."""
    previous_version = agreement.current_version
    transition_agreement(agreement, AgreementStatus.DRAFT, reminded_at=None)
    summary = f"Agreement changed to version {previous_version.number + 1}"
    if previous_version.sent_at is not None:
        summary += "; earlier signatures no longer count"
        revert_to_draft(agreement.tenancy)
        notify_all_parties(
            agreement,
            actor,
            kind="agreementRevised",
            title="The tenancy agreement is being changed",
            body="The version that was sent can no longer be signed, and signatures on it no "
            "longer count. A new version will need to be sent and signed.",
        )
    record_agreement_event(agreement, actor, "agreementRevised", summary)
    landlord_signer = previous_version.landlord_signer
    add_version(agreement, terms, landlord_signer.contact_id, landlord_signer.role)


def add_version(
    agreement: Agreement, terms: Terms, manager_contact_id: UUID | None, manager_role: SignerRole
) -> None:
    parties = [(tenant.contact_id, SignerRole.TENANT) for tenant in terms.tenants]
    uploaded_file_id = terms.options.uploaded_file_id
    sections = () if uploaded_file_id else build_sections(terms)
    version = AgreementVersion(
        number=agreement.version_number + 1,
        terms_snapshot=TERMS_SNAPSHOT_SCHEMA.dump(terms),
        sections_snapshot=[asdict(section) for section in sections],
        pdf_file_id=uploaded_file_id,
        signers=[
            AgreementSigner(
                position=position, contact=db.session.get_one(Contact, contact_id), role=role
            )
            for position, (contact_id, role) in enumerate(
                [*parties, (manager_contact_id, manager_role)]
            )
        ],
    )
    agreement.versions.append(version)
    update_record(agreement, {"version_number": version.number})
    if uploaded_file_id:
        attach_files([uploaded_file_id], RecordType.AGREEMENT, agreement.id)
    else:
        enqueue_job("agreements.render_version", version.id)
