from datetime import date, timedelta

import pytest
from sqlalchemy import select

from fanlight.core.access import Role
from fanlight.core.audit import AuditEvent
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.notifications.models import Notification
from tests.factories.accounts import create_agent, create_landlord, create_tenant
from tests.factories.documents import create_document
from tests.factories.files import create_file
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy, end_tenancy
from tests.support.client import get_error, get_item_ids, run_jobs, sign_in

WHOLE_HOUSE = {"visibleTo": ["tenant"], "isSharedWithAllTenancies": True}


def post_document(manager, home, **values):
    body = {
        "propertyId": str(home.id),
        "fileId": str(create_file(manager).id),
        "title": "House rules",
        "category": "other",
        "visibleTo": [],
    }
    return sign_in(manager).post("/documents", body | values)


def patch_document(manager, document_id, **changes):
    return sign_in(manager).patch(f"/documents/{document_id}", changes)


def can_read_document(membership, document):
    """Return whether the list, the record and the file, which must agree, are readable."""
    client = sign_in(membership)
    (answer,) = {
        document["id"] in get_item_ids(client.get("/documents")),
        client.get(f"/documents/{document['id']}").status_code == 200,
        client.get(f"/files/{document['fileId']}").status_code == 200,
    }
    return answer


def create_room_tenancy(house, room_name):
    tenant = create_tenant()
    tenancy = create_tenancy(
        house.property, tenant, room_name=room_name, start_date=date(2027, 1, 1)
    )
    return tenant, tenancy


def get_event_types(tenancy):
    return db.session.scalars(select(AuditEvent.type).filter_by(tenancy_id=tenancy.id)).all()


def test_an_agents_document_is_private_to_the_agency(house):
    colleague = create_agent(house.admin.agency_id, Role.AGENT_STAFF)

    document = post_document(house.admin, house.property).json

    readers = [colleague, house.landlord, house.tenant]
    assert [can_read_document(reader, document) for reader in readers] == [True, False, False]


def test_a_landlords_document_is_private_from_the_agency(house):
    document = post_document(house.landlord, house.property).json

    assert [can_read_document(reader, document) for reader in (house.landlord, house.admin)] == [
        True,
        False,
    ]


def test_a_private_document_does_not_pass_to_the_next_agency(house):
    document = post_document(house.admin, house.property).json
    next_admin = create_agent()

    house.property.agency_id = next_admin.agency_id

    assert [can_read_document(reader, document) for reader in (house.admin, next_admin)] == [
        False,
        False,
    ]


def test_sharing_with_the_landlord_notifies_only_them(house):
    create_agent(house.admin.agency_id)

    document = post_document(house.admin, house.property, visibleTo=["landlord", "agentAdmin"]).json

    assert can_read_document(house.landlord, document)
    assert db.session.scalars(select(Notification.membership_id)).all() == [house.landlord.id]


def test_a_share_defaults_to_the_only_active_tenancy(app):
    landlord, tenant = create_landlord(), create_tenant()
    home = create_property(landlord)
    create_tenancy(home, tenant)

    assert can_read_document(tenant, post_document(landlord, home, visibleTo=["tenant"]).json)


def test_a_share_in_a_house_of_rooms_must_name_its_tenants(house):
    response = post_document(house.admin, house.property, visibleTo=["tenant"])

    assert get_error(response) == (422, "sharedTenancyAmbiguous")


def test_a_vacant_home_has_no_tenants_to_share_with(house):
    response = post_document(house.admin, create_property(house.admin), **WHOLE_HOUSE)

    assert get_error(response) == (422, "noTenancyToShareWith")


def test_a_tenancy_id_alone_does_not_share(house):
    document = post_document(house.admin, house.property, tenancyId=str(house.tenancy.id)).json

    assert not can_read_document(house.tenant, document)


def test_the_whole_house_is_its_current_tenants_only(house):
    document = post_document(house.admin, house.property, **WHOLE_HOUSE).json
    newcomer, _ = create_room_tenancy(house, "Room 3")

    readers = [house.tenant, house.housemate, house.former_tenant, newcomer]
    assert [can_read_document(reader, document) for reader in readers] == [True, True, False, False]


def test_changing_another_role_does_not_extend_a_share_to_a_newcomer(house):
    document = post_document(house.admin, house.property, **WHOLE_HOUSE).json
    newcomer, _ = create_room_tenancy(house, "Room 3")

    patch_document(house.admin, document["id"], visibleTo=["tenant", "landlord"])

    readers = [house.landlord, house.tenant, newcomer]
    assert [can_read_document(reader, document) for reader in readers] == [True, True, False]


