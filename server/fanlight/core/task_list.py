"""The queries from which a manager's one task list is assembled."""

from collections.abc import Callable, Sequence
from datetime import date
from enum import IntEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, SQLColumnExpression, Text, select, type_coerce
from sqlalchemy.sql.visitors import iterate

from fanlight.core.access import Actor

TaskQuery = Callable[[Actor, date], Sequence[Select[Any]]]

TASK_QUERIES: list[TaskQuery] = []


class TaskPriority(IntEnum):
    EMERGENCY = 0
    OVERDUE = 1
    DUE_SOON = 2
    WAITING = 3
    SUGGESTION = 4


def register_task_query(query: TaskQuery) -> TaskQuery:
    """Register `query(actor, today)`, which returns `select_tasks` statements for that manager.

    It is called once per role and day, with an actor whose ids are bound parameters. It may
    therefore branch on the role only, and must not read the clock or the database.
    """
    TASK_QUERIES.append(query)
    return query


def select_tasks(
    kind: str | SQLColumnExpression[str],
    priority: TaskPriority | SQLColumnExpression[int],
    *,
    ref_id: SQLColumnExpression[UUID],
    property_id: SQLColumnExpression[Any],
    due_date: SQLColumnExpression[Any],
) -> Select[Any]:
    """Select one task per row. The caller adds the conditions, with its visibility filter.

    `ref_id` is the record whose screen resolves the task. `due_date` must not be null: it orders
    the tasks of one priority, so an index on it keeps the first page fast.
    """
    return select(
        # The C collation sorts as Python does, which merges the results of several queries.
        type_coerce(kind, Text).collate("C").label("kind"),
        type_coerce(priority, Integer).label("priority"),
        ref_id.label("ref_id"),
        property_id.label("property_id"),
        due_date.label("due_date"),
    )


def get_task_priorities(statement: Select[Any]) -> set[TaskPriority]:
    """Return the priorities that a `select_tasks` statement names, or all if it names none."""
    elements = iterate(statement.selected_columns.priority)
    values = [getattr(element, "value", None) for element in elements]
    return {value for value in values if isinstance(value, TaskPriority)} or set(TaskPriority)
