"""Notices are created through the API, because a notice needs its snapshot, PDF and recipients."""

from tests.factories.agreements import STROKES
from tests.support.client import run_jobs, sign_in


def build_proposal_body(tenancy, **values):
    """Return a proposal that is valid on 10 January 2027 for the default tenancy."""
    return {
        "tenancyId": str(tenancy.id),
        "proposedRentPence": 140_000,
        "effectiveDate": "2027-03-10",
        **values,
    }


def build_notice_body(tenancy, **values):
    signature = {"typedName": "Priya Shah", "strokes": STROKES}
    return build_proposal_body(tenancy, **{"serviceMethod": "email", **signature, **values})


def create_notice(manager, tenancy, **values):
    """Serve a notice, send its emails and return its path."""
    response = sign_in(manager).post("/rent-notices", build_notice_body(tenancy, **values))
    assert response.status_code == 201, response.text
    run_jobs()
    return f"/rent-notices/{response.json['id']}"
