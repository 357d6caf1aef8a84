from uuid import UUID

from sqlalchemy import ColumnElement, select

from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.referencing.models import OPEN_STATUSES, ReferenceRequest, ReferenceStatus
from fanlight.referencing.services.checks import fail_check, poll_check, schedule_poll, submit_check
from fanlight.referencing.services.payments import reconcile_payment

IS_UNPAID = ReferenceRequest.status == ReferenceStatus.AWAITING_PAYMENT
IS_OPEN = ReferenceRequest.status.in_(OPEN_STATUSES)
IS_UNSENT = IS_OPEN & ReferenceRequest.provider_ref.is_(None)


def lock_reference(reference_id: UUID, condition: ColumnElement[bool]) -> ReferenceRequest | None:
    """Return the reference if it still exists and satisfies `condition`."""
    statement = select(ReferenceRequest).filter_by(id=reference_id).where(condition)
    return db.session.scalar(statement.with_for_update().execution_options(populate_existing=True))


@register_job("referencing.reconcile_payment")
def reconcile_reference_payment(reference_id: UUID) -> None:
    if reference := lock_reference(reference_id, IS_UNPAID):
        reconcile_payment(reference)


def fail_unsent_reference(reference_id: UUID) -> None:
    if reference := lock_reference(reference_id, IS_UNSENT):
        fail_check(reference)


@register_job("referencing.submit", on_failure=fail_unsent_reference)
def submit_reference(reference_id: UUID) -> None:
    if reference := lock_reference(reference_id, IS_UNSENT):
        submit_check(reference)


def resume_polling(reference_id: UUID) -> None:
    """An accepted check outlasts any outage: polling ends only with a result or a refund."""
    if reference := lock_reference(reference_id, IS_OPEN):
        schedule_poll(reference)


@register_job("referencing.poll_report", on_failure=resume_polling)
def poll_report(reference_id: UUID) -> None:
    if reference := lock_reference(reference_id, IS_OPEN):
        poll_check(reference)
