"""What the other features show once a property's agency or owner has changed."""

import pytest

from fanlight.accounts.models import Contact
from fanlight.core.database import db
from tests.access.scenario import Scenario
from tests.factories.accounts import ContactFactory, create_agent, create_landlord
from tests.factories.appointments import create_appointment
from tests.factories.documents import create_document
from tests.factories.files import create_file
from tests.factories.maintenance import build_report, create_repair
from tests.factories.messaging import create_message
from tests.factories.tenancies import build_tenancy_body, end_tenancy
from tests.support.client import get_item_ids, run_jobs, sign_in

AGENT_ROLES = ["agentAdmin", "agentStaff"]
MANAGER_ROLES = [*AGENT_ROLES, "landlord"]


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


def replace_owner(house):
    new_owner = create_landlord()
    contact = ContactFactory(agency_id=house.admin.agency_id, user_id=new_owner.user_id)
    body = {"landlordId": str(contact.id)}
    response = sign_in(house.admin).patch(f"/properties/{house.property.id}", body)
    assert response.status_code == 200, response.text
    return sign_in(new_owner)


for_each_new_manager = pytest.mark.parametrize(
    "replace_manager", [appoint_another_agency, replace_owner]
)


def test_later_agency_reads_only_the_documents_that_the_landlord_can(house):
    create_document(house.admin, house.property, visible_to=AGENT_ROLES)
    shared_document = create_document(house.admin, house.property, visible_to=MANAGER_ROLES)

    assert get_item_ids(appoint_another_agency(house).get("/documents")) == [
        str(shared_document.id)
    ]


def test_later_owner_cannot_read_the_previous_owners_document(house):
    create_document(house.landlord, house.property, visible_to=["landlord"])

    assert get_item_ids(replace_owner(house).get("/documents")) == []


@for_each_new_manager
def test_new_manager_inherits_a_shared_certificate_but_no_invoice(house, replace_manager):
    certificate, _invoice = (
        create_document(house.admin, house.property, visible_to=MANAGER_ROLES, category=category)
        for category in ("gasSafety", "invoice")
    )

    assert get_item_ids(replace_manager(house).get("/documents")) == [str(certificate.id)]


def test_later_agency_cannot_read_an_invoice_that_the_landlord_gave_the_previous_one(house):
    create_document(house.landlord, house.property, visible_to=MANAGER_ROLES, category="invoice")

    assert get_item_ids(appoint_another_agency(house).get("/documents")) == []


def test_landlord_keeps_an_invoice_of_the_former_agency(house):
    invoice = create_document(
        house.admin, house.property, visible_to=MANAGER_ROLES, category="invoice"
    )

    end_appointment(house)

    assert get_item_ids(sign_in(house.landlord).get("/documents")) == [str(invoice.id)]


@for_each_new_manager
def test_new_manager_cannot_read_the_earlier_managers_conversation(house, replace_manager):
    file_id = str(create_file(house.landlord).id)
    message = create_message(house.landlord, house.property, "I may sell", attachmentFileId=file_id)

    client = replace_manager(house)

    assert get_item_ids(client.get(f"/threads/{house.property.id}/messages")) == []
    assert client.get(f"/threads/{house.property.id}").json["lastMessage"] is None
    assert client.get(f"/messages/{message['id']}").status_code == 403
    assert client.get(f"/files/{file_id}").status_code == 403


@for_each_new_manager
def test_new_manager_has_no_inbox_row_for_hidden_messages(house, replace_manager):
    create_message(house.landlord, house.property, "I may sell")

    response = replace_manager(house).get("/threads?hasMessages=true")

    assert str(house.property.id) not in get_item_ids(response)


@for_each_new_manager
def test_new_manager_reads_only_the_tenancy_messages_that_tenants_could(house, replace_manager):
    message = create_message(house.admin, house.tenancy)
    end_tenancy(house.tenancy)
    create_message(house.admin, house.tenancy, "Deduct for the carpet")

    response = replace_manager(house).get(f"/threads/{house.tenancy.id}/messages")

    assert get_item_ids(response) == [message["id"]]


@pytest.mark.parametrize(
    ("replace_manager", "remaining_manager"),
    [(appoint_another_agency, "landlord"), (replace_owner, "admin")],
)
def test_remaining_manager_keeps_the_earlier_conversation(
    house, replace_manager, remaining_manager
):
    message = create_message(house.admin, house.property)

    replace_manager(house)

    client = sign_in(getattr(house, remaining_manager))
    assert get_item_ids(client.get(f"/threads/{house.property.id}/messages")) == [message["id"]]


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
