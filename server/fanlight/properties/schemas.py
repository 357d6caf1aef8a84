from enum import StrEnum

from marshmallow import fields

from fanlight.accounts.schemas import ContactSchema
from fanlight.core.schemas import (
    AddressSchema,
    ApiSchema,
    BoundedInteger,
    CalendarDate,
    Choice,
    PageQuerySchema,
    RecordSchema,
    Text,
)
from fanlight.properties.models import (
    MAX_BEDROOM_COUNT,
    WIZARD_STEP_COUNT,
    EpcRating,
    Nation,
    PropertyStatus,
    PropertyType,
)
from fanlight.properties.rules import CertificateStatus


class PropertyFilter(StrEnum):
    LET = "let"
    VACANT = "vacant"
    NEEDS_ATTENTION = "needsAttention"


class PropertySummarySchema(ApiSchema):
    id = fields.UUID(required=True)
    status = Choice(PropertyStatus, required=True)
    wizard_step = fields.Integer(required=True)
    address1 = fields.String(required=True)
    address2 = fields.String(required=True, allow_none=True)
    town = fields.String(required=True)
    postcode = fields.String(required=True)
    type = Choice(PropertyType, required=True, allow_none=True)
    bedrooms = fields.Integer(required=True, allow_none=True)
    is_hmo = fields.Boolean(required=True)
    cover_file_id = fields.UUID(required=True, allow_none=True)
    gas_safety_expiry = fields.Date(required=True, allow_none=True)
    epc_expiry = fields.Date(required=True, allow_none=True)
    eicr_expiry = fields.Date(required=True, allow_none=True)
    agency_id = fields.UUID(required=True, allow_none=True)
    landlord_id = fields.UUID(required=True, allow_none=True)
    gas_safety_status = Choice(CertificateStatus, required=True)
    epc_status = Choice(CertificateStatus, required=True)
    eicr_status = Choice(CertificateStatus, required=True)
    # The totals and the tenants of the active tenancies.
    monthly_rent_pence = fields.Integer(required=True)
    weekly_rent_pence = fields.Integer(required=True)
    tenant_names = fields.List(fields.String(), required=True)
    has_upcoming_tenancy = fields.Boolean(required=True)


class PropertySchema(PropertySummarySchema, RecordSchema):
    nation = Choice(Nation, required=True)
    has_gas = fields.Boolean(required=True)
    epc_rating = Choice(EpcRating, required=True, allow_none=True)
    hmo_licence_expiry = fields.Date(required=True, allow_none=True)
    agency_name = fields.String(required=True, allow_none=True)
    landlord = fields.Nested(ContactSchema, required=True, allow_none=True)
    can_change_landlord = fields.Boolean(required=True)


class PropertyCreateSchema(AddressSchema):
    nation = Choice(Nation, metadata={"description": "Required in a border district"})


class PropertyUpdateSchema(PropertyCreateSchema):
    """Loaded with `partial=True`."""

    type = Choice(PropertyType)
    bedrooms = BoundedInteger(0, MAX_BEDROOM_COUNT)
    is_hmo = fields.Boolean()
    has_gas = fields.Boolean()
    gas_safety_expiry = CalendarDate(allow_none=True)
    epc_expiry = CalendarDate(allow_none=True)
    eicr_expiry = CalendarDate(allow_none=True)
    epc_rating = Choice(EpcRating, allow_none=True)
    hmo_licence_expiry = CalendarDate(allow_none=True)
    landlord_id = fields.UUID()
    cover_file_id = fields.UUID(allow_none=True)
    wizard_step = BoundedInteger(1, WIZARD_STEP_COUNT)


class PropertyListQuerySchema(PageQuerySchema):
    status = Choice(PropertyStatus, metadata={"description": "By default, all but archived"})
    filter = Choice(PropertyFilter, metadata={"description": "Selects among active properties"})
    landlord_id = fields.UUID()
    search = Text(100, min_length=0)
