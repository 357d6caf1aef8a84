"""Managers see every version. A tenant sees only the versions that were sent to them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from fanlight.agreements.loading import AGREEMENT_LOAD_OPTIONS, find_agreement
from fanlight.agreements.models import Agreement, AgreementSigner, AgreementVersion, SignerRole
from fanlight.core.access import Actor
from fanlight.core.errors import ForbiddenError
from fanlight.core.records import RecordType, get_visible_record
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.permissions import build_tenant_filter, get_visible_tenancy


def build_agreement_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return build_manager_filter(actor, Agreement.property_id)
    received_agreement_ids = (
        select(AgreementVersion.agreement_id)
        .join(AgreementVersion.signers)
        .where(
            AgreementVersion.sent_at.is_not(None),
            AgreementSigner.role == SignerRole.TENANT,
            AgreementSigner.contact_id.in_(actor.contact_ids),
        )
    )
    return and_(
        build_tenant_filter(actor, Agreement.tenancy_id),
        Agreement.id.in_(received_agreement_ids.correlate(None)),
    )


def get_visible_agreement(actor: Actor, agreement_id: UUID) -> Agreement:
    visibility_filter = build_agreement_filter(actor)
    return get_visible_record(
        Agreement, agreement_id, visibility_filter, options=AGREEMENT_LOAD_OPTIONS
    )


def lock_visible_agreement(actor: Actor, agreement_id: UUID) -> Agreement:
    """Lock the agreement's tenancy, which serializes every change to either, and then read it."""
    agreement = get_visible_record(Agreement, agreement_id, build_agreement_filter(actor))
    tenancy = get_visible_tenancy(actor, agreement.tenancy_id, lock=True)
    agreement = get_visible_agreement(actor, agreement_id)
    agreement.tenancy = tenancy
    return agreement


def find_own_signer(actor: Actor, version: AgreementVersion) -> AgreementSigner | None:
    """Return the signer whom `actor` is in their active role."""
    if actor.is_manager:
        signer = version.landlord_signer
        return signer if signer.contact_id == actor.contact_id else None
    tenant_signers = (signer for signer in version.signers if signer.role is SignerRole.TENANT)
    return next((item for item in tenant_signers if item.contact_id in actor.contact_ids), None)


def get_own_signer(actor: Actor, agreement: Agreement) -> AgreementSigner:
    signer = find_own_signer(actor, agreement.current_version)
    if signer is None:
        raise ForbiddenError("notASigner", f"The caller is not a signer of {agreement.id}")
    return signer


def get_visible_versions(actor: Actor, agreement: Agreement) -> list[AgreementVersion]:
    return [
        version
        for version in agreement.versions
        if actor.is_manager or (version.sent_at and find_own_signer(actor, version))
    ]


@register_file_policy(RecordType.AGREEMENT)
def can_read_agreement_file(actor: Actor, attachment: FileAttachment) -> bool:
    agreement = find_agreement(Agreement.id == attachment.record_id, build_agreement_filter(actor))
    if agreement is None:
        return False
    file_ids = {agreement.completed_file_id}
    for version in get_visible_versions(actor, agreement):
        file_ids.add(version.pdf_file_id)
        file_ids.update(signer.signature_file_id for signer in version.signers)
    return attachment.file_id in file_ids
