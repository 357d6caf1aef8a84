"""Merges the task queries of every feature into one list, most urgent first."""

from collections.abc import Mapping
from datetime import date
from functools import lru_cache
from typing import Any

from sqlalchemy import Row, Select, bindparam, select

from fanlight.core.access import Actor, Role
from fanlight.core.actor_parameters import (
    build_placeholder_actor,
    get_actor_parameters,
    get_statement_role,
)
from fanlight.core.clock import get_today
from fanlight.core.pagination import Page, PageStatement, load_cursor, merge_statements
from fanlight.core.task_list import TASK_QUERIES, TaskPriority, get_task_priority
from fanlight.properties.models import Property

# A statement has one priority, which is in its sort key so that a cursor records it.
SORT_COLUMN_NAMES = ("due_date", "ref_id", "kind", "priority")


def fetch_task_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    """Run one query per priority, from the cursor's, until the page is full."""
    if not actor.is_manager:
        return {"items": [], "next_cursor": None}

    def get_statement(priority: TaskPriority, *, has_cursor: bool) -> PageStatement:
        role, has_property = get_statement_role(actor), "property_id" in query
        return build_page_statement(
            role, get_today(), priority, has_cursor=has_cursor, has_property=has_property
        )

    # Every statement has the same sort key, so any of them reads and writes the cursor.
    statement = get_statement(TaskPriority.EMERGENCY, has_cursor=False)
    cursor_priority = None
    if "cursor" in query:
        cursor_priority = int(load_cursor(query["cursor"], statement.sort_key)[-1])
    parameters = get_actor_parameters(actor) | {"task_property_id": query.get("property_id")}
    rows: list[Row[Any]] = []
    for priority in list(TaskPriority)[cursor_priority:]:
        statement = get_statement(priority, has_cursor=priority == cursor_priority)
        rows += statement.fetch_rows(query, parameters)
        if len(rows) > query["limit"]:
            break
    return statement.build_page(rows, query["limit"])


@lru_cache(maxsize=64)
def build_page_statement(
    role: Role | None, today: date, priority: TaskPriority, *, has_cursor: bool, has_property: bool
) -> PageStatement:
    """Merge the task queries of `priority`. Cached, because building costs more than executing."""
    statements = [
        statement
        for statement in build_task_statements(role, today)
        if get_task_priority(statement) == priority
    ]
    if has_property:
        statements = [
            statement.where(statement.selected_columns.property_id == bindparam("task_property_id"))
            for statement in statements
        ]
    tasks = merge_statements(statements, SORT_COLUMN_NAMES, has_cursor=has_cursor)
    property_address = select(Property.address1).where(Property.id == tasks.c.property_id)
    statement = select(tasks, property_address.scalar_subquery().label("property_address"))
    # A portfolio's first page is requested all day, and planning it costs more than executing it.
    statement = statement.execution_options(is_inlined=not (has_cursor or has_property))
    sort_key = [tasks.c[name] for name in SORT_COLUMN_NAMES]
    return PageStatement(statement, sort_key, has_cursor=has_cursor, is_descending=False)


@lru_cache(maxsize=4)
def build_task_statements(role: Role | None, today: date) -> list[Select[Any]]:
    actor = build_placeholder_actor(role)
    return [statement for task_query in TASK_QUERIES for statement in task_query(actor, today)]
