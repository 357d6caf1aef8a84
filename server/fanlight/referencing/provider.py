"""The interface of a referencing service. `docs/adapters.md` describes how to implement it."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from fanlight.referencing.models import ReferenceOutcome, ReferenceProduct


class ProviderUnavailableError(Exception):
    """The provider gave no definite answer, so the call will be repeated."""


class CheckAbandonedError(Exception):
    """The provider will never produce this report, so a refund will be offered."""


@dataclass(frozen=True, kw_only=True)
class Submission:
    reference_id: UUID
    product: ReferenceProduct
    applicant_name: str
    applicant_email: str
    # The applicant's own share, against which affordability is assessed. None if it is unknown.
    monthly_rent_share_pence: int | None


@dataclass(frozen=True, kw_only=True)
class Report:
    outcome: ReferenceOutcome
    pdf_content: bytes


class ReferencingProvider(Protocol):
    """Either method may raise `ProviderUnavailableError` or `CheckAbandonedError`."""

    def submit(self, request: Submission) -> str:
        """Start a check and return its id. A repeated `reference_id` returns the first check's."""

    def fetch_report(self, provider_ref: str) -> Report | None:
        """Return the report of the check `provider_ref`, or None while it is in progress."""
