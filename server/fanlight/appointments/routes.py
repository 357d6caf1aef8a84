from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.appointments import services
from fanlight.appointments.models import Appointment
from fanlight.appointments.permissions import get_visible_appointment
from fanlight.appointments.queries import get_property_management, select_pending_appointments
from fanlight.appointments.schemas import (
    AppointmentCreateSchema,
    AppointmentSchema,
    PropertyManagementSchema,
)
from fanlight.core.access import MANAGER_ROLES, Role, allow_roles, allow_signed_in, get_actor
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.schemas import PageQuerySchema, build_page_schema
from fanlight.properties.permissions import get_managed_property

blueprint = Blueprint("appointments", __name__)


@blueprint.get("/properties/<uuid:property_id>/management")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, PropertyManagementSchema)
def get_management(property_id: UUID) -> dict[str, Any]:
    """Return the property's owner and agency, with any invite or appointment in progress."""
    actor = get_actor()
    return get_property_management(actor, get_managed_property(actor, property_id))


@blueprint.post("/properties/<uuid:property_id>/end-appointment")
@allow_roles(Role.LANDLORD, Role.AGENT_ADMIN)
@blueprint.response(204)
def end_appointment(property_id: UUID) -> None:
    """Return the property, with its history, from its agency to its owner."""
    actor = get_actor()
    services.end_appointment(actor, get_managed_property(actor, property_id, lock=True))


@blueprint.post("/properties/<uuid:property_id>/remove-owner-access")
@allow_roles(Role.AGENT_ADMIN)
@blueprint.response(204)
def remove_owner_access(property_id: UUID) -> None:
    """Stop an invited owner from seeing any of their properties at this agency."""
    actor = get_actor()
    services.remove_owner_access(actor, get_managed_property(actor, property_id, lock=True))


@blueprint.get("/appointments")
@allow_signed_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(AppointmentSchema))
def list_appointments(query: dict[str, Any]) -> Page:
    """List the pending appointments that the caller sent or received, newest first."""
    statement = select_pending_appointments(get_actor())
    return fetch_page(statement, query, [Appointment.created_at, Appointment.id])


@blueprint.post("/appointments")
@allow_roles(Role.LANDLORD)
@blueprint.arguments(AppointmentCreateSchema)
@blueprint.response(201, AppointmentSchema)
def request_appointment(body: dict[str, Any]) -> Appointment:
    """Ask the agency whose admin has `email` to manage a property."""
    actor = get_actor()
    home = get_managed_property(actor, body["property_id"], lock=True)
    return get_visible_appointment(
        actor, services.request_appointment(actor, home, body["email"]).id
    )


@blueprint.get("/appointments/<uuid:appointment_id>")
@allow_roles(Role.LANDLORD, Role.AGENT_ADMIN)
@blueprint.response(200, AppointmentSchema)
def get_appointment(appointment_id: UUID) -> Appointment:
    return get_visible_appointment(get_actor(), appointment_id)


@blueprint.post("/appointments/<uuid:appointment_id>/accept")
@allow_roles(Role.AGENT_ADMIN)
@blueprint.response(200, AppointmentSchema)
def accept_appointment(appointment_id: UUID) -> Appointment:
    """Give the caller's agency the property, with its tenancies and history."""
    actor = get_actor()
    services.accept_appointment(actor, get_visible_appointment(actor, appointment_id, lock=True))
    return get_visible_appointment(actor, appointment_id)


@blueprint.post("/appointments/<uuid:appointment_id>/decline")
@allow_roles(Role.AGENT_ADMIN)
@blueprint.response(200, AppointmentSchema)
def decline_appointment(appointment_id: UUID) -> Appointment:
    actor = get_actor()
    appointment = get_visible_appointment(actor, appointment_id, lock=True)
    services.decline_appointment(actor, appointment)
    return appointment


@blueprint.post("/appointments/<uuid:appointment_id>/withdraw")
@allow_roles(Role.LANDLORD)
@blueprint.response(200, AppointmentSchema)
def withdraw_appointment(appointment_id: UUID) -> Appointment:
    appointment = get_visible_appointment(get_actor(), appointment_id, lock=True)
    services.withdraw_appointment(appointment)
    return appointment
