from datetime import timedelta
from uuid import UUID

from fanlight.accounts.models import Contact
from fanlight.accounts.sessions import find_membership_actor
from fanlight.compliance.move_in_queries import get_checklist
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.core.periodic import register_periodic_task
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import RecordType, is_record_visible
from fanlight.evidence.models import EvidencePack
from fanlight.evidence.pdf import render_evidence_pack
from fanlight.evidence.permissions import build_pack_filter
from fanlight.evidence.queries import get_history, get_shared_documents
from fanlight.evidence.services import delete_packs
from fanlight.files.attachments import attach_files
from fanlight.files.branding import load_branding
from fanlight.files.services import store_generated_file
from fanlight.tenancies.permissions import get_visible_tenancy

PACK_LIFETIME = timedelta(days=7)


@register_job("evidence.generate_pack")
def generate_pack(pack_id: UUID) -> None:
    pack = db.session.get(EvidencePack, pack_id, with_for_update=True)
    if pack is None or pack.pdf_file_id is not None:
        return
    actor = find_membership_actor(pack.membership_id)
    if actor is None or not is_record_visible(EvidencePack, pack.id, build_pack_filter(actor)):
        return
    tenancy = get_visible_tenancy(actor, pack.tenancy_id)
    content = render_evidence_pack(
        tenancy=tenancy,
        landlord_name=db.session.get_one(Contact, tenancy.property.landlord_id).name,
        checklist=get_checklist(tenancy.id),
        documents=get_shared_documents(actor, tenancy.id),
        events=get_history(tenancy.id),
        branding=load_branding(tenancy.property.agency_id),
        prepared_at=get_now(),
    )
    file = store_generated_file(content, name=f"Evidence pack - {tenancy.property.address1}.pdf")
    attach_files([file.id], RecordType.EVIDENCE_PACK, pack.id)
    pack.pdf_file_id = file.id
    emit_after_commit([actor.user_id], "record.updated", {"id": pack.id})


@register_periodic_task(timedelta(minutes=30))
def purge_expired_packs() -> None:
    delete_packs(EvidencePack.created_at < get_now() - PACK_LIFETIME)
