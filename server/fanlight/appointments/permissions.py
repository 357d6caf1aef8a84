"""An appointment is visible to the landlord who requested it and to the admin it addresses."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, select
from sqlalchemy.orm import joinedload

from fanlight.accounts.models import Membership
from fanlight.appointments.models import Appointment
from fanlight.core.access import Actor, Role
from fanlight.core.records import get_visible_record
from fanlight.properties.models import Property

LOAD_PROPERTY = joinedload(Appointment.property).joinedload(Property.landlord)


def build_appointment_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.role == Role.LANDLORD:
        return Appointment.requested_by == actor.user_id
    if actor.is_agent:
        admin = select(Membership.id).filter_by(id=actor.membership_id, role=Role.AGENT_ADMIN)
        return and_(Appointment.email == actor.email, admin.correlate(None).exists())
    return false()


def get_visible_appointment(
    actor: Actor, appointment_id: UUID, *, lock: bool = False
) -> Appointment:
    return get_visible_record(
        Appointment,
        appointment_id,
        build_appointment_filter(actor),
        lock=lock,
        options=[LOAD_PROPERTY],
    )
