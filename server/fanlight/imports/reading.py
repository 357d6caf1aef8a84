"""Reads the bytes of a CSV file or an XLSX workbook as a table of text."""

import csv
import re
import unicodedata
import warnings
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import date
from io import BytesIO, StringIO
from itertools import chain, islice
from zipfile import ZipFile

from charset_normalizer import from_bytes

from fanlight.core.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    UnsupportedMediaTypeError,
)
from fanlight.files.rules import create_size_error
from fanlight.imports.columns import count_matched_columns

MAX_SHEET_BYTES = 10 * 1024 * 1024
MAX_INFLATED_BYTES = 60 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 30
MIN_HEADING_COUNT = 3
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# PDF, and the container of XLS and password-protected workbooks.
UNSUPPORTED_SIGNATURES = (b"%PDF", b"\xd0\xcf\x11\xe0")
INVISIBLE_CHARACTERS = re.compile("[\x00\u200b\u200e\u200f\u202a-\u202e\ufeff]")
XML_ROW_WITH_VALUE = re.compile(rb"<v>[^<]|<is>")


@dataclass(frozen=True, slots=True)
class SheetRow:
    number: int
    # Without trailing empty cells.
    cells: list[str]
    # The index after the last cell of the record, which may be empty.
    width: int

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    header: SheetRow
    rows: list[SheetRow]
    # Null for a text file.
    sheet_name: str | None = None


def check_upload(content: bytes) -> None:
    """Raise 413, 415 or 422 for whatever can be refused without parsing a workbook."""
    if len(content) > MAX_SHEET_BYTES:
        raise create_size_error(MAX_SHEET_BYTES)
    if content.startswith(ZIP_SIGNATURE):
        _check_workbook_size(content)
    else:
        _read_text(content)


def read_table(content: bytes) -> Table:
    """Return the table in `content`, which `check_upload` has accepted."""
    return _read_workbook(content) if content.startswith(ZIP_SIGNATURE) else _read_text(content)


def _create_type_error() -> ApiError:
    return UnsupportedMediaTypeError("notSpreadsheet", "`file` is not readable as CSV or XLSX")


def _create_row_count_error() -> ApiError:
    message = f"`file` exceeds the limit of {MAX_ROW_COUNT} rows"
    return InvalidInputError("tooManyRows", message, {"limit": MAX_ROW_COUNT})


@contextmanager
def _convert_parser_errors() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    except Exception as error:  # The parsers report malformed input with many exception types.
        raise _create_type_error() from error


def _check_workbook_size(content: bytes) -> None:
    with _convert_parser_errors(), ZipFile(BytesIO(content)) as archive:
        # `ZipFile` reads no more than the declared size of a member.
        if sum(member.file_size for member in archive.infolist()) > MAX_INFLATED_BYTES:
            message = f"`file` inflates past the limit of {MAX_INFLATED_BYTES} bytes"
            raise PayloadTooLargeError("workbookTooLarge", message)
        if "xl/workbook.xml" not in archive.namelist():
            raise _create_type_error()
        for member in archive.infolist():
            if member.filename.startswith("xl/worksheets/"):
                with archive.open(member) as stream:
                    xml_rows = stream.read(member.file_size).split(b"</row>")
                row_count = sum(1 for row in xml_rows if XML_ROW_WITH_VALUE.search(row))
                if row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
                    raise _create_row_count_error()


def _read_text(content: bytes) -> Table:
    # Scoring the whole text reads some valid UTF-8 as cp1252; a short sample selects by validity.
    match = from_bytes(content, cp_isolation=ENCODINGS, steps=1, chunk_size=1).best()
    if match is None or content.startswith(UNSUPPORTED_SIGNATURES):
        raise _create_type_error()
    text = str(match)

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        lines = islice(StringIO(text, newline=None), 2 * HEADER_SEARCH_ROW_COUNT)
        records = (line.split(delimiter, MAX_COLUMN_COUNT) for line in lines)
        return max(
            ((count_matched_columns(cells), len(cells)) for cells in records), default=(0, 0)
        )

    records = _split_records(text, max(DELIMITERS, key=score_delimiter))
    with _convert_parser_errors():
        return _build_table(_number_rows(records))


