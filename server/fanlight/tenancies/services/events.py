"""Audit events and notifications about a tenancy."""

from fanlight.core.access import Actor
from fanlight.core.audit import record_event
from fanlight.core.records import RecordType
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import NotificationContent, notify_members
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.recipients import select_party_membership_ids


def record_tenancy_event(
    tenancy: Tenancy, actor: Actor | None, event_type: str, summary: str
) -> None:
    record_event(
        actor,
        RecordType.TENANCY,
        tenancy.id,
        event_type,
        summary,
        property_id=tenancy.property_id,
        tenancy_id=tenancy.id,
    )


def announce_tenancy_event(
    tenancy: Tenancy, actor: Actor | None, event_type: str, title: str, summary: str
) -> None:
    """Record the event, and notify the tenants and the managers other than `actor`."""
    record_tenancy_event(tenancy, actor, event_type, summary)
    membership_ids = select_party_membership_ids(tenancy.property_id, tenancy.id)
    content = NotificationContent(
        category=NotificationCategory.TENANCIES,
        kind=event_type,
        ref_id=tenancy.id,
        title=title,
        body=f"{format_home_name(tenancy)}: {summary}.",
        path=f"/tenancies/{tenancy.id}",
        property_id=tenancy.property_id,
    )
    notify_members(membership_ids, content, actor)


def format_home_name(tenancy: Tenancy) -> str:
    return ", ".join(filter(None, [tenancy.room_name, tenancy.property.address1]))
