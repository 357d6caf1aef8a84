from fanlight.accounts.models import Agency
from fanlight.core.database import db
from fanlight.core.pdf import Branding
from fanlight.files.branding import load_branding
from fanlight.files.images import open_image
from fanlight.files.models import JPEG_MIME
from tests.factories.accounts import create_agent
from tests.factories.files import create_file


def test_branding_has_the_agency_name_logo_and_footer(app):
    admin = create_agent()
    agency = db.session.get_one(Agency, admin.agency_id)
    agency.logo_file_id = create_file(admin, JPEG_MIME).id
    agency.report_footer = "Company 01234567"

    branding = load_branding(agency.id)

    assert (branding.name, branding.footer) == (agency.name, "Company 01234567")
    assert open_image(branding.logo).size == (64, 48)


def test_a_property_without_an_agency_has_empty_branding():
    assert load_branding(None) == Branding()
