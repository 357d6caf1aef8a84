"""Charges and refunds. Each function takes a locked reference.

The gateway is the record of what was charged. An attempt's idempotency key is derived from the
reference, so a charge whose transaction was lost is found again instead of being repeated.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from fanlight.core.access import Actor
from fanlight.core.clock import get_today
from fanlight.core.errors import ConflictError, PaymentRequiredError, UnavailableError
from fanlight.core.formatting import format_pence
from fanlight.core.jobs import enqueue_job
from fanlight.referencing.adapters import get_payment_gateway, require_adapters
from fanlight.referencing.models import PaymentStatus, ReferenceRequest, ReferenceStatus
from fanlight.referencing.payment_gateway import Card, Charge, GatewayUnavailableError
from fanlight.referencing.rules import is_refundable
from fanlight.referencing.services.events import record_reference_event, set_status

RECONCILIATION_DELAY = timedelta(minutes=1)
RECONCILIATION_RETRY_PERIOD = timedelta(days=30)
SUBMISSION_RETRY_PERIOD = timedelta(hours=24)


@contextmanager
def convert_gateway_errors() -> Iterator[None]:
    try:
        yield
    except GatewayUnavailableError as error:
        message = "The payment gateway did not confirm the outcome; the request can be repeated"
        raise UnavailableError("paymentUnconfirmed", message) from error


def get_idempotency_key(reference: ReferenceRequest) -> str:
    return f"{reference.id}:{reference.payment_attempt_number}"


def require_unpaid_reference(reference: ReferenceRequest) -> None:
    if reference.status != ReferenceStatus.AWAITING_PAYMENT:
        message = f"Reference {reference.id} is {reference.status}, expected awaitingPayment"
        raise ConflictError("referenceAlreadyPaid", message, {"status": reference.status})


def schedule_reconciliation(reference: ReferenceRequest) -> None:
    """Enqueue the job that finds a lost charge. Commit it before calling `pay_for_reference`."""
    require_unpaid_reference(reference)
    require_adapters()
    enqueue_job(
        "referencing.reconcile_payment",
        reference.id,
        delay=RECONCILIATION_DELAY,
        retry_period=RECONCILIATION_RETRY_PERIOD,
    )


def pay_for_reference(reference: ReferenceRequest, actor: Actor, card: Card) -> None:
    """Charge `card`, unless the gateway records an earlier attempt as paid."""
    require_unpaid_reference(reference)
    reconcile_payment(reference)
    if reference.payment_id is not None:
        return
    with convert_gateway_errors():
        charge = get_payment_gateway().charge(
            idempotency_key=get_idempotency_key(reference),
            amount_pence=reference.price_pence,
            card=card,
        )
    apply_charge(reference, actor, charge)
    if charge.decline_reason is not None:
        message = f"The payment gateway declined the card with reason {charge.decline_reason}"
        details = {"reason": charge.decline_reason}
        raise PaymentRequiredError("cardDeclined", message, details, should_commit=True)


def reconcile_payment(reference: ReferenceRequest) -> None:
    """Apply the attempts that the gateway has recorded and the database has not."""
    while reference.status == ReferenceStatus.AWAITING_PAYMENT:
        with convert_gateway_errors():
            charge = get_payment_gateway().find_charge(get_idempotency_key(reference))
        if charge is None:
            return
        apply_charge(reference, None, charge)


def apply_charge(reference: ReferenceRequest, actor: Actor | None, charge: Charge) -> None:
    if charge.decline_reason is not None:
        reference.payment_status = PaymentStatus.FAILED
        reference.payment_attempt_number += 1
        summary = "Card declined for a reference"
        record_reference_event(reference, actor, "referencePaymentDeclined", summary)
        return
    set_status(reference, ReferenceStatus.SUBMITTED)
    reference.payment_status = PaymentStatus.PAID
    reference.payment_id = charge.id
    reference.paid_date = get_today()
    enqueue_job("referencing.submit", reference.id, retry_period=SUBMISSION_RETRY_PERIOD)
    summary = f"{format_pence(reference.price_pence)} paid for a reference"
    record_reference_event(reference, actor, "referencePaid", summary)


def refund_reference(reference: ReferenceRequest, actor: Actor) -> None:
    """Refund a failed reference, or abandon and refund an overdue one."""
    if reference.payment_id is None or not is_refundable(reference, get_today()):
        message = (
            f"Reference {reference.id} with status {reference.status} and paymentStatus "
            f"{reference.payment_status} cannot be refunded"
        )
        raise ConflictError("referenceNotRefundable", message, {"status": reference.status})
    with convert_gateway_errors():
        get_payment_gateway().refund(reference.payment_id)
    if reference.status != ReferenceStatus.FAILED:
        set_status(reference, ReferenceStatus.FAILED)
    reference.payment_status = PaymentStatus.REFUNDED
    summary = f"{format_pence(reference.price_pence)} refunded for a reference"
    record_reference_event(reference, actor, "referenceRefunded", summary)
