"""Links files to records, and decides through those records who may read a file."""

from collections import defaultdict
from collections.abc import Callable, Collection
from uuid import UUID

from sqlalchemy import delete, select

from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.deferred_writes import build_bulk_insert, defer_write
from fanlight.core.errors import ForbiddenError, NotFoundError, UnsupportedMediaTypeError
from fanlight.core.records import RecordType
from fanlight.files.models import File, FileAttachment

FilePolicy = Callable[[Actor, FileAttachment], bool]

FILE_POLICIES: dict[RecordType, FilePolicy] = {}


def register_file_policy(record_type: RecordType) -> Callable[[FilePolicy], FilePolicy]:
    """Register `policy(actor, attachment)`, which says who may read the files of `record_type`."""

    def register_policy(policy: FilePolicy) -> FilePolicy:
        FILE_POLICIES[record_type] = policy
        return policy

    return register_policy


def get_readable_file(actor: Actor, file_id: UUID) -> File:
    return get_readable_files(actor, [file_id])[0]


def get_readable_files(actor: Actor, file_ids: Collection[UUID]) -> list[File]:
    """Return each file if `actor` may read one of its records, or uploaded it and it has none."""
    if not file_ids:
        return []
    statement = select(File, FileAttachment).outerjoin(FileAttachment).where(File.id.in_(file_ids))
    files_by_id = {}
    attachments_by_file_id = defaultdict(list)
    for file, attachment in db.session.execute(statement):
        files_by_id[file.id] = file
        if attachment is not None:
            attachments_by_file_id[file.id].append(attachment)

    for file_id in file_ids:
        if file_id not in files_by_id:
            raise NotFoundError("notFound", f"File {file_id} does not exist")
        if attachments := attachments_by_file_id[file_id]:
            is_readable = any(FILE_POLICIES[item.record_type](actor, item) for item in attachments)
        else:
            is_readable = files_by_id[file_id].owner_id == actor.user_id
        if not is_readable:
            raise ForbiddenError("forbidden", f"File {file_id} is not visible to the caller")
    return [files_by_id[file_id] for file_id in file_ids]


def authorize_files(
    actor: Actor, file_ids: Collection[UUID], *, mime_prefix: str = ""
) -> list[File]:
    """Refuse ids from a request body unless each is a readable upload of type `mime_prefix`.

    A generated file, such as a reference report or an export, has only its own record's readers.
    """
    files = get_readable_files(actor, file_ids)
    for file in files:
        if file.owner_id is None:
            raise ForbiddenError("forbidden", f"File {file.id} was generated, not uploaded")
        if not file.mime.startswith(mime_prefix):
            message = f"File {file.id} has type {file.mime}, expected {mime_prefix}"
            raise UnsupportedMediaTypeError("wrongFileType", message, {"expected": mime_prefix})
    return files


def attach_files(file_ids: Collection[UUID], record_type: RecordType, record_id: UUID) -> None:
    """Attach files that the server generated or that `authorize_files` has accepted."""
    rows = [
        {"file_id": file_id, "record_type": record_type, "record_id": record_id}
        for file_id in file_ids
    ]
    if rows:
        defer_write(build_bulk_insert(FileAttachment, rows).on_conflict_do_nothing())


def detach_files(file_ids: Collection[UUID], record_type: RecordType, record_id: UUID) -> None:
    db.session.execute(
        delete(FileAttachment)
        .filter_by(record_type=record_type, record_id=record_id)
        .where(FileAttachment.file_id.in_(file_ids))
    )
