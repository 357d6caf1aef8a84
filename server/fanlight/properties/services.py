from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from fanlight.core.access import Actor
from fanlight.core.addresses import ADDRESS_FIELD_NAMES
from fanlight.core.audit import record_event
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.formatting import format_date
from fanlight.core.records import RecordType, add_record, check_transition, update_record
from fanlight.files.attachments import attach_files, detach_files
from fanlight.properties.models import Nation, Property, PropertyStatus
from fanlight.properties.rules import get_outward_code, is_uk_postcode, suggest_nation

ACTIVATION = {PropertyStatus.DRAFT: [PropertyStatus.ACTIVE]}
ARCHIVAL = {
    PropertyStatus.ACTIVE: [PropertyStatus.ARCHIVED],
    PropertyStatus.ARCHIVED: [PropertyStatus.ACTIVE],
}
CERTIFICATE_NAMES = {
    "gas_safety_expiry": "Gas safety record",
    "epc_expiry": "EPC",
    "eicr_expiry": "EICR",
    "hmo_licence_expiry": "HMO licence",
}


def create_property(actor: Actor, values: Mapping[str, Any]) -> Property:
    """Create a draft that belongs to the actor's agency, or to the actor if they are a landlord."""
    nation = resolve_nation(values["postcode"], values.get("nation"))
    landlord_id = None if actor.is_agent else actor.contact_id
    return add_record(
        Property(**{**values, "nation": nation}, agency_id=actor.agency_id, landlord_id=landlord_id)
    )


def resolve_nation(postcode: str, chosen_nation: Nation | None) -> Nation:
    if not is_uk_postcode(postcode):
        message = f"`postcode` {postcode} is in the Channel Islands or the Isle of Man"
        raise InvalidInputError("postcodeOutsideUk", message, {"field": "postcode"})
    nation = chosen_nation or suggest_nation(postcode)
    if nation is None:
        message = (
            f"`nation` is required, because the district of `postcode` {postcode} crosses a border"
        )
        raise InvalidInputError("nationRequired", message, {"field": "nation"})
    return nation


def update_property(actor: Actor, home: Property, values: Mapping[str, Any]) -> None:
    """Apply `values`, whose `landlord_id` and `cover_file_id` the caller has authorized."""
    if home.status == PropertyStatus.ARCHIVED:
        raise ConflictError("propertyArchived", f"Property {home.id} is archived")
    changes = {name: value for name, value in values.items() if value != getattr(home, name)}
    if "postcode" in changes:
        check_postcode_change(home, changes["postcode"], values.get("nation"))
    if "cover_file_id" in changes:
        replace_cover_attachment(home, changes["cover_file_id"])
    update_record(home, changes)
    if home.status == PropertyStatus.ACTIVE:
        record_change_events(actor, home, changes)


def check_postcode_change(home: Property, postcode: str, chosen_nation: Nation | None) -> None:
    """Refuse a `postcode` that may be outside the stored nation, which selects the legal rules."""
    if get_outward_code(postcode) == get_outward_code(home.postcode):
        return
    nation = resolve_nation(postcode, chosen_nation)
    if chosen_nation is None and nation != home.nation:
        message = f"`nation` is required, because `postcode` {postcode} is not in {home.nation}"
        raise InvalidInputError("nationRequired", message, {"field": "nation"})


def replace_cover_attachment(home: Property, file_id: UUID | None) -> None:
    if home.cover_file_id:
        detach_files([home.cover_file_id], RecordType.PROPERTY, home.id)
    if file_id:
        attach_files([file_id], RecordType.PROPERTY, home.id)


def record_change_events(actor: Actor, home: Property, changes: Mapping[str, Any]) -> None:
    if changes.keys() & {*ADDRESS_FIELD_NAMES, "nation"}:
        record_property_event(actor, home, "addressChanged", "Address changed")
    if changes.keys() & {"type", "bedrooms", "is_hmo", "has_gas", "epc_rating"}:
        record_property_event(actor, home, "detailsChanged", "Property details changed")
    if "landlord_id" in changes:
        record_property_event(actor, home, "ownerChanged", "Owner changed")
    for name, certificate in CERTIFICATE_NAMES.items():
        if name in changes:
            outcome = f"set to {format_date(changes[name])}" if changes[name] else "removed"
            record_property_event(actor, home, "expiryChanged", f"{certificate} expiry {outcome}")


def activate_property(actor: Actor, home: Property) -> None:
    check_transition(ACTIVATION, home.status, PropertyStatus.ACTIVE)
    if home.landlord_id is None:
        message = f"Property {home.id} needs a `landlordId` before it can be activated"
        raise InvalidInputError("ownerMissing", message, {"field": "landlordId"})
    update_record(home, {"status": PropertyStatus.ACTIVE})
    record_property_event(actor, home, "added", "Property added")


def archive_property(actor: Actor, home: Property, open_tenancy_count: int) -> None:
    check_transition(ARCHIVAL, home.status, PropertyStatus.ARCHIVED)
    if open_tenancy_count:
        message = f"Property {home.id} has {open_tenancy_count} active or upcoming tenancies"
        raise ConflictError("propertyHasTenancies", message)
    update_record(home, {"status": PropertyStatus.ARCHIVED})
    record_property_event(actor, home, "archived", "Property archived")


def restore_property(actor: Actor, home: Property) -> None:
    check_transition(ARCHIVAL, home.status, PropertyStatus.ACTIVE)
    update_record(home, {"status": PropertyStatus.ACTIVE})
    record_property_event(actor, home, "restored", "Property restored")


def discard_draft(home: Property) -> None:
    if home.status != PropertyStatus.DRAFT:
        message = f"Property {home.id} has status {home.status}, expected draft"
        raise ConflictError("propertyNotDraft", message)
    replace_cover_attachment(home, None)
    message = f"Other records refer to property {home.id}"
    db.session.delete(home)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError("propertyInUse", message) from error


def record_property_event(actor: Actor, home: Property, event_name: str, summary: str) -> None:
    record_event(
        actor,
        RecordType.PROPERTY,
        home.id,
        f"property.{event_name}",
        summary,
        property_id=home.id,
        is_internal=True,
    )
