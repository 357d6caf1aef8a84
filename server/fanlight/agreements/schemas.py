from marshmallow import fields

from fanlight.agreements.models import AgreementStatus, SignerRole, VoidReason
from fanlight.agreements.terms_schemas import AgreementKeyTermsSchema, AgreementOptionsSchema
from fanlight.core.audit import AuditEventSchema
from fanlight.core.schemas import ApiSchema, Choice, PageQuerySchema, RecordSchema, Text
from fanlight.core.signatures import SignatureSchema

MAX_REASON_LENGTH = 1000
SHA256_HEX_LENGTH = 64


class AgreementCreateSchema(AgreementOptionsSchema):
    tenancy_id = fields.UUID(required=True)


class AgreementSignSchema(SignatureSchema):
    pdf_sha256 = Text(SHA256_HEX_LENGTH, required=True)


class AgreementDeclineSchema(ApiSchema):
    reason = Text(MAX_REASON_LENGTH, is_multiline=True, required=True)


class AgreementQuerySchema(PageQuerySchema):
    property_id = fields.UUID()
    tenancy_id = fields.UUID()
    status = fields.List(Choice(AgreementStatus))
    search = Text(100, min_length=0)


class AgreementSignerSummarySchema(ApiSchema):
    name = fields.String(required=True)
    user_id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "Null until the invite is accepted"},
    )
    is_current_user = fields.Boolean(required=True)
    signed_at = fields.DateTime(required=True, allow_none=True)
    signature_file_id = fields.UUID(required=True, allow_none=True)
    decline_reason = fields.String(required=True, allow_none=True)


class AgreementSignerSchema(AgreementSignerSummarySchema):
    id = fields.UUID(required=True)
    contact_id = fields.UUID(required=True)
    role = Choice(SignerRole, required=True)
    typed_name = fields.String(required=True, allow_none=True)
    declined_at = fields.DateTime(required=True, allow_none=True)


class VersionBaseSchema(ApiSchema):
    sent_at = fields.DateTime(required=True, allow_none=True)
    pdf_file_id = fields.UUID(required=True, allow_none=True)
    pdf_sha256 = fields.String(required=True, allow_none=True)


class AgreementVersionSchema(VersionBaseSchema):
    version_number = fields.Integer(required=True)
    signers = fields.Nested(AgreementSignerSchema, many=True, required=True)


class AgreementBaseSchema(RecordSchema, VersionBaseSchema):
    """The latest version that the caller may see. Once signed, its PDF is the completed copy."""

    tenancy_id = fields.UUID(required=True)
    property_id = fields.UUID(required=True)
    status = Choice(AgreementStatus, required=True)
    void_reason = Choice(VoidReason, required=True, allow_none=True)
    signed_at = fields.DateTime(required=True, allow_none=True)
    premises = fields.String(required=True)


class AgreementSummarySchema(AgreementBaseSchema):
    signers = fields.Nested(AgreementSignerSummarySchema, many=True, required=True)


class AgreementSchema(AgreementBaseSchema, AgreementVersionSchema):
    terms = fields.Nested(AgreementKeyTermsSchema, required=True)
    consent_wording = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "Null unless the caller is a signer"},
    )
    earlier_versions = fields.Nested(AgreementVersionSchema, many=True, required=True)
    timeline = fields.Nested(AuditEventSchema, many=True, required=True)
