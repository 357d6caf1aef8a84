"""Status changes, audit events and notifications. None of them names the applicant."""

from sqlalchemy import select

from fanlight.accounts.models import Membership
from fanlight.core.access import Actor
from fanlight.core.audit import record_event
from fanlight.core.database import db
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import RecordType, check_transition
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import NotificationContent, notify_members
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.referencing.models import ReferenceRequest, ReferenceStatus
from fanlight.referencing.rules import STATUS_TRANSITIONS


def set_status(reference: ReferenceRequest, status: ReferenceStatus) -> None:
    check_transition(STATUS_TRANSITIONS, reference.status, status)
    reference.status = status


def record_reference_event(
    reference: ReferenceRequest, actor: Actor | None, event_type: str, summary: str
) -> None:
    """Append an internal event, and refresh the screens of everyone who can see `reference`."""
    record_event(
        actor,
        RecordType.REFERENCE,
        reference.id,
        event_type,
        summary,
        property_id=reference.property_id,
        tenancy_id=reference.tenancy_id,
        is_internal=True,
    )
    user_ids = [membership.user_id for membership in get_viewers(reference)]
    emit_after_commit(user_ids, "record.updated", {"id": reference.id})


def get_viewers(reference: ReferenceRequest) -> list[Membership]:
    if reference.property_id is not None:
        condition = Membership.id.in_(select_manager_membership_ids(reference.property_id))
    elif reference.agency_id is not None:
        condition = Membership.id.in_(
            select(Membership.id).filter_by(agency_id=reference.agency_id)
        )
    else:
        condition = Membership.id.in_([reference.orderer_membership_id])
    return list(db.session.scalars(select(Membership).where(condition).filter_by(removed_at=None)))


def notify_orderer(reference: ReferenceRequest, kind: str, title: str, body: str) -> None:
    """Notify the orderer or, if they have lost access, everyone who can see `reference`."""
    viewer_ids = {membership.id for membership in get_viewers(reference)}
    content = NotificationContent(
        category=NotificationCategory.REFERENCING,
        kind=kind,
        ref_id=reference.id,
        title=title,
        body=body,
        path=f"/references/{reference.id}",
        property_id=reference.property_id,
    )
    notify_members(viewer_ids & {reference.orderer_membership_id} or viewer_ids, content, None)
