"""The services on offer, and the transition table of an order."""

from collections.abc import Mapping
from datetime import date
from enum import StrEnum

from fanlight.marketplace.models import OPEN_STATUSES, OrderStatus, ServiceOrder, ServiceType

SERVICE_LABELS = {
    ServiceType.INVENTORY: "Inventory",
    ServiceType.CHECK_IN: "Check-in",
    ServiceType.CHECK_OUT: "Check-out",
    ServiceType.EPC: "EPC assessment",
    ServiceType.GAS_SAFETY: "Gas safety check",
    ServiceType.EICR: "Electrical safety check",
    ServiceType.CLEANING: "Cleaning",
}
# Each value is also a `CertificateKind` and a `DocumentCategory`.
CERTIFICATE_SERVICE_TYPES = (ServiceType.EPC, ServiceType.GAS_SAFETY, ServiceType.EICR)


class OrderAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    PROPOSE_DATE = "proposeDate"
    ACCEPT_PROPOSAL = "acceptProposal"
    RESCHEDULE = "reschedule"
    NO_ACCESS = "noAccess"
    CANCEL = "cancel"
    COMPLETE = "complete"


# For each action, the new status by current status.
Transitions = Mapping[OrderAction, Mapping[OrderStatus, OrderStatus]]

SUPPLIER_TRANSITIONS: Transitions = {
    OrderAction.ACCEPT: {OrderStatus.REQUESTED: OrderStatus.ACCEPTED},
    OrderAction.PROPOSE_DATE: {OrderStatus.REQUESTED: OrderStatus.DATE_PROPOSED},
    OrderAction.DECLINE: {OrderStatus.REQUESTED: OrderStatus.DECLINED},
    OrderAction.COMPLETE: {OrderStatus.ACCEPTED: OrderStatus.COMPLETED},
    OrderAction.RESCHEDULE: {
        OrderStatus.ACCEPTED: OrderStatus.DATE_PROPOSED,
        OrderStatus.DATE_PROPOSED: OrderStatus.DATE_PROPOSED,
    },
    OrderAction.NO_ACCESS: {OrderStatus.ACCEPTED: OrderStatus.ACCEPTED},
}
MANAGER_TRANSITIONS: Transitions = {
    OrderAction.ACCEPT_PROPOSAL: {OrderStatus.DATE_PROPOSED: OrderStatus.ACCEPTED},
    OrderAction.RESCHEDULE: dict.fromkeys(OPEN_STATUSES, OrderStatus.REQUESTED),
    OrderAction.NO_ACCESS: {OrderStatus.ACCEPTED: OrderStatus.ACCEPTED},
    OrderAction.CANCEL: dict.fromkeys(OPEN_STATUSES, OrderStatus.CANCELLED),
}


def get_transitions(*, is_manager: bool) -> Transitions:
    return MANAGER_TRANSITIONS if is_manager else SUPPLIER_TRANSITIONS


def can_record_no_access(order: ServiceOrder, today: date) -> bool:
    """An attempt is recorded once per booking, and not before its date."""
    return order.requested_date <= today and not order.is_visit_missed


def get_allowed_actions(order: ServiceOrder, today: date, *, is_manager: bool) -> list[OrderAction]:
    date_conditions = {
        OrderAction.ACCEPT: order.requested_date >= today,
        OrderAction.ACCEPT_PROPOSAL: (order.proposed_date or today) >= today,
        OrderAction.NO_ACCESS: can_record_no_access(order, today),
    }
    return [
        action
        for action, new_statuses in get_transitions(is_manager=is_manager).items()
        if order.status in new_statuses and date_conditions.get(action, True)
    ]
