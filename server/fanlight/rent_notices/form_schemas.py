"""The JSON representation of a `Form`."""

from typing import Any

from marshmallow import fields, post_load

from fanlight.core.schemas import ApiSchema, Choice, Pence
from fanlight.rent_notices.form import Charge, ChargeType, Form, Party, ServiceMethod
from fanlight.tenancies.models import RentPeriod


class RentNoticeChargeSchema(ApiSchema):
    type = Choice(ChargeType, required=True)
    existing_pence = Pence(load_default=0)
    proposed_pence = Pence(load_default=0)

    @post_load
    def create_charge(self, values: dict[str, Any], **_kwargs: Any) -> Charge:
        return Charge(**values)


class FormPartySchema(ApiSchema):
    name = fields.String()
    contact_id = fields.UUID(allow_none=True)
    address = fields.Dict(allow_none=True)
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)

    @post_load
    def create_party(self, values: dict[str, Any], **_kwargs: Any) -> Party:
        return Party(**values)


class FormSnapshotSchema(ApiSchema):
    tenants = fields.List(fields.Nested(FormPartySchema))
    premises = fields.Dict()
    room_name = fields.String(allow_none=True)
    landlord = fields.Nested(FormPartySchema)
    joint_landlord_names = fields.List(fields.String())
    agent = fields.Nested(FormPartySchema, allow_none=True)
    rent_period = Choice(RentPeriod)
    current_rent_pence = fields.Integer()
    tenancy_start_date = fields.Date()
    last_increase_date = fields.Date(allow_none=True)
    first_increase_date = fields.Date(allow_none=True)
    proposed_rent_pence = fields.Integer()
    effective_date = fields.Date()
    charges = fields.List(fields.Nested(RentNoticeChargeSchema))
    service_method = Choice(ServiceMethod)
    served_date = fields.Date()
    is_signed_by_agent = fields.Boolean()
    signer = fields.Nested(FormPartySchema)
    signed_date = fields.Date()

    @post_load
    def create_form(self, values: dict[str, Any], **_kwargs: Any) -> Form:
        return Form(**values)


FORM_SNAPSHOT_SCHEMA = FormSnapshotSchema()
