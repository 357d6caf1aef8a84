from io import BytesIO

from pypdf import PdfReader

from fanlight.core.database import db
from tests.support.client import run_jobs


def extract_text(content, first_page_index=0):
    pages = PdfReader(BytesIO(content)).pages[first_page_index:]
    return " ".join(word for page in pages for word in page.extract_text().split())


def get_rent_pence(tenancy):
    db.session.refresh(tenancy)
    return tenancy.rent_pence


def run_jobs_on(clock, iso_date):
    """Move the clock and run the jobs. Sessions may have expired afterwards."""
    clock.move_to_date(iso_date)
    run_jobs()
