from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Membership
from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import RecordType
from fanlight.files.attachments import attach_files
from fanlight.files.services import store_generated_file
from fanlight.inspections.models import Inspection
from fanlight.inspections.queries import get_shared_tenancies
from fanlight.inspections.services.rendering import render_inspection_pdf
from fanlight.inspections.services.reports import file_report, get_report_title
from fanlight.tenancies.recipients import select_party_membership_ids


@register_job("inspections.generate_report")
def generate_report(inspection_id: UUID) -> None:
    # The lock orders this job and a concurrent share, so that the later one files that share.
    inspection = db.session.get_one(Inspection, inspection_id, with_for_update={"key_share": True})
    if inspection.pdf_file_id is not None:
        return
    content = render_inspection_pdf(inspection)
    file = store_generated_file(content, name=f"{get_report_title(inspection)}.pdf")
    attach_files([file.id], RecordType.INSPECTION, inspection.id)
    inspection.pdf_file_id = file.id
    file_report(inspection)
    emit_after_commit(get_reader_user_ids(inspection), "record.updated", {"id": inspection.id})


def get_reader_user_ids(inspection: Inspection) -> list[UUID]:
    tenancy_ids = [tenancy.id for tenancy in get_shared_tenancies(inspection.id)]
    membership_ids = select_party_membership_ids(inspection.property_id, *tenancy_ids)
    statement = select(Membership.user_id).where(Membership.id.in_(membership_ids)).distinct()
    return list(db.session.scalars(statement))
