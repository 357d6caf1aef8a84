import pytest

from fanlight.accounts.models import Contact
from fanlight.core.access import Role
from fanlight.core.database import db
from tests.factories.accounts import ContactFactory, create_agent, create_landlord
from tests.factories.appointments import create_appointment
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, get_item_ids, run_concurrently, run_jobs, sign_in

ADMIN_EMAIL = "admin@agency.test"


@pytest.fixture
def landlord(app):
    return create_landlord()


@pytest.fixture
def admin(app):
    return create_agent(email=ADMIN_EMAIL)


@pytest.fixture
def home(landlord):
    return create_property(landlord)


def send_request(landlord, home):
    body = {"propertyId": str(home.id), "email": ADMIN_EMAIL}
    return sign_in(landlord).post("/appointments", body)


def appoint_agency(home, landlord, admin):
    appointment = create_appointment(home, landlord, admin)
    response = sign_in(admin).post(f"/appointments/{appointment.id}/accept")
    assert response.status_code == 200, response.text


def end_appointment(manager, home):
    return sign_in(manager).post(f"/properties/{home.id}/end-appointment")


def get_owner(manager, home):
    return sign_in(manager).get(f"/properties/{home.id}/management").json["owner"]


def test_a_request_alone_gives_no_access(landlord, admin, home):
    send_request(landlord, home)

    assert sign_in(admin).get(f"/properties/{home.id}").status_code == 403


def test_an_agency_that_registers_later_finds_the_emailed_request(landlord, home, outbox):
    appointment = send_request(landlord, home).json
    run_jobs()

    assert [message.recipients for message in outbox] == [[ADMIN_EMAIL]]
    admin_client = sign_in(create_agent(email=ADMIN_EMAIL))
    assert get_item_ids(admin_client.get("/appointments")) == [appointment["id"]]


def test_a_property_has_one_pending_request(landlord, home):
    send_request(landlord, home)

    assert get_error(send_request(landlord, home)) == (409, "appointmentPending")


def test_a_managed_property_cannot_get_a_second_agency(landlord, admin):
    response = send_request(landlord, create_property(admin, landlord))

    assert get_error(response) == (409, "agencyAlreadyAppointed")


def test_acceptance_shares_only_that_property(landlord, admin, home):
    create_property(landlord)

    appoint_agency(home, landlord, admin)

    assert get_item_ids(sign_in(admin).get("/properties")) == [str(home.id)]
    assert len(get_item_ids(sign_in(landlord).get("/properties"))) == 2


def test_two_appointments_share_one_owner_contact(landlord, admin, home):
    appoint_agency(home, landlord, admin)
    appoint_agency(create_property(landlord), landlord, admin)

    assert len(get_item_ids(sign_in(admin).get("/contacts"))) == 1


def test_only_one_of_an_acceptance_and_a_withdrawal_succeeds(landlord, admin, home):
    path = f"/appointments/{create_appointment(home, landlord, admin).id}"
    admin_client, landlord_client = sign_in(admin), sign_in(landlord)

    responses = run_concurrently(
        lambda: admin_client.post(f"{path}/accept"),
        lambda: landlord_client.post(f"{path}/withdraw"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("ending_party", ["landlord", "admin"])
def test_ending_by_either_party_keeps_the_property_history(request, landlord, admin, ending_party):
    home = create_property(admin, landlord)
    tenancy = create_tenancy(home)

    end_appointment(request.getfixturevalue(ending_party), home)

    assert sign_in(landlord).get(f"/tenancies/{tenancy.id}").status_code == 200
    assert sign_in(admin).get(f"/tenancies/{tenancy.id}").status_code == 403


def test_a_former_agency_loses_the_tenants_contacts_and_invites(landlord, admin):
    home = create_property(admin, landlord)
    tenancy = create_tenancy(home)
    sign_in(admin).post(f"/tenancies/{tenancy.id}/invites")

    end_appointment(landlord, home)

    assert sign_in(admin).get(f"/contacts/{tenancy.tenants[0].id}").status_code == 403
    assert get_item_ids(sign_in(admin).get("/invites")) == []
    assert len(get_item_ids(sign_in(landlord).get("/invites"))) == 1


def test_ending_keeps_the_owners_legal_name(landlord, admin):
    home = create_property(admin, landlord)
    db.session.get_one(Contact, home.landlord_id).name = "Harbour & Co Ltd"

    end_appointment(landlord, home)

    assert get_owner(landlord, home)["name"] == "Harbour & Co Ltd"


def test_owners_new_address_is_hidden_from_a_former_agency(landlord, admin):
    home = create_property(admin, landlord)
    end_appointment(landlord, home)

    address = {"address1": "1 New Road", "town": "York", "postcode": "YO1 7HH"}
    sign_in(landlord).patch("/me", {"address": address})

    assert "New Road" not in sign_in(admin).get("/contacts").text
    assert get_owner(landlord, home)["address"]["address1"] == "1 New Road"


def test_staff_cannot_end_an_appointment(landlord, admin):
    staff = create_agent(admin.agency_id, Role.AGENT_STAFF)

    assert end_appointment(staff, create_property(admin, landlord)).status_code == 403


def test_ending_needs_an_owner_with_an_account(admin):
    assert get_error(end_appointment(admin, create_property(admin))) == (409, "ownerNotJoined")


def test_an_admin_removes_the_access_of_an_invited_owner(landlord, admin):
    home = create_property(admin, landlord)

    sign_in(admin).post(f"/properties/{home.id}/remove-owner-access")

    assert sign_in(landlord).get(f"/properties/{home.id}").status_code == 403


def test_removing_access_clears_the_address_that_the_account_gave(landlord, admin):
    home = create_property(admin, landlord)
    address = {"address1": "9 Mill Lane", "town": "York", "postcode": "YO1 7HH"}
    sign_in(landlord).patch("/me", {"address": address})

    sign_in(admin).post(f"/properties/{home.id}/remove-owner-access")

    assert sign_in(admin).get(f"/contacts/{home.landlord_id}").json["address"] is None


def test_an_appointed_agency_cannot_remove_the_owners_access(landlord, admin, home):
    appoint_agency(home, landlord, admin)

    response = sign_in(admin).post(f"/properties/{home.id}/remove-owner-access")

    assert get_error(response) == (409, "ownerAppointedAgency")


def test_an_appointed_agency_cannot_replace_the_owner(landlord, admin, home):
    appoint_agency(home, landlord, admin)
    changes = {"landlordId": str(ContactFactory(agency_id=admin.agency_id).id)}

    response = sign_in(admin).patch(f"/properties/{home.id}", changes)

    assert get_error(response) == (403, "ownerNotChangeable")
