"""Inspection reports, which are regenerated, and reference reports, which are deleted."""

from sqlalchemy import select

from fanlight.core.database import db
from fanlight.core.jobs import Job, JobStatus
from fanlight.core.records import RecordType
from fanlight.files.attachments import detach_files
from fanlight.files.services import delete_file_if_unattached
from fanlight.inspections.models import Inspection
from fanlight.inspections.queries import get_items
from fanlight.inspections.services.rendering import render_inspection_pdf
from fanlight.privacy.archive import replace_content
from fanlight.privacy.erasure.subjects import Subject, build_id_filter
from fanlight.privacy.redaction import ERASED_TEXT
from fanlight.referencing.models import OPEN_STATUSES, ReferenceRequest, ReferenceStatus
from fanlight.referencing.services.checks import fail_check
from fanlight.referencing.services.payments import reconcile_payment


def regenerate_inspection_reports(subject: Subject, *, is_branding_changed: bool) -> None:
    """Call this once the rows are redacted."""
    statement = select(Inspection).where(
        build_id_filter(Inspection.property_id, subject.property_ids),
        Inspection.pdf_file_id.is_not(None),
    )
    for inspection in db.session.scalars(statement).all():
        assert inspection.pdf_file_id is not None
        is_inspector = subject.user is not None and inspection.inspector_id == subject.user.id
        if is_inspector or is_branding_changed or has_redacted_item(subject, inspection):
            replace_content(inspection.pdf_file_id, render_inspection_pdf(inspection))


def has_redacted_item(subject: Subject, inspection: Inspection) -> bool:
    texts = [
        str(value)
        for item in get_items(inspection.id)
        for value in (item.room, item.item, item.note, item.meter_reading, item.hazard)
    ]
    return any(subject.pseudonym in text or ERASED_TEXT in text for text in texts)


def has_unconfirmed_payment(reference: ReferenceRequest) -> bool:
    statement = select(Job.id).filter_by(
        name="referencing.reconcile_payment", record_id=reference.id, status=JobStatus.PENDING
    )
    return db.session.scalar(statement.limit(1)) is not None


def erase_references(subject: Subject) -> None:
    """Keep a paid reference as the record of its payment, without the applicant or the result."""
    statement = select(ReferenceRequest).where(ReferenceRequest.id.in_(subject.reference_ids))
    for reference in db.session.scalars(statement.with_for_update()).all():
        if has_unconfirmed_payment(reference):
            reconcile_payment(reference)
        if reference.status == ReferenceStatus.AWAITING_PAYMENT:
            db.session.delete(reference)
            continue
        if reference.status in OPEN_STATUSES:
            fail_check(reference)
        file_id = reference.result_file_id
        reference.applicant_name, reference.applicant_email = subject.pseudonym, ERASED_TEXT
        reference.result_file_id = reference.outcome = reference.provider_ref = None
        reference.monthly_rent_share_pence = None
        if file_id is not None:
            detach_files([file_id], RecordType.REFERENCE, reference.id)
            delete_file_if_unattached(file_id)
