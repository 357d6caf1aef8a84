from marshmallow import fields, validate

from fanlight.accounts.models import Agency
from fanlight.accounts.schemas import MAX_PHONE_LENGTH
from fanlight.core.access import AGENT_ROLES, Role
from fanlight.core.schemas import MAX_NAME_LENGTH, AddressSchema, ApiSchema, Choice, Text

MAX_FOOTER_LENGTH = 300


class AgencyUpdateSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH)
    address = fields.Nested(AddressSchema, allow_none=True)
    out_of_hours_phone = Text(MAX_PHONE_LENGTH, allow_none=True)
    report_footer = Text(MAX_FOOTER_LENGTH, min_length=0)
    logo_file_id = fields.UUID(allow_none=True)


class AgencySchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    address = fields.Nested(AddressSchema, required=True, allow_none=True)
    out_of_hours_phone = fields.String(required=True, allow_none=True)
    report_footer = fields.String(required=True)
    logo_file_id = fields.UUID(required=True, allow_none=True)
    logo_url = fields.Method(
        "get_logo_url", required=True, allow_none=True, metadata={"type": "string"}
    )
    created_by = fields.UUID(required=True)

    def get_logo_url(self, agency: Agency) -> str | None:
        return f"/files/{agency.logo_file_id}" if agency.logo_file_id else None


class StaffMemberUpdateSchema(ApiSchema):
    role = Choice(Role, required=True, validate=validate.OneOf(AGENT_ROLES))


class StaffMemberSchema(ApiSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True, attribute="id", dump_only=True)
    name = fields.String(required=True)
    email = fields.String(required=True)
    role = Choice(Role, required=True)
    joined_at = fields.DateTime(required=True)
