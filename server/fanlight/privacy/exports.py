"""A ZIP of one user's data, which is deleted after `EXPORT_LIFETIME`."""

import json
import os
from datetime import date, timedelta
from hashlib import file_digest
from shutil import copyfileobj
from typing import BinaryIO
from uuid import UUID, uuid4
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import ColumnElement, select

from fanlight.accounts.memberships import find_membership
from fanlight.accounts.models import User
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import acquire_transaction_lock, db
from fanlight.core.jobs import enqueue_job
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import RecordType, add_record, update_record
from fanlight.files.attachments import attach_files, detach_files
from fanlight.files.models import File
from fanlight.files.services import delete_file_if_unattached, open_file_content
from fanlight.files.storage import get_storage_path
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import NotificationContent, notify_members
from fanlight.privacy.export_queries import get_own_files, get_personal_data
from fanlight.privacy.models import DataExport, ExportStatus

EXPORT_LIFETIME = timedelta(days=7)
EXPORT_RETRY_PERIOD = timedelta(minutes=10)


def request_export(user_id: UUID) -> DataExport:
    """Return the export that is being prepared, or start one that replaces the user's others."""
    acquire_transaction_lock(f"export:{user_id}")
    statement = select(DataExport).filter_by(user_id=user_id, status=ExportStatus.PREPARING)
    if (export := db.session.scalar(statement)) is not None:
        return export
    delete_exports(DataExport.user_id == user_id)
    export = add_record(DataExport(user_id=user_id, expires_at=get_now() + EXPORT_LIFETIME))
    enqueue_job("privacy.prepare_export", export.id, retry_period=EXPORT_RETRY_PERIOD)
    return export


def delete_exports(condition: ColumnElement[bool]) -> None:
    for export in db.session.scalars(select(DataExport).where(condition).with_for_update()).all():
        db.session.delete(export)
        db.session.flush()
        if export.file_id is not None:
            detach_files([export.file_id], RecordType.EXPORT, export.id)
            delete_file_if_unattached(export.file_id)


def complete_export(export: DataExport) -> None:
    file = store_zip(db.session.get_one(User, export.user_id))
    attach_files([file.id], RecordType.EXPORT, export.id)
    update_record(export, {"file_id": file.id, "status": ExportStatus.READY})
    emit_after_commit([export.user_id], "record.updated", {"id": export.id})
    membership = find_membership(export.user_id)
    content = NotificationContent(
        category=NotificationCategory.ACCOUNT,
        kind="exportReady",
        ref_id=export.id,
        title="Your data is ready",
        body="You can save it from the app for the next 7 days.",
        path="/account/data",
    )
    notify_members([membership.id] if membership else [], content, None)


def store_zip(user: User) -> File:
    """Stream the ZIP into storage, since a landlord's documents may not fit in memory."""
    file = File(id=uuid4(), name=f"Fanlight data {get_today()}.zip", mime="application/zip")
    path = get_storage_path(file.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("w+b") as stream:
        write_zip(stream, user)
        stream.flush()
        os.fsync(stream.fileno())
        file.size_bytes = stream.tell()
        stream.seek(0)
        file.sha256 = file_digest(stream, "sha256").hexdigest()
    return add_record(file)


def write_zip(stream: BinaryIO, user: User) -> None:
    entries = []
    with ZipFile(stream, "w") as zip_file:
        for number, file in enumerate(get_own_files(user), 1):
            path = f"files/{number:03} {file.name}"
            with open_file_content(file) as source, zip_file.open(path, "w") as target:
                copyfileobj(source, target)
            entries.append({"id": file.id, "createdAt": file.created_at, "path": path})
        data = {"exportedAt": get_now(), **get_personal_data(user), "files": entries}
        text = json.dumps(data, default=serialize_value, ensure_ascii=False, indent=2)
        zip_file.writestr("data.json", text, ZIP_DEFLATED)


def serialize_value(value: date | UUID) -> str:
    return value.isoformat() if isinstance(value, date) else str(value)
