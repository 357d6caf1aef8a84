import pytest

from fanlight.marketplace.models import OrderStatus
from fanlight.properties.models import PropertyStatus
from tests.factories.accounts import create_agent
from tests.factories.marketplace import (
    build_order_body,
    create_approved_supplier,
    create_offering,
    create_order,
)
from tests.factories.properties import create_property
from tests.marketplace.helpers import send_action, send_completion
from tests.support.client import get_error, get_item_ids, sign_in
from tests.support.notifications import get_notification_kinds


def post_order(manager, home, offering, **values):
    return sign_in(manager).post("/orders", build_order_body(home, offering, **values))


def test_an_order_keeps_its_price(agent, home, supplier, offering):
    order_id = post_order(agent, home, offering).json["id"]
    sign_in(supplier).patch(f"/offerings/{offering.id}", {"pricePence": 9900})

    assert sign_in(agent).get(f"/orders/{order_id}").json["pricePence"] == 7500


def test_a_price_that_changed_since_it_was_shown_is_refused(agent, home, offering):
    response = post_order(agent, home, offering, expectedPricePence=7000)

    assert get_error(response) == (409, "offeringPriceChanged")


def test_a_past_date_is_refused(agent, home, offering):
    response = post_order(agent, home, offering, requestedDate="2027-01-09")

    assert get_error(response) == (422, "orderDateInPast")


def test_today_can_be_requested(agent, home, offering):
    assert post_order(agent, home, offering, requestedDate="2027-01-10").status_code == 201


def test_a_property_outside_the_suppliers_areas_is_refused(agent, offering):
    response = post_order(agent, create_property(agent, postcode="L1 8JQ"), offering)

    assert get_error(response) == (422, "areaNotCovered")


def test_an_archived_property_is_refused(agent, offering):
    response = post_order(agent, create_property(agent, status=PropertyStatus.ARCHIVED), offering)

    assert get_error(response) == (409, "orderPropertyArchived")


def test_an_unapproved_supplier_is_refused(agent, home):
    offering = create_offering(create_approved_supplier(create_agent()))

    assert post_order(agent, home, offering).status_code == 403


def test_the_supplier_is_notified(agent, home, supplier, offering):
    post_order(agent, home, offering)

    assert get_notification_kinds(supplier) == ["orderRequested"]


def test_an_order_has_a_thread_with_its_supplier(agent, home, supplier, offering):
    order_id = post_order(agent, home, offering).json["id"]

    assert get_item_ids(sign_in(supplier).get("/threads")) == [order_id]


@pytest.mark.parametrize(
    ("status", "expected_phone"),
    [("requested", None), ("accepted", "07700 900123"), ("cancelled", None)],
)
def test_the_supplier_sees_the_access_contact_only_while_booked(
    supplier, create_gas_order, status, expected_phone
):
    order = create_gas_order(status=OrderStatus(status), access_contact_phone="07700 900123")

    assert sign_in(supplier).get(f"/orders/{order.id}").json["accessContactPhone"] == expected_phone


def test_another_supplier_at_the_same_property_has_no_access(agent, home, supplier, offering):
    order_id = post_order(agent, home, offering).json["id"]
    other_supplier = create_approved_supplier(agent)
    other_order = create_order(home, agent, create_offering(other_supplier))
    client = sign_in(other_supplier)
    paths = [f"/orders/{order_id}", f"/threads/{order_id}", f"/offerings/{offering.id}"]

    assert [client.get(path).status_code for path in paths] == [403, 403, 403]
    assert client.post(f"/orders/{order_id}/accept").status_code == 403
    assert get_item_ids(client.get(f"/orders?propertyId={home.id}")) == [str(other_order.id)]


def test_another_supplier_cannot_read_a_deliverable(agent, home, supplier, accepted_order):
    [file_id] = send_completion(supplier, accepted_order).json["deliverableFileIds"]
    other_supplier = create_approved_supplier(agent)
    create_order(home, agent, create_offering(other_supplier))

    assert sign_in(other_supplier).get(f"/files/{file_id}").status_code == 403


def test_an_order_gives_its_supplier_no_access_to_the_property(home, supplier, accepted_order):
    client = sign_in(supplier)

    assert client.get(f"/properties/{home.id}").status_code == 403
    assert get_item_ids(client.get(f"/documents?propertyId={home.id}")) == []


def test_a_tenant_cannot_read_the_order(tenant, accepted_order):
    assert sign_in(tenant).get(f"/orders/{accepted_order.id}").status_code == 403


def test_the_dashboard_counts_requests_and_proposals(agent, supplier, order, create_gas_order):
    create_gas_order(status=OrderStatus.ACCEPTED)
    send_action(supplier, create_gas_order(), "propose-date", proposedDate="2027-02-01")

    assert sign_in(agent).get("/dashboard").json["ordersAwaitingReplyCount"] == 2


def test_orders_are_searched_by_supplier(agent, home, order):
    create_order(home, agent, create_offering(create_approved_supplier(agent, name="Aire Gas")))

    assert get_item_ids(sign_in(agent).get("/orders?search=riding")) == [str(order.id)]


def test_reads_take_a_bounded_number_of_queries(agent, create_gas_order, sql_statements):
    orders = [create_gas_order() for _ in range(10)]
    client = sign_in(agent)
    for path in ("/orders", f"/orders/{orders[0].id}", "/offerings"):
        sql_statements.clear()

        assert client.get(path).status_code == 200
        assert len(sql_statements) <= 6
