from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Contact
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.errors import ConflictError
from fanlight.core.jobs import enqueue_job
from fanlight.core.postgres_pubsub import RESYNC_EVENT
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import add_record
from fanlight.privacy.erasure import identity, uploads
from fanlight.privacy.erasure.agreements import pseudonymise_agreements
from fanlight.privacy.erasure.free_text import redact_free_text
from fanlight.privacy.erasure.notices import pseudonymise_notices
from fanlight.privacy.erasure.reports import erase_references, regenerate_inspection_reports
from fanlight.privacy.erasure.subjects import Subject, build_id_filter
from fanlight.privacy.exports import delete_exports
from fanlight.privacy.models import DataExport, Erasure
from fanlight.referencing.models import OPEN_STATUSES, ReferenceRequest
from fanlight.referencing.queries import find_applicant_tenancy_id

ERASE_JOB = "privacy.erase"


def request_contact_erasure(contact: Contact) -> Erasure:
    if contact.user_id is not None:
        raise ConflictError("personHasAccount", f"Contact {contact.id} is linked to an account")
    return start_erasure(contact_id=contact.id)


def request_applicant_erasure(reference: ReferenceRequest) -> Erasure:
    if reference.status in OPEN_STATUSES:
        message = f"Reference {reference.id} has status {reference.status}"
        raise ConflictError("applicantCheckInProgress", message)
    if find_applicant_tenancy_id(reference) is not None:
        message = f"The applicant of reference {reference.id} is a tenant of its property"
        raise ConflictError("applicantIsTenant", message)
    return start_erasure(reference_id=reference.id)


def start_erasure(**subject_id: UUID) -> Erasure:
    """Return the subject's unfinished erasure, or one that starts now."""
    erasure = db.session.scalar(select(Erasure).filter_by(**subject_id, completed_at=None))
    if erasure is None:
        erasure = add_record(Erasure(**subject_id, erasure_date=get_today()))
        enqueue_job(ERASE_JOB, erasure.id)
    return erasure


def erase_subject(subject: Subject) -> None:
    """Erase the rows first, because the regenerated PDFs read names and branding from them."""
    is_branding_changed = identity.redact_agencies(subject)
    identity.erase_contacts(subject)
    if subject.user is not None:
        identity.erase_account(subject, subject.user)
    pseudonymise_agreements(subject, is_branding_changed=is_branding_changed)
    pseudonymise_notices(subject, is_branding_changed=is_branding_changed)
    erase_references(subject)
    uploads.archive_uploaded_contracts(subject)
    uploads.withdraw_uploads_naming(subject)
    redact_free_text(subject)
    regenerate_inspection_reports(subject, is_branding_changed=is_branding_changed)
    identity.redact_stored_requests(subject)
    delete_exports(
        build_id_filter(DataExport.user_id, subject.related_user_ids)
        & DataExport.file_id.is_not(None)
    )
    # Any cached list or record may hold the name.
    emit_after_commit(subject.related_user_ids, RESYNC_EVENT, {})
