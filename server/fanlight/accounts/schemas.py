from marshmallow import fields, validate

from fanlight.accounts.invites import get_invite_status
from fanlight.accounts.models import Invite, InviteStatus
from fanlight.accounts.queries import get_inviter_name
from fanlight.core.access import Role
from fanlight.core.schemas import (
    MAX_NAME_LENGTH,
    AddressSchema,
    ApiSchema,
    Choice,
    Email,
    PageQuerySchema,
    RecordSchema,
    Text,
)

MAX_PHONE_LENGTH = 30


class CodeRequestSchema(ApiSchema):
    email = Email(required=True)


class RegistrationSchema(ApiSchema):
    role = Choice(Role, required=True, validate=validate.OneOf([Role.LANDLORD, Role.AGENT_ADMIN]))
    agency_name = Text(MAX_NAME_LENGTH)


class VerificationSchema(RegistrationSchema):
    email = Email(required=True)
    code = Text(6, min_length=6, required=True)
    name = Text(MAX_NAME_LENGTH)
    role = Choice(Role, validate=validate.OneOf([Role.LANDLORD, Role.AGENT_ADMIN]))


class MembershipSchema(ApiSchema):
    id = fields.UUID(required=True)
    role = Choice(Role, required=True)
    agency_name = fields.String(required=True, allow_none=True)
    supplier_name = fields.String(required=True, allow_none=True)


class UserUpdateSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH)
    phone = Text(MAX_PHONE_LENGTH, allow_none=True)
    address = fields.Nested(AddressSchema)
    push_token = Text(500, allow_none=True)


class UserSchema(ApiSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    name = fields.String(required=True)
    phone = fields.String(required=True, allow_none=True)
    address = fields.Nested(AddressSchema, required=True, allow_none=True)
    push_token = fields.String(required=True, allow_none=True)
    deletion_requested_at = fields.DateTime(required=True, allow_none=True)
    membership_id = fields.UUID(required=True, allow_none=True)
    role = Choice(Role, required=True, allow_none=True)
    agency_id = fields.UUID(required=True, allow_none=True)
    agency_name = fields.String(required=True, allow_none=True)
    supplier_id = fields.UUID(required=True, allow_none=True)
    supplier_name = fields.String(required=True, allow_none=True)
    contact_id = fields.UUID(required=True, allow_none=True)
    memberships = fields.Nested(MembershipSchema, many=True, required=True)
    # The agency that removed a user who now has no membership.
    former_agency_name = fields.String(required=True, allow_none=True)


class SessionSchema(ApiSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)


class InviteCreateSchema(ApiSchema):
    email = Email(required=True)
    role = Choice(Role, required=True)
    contact_id = fields.UUID()
    supplier_name = Text(MAX_NAME_LENGTH)


class InviteQuerySchema(PageQuerySchema):
    role = fields.List(Choice(Role))
    status = Choice(InviteStatus, metadata={"description": "By default, pending and expired"})


class InviteStatusField(Choice):
    def get_value(self, obj: Invite, *_args: object, **_kwargs: object) -> InviteStatus:
        return get_invite_status(obj)


class InviteSchema(RecordSchema):
    email = fields.String(required=True)
    role = Choice(Role, required=True)
    status = InviteStatusField(InviteStatus, required=True)
    expires_at = fields.DateTime(required=True)
    agency_id = fields.UUID(required=True, allow_none=True)
    contact_id = fields.UUID(required=True, allow_none=True)
    tenancy_id = fields.UUID(required=True, allow_none=True)
    supplier_name = fields.String(required=True, allow_none=True)


class InvitePreviewSchema(ApiSchema):
    email = fields.String(required=True)
    role = Choice(Role, required=True)
    status = InviteStatusField(InviteStatus, required=True)
    inviter_name = fields.Function(get_inviter_name, metadata={"type": "string"})
    property_address = fields.String(required=True, allow_none=True)


class ContactCreateSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH, required=True)
    email = Email(allow_none=True)
    phone = Text(MAX_PHONE_LENGTH, allow_none=True)
    address = fields.Nested(AddressSchema, allow_none=True)


class ContactUpdateSchema(ContactCreateSchema):
    name = Text(MAX_NAME_LENGTH)


class ContactQuerySchema(PageQuerySchema):
    search = Text(100, min_length=0)


class ContactSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    email = fields.String(required=True, allow_none=True)
    phone = fields.String(required=True, allow_none=True)
    address = fields.Nested(AddressSchema, required=True, allow_none=True)
    user_id = fields.UUID(required=True, allow_none=True)
    erased_at = fields.DateTime(required=True, allow_none=True)
