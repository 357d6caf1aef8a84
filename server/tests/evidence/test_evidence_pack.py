import pytest

from fanlight.accounts.models import Agency
from fanlight.core.audit import record_event
from fanlight.core.database import db
from fanlight.core.records import RecordType
from fanlight.files.models import File
from tests.factories.accounts import create_agent, create_tenant
from tests.factories.documents import create_document
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import run_jobs, sign_in
from tests.support.pdf import extract_pdf_text


@pytest.fixture
def agent(app):
    return create_agent()


@pytest.fixture
def tenancy(agent):
    return create_tenancy(
        create_property(agent), create_tenant(name="Łukasz Żak"), room_name="Room 1"
    )


def generate_pack(client, tenancy):
    pack = client.post("/evidence-packs", {"tenancyId": str(tenancy.id)}).json
    run_jobs()
    return client.get(f"/evidence-packs/{pack['id']}").json


def read_pack_text(agent, tenancy):
    client = sign_in(agent)
    content = client.get(f"/files/{generate_pack(client, tenancy)['pdfFileId']}").data
    return extract_pdf_text(content)


def record_repair_event(tenancy, summary, **options):
    record_event(
        None,
        RecordType.MAINTENANCE_REQUEST,
        tenancy.id,
        "test",
        summary,
        tenancy_id=tenancy.id,
        **options,
    )


def test_pack_names_the_tenant(agent, tenancy):
    assert "Łukasz Żak" in read_pack_text(agent, tenancy)


def test_pack_carries_the_agency_footer(agent, tenancy):
    db.session.get_one(Agency, agent.agency_id).report_footer = "A & B <Lettings>"

    assert "A & B <Lettings>" in read_pack_text(agent, tenancy)


def test_pack_dates_each_event(agent, tenancy):
    record_repair_event(tenancy, "Repair reported")

    assert "10 Jan 2027, 12:00 Repair reported" in read_pack_text(agent, tenancy)


def test_pack_leaves_out_internal_events(agent, tenancy):
    record_repair_event(tenancy, "Internal note added", is_internal=True)

    assert "Internal note" not in read_pack_text(agent, tenancy)


def test_pack_leaves_out_a_housemates_events(agent, tenancy):
    record_repair_event(create_tenancy(tenancy.property, room_name="Room 2"), "Lock replaced")

    assert "Lock replaced" not in read_pack_text(agent, tenancy)


def test_pack_holds_each_shared_documents_sha256(agent, tenancy):
    document = create_document(agent, tenancy.property, tenancy)

    assert db.session.get_one(File, document.file_id).sha256 in read_pack_text(
        agent, tenancy
    ).replace(" ", "")


def test_pack_is_deleted_after_seven_days(agent, tenancy, clock):
    client = sign_in(agent)
    pack = generate_pack(client, tenancy)
    clock.advance(days=7, seconds=1)
    run_jobs()

    assert client.get(f"/files/{pack['pdfFileId']}").status_code == 404
