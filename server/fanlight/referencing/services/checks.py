"""Submits a paid reference to the provider and collects its report. The reference is locked."""

from fanlight.core.clock import get_now
from fanlight.core.formatting import format_pence
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import RecordType
from fanlight.files.attachments import attach_files
from fanlight.files.services import store_generated_file
from fanlight.referencing.adapters import get_referencing_provider
from fanlight.referencing.models import ReferenceRequest, ReferenceStatus
from fanlight.referencing.provider import CheckAbandonedError, Report, Submission
from fanlight.referencing.rules import calculate_poll_delay
from fanlight.referencing.services.events import notify_orderer, record_reference_event, set_status


def submit_check(reference: ReferenceRequest) -> None:
    assert reference.product is not None, "A reference obtained elsewhere is never submitted"
    submission = Submission(
        reference_id=reference.id,
        product=reference.product,
        applicant_name=reference.applicant_name,
        applicant_email=reference.applicant_email,
        monthly_rent_share_pence=reference.monthly_rent_share_pence,
    )
    try:
        reference.provider_ref = get_referencing_provider().submit(submission)
    except CheckAbandonedError:
        fail_check(reference)
        return
    reference.provider_accepted_at = get_now()
    summary = "Reference received by the provider"
    record_reference_event(reference, None, "referenceReceived", summary)
    schedule_poll(reference)


def schedule_poll(reference: ReferenceRequest) -> None:
    elapsed_time = get_now() - (reference.provider_accepted_at or reference.created_at)
    enqueue_job("referencing.poll_report", reference.id, delay=calculate_poll_delay(elapsed_time))


def poll_check(reference: ReferenceRequest) -> None:
    assert reference.provider_ref is not None, "Only an accepted reference is polled"
    try:
        report = get_referencing_provider().fetch_report(reference.provider_ref)
    except CheckAbandonedError:
        fail_check(reference)
        return
    if report is not None:
        complete_check(reference, report)
        return
    if reference.status == ReferenceStatus.SUBMITTED:
        set_status(reference, ReferenceStatus.IN_PROGRESS)
        record_reference_event(reference, None, "referenceStarted", "Reference checks started")
    schedule_poll(reference)


def complete_check(reference: ReferenceRequest, report: Report) -> None:
    set_status(reference, ReferenceStatus.COMPLETED)
    file = store_generated_file(report.pdf_content, name="Reference report.pdf")
    attach_files([file.id], RecordType.REFERENCE, reference.id)
    reference.result_file_id = file.id
    reference.outcome = report.outcome
    record_reference_event(reference, None, "referenceCompleted", "Reference report ready")
    body = "The checks on your applicant are finished. Open the reference to read the report."
    notify_orderer(reference, "referenceCompleted", "Your reference report is ready", body)


def fail_check(reference: ReferenceRequest) -> None:
    set_status(reference, ReferenceStatus.FAILED)
    summary = "The provider could not carry out the reference"
    record_reference_event(reference, None, "referenceFailed", summary)
    body = (
        "The referencing provider couldn’t carry out the checks. This says nothing about your "
        f"applicant. Open the reference to get your {format_pence(reference.price_pence)} back."
    )
    notify_orderer(reference, "referenceFailed", "A reference couldn’t be carried out", body)
