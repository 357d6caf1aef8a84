import pytest

from fanlight.core.audit import AuditEvent
from fanlight.core.database import db
from fanlight.files.models import JPEG_MIME
from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import ContactFactory, create_agent, create_landlord
from tests.factories.files import create_file
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, sign_in


@pytest.fixture
def agent(app):
    return create_agent()


@pytest.fixture
def owner(app):
    return create_landlord()


@pytest.fixture
def home(agent, owner):
    return create_property(agent, owner)


@pytest.fixture
def path(home):
    return f"/properties/{home.id}"


@pytest.mark.parametrize(
    "changes",
    [
        {"address1": "A & B <Lettings>"},
        {"postcode": "YO1 7HH"},
        {"bedrooms": 0},
        {"isHmo": True},
        {"epcRating": "C"},
        {"hmoLicenceExpiry": "2030-01-01"},
    ],
)
def test_changing_one_field_changes_no_other(agent, path, changes):
    client = sign_in(agent)
    original = client.get(path).json

    assert client.patch(path, changes).json == original | changes


@pytest.mark.parametrize("postcode", ["EH1 1AA", "HR3 5DF"])
def test_postcode_that_may_change_the_nation_requires_a_nation(agent, path, postcode):
    assert get_error(sign_in(agent).patch(path, {"postcode": postcode})) == (422, "nationRequired")


def test_expiry_change_is_logged(agent, home, path):
    sign_in(agent).patch(path, {"epcExpiry": "2035-03-10", "bedrooms": home.bedrooms})

    summaries = [event.summary for event in db.session.query(AuditEvent)]
    assert summaries == ["EPC expiry set to 10 March 2035"]


def test_replaced_owner_loses_access(agent, owner, path):
    new_owner = ContactFactory(agency_id=agent.agency_id)

    sign_in(agent).patch(path, {"landlordId": str(new_owner.id)})

    assert sign_in(owner).get(path).status_code == 403


def test_another_agencys_contact_cannot_be_the_owner(agent, path):
    foreign_contact = ContactFactory(agency_id=create_agent().agency_id)

    assert sign_in(agent).patch(path, {"landlordId": str(foreign_contact.id)}).status_code == 403


def test_landlord_cannot_change_the_owner(owner, path):
    response = sign_in(owner).patch(path, {"landlordId": str(owner.contact_id)})

    assert get_error(response) == (403, "ownerNotChangeable")


def test_agency_cannot_replace_the_owner_who_appointed_it(agent, owner):
    appointed_home = create_property(owner, agency_id=agent.agency_id)
    changes = {"landlordId": str(ContactFactory(agency_id=agent.agency_id).id)}

    response = sign_in(agent).patch(f"/properties/{appointed_home.id}", changes)

    assert get_error(response) == (403, "ownerNotChangeable")


def test_cover_photo_is_readable_by_the_owner_until_it_is_removed(agent, owner, path):
    photo = create_file(agent, JPEG_MIME)
    agent_client, owner_client = sign_in(agent), sign_in(owner)

    agent_client.patch(path, {"coverFileId": str(photo.id)})
    assert owner_client.get(f"/files/{photo.id}").status_code == 200
    assert sign_in(create_landlord()).get(f"/files/{photo.id}").status_code == 403

    agent_client.patch(path, {"coverFileId": None})
    assert owner_client.get(f"/files/{photo.id}").status_code in {403, 404}


def test_another_users_upload_cannot_be_the_cover(agent, path):
    foreign_photo = create_file(create_landlord(), JPEG_MIME)

    assert sign_in(agent).patch(path, {"coverFileId": str(foreign_photo.id)}).status_code == 403


def test_pdf_cannot_be_the_cover(agent, path):
    assert (
        sign_in(agent).patch(path, {"coverFileId": str(create_file(agent).id)}).status_code == 415
    )


@pytest.mark.parametrize("status", [TenancyStatus.DRAFT, TenancyStatus.ACTIVE])
def test_property_with_an_open_tenancy_cannot_be_archived(agent, home, path, status):
    create_tenancy(home, status=status)

    assert get_error(sign_in(agent).post(f"{path}/archive")) == (409, "propertyHasTenancies")


def test_archived_property_is_read_only_until_restored(agent, path):
    client = sign_in(agent)

    client.post(f"{path}/archive")
    assert get_error(client.patch(path, {"bedrooms": 4})) == (409, "propertyArchived")

    client.post(f"{path}/restore")
    assert client.patch(path, {"bedrooms": 4}).json["bedrooms"] == 4


def test_draft_cannot_become_active_by_being_restored(agent):
    draft = create_property(agent, status="draft")

    assert sign_in(agent).post(f"/properties/{draft.id}/restore").status_code == 409
