"""Records the move-in duties that the product cannot observe."""

from datetime import date
from typing import Any

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from fanlight.compliance.models import MoveInRecord
from fanlight.compliance.move_in_queries import build_open_move_in_filter, join_move_in_tables
from fanlight.core.access import Actor
from fanlight.core.audit import record_event
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.errors import InvalidInputError
from fanlight.core.formatting import format_date
from fanlight.core.records import RecordType, update_record
from fanlight.core.schemas import convert_to_camel_case
from fanlight.tenancies.models import Tenancy

# The fields that hold a past date, and their labels in the audit history.
PAST_DATE_LABELS = {
    "right_to_rent_date": "Right to rent checked",
    "gas_safety_given_date": "Gas safety record given",
    "epc_given_date": "Energy performance certificate given",
    "eicr_given_date": "Electrical safety report given",
    "alarms_tested_date": "Alarms tested",
    "deposit_received_date": "Deposit received",
    "deposit_protected_date": "Deposit protected",
    "prescribed_information_date": "Prescribed information given",
}


def lock_move_in_record(tenancy: Tenancy) -> MoveInRecord:
    db.session.execute(insert(MoveInRecord).values(tenancy_id=tenancy.id).on_conflict_do_nothing())
    return db.session.get_one(MoveInRecord, tenancy.id, with_for_update=True)


def update_move_in_record(actor: Actor, tenancy: Tenancy, changes: dict[str, Any]) -> None:
    record = lock_move_in_record(tenancy)
    for name, value in changes.items():
        if name in PAST_DATE_LABELS and value != getattr(record, name):
            check_past_date(name, value)
            record_date_change(actor, tenancy, PAST_DATE_LABELS[name], value)
    update_record(record, changes)
    check_deposit_protection(record)
    tenancy.is_move_in_open = True


def refresh_move_in_states() -> None:
    """Set `Tenancy.is_move_in_open` from the checklists. A locked row waits for the next call."""
    is_open = build_open_move_in_filter(get_today())
    changed_ids = (
        join_move_in_tables(select(Tenancy.id))
        .where(Tenancy.is_move_in_open != is_open.is_(True))
        .with_for_update(of=Tenancy, key_share=True, skip_locked=True)
    )
    db.session.execute(
        update(Tenancy)
        .where(Tenancy.id.in_(changed_ids))
        .values(is_move_in_open=~Tenancy.is_move_in_open)
    )


def check_past_date(name: str, value: date | None) -> None:
    if value is not None and value > get_today():
        field = convert_to_camel_case(name)
        raise InvalidInputError(
            "moveInDateInFuture", f"`{field}` {value} is after today", {"field": field}
        )


def check_deposit_protection(record: MoveInRecord) -> None:
    if record.deposit_protected_date is None:
        return
    for name in ("deposit_received_date", "deposit_scheme", "deposit_reference"):
        if getattr(record, name) is None:
            field = convert_to_camel_case(name)
            message = f"`{field}` is required when `depositProtectedDate` is set"
            raise InvalidInputError("depositDetailMissing", message, {"field": field})


def record_date_change(actor: Actor, tenancy: Tenancy, label: str, value: date | None) -> None:
    record_event(
        actor,
        RecordType.TENANCY,
        tenancy.id,
        "moveIn.updated",
        f"{label} on {format_date(value)}" if value else f"{label}: entry removed",
        property_id=tenancy.property_id,
        tenancy_id=tenancy.id,
    )
