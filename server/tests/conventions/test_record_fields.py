"""A record has its core fields under the same names in a list and at `GET /COLLECTION/{id}`."""

import pytest

from tests.access.scenario import Scenario
from tests.factories.agreements import create_draft_agreement, create_draft_tenancy
from tests.factories.documents import create_document
from tests.factories.maintenance import create_repair
from tests.factories.marketplace import create_approved_supplier, create_offering, create_order
from tests.factories.properties import create_property
from tests.factories.rent_notices import create_notice
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_item_ids, sign_in

FIELD_NAMES = {
    "/properties": "agencyId landlordId address1 town postcode type bedrooms isHmo gasSafetyExpiry"
    " epcExpiry eicrExpiry wizardStep status",
    "/tenancies": "propertyId tenantIds startDate rentPence rentPeriod depositPence status"
    " lastRentIncreaseDate",
    "/suppliers": "name serviceTypes coverageAreas approved",
    "/offerings": "supplierId serviceType pricePence",
    "/orders": "propertyId offeringId orderedBy requestedDate proposedDate notes status"
    " deliverableFileIds",
    "/rent-notices": "tenancyId currentRentPence proposedRentPence servedDate effectiveDate"
    " pdfFileId status tenantNote",
    "/maintenance-requests": "propertyId reportedBy category urgency description photoFileIds"
    " status",
    "/documents": "propertyId fileId title category visibleTo tenancyId",
    "/threads": "contextType contextId memberIds",
    "/agency/staff": "userId name email role",
}


@pytest.fixture
def house(app):
    return Scenario()


@pytest.fixture
def client(house):
    return sign_in(house.admin)


def select_fields(record, field_names):
    return {name: record[name] for name in field_names.split()}


def create_listed_records(house):
    tenancy = create_tenancy(create_property(house.admin), house.tenant, allows_email_service=True)
    sign_in(house.tenant).post(f"{create_notice(house.admin, tenancy)}/accept", {"note": "Fine."})
    create_order(
        house.property, house.admin, create_offering(create_approved_supplier(house.admin))
    )
    create_repair(house.property, house.admin)
    create_document(house.admin, tenancy.property, tenancy)


def test_list_rows_and_single_reads_have_the_same_core_fields(house, client):
    create_listed_records(house)

    for path, field_names in FIELD_NAMES.items():
        row = client.get(path).json["items"][0]
        record = client.get(f"{path}/{row['id']}").json
        assert select_fields(row, field_names) == select_fields(record, field_names), path


def test_listed_agreement_names_the_user_of_each_signer(house, client):
    create_draft_agreement(client, create_draft_tenancy(create_property(house.admin), house.tenant))

    signers = client.get("/agreements").json["items"][0]["signers"]

    expected_user_ids = [str(house.tenant.user_id), str(house.admin.user_id)]
    assert [signer["userId"] for signer in signers] == expected_user_ids


def test_listed_notice_hides_the_note_of_a_joint_tenant(house):
    home = create_property(house.admin)
    tenancy = create_tenancy(home, house.tenant, house.housemate, allows_email_service=True)
    sign_in(house.tenant).post(f"{create_notice(house.admin, tenancy)}/accept", {"note": "Fine."})

    assert sign_in(house.housemate).get("/rent-notices").json["items"][0]["tenantNote"] is None


def test_agency_has_its_creator_and_no_logo_url_before_an_upload(house, client):
    agency = client.get("/agency").json

    assert (agency["createdBy"], agency["logoUrl"]) == (str(house.admin.user_id), None)


def test_invited_owner_reads_the_contact_in_landlord_id(house):
    response = sign_in(house.landlord).get(f"/contacts/{house.property.landlord_id}")

    assert response.json["userId"] == str(house.landlord.user_id)


@pytest.mark.parametrize("search", ["mill lane", "zak"])
def test_tenancy_search_matches_the_address_or_a_tenant(house, client, search):
    tenancy = create_tenancy(create_property(house.admin, address1="4 Mill Lane"))
    tenancy.tenants[0].name = "Łukasz Żak"

    assert get_item_ids(client.get(f"/tenancies?search={search}")) == [str(tenancy.id)]


@pytest.mark.parametrize("search", ["mill lane", "zak"])
@pytest.mark.parametrize("path", ["/agreements", "/rent-notices"])
def test_search_of_a_tenancys_records_matches_the_address_or_a_tenant(house, client, path, search):
    home = create_property(house.admin, address1="4 Mill Lane")
    if path == "/agreements":
        tenancy = create_draft_tenancy(home, house.tenant)
        create_draft_agreement(client, tenancy)
    else:
        tenancy = create_tenancy(home, house.tenant, allows_email_service=True)
        create_notice(house.admin, tenancy)
    tenancy.tenants[0].name = "Łukasz Żak"

    items = client.get(f"{path}?search={search}").json["items"]

    assert [item["tenancyId"] for item in items] == [str(tenancy.id)]


def test_search_that_matches_nothing_gives_empty_lists(house, client):
    create_listed_records(house)
    create_draft_agreement(client, create_draft_tenancy(create_property(house.admin)))

    for path in {*FIELD_NAMES, "/agreements"} - {"/agency/staff"}:
        assert get_item_ids(client.get(f"{path}?search=unmatched")) == [], path


@pytest.mark.parametrize(
    ("age_days", "status", "expected_count"),
    [(6, "pending", 1), (6, "expired", 0), (7, "pending", 0), (7, "expired", 1), (6, "revoked", 0)],
)
def test_invites_are_filtered_by_status(client, clock, age_days, status, expected_count):
    client.post("/invites", {"email": "sam@example.test", "role": "agentStaff"})
    clock.advance(days=age_days)

    assert len(get_item_ids(client.get(f"/invites?status={status}"))) == expected_count
