"""The payment gateway and the referencing provider that the entry point handed in."""

from typing import Any

from flask import current_app

from fanlight.core.errors import UnavailableError
from fanlight.referencing.payment_gateway import PaymentGateway
from fanlight.referencing.provider import ReferencingProvider

ADAPTER_NAMES = ("payment_gateway", "referencing_provider")


def is_referencing_available() -> bool:
    return all(current_app.extensions[name] is not None for name in ADAPTER_NAMES)


def require_adapters() -> None:
    """Raise 503 unless a reference can be both charged for and submitted."""
    for name in ADAPTER_NAMES:
        get_adapter(name)


def get_adapter(name: str) -> Any:
    adapter = current_app.extensions[name]
    if adapter is None:
        raise UnavailableError("referencingUnavailable", f"{name.upper()} is not configured")
    return adapter


def get_payment_gateway() -> PaymentGateway:
    gateway: PaymentGateway = get_adapter("payment_gateway")
    return gateway


def get_referencing_provider() -> ReferencingProvider:
    provider: ReferencingProvider = get_adapter("referencing_provider")
    return provider
