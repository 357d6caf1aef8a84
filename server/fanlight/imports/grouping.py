"""Groups rows into homes and joint tenancies, and keeps each group whole."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date

from fanlight.imports.columns import Column
from fanlight.imports.records import HomeKey, Values, build_street_key, normalize_words
from fanlight.imports.rows import ParsedRow

IDENTITY_COLUMNS = (Column.POSTCODE, Column.ROOM_NAME, Column.START_DATE)


def group_by_home(rows: Iterable[ParsedRow]) -> dict[HomeKey, list[ParsedRow]]:
    groups = defaultdict(list)
    for row in rows:
        groups[_get_street(row), row.values[Column.POSTCODE]].append(row)
    return groups


def group_by_tenancy(home_rows: Iterable[ParsedRow]) -> list[list[ParsedRow]]:
    groups: dict[tuple[str, date], list[ParsedRow]] = defaultdict(list)
    for row in home_rows:
        if row.has_tenancy:
            room_key = row.values.get(Column.ROOM_NAME, "").lower()
            groups[room_key, row.values[Column.START_DATE]].append(row)
    return list(groups.values())


def merge_values(rows: Sequence[ParsedRow], columns: Iterable[Column], subject: str) -> Values:
    """Return the value that `rows` give for each column, and reject a row that disagrees."""
    values = {}
    for column in columns:
        filled_rows = [row for row in rows if column in row.values]
        if not filled_rows:
            continue
        first_row, *other_rows = filled_rows
        values[column] = first_row.values[column]
        for row in other_rows:
            if _normalize_value(row.values[column]) != _normalize_value(values[column]):
                number = first_row.source.number
                row.reject(column, "valueConflict", row_number=number, subject=subject)
    return values


def reject_row_group(rows: Sequence[ParsedRow], column: Column) -> bool:
    """Reject all of `rows` if any has a problem, and return whether one had."""
    cause = next((row for row in rows if row.problems), None)
    if cause is None:
        return False
    for row in rows:
        if not row.problems:
            row.reject(column, "relatedRowRejected", row_number=cause.source.number)
    return True


def reject_possible_joint_tenants(rows: Sequence[ParsedRow]) -> None:
    """Reject each valid row that could share a tenancy with an invalid one.

    An invalid address, room or start date matches any value. A row without any address
    continues the row above it, as merged cells do.
    """
    valid_rows: dict[str, list[ParsedRow]] = defaultdict(list)
    tenancy_rows = [row for row in rows if row.has_tenancy]
    invalid_indexes = [index for index, row in enumerate(tenancy_rows) if row.problems]
    for row in tenancy_rows:
        if not row.problems:
            valid_rows[_get_street(row)].append(row)
            valid_rows[row.values[Column.POSTCODE]].append(row)

    for index in invalid_indexes:
        row = tenancy_rows[index]
        has_street = not (row.is_invalid(Column.ADDRESS1) or row.is_invalid(Column.ADDRESS2))
        key = _get_street(row) if has_street else row.values.get(Column.POSTCODE)
        if key is None and index > 0 and not tenancy_rows[index - 1].problems:
            key = _get_street(tenancy_rows[index - 1])
        identity = {
            column: _normalize_value(row.values.get(column))
            for column in IDENTITY_COLUMNS
            if not row.is_invalid(column)
        }
        for valid_row in valid_rows.get(key or "", []):
            if not valid_row.problems and all(
                _normalize_value(valid_row.values.get(column)) == value
                for column, value in identity.items()
            ):
                valid_row.reject(
                    Column.TENANT_NAME, "relatedRowRejected", row_number=row.source.number
                )


def _get_street(row: ParsedRow) -> str:
    return build_street_key(row.values[Column.ADDRESS1], row.values.get(Column.ADDRESS2))


def _normalize_value(value: object) -> object:
    is_free_text = isinstance(value, str) and "@" not in value
    return normalize_words(str(value)) if is_free_text else value
