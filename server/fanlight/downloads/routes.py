from os import SEEK_END
from typing import Any
from uuid import UUID

from flask import Response, send_file
from flask_smorest import Blueprint

from fanlight.core.access import allow_signed_in, get_actor
from fanlight.documents.sharing import record_first_opening
from fanlight.downloads.schemas import DownloadQuerySchema
from fanlight.files.attachments import get_readable_file
from fanlight.files.models import File, ImageSize
from fanlight.files.schemas import FileSchema
from fanlight.files.services import open_file_content

blueprint = Blueprint("downloads", __name__)

DOWNLOAD_HEADERS = {
    # Access can end at any time, so only the app's own per-user cache may keep a copy.
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


@blueprint.get("/files/<uuid:file_id>")
@allow_signed_in
@blueprint.arguments(DownloadQuerySchema, location="query")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="*/*")
def download_file(query: dict[str, Any], file_id: UUID) -> Response:
    """Return a file's bytes. `size` selects a 1,000-pixel or 400-pixel copy of an image."""
    actor = get_actor()
    file = get_readable_file(actor, file_id)
    if not (file.is_image and query["size"] == ImageSize.THUMBNAIL):
        record_first_opening(actor, file_id)

    stream = open_file_content(file, query["size"])
    content_length = stream.seek(0, SEEK_END)
    stream.seek(0)
    response = send_file(stream, file.mime, as_attachment=True, download_name=file.name)
    response.content_length = content_length
    response.headers.update(DOWNLOAD_HEADERS)
    return response


@blueprint.get("/files/<uuid:file_id>/metadata")
@allow_signed_in
@blueprint.response(200, FileSchema)
def get_file_metadata(file_id: UUID) -> File:
    """Return a file's name, type and size."""
    return get_readable_file(get_actor(), file_id)
