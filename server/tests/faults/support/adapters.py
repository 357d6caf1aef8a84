"""The factories that PAYMENT_GATEWAY and REFERENCING_PROVIDER name in a test deployment."""

import os
from pathlib import Path

from fanlight.core.clock import SystemClock
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.referencing_provider import FakeReferencingProvider


def create_payment_gateway(directory=None):
    directory = directory or Path(os.environ["FAKE_STATE_DIRECTORY"])
    return FakePaymentGateway(directory / "payments", SystemClock())


def create_referencing_provider():
    directory = Path(os.environ["FAKE_STATE_DIRECTORY"])
    return FakeReferencingProvider(directory / "referencing", SystemClock())
