"""The move-in checklist. Each duty is one SQL expression, shared by the checklist and its tasks."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    and_,
    case,
    cast,
    func,
    or_,
    select,
    true,
)

from fanlight.accounts.models import Contact
from fanlight.compliance.certificate_kinds import CERTIFICATES, CertificateDefinition
from fanlight.compliance.models import MoveInRecord
from fanlight.compliance.rules import DEPOSIT_DEADLINE_OFFSET_DAYS
from fanlight.core.clock import LONDON, get_today
from fanlight.core.database import db
from fanlight.documents.models import Document, DocumentShare
from fanlight.properties.models import Nation, Property
from fanlight.tenancies.models import Tenancy, TenancyTenant
from fanlight.tenancies.sharing import CLOSED_STATUSES

# A tenancy that was already signed and is older than this was set up outside the product.
RECENT_START_PERIOD = timedelta(days=30)

IS_IN_ENGLAND = Property.nation == Nation.ENGLAND
HAS_DEPOSIT = Tenancy.deposit_pence > 0
DEPOSIT_DEADLINE = case(
    (IS_IN_ENGLAND, MoveInRecord.deposit_received_date + DEPOSIT_DEADLINE_OFFSET_DAYS)
)


@dataclass(frozen=True)
class Duty:
    label: str
    is_required: ColumnElement[bool]
    done_date: SQLColumnExpression[Any]
    due_date: SQLColumnExpression[Any]


def convert_to_london_date(instant: SQLColumnExpression[Any]) -> ColumnElement[date]:
    return cast(func.timezone(LONDON.key, instant), Date)


def build_given_date(definition: CertificateDefinition) -> ColumnElement[Any]:
    """A share in the app counts as a copy only if every tenant has an account to read it with."""
    tenant_without_account = (
        select(Contact.id)
        .join(TenancyTenant)
        .where(TenancyTenant.tenancy_id == DocumentShare.tenancy_id, Contact.user_id.is_(None))
    )
    shared_date = (
        select(convert_to_london_date(func.min(DocumentShare.shared_at)))
        .join_from(DocumentShare, Document)
        .where(
            DocumentShare.tenancy_id == Tenancy.id,
            Document.category == definition.category,
            ~tenant_without_account.exists(),
        )
        .correlate(Tenancy)
    )
    recorded_date = MoveInRecord.__table__.c[str(definition.given_field_name)]
    return func.coalesce(recorded_date, shared_date.scalar_subquery())


SIGNED_DATE = case(
    (Tenancy.is_already_signed, Tenancy.start_date), else_=convert_to_london_date(Tenancy.signed_at)
)
SAFETY_DUTIES = {
    "rightToRent": Duty(
        "Right to rent checked", IS_IN_ENGLAND, MoveInRecord.right_to_rent_date, Tenancy.start_date
    ),
    **{
        f"{kind}Given": Duty(
            f"{item.label} given", item.is_required, build_given_date(item), Tenancy.start_date
        )
        for kind, item in CERTIFICATES.items()
        if item.given_field_name is not None
    },
    "alarmsTested": Duty(
        "Smoke and carbon monoxide alarms tested",
        true(),
        MoveInRecord.alarms_tested_date,
        Tenancy.start_date,
    ),
}
DEPOSIT_DUTIES = {
    "depositProtected": Duty(
        "Deposit protected", HAS_DEPOSIT, MoveInRecord.deposit_protected_date, DEPOSIT_DEADLINE
    ),
    "prescribedInformation": Duty(
        "Prescribed information given",
        HAS_DEPOSIT,
        MoveInRecord.prescribed_information_date,
        DEPOSIT_DEADLINE,
    ),
}
DUTIES = {
    **SAFETY_DUTIES,
    "agreementSigned": Duty("Agreement signed", true(), SIGNED_DATE, Tenancy.start_date),
    **DEPOSIT_DUTIES,
}


def join_move_in_tables(statement: Select[Any]) -> Select[Any]:
    return statement.join_from(Tenancy, Property).outerjoin(
        MoveInRecord, MoveInRecord.tenancy_id == Tenancy.id
    )


SELECT_CHECKLIST = join_move_in_tables(
    select(
        MoveInRecord,
        *(duty.is_required.label(f"{key}_is_required") for key, duty in DUTIES.items()),
        *(duty.done_date.label(f"{key}_done_date") for key, duty in DUTIES.items()),
        *(duty.due_date.label(f"{key}_due_date") for key, duty in DUTIES.items()),
    )
)


def get_checklist(tenancy_id: UUID) -> dict[str, Any]:
    """Return the duties that apply to the tenancy, and the values that a manager has recorded."""
    row = db.session.execute(SELECT_CHECKLIST.where(Tenancy.id == tenancy_id)).one()._mapping
    items = [
        describe_duty(key, row[f"{key}_done_date"], row[f"{key}_due_date"])
        for key in DUTIES
        if row[f"{key}_is_required"]
    ]
    return {"tenancy_id": tenancy_id, "items": items, "record": row[MoveInRecord] or MoveInRecord()}


def describe_duty(key: str, done_date: date | None, due_date: date | None) -> dict[str, Any]:
    return {
        "key": key,
        "label": DUTIES[key].label,
        "done_date": done_date,
        "due_date": due_date,
        "is_overdue": done_date is None and due_date is not None and due_date < get_today(),
    }


def build_incomplete_filter(duties: dict[str, Duty]) -> ColumnElement[bool]:
    return or_(*(and_(duty.is_required, duty.done_date.is_(None)) for duty in duties.values()))


IS_SAFETY_INCOMPLETE = build_incomplete_filter(SAFETY_DUTIES)
IS_DEPOSIT_INCOMPLETE = build_incomplete_filter(DEPOSIT_DUTIES)
IS_DEPOSIT_HELD = MoveInRecord.deposit_received_date.is_not(None)
IS_OPEN = Tenancy.status.not_in(CLOSED_STATUSES)


def build_recent_setup_filter(today: date) -> ColumnElement[bool]:
    """Return the condition that the tenancy was signed in the product or has started recently."""
    return ~Tenancy.is_already_signed | (Tenancy.start_date >= today - RECENT_START_PERIOD)


def build_open_move_in_filter(today: date) -> ColumnElement[bool]:
    """Return the condition that the tenancy has a move-in task today, or may have one later."""
    return IS_OPEN & or_(
        Tenancy.signed_at.is_(None),
        build_recent_setup_filter(today) & (IS_SAFETY_INCOMPLETE | IS_DEPOSIT_INCOMPLETE),
        IS_DEPOSIT_HELD & IS_DEPOSIT_INCOMPLETE,
    )
