import pytest

from tests.factories.accounts import create_agent
from tests.factories.imports import build_csv, preview_sheet
from tests.support.client import get_error, run_jobs, sign_in

pytestmark = pytest.mark.usefixtures("app")

OWNERLESS_ROW = {"Address line 1": "2 Oak Road", "Landlord name": ""}


def create_owner_id(client):
    return client.post("/contacts", json={"name": "Olive Grant"}).json["id"]


def choose_default_landlord(client, record, landlord_id):
    path = f"/imports/{record['id']}/default-landlord"
    response = client.post(path, json={"landlordId": landlord_id})
    run_jobs()
    return response


def test_default_landlord_owns_only_the_homes_without_one():
    client = sign_in(create_agent())
    record = preview_sheet(client, build_csv({}, OWNERLESS_ROW))
    owner_id = create_owner_id(client)

    choose_default_landlord(client, record, owner_id)
    client.post(f"/imports/{record['id']}/confirm")
    run_jobs()

    homes = client.get("/properties").json["items"]
    assert [
        (home["address1"], home["tenantNames"]) for home in homes if home["landlordId"] == owner_id
    ] == [("2 Oak Road", ["Sam Reed"])]


def test_clearing_the_default_landlord_rejects_the_row_again():
    client = sign_in(create_agent())
    record = preview_sheet(client, build_csv(OWNERLESS_ROW))
    choose_default_landlord(client, record, create_owner_id(client))

    choose_default_landlord(client, record, None)

    errors = client.get(f"/imports/{record['id']}").json["errors"]
    assert [error["code"] for error in errors] == ["landlordMissing"]


def test_owner_of_another_agency_cannot_be_the_default_landlord():
    client = sign_in(create_agent())
    record = preview_sheet(client, build_csv(OWNERLESS_ROW))

    response = choose_default_landlord(client, record, create_owner_id(sign_in(create_agent())))

    assert get_error(response) == (403, "forbidden")
