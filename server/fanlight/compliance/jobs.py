from datetime import time, timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from sqlalchemy.orm import joinedload

from fanlight.compliance.certificate_kinds import CERTIFICATES
from fanlight.compliance.models import CertificateKind
from fanlight.compliance.move_in import lock_move_in_record, refresh_move_in_states
from fanlight.compliance.reminders import send_digests
from fanlight.core.addresses import format_address
from fanlight.core.audit import record_event
from fanlight.core.clock import LONDON, get_now, get_today
from fanlight.core.database import db
from fanlight.core.jobs import enqueue_job, register_job
from fanlight.core.mail import MailAttachment, MailContent, is_permanent_refusal, send_mail
from fanlight.core.periodic import register_periodic_task
from fanlight.core.records import RecordType
from fanlight.documents.models import Document
from fanlight.files.models import File
from fanlight.files.services import read_file_content
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.sharing import CLOSED_STATUSES

EARLIEST_DIGEST_TIME = time(7)


@register_periodic_task(timedelta(minutes=15))
def send_certificate_digests() -> None:
    if get_now().astimezone(LONDON).time() >= EARLIEST_DIGEST_TIME:
        send_digests(get_today())


@register_periodic_task(timedelta(minutes=15))
def refresh_move_ins() -> None:
    refresh_move_in_states()


@register_job("compliance.email_certificate")
def email_certificate(
    tenancy_id: UUID,
    kind: CertificateKind,
    document_id: str,
    position: int = 0,
    delivered_count: int = 0,
) -> None:
    """Email the tenant at `position`, then enqueue the next, so that a retry repeats no email."""
    document = db.session.get(Document, UUID(document_id))
    options = [joinedload(Tenancy.property), joinedload(Tenancy.tenants)]
    tenancy = db.session.get_one(Tenancy, tenancy_id, options=options)
    if document is None or tenancy.status in CLOSED_STATUSES or position >= len(tenancy.tenants):
        return
    if deliver_certificate(tenancy, tenancy.tenants[position].email, kind, document):
        delivered_count += 1

    if position + 1 < len(tenancy.tenants):
        arguments = {
            "kind": kind,
            "document_id": document_id,
            "position": position + 1,
            "delivered_count": delivered_count,
        }
        enqueue_job("compliance.email_certificate", tenancy_id, arguments)
    elif delivered_count == len(tenancy.tenants):
        record_certificate_given(tenancy, kind, document)


def deliver_certificate(
    tenancy: Tenancy, email: str | None, kind: CertificateKind, document: Document
) -> bool:
    """Return whether `email` exists and accepted the certificate."""
    if email is None:
        return False
    file = db.session.get_one(File, document.file_id)
    content = MailContent(
        subject=f"{CERTIFICATES[kind].label} for {tenancy.property.address1}",
        paragraphs=[
            f"Your copy for {format_address(tenancy.property.address)} is attached. Please keep it."
        ],
    )
    try:
        send_mail(
            email, content, [MailAttachment(file.name, file.mime, read_file_content(file.id))]
        )
    except SMTPRecipientsRefused as error:
        if not is_permanent_refusal(error):
            raise
        return False
    return True


def record_certificate_given(tenancy: Tenancy, kind: CertificateKind, document: Document) -> None:
    definition = CERTIFICATES[kind]
    if definition.given_field_name is None:
        return
    record, name = lock_move_in_record(tenancy), definition.given_field_name
    setattr(record, name, getattr(record, name) or get_today())
    record_event(
        None,
        RecordType.DOCUMENT,
        document.id,
        "certificate.emailed",
        f"{definition.label} emailed to every tenant",
        property_id=tenancy.property_id,
        tenancy_id=tenancy.id,
    )