def _split_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # The last record is the appended empty line, unless an unclosed quote has consumed it.
    lines = chain(StringIO(text, newline=None), ["\n"])
    record: list[str] = []
    record_count = 0
    for record in csv.reader(lines, delimiter=delimiter, skipinitialspace=True):
        record_count += 1
        yield record[:MAX_COLUMN_COUNT]
    if record:
        message = f"Row {record_count} of `file` has an unclosed quotation mark"
        raise InvalidInputError("unclosedQuote", message, {"rowNumber": record_count})


def _read_workbook(content: bytes) -> Table:
    """Read the visible sheet whose header names the most columns."""
    # Only the worker reads workbooks, so a web process need not hold this package in memory.
    from openpyxl import load_workbook

    # openpyxl's warnings quote cell values, which must stay out of the logs.
    with (
        _convert_parser_errors(),
        warnings.catch_warnings(action="ignore"),
        closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook,
    ):

        def read_rows(name: str) -> Iterator[SheetRow]:
            sheet = workbook[name]
            # Some programs write dimensions that exclude rows.
            sheet.reset_dimensions()
            return _number_rows(sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True))

        def score_sheet(name: str) -> int:
            rows = list(islice(read_rows(name), HEADER_SEARCH_ROW_COUNT))
            return max((count_matched_columns(row.cells) for row in rows[:-1]), default=0)

        visible_sheets = [item for item in workbook.worksheets if item.sheet_state == "visible"]
        scores = {sheet.title: score_sheet(sheet.title) for sheet in visible_sheets}
        names = [name for name, score in scores.items() if score == max(scores.values())]
        if len(names) > 1 and scores[names[0]] >= MIN_HEADING_COUNT:
            message = f"{len(names)} sheets of `file` hold a portfolio, expected 1"
            raise InvalidInputError("severalSheets", message, {"sheetNames": names})
        return _build_table(read_rows(names[0]), names[0])


def _format_cell(value: object) -> str:
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, date):
        return value.isoformat()[:10]
    if isinstance(value, float):
        return str(round(value, 2)).removesuffix(".0")
    text = " ".join(INVISIBLE_CHARACTERS.sub("", str(value)).split())
    return unicodedata.normalize("NFC", text)


def _number_rows(records: Iterable[Sequence[object]]) -> Iterator[SheetRow]:
    """Yield the rows that hold a value, numbered as a spreadsheet shows them."""
    for number, record in enumerate(records, start=1):
        if not any(record):
            continue
        cells = ["" if value is None else _format_cell(value) for value in record]
        length = next((index for index in range(len(cells), 0, -1) if cells[index - 1]), 0)
        if length:
            yield SheetRow(number, cells[:length], len(cells))


def _build_table(rows: Iterator[SheetRow], sheet_name: str | None = None) -> Table:
    all_rows = list(islice(rows, MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1))
    header = max(all_rows[:HEADER_SEARCH_ROW_COUNT], key=_score_header, default=None)
    if header is None or header is all_rows[-1]:
        raise InvalidInputError("noRows", "`file` has no rows below a header")
    data_rows = [row for row in all_rows if row.number > header.number]
    if len(data_rows) > MAX_ROW_COUNT:
        raise _create_row_count_error()
    # A printed report repeats its header on each page.
    return Table(header, [row for row in data_rows if row.cells != header.cells], sheet_name)


def _score_header(row: SheetRow) -> tuple[int, int]:
    """Without known headings, the header is the first row that is wider than a title."""
    return count_matched_columns(row.cells), min(sum(map(bool, row.cells)), MIN_HEADING_COUNT)
