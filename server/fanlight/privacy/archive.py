"""The archive of original agreements and notices. No route reads its directory."""

from datetime import date
from pathlib import Path
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, Date, case, cast, func, select

from fanlight.core import pdf
from fanlight.core.audit import AuditEvent
from fanlight.core.clock import get_today
from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.files.models import File
from fanlight.files.services import read_file_content, write_file_content
from fanlight.files.storage import write_file_atomically
from fanlight.privacy.models import ArchivedFile
from fanlight.properties.models import Property, PropertyStatus
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.sharing import CLOSED_STATUSES

ARCHIVE_RETENTION = relativedelta(years=6)


def get_archive_path(file_id: UUID) -> Path:
    return get_config().file_storage_directory / "archive" / f"{file_id}.pdf"


def archive_original(file_id: UUID, tenancy_id: UUID, *, is_still_served: bool = False) -> None:
    """Copy the file's bytes to the archive. A retry or a later erasure keeps the first copy."""
    path = get_archive_path(file_id)
    if not path.exists():
        write_file_atomically(path, read_file_content(file_id))
    entry = db.session.get(ArchivedFile, file_id)
    if entry is None:
        db.session.add(
            ArchivedFile(file_id=file_id, tenancy_id=tenancy_id, is_still_served=is_still_served)
        )
    elif is_still_served:
        entry.is_still_served = True


def replace_content(file_id: UUID, content: bytes) -> None:
    """Serve `content` under the same id, so that every record that refers to it keeps working."""
    write_file_content(db.session.get_one(File, file_id), content)


def withdraw_content(file_id: UUID) -> None:
    """Replace the PDF, unless it has been deleted, with a page that states why it was withdrawn."""
    if db.session.get(File, file_id) is None:
        return
    explanation = pdf.build_callout(
        "It named someone whose personal data has been erased, and their details could not be "
        f"taken out of it. If you have a question, email {get_config().privacy_contact_email}."
    )
    content = pdf.render_pdf(
        title="This document has been removed", branding=pdf.Branding(), blocks=[explanation]
    )
    replace_content(file_id, content)


def withdraw_files_of_closed_tenancies() -> None:
    statement = (
        select(ArchivedFile)
        .join(Tenancy)
        .where(ArchivedFile.is_still_served, Tenancy.status.in_(CLOSED_STATUSES))
    )
    for entry in db.session.scalars(statement).all():
        withdraw_content(entry.file_id)
        entry.is_still_served = False


def build_retention_start_date() -> ColumnElement[date]:
    """Return the date from which a `Tenancy` joined to its `Property` counts as over, or null.

    A live tenancy is in an archived property only when every manager has closed their account.
    Nobody can then record its end, so the date of archiving takes its place.
    """
    # A cancelled tenancy has no end date.
    closed_date = func.coalesce(Tenancy.end_date, cast(Tenancy.created_at, Date))
    archived_date = select(cast(func.max(AuditEvent.created_at), Date)).where(
        AuditEvent.record_id == Property.id, AuditEvent.type == "property.archived"
    )
    return case(
        (Tenancy.status.in_(CLOSED_STATUSES), closed_date),
        (Property.status == PropertyStatus.ARCHIVED, archived_date.scalar_subquery()),
    )


def purge_archive() -> None:
    statement = (
        select(ArchivedFile)
        .join(Tenancy)
        .join(Property)
        .where(build_retention_start_date() < get_today() - ARCHIVE_RETENTION)
    )
    for entry in db.session.scalars(statement).all():
        if entry.is_still_served:
            withdraw_content(entry.file_id)
        get_archive_path(entry.file_id).unlink(missing_ok=True)
        db.session.delete(entry)
