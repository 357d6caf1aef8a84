"""Merges the task queries of every feature into one list, most urgent first."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from functools import lru_cache
from typing import Any

from sqlalchemy import CTE, Integer, Select, bindparam, func, select, union_all

from fanlight.core.access import Actor, Role
from fanlight.core.clock import get_today
from fanlight.core.pagination import (
    PAGE_ROW_LIMIT,
    Page,
    PageStatement,
    build_cursor_value,
    merge_statements,
)
from fanlight.core.task_list import TASK_QUERIES, TaskPriority, get_task_priorities
from fanlight.dashboard.actor_parameters import build_placeholder_actor, get_actor_parameters
from fanlight.properties.models import Property

SORT_COLUMN_NAMES = ("priority", "due_date", "ref_id", "kind")


def fetch_task_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    if not actor.is_manager:
        return {"items": [], "next_cursor": None}
    statement = build_task_statement(
        actor.role, get_today(), has_cursor="cursor" in query, has_property="property_id" in query
    )
    parameters = get_actor_parameters(actor) | {"task_property_id": query.get("property_id")}
    return statement.fetch_page(query, parameters)


@lru_cache(maxsize=16)
def build_task_statement(
    role: Role | None, today: date, *, has_cursor: bool, has_property: bool
) -> PageStatement:
    """The statement is cached, because building it takes longer than executing it."""
    actor = build_placeholder_actor(role)
    statements = [item for task_query in TASK_QUERIES for item in task_query(actor, today)]
    if has_property:
        statements = [
            item.where(item.selected_columns.property_id == bindparam("task_property_id"))
            for item in statements
        ]
    if has_cursor:
        # The planner drops a statement whose priorities all precede the cursor.
        cursor_priority = build_cursor_value(0, Integer())
        statements = [
            item.where(cursor_priority <= max(get_task_priorities(item))) for item in statements
        ]
    tasks = merge_by_priority(statements, has_cursor=has_cursor)
    property_address = select(Property.address1).where(Property.id == tasks.c.property_id)
    statement = select(tasks, property_address.scalar_subquery().label("property_address"))
    sort_key = [tasks.c[name] for name in SORT_COLUMN_NAMES]
    return PageStatement(statement, sort_key, has_cursor=has_cursor, is_descending=False)


def merge_by_priority(statements: Sequence[Select[Any]], *, has_cursor: bool) -> CTE:
    """Merge the pages of `statements`. One is not run if more urgent tasks fill the page."""
    groups: dict[TaskPriority, list[Select[Any]]] = defaultdict(list)
    for statement in statements:
        groups[min(get_task_priorities(statement))].append(statement)
    pages = {
        priority: select(merge_statements(group, SORT_COLUMN_NAMES, has_cursor=has_cursor))
        for priority, group in sorted(groups.items())
    }
    first_priority, *later_priorities = pages
    tasks = pages[first_priority].cte()
    for priority in later_priorities:
        urgent_count = select(func.count()).where(tasks.c.priority < priority).scalar_subquery()
        tasks = union_all(select(tasks), pages[priority].where(urgent_count < PAGE_ROW_LIMIT)).cte()
    return tasks
