"""The JSON form of the terms: in requests, and in a version's stored snapshot."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates, validates_schema

from fanlight.agreements.terms import Bill, BillCharge, BillType, Options, Tenant, Terms
from fanlight.core.schemas import MAX_NAME_LENGTH, AddressSchema, ApiSchema, Choice, Pence, Text
from fanlight.tenancies.models import RentPeriod

MAX_CLAUSE_COUNT = 30
MAX_CLAUSE_LENGTH = 2000
MAX_JOINT_LANDLORD_COUNT = 5


class AgreementBillSchema(ApiSchema):
    type = Choice(BillType, required=True)
    charge = Choice(BillCharge, required=True)
    amount_pence = Pence(minimum=1, allow_none=True)

    @validates_schema
    def check_amount(self, bill: dict[str, Any], **_kwargs: Any) -> None:
        if bill["charge"] is BillCharge.INCLUDED and bill.get("amount_pence") is not None:
            raise ValidationError("Must be null when `charge` is included.", "amountPence")

    @post_load
    def create_bill(self, values: dict[str, Any], **_kwargs: Any) -> Bill:
        return Bill(**values)


class AgreementOptionsSchema(ApiSchema):
    uploaded_file_id = fields.UUID(allow_none=True)
    bills = fields.List(fields.Nested(AgreementBillSchema))
    extra_clauses = fields.List(
        Text(MAX_CLAUSE_LENGTH, is_multiline=True), validate=validate.Length(max=MAX_CLAUSE_COUNT)
    )
    joint_landlord_names = fields.List(
        Text(MAX_NAME_LENGTH), validate=validate.Length(max=MAX_JOINT_LANDLORD_COUNT)
    )
    support_description = Text(MAX_CLAUSE_LENGTH, is_multiline=True, allow_none=True)
    service_address = fields.Nested(AddressSchema, allow_none=True)

    @validates("bills")
    def check_bill_types(self, bills: list[Any], **_kwargs: Any) -> None:
        # An element that failed its own validation is still a dictionary.
        bill_types = [bill.type for bill in bills if isinstance(bill, Bill)]
        if len(set(bill_types)) < len(bill_types):
            raise ValidationError("Must not repeat a `type`.")


class TenantSnapshotSchema(ApiSchema):
    contact_id = fields.UUID(required=True)
    name = fields.String(required=True)
    email = fields.String(required=True, allow_none=True)

    @post_load
    def create_tenant(self, values: dict[str, Any], **_kwargs: Any) -> Tenant:
        return Tenant(**values)


class AgreementKeyTermsSchema(ApiSchema):
    property_address = fields.String(required=True)
    room_name = fields.String(required=True, allow_none=True)
    start_date = fields.Date(required=True)
    rent_pence = fields.Integer(required=True)
    rent_period = Choice(RentPeriod, required=True)
    deposit_pence = fields.Integer(required=True)
    options = fields.Nested(AgreementOptionsSchema, required=True)


class TermsSnapshotSchema(AgreementKeyTermsSchema):
    landlord_id = fields.UUID(required=True)
    landlord_name = fields.String(required=True)
    tenants = fields.List(fields.Nested(TenantSnapshotSchema), required=True)
    agency_name = fields.String(required=True, allow_none=True)
    service_address = fields.String(required=True, allow_none=True)
    has_gas = fields.Boolean(required=True)
    period_start_date = fields.Date(required=True)

    @post_load
    def create_terms(self, values: dict[str, Any], **_kwargs: Any) -> Terms:
        return Terms(**{**values, "options": Options(**values["options"])})


TERMS_SNAPSHOT_SCHEMA = TermsSnapshotSchema()
