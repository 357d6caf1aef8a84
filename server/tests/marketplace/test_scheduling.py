from datetime import date
from functools import partial

import pytest

from fanlight.core.clock import get_today
from fanlight.core.realtime import get_user_room, socketio
from fanlight.marketplace.models import OrderStatus
from tests.factories.accounts import create_tenant
from tests.factories.tenancies import create_tenancy
from tests.marketplace.helpers import (
    send_action,
)
from tests.support.client import get_error, get_item_ids, run_concurrently, sign_in
from tests.support.notifications import get_notification_kinds, get_notifications
from tests.support.tasks import get_task_kinds

NEW_DATE = "2027-02-01"
PAST_DATE = date(2027, 1, 9)


def test_accepting_a_proposal_books_its_date(agent, supplier, order):
    send_action(supplier, order, "propose-date", proposedDate=NEW_DATE)
    assert sign_in(agent).get(f"/orders/{order.id}").json["status"] == "dateProposed"

    booked_order = send_action(agent, order, "accept-proposal").json

    assert (booked_order["status"], booked_order["requestedDate"]) == ("accepted", NEW_DATE)


def test_a_proposal_that_changed_since_it_was_shown_is_refused(agent, supplier, order):
    send_action(supplier, order, "propose-date", proposedDate=NEW_DATE)

    response = send_action(agent, order, "accept-proposal", proposedDate="2027-01-25")

    assert get_error(response) == (409, "orderProposalChanged")


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("requested", "accept-proposal"),
        ("requested", "no-access"),
        ("dateProposed", "accept"),
        ("accepted", "accept"),
        ("accepted", "decline"),
        ("declined", "accept"),
        ("declined", "cancel"),
        ("cancelled", "accept-proposal"),
    ],
)
def test_a_forbidden_transition_is_a_conflict(agent, supplier, create_gas_order, status, action):
    order = create_gas_order(status=OrderStatus(status), proposed_date=get_today())
    party = agent if action in {"accept-proposal", "cancel"} else supplier

    assert get_error(send_action(party, order, action)) == (409, "invalidTransition")


def test_neither_party_answers_for_the_other(agent, supplier, order):
    assert send_action(agent, order, "accept").status_code == 403
    assert send_action(supplier, order, "accept-proposal").status_code == 403


def test_only_one_of_two_concurrent_answers_applies(supplier, order):
    client = sign_in(supplier)
    requests = [
        partial(client.post, f"/orders/{order.id}/{name}") for name in ("accept", "decline")
    ]

    assert sorted(response.status_code for response in run_concurrently(*requests)) == [200, 409]


def test_a_past_date_cannot_be_proposed(supplier, order):
    response = send_action(supplier, order, "propose-date", proposedDate=str(PAST_DATE))

    assert get_error(response) == (422, "orderDateInPast")


def test_a_request_whose_date_has_passed_cannot_be_accepted(supplier, create_gas_order):
    order = create_gas_order(requested_date=PAST_DATE)

    assert get_error(send_action(supplier, order, "accept")) == (422, "orderDateInPast")
    assert "accept" not in sign_in(supplier).get(f"/orders/{order.id}").json["allowedActions"]


def test_a_proposal_whose_date_has_passed_cannot_be_accepted(agent, create_gas_order):
    order = create_gas_order(status=OrderStatus.DATE_PROPOSED, proposed_date=PAST_DATE)

    assert get_error(send_action(agent, order, "accept-proposal")) == (422, "orderDateInPast")


def test_a_managers_move_needs_the_suppliers_acceptance(agent, accepted_order):
    order = send_action(agent, accepted_order, "reschedule", proposedDate=NEW_DATE).json

    assert (order["status"], order["requestedDate"]) == ("requested", NEW_DATE)


def test_a_suppliers_move_needs_the_managers_acceptance(supplier, accepted_order):
    order = send_action(supplier, accepted_order, "reschedule", proposedDate=NEW_DATE).json

    assert (order["status"], order["proposedDate"]) == ("dateProposed", NEW_DATE)


