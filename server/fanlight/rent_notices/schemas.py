"""Reply shapes."""

from marshmallow import fields

from fanlight.core.audit import AuditEventSchema
from fanlight.core.schemas import ApiSchema, Choice, RecordSchema
from fanlight.rent_notices.form import ServiceMethod
from fanlight.rent_notices.form_schemas import RentNoticeChargeSchema
from fanlight.rent_notices.models import Outcome, RentNoticeStatus, TenantResponse
from fanlight.rent_notices.rules import Violation
from fanlight.rent_notices.services.responses import NoticeAction
from fanlight.tenancies.models import RentPeriod


class RentNoticeAssessmentSchema(ApiSchema):
    violations = fields.List(Choice(Violation), required=True)
    earliest_effective_date = fields.Date(required=True)
    next_valid_effective_date = fields.Date(
        required=True, metadata={"description": "The first valid date from `effectiveDate` on"}
    )
    served_date = fields.Date(required=True)
    earliest_served_date = fields.Date(required=True)
    notice_end_date = fields.Date(required=True)
    interval_end_date = fields.Date(required=True)
    last_increase_date = fields.Date(
        required=True, allow_none=True, attribute="schedule.last_increase_date"
    )
    is_extra_week_required = fields.Boolean(
        required=True, metadata={"description": "Whether the 53-week rule sets `intervalEndDate`"}
    )


class RentNoticePreviewSchema(ApiSchema):
    file_id = fields.UUID(required=True)


class RentNoticeSummarySchema(RecordSchema):
    tenancy_id = fields.UUID(required=True)
    property_id = fields.UUID(required=True)
    status = Choice(RentNoticeStatus, required=True)
    is_open = fields.Boolean(required=True)
    is_awaiting_email = fields.Boolean(required=True)
    rent_period = Choice(RentPeriod, required=True)
    current_rent_pence = fields.Integer(required=True)
    proposed_rent_pence = fields.Integer(required=True)
    service_method = Choice(ServiceMethod, required=True)
    served_date = fields.Date(required=True)
    effective_date = fields.Date(required=True)
    pdf_file_id = fields.UUID(required=True)
    outcome = Choice(Outcome, required=True, allow_none=True)
    new_rent_pence = fields.Integer(required=True, allow_none=True)
    new_rent_start_date = fields.Date(required=True, allow_none=True)
    applied_at = fields.DateTime(required=True, allow_none=True)


class RentNoticeRecipientSchema(ApiSchema):
    """`email` and `note` are null in a joint tenant's view of another."""

    contact_id = fields.UUID(required=True)
    name = fields.String(required=True)
    is_caller = fields.Boolean(required=True)
    email = fields.String(required=True, allow_none=True)
    emailed_at = fields.DateTime(required=True, allow_none=True)
    response = Choice(TenantResponse, required=True, allow_none=True)
    responded_at = fields.DateTime(required=True, allow_none=True)
    note = fields.String(required=True, allow_none=True)


class RentNoticeListItemSchema(RentNoticeSummarySchema):
    tenant_note = fields.String(required=True, allow_none=True)


class RentNoticeSchema(RentNoticeListItemSchema):
    home_name = fields.String(required=True)
    emailed_at = fields.DateTime(required=True, allow_none=True)
    recipients = fields.Nested(RentNoticeRecipientSchema, many=True, required=True)
    actions = fields.List(Choice(NoticeAction), required=True)
    timeline = fields.Nested(AuditEventSchema, many=True, required=True)


class ServiceOptionSchema(ApiSchema):
    method = Choice(ServiceMethod, required=True)
    violations = fields.List(Choice(Violation), required=True)
    earliest_served_date = fields.Date(required=True)
    earliest_effective_date = fields.Date(required=True)


class ErasedPartySchema(ApiSchema):
    contact_id = fields.UUID(required=True, attribute="id")
    pseudonym = fields.String(required=True, attribute="name")


class RentNoticeDefaultsSchema(ApiSchema):
    service_options = fields.Nested(ServiceOptionSchema, many=True, required=True)
    open_notice_id = fields.UUID(required=True, allow_none=True)
    is_increase_history_editable = fields.Boolean(required=True)
    erased_parties = fields.Nested(ErasedPartySchema, many=True, required=True)
    joint_landlord_names = fields.List(fields.String(), required=True)
    charges = fields.Nested(RentNoticeChargeSchema, many=True, required=True)


class RentChangeSchema(RecordSchema):
    notice_id = fields.UUID(required=True, allow_none=True)
    previous_rent_pence = fields.Integer(required=True)
    rent_pence = fields.Integer(required=True)
    start_date = fields.Date(required=True)
    applied_at = fields.DateTime(required=True, allow_none=True)


class RentHistorySchema(ApiSchema):
    """Each list is newest first."""

    notices = fields.Nested(RentNoticeSummarySchema, many=True, required=True)
    changes = fields.Nested(RentChangeSchema, many=True, required=True)
    corrections = fields.Nested(AuditEventSchema, many=True, required=True)
    earliest_effective_date = fields.Date(
        required=True,
        allow_none=True,
        metadata={"description": "Of a notice served today. Null if none can be served"},
    )
