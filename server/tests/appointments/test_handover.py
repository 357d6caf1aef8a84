"""What the other features show once a property's agency or owner has changed."""

import pytest

from fanlight.accounts.models import Contact
from fanlight.core.database import db
from tests.access.scenario import Scenario
from tests.factories.accounts import ContactFactory, create_agent, create_landlord
from tests.factories.appointments import create_appointment
from tests.factories.documents import create_document
from tests.factories.maintenance import build_report, create_repair
from tests.factories.tenancies import build_tenancy_body
from tests.support.client import get_item_ids, run_jobs, sign_in

AGENT_ROLES = ["agentAdmin", "agentStaff"]


@pytest.fixture
def house(app):
    return Scenario()


def end_appointment(house):
    response = sign_in(house.landlord).post(f"/properties/{house.property.id}/end-appointment")
    assert response.status_code == 204, response.text


def appoint_another_agency(house):
    end_appointment(house)
    admin = create_agent()
    appointment = create_appointment(house.property, house.landlord, admin)
    assert sign_in(admin).post(f"/appointments/{appointment.id}/accept").status_code == 200
    return sign_in(admin)


def test_later_agency_reads_only_the_documents_that_the_landlord_can(house):
    create_document(house.admin, house.property, visible_to=AGENT_ROLES)
    shared_document = create_document(
        house.admin, house.property, visible_to=[*AGENT_ROLES, "landlord"]
    )

    assert get_item_ids(appoint_another_agency(house).get("/documents")) == [
        str(shared_document.id)
    ]


def test_later_owner_cannot_read_the_previous_owners_document(house):
    create_document(house.landlord, house.property, visible_to=["landlord"])
    new_owner = create_landlord()
    contact = ContactFactory(agency_id=house.admin.agency_id, user_id=new_owner.user_id)
    house.property.landlord_id = contact.id

    assert get_item_ids(sign_in(new_owner).get("/documents")) == []


def test_landlord_gains_only_the_documents_that_the_agency_gave_tenants(house):
    create_document(house.admin, house.property)
    tenant_document = create_document(house.admin, house.property, house.tenancy)

    end_appointment(house)

    assert get_item_ids(sign_in(house.landlord).get("/documents")) == [str(tenant_document.id)]


def test_former_agency_is_not_the_assignee_of_a_repair(house):
    repair = create_repair(house.property, house.tenant, house.tenancy, assignee_id=house.admin.id)

    end_appointment(house)

    response = sign_in(house.landlord).get(f"/maintenance-requests/{repair.id}")
    assert response.json["assigneeName"] is None


def test_address_of_a_removed_owner_is_not_emailed_an_emergency(house, outbox):
    wrong_email = db.session.get_one(Contact, house.property.landlord_id).email
    sign_in(house.admin).post(f"/properties/{house.property.id}/remove-owner-access")

    body = build_report(house.property, urgency="emergency")
    assert sign_in(house.tenant).post("/maintenance-requests", body).status_code == 201
    run_jobs()

    assert [wrong_email] not in [message.recipients for message in outbox]


def test_removed_owner_cannot_read_a_tenant_whom_they_added(house):
    owner = sign_in(house.landlord)
    tenancy = owner.post("/tenancies", build_tenancy_body(house.property, roomName="Room 3")).json

    sign_in(house.admin).post(f"/properties/{house.property.id}/remove-owner-access")

    assert owner.get(f"/contacts/{tenancy['tenantIds'][0]}").status_code == 403
