from typing import Any

from marshmallow import fields, post_load

from fanlight.core.access import Role
from fanlight.core.audit import AuditEventSchema
from fanlight.core.schemas import (
    MAX_NAME_LENGTH,
    AddressSchema,
    ApiSchema,
    CalendarDate,
    Choice,
    PageQuerySchema,
    RecordSchema,
    Text,
)
from fanlight.maintenance.models import (
    MAX_PHOTO_COUNT,
    MaintenanceCategory,
    MaintenanceStatus,
    Urgency,
)
from fanlight.maintenance.rules import MaintenanceAction

MAX_TEXT_LENGTH = 4000


class MaintenanceListQuerySchema(PageQuerySchema):
    property_id = fields.UUID()
    status = fields.List(Choice(MaintenanceStatus))
    urgency = fields.List(Choice(Urgency))
    is_assigned_to_me = fields.Boolean(load_default=False)
    search = Text(200, min_length=0)


class MaintenanceShareSchema(ApiSchema):
    tenancy_id = fields.UUID(load_default=None)
    is_shared_with_all_tenancies = fields.Boolean(load_default=False)


class MaintenanceCreateSchema(MaintenanceShareSchema):
    id = fields.UUID()
    property_id = fields.UUID(required=True)
    is_managers_only = fields.Boolean(load_default=False)
    category = Choice(MaintenanceCategory, required=True)
    urgency = Choice(Urgency, required=True)
    description = Text(MAX_TEXT_LENGTH, is_multiline=True, required=True)
    photo_file_ids = fields.List(
        fields.UUID(), load_default=list, metadata={"maxItems": MAX_PHOTO_COUNT}
    )
    allows_key_access = fields.Boolean()
    access_notes = Text(500, is_multiline=True, allow_none=True)

    @post_load
    def remove_repeated_photos(self, body: dict[str, Any], **_: Any) -> dict[str, Any]:
        return body | {"photo_file_ids": list(dict.fromkeys(body["photo_file_ids"]))}


class MaintenanceUpdateSchema(ApiSchema):
    category = Choice(MaintenanceCategory)
    urgency = Choice(Urgency)
    assignee_id = fields.UUID(allow_none=True, metadata={"description": "A membership id."})
    contractor_name = Text(MAX_NAME_LENGTH, allow_none=True)
    contractor_phone = Text(30, allow_none=True)
    visit_date = CalendarDate(allow_none=True)


class MaintenanceActionSchema(ApiSchema):
    note = Text(MAX_TEXT_LENGTH, min_length=0, is_multiline=True, load_default=None)


class MaintenanceCommentCreateSchema(ApiSchema):
    id = fields.UUID()
    body = Text(MAX_TEXT_LENGTH, is_multiline=True, required=True)
    is_internal = fields.Boolean(load_default=False)


class MaintenanceCommentSchema(RecordSchema):
    author_id = fields.UUID(required=True)
    author_name = fields.String(required=True)
    body = fields.String(required=True)
    is_internal = fields.Boolean(required=True)


class MaintenanceSummarySchema(RecordSchema):
    property_id = fields.UUID(required=True)
    address1 = fields.String(required=True)
    reported_by = fields.UUID(required=True)
    category = Choice(MaintenanceCategory, required=True)
    urgency = Choice(Urgency, required=True)
    status = Choice(MaintenanceStatus, required=True)
    description = fields.String(required=True)
    photo_file_ids = fields.List(fields.UUID(), required=True)
    visit_date = fields.Date(required=True, allow_none=True)


class MaintenanceTenancySchema(ApiSchema):
    id = fields.UUID(required=True)
    room_name = fields.String(required=True, allow_none=True)


class MaintenanceRequestSchema(MaintenanceSummarySchema):
    address = fields.Nested(AddressSchema, required=True)
    tenancy_id = fields.UUID(required=True, allow_none=True)
    tenancies = fields.Nested(MaintenanceTenancySchema, many=True, required=True)
    reporter_name = fields.String(required=True)
    reporter_phone = fields.String(required=True, allow_none=True)
    allows_key_access = fields.Boolean(required=True)
    access_notes = fields.String(required=True, allow_none=True)
    assignee_id = fields.UUID(required=True, allow_none=True)
    assignee_name = fields.String(required=True, allow_none=True)
    contractor_name = fields.String(required=True, allow_none=True)
    contractor_phone = fields.String(required=True, allow_none=True)
    timeline = fields.Nested(AuditEventSchema, many=True, required=True)
    comments = fields.Nested(MaintenanceCommentSchema, many=True, required=True)
    can_comment = fields.Boolean(required=True)
    allowed_actions = fields.List(Choice(MaintenanceAction), required=True)


class MaintenanceAssigneeSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    role = Choice(Role, required=True)


class MaintenanceHomeSchema(ApiSchema):
    property_id = fields.UUID(required=True)
    tenancy_id = fields.UUID(required=True)
    address1 = fields.String(required=True)
    room_name = fields.String(required=True, allow_none=True)
    manager_name = fields.String(required=True, allow_none=True)
    emergency_phone = fields.String(required=True, allow_none=True)
