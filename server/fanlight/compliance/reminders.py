"""Each manager's daily digest of certificates that have reached a reminder threshold."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, Text, case, insert, literal, select, union_all

from fanlight.compliance.certificate_kinds import CERTIFICATES
from fanlight.compliance.models import CertificateKind, CertificateReminder
from fanlight.compliance.rules import REMINDER_THRESHOLD_DAYS
from fanlight.core.database import db
from fanlight.core.formatting import format_date
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import NotificationContent, notify_members
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.recipients import select_property_managers

MAX_DIGEST_LINES = 20


def send_digests(today: date) -> None:
    """Remind once per threshold. After downtime, only the latest threshold reached is sent."""
    expiring_certificates = union_all(
        *(select_expiring_certificates(kind, today) for kind in CERTIFICATES)
    ).subquery()
    managers = select_property_managers().subquery()
    own_reminders = select(CertificateReminder).where(
        CertificateReminder.membership_id == managers.c.membership_id
    )
    is_already_sent = own_reminders.where(
        CertificateReminder.property_id == expiring_certificates.c.property_id,
        CertificateReminder.kind == expiring_certificates.c.kind,
        CertificateReminder.expiry_date == expiring_certificates.c.expiry_date,
        CertificateReminder.threshold_days == expiring_certificates.c.threshold_days,
    ).exists()
    has_digest_today = own_reminders.where(CertificateReminder.sent_date == today).exists()
    rows = db.session.execute(
        select(managers.c.membership_id, expiring_certificates)
        .join_from(
            expiring_certificates,
            managers,
            managers.c.property_id == expiring_certificates.c.property_id,
        )
        .where(~is_already_sent, ~has_digest_today)
        .order_by(managers.c.membership_id, expiring_certificates.c.expiry_date)
    ).all()
    for membership_id, reminders in groupby(rows, key=lambda row: row.membership_id):
        send_digest(membership_id, list(reminders), today)


def select_expiring_certificates(kind: CertificateKind, today: date) -> Select[Any]:
    definition = CERTIFICATES[kind]
    expiry = definition.expiry_column
    threshold_days = case(
        *((expiry <= today + timedelta(days), days) for days in REMINDER_THRESHOLD_DAYS)
    )
    return select(
        Property.id.label("property_id"),
        Property.address1,
        literal(kind.value, Text).label("kind"),
        expiry.label("expiry_date"),
        threshold_days.label("threshold_days"),
    ).where(
        Property.status == PropertyStatus.ACTIVE,
        definition.is_required,
        threshold_days.is_not(None),
    )


def send_digest(membership_id: UUID, reminders: Sequence[Row[Any]], today: date) -> None:
    db.session.execute(
        insert(CertificateReminder).values(sent_date=today), [row._asdict() for row in reminders]
    )
    lines = [describe_reminder(row, today) for row in reminders[:MAX_DIGEST_LINES]]
    if len(reminders) > MAX_DIGEST_LINES:
        lines.append(f"And {len(reminders) - MAX_DIGEST_LINES} more.")
    content = NotificationContent(
        category=NotificationCategory.COMPLIANCE,
        kind="certificateDigest",
        ref_id=reminders[0].property_id,
        title="A certificate needs renewing"
        if len(reminders) == 1
        else f"{len(reminders)} certificates need renewing",
        body="\n".join(lines),
        path="/certificates",
    )
    notify_members([membership_id], content, None)


def describe_reminder(row: Row[Any], today: date) -> str:
    verb = "expired" if row.expiry_date < today else "expires"
    return (
        f"{row.address1}: {CERTIFICATES[row.kind].label} {verb} on {format_date(row.expiry_date)}."
    )
