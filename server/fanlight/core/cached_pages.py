"""Reuses a list's statement, which can take longer to build than to execute. No row is cached."""

from collections.abc import Callable, Mapping
from datetime import date
from enum import Enum
from functools import lru_cache
from typing import Any

from fanlight.core.access import Actor, Role
from fanlight.core.actor_parameters import build_placeholder_actor, get_actor_parameters
from fanlight.core.clock import get_today
from fanlight.core.pagination import Page, PageStatement

StatementBuilder = Callable[[Actor, Mapping[str, Any]], PageStatement]


def fetch_page_with_cached_statement(
    build_statement: StatementBuilder, actor: Actor, query: Mapping[str, Any]
) -> Page:
    """Return a page of `build_statement(actor, query)`, which may branch on `actor.role` only.

    A query with a filter of unbounded values, such as an id or a search, gets a new statement.
    """
    filters = {name: None if name in {"cursor", "limit"} else query[name] for name in query}
    if all(isinstance(value, bool | Enum | None) for value in filters.values()):
        key = frozenset(filters.items())
        statement = build_cached_statement(build_statement, actor.role, key, get_today())
    else:
        statement = build_statement(actor, query)
    rows = statement.fetch_rows(query, get_actor_parameters(actor))
    return statement.build_page(rows, query["limit"])


@lru_cache(maxsize=128)
def build_cached_statement(
    build_statement: StatementBuilder,
    role: Role | None,
    filters: frozenset[tuple[str, Any]],
    _today: date,
) -> PageStatement:
    """`_today` is in the cache key, because a statement may hold the date."""
    return build_statement(build_placeholder_actor(role), dict(filters))
