import json
from io import BytesIO
from zipfile import ZipFile

from fanlight.privacy import exports
from tests.factories.accounts import create_tenant
from tests.factories.maintenance import MaintenanceCommentFactory, create_repair
from tests.factories.messaging import create_message
from tests.privacy.history import create_signed_letting, upload_document
from tests.privacy.support import (
    EMAIL,
    IP_ADDRESS,
    MENTION,
    TRACE_PATTERN,
    create_pdf_upload,
    extract_text,
)
from tests.support.client import get_item_ids, run_jobs, sign_in


def prepare_export(client):
    export_id = client.post("/me/exports").json["id"]
    run_jobs()
    return client.get(f"/me/exports/{export_id}").json


def download_export(membership):
    client = sign_in(membership)
    return client.get(f"/files/{prepare_export(client)['fileId']}").data


def test_export_holds_own_records_and_files():
    letting = create_signed_letting()
    file = create_pdf_upload(letting.tenant, "My payslip")
    create_message(letting.tenant, letting.tenancy, "Attached.", attachmentFileId=str(file.id))

    archive = ZipFile(BytesIO(download_export(letting.tenant)))

    data = json.loads(archive.read("data.json"))
    paths = {entry["id"]: entry["path"] for entry in data["files"]}
    assert data["profile"]["email"] == EMAIL
    assert [tenancy["rentPence"] for tenancy in data["tenancies"]] == [130_000]
    assert [message["body"] for message in data["messages"]] == ["Attached."]
    assert data["signatures"][0]["ipAddress"] == IP_ADDRESS
    assert set(paths) == {str(file.id), data["signatures"][0]["signatureFileId"]}
    assert "My payslip" in extract_text(archive.read(paths[str(file.id)]))


def test_export_holds_nothing_of_another_party():
    letting = create_signed_letting()
    agent, tenancy = letting.agent, letting.tenancy
    create_message(letting.tenant, tenancy, MENTION)
    create_message(agent, tenancy, MENTION)
    upload_document(agent, tenancy, MENTION)
    repair = create_repair(tenancy.property, agent, tenancy, description=MENTION)
    MaintenanceCommentFactory(
        request_id=repair.id, author_id=agent.user_id, body=MENTION, is_internal=True
    )

    texts = [extract_text(download_export(member)) for member in (letting.joint_tenant, agent)]

    assert [TRACE_PATTERN.findall(text) for text in texts] == [[], []]


def test_export_is_deleted_after_seven_days(clock, storage_directory):
    client = sign_in(create_tenant())
    export = prepare_export(client)
    clock.advance(days=6, hours=23)
    assert client.get(f"/files/{export['fileId']}").status_code == 200

    clock.advance(hours=1)
    run_jobs()
    assert client.get(f"/files/{export['fileId']}").status_code == 404
    assert list(storage_directory.glob("*/*")) == []


def test_repeated_request_joins_the_export_being_prepared():
    client = sign_in(create_tenant())

    assert client.post("/me/exports").json == client.post("/me/exports").json


def test_new_export_replaces_the_previous_one():
    client = sign_in(create_tenant())
    prepare_export(client)
    export = prepare_export(client)

    assert get_item_ids(client.get("/me/exports")) == [export["id"]]


def test_export_that_keeps_failing_is_reported(clock, monkeypatch):
    monkeypatch.setattr(exports, "write_zip", lambda *_: 1 / 0)
    client = sign_in(create_tenant())
    export = prepare_export(client)
    clock.advance(minutes=11)
    run_jobs()

    assert client.get(f"/me/exports/{export['id']}").json["status"] == "failed"
