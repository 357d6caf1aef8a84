"""Links files to records, and decides through those records who may read a file."""

from collections.abc import Callable, Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fanlight.core.access import Actor
from fanlight.core.database import db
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
    """Return the file if `actor` may read one of its records, or uploaded it and it has none."""
    file = db.session.get(File, file_id)
    if file is None:
        raise NotFoundError("notFound", f"File {file_id} does not exist")
    attachments = db.session.scalars(select(FileAttachment).filter_by(file_id=file_id)).all()
    if attachments:
        is_readable = any(FILE_POLICIES[item.record_type](actor, item) for item in attachments)
    else:
        is_readable = file.owner_id == actor.user_id
    if not is_readable:
        raise ForbiddenError("forbidden", f"File {file_id} is not visible to the caller")
    return file


def authorize_files(actor: Actor, file_ids: Collection[UUID], *, mime_prefix: str = "") -> None:
    """Refuse ids from a request body unless each is a readable upload of type `mime_prefix`.

    A generated file, such as a reference report or an export, has only its own record's readers.
    """
    for file_id in file_ids:
        file = get_readable_file(actor, file_id)
        if file.owner_id is None:
            raise ForbiddenError("forbidden", f"File {file_id} was generated, not uploaded")
        if not file.mime.startswith(mime_prefix):
            message = f"File {file_id} has type {file.mime}, expected {mime_prefix}"
            raise UnsupportedMediaTypeError("wrongFileType", message, {"expected": mime_prefix})


def attach_files(file_ids: Collection[UUID], record_type: RecordType, record_id: UUID) -> None:
    """Attach files that the server generated or that `authorize_files` has accepted."""
    if file_ids:
        db.session.flush()
        db.session.execute(
            insert(FileAttachment).on_conflict_do_nothing(),
            [
                {"file_id": file_id, "record_type": record_type, "record_id": record_id}
                for file_id in file_ids
            ],
        )


def detach_files(file_ids: Collection[UUID], record_type: RecordType, record_id: UUID) -> None:
    db.session.execute(
        delete(FileAttachment)
        .filter_by(record_type=record_type, record_id=record_id)
        .where(FileAttachment.file_id.in_(file_ids))
    )
