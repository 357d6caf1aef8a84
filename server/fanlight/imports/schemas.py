from marshmallow import fields

from fanlight.core.schemas import ApiSchema, BoundedInteger, Choice, RecordSchema
from fanlight.imports.columns import LABELS, Column
from fanlight.imports.models import ImportStatus
from fanlight.imports.reading import MAX_COLUMN_COUNT


class ColumnChoiceSchema(ApiSchema):
    column_index = BoundedInteger(0, MAX_COLUMN_COUNT - 1, required=True)
    field = Choice(Column, required=True, allow_none=True)


class DefaultLandlordSchema(ApiSchema):
    landlord_id = fields.UUID(required=True, allow_none=True)


class ImportColumnSchema(ApiSchema):
    index = fields.Integer(required=True)
    heading = fields.String(required=True)
    example = fields.String(required=True)
    field = fields.String(
        required=True, allow_none=True, metadata={"description": "Null if unused"}
    )


class ImportFieldSchema(ApiSchema):
    value = fields.String(required=True)
    label = fields.String(required=True)


class ImportProblemSchema(ApiSchema):
    row_number = fields.Integer(required=True)
    column = fields.String(required=True, metadata={"description": "The heading in the file"})
    code = fields.String(required=True)
    value = fields.String(required=True)
    explanation = fields.String(required=True, metadata={"description": "In the user's words"})


class ImportFailureSchema(ApiSchema):
    code = fields.String(required=True)
    details = fields.Dict(required=True)


class ImportSummarySchema(RecordSchema):
    status = Choice(ImportStatus, required=True)
    file_name = fields.String(required=True)


class ImportSchema(ImportSummarySchema):
    """The counts are of what will be added or, once completed, of what was added."""

    failure = fields.Nested(ImportFailureSchema, required=True, allow_none=True)
    progress = fields.Float(required=True)
    default_landlord_id = fields.UUID(required=True, allow_none=True)
    sheet_name = fields.String(required=True, allow_none=True)
    columns = fields.Nested(ImportColumnSchema, many=True, required=True)
    field_options = fields.Nested(
        ImportFieldSchema,
        many=True,
        dump_only=True,
        dump_default=[{"value": column, "label": label} for column, label in LABELS.items()],
    )
    errors = fields.Nested(
        ImportProblemSchema, many=True, required=True, metadata={"description": "The first 500"}
    )
    error_count = fields.Integer(required=True)
    rejected_row_count = fields.Integer(required=True)
    property_count = fields.Integer(required=True)
    draft_count = fields.Integer(required=True)
    tenancy_count = fields.Integer(required=True)
    tenant_count = fields.Integer(required=True)
    landlord_count = fields.Integer(required=True)
    existing_property_count = fields.Integer(required=True)
    existing_tenancy_count = fields.Integer(required=True)
    invitable_tenant_count = fields.Integer(required=True)
    invitable_landlord_count = fields.Integer(required=True)
    tenants_invited_at = fields.DateTime(required=True, allow_none=True)
    landlords_invited_at = fields.DateTime(required=True, allow_none=True)
