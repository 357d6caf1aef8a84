"""Managers see every version. A tenant sees only the versions that were sent to them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select

from fanlight.agreements.loading import AGREEMENT_LOAD_OPTIONS, find_agreement
from fanlight.agreements.models import Agreement, AgreementSigner, AgreementVersion, SignerRole
from fanlight.core.access import Actor
from fanlight.core.errors import ForbiddenError
from fanlight.core.records import RecordType, get_visible_record
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.permissions import build_tenant_filter, get_visible_tenancy


def select_received_version_ids(actor: Actor) -> Select[tuple[UUID]]:
    """Select, for each agreement that was sent to the tenant `actor`, the last version sent."""
    return (
        select(AgreementVersion.id)
        .join(AgreementVersion.signers)
        .where(
            AgreementVersion.sent_at.is_not(None),
            AgreementSigner.role == SignerRole.TENANT,
            AgreementSigner.contact_id.in_(actor.contact_ids),
        )
        .distinct(AgreementVersion.agreement_id)
        .order_by(AgreementVersion.agreement_id, AgreementVersion.number.desc())
        .correlate(None)
    )


def build_agreement_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return build_manager_filter(actor, Agreement.property_id)
    received_ids = select_received_version_ids(actor).with_only_columns(
        AgreementVersion.agreement_id
    )
    return and_(build_tenant_filter(actor, Agreement.tenancy_id), Agreement.id.in_(received_ids))


def build_latest_version_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition that `AgreementVersion` is the last of `Agreement` that `actor` sees."""
    if actor.is_manager:
        return AgreementVersion.number == Agreement.version_number
    return AgreementVersion.id.in_(select_received_version_ids(actor))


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


def is_own_signer(actor: Actor, role: SignerRole, contact_id: UUID) -> bool:
    """Return whether `actor`, in their active role, is the signer with `role` and `contact_id`."""
    if role is SignerRole.TENANT:
        return not actor.is_manager and contact_id in actor.contact_ids
    return contact_id == actor.contact_id


def find_own_signer(actor: Actor, version: AgreementVersion) -> AgreementSigner | None:
    signers = (item for item in version.signers if is_own_signer(actor, item.role, item.contact_id))
    return next(signers, None)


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
