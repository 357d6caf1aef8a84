"""Erases the rows that are about the person, or that they wrote for themselves."""

import json

from sqlalchemy import Text, cast, delete, or_, select, update

from fanlight.accounts.models import (
    Agency,
    Contact,
    Invite,
    SignInCode,
    Supplier,
    SupplierApproval,
    User,
)
from fanlight.accounts.staff import has_staff
from fanlight.appointments.models import Appointment
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.idempotency import IdempotentReply
from fanlight.core.jobs import Job
from fanlight.core.records import RecordType, update_record
from fanlight.files.attachments import detach_files
from fanlight.files.models import File
from fanlight.maintenance.models import MaintenanceRequest
from fanlight.messaging.models import Message
from fanlight.notifications.models import Notification, NotificationPreference
from fanlight.privacy.erasure.subjects import Subject, build_id_filter
from fanlight.privacy.retention import delete_unreferenced_files
from fanlight.rent_notices.models import RentNoticeRecipient

ERASED_MESSAGE_BODY = "This message was erased with its sender’s account."


def erase_contacts(subject: Subject) -> None:
    db.session.execute(delete(Invite).where(Invite.contact_id.in_(subject.contact_ids)))
    db.session.execute(
        update(Contact)
        .where(Contact.id.in_(subject.contact_ids))
        .values(
            name=subject.pseudonym,
            email=None,
            phone=None,
            address=None,
            user_id=None,
            erased_at=get_now(),
        )
    )


def erase_account(subject: Subject, user: User) -> None:
    """Keep the row, which history refers to, with nothing in it that identifies the user."""
    for model in (Invite, SignInCode, Appointment):
        db.session.execute(delete(model).filter_by(email=user.email))
    for addressee in (Contact, RentNoticeRecipient):
        db.session.execute(update(addressee).filter_by(email=user.email).values(email=None))
    for owned_model in (IdempotentReply, NotificationPreference, Notification):
        db.session.execute(delete(owned_model).filter_by(user_id=user.id))
    db.session.execute(delete(Notification).filter_by(actor_user_id=user.id))
    db.session.execute(delete(SupplierApproval).filter_by(landlord_user_id=user.id))
    db.session.execute(
        update(Supplier)
        .where(Supplier.id.in_(subject.supplier_ids))
        .values(registration_number=None)
    )
    db.session.execute(
        update(MaintenanceRequest)
        .filter_by(reported_by=user.id)
        .where(build_id_filter(MaintenanceRequest.property_id, subject.home_ids))
        .values(access_notes=None)
    )
    erase_messages(user)
    delete_unreferenced_files(File.owner_id == user.id)
    update_record(
        user,
        {
            "email": f"{user.id}@erased.invalid",
            "name": subject.pseudonym,
            "phone": None,
            "address": None,
        },
    )


def erase_messages(user: User) -> None:
    statement = select(Message.id, Message.attachment_file_id).where(
        Message.sender_id == user.id, Message.attachment_file_id.is_not(None)
    )
    for message_id, file_id in db.session.execute(statement).all():
        detach_files([file_id], RecordType.MESSAGE, message_id)
    db.session.execute(
        update(Message)
        .filter_by(sender_id=user.id)
        .values(body=ERASED_MESSAGE_BODY, attachment_file_id=None)
    )


def redact_agencies(subject: Subject) -> bool:
    """Return whether any branding changed. An agency that still trades keeps its name."""
    is_branding_changed = False
    for agency in db.session.scalars(select(Agency).where(Agency.id.in_(subject.agency_ids))).all():
        branding = (agency.name, agency.report_footer)
        agency.report_footer = subject.redactor.redact_text(agency.report_footer)
        if subject.redactor.has_match(agency.out_of_hours_phone or ""):
            agency.out_of_hours_phone = None
        if not has_staff(agency.id):
            agency.name = subject.redactor.redact_text(agency.name)
            agency.address = agency.out_of_hours_phone = None
        is_branding_changed |= branding != (agency.name, agency.report_footer)
    return is_branding_changed


def redact_stored_requests(subject: Subject) -> None:
    """Redact stored replies and job arguments. A reply keeps its row, so a retry has no effect."""
    replies = select(IdempotentReply).where(
        build_id_filter(IdempotentReply.user_id, subject.related_user_ids),
        IdempotentReply.body != "",
    )
    for reply in db.session.scalars(replies).all():
        body = json.loads(reply.body)
        if any(str(item) in reply.body for item in subject.contact_ids | subject.reference_ids):
            # It may hold an address or an earlier name, which no pattern finds.
            reply.body = json.dumps({"id": body.get("id")})
        elif (redacted_body := subject.redactor.redact_value(body)) != body:
            reply.body = json.dumps(redacted_body)

    jobs = select(Job).where(
        cast(Job.arguments, Text) != "{}",
        or_(
            build_id_filter(Job.record_id, subject.related_contact_ids),
            build_id_filter(Job.record_id, subject.related_user_ids),
        ),
    )
    for job in db.session.scalars(jobs).all():
        job.arguments = subject.redactor.redact_value(job.arguments)
