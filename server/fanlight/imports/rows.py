"""Matches a table's columns and parses each of its rows alone."""

import re
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from functools import cache
from typing import Any

from fanlight.imports.cells import (
    DATE_COLUMNS,
    CellError,
    parse_cell,
    split_numeric_date,
)
from fanlight.imports.columns import (
    REQUIRED_COLUMNS,
    Column,
    find_column_candidates,
    normalize_heading,
)
from fanlight.imports.problems import Problem
from fanlight.imports.reading import SheetRow, Table
from fanlight.tenancies.models import RentPeriod

ColumnIndexes = Mapping[Column, int]

MONTH_COUNT = 12
TENANCY_EVIDENCE_COLUMNS = {Column.TENANT_NAME, Column.TENANT_EMAIL, Column.START_DATE}
VACANCY_NAMES = {"vacant", "void", "empty"}
TOTAL_LABEL = re.compile(r"(grand |sub-?)?totals?:?", re.IGNORECASE)
HEADING_PERIODS = {"month|pcm": RentPeriod.MONTHLY, "week|pw": RentPeriod.WEEKLY}


@dataclass(slots=True, eq=False)
class ParsedRow:
    source: SheetRow
    # An empty or invalid cell has no entry.
    values: dict[Column, Any] = field(default_factory=dict)
    problems: list[Problem] = field(default_factory=list)
    has_tenancy: bool = False

    def reject(self, column: Column, code: str, **arguments: object) -> None:
        self.problems.append(Problem(self.source.number, column, code, arguments))

    def is_invalid(self, column: Column) -> bool:
        return any(problem.column is column for problem in self.problems)

    def require_value(self, column: Column, code: str = "valueMissing") -> None:
        if column not in self.values and not self.is_invalid(column):
            self.reject(column, code)


def match_columns(
    table: Table, chosen_indexes: ColumnIndexes | None, ignored_columns: Collection[Column]
) -> tuple[ColumnIndexes, list[Problem]]:
    """Return each column's index, and the header's problems, any of which stops the import."""
    candidates = (
        find_column_candidates(table.header.cells)
        if chosen_indexes is None
        else {column: [index] for column, index in chosen_indexes.items()}
    )
    candidates = {key: value for key, value in candidates.items() if key not in ignored_columns}
    codes = {column: "columnMissing" for column in REQUIRED_COLUMNS if column not in candidates}
    codes |= {key: "columnAmbiguous" for key, value in candidates.items() if len(value) > 1}
    indexes = {column: value[0] for column, value in candidates.items() if column not in codes}
    return indexes, [Problem(table.header.number, column, code) for column, code in codes.items()]


def parse_rows(table: Table, indexes: ColumnIndexes) -> list[ParsedRow]:
    is_month_first = _is_month_first(table, indexes)
    heading_period = _find_heading_period(table, indexes)
    parse_cached_cell = cache(parse_cell)
    rows = []
    for source in table.rows:
        if _is_total(source, indexes):
            continue
        row = ParsedRow(source)
        for column, index in indexes.items():
            text = source.get_cell(index)
            try:
                if is_month_first and column in DATE_COLUMNS and _depends_on_order(text):
                    raise CellError("dateOrderAmbiguous")
                if (value := parse_cached_cell(column, text)) is not None:
                    row.values[column] = value
            except CellError as error:
                row.reject(column, error.code)
        if len(source.cells) > table.header.width:
            row.reject(Column.ADDRESS1, "extraCells")
        for column in REQUIRED_COLUMNS:
            row.require_value(column)
        _resolve_tenancy(row, heading_period)
        rows.append(row)
    return rows


def _is_total(row: SheetRow, indexes: ColumnIndexes) -> bool:
    label = next(filter(None, row.cells))
    return bool(TOTAL_LABEL.fullmatch(label)) and not row.get_cell(indexes[Column.POSTCODE])


def _is_month_first(table: Table, indexes: ColumnIndexes) -> bool:
    """Return whether some dates are valid only with the month first, and none only with the day."""
    date_indexes = [indexes[column] for column in DATE_COLUMNS if column in indexes]
    texts = {row.get_cell(index) for row in table.rows for index in date_indexes}
    pairs = list(filter(None, map(split_numeric_date, texts)))
    has_month_first = any(first <= MONTH_COUNT < second for first, second in pairs)
    return has_month_first and not any(first > MONTH_COUNT for first, _ in pairs)


def _depends_on_order(text: str) -> bool:
    pair = split_numeric_date(text)
    return pair is not None and pair[0] != pair[1]


def _find_heading_period(table: Table, indexes: ColumnIndexes) -> RentPeriod | None:
    """Return the period that a heading such as "Rent (pcm)" names."""
    if Column.RENT not in indexes:
        return None
    heading = normalize_heading(table.header.get_cell(indexes[Column.RENT]))
    periods = [period for key, period in HEADING_PERIODS.items() if re.search(key, heading)]
    return periods[0] if len(periods) == 1 else None


def _resolve_tenancy(row: ParsedRow, heading_period: RentPeriod | None) -> None:
    values = row.values
    if values.get(Column.TENANT_NAME, "").lower() in VACANCY_NAMES:
        del values[Column.TENANT_NAME]
    row.has_tenancy = any(key in values or row.is_invalid(key) for key in TENANCY_EVIDENCE_COLUMNS)
    if not row.has_tenancy:
        return
    row.require_value(Column.TENANT_NAME)
    row.require_value(Column.START_DATE)
    if Column.RENT in values:
        values[Column.RENT], cell_period = values[Column.RENT]
        periods = {values.get(Column.RENT_PERIOD), cell_period, heading_period} - {None}
        if len(periods) > 1:
            row.reject(Column.RENT_PERIOD, "rentPeriodConflict")
        elif periods:
            values[Column.RENT_PERIOD] = periods.pop()
