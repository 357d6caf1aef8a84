"""The dashboard's count of agreements, and the tasks that they give a manager."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import aliased

from fanlight.agreements.models import (
    SIGNABLE_STATUSES,
    Agreement,
    AgreementSigner,
    AgreementStatus,
    AgreementVersion,
    VoidReason,
)
from fanlight.agreements.permissions import build_agreement_filter
from fanlight.core.access import Actor
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.tenancies.models import Tenancy, TenancyStatus

# With a join, PostgreSQL would scan every tenancy in date order to find the few open agreements.
START_DATE = select(Tenancy.start_date).where(Tenancy.id == Agreement.tenancy_id).scalar_subquery()


def select_agreements_awaiting_signature(actor: Actor) -> Select[Any]:
    return select(Agreement.id).where(
        Agreement.status.in_(SIGNABLE_STATUSES), build_agreement_filter(actor)
    )


@register_task_query
def select_agreement_tasks(actor: Actor, _today: date) -> list[Select[Any]]:
    def select_kind(
        kind: str, priority: TaskPriority, *filters: ColumnElement[bool]
    ) -> Select[Any]:
        statement = select_tasks(
            kind,
            priority,
            ref_id=Agreement.id,
            property_id=Agreement.property_id,
            due_date=START_DATE,
        )
        return statement.where(build_agreement_filter(actor), *filters)

    is_draft = Agreement.status == AgreementStatus.DRAFT
    is_signable = Agreement.status.in_(SIGNABLE_STATUSES)
    awaits_actor = build_pending_signer_filter(actor)
    return [
        select_kind("agreementToSend", TaskPriority.DUE_SOON, is_draft),
        select_kind("agreementToSign", TaskPriority.DUE_SOON, is_signable, awaits_actor),
        select_kind("agreementAwaitingSignature", TaskPriority.WAITING, is_signable, ~awaits_actor),
        select_kind("agreementDeclined", TaskPriority.DUE_SOON, *build_declined_filters()),
    ]


def build_pending_signer_filter(actor: Actor) -> ColumnElement[bool]:
    return (
        select(AgreementVersion.id)
        .join(AgreementVersion.signers)
        .where(
            AgreementVersion.agreement_id == Agreement.id,
            AgreementVersion.number == Agreement.version_number,
            AgreementSigner.contact_id == actor.contact_id,
            AgreementSigner.signed_at.is_(None),
        )
        .exists()
    )


def build_declined_filters() -> list[ColumnElement[bool]]:
    """Return the conditions that the agreement was declined and has not been replaced."""
    successor = aliased(Agreement)
    successors = select(successor.id).where(
        successor.tenancy_id == Agreement.tenancy_id, successor.created_at > Agreement.created_at
    )
    return [
        Agreement.status == AgreementStatus.VOIDED,
        Agreement.void_reason == VoidReason.DECLINED,
        Agreement.tenancy.has(Tenancy.status == TenancyStatus.DRAFT),
        ~successors.exists(),
    ]
