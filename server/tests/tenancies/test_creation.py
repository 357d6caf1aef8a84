from datetime import date
from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from fanlight.properties.models import Nation, PropertyStatus
from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_landlord
from tests.factories.files import create_file
from tests.factories.tenancies import build_tenancy_body, create_tenancy
from tests.support.client import get_error, get_item_ids, run_concurrently

SAM = {"name": "Sam Reed", "email": "sam@example.test"}


@pytest.fixture
def post_tenancy(landlord_client, home):
    return lambda **values: landlord_client.post("/tenancies", build_tenancy_body(home, **values))


def test_new_tenancy_is_draft_with_joint_tenants_in_order(post_tenancy):
    response = post_tenancy(tenants=[{"name": "Siân Ŵyn", "email": " Sian@Example.test "}, SAM])

    assert (response.status_code, response.json["status"]) == (201, "draft")
    assert [(item["name"], item["email"]) for item in response.json["tenants"]] == [
        ("Siân Ŵyn", "sian@example.test"),
        ("Sam Reed", "sam@example.test"),
    ]


def test_periods_default_to_start_date_and_email_service_to_false(post_tenancy):
    tenancy = post_tenancy().json

    assert (tenancy["periodStartDate"], tenancy["allowsEmailService"]) == ("2027-02-01", False)


def test_deposit_above_cap_is_refused_with_cap(post_tenancy):
    response = post_tenancy(depositPence=150_100)

    assert get_error(response) == (422, "depositAboveCap")
    assert response.json["error"]["details"] == {"field": "depositPence", "capPence": 150_000}


@pytest.mark.parametrize(
    ("query", "expected_cap_pence"),
    [("nation=wales", 150_000), ("nation=wales&isAlreadySigned=true", None)],
)
def test_deposit_cap_route_returns_the_cap(landlord_client, query, expected_cap_pence):
    response = landlord_client.get(f"/deposit-cap?rentPence=130000&rentPeriod=monthly&{query}")

    assert response.json == {"capPence": expected_cap_pence}


@pytest.mark.parametrize(
    ("second_tenant", "expected_code"),
    [({"name": "Jo"}, "tenantEmailMissing"), ({**SAM, "name": "Jo"}, "duplicateTenantEmail")],
)
def test_each_signer_needs_own_email(post_tenancy, second_tenant, expected_code):
    response = post_tenancy(tenants=[SAM, second_tenant])

    assert get_error(response) == (422, expected_code)
    assert response.json["error"]["details"]["field"] == "tenants.1.email"


def test_already_signed_tenancy_is_active_without_email(post_tenancy):
    response = post_tenancy(isAlreadySigned=True, startDate="2024-04-01", tenants=[{"name": "Jo"}])

    assert response.json["status"] == "active"


def test_already_signed_tenancy_may_hold_lawful_higher_deposit(post_tenancy, home):
    home.nation = Nation.SCOTLAND

    assert post_tenancy(isAlreadySigned=True, depositPence=260_000).status_code == 201


def test_first_increase_alone_is_also_the_last(post_tenancy):
    response = post_tenancy(
        isAlreadySigned=True, startDate="2024-04-01", firstRentIncreaseDate="2026-04-01"
    )

    assert response.json["lastRentIncreaseDate"] == "2026-04-01"


def test_signed_agreement_pdf_becomes_document(post_tenancy, landlord, landlord_client, home):
    file_id = str(create_file(landlord).id)

    post_tenancy(isAlreadySigned=True, agreementFileId=file_id)

    documents = landlord_client.get(f"/documents?propertyId={home.id}").json["items"]
    assert [item["fileId"] for item in documents] == [file_id]


def test_foreign_agreement_file_is_refused_and_creates_nothing(post_tenancy, landlord_client):
    file_id = str(create_file(create_landlord()).id)

    response = post_tenancy(isAlreadySigned=True, agreementFileId=file_id)

    assert response.status_code == 403
    assert get_item_ids(landlord_client.get("/tenancies")) == []


@pytest.mark.parametrize("status", [PropertyStatus.DRAFT, PropertyStatus.ARCHIVED])
def test_only_active_property_is_let(post_tenancy, home, status):
    home.status = status

    assert get_error(post_tenancy()) == (409, "propertyNotActive")


@pytest.mark.parametrize(
    ("existing_values", "room_name", "expected_status_code"),
    [
        ({}, None, 409),
        ({}, "Room 1", 409),
        ({"room_name": "Room 1"}, None, 409),
        ({"room_name": "Room 1"}, " room  1", 409),
        ({"room_name": "Room 1"}, "Room 2", 201),
        ({"end_date": date(2027, 2, 1)}, None, 409),
        ({"end_date": date(2027, 1, 31)}, None, 201),
        ({"status": TenancyStatus.DRAFT}, None, 409),
        ({"status": TenancyStatus.CANCELLED}, None, 201),
    ],
)
def test_lets_of_one_room_or_home_cannot_overlap(
    post_tenancy, home, existing_values, room_name, expected_status_code
):
    create_tenancy(home, **existing_values)

    assert post_tenancy(roomName=room_name).status_code == expected_status_code


def test_concurrent_lets_create_one_and_the_error_names_it(post_tenancy):
    responses = run_concurrently(post_tenancy, partial(post_tenancy, roomName="Room 1"))

    created, refused = sorted(responses, key=lambda response: response.status_code)
    assert get_error(refused) == (409, "tenancyOverlap")
    assert refused.json["error"]["details"]["tenancyId"] == created.json["id"]


@pytest.mark.parametrize("room_name", [None, "ROOM 1"])
def test_database_refuses_overlap(home, room_name):
    create_tenancy(home, room_name="Room 1")

    with pytest.raises(IntegrityError, match="ex_tenancies_no_overlap"):
        create_tenancy(home, room_name=room_name)
