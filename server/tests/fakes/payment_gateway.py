"""A `PaymentGateway` that moves no money. It pays with one test card and declines all others."""

from pathlib import Path
from typing import Any
from uuid import uuid4

from fanlight.core.clock import Clock
from fanlight.referencing.payment_gateway import Card, Charge, DeclineReason
from tests.fakes.store import FileStore

ACCEPTED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"


def build_card_body(number: str = ACCEPTED_CARD_NUMBER, **values: Any) -> dict[str, Any]:
    return {"number": number, "expiryMonth": 12, "expiryYear": 2099, "cvc": "123", **values}


class FakePaymentGateway:
    def __init__(self, directory: Path, clock: Clock) -> None:
        self.clock = clock
        self.attempts = FileStore(directory / "attempts")
        self.refunds = FileStore(directory / "refunds")

    def charge(self, *, idempotency_key: str, amount_pence: int, card: Card) -> Charge:
        attempt = {
            "id": f"ch_{uuid4().hex[:16]}",
            "idempotencyKey": idempotency_key,
            "amountPence": amount_pence,
            "declineReason": self.find_decline_reason(card),
        }
        return convert_to_charge(self.attempts.add(idempotency_key, attempt))

    def find_charge(self, idempotency_key: str) -> Charge | None:
        attempt = self.attempts.find(idempotency_key)
        return convert_to_charge(attempt) if attempt else None

    def refund(self, charge_id: str) -> None:
        self.refunds.add(charge_id, {"chargeId": charge_id})

    def find_decline_reason(self, card: Card) -> DeclineReason | None:
        now = self.clock.get_now()
        if (card.expiry_year, card.expiry_month) < (now.year, now.month):
            return DeclineReason.EXPIRED_CARD
        return None if card.number == ACCEPTED_CARD_NUMBER else DeclineReason.DECLINED

    def list_charges(self) -> list[dict[str, Any]]:
        """Return the successful charges, oldest first."""
        return [
            attempt | {"isRefunded": self.refunds.find(attempt["id"]) is not None}
            for attempt in self.attempts.list_items()
            if attempt["declineReason"] is None
        ]


def convert_to_charge(attempt: dict[str, Any]) -> Charge:
    reason = attempt["declineReason"]
    return Charge(id=attempt["id"], decline_reason=DeclineReason(reason) if reason else None)
