from uuid import UUID

from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.files.images import convert_image
from fanlight.files.models import File, ImageSize
from fanlight.files.services import write_file_content
from fanlight.files.storage import get_storage_path, remove_stored_content, write_file_atomically


@register_job("files.normalize_image")
def normalize_image(file_id: UUID) -> None:
    """Write the image's smaller sizes, then replace the upload with a copy without metadata."""
    # This lock excludes a deletion, but not the foreign key check of a new attachment.
    file = db.session.get(File, file_id, with_for_update={"key_share": True})
    if file is None or file.is_normalized:
        return
    content = get_storage_path(file_id).read_bytes()
    for size in (ImageSize.THUMBNAIL, ImageSize.PREVIEW):
        write_file_atomically(get_storage_path(file_id, size), convert_image(content, size))
    write_file_content(file, convert_image(content, ImageSize.FULL))
    file.is_normalized = True


@register_job("files.remove_content")
def remove_content(file_id: UUID) -> None:
    remove_stored_content(file_id)
