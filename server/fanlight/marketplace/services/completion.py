"""Completes an order and files its deliverables under the property's documents."""

from collections.abc import Mapping
from typing import Any

from fanlight.core.access import Actor
from fanlight.core.clock import get_now, get_today
from fanlight.core.errors import InvalidInputError
from fanlight.core.formatting import format_date
from fanlight.core.records import RecordType
from fanlight.documents.models import DocumentCategory
from fanlight.documents.services import file_protected_document
from fanlight.files.attachments import attach_files
from fanlight.marketplace.models import ServiceOrder, ServiceType
from fanlight.marketplace.rules import CERTIFICATE_SERVICE_TYPES, SERVICE_LABELS, OrderAction
from fanlight.marketplace.services.events import announce_order_event
from fanlight.marketplace.services.orders import transition_order

INVENTORY_SERVICE_TYPES = (ServiceType.INVENTORY, ServiceType.CHECK_IN, ServiceType.CHECK_OUT)


def has_certificate(order: ServiceOrder) -> bool:
    """Return whether the first deliverable of the completed `order` is a valid certificate."""
    return order.service_type in CERTIFICATE_SERVICE_TYPES and not order.has_failed


def complete_order(actor: Actor, order: ServiceOrder, body: Mapping[str, Any]) -> None:
    """Complete `order` with authorized files. The caller records the certificate, if it has one."""
    transition_order(actor, order, OrderAction.COMPLETE, body["note"])
    if body["has_failed"] and order.service_type not in CERTIFICATE_SERVICE_TYPES:
        message = f"`hasFailed` does not apply to service type {order.service_type}"
        raise InvalidInputError("invalidInput", message, {"field": "hasFailed"})
    order.deliverable_file_ids = list(dict.fromkeys(body["deliverable_file_ids"]))
    order.completed_at = get_now()
    order.has_failed = body["has_failed"]
    order.is_visit_missed = False
    attach_files(order.deliverable_file_ids, RecordType.ORDER, order.id)
    file_reports(order)
    if order.has_failed:
        announce_order_event(actor, order, "orderCheckFailed", "failed")
    else:
        announce_order_event(actor, order, "orderCompleted", "completed")


def file_reports(order: ServiceOrder) -> None:
    """File all but a certificate. Its category is never used here, as tenants get its newest."""
    is_inventory = order.service_type in INVENTORY_SERVICE_TYPES
    outcome = " (failed)" if order.has_failed else ""
    title = f"{SERVICE_LABELS[order.service_type]}{outcome}, {format_date(get_today())}"
    for index, file_id in enumerate(order.deliverable_file_ids):
        if index > 0 or not has_certificate(order):
            file_protected_document(
                property_id=order.property_id,
                file_id=file_id,
                title=f"{title}, file {index + 1}" if index else title,
                category=DocumentCategory.INVENTORY if is_inventory else DocumentCategory.OTHER,
                is_sharing_locked=False,
            )
