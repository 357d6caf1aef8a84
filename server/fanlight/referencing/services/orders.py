"""Creates and deletes references."""

from collections.abc import Mapping
from typing import Any

from fanlight.core.access import Actor
from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.records import RecordType, add_record
from fanlight.files.attachments import attach_files, detach_files
from fanlight.files.services import delete_file_if_unattached
from fanlight.properties.models import Property
from fanlight.referencing.adapters import require_adapters
from fanlight.referencing.models import PaymentStatus, ReferenceRequest, ReferenceStatus
from fanlight.referencing.rules import PRODUCT_NAMES, calculate_monthly_rent_share, get_prices
from fanlight.referencing.services.events import record_reference_event
from fanlight.referencing.services.payments import reconcile_payment
from fanlight.tenancies.models import RentPeriod, Tenancy


def order_reference(
    actor: Actor, home: Property | None, tenancy: Tenancy | None, values: Mapping[str, Any]
) -> ReferenceRequest:
    """Create an unpaid reference at the product's current price."""
    require_adapters()
    if not values["has_applicant_consent"]:
        details = {"field": "hasApplicantConsent"}
        raise InvalidInputError("consentMissing", "hasApplicantConsent must be true", details)
    reference = build_reference(actor, home, values)
    reference.product = values["product"]
    reference.price_pence = get_prices(get_config())[values["product"]]
    reference.monthly_rent_share_pence = find_rent_share(tenancy, values)
    reference.status = ReferenceStatus.AWAITING_PAYMENT
    reference.payment_status = PaymentStatus.PENDING
    add_record(reference)
    summary = f"{PRODUCT_NAMES[values['product']]} ordered, with the applicant’s consent"
    record_reference_event(reference, actor, "referenceOrdered", summary)
    return reference


def attach_external_reference(
    actor: Actor, home: Property | None, values: Mapping[str, Any]
) -> ReferenceRequest:
    """Keep the authorized file `values["file_id"]` as a reference obtained elsewhere."""
    reference = build_reference(actor, home, values)
    reference.status = ReferenceStatus.COMPLETED
    reference.result_file_id = values["file_id"]
    add_record(reference)
    attach_files([values["file_id"]], RecordType.REFERENCE, reference.id)
    summary = "Reference from another provider attached"
    record_reference_event(reference, actor, "referenceAttached", summary)
    return reference


def build_reference(
    actor: Actor, home: Property | None, values: Mapping[str, Any]
) -> ReferenceRequest:
    return ReferenceRequest(
        agency_id=actor.agency_id,
        owner_user_id=None if actor.is_agent else actor.user_id,
        orderer_membership_id=actor.membership_id,
        property=home,
        tenancy_id=values["tenancy_id"],
        applicant_name=values["applicant_name"],
        applicant_email=values["applicant_email"],
    )


def find_rent_share(tenancy: Tenancy | None, values: Mapping[str, Any]) -> int | None:
    rent_pence = values["rent_pence"] or (tenancy.rent_pence if tenancy else None)
    if rent_pence is None:
        return None
    period = values["rent_period"] or (tenancy.rent_period if tenancy else RentPeriod.MONTHLY)
    sharer_count = values["sharer_count"] or (len(tenancy.tenants) if tenancy else 1)
    return calculate_monthly_rent_share(rent_pence, period, sharer_count)


def delete_reference(reference: ReferenceRequest, actor: Actor) -> None:
    """Delete the locked `reference` if it is unpaid or was obtained elsewhere."""
    reconcile_payment(reference)
    if reference.payment_id is not None:
        message = f"Reference {reference.id} has been paid for, so it cannot be deleted"
        raise ConflictError("referenceAlreadyPaid", message, should_commit=True)
    record_reference_event(reference, actor, "referenceDeleted", "Reference removed")
    db.session.delete(reference)
    db.session.flush()
    if reference.result_file_id is not None:
        detach_files([reference.result_file_id], RecordType.REFERENCE, reference.id)
        delete_file_if_unattached(reference.result_file_id)
