from marshmallow import fields, validate

from fanlight.accounts.models import InviteStatus
from fanlight.core.schemas import (
    MAX_NAME_LENGTH,
    AddressSchema,
    ApiSchema,
    CalendarDate,
    Choice,
    Email,
    PageQuerySchema,
    Pence,
    RecordSchema,
    Text,
)
from fanlight.properties.models import Nation
from fanlight.tenancies.models import EndReason, RentPeriod, TenancyStatus

MAX_TENANT_COUNT = 12
MAX_ROOM_NAME_LENGTH = 60


class TenantCorrectionSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH)
    email = Email(allow_none=True)
    phone = Text(30, allow_none=True)


class TenantInputSchema(TenantCorrectionSchema):
    name = Text(MAX_NAME_LENGTH, required=True)


class TenancyCorrectionSchema(ApiSchema):
    start_date = CalendarDate()
    period_start_date = CalendarDate(allow_none=True)
    rent_pence = Pence(1)
    rent_period = Choice(RentPeriod)
    deposit_pence = Pence()
    allows_email_service = fields.Boolean()


class TenancyUpdateSchema(TenancyCorrectionSchema):
    tenants = fields.List(
        fields.Nested(TenantInputSchema), validate=validate.Length(1, MAX_TENANT_COUNT)
    )
    room_name = Text(MAX_ROOM_NAME_LENGTH, allow_none=True)


class TenancyCreateSchema(TenancyUpdateSchema):
    property_id = fields.UUID(required=True)
    tenants = fields.List(
        fields.Nested(TenantInputSchema),
        required=True,
        validate=validate.Length(1, MAX_TENANT_COUNT),
    )
    start_date = CalendarDate(required=True)
    rent_pence = Pence(1, required=True)
    rent_period = Choice(RentPeriod, required=True)
    deposit_pence = Pence(required=True)
    is_already_signed = fields.Boolean(load_default=False)
    first_rent_increase_date = CalendarDate(allow_none=True)
    last_rent_increase_date = CalendarDate(allow_none=True)
    agreement_file_id = fields.UUID(allow_none=True)


class SuccessorCreateSchema(ApiSchema):
    start_date = CalendarDate(required=True)
    leaving_tenant_ids = fields.List(fields.UUID(), load_default=list)
    new_tenants = fields.List(
        fields.Nested(TenantInputSchema),
        load_default=list,
        validate=validate.Length(max=MAX_TENANT_COUNT),
    )
    deposit_pence = Pence()


class AgreementFileSchema(ApiSchema):
    file_id = fields.UUID(required=True)


class TenantNoticeSchema(ApiSchema):
    end_date = CalendarDate(required=True)


class TenancyEndSchema(TenantNoticeSchema):
    reason = Choice(EndReason, load_default=None)


class TenancyListQuerySchema(PageQuerySchema):
    property_id = fields.UUID()
    status = Choice(TenancyStatus)
    search = Text(100, min_length=0)


class DepositCapQuerySchema(ApiSchema):
    nation = Choice(Nation, required=True)
    rent_pence = Pence(1, strict=False, required=True)
    rent_period = Choice(RentPeriod, required=True)
    is_already_signed = fields.Boolean(load_default=False)


class DepositCapSchema(ApiSchema):
    cap_pence = fields.Integer(
        required=True, allow_none=True, metadata={"description": "Null if there is no cap"}
    )


class TenancyBaseSchema(RecordSchema):
    property_id = fields.UUID(required=True)
    status = Choice(TenancyStatus, required=True)
    room_name = fields.String(required=True, allow_none=True)
    tenant_ids = fields.List(fields.UUID(), required=True)
    start_date = fields.Date(required=True)
    end_date = fields.Date(required=True, allow_none=True)
    rent_pence = fields.Integer(required=True)
    rent_period = Choice(RentPeriod, required=True)
    deposit_pence = fields.Integer(required=True)
    last_rent_increase_date = fields.Date(required=True, allow_none=True)
    signed_at = fields.DateTime(required=True, allow_none=True)


class TenancySummarySchema(TenancyBaseSchema):
    address1 = fields.String(required=True)
    tenant_names = fields.List(fields.String(), required=True)


class TenantSchema(ApiSchema):
    """`email`, `phone` and `inviteStatus` are null in a joint tenant's view of another."""

    id = fields.UUID(required=True)
    name = fields.String(required=True)
    has_account = fields.Boolean(required=True)
    email = fields.String(required=True, allow_none=True)
    phone = fields.String(required=True, allow_none=True)
    invite_status = Choice(InviteStatus, required=True, allow_none=True)
    erased_at = fields.DateTime(required=True, allow_none=True)


class TenancySchema(TenancyBaseSchema):
    address = fields.Nested(AddressSchema, required=True)
    nation = Choice(Nation, required=True)
    tenants = fields.Nested(TenantSchema, many=True, required=True)
    landlord_name = fields.String(required=True, allow_none=True)
    agency_name = fields.String(required=True, allow_none=True)
    is_assured = fields.Boolean(required=True)
    is_already_signed = fields.Boolean(required=True)
    allows_email_service = fields.Boolean(required=True)
    agreement_file_id = fields.UUID(required=True, allow_none=True)
    period_start_date = fields.Date(required=True)
    next_rent_date = fields.Date(required=True, allow_none=True)
    first_rent_increase_date = fields.Date(required=True, allow_none=True)
    end_reason = Choice(EndReason, required=True, allow_none=True)
    notice_given_at = fields.DateTime(required=True, allow_none=True)
    notice_end_date = fields.Date(required=True, allow_none=True)
    earliest_end_date = fields.Date(
        required=True,
        allow_none=True,
        metadata={"description": "Of a tenant's notice given today. Null if none can be given"},
    )
    predecessor_id = fields.UUID(required=True, allow_none=True)
    successor_id = fields.UUID(required=True, allow_none=True)
