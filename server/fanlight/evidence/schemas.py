from marshmallow import fields

from fanlight.core.schemas import ApiSchema, RecordSchema


class EvidencePackCreateSchema(ApiSchema):
    tenancy_id = fields.UUID(required=True)


class EvidencePackSchema(RecordSchema, EvidencePackCreateSchema):
    pdf_file_id = fields.UUID(required=True, allow_none=True)
