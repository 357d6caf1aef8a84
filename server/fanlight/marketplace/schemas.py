import re
from typing import Any

from marshmallow import ValidationError, fields, validate

from fanlight.accounts.schemas import MAX_PHONE_LENGTH
from fanlight.core.audit import AuditEventSchema
from fanlight.core.schemas import (
    MAX_NAME_LENGTH,
    AddressSchema,
    ApiSchema,
    CalendarDate,
    Choice,
    PageQuerySchema,
    Pence,
    RecordSchema,
    Text,
)
from fanlight.marketplace.models import OrderStatus, ServiceType
from fanlight.marketplace.rules import OrderAction
from fanlight.properties.models import EpcRating, PropertyType

MAX_COVERAGE_AREA_COUNT = 130
MAX_DELIVERABLE_COUNT = 10
MAX_DESCRIPTION_LENGTH = 200
MAX_NOTE_LENGTH = 1000
POSTCODE_AREA_PATTERN = re.compile(r"[A-Za-z]{1,2}")


class PostcodeArea(Text):
    def __init__(self) -> None:
        super().__init__(2, metadata={"examples": ["LS"]})

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        area = super()._deserialize(value, attr, data, **kwargs)
        if not POSTCODE_AREA_PATTERN.fullmatch(area):
            raise ValidationError("Not a postcode area, which is one or two letters.")
        return area.upper()


class SupplierUpdateSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH)
    coverage_areas = fields.List(
        PostcodeArea(), validate=validate.Length(max=MAX_COVERAGE_AREA_COUNT)
    )
    registration_number = Text(60, allow_none=True)


class SupplierSchema(RecordSchema):
    name = fields.String(required=True)
    coverage_areas = fields.List(fields.String(), required=True)
    registration_number = fields.String(required=True, allow_none=True)
    service_types = fields.List(Choice(ServiceType), required=True)
    approved = fields.Boolean(required=True, metadata={"description": "For every portfolio."})


class SupplierQuerySchema(PageQuerySchema):
    search = Text(MAX_NAME_LENGTH, min_length=0, metadata={"description": "The supplier's name."})


class OfferingQuerySchema(SupplierQuerySchema):
    property_id = fields.UUID()
    service_type = Choice(ServiceType)


class OfferingUpdateSchema(ApiSchema):
    service_type = Choice(ServiceType)
    price_pence = Pence(1)
    description = Text(MAX_DESCRIPTION_LENGTH, allow_none=True)
    is_active = fields.Boolean()


class OfferingCreateSchema(OfferingUpdateSchema):
    service_type = Choice(ServiceType, required=True)
    price_pence = Pence(1, required=True)


class OfferingSchema(RecordSchema):
    supplier_id = fields.UUID(required=True)
    supplier_name = fields.String(required=True, attribute="supplier.name")
    registration_number = fields.String(
        required=True, allow_none=True, attribute="supplier.registration_number"
    )
    coverage_areas = fields.List(
        fields.String(), required=True, attribute="supplier.coverage_areas"
    )
    service_type = Choice(ServiceType, required=True)
    price_pence = fields.Integer(required=True)
    description = fields.String(required=True, allow_none=True)
    is_active = fields.Boolean(required=True)


class OrderQuerySchema(PageQuerySchema):
    property_id = fields.UUID()
    service_type = Choice(ServiceType)
    status = fields.List(Choice(OrderStatus))
    search = Text(200, min_length=0)


class OrderCreateSchema(ApiSchema):
    property_id = fields.UUID(required=True)
    offering_id = fields.UUID(required=True)
    requested_date = CalendarDate(required=True)
    notes = Text(MAX_NOTE_LENGTH, min_length=0, is_multiline=True, load_default=None)
    access_contact_name = Text(MAX_NAME_LENGTH, load_default=None)
    access_contact_phone = Text(MAX_PHONE_LENGTH, load_default=None)
    expected_price_pence = Pence(
        load_default=None, metadata={"description": "The price shown. Any other is 409."}
    )


class OrderActionSchema(ApiSchema):
    note = Text(MAX_NOTE_LENGTH, min_length=0, is_multiline=True, load_default=None)


class OrderProposalSchema(OrderActionSchema):
    proposed_date = CalendarDate(required=True)


class OrderProposalAcceptanceSchema(OrderActionSchema):
    proposed_date = CalendarDate(
        load_default=None, metadata={"description": "The date shown. Any other is 409."}
    )


class OrderCompletionSchema(OrderActionSchema):
    deliverable_file_ids = fields.List(
        fields.UUID(),
        required=True,
        validate=validate.Length(min=1, max=MAX_DELIVERABLE_COUNT),
        metadata={"description": "For a certificate service, the certificate comes first."},
    )
    issue_date = CalendarDate(
        load_default=None, metadata={"description": "By default the visit's date, at most today."}
    )
    expiry_date = CalendarDate(
        load_default=None, metadata={"description": "By default, from `issueDate`."}
    )
    epc_rating = Choice(EpcRating, load_default=None)
    has_failed = fields.Boolean(load_default=False)


class VisitSchema(RecordSchema):
    """What a tenant knows of an accepted order."""

    address1 = fields.String(required=True)
    service_type = Choice(ServiceType, required=True)
    supplier_name = fields.String(required=True)
    requested_date = fields.Date(required=True)


class OrderSummarySchema(VisitSchema):
    property_id = fields.UUID(required=True)
    postcode = fields.String(required=True)
    offering_id = fields.UUID(required=True)
    supplier_id = fields.UUID(required=True)
    ordered_by = fields.UUID(required=True)
    price_pence = fields.Integer(required=True)
    status = Choice(OrderStatus, required=True)
    proposed_date = fields.Date(required=True, allow_none=True)
    notes = fields.String(required=True)
    deliverable_file_ids = fields.List(fields.UUID(), required=True)
    is_visit_missed = fields.Boolean(required=True)
    has_failed = fields.Boolean(required=True)


class OrderSchema(OrderSummarySchema):
    address = fields.Nested(AddressSchema, required=True)
    property_type = Choice(PropertyType, required=True, allow_none=True)
    bedrooms = fields.Integer(required=True, allow_none=True)
    customer_name = fields.String(required=True)
    registration_number = fields.String(required=True, allow_none=True)
    description = fields.String(required=True, allow_none=True)
    status_note = fields.String(required=True, allow_none=True)
    access_contact_name = fields.String(required=True, allow_none=True)
    access_contact_phone = fields.String(required=True, allow_none=True)
    no_access_dates = fields.List(fields.Date(), required=True)
    expiry_date = fields.Date(required=True, allow_none=True)
    timeline = fields.Nested(AuditEventSchema, many=True, required=True)
    allowed_actions = fields.List(Choice(OrderAction), required=True)
