from marshmallow import fields

from fanlight.core.schemas import ApiSchema, Choice, RecordSchema
from fanlight.privacy.models import ExportStatus


class PrivacyContactSchema(ApiSchema):
    email = fields.String(required=True)


class DataExportSchema(RecordSchema):
    status = Choice(ExportStatus, required=True)
    file_id = fields.UUID(required=True, allow_none=True)
    expires_at = fields.DateTime(required=True)


class ErasureSchema(RecordSchema):
    erasure_date = fields.Date(required=True)


class AgencyEffectSchema(ApiSchema):
    name = fields.String(required=True)
    is_closing = fields.Boolean(required=True)
    successor_name = fields.String(required=True, allow_none=True)


class DeletionPreviewSchema(ApiSchema):
    erasure_date = fields.Date(required=True)
    live_tenancy_count = fields.Integer(required=True)
    self_managed_property_count = fields.Integer(required=True)
    agency_managed_property_count = fields.Integer(required=True)
    is_supplier = fields.Boolean(required=True)
    open_order_count = fields.Integer(required=True)
    agencies = fields.List(fields.Nested(AgencyEffectSchema), required=True)
