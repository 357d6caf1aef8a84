from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates, validates_schema

from fanlight.core.schemas import (
    MAX_NAME_LENGTH,
    ApiSchema,
    CalendarDate,
    Choice,
    PageQuerySchema,
    Pence,
    Text,
)
from fanlight.core.signatures import SignatureSchema
from fanlight.rent_notices.form import Charge, Party, ServiceMethod
from fanlight.rent_notices.form_schemas import RentNoticeChargeSchema
from fanlight.rent_notices.models import Outcome, RentNoticeStatus
from fanlight.rent_notices.services.proposals import IncreaseHistory

MAX_NOTE_LENGTH = 1000
MAX_JOINT_LANDLORD_COUNT = 5
MAX_LEGAL_NAME_COUNT = 20


class IncreaseHistorySchema(ApiSchema):
    first_rent_increase_date = CalendarDate(required=True, allow_none=True)
    last_rent_increase_date = CalendarDate(required=True, allow_none=True)

    @post_load
    def create_history(self, values: dict[str, Any], **_kwargs: Any) -> IncreaseHistory:
        return IncreaseHistory(**values)


class LegalNameSchema(ApiSchema):
    contact_id = fields.UUID(required=True)
    name = Text(MAX_NAME_LENGTH, required=True)

    @post_load
    def create_party(self, values: dict[str, Any], **_kwargs: Any) -> Party:
        return Party(**values)


class RentNoticeProposalSchema(ApiSchema):
    tenancy_id = fields.UUID(required=True)
    proposed_rent_pence = Pence(required=True)
    effective_date = CalendarDate(required=True)
    service_method = Choice(ServiceMethod)
    served_date = CalendarDate(
        allow_none=True,
        metadata={"description": "When the tenants receive a paper notice. Ignored for email"},
    )
    increase_history = fields.Nested(
        IncreaseHistorySchema,
        allow_none=True,
        metadata={"description": "Confirms the increases of an already signed tenancy"},
    )
    charges = fields.List(fields.Nested(RentNoticeChargeSchema))
    legal_names = fields.List(
        fields.Nested(LegalNameSchema),
        validate=validate.Length(max=MAX_LEGAL_NAME_COUNT),
        metadata={"description": "The name of each party whose personal data has been erased"},
    )
    joint_landlord_names = fields.List(
        Text(MAX_NAME_LENGTH), validate=validate.Length(max=MAX_JOINT_LANDLORD_COUNT)
    )
    includes_landlord_contact_details = fields.Boolean()

    @validates("charges")
    def check_charge_types(self, charges: list[Any], **_kwargs: Any) -> None:
        # An element that failed its own validation is still a dictionary.
        charge_types = [charge.type for charge in charges if isinstance(charge, Charge)]
        if len(set(charge_types)) < len(charge_types):
            raise ValidationError("Must not repeat a `type`.")


class RentNoticeDraftSchema(RentNoticeProposalSchema):
    service_method = Choice(ServiceMethod, required=True)

    @validates_schema
    def check_served_date(self, body: dict[str, Any], **_kwargs: Any) -> None:
        if body["service_method"] is not ServiceMethod.EMAIL and not body.get("served_date"):
            raise ValidationError("Required unless `serviceMethod` is email.", "servedDate")


class RentNoticeCreateSchema(RentNoticeDraftSchema, SignatureSchema):
    pass


class RentNoticeListQuerySchema(PageQuerySchema):
    property_id = fields.UUID()
    tenancy_id = fields.UUID()
    status = Choice(RentNoticeStatus)
    is_open = fields.Boolean()
    search = Text(100, min_length=0)


class RentNoticeResponseSchema(ApiSchema):
    note = Text(MAX_NOTE_LENGTH, min_length=0, is_multiline=True, load_default=None)


class RentNoticeOutcomeSchema(ApiSchema):
    outcome = Choice(Outcome, required=True)
    rent_pence = Pence(
        1, allow_none=True, metadata={"description": "The agreed rent, or the market rent"}
    )
    start_date = CalendarDate(
        allow_none=True, metadata={"description": "The agreed date, or one that was directed"}
    )
    decision_date = CalendarDate(allow_none=True)

    @validates_schema
    def check_decision(self, body: dict[str, Any], **_kwargs: Any) -> None:
        if body["outcome"] is Outcome.TRIBUNAL:
            for name, data_key in (("rent_pence", "rentPence"), ("decision_date", "decisionDate")):
                if body.get(name) is None:
                    raise ValidationError("Required when `outcome` is tribunal.", data_key)


class RentChangeCreateSchema(ApiSchema):
    rent_pence = Pence(1, required=True)
    start_date = CalendarDate(required=True)
