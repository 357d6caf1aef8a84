"""The queries from which a manager's one task list is assembled."""

from collections.abc import Callable, Sequence
from datetime import date
from enum import IntEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, SQLColumnExpression, Text, select, type_coerce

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
    therefore branch on the role only, and must not read the clock or the database. Every agent's
    role is then `agentStaff`, so a task for admins tests the membership in SQL.
    """
    TASK_QUERIES.append(query)
    return query


def select_tasks(
    kind: str | SQLColumnExpression[str],
    priority: TaskPriority,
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
        type_coerce(kind, Text).label("kind"),
        type_coerce(priority, Integer).label("priority"),
        ref_id.label("ref_id"),
        property_id.label("property_id"),
        due_date.label("due_date"),
    ).execution_options(task_priority=priority)


def get_task_priority(statement: Select[Any]) -> TaskPriority:
    """Return the priority with which `select_tasks` built `statement`."""
    return TaskPriority(statement.get_execution_options()["task_priority"])
