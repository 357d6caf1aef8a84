from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from fanlight.core.access import Role
from fanlight.core.schemas import ApiSchema, Choice, PageQuerySchema, Text
from fanlight.messaging.models import ThreadContextType
from fanlight.messaging.rules import MAX_BODY_LENGTH


class MessagePreviewSchema(ApiSchema):
    body = fields.String(required=True)
    sender_id = fields.UUID(required=True)
    sender_name = fields.String(required=True)
    sent_at = fields.DateTime(required=True)


class ThreadSchema(ApiSchema):
    id = fields.UUID(required=True)
    context_type = Choice(ThreadContextType, required=True)
    context_id = fields.UUID(attribute="id", required=True, dump_only=True)
    property_id = fields.UUID(required=True)
    member_ids = fields.List(fields.UUID(), required=True)
    address1 = fields.String(required=True)
    room_name = fields.String(required=True, allow_none=True)
    subject = fields.String(required=True, allow_none=True)
    manager_name = fields.String(required=True, allow_none=True)
    supplier_name = fields.String(required=True, allow_none=True)
    tenant_names = fields.List(fields.String(), required=True)
    is_closed = fields.Boolean(
        required=True, metadata={"description": "The tenancy has ended, so its tenants have left"}
    )
    last_message = fields.Nested(MessagePreviewSchema, required=True, allow_none=True)
    unread_count = fields.Integer(required=True)


class ThreadMemberSchema(ApiSchema):
    id = fields.UUID(attribute="user_id", required=True)
    name = fields.String(required=True)
    role = Choice(Role, required=True)


class ThreadDetailSchema(ThreadSchema):
    members = fields.Nested(ThreadMemberSchema, many=True, required=True)


class ThreadQuerySchema(PageQuerySchema):
    property_id = fields.UUID()
    context_type = Choice(ThreadContextType)
    has_messages = fields.Boolean()
    is_unread = fields.Boolean()
    search = Text(120, min_length=0)


class ThreadReadSchema(ApiSchema):
    message_id = fields.UUID(required=True)


class MessageAttachmentSchema(ApiSchema):
    name = fields.String(required=True)
    mime = fields.String(required=True)


class MessageSchema(ApiSchema):
    id = fields.UUID(required=True)
    thread_id = fields.UUID(required=True)
    sequence_number = fields.Integer(required=True)
    sender_id = fields.UUID(required=True)
    sender_name = fields.String(attribute="sender.name", required=True)
    sender_role = Choice(Role, required=True)
    body = fields.String(required=True)
    attachment_file_id = fields.UUID(required=True, allow_none=True)
    attachment = fields.Nested(MessageAttachmentSchema, required=True, allow_none=True)
    client_id = fields.UUID(required=True, allow_none=True)
    sent_at = fields.DateTime(attribute="created_at", required=True)


class MessageCreateSchema(ApiSchema):
    body = Text(MAX_BODY_LENGTH, min_length=0, is_multiline=True, load_default="")
    attachment_file_id = fields.UUID(load_default=None)
    client_id = fields.UUID(load_default=None)

    @validates_schema
    def require_content(self, values: dict[str, Any], **_: Any) -> None:
        if not values["body"] and values["attachment_file_id"] is None:
            raise ValidationError("Must not be empty unless attachmentFileId is set.", "body")


class MessageQuerySchema(PageQuerySchema):
    after = fields.UUID(metadata={"description": "Return the later messages, oldest first"})
