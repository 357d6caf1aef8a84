from flask_smorest.fields import Upload
from marshmallow import EXCLUDE, fields

from fanlight.core.schemas import ApiSchema, RecordSchema
from fanlight.files.models import File


class FileSchema(RecordSchema):
    name = fields.String(required=True)
    mime = fields.String(required=True)
    size_bytes = fields.Integer(required=True)
    sha256 = fields.String(required=True)
    owner_id = fields.UUID(required=True, allow_none=True)
    url = fields.Method("get_url", required=True, metadata={"type": "string"})

    def get_url(self, file: File) -> str:
        return f"/files/{file.id}"


class FileNameSchema(ApiSchema):
    class Meta:
        unknown = EXCLUDE

    name = fields.String(metadata={"description": "Replaces the filename of the `file` part"})


class FileUploadSchema(FileNameSchema):
    file = Upload(required=True)
