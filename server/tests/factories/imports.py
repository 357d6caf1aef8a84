import csv
from datetime import date
from io import BytesIO, StringIO
from pathlib import Path

from fanlight.imports.planning import build_plan
from fanlight.imports.reading import read_table
from fanlight.imports.records import Portfolio
from tests.support.client import run_jobs

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "imports" / "samples"
CLEAN_CSV = (SAMPLE_DIRECTORY / "clean.csv").read_bytes()
TENANT_ROW = {
    "Address line 1": "14 Albion Terrace",
    "Town": "Leeds",
    "Postcode": "LS6 2AB",
    "Landlord name": "Margaret Okafor",
    "Tenant name": "Sam Reed",
    "Tenancy start": "2025-04-03",
    "Rent": "1300",
    "Rent period": "Monthly",
}


def build_csv(*changes):
    """Return a file with one row for each of `changes`, which replace cells of `TENANT_ROW`."""
    rows = [TENANT_ROW | change for change in changes]
    stream = StringIO()
    writer = csv.DictWriter(stream, list({heading: None for row in rows for heading in row}))
    writer.writeheader()
    writer.writerows(rows)
    return stream.getvalue().encode()


def plan_sheet(content):
    """Plan `content` for an agency that has no properties."""
    return build_plan(read_table(content), None, Portfolio({}, [], True), date(2027, 1, 10))


def upload_sheet(client, content):
    return client.post("/imports", data={"file": (BytesIO(content), "portfolio.csv")})


def preview_sheet(client, content=CLEAN_CSV):
    response = upload_sheet(client, content)
    assert response.status_code == 201, response.text
    run_jobs()
    return client.get(f"/imports/{response.json['id']}").json


def import_sheet(client, content=CLEAN_CSV):
    path = f"/imports/{preview_sheet(client, content)['id']}"
    response = client.post(f"{path}/confirm")
    assert response.status_code == 200, response.text
    run_jobs()
    return client.get(path).json
