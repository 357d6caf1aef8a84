from datetime import date

import pytest

from fanlight.marketplace.models import OrderStatus, ServiceType
from tests.factories.files import create_file
from tests.factories.marketplace import create_offering, create_order
from tests.marketplace.helpers import send_completion
from tests.support.client import get_error, sign_in
from tests.support.notifications import get_notification_kinds
from tests.support.tasks import get_task_kinds


def get_property(agent, home):
    return sign_in(agent).get(f"/properties/{home.id}").json


def get_document_categories(membership, home):
    documents = sign_in(membership).get(f"/documents?propertyId={home.id}").json["items"]
    return sorted(document["category"] for document in documents)


def test_a_certificate_updates_the_property(agent, home, supplier, accepted_order):
    response = send_completion(supplier, accepted_order, expiryDate="2028-01-05")

    assert response.json["status"] == "completed"
    assert get_property(agent, home)["gasSafetyExpiry"] == "2028-01-05"


@pytest.mark.parametrize(
    ("service_type", "expected_expiry"),
    [("gasSafety", "2028-01-10"), ("eicr", "2032-01-10"), ("epc", "2037-01-10")],
)
def test_the_expiry_date_defaults_to_the_statutory_period(
    agent, home, supplier, service_type, expected_expiry
):
    offering = create_offering(supplier, service_type=ServiceType(service_type))
    send_completion(supplier, create_order(home, agent, offering, status=OrderStatus.ACCEPTED))

    assert get_property(agent, home)[f"{service_type}Expiry"] == expected_expiry


def test_tenants_get_the_certificate_and_no_other_file(
    agent, home, supplier, tenant, accepted_order
):
    file_ids = [str(create_file(supplier).id) for _ in range(2)]
    send_completion(supplier, accepted_order, deliverableFileIds=file_ids)

    assert get_document_categories(agent, home) == ["gasSafety", "other"]
    assert get_document_categories(tenant, home) == ["gasSafety"]


def test_a_report_is_filed_under_the_property(agent, home, supplier):
    offering = create_offering(supplier, service_type=ServiceType.CHECK_IN)
    send_completion(supplier, create_order(home, agent, offering, status=OrderStatus.ACCEPTED))

    assert get_document_categories(agent, home) == ["inventory"]


def test_a_failed_check_leaves_the_expiry_date(agent, home, supplier, accepted_order):
    home.gas_safety_expiry = date(2027, 2, 1)
    send_completion(supplier, accepted_order, hasFailed=True, expiryDate="2028-01-05")

    assert get_property(agent, home)["gasSafetyExpiry"] == "2027-02-01"
    assert get_document_categories(agent, home) == ["other"]


def test_a_failed_check_alerts_every_manager(agent, landlord, supplier, accepted_order):
    send_completion(supplier, accepted_order, hasFailed=True)

    assert get_notification_kinds(agent) == get_notification_kinds(landlord) == ["orderCheckFailed"]


def test_a_failed_check_is_a_task_until_a_new_certificate(agent, supplier, create_gas_order):
    send_completion(supplier, create_gas_order(status=OrderStatus.ACCEPTED), hasFailed=True)
    assert get_task_kinds(sign_in(agent), "order") == ["orderCheckFailed"]

    send_completion(supplier, create_gas_order(status=OrderStatus.ACCEPTED))

    assert get_task_kinds(sign_in(agent), "order") == []


def test_a_past_expiry_date_changes_nothing(agent, home, supplier, accepted_order):
    response = send_completion(supplier, accepted_order, expiryDate="2027-01-09")

    assert get_error(response) == (422, "certificateExpired")
    assert sign_in(agent).get(f"/orders/{accepted_order.id}").json["status"] == "accepted"


def test_an_order_that_is_not_accepted_cannot_be_completed(supplier, order):
    assert get_error(send_completion(supplier, order)) == (409, "invalidTransition")


def test_a_deliverable_is_required(supplier, accepted_order):
    assert send_completion(supplier, accepted_order, deliverableFileIds=[]).status_code == 422


def test_another_users_file_is_refused(agent, supplier, accepted_order):
    file_ids = [str(create_file(agent).id)]

    assert send_completion(supplier, accepted_order, deliverableFileIds=file_ids).status_code == 403
