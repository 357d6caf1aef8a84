"""Storing, reading and deleting files. Callers authorize; see `attachments`."""

from collections.abc import Collection
from functools import partial
from hashlib import sha256
from io import BytesIO
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select

from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import add_record
from fanlight.files.images import open_image
from fanlight.files.isolated_conversion import convert_in_isolation
from fanlight.files.models import PDF_MIME, File, FileAttachment, ImageSize
from fanlight.files.rules import normalize_file_name, remove_directories, validate_upload
from fanlight.files.storage import convert_storage_errors, get_storage_path, write_file_atomically
from fanlight.files.thread_pool import run_cpu_bound


def write_file_content(file: File, content: bytes) -> None:
    """Make `content` the stored bytes of `file`. The bytes are durable before the row commits."""
    write_file_atomically(get_storage_path(file.id), content)
    file.size_bytes = len(content)
    file.sha256 = sha256(content).hexdigest()


def store_generated_file(content: bytes, *, name: str, mime: str = PDF_MIME) -> File:
    """Store `content` unchanged. Nobody can download it until `attach_files` gives it a record."""
    file = File(id=uuid4(), name=normalize_file_name(name, mime), mime=mime)
    write_file_content(file, content)
    return add_record(file)


def store_upload(actor: Actor, content: bytes, *, name: str, claimed_mime: str) -> File:
    """Validate and store `content`. A job normalizes an image and writes its smaller sizes."""
    mime = validate_upload(content, name, claimed_mime)
    file = store_generated_file(content, name=remove_directories(name), mime=mime)
    file.owner_id = actor.user_id
    if file.is_image:
        file.is_normalized = False
        enqueue_job("files.normalize_image", file.id)
    return file


def open_file_content(file: File, size: ImageSize = ImageSize.FULL) -> BinaryIO:
    """Open the bytes to serve. An image whose job has not run is converted in memory."""
    path = get_storage_path(file.id, size if file.is_image else ImageSize.FULL)
    with convert_storage_errors():
        if not file.is_image or (file.is_normalized and path.exists()):
            return path.open("rb")
        content = get_storage_path(file.id).read_bytes()
    source = run_cpu_bound(partial(open_image, content))
    return BytesIO(convert_in_isolation(source, content, size))


def read_file_content(file_id: UUID, size: ImageSize = ImageSize.FULL) -> bytes:
    """Return the bytes of a file. For a photo in a PDF, pass `ImageSize.PREVIEW`."""
    with open_file_content(db.session.get_one(File, file_id), size) as stream:
        return stream.read()


def delete_file_if_unattached(file_id: UUID) -> None:
    delete_unattached_files([file_id])


def delete_unattached_files(file_ids: Collection[UUID]) -> None:
    """Delete each file unless a record still uses it. Its bytes are removed after the commit."""
    if not file_ids:
        return
    # The DELETE is a later statement, so it sees an attachment that the lock has waited for.
    is_listed = File.id.in_(file_ids)
    db.session.execute(select(File.id).where(is_listed).order_by(File.id).with_for_update())
    is_attached = exists().where(FileAttachment.file_id == File.id)
    statement = delete(File).where(is_listed, ~is_attached).returning(File.id)
    for file_id in db.session.scalars(statement).all():
        enqueue_job("files.remove_content", file_id)
