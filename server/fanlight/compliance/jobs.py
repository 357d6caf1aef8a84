from datetime import time, timedelta
from uuid import UUID

from sqlalchemy.orm import joinedload

from fanlight.compliance.certificate_kinds import CERTIFICATES
from fanlight.compliance.models import CertificateKind
from fanlight.compliance.move_in import lock_move_in_record
from fanlight.compliance.reminders import send_digests
from fanlight.core.addresses import format_address
from fanlight.core.audit import record_event
from fanlight.core.clock import LONDON, get_now, get_today
from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.core.mail import MailAttachment, MailContent, send_mail
from fanlight.core.periodic import register_periodic_task
from fanlight.core.records import RecordType
from fanlight.documents.models import Document
from fanlight.files.models import File
from fanlight.files.services import read_file_content
from fanlight.tenancies.models import Tenancy

EARLIEST_DIGEST_TIME = time(7)


@register_periodic_task(timedelta(minutes=15))
def send_certificate_digests() -> None:
    if get_now().astimezone(LONDON).time() >= EARLIEST_DIGEST_TIME:
        send_digests(get_today())


@register_job("compliance.email_certificate")
def email_certificate(tenancy_id: UUID, kind: CertificateKind, document_id: str) -> None:
    """Email the certificate to each tenant, and record it as given if that reached them all."""
    document = db.session.get(Document, UUID(document_id))
    if document is None:
        return
    options = [joinedload(Tenancy.property), joinedload(Tenancy.tenants)]
    tenancy = db.session.get_one(Tenancy, tenancy_id, options=options)
    definition = CERTIFICATES[kind]
    file = db.session.get_one(File, document.file_id)
    attachment = MailAttachment(file.name, file.mime, read_file_content(file.id))
    content = MailContent(
        subject=f"{definition.label} for {tenancy.property.address1}",
        paragraphs=[
            f"Your copy for {format_address(tenancy.property.address)} is attached. Please keep it."
        ],
    )
    recipients = [tenant.email for tenant in tenancy.tenants if tenant.email]
    for recipient in recipients:
        send_mail(recipient, content, [attachment])

    if len(recipients) == len(tenancy.tenants) and definition.given_field_name is not None:
        record, name = lock_move_in_record(tenancy), definition.given_field_name
        setattr(record, name, getattr(record, name) or get_today())
        record_event(
            None,
            RecordType.DOCUMENT,
            document.id,
            "certificate.emailed",
            f"{definition.label} emailed to every tenant",
            property_id=tenancy.property_id,
            tenancy_id=tenancy_id,
        )
