from fanlight.accounts.models import User
from fanlight.appointments.models import Appointment
from fanlight.core.database import db
from fanlight.core.records import add_record


def create_appointment(home, landlord, admin):
    """Create a pending request from the membership `landlord` to the membership `admin`."""
    email = db.session.get_one(User, admin.user_id).email
    return add_record(Appointment(property_id=home.id, requested_by=landlord.user_id, email=email))
