from typing import Any

from flask import request
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from fanlight.core.access import allow_signed_in, get_actor
from fanlight.files.models import File
from fanlight.files.rules import MAX_PDF_BYTES, create_size_error
from fanlight.files.schemas import FileNameSchema, FileSchema, FileUploadSchema
from fanlight.files.services import store_upload
from fanlight.files.storage import convert_storage_errors

blueprint = Blueprint("files", __name__)

MULTIPART_OVERHEAD_BYTES = 64 * 1024


@blueprint.before_request
def parse_multipart_body() -> None:
    """Parse the body under the upload limit. Werkzeug spools a large part to a temporary file."""
    request.max_content_length = MAX_PDF_BYTES + MULTIPART_OVERHEAD_BYTES
    try:
        with convert_storage_errors():
            _ = request.files
    except RequestEntityTooLarge as error:
        raise create_size_error(MAX_PDF_BYTES) from error


def get_upload_name(upload: FileStorage) -> str:
    # A second `arguments` decorator would make flask-smorest write an invalid OpenAPI 3 operation.
    form = blueprint.ARGUMENTS_PARSER.parse(FileNameSchema, location="form")
    return form.get("name") or upload.filename or ""


@blueprint.post("/files")
@allow_signed_in
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.response(201, FileSchema)
def upload_file(files: dict[str, Any]) -> File:
    """Upload an image of up to 10 MB or a PDF of up to 20 MB."""
    upload = files["file"]
    name = get_upload_name(upload)
    return store_upload(get_actor(), upload.read(), name=name, claimed_mime=upload.mimetype)
