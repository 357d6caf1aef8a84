"""Uploaded PDFs, which cannot be regenerated with a pseudonym."""

import logging
from io import BytesIO
from uuid import UUID

from pypdf import PdfReader
from sqlalchemy import ColumnElement, Executable, or_, select, union

from fanlight.agreements.models import Agreement
from fanlight.core.database import db
from fanlight.core.jobs import enqueue_job
from fanlight.documents.models import Document, DocumentCategory, DocumentShare
from fanlight.files.models import PDF_MIME, File, FileAttachment
from fanlight.files.services import read_file_content
from fanlight.inspections.models import Inspection
from fanlight.maintenance.models import MaintenanceRequest
from fanlight.marketplace.models import ServiceOrder
from fanlight.messaging.models import Message, Thread
from fanlight.privacy.archive import archive_original
from fanlight.privacy.erasure.subjects import Subject, build_id_filter
from fanlight.privacy.models import ArchivedFile
from fanlight.privacy.retention import build_unreferenced_filter
from fanlight.properties.models import Property
from fanlight.rent_notices.models import RentNotice
from fanlight.tenancies.models import Tenancy

logger = logging.getLogger(__name__)

# The law requires a landlord to keep these as they were issued.
CERTIFICATE_CATEGORIES = (
    DocumentCategory.GAS_SAFETY,
    DocumentCategory.EPC,
    DocumentCategory.EICR,
    DocumentCategory.LICENCE,
)
CONTRACT_CATEGORIES = (DocumentCategory.AGREEMENT, DocumentCategory.NOTICE)


def build_related_file_filter(subject: Subject, property_ids: set[UUID]) -> ColumnElement[bool]:
    """Match the files of `property_ids`, and the unused uploads of the related users."""
    record_ids = union(
        select(Property.id).where(build_id_filter(Property.id, property_ids)),
        select(Message.id).join(Thread).where(build_id_filter(Thread.property_id, property_ids)),
        *(
            select(model.id).where(build_id_filter(model.property_id, property_ids))
            for model in (
                Agreement,
                Document,
                Inspection,
                MaintenanceRequest,
                RentNotice,
                ServiceOrder,
                Tenancy,
            )
        ),
    )
    return or_(
        File.id.in_(select(FileAttachment.file_id).where(FileAttachment.record_id.in_(record_ids))),
        build_id_filter(File.owner_id, subject.related_user_ids) & build_unreferenced_filter(),
    )


def archive_uploaded_contracts(subject: Subject) -> None:
    """Archive the person's uploaded agreements and notices, which are served until they end."""
    owned_property_ids = select(Property.id).where(Property.landlord_id.in_(subject.contact_ids))
    is_party = or_(Tenancy.id.in_(subject.tenancy_ids), Tenancy.property_id.in_(owned_property_ids))
    statement: Executable = union(
        select(Tenancy.agreement_file_id, Tenancy.id).where(is_party),
        select(Document.file_id, Tenancy.id)
        .join_from(Document, DocumentShare)
        .join(Tenancy, Tenancy.id == DocumentShare.tenancy_id)
        .where(
            is_party, Document.category.in_(CONTRACT_CATEGORIES), Document.uploaded_by.is_not(None)
        ),
    )
    for file_id, tenancy_id in db.session.execute(statement).all():
        if file_id is not None and db.session.get_one(File, file_id).mime == PDF_MIME:
            archive_original(file_id, tenancy_id, is_still_served=True)


def withdraw_uploads_naming(subject: Subject) -> None:
    """Withdraw the other PDFs of the person's homes whose text names them.

    A job replaces the bytes, so that nothing is lost unless this erasure commits.
    """
    certificate_ids = select(Document.file_id).where(Document.category.in_(CERTIFICATE_CATEGORIES))
    statement = select(File.id).where(
        build_related_file_filter(subject, subject.home_ids),
        File.mime == PDF_MIME,
        File.owner_id.is_not(None),
        File.id.not_in(certificate_ids),
        File.id.not_in(select(ArchivedFile.file_id)),
    )
    for file_id in db.session.scalars(statement).all():
        if subject.redactor.has_match(extract_text(file_id)):
            enqueue_job("privacy.withdraw_file", file_id)


def extract_text(file_id: UUID) -> str:
    content = read_file_content(file_id)
    try:
        return "\n".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages)
    except Exception:  # pypdf reports malformed input with many exception types.
        logger.warning("The text of file %s could not be extracted, so it was kept", file_id)
        return ""