def test_a_move_to_the_booked_date_is_refused(agent, accepted_order):
    response = send_action(agent, accepted_order, "reschedule", proposedDate="2027-01-20")

    assert get_error(response) == (422, "orderDateUnchanged")


def test_each_attempt_without_access_is_dated(agent, supplier, create_gas_order):
    order = create_gas_order(status=OrderStatus.ACCEPTED, requested_date=PAST_DATE)
    send_action(supplier, order, "no-access")
    send_action(agent, order, "reschedule", proposedDate="2027-01-10")
    send_action(supplier, order, "accept")

    response = send_action(supplier, order, "no-access")

    assert response.json["noAccessDates"] == ["2027-01-09", "2027-01-10"]


def test_no_access_is_refused_before_the_visit(supplier, accepted_order):
    response = send_action(supplier, accepted_order, "no-access")

    assert get_error(response) == (409, "noAccessNotRecordable")


def test_tenants_are_notified_of_the_date_of_an_accepted_visit(supplier, tenant, order):
    send_action(supplier, order, "accept")

    [notification] = get_notifications(tenant)
    assert "20 January 2027" in notification["body"]
    assert get_item_ids(sign_in(tenant).get("/visits")) == [str(order.id)]


def test_a_visit_shows_a_tenant_no_price(tenant, accepted_order):
    assert "pricePence" not in sign_in(tenant).get("/visits").json["items"][0]


def test_a_tenant_who_leaves_before_the_visit_is_not_notified(home, supplier, order):
    tenant = create_tenant()
    create_tenancy(home, tenant, end_date=date(2027, 1, 15))

    send_action(supplier, order, "accept")

    assert get_notifications(tenant) == []


def test_tenants_are_notified_when_a_booked_visit_is_cancelled(agent, tenant, accepted_order):
    send_action(agent, accepted_order, "cancel")

    assert get_notification_kinds(tenant) == ["visitCalledOff"]


def test_tenants_are_not_notified_of_a_cancelled_request(agent, tenant, order):
    send_action(agent, order, "cancel")

    assert get_notifications(tenant) == []


def test_an_answer_notifies_the_orderer_only(agent, landlord, supplier, order):
    send_action(supplier, order, "decline", note="Fully booked")

    assert get_notification_kinds(agent) == ["orderDeclined"]
    assert get_notifications(landlord) == []


def test_a_change_is_emitted_to_the_parties(agent, landlord, supplier, tenant, order, monkeypatch):
    rooms_by_event = {}
    monkeypatch.setattr(
        socketio, "emit", lambda event, _payload, to: rooms_by_event.update({event: to})
    )

    send_action(supplier, order, "accept")

    expected_rooms = {get_user_room(party.user_id) for party in (agent, landlord, supplier)}
    assert set(rooms_by_event["order.updated"]) == expected_rooms


@pytest.mark.parametrize(
    ("values", "expected_kinds"),
    [
        ({}, []),
        ({"requested_date": PAST_DATE}, ["orderUnanswered"]),
        ({"status": "dateProposed", "proposed_date": PAST_DATE}, ["orderDateProposed"]),
        ({"status": "accepted", "requested_date": PAST_DATE}, ["orderReportOverdue"]),
        ({"status": "accepted", "is_visit_missed": True}, ["orderVisitMissed"]),
        ({"status": "declined"}, ["orderDeclined"]),
    ],
)
def test_an_order_that_needs_the_manager_is_a_task(agent, create_gas_order, values, expected_kinds):
    create_gas_order(**values)

    assert get_task_kinds(sign_in(agent), "order") == expected_kinds


def test_ordering_again_resolves_the_task_of_a_declined_order(agent, create_gas_order):
    create_gas_order(status=OrderStatus.DECLINED)
    create_gas_order()

    assert get_task_kinds(sign_in(agent), "order") == []
