from datetime import date

import pytest

from fanlight.accounts.models import Contact
from fanlight.core.audit import record_event
from fanlight.core.database import db
from fanlight.core.records import RecordType
from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_tenant
from tests.factories.files import create_file
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_item_ids, sign_in


@pytest.fixture
def room_lets(landlord, landlord_client):
    """Two let rooms of a five-room house, each with its tenant's client and agreement PDF."""
    house = create_property(landlord, is_hmo=True, bedrooms=5)
    lets = []
    for room_name, rent_pence in [("Room 1", 131_313), ("Room 2", 142_424)]:
        tenant = create_tenant()
        tenancy = create_tenancy(
            house, tenant, room_name=room_name, rent_pence=rent_pence, is_already_signed=True
        )
        body = {"fileId": str(create_file(landlord).id)}
        tenancy_json = landlord_client.post(f"/tenancies/{tenancy.id}/agreement-file", body).json
        lets.append((sign_in(tenant), tenancy_json))
    return lets


@pytest.mark.parametrize(("own_index", "other_index"), [(0, 1), (1, 0)])
def test_housemates_cannot_read_each_others_rent_papers_or_files(room_lets, own_index, other_index):
    (client, own), (_, other) = room_lets[own_index], room_lets[other_index]

    def get_status_codes(tenancy):
        paths = ["/tenancies/{id}", "/tenancies/{id}/events", "/files/{agreementFileId}"]
        return {client.get(path.format(**tenancy)).status_code for path in paths}

    documents = client.get(f"/documents?propertyId={own['propertyId']}").json["items"]
    assert (get_status_codes(own), get_status_codes(other)) == ({200}, {403})
    assert get_item_ids(client.get(f"/tenancies?propertyId={own['propertyId']}")) == [own["id"]]
    assert [item["fileId"] for item in documents] == [own["agreementFileId"]]
    assert client.get(f"/properties/{own['propertyId']}").status_code == 403


def test_former_tenant_keeps_own_agreement(room_lets, landlord_client):
    client, tenancy = room_lets[0]

    landlord_client.post(f"/tenancies/{tenancy['id']}/end", {"endDate": "2027-01-01"})

    assert client.get(f"/files/{tenancy['agreementFileId']}").status_code == 200


def test_joint_tenant_sees_only_own_email(home, tenant, tenant_client):
    tenancy = create_tenancy(home, tenant, create_tenant())

    tenants = tenant_client.get(f"/tenancies/{tenancy.id}").json["tenants"]

    assert [item["email"] for item in tenants] == [tenancy.tenants[0].email, None]


@pytest.mark.parametrize(
    ("record_type", "is_internal"), [(RecordType.TENANCY, True), (RecordType.REFERENCE, False)]
)
def test_managers_events_are_hidden_from_tenant(
    home, tenant, tenant_client, landlord_client, record_type, is_internal
):
    tenancy = create_tenancy(home, tenant)
    record_event(
        None,
        record_type,
        tenancy.id,
        "test",
        "Test",
        tenancy_id=tenancy.id,
        is_internal=is_internal,
    )
    path = f"/tenancies/{tenancy.id}/events"

    assert [len(get_item_ids(client.get(path))) for client in (landlord_client, tenant_client)] == [
        1,
        0,
    ]


def test_list_filters_by_property_and_status(landlord, landlord_client, home):
    create_tenancy(create_property(landlord))
    create_tenancy(
        home, status=TenancyStatus.ENDED, start_date=date(2024, 1, 1), end_date=date(2024, 6, 1)
    )
    tenancy = create_tenancy(home)

    response = landlord_client.get(f"/tenancies?propertyId={home.id}&status=active")

    assert get_item_ids(response) == [str(tenancy.id)]


@pytest.mark.parametrize("path", ["/tenancies", "/tenancies/{id}", "/tenancies/{id}/events"])
def test_tenancy_reads_have_a_bounded_query_count(landlord_client, room_lets, sql_statements, path):
    sql_statements.clear()

    response = landlord_client.get(path.format(**room_lets[0][1]))

    assert response.status_code == 200
    assert len(sql_statements) <= 5


def test_tenant_who_was_added_later_sees_no_earlier_history(home, landlord_client, tenant):
    tenancy = create_tenancy(home, status=TenancyStatus.DRAFT)
    path = f"/tenancies/{tenancy.id}"
    landlord_client.post(f"{path}/invites")
    body = {"tenants": [{"name": "Noor Rahman", "email": "noor@example.test"}]}
    contact_id = landlord_client.patch(path, body).json["tenantIds"][0]
    db.session.get_one(Contact, contact_id).user_id = tenant.user_id

    events = sign_in(tenant).get(f"{path}/events").json["items"]

    assert [event["type"] for event in events] == ["tenancyEdited"]
