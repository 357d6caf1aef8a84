from collections.abc import Mapping
from typing import Any

from sqlalchemy import select

from fanlight.accounts.models import Contact
from fanlight.core.database import db
from fanlight.core.errors import ConflictError
from fanlight.properties.models import Property
from fanlight.rent_notices.models import RentNotice, RentNoticeRecipient
from fanlight.rent_notices.services.proposals import has_pending_increase
from fanlight.tenancies.models import Tenancy, TenancyStatus

# The terms against which a notice was validated.
NOTICE_TERM_NAMES = {
    "rent_pence",
    "rent_period",
    "start_date",
    "period_start_date",
    "allows_email_service",
}


def check_correction(tenancy: Tenancy, terms: Mapping[str, Any]) -> None:
    """Raise 409 if `terms` change a value against which a pending increase was validated."""
    is_changed = any(terms[name] != getattr(tenancy, name) for name in NOTICE_TERM_NAMES & {*terms})
    if is_changed and has_pending_increase(tenancy.id):
        message = f"Tenancy {tenancy.id} has a pending increase that relies on its current terms"
        raise ConflictError("rentIncreasePending", message)


def check_email_change(contact: Contact, changes: Mapping[str, Any]) -> None:
    """Raise 409 if `changes` replace an `email` at which an open notice is served."""
    if changes.get("email", contact.email) == contact.email:
        return
    notice_id = db.session.scalar(
        select(RentNotice.id)
        .join(RentNotice.recipients)
        .where(
            RentNotice.closed_at.is_(None),
            RentNoticeRecipient.contact_id == contact.id,
            RentNoticeRecipient.email.is_not(None),
        )
    )
    if notice_id is not None:
        message = f"Open notice {notice_id} is served at the `email` of contact {contact.id}"
        raise ConflictError("noticeServedAtEmail", message, {"field": "email"})


def check_nation_change(home: Property, changes: Mapping[str, Any]) -> None:
    """Raise 409 if a pending increase was made under the law of the current nation."""
    if changes.get("nation", home.nation) == home.nation:
        return
    statement = select(Tenancy.id).filter_by(property_id=home.id, status=TenancyStatus.ACTIVE)
    if any(map(has_pending_increase, db.session.scalars(statement).all())):
        message = f"Property {home.id} has a pending increase that relies on `nation` {home.nation}"
        raise ConflictError("rentIncreasePending", message, {"field": "nation"})
