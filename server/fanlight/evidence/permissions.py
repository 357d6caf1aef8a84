from sqlalchemy import ColumnElement, select

from fanlight.core.access import Actor
from fanlight.core.records import RecordType, is_record_visible
from fanlight.evidence.models import EvidencePack
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.permissions import build_tenancy_filter


def build_pack_filter(actor: Actor) -> ColumnElement[bool]:
    """A pack is visible to its requester, for as long as they manage the tenancy."""
    tenancy = select(Tenancy.id).where(
        Tenancy.id == EvidencePack.tenancy_id, build_tenancy_filter(actor)
    )
    return (EvidencePack.membership_id == actor.membership_id) & tenancy.exists()


@register_file_policy(RecordType.EVIDENCE_PACK)
def can_read_pack_file(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(EvidencePack, attachment.record_id, build_pack_filter(actor))