def test_other_shares_are_hidden_from_a_tenant(house):
    document = post_document(
        house.admin, house.property, visibleTo=["tenant", "landlord"], isSharedWithAllTenancies=True
    ).json
    sign_in(house.housemate).get(f"/files/{document['fileId']}")

    row = sign_in(house.tenant).get(f"/documents/{document['id']}").json

    assert row["tenancyIds"] == [str(house.tenancy.id)]
    assert (row["visibleTo"], row["firstOpenedAt"]) == (["tenant"], None)


def test_moving_a_share_removes_the_other_room(house):
    document = post_document(house.admin, house.property, **WHOLE_HOUSE).json

    patch_document(house.admin, document["id"], tenancyId=str(house.tenancy.id))

    assert [can_read_document(reader, document) for reader in (house.tenant, house.housemate)] == [
        True,
        False,
    ]


def test_a_former_tenant_keeps_a_document_that_is_shared_again(house):
    document = post_document(house.admin, house.property, **WHOLE_HOUSE).json
    end_tenancy(house.tenancy)
    newcomer, next_tenancy = create_room_tenancy(house, "Room 1")

    patch_document(house.admin, document["id"], tenancyId=str(next_tenancy.id))

    assert [can_read_document(reader, document) for reader in (house.tenant, newcomer)] == [
        True,
        True,
    ]


def test_nothing_new_is_shared_with_an_ended_tenancy(house):
    end_tenancy(house.tenancy)

    response = post_document(
        house.admin, house.property, visibleTo=["tenant"], tenancyId=str(house.tenancy.id)
    )

    assert get_error(response) == (409, "sharedTenancyClosed")


def test_switching_tenants_off_ends_their_access(house):
    document = post_document(house.admin, house.property, **WHOLE_HOUSE).json

    patch_document(house.admin, document["id"], visibleTo=[])

    assert not can_read_document(house.tenant, document)


@pytest.mark.parametrize("visible_to", [[], ["tenant"]])
def test_a_tenancy_of_another_property_is_refused(house, visible_to):
    tenancy = create_tenancy(create_property(house.admin))

    response = post_document(
        house.admin, house.property, visibleTo=visible_to, tenancyId=str(tenancy.id)
    )

    assert get_error(response) == (403, "forbidden")


def test_a_file_of_another_user_is_refused(house):
    response = post_document(house.admin, house.property, fileId=str(create_file(house.tenant).id))

    assert get_error(response) == (403, "forbidden")


def test_sharing_twice_is_recorded_and_notified_once(house):
    document = create_document(house.admin, house.property)

    for _ in range(2):
        patch_document(
            house.admin, document.id, visibleTo=["tenant"], tenancyId=str(house.tenancy.id)
        )

    assert get_event_types(house.tenancy) == ["document.shared"]
    assert db.session.scalars(select(Notification.membership_id)).all() == [house.tenant.id]


def test_only_a_tenants_first_download_is_recorded(house, clock):
    document = create_document(house.admin, house.property, house.tenancy)
    sign_in(house.admin).get(f"/files/{document.file_id}")
    expected_time = get_now() + timedelta(hours=1)

    for time in (expected_time, expected_time + timedelta(hours=1)):
        clock.move_to(time)
        sign_in(house.tenant).get(f"/files/{document.file_id}")

    row = sign_in(house.admin).get(f"/documents/{document.id}").json
    assert row["firstOpenedAt"].startswith(f"{expected_time:%Y-%m-%dT%H:%M}")
    assert get_event_types(house.tenancy).count("document.opened") == 1


def test_share_with_agency_staff_includes_their_admin(house):
    document = create_document(house.landlord, house.property, visible_to=["agentStaff"])

    assert sign_in(house.admin).get(f"/documents/{document.id}").status_code == 200


def test_generated_file_cannot_be_filed_for_other_readers(house):
    client = sign_in(house.admin)
    pack_id = client.post("/evidence-packs", {"tenancyId": str(house.tenancy.id)}).json["id"]
    run_jobs()
    body = {
        "propertyId": str(house.property.id),
        "fileId": client.get(f"/evidence-packs/{pack_id}").json["pdfFileId"],
        "title": "History",
        "category": "other",
    }

    assert get_error(client.post("/documents", body)) == (403, "forbidden")
