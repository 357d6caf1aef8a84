"""A `ReferencingProvider` that checks nobody, and answers with a report marked as a sample."""

from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from fanlight.core import pdf
from fanlight.core.clock import Clock
from fanlight.core.formatting import format_pence
from fanlight.referencing.models import ReferenceOutcome, ReferenceProduct
from fanlight.referencing.provider import (
    CheckAbandonedError,
    ProviderUnavailableError,
    Report,
    Submission,
)
from fanlight.referencing.rules import PRODUCT_NAMES
from tests.fakes.store import FileStore

CHECK_DURATION = timedelta(seconds=10)
# Tags in the applicant's email address, as in sam+unanswered@example.test.
UNANSWERED_TAG = "+unanswered"
ABANDONED_TAG = "+abandoned"
SAMPLE_CHECKS = {
    ReferenceProduct.FULL_REPORT: ["Credit history", "Income and employer", "Previous landlord"],
    ReferenceProduct.CREDIT_ONLY: ["Credit history"],
    ReferenceProduct.OPEN_BANKING: ["Income from bank data", "Rent payment history"],
}


class FakeReferencingProvider:
    def __init__(self, directory: Path, clock: Clock) -> None:
        self.clock = clock
        self.submissions = FileStore(directory / "submissions")
        self.outage_path = directory / "outage"

    def submit(self, request: Submission) -> str:
        self.require_reachable()
        provider_ref = f"SAMPLE-{request.reference_id.hex[:12].upper()}"
        submission = {
            "referenceId": str(request.reference_id),
            "providerRef": provider_ref,
            "product": request.product,
            "applicantName": request.applicant_name,
            "applicantEmail": request.applicant_email,
            "monthlyRentSharePence": request.monthly_rent_share_pence,
            "receivedAt": self.clock.get_now().isoformat(),
        }
        self.submissions.add(provider_ref, submission)
        return provider_ref

    def fetch_report(self, provider_ref: str) -> Report | None:
        self.require_reachable()
        submission = self.submissions.find(provider_ref)
        if submission is None or ABANDONED_TAG in submission["applicantEmail"]:
            raise CheckAbandonedError(f"Check {provider_ref} is unknown or was abandoned")
        ready_at = datetime.fromisoformat(submission["receivedAt"]) + CHECK_DURATION
        if UNANSWERED_TAG in submission["applicantEmail"] or self.clock.get_now() < ready_at:
            return None
        return Report(outcome=ReferenceOutcome.ACCEPTABLE, pdf_content=render_sample(submission))

    def set_reachable(self, is_reachable: bool) -> None:
        self.outage_path.parent.mkdir(parents=True, exist_ok=True)
        if is_reachable:
            self.outage_path.unlink(missing_ok=True)
        else:
            self.outage_path.touch()

    def require_reachable(self) -> None:
        if self.outage_path.exists():
            raise ProviderUnavailableError("The fake provider is set to be unreachable")


def render_sample(submission: dict[str, Any]) -> bytes:
    product = ReferenceProduct(submission["product"])
    share_pence = submission["monthlyRentSharePence"]
    rent_share = f"{format_pence(share_pence)} a month" if share_pence else "Not given"
    checks = ["ID verification", *SAMPLE_CHECKS[product]]
    return pdf.render_pdf(
        title=f"SAMPLE: {PRODUCT_NAMES[product]}",
        subtitle=submission["applicantName"],
        branding=pdf.Branding(name="Sample referencing provider", footer="Sample report"),
        blocks=[
            pdf.build_callout(
                "No checks were made on this person. Do not use it to decide on a tenancy.",
                title="This is a sample report",
                tone=pdf.Tone.WARNING,
            ),
            pdf.build_heading("Applicant"),
            pdf.build_key_value_table(
                [
                    ("Name", submission["applicantName"]),
                    ("Email", submission["applicantEmail"]),
                    ("Share of the rent", rent_share),
                    ("Provider’s reference", submission["providerRef"]),
                ]
            ),
            pdf.build_heading("Checks"),
            pdf.build_key_value_table([(check, "No concerns (sample)") for check in checks]),
        ],
    )
