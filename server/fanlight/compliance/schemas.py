from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from fanlight.compliance.models import CertificateKind, DepositScheme
from fanlight.core.schemas import ApiSchema, CalendarDate, Choice, PageQuerySchema, Text
from fanlight.properties.models import EpcRating
from fanlight.properties.rules import CertificateStatus


class CertificateQuerySchema(PageQuerySchema):
    status = Choice(
        CertificateStatus, metadata={"description": "By default: expired, missing and due soon"}
    )


class CertificateCopySchema(ApiSchema):
    kind = Choice(CertificateKind, required=True)


class CertificateCreateSchema(CertificateCopySchema):
    file_id = fields.UUID(required=True)
    issue_date = CalendarDate(load_default=None)
    expiry_date = CalendarDate(
        load_default=None, metadata={"description": "By default, from `issueDate`"}
    )
    epc_rating = Choice(EpcRating, load_default=None)

    @validates_schema
    def require_any_date(self, body: dict[str, Any], **_kwargs: Any) -> None:
        if body["issue_date"] is None and body["expiry_date"] is None:
            raise ValidationError("Required without `expiryDate`.", "issueDate")


class CertificateSchema(CertificateCopySchema):
    property_id = fields.UUID(required=True)
    property_address = fields.String(required=True)
    status = Choice(CertificateStatus, required=True)
    expiry_date = fields.Date(required=True, allow_none=True)
    epc_rating = Choice(EpcRating, required=True, allow_none=True)


class PropertyCertificateSchema(CertificateSchema):
    file_id = fields.UUID(required=True, allow_none=True)


class DepositProtectionSchema(ApiSchema):
    deposit_scheme = Choice(DepositScheme, allow_none=True)
    deposit_reference = Text(60, allow_none=True)
    deposit_protected_date = CalendarDate(allow_none=True)


class MoveInRecordSchema(DepositProtectionSchema):
    right_to_rent_date = CalendarDate(allow_none=True)
    right_to_rent_follow_up_date = CalendarDate(allow_none=True)
    gas_safety_given_date = CalendarDate(allow_none=True)
    epc_given_date = CalendarDate(allow_none=True)
    eicr_given_date = CalendarDate(allow_none=True)
    alarms_tested_date = CalendarDate(allow_none=True)
    deposit_received_date = CalendarDate(allow_none=True)
    prescribed_information_date = CalendarDate(allow_none=True)


class MoveInItemSchema(ApiSchema):
    key = fields.String(required=True)
    label = fields.String(required=True)
    done_date = fields.Date(required=True, allow_none=True)
    due_date = fields.Date(required=True, allow_none=True)
    is_overdue = fields.Boolean(required=True)


class MoveInChecklistSchema(ApiSchema):
    tenancy_id = fields.UUID(required=True)
    items = fields.Nested(MoveInItemSchema, many=True, required=True)
    record = fields.Nested(MoveInRecordSchema, required=True)
