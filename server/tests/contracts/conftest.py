"""The adapters under test: the fakes, or those that the environment names. See docs/adapters.md."""

import os

import pytest

from fanlight.app import create_adapter
from fanlight.core.clock import SystemClock
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.referencing_provider import FakeReferencingProvider


@pytest.fixture
def gateway(tmp_path):
    adapter = create_adapter(os.environ.get("CONTRACT_PAYMENT_GATEWAY"))
    return adapter or FakePaymentGateway(tmp_path, SystemClock())


@pytest.fixture
def provider(tmp_path):
    adapter = create_adapter(os.environ.get("CONTRACT_REFERENCING_PROVIDER"))
    return adapter or FakeReferencingProvider(tmp_path, SystemClock())
