"""Creates an order and agrees its date. The caller locks the order's row."""

from collections.abc import Mapping
from datetime import date
from typing import Any

from fanlight.core.access import Actor
from fanlight.core.audit import AuditEvent
from fanlight.core.clock import get_today
from fanlight.core.deferred_writes import defer_insert
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.formatting import format_date
from fanlight.marketplace.models import OrderStatus, ServiceOffering, ServiceOrder
from fanlight.marketplace.rules import (
    SERVICE_LABELS,
    OrderAction,
    can_record_no_access,
    get_transitions,
)
from fanlight.marketplace.services.events import announce_order_event, notify_tenants
from fanlight.messaging.threads import create_order_thread
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.rules import get_postcode_area


def create_order(
    actor: Actor, home: Property, offering: ServiceOffering, body: Mapping[str, Any]
) -> tuple[ServiceOrder, AuditEvent]:
    check_offering_is_orderable(home, offering, body["expected_price_pence"])
    check_visit_date(body["requested_date"], "requestedDate")
    order = defer_insert(
        ServiceOrder(
            property=home,
            property_id=home.id,
            supplier=offering.supplier,
            supplier_id=offering.supplier_id,
            offering_id=offering.id,
            service_type=offering.service_type,
            price_pence=offering.price_pence,
            description=offering.description,
            ordered_by=actor.user_id,
            agency_id=actor.agency_id,
            requested_date=body["requested_date"],
            notes=body["notes"] or "",
            access_contact_name=body["access_contact_name"],
            access_contact_phone=body["access_contact_phone"],
        )
    )
    subject = SERVICE_LABELS[order.service_type]
    create_order_thread(
        order.id, property_id=home.id, supplier_id=order.supplier_id, subject=subject
    )
    summary = f"requested for {format_date(order.requested_date)}"
    return order, announce_order_event(actor, order, "orderRequested", summary)


def check_offering_is_orderable(
    home: Property, offering: ServiceOffering, expected_price_pence: int | None
) -> None:
    if home.status == PropertyStatus.ARCHIVED:
        message = f"Property {home.id} is archived"
        raise ConflictError("orderPropertyArchived", message, {"field": "propertyId"})
    area = get_postcode_area(home.postcode)
    if area not in offering.supplier.coverage_areas:
        message = f"Supplier {offering.supplier_id} does not cover postcode area {area}"
        raise InvalidInputError("areaNotCovered", message, {"field": "propertyId", "area": area})
    if expected_price_pence not in {None, offering.price_pence}:
        message = f"`expectedPricePence` is {expected_price_pence}, not {offering.price_pence}"
        raise ConflictError("offeringPriceChanged", message, {"pricePence": offering.price_pence})


def check_visit_date(visit_date: date, field_name: str) -> None:
    if visit_date < get_today():
        message = f"`{field_name}` {visit_date} is before today"
        raise InvalidInputError("orderDateInPast", message, {"field": field_name})


def transition_order(
    actor: Actor, order: ServiceOrder, action: OrderAction, note: str | None
) -> None:
    """Apply the transition table, and notify tenants if that cancels an accepted visit."""
    new_status = get_transitions(is_manager=actor.is_manager)[action].get(order.status)
    if new_status is None:
        message = f"Action {action} is not allowed in status {order.status}"
        raise ConflictError("invalidTransition", message, {"status": order.status})
    is_visit_expected = (
        order.status == OrderStatus.ACCEPTED
        and order.requested_date >= get_today()
        and not order.is_visit_missed
    )
    if is_visit_expected and action in {OrderAction.RESCHEDULE, OrderAction.CANCEL}:
        text = f"The visit on {format_date(order.requested_date)} will not go ahead."
        if action == OrderAction.RESCHEDULE:
            text += " We’ll tell you the new date once it is agreed."
        notify_tenants(actor, order, "visitCalledOff", "called off", text)
    order.status = new_status
    order.status_note = note or None


def accept_order(actor: Actor, order: ServiceOrder, body: Mapping[str, Any]) -> None:
    """Book the visit for `requestedDate`."""
    transition_order(actor, order, OrderAction.ACCEPT, body["note"])
    check_visit_date(order.requested_date, "requestedDate")
    announce_booking(actor, order)


