from marshmallow import fields

from fanlight.accounts.schemas import ContactSchema, InviteSchema
from fanlight.appointments.models import AppointmentStatus
from fanlight.core.schemas import AddressSchema, ApiSchema, Choice, Email, RecordSchema


class AppointmentCreateSchema(ApiSchema):
    property_id = fields.UUID(required=True)
    email = Email(required=True)


class AppointmentSchema(RecordSchema):
    property_id = fields.UUID(required=True)
    email = fields.String(required=True)
    status = Choice(AppointmentStatus, required=True)
    address = fields.Nested(AddressSchema, required=True, attribute="property.address")
    landlord_name = fields.String(required=True, attribute="property.landlord.name")


class ManagingAgencySchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    address = fields.Nested(AddressSchema, required=True, allow_none=True)
    out_of_hours_phone = fields.String(required=True, allow_none=True)


class PropertyManagementSchema(ApiSchema):
    owner = fields.Nested(ContactSchema, required=True, allow_none=True)
    owner_invite = fields.Nested(InviteSchema, required=True, allow_none=True)
    agency = fields.Nested(ManagingAgencySchema, required=True, allow_none=True)
    pending_appointment = fields.Nested(AppointmentSchema, required=True, allow_none=True)
