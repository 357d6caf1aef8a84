from typing import Any

from marshmallow import fields, validate

from fanlight.core.access import MANAGER_ROLES, Role
from fanlight.core.schemas import ApiSchema, Choice, PageQuerySchema, RecordSchema, Text
from fanlight.documents.models import MAX_TITLE_LENGTH, DocumentCategory

SHAREABLE_ROLES = [role.value for role in (*MANAGER_ROLES, Role.TENANT)]


def create_roles_field(**kwargs: Any) -> fields.List[str]:
    return fields.List(fields.String(validate=validate.OneOf(SHAREABLE_ROLES)), **kwargs)


class DocumentSchema(RecordSchema):
    property_id = fields.UUID(required=True)
    property_address1 = fields.String(required=True)
    file_id = fields.UUID(required=True)
    mime = fields.String(required=True)
    size_bytes = fields.Integer(required=True)
    title = fields.String(required=True)
    category = Choice(DocumentCategory, required=True)
    visible_to = create_roles_field(required=True)
    tenancy_ids = fields.List(fields.UUID(), required=True)
    tenancy_id = fields.Method(
        "get_only_tenancy_id",
        required=True,
        allow_none=True,
        metadata={"type": "string", "format": "uuid"},
    )
    first_opened_at = fields.DateTime(
        required=True,
        allow_none=True,
        metadata={"description": "For a tenant, by that tenant; for a manager, by any tenant"},
    )
    is_owned = fields.Boolean(required=True)
    is_protected = fields.Boolean(required=True)
    is_sharing_locked = fields.Boolean(required=True)

    def get_only_tenancy_id(self, document: dict[str, Any]) -> str | None:
        tenancy_ids = document["tenancy_ids"]
        return str(tenancy_ids[0]) if len(tenancy_ids) == 1 else None


class DocumentUpdateSchema(ApiSchema):
    title = Text(MAX_TITLE_LENGTH)
    category = Choice(DocumentCategory)
    visible_to = create_roles_field()
    tenancy_id = fields.UUID(allow_none=True)
    is_shared_with_all_tenancies = fields.Boolean()


class DocumentCreateSchema(DocumentUpdateSchema):
    property_id = fields.UUID(required=True)
    file_id = fields.UUID(required=True)
    title = Text(MAX_TITLE_LENGTH, required=True)
    category = Choice(DocumentCategory, required=True)


class DocumentListQuerySchema(PageQuerySchema):
    property_id = fields.UUID()
    category = Choice(DocumentCategory)
    search = Text(MAX_TITLE_LENGTH, min_length=0)
