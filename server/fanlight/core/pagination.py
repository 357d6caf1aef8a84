"""Keyset pagination: a late page costs the same as the first."""

from collections.abc import Mapping, Sequence
from typing import Any, TypedDict

from flask import request
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import (
    Label,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    cast,
    literal,
    tuple_,
    union_all,
)

from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.core.errors import InvalidInputError

SortKey = Sequence[SQLColumnExpression[Any]]


class Page(TypedDict):
    items: list[Any]
    next_cursor: str | None


def fetch_page(
    statement: Select[Any],
    query: Mapping[str, Any],
    sort_key: SortKey,
    *,
    is_descending: bool = True,
) -> Page:
    """Return the page of `statement` that `query["cursor"]` and `query["limit"]` select.

    `sort_key` must be unique and free of nulls, so end it with the id. An item is the selected
    entity if `statement` selects exactly one, and otherwise the row.
    """
    has_single_entity = len(statement.column_descriptions) == 1
    key_columns: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    statement = limit_to_page(statement, query, sort_key, is_descending=is_descending)
    rows = db.session.execute(statement.add_columns(*key_columns)).all()

    limit = query["limit"]
    next_cursor = None
    if len(rows) > limit:
        last_key = [str(value) for value in rows[limit - 1][-len(sort_key) :]]
        next_cursor = build_cursor_serializer(sort_key).dumps(last_key)
    items = [row[0] if has_single_entity else row for row in rows[:limit]]
    return {"items": items, "next_cursor": next_cursor}


def merge_statements(
    statements: Sequence[Select[Any]], query: Mapping[str, Any], sort_column_names: Sequence[str]
) -> Subquery:
    """Return the union of each statement's page in ascending order, for `fetch_page` to merge."""
    pages = [
        limit_to_page(
            statement,
            query,
            [statement.selected_columns[name] for name in sort_column_names],
            is_descending=False,
        )
        for statement in statements
    ]
    return union_all(*pages).subquery()


def limit_to_page(
    statement: Select[Any], query: Mapping[str, Any], sort_key: SortKey, *, is_descending: bool
) -> Select[Any]:
    """Restrict `statement` to one page and one more row, which shows that a next page exists."""
    if "cursor" in query:
        key = tuple_(*sort_key)
        values = zip(load_cursor(query["cursor"], sort_key), key.type.types, strict=True)
        boundary = tuple_(*(cast(literal(value, Text), key_type) for value, key_type in values))
        statement = statement.where(key < boundary if is_descending else key > boundary)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_key]
    return statement.order_by(*ordering).limit(query["limit"] + 1)


def build_cursor_serializer(sort_key: SortKey) -> URLSafeSerializer:
    """The salt makes a cursor invalid for any other list, or for a sort key of other types."""
    key_types = [key_type.python_type.__name__ for key_type in tuple_(*sort_key).type.types]
    return URLSafeSerializer(get_config().secret_key, salt=f"{request.endpoint}{key_types}")


def load_cursor(cursor: str, sort_key: SortKey) -> list[str]:
    try:
        values: list[str] = build_cursor_serializer(sort_key).loads(cursor)
    except BadData as error:
        message = "`cursor` was not issued by this list"
        raise InvalidInputError("invalidCursor", message, {"field": "cursor"}) from error
    return values
