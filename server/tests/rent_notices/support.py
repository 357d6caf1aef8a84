from fanlight.core.database import db
from tests.support.client import run_jobs


def get_rent_pence(tenancy):
    db.session.refresh(tenancy)
    return tenancy.rent_pence


def run_jobs_on(clock, iso_date):
    """Move the clock and run the jobs. Sessions may have expired afterwards."""
    clock.move_to_date(iso_date)
    run_jobs()
