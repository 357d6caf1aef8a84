"""Audit events and notifications about a notice."""

from datetime import timedelta

from fanlight.core.access import Actor
from fanlight.core.audit import record_event
from fanlight.core.formatting import format_date
from fanlight.core.mail import MailContent
from fanlight.core.records import RecordType
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import (
    NotificationContent,
    enqueue_contact_mail,
    notify_members,
)
from fanlight.rent_notices.models import RentNotice
from fanlight.rent_notices.rules import NewRent
from fanlight.tenancies.formatting import format_rent
from fanlight.tenancies.models import RentPeriod
from fanlight.tenancies.recipients import select_party_membership_ids
from fanlight.tenancies.services.events import format_home_name


def format_new_rent(new_rent: NewRent, rent_period: RentPeriod) -> str:
    rent = format_rent(new_rent.rent_pence, rent_period)
    return f"{rent} from {format_date(new_rent.start_date)}"


def format_proposal(notice: RentNotice) -> str:
    proposal = NewRent(notice.proposed_rent_pence, notice.effective_date)
    return format_new_rent(proposal, notice.rent_period)


def record_notice_event(
    notice: RentNotice, actor: Actor | None, event_type: str, summary: str
) -> None:
    record_event(
        actor,
        RecordType.RENT_NOTICE,
        notice.id,
        event_type,
        summary,
        property_id=notice.property_id,
        tenancy_id=notice.tenancy_id,
    )


def notify_parties(
    notice: RentNotice,
    actor: Actor | None,
    kind: str,
    title: str,
    text: str,
    *,
    is_urgent: bool = False,
    email_delay: timedelta = timedelta(0),
) -> None:
    """Notify the tenants and the managers other than `actor`."""
    membership_ids = select_party_membership_ids(notice.property_id, notice.tenancy_id)
    content = NotificationContent(
        category=NotificationCategory.RENT_NOTICES,
        kind=kind,
        ref_id=notice.id,
        title=title,
        body=f"{format_home_name(notice.tenancy)}: {text}.",
        path=f"/rent-notices/{notice.id}",
        property_id=notice.property_id,
        is_urgent=is_urgent,
    )
    notify_members(membership_ids, content, actor, email_delay=email_delay)


def email_notice_retraction(notice: RentNotice, subject: str, summary: str) -> None:
    """Email each tenant who was emailed `notice` and has no account to be notified through."""
    content = MailContent(subject=subject, paragraphs=[f"{summary}. Your rent is unchanged."])
    for recipient in notice.recipients:
        if recipient.emailed_at is not None and recipient.contact.user_id is None:
            enqueue_contact_mail(recipient.contact_id, content)


def announce_notice_event(
    notice: RentNotice, actor: Actor | None, event_type: str, title: str, summary: str
) -> None:
    record_notice_event(notice, actor, event_type, summary)
    notify_parties(notice, actor, event_type, title, summary)
