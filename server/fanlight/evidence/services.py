from uuid import UUID

from sqlalchemy import ColumnElement, select

from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import RecordType, add_record
from fanlight.evidence.models import EvidencePack
from fanlight.files.attachments import detach_files
from fanlight.files.services import delete_file_if_unattached


def request_pack(actor: Actor, tenancy_id: UUID) -> EvidencePack:
    pack = add_record(EvidencePack(tenancy_id=tenancy_id, membership_id=actor.membership_id))
    enqueue_job("evidence.generate_pack", pack.id)
    return pack


def delete_packs(condition: ColumnElement[bool]) -> None:
    """Delete the packs that satisfy `condition`, with their PDFs."""
    for pack in db.session.scalars(select(EvidencePack).where(condition)).all():
        db.session.delete(pack)
        db.session.flush()
        if pack.pdf_file_id is not None:
            detach_files([pack.pdf_file_id], RecordType.EVIDENCE_PACK, pack.id)
            delete_file_if_unattached(pack.pdf_file_id)
