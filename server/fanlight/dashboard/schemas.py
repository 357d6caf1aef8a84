from marshmallow import fields

from fanlight.core.schemas import ApiSchema, PageQuerySchema


class TaskQuerySchema(PageQuerySchema):
    property_id = fields.UUID()


class TaskSchema(ApiSchema):
    kind = fields.String(required=True)
    priority = fields.Integer(
        required=True,
        metadata={"description": "0 emergency, 1 overdue, 2 due soon, 3 waiting, 4 suggestion"},
    )
    ref_id = fields.UUID(required=True)
    property_id = fields.UUID(required=True, allow_none=True)
    property_address = fields.String(required=True, allow_none=True)
    due_date = fields.Date(required=True)


class DashboardSchema(ApiSchema):
    property_count = fields.Integer(required=True)
    draft_property_count = fields.Integer(required=True)
    compliant_property_count = fields.Integer(required=True)
    active_tenancy_count = fields.Integer(required=True)
    monthly_rent_roll_pence = fields.Integer(required=True)
    open_maintenance_count = fields.Integer(required=True)
    orders_awaiting_reply_count = fields.Integer(required=True)
    agreements_awaiting_signature_count = fields.Integer(required=True)
    tasks = fields.Nested(TaskSchema, many=True, required=True)
    has_more_tasks = fields.Boolean(required=True)
