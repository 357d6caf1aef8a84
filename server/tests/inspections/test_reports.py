import pytest

from fanlight.accounts.models import Agency
from fanlight.core.database import db
from fanlight.evidence.queries import get_history
from fanlight.files.models import JPEG_MIME
from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_tenant
from tests.factories.files import create_file
from tests.factories.inspections import InspectionItemFactory, build_item, create_report
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, run_jobs, sign_in
from tests.support.pdf import extract_pdf_pages


def finalise_inspection(client, path, *items, **body):
    client.patch(path, {"items": list(items)})
    response = client.post(f"{path}/finalise", {"sharedWithTenant": False, **body})
    assert response.status_code == 200, response.text
    run_jobs()
    return client.get(path).json


def read_pages(client, report):
    content = client.get(f"/files/{report['pdfFileId']}").data
    return extract_pdf_pages(content)


@pytest.fixture
def photo_id(house):
    return str(create_file(house.admin, JPEG_MIME).id)


@pytest.mark.parametrize("inspection_type", ["midTerm", "hmo", "hhsrs"])
def test_a_tenant_reads_a_shared_report_with_the_footer(house, agent, photo_id, inspection_type):
    db.session.get_one(Agency, house.admin.agency_id).report_footer = "Smith & <Sons> Ltd"
    home, tenant = create_property(house.admin, house.landlord), create_tenant()
    create_tenancy(home, tenant)
    inspection = agent.post("/inspections", {"propertyId": str(home.id), "type": inspection_type})
    item = build_item(rating=2, note="<b>Drips</b>", photoFileIds=[photo_id])

    report = finalise_inspection(
        agent, f"/inspections/{inspection.json['id']}", item, sharedWithTenant=True
    )

    pages = read_pages(sign_in(tenant), report)
    assert all("Smith & <Sons> Ltd" in page for page in pages)
    assert "Sink and taps Poor <b>Drips</b> Photo 1: Sink and taps, Kitchen" in pages[1]


def test_an_unrated_item_is_reported_as_not_inspected(agent, path):
    report = finalise_inspection(agent, path, build_item(rating=None))

    assert "Sink and taps Not inspected" in read_pages(agent, report)[1]


def test_the_cover_marks_a_room_without_results_as_not_inspected(agent, path):
    report = finalise_inspection(agent, path, build_item(rating=None))

    assert "Kitchen 0 of 1 Not inspected" in read_pages(agent, report)[0]


def test_the_summary_follows_a_cover_that_overflows(agent, path):
    agent.patch(path, {"items": [build_item(room=f"Room {index}") for index in range(20)]})

    report = finalise_inspection(agent, path, build_item())

    assert "Kitchen 1 of 1 None Summary: what needs action" in read_pages(agent, report)[1]


def test_the_report_lists_what_changed(house, agent):
    InspectionItemFactory(inspection_id=create_report(house.property, house.admin).id, rating=5)
    body = {"propertyId": str(house.property.id), "type": "midTerm"}
    path = f"/inspections/{agent.post('/inspections', body).json['id']}"

    report = finalise_inspection(agent, path, build_item(rating=3))

    assert "Sink and taps Kitchen Excellent Fair Worse" in read_pages(agent, report)[1]


def test_an_unshared_report_and_its_photos_are_refused_to_tenants(house, agent, path, photo_id):
    report = finalise_inspection(agent, path, build_item(photoFileIds=[photo_id]))
    tenant = sign_in(house.tenant)

    for refused_path in (path, f"/files/{report['pdfFileId']}", f"/files/{photo_id}"):
        assert tenant.get(refused_path).status_code == 403
    assert tenant.get("/inspections").json["items"] == []
    assert tenant.get("/documents").json["items"] == []


def test_a_removed_photo_is_not_shared(house, agent, path, photo_id):
    [item] = agent.patch(path, {"items": [build_item(photoFileIds=[photo_id])]}).json["items"]

    finalise_inspection(agent, path, {"id": item["id"], "photoFileIds": []}, sharedWithTenant=True)

    assert sign_in(house.tenant).get(f"/files/{photo_id}").status_code == 404


