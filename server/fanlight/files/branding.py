"""The header and footer of generated PDFs."""

from uuid import UUID

from fanlight.accounts.models import Agency
from fanlight.core.database import db
from fanlight.core.pdf import Branding
from fanlight.files.models import ImageSize
from fanlight.files.services import read_file_content


def load_branding(agency_id: UUID | None) -> Branding:
    """Return the branding for a property's `agency_id`. Without an agency it is empty."""
    if agency_id is None:
        return Branding()
    agency = db.session.get_one(Agency, agency_id)
    logo_file_id = agency.logo_file_id
    logo = read_file_content(logo_file_id, ImageSize.PREVIEW) if logo_file_id else None
    return Branding(name=agency.name, logo=logo, footer=agency.report_footer)
