"""Writes the export, the template and the file of rejected rows as XLSX workbooks."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from fanlight.imports.cells import NO_GAS
from fanlight.imports.columns import LABELS, STANDARD_COLUMNS, Column
from fanlight.imports.planning import Plan
from fanlight.imports.records import Values
from fanlight.properties.models import Nation
from fanlight.properties.rules import suggest_nation

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 22
FORMULA_PREFIXES = ("=", "+", "-", "@")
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


def build_export(records: Iterable[Mapping[Any, Any]]) -> bytes:
    """Write the standard columns, and each other column in which a record has a value."""
    rows = [_format_record(record) for record in records]
    columns = [
        column
        for column in Column
        if column in STANDARD_COLUMNS or any(row[column] is not None for row in rows)
    ]
    headings = [LABELS[column] for column in columns]
    return _build_workbook(headings, ([row[column] for column in columns] for row in rows))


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


def _create_cell(sheet: Any, value: Any) -> Any:
    if value is None or value == "":
        return None
    if isinstance(value, str):
        cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", value))
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
        if value.startswith(FORMULA_PREFIXES):
            cell.quotePrefix = True
        return cell
    cell = WriteOnlyCell(sheet, value)
    if isinstance(value, date | Decimal):
        cell.number_format = "dd/mm/yyyy" if isinstance(value, date) else "£#,##0.00"
    return cell


def _build_workbook(
    headings: Sequence[str], rows: Iterable[Sequence[Any]], notes: Sequence[str] = ()
) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Portfolio")
    sheet.freeze_panes = "A2"
    header_cells = [_create_cell(sheet, heading) for heading in headings]
    for number, cell in enumerate(header_cells, start=1):
        sheet.column_dimensions[get_column_letter(number)].width = COLUMN_WIDTH
        if cell is not None:
            cell.font = Font(name="Calibri", size=11, bold=True)
    sheet.append(header_cells)
    for row in rows:
        sheet.append([_create_cell(sheet, value) for value in row])
    if notes:
        notes_sheet = workbook.create_sheet("How to fill it in")
        for note in notes:
            notes_sheet.append([note])
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()
