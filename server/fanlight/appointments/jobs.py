from uuid import UUID

from fanlight.appointments.models import Appointment, AppointmentStatus
from fanlight.appointments.permissions import LOAD_PROPERTY
from fanlight.core.addresses import format_address
from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.core.mail import MailContent, send_mail


@register_job("appointments.send_request")
def send_request(appointment_id: UUID) -> None:
    """Email a request to an address that is not yet an agency admin's."""
    appointment = db.session.get(Appointment, appointment_id, options=[LOAD_PROPERTY])
    if appointment is None or appointment.status != AppointmentStatus.PENDING:
        return
    home = appointment.property
    assert home.landlord is not None
    content = MailContent(
        subject="A landlord wants to appoint your agency",
        paragraphs=[
            f"{home.landlord.name} has asked you to manage {format_address(home.address)}.",
            "To answer, register your agency in the Fanlight app with this email address.",
        ],
        action_path=f"/appointments/{appointment.id}",
    )
    send_mail(appointment.email, content)
