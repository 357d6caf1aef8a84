"""Audit events, notifications and socket events about an agreement."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, union_all

from fanlight.accounts.models import Membership
from fanlight.agreements.models import Agreement, AgreementSigner, SignerRole
from fanlight.core.access import Actor, Role
from fanlight.core.audit import record_event
from fanlight.core.database import db
from fanlight.core.mail import MailContent
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import RecordType
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import (
    MembershipIds,
    NotificationContent,
    enqueue_contact_mail,
    notify_members,
)
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.tenancies.recipients import select_party_membership_ids
from fanlight.tenancies.services.events import format_home_name


def record_agreement_event(
    agreement: Agreement, actor: Actor | None, event_type: str, summary: str
) -> None:
    """Record the event. One about a version that was never sent is hidden from tenants."""
    record_event(
        actor,
        RecordType.AGREEMENT,
        agreement.id,
        event_type,
        summary,
        property_id=agreement.property_id,
        tenancy_id=agreement.tenancy_id,
        is_internal=agreement.current_version.sent_at is None,
    )
    emit_agreement_update(agreement)


def emit_agreement_update(agreement: Agreement) -> None:
    """Make the app of each manager and tenant refetch the agreement, if it is showing it."""
    user_ids = select(Membership.user_id).where(build_member_filter(agreement))
    emit_after_commit(db.session.scalars(user_ids), "record.updated", {"id": agreement.id})


def build_member_filter(agreement: Agreement) -> ColumnElement[bool]:
    """Return the condition on `Membership` that it is a tenant's or a manager's."""
    member_ids = select_party_membership_ids(agreement.property_id, agreement.tenancy_id)
    return Membership.id.in_(member_ids)


def select_signer_membership_ids(
    agreement: Agreement, signers: list[AgreementSigner]
) -> Select[tuple[UUID]]:
    """Select the memberships of those `signers` who have an account and still have access."""
    tenant_user_ids = [item.contact.user_id for item in signers if item.role is SignerRole.TENANT]
    is_signer = or_(
        Membership.contact_id.in_([signer.contact_id for signer in signers]),
        Membership.user_id.in_(tenant_user_ids) & (Membership.role == Role.TENANT),
    )
    return select(Membership.id).where(is_signer, build_member_filter(agreement)).correlate(None)


def notify_about_agreement(
    agreement: Agreement,
    membership_ids: MembershipIds,
    actor: Actor | None,
    *,
    kind: str,
    title: str,
    body: str,
) -> None:
    content = NotificationContent(
        category=NotificationCategory.AGREEMENTS,
        kind=kind,
        ref_id=agreement.id,
        title=title,
        body=f"{format_home_name(agreement.tenancy)}: {body}",
        path=f"/agreements/{agreement.id}",
        property_id=agreement.property_id,
    )
    notify_members(membership_ids, content, actor)


def notify_all_parties(
    agreement: Agreement, actor: Actor | None, *, kind: str, title: str, body: str
) -> None:
    """Notify the managers and the current version's signers, by email if they cannot open it."""
    signers = agreement.current_version.signers
    membership_ids = union_all(
        select_signer_membership_ids(agreement, signers),
        select_manager_membership_ids(agreement.property_id),
    )
    notify_about_agreement(agreement, membership_ids, actor, kind=kind, title=title, body=body)
    mail_signers_without_access(agreement, title, body)


def mail_signers_without_access(agreement: Agreement, title: str, body: str) -> None:
    """Email each tenant signer who has no account or has been removed from the tenancy."""
    joined_ids = {tenant.id for tenant in agreement.tenancy.tenants if tenant.user_id}
    content = MailContent(
        subject=title, paragraphs=[f"{format_home_name(agreement.tenancy)}: {body}"]
    )
    for signer in agreement.current_version.signers:
        if signer.role is SignerRole.TENANT and signer.contact_id not in joined_ids:
            enqueue_contact_mail(signer.contact_id, content)
