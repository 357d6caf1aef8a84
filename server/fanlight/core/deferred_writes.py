"""Writes whose result a service does not need. Those of a transaction share one statement.

They are sent at the commit, or before a statement that names one of their tables. They see the
same snapshot and not each other's rows, and their foreign keys are checked after the last of them.
"""

import json
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache
from typing import Any, TypeVar

from sqlalchemy import (
    CTE,
    ColumnDefault,
    Table,
    TableClause,
    Text,
    bindparam,
    cast,
    event,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.orm import ORMExecuteState, Session
from sqlalchemy.sql import visitors
from sqlalchemy.sql.dml import UpdateBase

from fanlight.core.database import Base, db

ModelT = TypeVar("ModelT", bound=Base)

SESSION_INFO_KEY = "deferred_writes"


@dataclass
class DeferredWrites:
    rows_by_table: dict[Table, list[dict[str, Any]]] = field(
        default_factory=lambda: defaultdict(list)
    )
    statements: list[UpdateBase] = field(default_factory=list)
    table_names: set[str] = field(default_factory=set)


def get_deferred_writes(table: Any) -> DeferredWrites:
    """Return the transaction's deferred writes, with `table` marked as one that they change."""
    if not db.session().in_transaction():
        # Without a transaction, a rollback emits no event.
        db.session.begin()
    writes: DeferredWrites = db.session.info.setdefault(SESSION_INFO_KEY, DeferredWrites())
    writes.table_names.add(table.name)
    return writes


def defer_insert(record: ModelT) -> ModelT:
    """Set the defaults of `record`, and defer its INSERT.

    The session does not track `record`: a later change is not stored, a relationship does not set
    its foreign key, and a server default does not apply.
    """
    table: Any = record.__table__
    for column in table.columns:
        default = column.default
        if isinstance(default, ColumnDefault) and getattr(record, column.name) is None:
            setattr(record, column.name, default.arg(None) if default.is_callable else default.arg)
    row = {name: getattr(record, name) for name in get_writable_column_names(table)}
    get_deferred_writes(table).rows_by_table[table].append(row)
    return record


def defer_write(statement: UpdateBase) -> None:
    """Defer an INSERT, UPDATE or DELETE of rows that no other deferred write changes."""
    get_deferred_writes(statement.table).statements.append(statement)


def get_writable_column_names(table: Table) -> list[str]:
    return [column.name for column in table.columns if column.computed is None]


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> Insert:
    """Return the INSERT of `rows`, which hold every column, for an ON CONFLICT clause."""
    table: Any = model.__table__
    return build_json_insert(table, bindparam(None, serialize_rows(rows), Text))


def build_json_insert(table: Table, json_rows: Any) -> Insert:
    """The rows are one JSON parameter, so the SQL is compiled once for any number of rows."""
    names = get_writable_column_names(table)
    row_type = literal_column(f"NULL::{table.name}", Text)
    rows = func.jsonb_populate_recordset(row_type, cast(json_rows, JSONB)).table_valued(*names)
    return insert(table).from_select(names, select(rows), include_defaults=False)


@cache
def build_insert_cte(table: Table) -> CTE:
    return build_json_insert(table, bindparam(table.name, type_=Text)).cte()


def serialize_rows(rows: Sequence[Mapping[str, Any]]) -> str:
    return json.dumps(rows, default=str)


@event.listens_for(db.session, "before_commit")
def flush_deferred_writes(session: Session | None = None) -> None:
    """Send the deferred writes. Call it before the session flushes a row that refers to one."""
    session = session or db.session()
    writes: DeferredWrites | None = session.info.pop(SESSION_INFO_KEY, None)
    if writes is None:
        return
    session.flush()
    ctes = [
        *map(build_insert_cte, writes.rows_by_table),
        *(statement.cte() for statement in writes.statements),
    ]
    parameters = {table.name: serialize_rows(rows) for table, rows in writes.rows_by_table.items()}
    session.connection().execute(select(1).add_cte(*ctes), parameters)


@event.listens_for(db.session, "after_soft_rollback")
def discard_deferred_writes(session: Session, _transaction: object) -> None:
    session.info.pop(SESSION_INFO_KEY, None)


@event.listens_for(db.session, "do_orm_execute")
def flush_before_dependent_statement(state: ORMExecuteState) -> None:
    writes: DeferredWrites | None = state.session.info.get(SESSION_INFO_KEY)
    statement: Any = state.statement
    if writes is not None and any(
        isinstance(element, TableClause) and element.name in writes.table_names
        for element in visitors.iterate(statement)
    ):
        flush_deferred_writes(state.session)
