"""Builds the PDF from the rows alone, so that it can be built again after an erasure."""

from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import User
from fanlight.core.addresses import format_address
from fanlight.core.database import db
from fanlight.files.branding import load_branding
from fanlight.files.models import File, ImageSize
from fanlight.files.services import read_file_content
from fanlight.inspections.models import Inspection
from fanlight.inspections.pdf import Report, render_report
from fanlight.inspections.queries import get_items
from fanlight.properties.models import Property


def read_previews(file_ids: list[UUID]) -> dict[UUID, bytes]:
    # Loading the rows together lets `read_file_content` find each in the session.
    files = db.session.scalars(select(File).where(File.id.in_(file_ids))).all()
    return {file.id: read_file_content(file.id, ImageSize.PREVIEW) for file in files}


def render_inspection_pdf(inspection: Inspection) -> bytes:
    home = db.session.get_one(Property, inspection.property_id)
    items = get_items(inspection.id)
    previous_date = select(Inspection.inspected_date).filter_by(
        id=inspection.previous_inspection_id
    )
    cover_file_id = home.cover_file_id
    report = Report(
        type=inspection.type,
        address=format_address(home.address),
        inspected_date=inspection.inspected_date,
        previous_date=db.session.scalar(previous_date),
        inspector_name=db.session.get_one(User, inspection.inspector_id).name,
        items=items,
        photos=read_previews([file_id for item in items for file_id in item.photo_file_ids]),
        cover_photo=read_file_content(cover_file_id, ImageSize.PREVIEW) if cover_file_id else None,
    )
    return render_report(report, load_branding(home.agency_id))
