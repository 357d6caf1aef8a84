from uuid import UUID

from sqlalchemy import ColumnElement

from fanlight.accounts.models import Contact, ContactKind
from fanlight.accounts.permissions import build_contact_filter
from fanlight.core.access import Actor
from fanlight.core.clock import get_now
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.privacy.models import DataExport


def build_export_filter(actor: Actor) -> ColumnElement[bool]:
    """An export is visible to its user, in any role, until it expires."""
    return (DataExport.user_id == actor.user_id) & (DataExport.expires_at > get_now())


def lock_erasable_contact(actor: Actor, contact_id: UUID) -> Contact:
    """Only the agency or landlord that holds a contact may erase it."""
    visibility_filter = build_contact_filter(actor) & (Contact.kind != ContactKind.AGENT)
    return get_visible_record(Contact, contact_id, visibility_filter, lock=True)


@register_file_policy(RecordType.EXPORT)
def can_read_export_file(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(DataExport, attachment.record_id, build_export_filter(actor))
