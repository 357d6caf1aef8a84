from marshmallow import fields

from fanlight.core.schemas import ApiSchema, Choice, PageQuerySchema, RecordSchema
from fanlight.notifications.models import NotificationCategory


class NotificationSchema(RecordSchema):
    user_id = fields.UUID(required=True)
    membership_id = fields.UUID(required=True)
    category = Choice(NotificationCategory, required=True)
    kind = fields.String(required=True)
    ref_id = fields.UUID(required=True)
    property_id = fields.UUID(required=True, allow_none=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    path = fields.String(required=True)
    is_urgent = fields.Boolean(required=True)
    should_push = fields.Boolean(required=True)
    read_at = fields.DateTime(required=True, allow_none=True)


class NotificationQuerySchema(PageQuerySchema):
    property_id = fields.UUID()
    is_unread = fields.Boolean()


class UnreadCountSchema(ApiSchema):
    unread_count = fields.Integer(required=True, metadata={"description": "At most 100"})


class NotificationPreferenceSchema(ApiSchema):
    category = Choice(NotificationCategory, required=True)
    is_push_enabled = fields.Boolean(required=True)
    is_email_enabled = fields.Boolean(required=True)


class NotificationPreferenceUpdateSchema(ApiSchema):
    category = Choice(NotificationCategory, required=True)
    is_push_enabled = fields.Boolean()
    is_email_enabled = fields.Boolean()
