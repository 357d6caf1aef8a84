"""A notice is visible to the managers of its property and to the tenants of its tenancy."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.properties.permissions import build_manager_filter
from fanlight.rent_notices.models import RentNotice, RentNoticeRecipient
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.permissions import build_tenant_filter

NOTICE_LOAD_OPTIONS = (
    joinedload(RentNotice.tenancy).joinedload(Tenancy.property),
    joinedload(RentNotice.recipients).joinedload(RentNoticeRecipient.contact),
)


def build_notice_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return build_manager_filter(actor, RentNotice.property_id)
    return build_tenant_filter(actor, RentNotice.tenancy_id)


def get_visible_notice(actor: Actor, notice_id: UUID) -> RentNotice:
    """Return the notice with its tenancy, property and recipients loaded."""
    return get_visible_record(
        RentNotice, notice_id, build_notice_filter(actor), options=NOTICE_LOAD_OPTIONS
    )


def lock_notice(notice_id: UUID) -> RentNotice:
    """Return the notice as `get_visible_notice` does, without authorizing, under a lock.

    Every change to a tenancy's notices or rent holds the row lock of that tenancy. The notice is
    read by a second statement, which sees whatever the previous holder committed.
    """
    tenancy_id = select(RentNotice.tenancy_id).filter_by(id=notice_id).scalar_subquery()
    db.session.execute(select(Tenancy.id).filter_by(id=tenancy_id).with_for_update(key_share=True))
    statement = (
        select(RentNotice)
        .filter_by(id=notice_id)
        .options(*NOTICE_LOAD_OPTIONS)
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(statement).unique().one()


def lock_visible_notice(actor: Actor, notice_id: UUID) -> RentNotice:
    return lock_notice(get_visible_record(RentNotice, notice_id, build_notice_filter(actor)).id)


@register_file_policy(RecordType.RENT_NOTICE)
def can_read_notice_file(actor: Actor, attachment: FileAttachment) -> bool:
    """Allow the PDF only. The signature image is kept for rendering, and served to nobody."""
    visibility_filter = build_notice_filter(actor) & (RentNotice.pdf_file_id == attachment.file_id)
    return is_record_visible(RentNotice, attachment.record_id, visibility_filter)
