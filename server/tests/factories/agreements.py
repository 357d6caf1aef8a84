"""Agreements are built through the API, because a version's snapshot and PDF must be consistent."""

from datetime import date

from fanlight.tenancies.models import TenancyStatus
from tests.factories.tenancies import create_tenancy
from tests.support.client import run_jobs

STROKES = [[[20, 90], [70, 30], [120, 110], [260, 50]]]


def create_draft_tenancy(home, *tenants, **values):
    defaults = {"status": TenancyStatus.DRAFT, "start_date": date(2027, 1, 10)}
    return create_tenancy(home, *tenants, **defaults | values)


def create_draft_agreement(client, tenancy, **options):
    """Return the JSON of a draft whose PDF has been rendered."""
    response = client.post("/agreements", {"tenancyId": str(tenancy.id), **options})
    assert response.status_code == 201, response.text
    run_jobs()
    return client.get(f"/agreements/{response.json['id']}").json


def create_sent_agreement(client, tenancy, **options):
    draft = create_draft_agreement(client, tenancy, **options)
    response = client.post(f"/agreements/{draft['id']}/send")
    assert response.status_code == 200, response.text
    return response.json


def build_signature(agreement, **values):
    return {
        "typedName": "Sam Okafor",
        "strokes": STROKES,
        "pdfSha256": agreement["pdfSha256"],
        **values,
    }


def sign_agreement(client, agreement, **values):
    return client.post(f"/agreements/{agreement['id']}/sign", build_signature(agreement, **values))
