"""Keyset pagination: a late page costs the same as the first."""

from collections.abc import Mapping, Sequence
from itertools import starmap
from typing import Any, TypedDict
from uuid import UUID

from flask import request
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Label,
    Row,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    bindparam,
    cast,
    tuple_,
    union_all,
)
from sqlalchemy.types import TypeEngine

from fanlight.core.config import get_config
from fanlight.core.database import Base, JsonObject, db
from fanlight.core.errors import InvalidInputError

SortKey = Sequence[SQLColumnExpression[Any]]

PAGE_ROW_LIMIT = bindparam("page_row_limit", type_=Integer)
PARENT_IDS = bindparam("parent_ids", type_=ARRAY(Uuid))


class Page(TypedDict):
    items: list[Any]
    next_cursor: str | None


class PageStatement:
    """Selects a page of `statement`. Its limit and cursor are parameters, so it can be reused."""

    def __init__(
        self, statement: Select[Any], sort_key: SortKey, *, has_cursor: bool, is_descending: bool
    ) -> None:
        self.sort_key = sort_key
        self.has_single_entity = len(statement.column_descriptions) == 1
        key_columns: list[Label[Any]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
        ]
        page = limit_to_page(
            statement, sort_key, has_cursor=has_cursor, is_descending=is_descending
        )
        self.statement = page.add_columns(*key_columns).execution_options(is_unprepared=True)

    def fetch_rows(
        self, query: Mapping[str, Any], parameters: Mapping[str, Any]
    ) -> Sequence[Row[Any]]:
        """Return the page's rows, and one more if a next page exists."""
        cursor_values = load_cursor(query["cursor"], self.sort_key) if "cursor" in query else []
        cursor = {f"cursor_{index}": value for index, value in enumerate(cursor_values)}
        limit = {PAGE_ROW_LIMIT.key: query["limit"] + 1}
        return db.session.execute(self.statement, {**parameters, **cursor, **limit}).all()

    def build_page(self, rows: Sequence[Row[Any]], limit: int) -> Page:
        next_cursor = None
        if len(rows) > limit:
            last_key = [str(value) for value in rows[limit - 1][-len(self.sort_key) :]]
            next_cursor = build_cursor_serializer(self.sort_key).dumps(last_key)
        page_rows = rows[:limit]
        items = [row[0] for row in page_rows] if self.has_single_entity else convert_rows(page_rows)
        return {"items": items, "next_cursor": next_cursor}


def fetch_page(
    statement: Select[Any],
    query: Mapping[str, Any],
    sort_key: SortKey,
    *,
    is_descending: bool = True,
) -> Page:
    """Return the page of `statement` that `query["cursor"]` and `query["limit"]` select.

    `sort_key` must be unique and free of nulls, so end it with the id. An item is the selected
    entity if `statement` selects exactly one, and otherwise a dictionary of the row's columns.
    """
    page_statement = PageStatement(
        statement, sort_key, has_cursor="cursor" in query, is_descending=is_descending
    )
    return page_statement.build_page(page_statement.fetch_rows(query, {}), query["limit"])


def convert_rows(rows: Sequence[Row[Any]]) -> list[JsonObject]:
    """Return `rows`, which have the same columns, as dictionaries. These are faster to read."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]


def get_schema_columns(model: type[Base], schema: type[Schema]) -> list[ColumnElement[Any]]:
    """Return the columns of `model` that `schema` shows. Rows load faster than entities."""
    field_names = schema().fields.keys()
    return [column for column in model.__table__.columns if column.name in field_names]


def fetch_child_rows(
    statement: Select[Any], parent_ids: Sequence[UUID]
) -> dict[UUID, list[JsonObject]]:
    """Return the rows of `statement`, which filters by `PARENT_IDS`, by their `parent_id`."""
    children: dict[UUID, list[JsonObject]] = {parent_id: [] for parent_id in parent_ids}
    if parent_ids:
        rows = db.session.execute(statement, {PARENT_IDS.key: parent_ids}).all()
        for child in convert_rows(rows):
            children[child["parent_id"]].append(child)
    return children


def merge_statements(
    statements: Sequence[Select[Any]], sort_column_names: Sequence[str], *, has_cursor: bool
) -> Subquery:
    """Return the union of each statement's page in ascending order, for `fetch_page` to merge."""
    pages = [
        limit_to_page(
            statement,
            [statement.selected_columns[name] for name in sort_column_names],
            has_cursor=has_cursor,
            is_descending=False,
        )
        for statement in statements
    ]
    return union_all(*pages).subquery()


def limit_to_page(
    statement: Select[Any], sort_key: SortKey, *, has_cursor: bool, is_descending: bool
) -> Select[Any]:
    if has_cursor:
        key = tuple_(*sort_key)
        boundary = tuple_(*starmap(build_cursor_value, enumerate(key.type.types)))
        # PostgreSQL estimates a row comparison from its first column. For a strict one it would
        # ignore the rows that tie there, and might scan them all in the belief that none exist.
        is_in_range = key <= boundary if is_descending else key >= boundary
        statement = statement.where(is_in_range, key != boundary)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_key]
    return statement.order_by(*ordering).limit(PAGE_ROW_LIMIT)


def build_cursor_value(index: int, key_type: TypeEngine[Any]) -> ColumnElement[Any]:
    """Return the cursor's value for the sort key's column at `index`."""
    return cast(bindparam(f"cursor_{index}", type_=Text), key_type)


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
