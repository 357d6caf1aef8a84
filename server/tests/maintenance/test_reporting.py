from uuid import uuid4

import pytest

from fanlight.accounts.models import Agency, User
from fanlight.core.database import db
from fanlight.files.models import JPEG_MIME
from tests.factories.accounts import create_landlord, create_tenant
from tests.factories.files import create_file
from tests.factories.maintenance import build_report
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, get_item_ids, run_concurrently, sign_in

PATH = "/maintenance-requests"


def create_photo_ids(uploader, photo_count):
    return [str(create_file(uploader, JPEG_MIME).id) for _ in range(photo_count)]


def count_visible_repairs(membership):
    return len(get_item_ids(sign_in(membership).get(PATH)))


def test_a_report_keeps_its_six_photos_in_order(house):
    photo_ids = create_photo_ids(house.tenant, 6)

    response = sign_in(house.tenant).post(
        PATH, build_report(house.property, photoFileIds=photo_ids)
    )

    assert response.status_code == 201
    assert response.json["status"] == "reported"
    assert response.json["photoFileIds"] == photo_ids
    assert response.json["tenancyId"] == str(house.tenancy.id)


@pytest.mark.parametrize("reporter_name", ["admin", "tenant"])
def test_the_reply_equals_the_stored_request(house, reporter_name):
    reporter = getattr(house, reporter_name)
    db.session.get_one(User, reporter.user_id).phone = "07700 900123"
    client = sign_in(reporter)

    reply = client.post(PATH, build_report(house.property, tenancyId=str(house.tenancy.id))).json

    assert reply == client.get(f"{PATH}/{reply['id']}").json


def test_a_seventh_photo_is_refused_with_the_limit(house):
    body = build_report(house.property, photoFileIds=create_photo_ids(house.tenant, 7))

    response = sign_in(house.tenant).post(PATH, body)

    assert get_error(response) == (422, "tooManyRepairPhotos")
    assert response.json["error"]["details"]["maxCount"] == 6


def test_a_pdf_is_not_a_photo(house):
    body = build_report(house.property, photoFileIds=[str(create_file(house.tenant).id)])

    assert get_error(sign_in(house.tenant).post(PATH, body)) == (415, "wrongFileType")


@pytest.mark.parametrize("description", [" \n ", "x" * 4001])
def test_a_blank_or_overlong_description_is_refused(house, description):
    body = build_report(house.property, description=description)

    assert sign_in(house.tenant).post(PATH, body).status_code == 422


def test_concurrent_replays_create_one_request(house):
    client, body = sign_in(house.tenant), build_report(house.property, id=str(uuid4()))

    def send_report():
        return client.post(PATH, body, headers={"Idempotency-Key": "entry-1"}).status_code

    assert run_concurrently(send_report, send_report) == [201, 201]
    assert get_item_ids(client.get(PATH)) == [body["id"]]


@pytest.mark.parametrize("reporter_name", ["tenant", "housemate"])
def test_a_used_id_is_refused(house, repair, reporter_name):
    client = sign_in(getattr(house, reporter_name))
    body = build_report(house.property, id=str(repair.id))

    assert get_error(client.post(PATH, body)) == (409, "repairAlreadySent")


def test_a_manager_report_is_shared_with_the_only_active_tenancy(app):
    landlord, tenant = create_landlord(), create_tenant()
    home = create_property(landlord)
    create_tenancy(home, tenant)

    sign_in(landlord).post(PATH, build_report(home))

    assert count_visible_repairs(tenant) == 1


def test_a_manager_can_report_at_a_vacant_home(app):
    landlord = create_landlord()

    response = sign_in(landlord).post(PATH, build_report(create_property(landlord)))

    assert (response.status_code, response.json["tenancies"]) == (201, [])


@pytest.mark.parametrize(
    ("sharing", "expected_count"),
    [
        ({}, 0),
        ({"isSharedWithAllTenancies": True}, 1),
        ({"isSharedWithAllTenancies": True, "isManagersOnly": True}, 0),
    ],
)
def test_a_manager_report_in_a_shared_house_needs_a_share(house, sharing, expected_count):
    sign_in(house.staff).post(PATH, build_report(house.property, **sharing))

    assert [count_visible_repairs(house.tenant), count_visible_repairs(house.housemate)] == [
        expected_count
    ] * 2


def test_a_whole_house_report_does_not_reach_a_later_tenancy(house):
    sign_in(house.staff).post(PATH, build_report(house.property, isSharedWithAllTenancies=True))
    newcomer = create_tenant()
    create_tenancy(house.property, newcomer, room_name="Room 3")

    assert count_visible_repairs(newcomer) == 0


def test_a_whole_house_report_names_only_the_readers_tenancy(house):
    body = build_report(house.property, isSharedWithAllTenancies=True)
    request_id = sign_in(house.staff).post(PATH, body).json["id"]

    detail = sign_in(house.tenant).get(f"{PATH}/{request_id}").json

    assert detail["tenancies"] == [{"id": str(house.tenancy.id), "roomName": "Room 1"}]


def test_a_tenant_gets_the_agency_out_of_hours_phone(house):
    db.session.get_one(Agency, house.admin.agency_id).out_of_hours_phone = "0113 496 0123"

    [home] = sign_in(house.tenant).get("/maintenance-homes").json["items"]

    assert home["emergencyPhone"] == "0113 496 0123"


def test_a_tenant_of_a_self_managed_home_gets_the_landlord_phone(app):
    tenant = create_tenant()
    create_tenancy(create_property(create_landlord(phone="07700 900412")), tenant)

    [home] = sign_in(tenant).get("/maintenance-homes").json["items"]

    assert home["emergencyPhone"] == "07700 900412"
