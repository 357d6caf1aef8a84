"""Writes the export, the template and the file of rejected rows as XLSX workbooks."""

import pickle
import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from datetime import date
from decimal import Decimal
from functools import partial
from io import BytesIO
from itertools import chain
from tempfile import TemporaryDirectory, TemporaryFile
from typing import IO, Any

from xlsxwriter import Workbook

from fanlight.files.thread_pool import run_cpu_bound
from fanlight.imports.cells import NO_GAS
from fanlight.imports.columns import LABELS, STANDARD_COLUMNS, Column
from fanlight.imports.planning import Plan
from fanlight.imports.records import Values
from fanlight.properties.models import Nation
from fanlight.properties.rules import suggest_nation

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 22
FORMULA_PREFIXES = ("=", "+", "-", "@")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f]")
PROBLEM_HEADING = "What to fix"
KEYWORD_COLUMNS = (Column.PROPERTY_TYPE, Column.RENT_PERIOD, Column.NATION)
TEMPLATE_NOTES = [
    "Fill in the Portfolio sheet, with one row for each tenant and one for each empty home.",
    "Only Address line 1, Town and Postcode are always needed.",
    "A tenant also needs Tenancy start, Rent and Rent period. Agents: add the landlord’s name.",
    "Joint tenants: repeat the address, start date, whole rent and whole deposit on each row.",
    "Room: only when rooms are let separately, such as Room 1.",
    "Property type: House, Flat, Bungalow, Maisonette or Studio. HMO: Yes or No.",
    "Dates: day first, such as 03/04/2025 for 3 April. Gas safety expiry can be No gas.",
    "Rent period: Monthly or Weekly.",
    "Nation: England, Wales, Scotland or Northern Ireland. Only needed near a border.",
]


def build_template() -> bytes:
    headings = [LABELS[column] for column in (*STANDARD_COLUMNS, Column.NATION)]
    return _build_workbook(headings, [], notes=TEMPLATE_NOTES)


def build_export(record_batches: Iterable[Iterable[Mapping[Any, Any]]]) -> bytes:
    """Write the standard columns, and each other column in which a record has a value.

    The header depends on every record, so the batches wait in a temporary file, not in memory.
    """
    used_columns = set(STANDARD_COLUMNS)
    with TemporaryFile() as batch_file:
        for records in record_batches:
            rows = [_format_record(record) for record in records]
            used_columns.update(column for row in rows for column in row if row[column] is not None)
            pickle.dump(rows, batch_file)
        columns = [column for column in Column if column in used_columns]
        headings = [LABELS[column] for column in columns]
        cell_rows = ([row[column] for column in columns] for row in _read_rows(batch_file))
        return run_cpu_bound(partial(_build_workbook, headings, cell_rows))


def _read_rows(batch_file: IO[bytes]) -> Iterator[Values]:
    size_bytes = batch_file.tell()
    batch_file.seek(0)
    while batch_file.tell() < size_bytes:
        yield from pickle.load(batch_file)


def build_rejected_rows(plan: Plan) -> bytes:
    """Write the rows that have problems, under headings that match without a correction."""
    table = plan.table
    explanations = defaultdict(list)
    for problem in plan.problems:
        explanations[problem.row_number].append(f"{LABELS[problem.column]}: {problem.explanation}")
    rows = [row for row in table.rows if row.number in explanations]
    width = max(len(row.cells) for row in (table.header, *rows))
    labels = {
        index: LABELS[column]
        for column, index in plan.column_indexes.items()
        # The heading of the rent may be all that states its period.
        if column is not Column.RENT
    }
    indexes = [index for index in range(width) if table.header.get_cell(index) != PROBLEM_HEADING]
    headings = [labels.get(index, table.header.get_cell(index)) for index in indexes]
    return _build_workbook(
        [PROBLEM_HEADING, *headings],
        ([" ".join(explanations[row.number]), *map(row.get_cell, indexes)] for row in rows),
    )


def _format_record(record: Mapping[Any, Any]) -> Values:
    values = {column: record[column.value] for column in Column}
    if values[Column.NATION] is suggest_nation(values[Column.POSTCODE]):
        values[Column.NATION] = None
    if values[Column.PERIOD_START_DATE] == values[Column.START_DATE]:
        values[Column.PERIOD_START_DATE] = None
    if not record["has_gas"]:
        values[Column.GAS_SAFETY_EXPIRY] = NO_GAS
    values[Column.IS_HMO] = "Yes" if values[Column.IS_HMO] else "No"
    for column in (Column.RENT, Column.DEPOSIT):
        if values[column] is not None:
            values[column] = Decimal(values[column]) / 100
    for column in KEYWORD_COLUMNS:
        if values[column] is Nation.NORTHERN_IRELAND:
            values[column] = "Northern Ireland"
        elif values[column] is not None:
            values[column] = values[column].capitalize()
    return values


def _write_row(sheet: Any, index: int, values: Sequence[Any], formats: Mapping[type, Any]) -> None:
    """Write text as text, whatever it resembles. `formats` has the format of each value's type."""
    for column_index, value in enumerate(values):
        if isinstance(value, str) and value:
            text = CONTROL_CHARACTERS.sub("", value)
            text_format = formats[str] if text.startswith(FORMULA_PREFIXES) else None
            sheet.write_string(index, column_index, text, text_format)
        elif value is not None:
            sheet.write(index, column_index, value, formats.get(type(value)))


def _build_workbook(
    headings: Sequence[str], rows: Iterable[Sequence[Any]], notes: Sequence[str] = ()
) -> bytes:
    stream = BytesIO()
    with (
        TemporaryDirectory() as directory,
        Workbook(stream, {"constant_memory": True, "tmpdir": directory}) as workbook,
    ):
        formats = {
            str: workbook.add_format({"quote_prefix": True}),
            date: workbook.add_format({"num_format": "dd/mm/yyyy"}),
            Decimal: workbook.add_format({"num_format": "£#,##0.00"}),
        }
        sheet = workbook.add_worksheet("Portfolio")
        sheet.freeze_panes(1, 0)
        sheet.set_column(0, len(headings) - 1, COLUMN_WIDTH)
        sheet.set_row(0, cell_format=workbook.add_format({"bold": True}))
        for index, row in enumerate(chain([headings], rows)):
            _write_row(sheet, index, row, formats)
        if notes:
            workbook.add_worksheet("How to fill it in").write_column(0, 0, notes)
    return stream.getvalue()
