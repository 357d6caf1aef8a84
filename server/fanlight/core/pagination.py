"""Keyset pagination: a late page costs the same as the first."""

from collections.abc import Mapping, Sequence
from typing import Any, TypedDict

from flask import request
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import Select, SQLColumnExpression, Text, cast, literal, tuple_

from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.core.errors import InvalidInputError


class Page(TypedDict):
    items: list[Any]
    next_cursor: str | None


def fetch_page(
    statement: Select[Any],
    query: Mapping[str, Any],
    sort_key: Sequence[SQLColumnExpression[Any]],
    *,
    is_descending: bool = True,
) -> Page:
    """Return the page of `statement` that `query["cursor"]` and `query["limit"]` select.

    `sort_key` must be unique and free of nulls, so end it with the id. An item is the selected
    entity if `statement` selects exactly one, and otherwise the row.
    """
    has_single_entity = len(statement.column_descriptions) == 1
    key_columns = [column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)]
    key_types = [column.type for column in key_columns]
    # The salt makes a cursor invalid for any other list or sort key.
    serializer = URLSafeSerializer(get_config().secret_key, salt=f"{request.endpoint}{key_types}")

    if "cursor" in query:
        values = zip(load_cursor(serializer, query["cursor"]), key_types, strict=True)
        boundary = tuple_(*(cast(literal(value, Text), key_type) for value, key_type in values))
        key = tuple_(*sort_key)
        statement = statement.where(key < boundary if is_descending else key > boundary)

    limit = query["limit"]
    ordering = [column.desc() if is_descending else column.asc() for column in sort_key]
    statement = statement.add_columns(*key_columns).order_by(*ordering).limit(limit + 1)
    rows = db.session.execute(statement).all()

    next_cursor = None
    if len(rows) > limit:
        next_cursor = serializer.dumps([str(value) for value in rows[limit - 1][-len(sort_key) :]])
    items = [row[0] if has_single_entity else row for row in rows[:limit]]
    return {"items": items, "next_cursor": next_cursor}


def load_cursor(serializer: URLSafeSerializer, cursor: str) -> list[str]:
    try:
        values: list[str] = serializer.loads(cursor)
    except BadData as error:
        message = "`cursor` was not issued by this list"
        raise InvalidInputError("invalidCursor", message, {"field": "cursor"}) from error
    return values
