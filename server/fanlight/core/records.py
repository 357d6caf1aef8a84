"""Authorized reads and status changes of single records."""

from collections.abc import Collection, Mapping, Sequence
from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, select
from sqlalchemy.sql.base import ExecutableOption

from fanlight.core.database import Base, Record, db
from fanlight.core.errors import ConflictError, ForbiddenError, NotFoundError

RecordT = TypeVar("RecordT", bound=Record)
StatusT = TypeVar("StatusT", bound=StrEnum)


class RecordType(StrEnum):
    """The type of the record that an audit event or a file attachment refers to."""

    AGENCY = "agency"
    AGREEMENT = "agreement"
    DOCUMENT = "document"
    EVIDENCE_PACK = "evidencePack"
    EXPORT = "export"
    IMPORT = "import"
    INSPECTION = "inspection"
    MAINTENANCE_REQUEST = "maintenanceRequest"
    MESSAGE = "message"
    ORDER = "order"
    PROPERTY = "property"
    REFERENCE = "reference"
    RENT_NOTICE = "rentNotice"
    TENANCY = "tenancy"


def lock_record(model: type[Record], record_id: UUID) -> None:
    """Lock the row until commit. Read it in a later statement.

    A statement that waits for a lock sees other tables as they were before the wait, so its joins
    and subqueries would miss what the previous holder committed.
    """
    db.session.execute(select(model.id).filter_by(id=record_id).with_for_update(key_share=True))


def get_visible_record(
    model: type[RecordT],
    record_id: UUID,
    visibility_filter: ColumnElement[bool],
    *,
    lock: bool = False,
    options: Sequence[ExecutableOption] = (),
) -> RecordT:
    """Return the record, or raise 404 if it does not exist and 403 if the filter excludes it.

    With `lock`, the row is locked until commit and read after any concurrent change.
    """
    if lock:
        lock_record(model, record_id)
    statement = select(model).options(*options).execution_options(populate_existing=True)
    record: RecordT = get_visible_row(statement, model, record_id, visibility_filter)[0]
    return record


def get_visible_row(
    statement: Select[Any],
    model: type[Record],
    record_id: UUID,
    visibility_filter: ColumnElement[bool],
) -> Row[Any]:
    """Return the row of `statement` for one record, or raise as `get_visible_record` does."""
    statement = statement.add_columns(visibility_filter.label("is_visible"))
    statement = statement.where(model.id == record_id)
    row = db.session.execute(statement).unique(lambda row: row[0]).one_or_none()
    if row is None:
        raise NotFoundError("notFound", f"{model.__name__} {record_id} does not exist")
    if not row.is_visible:
        raise ForbiddenError(
            "forbidden", f"{model.__name__} {record_id} is not visible to the caller"
        )
    return row


def is_record_visible(
    model: type[Record], record_id: UUID, visibility_filter: ColumnElement[bool]
) -> bool:
    statement = select(model.id).where(model.id == record_id, visibility_filter)
    return db.session.scalar(statement) is not None


def add_record(record: RecordT) -> RecordT:
    """Insert `record`, so that its id and defaults are set."""
    db.session.add(record)
    db.session.flush()
    return record


def get_column_values(record: Base) -> dict[str, Any]:
    return {column.name: getattr(record, column.name) for column in record.__table__.columns}


def update_record(record: Base, changes: Mapping[str, Any]) -> None:
    for name, value in changes.items():
        setattr(record, name, value)
    db.session.flush()


def check_transition(
    transitions: Mapping[StatusT, Collection[StatusT]], current_status: StatusT, new_status: StatusT
) -> None:
    """Raise 409 unless `transitions` lists `new_status` for `current_status`."""
    if new_status not in transitions.get(current_status, ()):
        message = f"Status cannot change from {current_status} to {new_status}"
        raise ConflictError("invalidTransition", message, {"status": current_status})