def test_sharing_later_notifies_files_and_records_once(house, agent, path):
    report = finalise_inspection(agent, path)
    tenant = sign_in(house.tenant)

    for _ in range(2):
        assert agent.post(f"{path}/share", {}).json["sharedWithTenant"]

    notifications = tenant.get("/notifications").json["items"]
    assert [notification["kind"] for notification in notifications] == ["inspectionShared"]
    assert [item["fileId"] for item in tenant.get("/documents").json["items"]] == [
        report["pdfFileId"]
    ]
    assert [event.type for event in get_history(house.tenancy.id)].count("inspection.shared") == 1


def test_a_whole_house_share_reaches_only_current_tenancies(house, agent, path):
    finalise_inspection(agent, path, sharedWithTenant=True, isSharedWithAllTenancies=True)
    later_tenant = create_tenant()
    create_tenancy(house.property, later_tenant, room_name="Room 3")

    readers = [house.tenant, house.housemate, house.former_tenant, later_tenant]
    assert [sign_in(reader).get(path).status_code for reader in readers] == [200, 200, 403, 403]


def test_an_ambiguous_share_leaves_the_inspection_in_progress(house, agent):
    body = {"propertyId": str(house.property.id), "type": "hmo"}
    path = f"/inspections/{agent.post('/inspections', body).json['id']}"

    response = agent.post(f"{path}/finalise", {"sharedWithTenant": True})

    assert get_error(response) == (422, "sharedTenancyAmbiguous")
    assert agent.get(path).json["status"] == "inProgress"


def test_a_vacant_homes_report_is_finalised_unshared(house, agent):
    body = {"propertyId": str(create_property(house.admin, house.landlord).id), "type": "hmo"}
    path = f"/inspections/{agent.post('/inspections', body).json['id']}"

    report = finalise_inspection(agent, path, sharedWithTenant=True)

    assert (report["status"], report["sharedWithTenant"]) == ("final", False)


def test_a_report_for_an_ended_tenancy_is_finalised_unshared(house, agent, path):
    house.tenancy.status, house.tenancy.end_date = TenancyStatus.ENDED, house.tenancy.start_date

    report = finalise_inspection(agent, path, sharedWithTenant=True)

    assert (report["status"], report["sharedTenancyIds"]) == ("final", [])


def test_an_inspection_in_progress_cannot_be_shared(agent, path):
    assert get_error(agent.post(f"{path}/share", {})) == (409, "inspectionNotFinal")


def test_a_tenants_comment_is_hidden_from_other_tenancies(house, agent, path):
    finalise_inspection(agent, path, sharedWithTenant=True, isSharedWithAllTenancies=True)
    housemate = sign_in(house.housemate)

    sign_in(house.tenant).post(f"{path}/comments", {"body": "Not my mess."})
    agent.post(f"{path}/comments", {"body": "Thank you all."})

    assert len(agent.get(path).json["comments"]) == 2
    assert [item["body"] for item in housemate.get(path).json["comments"]] == ["Thank you all."]


def test_a_former_tenant_reads_but_cannot_comment(house, agent, path):
    finalise_inspection(agent, path, sharedWithTenant=True)
    house.tenancy.status, house.tenancy.end_date = TenancyStatus.ENDED, house.tenancy.start_date
    tenant = sign_in(house.tenant)

    assert tenant.get(path).json["canComment"] is False
    response = tenant.post(f"{path}/comments", {"body": "Hello"})
    assert get_error(response) == (403, "inspectionCommentsClosed")


def test_an_item_becomes_one_repair_with_its_photos(agent, path, photo_id):
    item = build_item(kind="alarm", rating=1, note="No sound", photoFileIds=[photo_id])
    [item] = finalise_inspection(agent, path, item)["items"]

    for _ in range(2):
        report = agent.post(f"{path}/items/{item['id']}/repair").json

    [repair] = agent.get("/maintenance-requests").json["items"]
    assert repair["id"] == report["items"][0]["repairId"]
    assert (repair["urgency"], repair["photoFileIds"]) == ("urgent", [photo_id])
    assert "No sound" in repair["description"]


def test_a_long_note_is_printed_in_full_once(agent, path):
    report = finalise_inspection(
        agent, path, build_item(rating=1, note="Mould. " * 500 + "Last words.")
    )

    assert " ".join(read_pages(agent, report)).count("Last words.") == 1