def accept_proposed_date(actor: Actor, order: ServiceOrder, body: Mapping[str, Any]) -> None:
    """Book the visit for the date that the supplier proposed."""
    transition_order(actor, order, OrderAction.ACCEPT_PROPOSAL, body["note"])
    assert order.proposed_date is not None
    if body["proposed_date"] not in {None, order.proposed_date}:
        message = f"`proposedDate` is {body['proposed_date']}, not {order.proposed_date}"
        raise ConflictError("orderProposalChanged", message)
    check_visit_date(order.proposed_date, "proposedDate")
    order.requested_date, order.proposed_date = order.proposed_date, None
    announce_booking(actor, order)


def announce_booking(actor: Actor, order: ServiceOrder) -> None:
    visit_date = format_date(order.requested_date)
    announce_order_event(actor, order, "orderAccepted", f"booked for {visit_date}")
    text = (
        f"{order.supplier.name} will visit your home on {visit_date}."
        " If that doesn’t suit you, tell your landlord or agent."
    )
    notify_tenants(actor, order, "visitBooked", "booked", text)


def decline_order(actor: Actor, order: ServiceOrder, body: Mapping[str, Any]) -> None:
    """Decline the request."""
    transition_order(actor, order, OrderAction.DECLINE, body["note"])
    announce_order_event(actor, order, "orderDeclined", "declined")


def cancel_order(actor: Actor, order: ServiceOrder, body: Mapping[str, Any]) -> None:
    """Cancel the open order."""
    transition_order(actor, order, OrderAction.CANCEL, body["note"])
    order.proposed_date = None
    announce_order_event(actor, order, "orderCancelled", "cancelled")


def propose_date(actor: Actor, order: ServiceOrder, body: Mapping[str, Any]) -> None:
    """Answer the request with another date."""
    request_new_date(actor, order, OrderAction.PROPOSE_DATE, body)


def reschedule_order(actor: Actor, order: ServiceOrder, body: Mapping[str, Any]) -> None:
    """Move the visit. The other party must accept the new date."""
    request_new_date(actor, order, OrderAction.RESCHEDULE, body)


def request_new_date(
    actor: Actor, order: ServiceOrder, action: OrderAction, body: Mapping[str, Any]
) -> None:
    new_date = body["proposed_date"]
    is_booked = order.status == OrderStatus.ACCEPTED and not order.is_visit_missed
    transition_order(actor, order, action, body["note"])
    check_visit_date(new_date, "proposedDate")
    if is_booked and new_date == order.requested_date:
        message = f"`proposedDate` {new_date} is already the date of the visit"
        raise InvalidInputError("orderDateUnchanged", message, {"field": "proposedDate"})
    order.is_visit_missed = False
    if actor.is_manager:
        order.requested_date, order.proposed_date = new_date, None
        kind, verb = "orderDateRequested", "requested"
    else:
        order.proposed_date = new_date
        kind, verb = "orderDateProposed", "proposed"
    announce_order_event(actor, order, kind, f"{verb} for {format_date(new_date)} instead")


def record_no_access(actor: Actor, order: ServiceOrder, body: Mapping[str, Any]) -> None:
    """Record that the supplier could not get in. The order stays accepted."""
    transition_order(actor, order, OrderAction.NO_ACCESS, body["note"])
    if not can_record_no_access(order, get_today()):
        message = f"The visit on {order.requested_date} is in the future or already recorded"
        raise ConflictError("noAccessNotRecordable", message)
    order.is_visit_missed = True
    order.no_access_dates = [*order.no_access_dates, order.requested_date]
    visit_date = format_date(order.requested_date)
    announce_order_event(actor, order, "orderNoAccess", f"attempted on {visit_date}: no access")
    text = (
        f"{order.supplier.name} couldn’t get in on {visit_date}."
        " Please tell your landlord or agent which days suit you."
    )
    notify_tenants(actor, order, "visitMissed", "missed", text)
