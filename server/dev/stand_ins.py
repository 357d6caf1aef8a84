"""The stand-ins that the dev entry hands to the application."""

from dev.clock import MovableClock
from dev.inbox import Inbox
from dev.settings import STATE_DIRECTORY
from fanlight.app import Adapters
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.referencing_provider import FakeReferencingProvider

clock = MovableClock(STATE_DIRECTORY / "clock-offset")
inbox = Inbox(STATE_DIRECTORY / "mail")
payment_gateway = FakePaymentGateway(STATE_DIRECTORY / "payments", clock)
referencing_provider = FakeReferencingProvider(STATE_DIRECTORY / "referencing", clock)
adapters = Adapters(
    clock=clock, payment_gateway=payment_gateway, referencing_provider=referencing_provider
)
