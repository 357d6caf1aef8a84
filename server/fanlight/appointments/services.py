from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Contact, Membership, User
from fanlight.appointments.handover import transfer_property
from fanlight.appointments.models import Appointment, AppointmentStatus
from fanlight.core.access import AGENT_ROLES, Actor, Role
from fanlight.core.database import db
from fanlight.core.errors import ConflictError
from fanlight.core.jobs import enqueue_job
from fanlight.core.realtime import disconnect_after_commit
from fanlight.core.records import add_record, check_transition
from fanlight.documents.sharing import share_tenant_documents_with_landlord, withdraw_private_shares
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import NotificationContent, notify_members
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.recipients import get_manager_membership_ids, select_manager_membership_ids
from fanlight.properties.services import record_property_event

APPOINTMENT_TRANSITIONS = {
    AppointmentStatus.PENDING: set(AppointmentStatus) - {AppointmentStatus.PENDING}
}


def request_appointment(actor: Actor, home: Property, email: str) -> Appointment:
    """Ask `email` to manage the locked `home`, not revealing whether it has an account."""
    check_property_is_appointable(home)
    pending_appointments = select(Appointment).filter_by(
        property_id=home.id, status=AppointmentStatus.PENDING
    )
    if db.session.scalar(pending_appointments) is not None:
        raise ConflictError("appointmentPending", f"Property {home.id} has a pending appointment")
    appointment = add_record(
        Appointment(property_id=home.id, requested_by=actor.user_id, email=email)
    )

    admin_ids = db.session.scalars(
        select(Membership.id)
        .join(User)
        .where(User.email == email, Membership.role == Role.AGENT_ADMIN)
        .where(Membership.removed_at.is_(None))
    ).all()
    if admin_ids:
        content = NotificationContent(
            category=NotificationCategory.ACCOUNT,
            kind="appointmentRequested",
            ref_id=appointment.id,
            title="A landlord wants to appoint your agency",
            body=f"{actor.name or 'A landlord'} has asked you to manage {home.address1}.",
            path=f"/appointments/{appointment.id}",
        )
        notify_members(admin_ids, content, actor)
    else:
        enqueue_job("appointments.send_request", appointment.id)
    return appointment


def accept_appointment(actor: Actor, appointment: Appointment) -> None:
    transition_appointment(appointment, AppointmentStatus.ACCEPTED)
    home = appointment.property
    db.session.refresh(home, ["status", "agency_id"], with_for_update={"key_share": True})
    check_property_is_appointable(home)
    notify_managers(actor, home, "appointmentAccepted", "The agency has accepted your appointment")
    transfer_property(home, actor.agency_id)
    record_property_event(actor, home, "agencyAppointed", "Agency appointed")


def decline_appointment(actor: Actor, appointment: Appointment) -> None:
    transition_appointment(appointment, AppointmentStatus.DECLINED)
    title = "The agency has declined your appointment"
    notify_managers(actor, appointment.property, "appointmentDeclined", title)


def withdraw_appointment(appointment: Appointment) -> None:
    transition_appointment(appointment, AppointmentStatus.WITHDRAWN)


def end_appointment(actor: Actor, home: Property) -> None:
    """Return the locked `home` to its owner. The agency loses all access to it."""
    if home.agency_id is None:
        raise ConflictError("noAppointment", f"Property {home.id} has no agency")
    if home.status == PropertyStatus.DRAFT:
        raise ConflictError("propertyNotAppointable", f"Property {home.id} is a draft")
    former_manager_ids = set(get_manager_membership_ids(home.id))
    owner_user_id = db.session.get_one(Contact, home.landlord_id).user_id
    if owner_user_id is None or db.session.get_one(User, owner_user_id).deletion_requested_at:
        raise ConflictError("ownerNotJoined", f"The owner of property {home.id} has no account")

    share_tenant_documents_with_landlord(home)
    withdraw_private_shares(home.id, AGENT_ROLES)
    transfer_property(home, None)
    record_property_event(actor, home, "appointmentEnded", "Agency’s appointment ended")
    notify_managers(actor, home, "appointmentEnded", "You now manage this property yourself")
    notify_former_agency(actor, home, former_manager_ids - set(get_manager_membership_ids(home.id)))


def remove_owner_access(actor: Actor, home: Property) -> None:
    """Remove the account and the email from the owner's contact, after a misaddressed invite."""
    owner = db.session.get(Contact, home.landlord_id) if home.landlord_id else None
    if owner is None or owner.user_id is None:
        raise ConflictError("ownerNotJoined", f"The owner of property {home.id} has no account")
    if owner.has_appointed_agency:
        raise ConflictError("ownerAppointedAgency", f"Contact {owner.id} appointed the agency")
    disconnect_after_commit(owner.user_id)
    # The contact follows its account's address, which a notice must not give as the owner's.
    if owner.address == db.session.get_one(User, owner.user_id).address:
        owner.address = None
    # An owner without an account is emailed emergencies and signed agreements.
    owner.user_id = owner.email = None
    record_property_event(actor, home, "ownerAccessRemoved", "Owner’s access removed")


def check_property_is_appointable(home: Property) -> None:
    if home.agency_id is not None:
        raise ConflictError("agencyAlreadyAppointed", f"Property {home.id} has an agency")
    if home.status != PropertyStatus.ACTIVE:
        raise ConflictError("propertyNotAppointable", f"Property {home.id} is {home.status}")


def transition_appointment(appointment: Appointment, status: AppointmentStatus) -> None:
    check_transition(APPOINTMENT_TRANSITIONS, appointment.status, status)
    appointment.status = status


def notify_managers(actor: Actor, home: Property, kind: str, title: str) -> None:
    content = NotificationContent(
        category=NotificationCategory.ACCOUNT,
        kind=kind,
        ref_id=home.id,
        title=title,
        body=f"{home.address1}, {home.postcode}",
        path=f"/properties/{home.id}",
        property_id=home.id,
    )
    notify_members(select_manager_membership_ids(home.id), content, actor)


def notify_former_agency(actor: Actor, home: Property, membership_ids: Collection[UUID]) -> None:
    content = NotificationContent(
        category=NotificationCategory.ACCOUNT,
        kind="appointmentEnded",
        ref_id=home.id,
        title="An appointment has ended",
        body=f"Your agency no longer manages {home.address1}, {home.postcode}.",
        path="/properties",
    )
    notify_members(membership_ids, content, actor)
