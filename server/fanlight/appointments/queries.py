from datetime import date
from typing import Any

from sqlalchemy import Date, Select, cast, select

from fanlight.accounts.models import Agency, Contact, Invite, InviteStatus
from fanlight.appointments.models import Appointment, AppointmentStatus
from fanlight.appointments.permissions import LOAD_PROPERTY, build_appointment_filter
from fanlight.core.access import Actor, Role
from fanlight.core.database import db
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.properties.models import Property

IS_PENDING = Appointment.status == AppointmentStatus.PENDING


def select_pending_appointments(actor: Actor) -> Select[Any]:
    statement = select(Appointment).options(LOAD_PROPERTY)
    return statement.where(build_appointment_filter(actor), IS_PENDING)


def get_property_management(actor: Actor, home: Property) -> dict[str, Any]:
    """Return the values of `PropertyManagementSchema` for a manager of `home`."""
    owner_invites = select(Invite).filter_by(
        contact_id=home.landlord_id, role=Role.LANDLORD, status=InviteStatus.PENDING
    )
    appointments = select_pending_appointments(actor).where(Appointment.property_id == home.id)
    return {
        "owner": db.session.get(Contact, home.landlord_id) if home.landlord_id else None,
        "owner_invite": db.session.scalar(owner_invites) if actor.is_agent else None,
        "agency": db.session.get(Agency, home.agency_id) if home.agency_id else None,
        "pending_appointment": None if home.agency_id else db.session.scalar(appointments),
    }


@register_task_query
def select_appointment_tasks(actor: Actor, _today: date) -> list[Select[Any]]:
    if not actor.is_agent:
        return []
    tasks = select_tasks(
        "appointmentRequested",
        TaskPriority.WAITING,
        ref_id=Appointment.id,
        property_id=Appointment.property_id,
        due_date=cast(Appointment.created_at, Date),
    )
    return [tasks.where(build_appointment_filter(actor), IS_PENDING)]
