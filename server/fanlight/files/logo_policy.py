from fanlight.core.access import Actor
from fanlight.core.records import RecordType
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment


@register_file_policy(RecordType.AGENCY)
def can_read_logo(actor: Actor, attachment: FileAttachment) -> bool:
    return attachment.record_id == actor.agency_id
