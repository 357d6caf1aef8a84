from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func

from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.idempotency import IdempotentReply
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import add_record, check_transition, update_record
from fanlight.files.rules import normalize_file_name, remove_directories
from fanlight.files.thread_pool import run_cpu_bound
from fanlight.imports.columns import LANDLORD_COLUMNS, Column
from fanlight.imports.models import ImportStatus, PortfolioImport
from fanlight.imports.reading import check_upload

# The user waits for the result, so a failing job gets a short retry period.
RETRY_PERIOD = timedelta(minutes=2)
REPLY_ID_PATTERN = r'"id": ?"([0-9a-f-]{36})"'
TRANSITIONS = {ImportStatus.READY: {ImportStatus.PARSING, ImportStatus.IMPORTING}}


def create_import(actor: Actor, content: bytes, name: str) -> PortfolioImport:
    run_cpu_bound(partial(check_upload, content))
    file_name = normalize_file_name(remove_directories(name), mime="")
    record = add_record(
        PortfolioImport(membership_id=actor.membership_id, file_name=file_name, content=content)
    )
    enqueue_job("imports.preview", record.id, retry_period=RETRY_PERIOD)
    return record


def choose_column(
    actor: Actor, record: PortfolioImport, column_index: int, field: Column | None
) -> None:
    """Read `field` from `column_index` and from no other column, then preview again."""
    check_transition(TRANSITIONS, record.status, ImportStatus.PARSING)
    if all(column["index"] != column_index for column in record.columns):
        message = f"`columnIndex` {column_index} is not a column of import {record.id}"
        raise InvalidInputError("unknownColumn", message, {"field": "columnIndex"})
    if field in LANDLORD_COLUMNS and not actor.is_agent:
        message = f"`field` {field} is not read for a landlord, who owns whatever they import"
        raise InvalidInputError("landlordColumnNotUsed", message, {"field": "field"})
    chosen_indexes = {
        column["field"]: column["index"]
        for column in record.columns
        if column["field"] and column["index"] != column_index
    }
    if field is not None:
        chosen_indexes[field] = column_index
    restart_preview(record, chosen_indexes=chosen_indexes)


def choose_default_landlord(record: PortfolioImport, landlord_id: UUID | None) -> None:
    check_transition(TRANSITIONS, record.status, ImportStatus.PARSING)
    restart_preview(record, default_landlord_id=landlord_id)


def restart_preview(record: PortfolioImport, **changes: object) -> None:
    update_record(record, {"status": ImportStatus.PARSING, **changes})
    enqueue_job("imports.preview", record.id, retry_period=RETRY_PERIOD)


def confirm_import(record: PortfolioImport) -> None:
    check_transition(TRANSITIONS, record.status, ImportStatus.IMPORTING)
    if record.error_count and not record.rejected_row_count:
        raise ConflictError("columnsUnmatched", f"The header of import {record.id} has errors")
    update_record(record, {"status": ImportStatus.IMPORTING})
    enqueue_job("imports.run", record.id, retry_period=RETRY_PERIOD)


def delete_imports(condition: ColumnElement[bool]) -> None:
    """Delete the imports that satisfy `condition`, with their sheets. What they added stays."""
    statement = delete(PortfolioImport).where(condition).returning(PortfolioImport.id)
    import_ids = [str(import_id) for import_id in db.session.scalars(statement)]
    if import_ids:
        # A stored reply quotes cells of the sheet, and would outlive it.
        db.session.execute(
            delete(IdempotentReply).where(
                IdempotentReply.endpoint.startswith("imports."),
                func.substring(IdempotentReply.body, REPLY_ID_PATTERN).in_(import_ids),
            )
        )
