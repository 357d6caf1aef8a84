"""Applies the tenancy wizard's rules to the rows of one home."""

from collections.abc import Sequence
from datetime import date

from fanlight.core.formatting import format_pence
from fanlight.imports.columns import Column
from fanlight.imports.grouping import group_by_tenancy, merge_values, reject_row_group
from fanlight.imports.records import (
    TENANCY_ATTRIBUTES,
    TERMS_ATTRIBUTES,
    ExistingTenancy,
    PlannedTenancy,
    Values,
    get_attributes,
    normalize_words,
)
from fanlight.imports.rows import ParsedRow
from fanlight.properties.models import Nation
from fanlight.tenancies.rules import (
    Occupancy,
    Terms,
    find_email_violations,
    find_terms_violations,
    is_overlapping,
)
from fanlight.tenancies.schemas import MAX_TENANT_COUNT

REQUIRED_TERMS = {Column.RENT: "valueMissing", Column.RENT_PERIOD: "rentPeriodMissing"}


def plan_tenancies(
    home_rows: Sequence[ParsedRow],
    existing_tenancies: Sequence[ExistingTenancy],
    *,
    nation: Nation,
    refusal: tuple[Column, str] | None,
    today: date,
) -> tuple[list[PlannedTenancy], int]:
    """Return the new tenancies and the count of existing ones. `refusal` rejects each new one."""
    new_groups: list[tuple[list[ParsedRow], Values, Occupancy]] = []
    existing_count = 0
    for rows in group_by_tenancy(home_rows):
        values = {Column.DEPOSIT: 0, **merge_values(rows, TENANCY_ATTRIBUTES, "tenancy")}
        occupancy = _get_occupancy(values)
        matches = [item for item in existing_tenancies if _is_same_let(item.occupancy, occupancy)]
        if matches:
            _check_existing_tenants(rows, matches)
            existing_count += not reject_row_group(rows, Column.TENANT_NAME)
            continue
        if refusal:
            rows[0].reject(*refusal)
        _check_terms(rows[0], values, nation, today)
        if any(is_overlapping(occupancy, item.occupancy) for item in existing_tenancies):
            rows[0].reject(Column.START_DATE, "tenancyOverlap", other="a tenancy in Fanlight")
        # Both sides are rejected: they may be one joint tenancy with a mistyped date.
        other_rows = next(
            (item[0] for item in new_groups if is_overlapping(occupancy, item[2])), []
        )
        if other_rows:
            other_description = f"row {other_rows[0].source.number}"
            rows[0].reject(Column.START_DATE, "tenancyOverlap", other=other_description)
            reject_row_group([rows[0], *other_rows], Column.START_DATE)
        new_groups.append((rows, values, occupancy))

    tenancies = []
    for rows, values, _ in new_groups:
        tenants = _collect_tenants(rows)
        if not reject_row_group(rows, Column.TENANT_NAME):
            tenancies.append(PlannedTenancy(values, tenants))
    return tenancies, existing_count


def _get_occupancy(values: Values) -> Occupancy:
    return Occupancy(
        values.get(Column.ROOM_NAME), values[Column.START_DATE], values.get(Column.END_DATE)
    )


def _is_same_let(first: Occupancy, second: Occupancy) -> bool:
    is_same_room = (first.room_name or "").lower() == (second.room_name or "").lower()
    return is_same_room and first.start_date == second.start_date


def _get_tenant_key(row: ParsedRow) -> tuple[str, str | None]:
    return normalize_words(row.values[Column.TENANT_NAME]), row.values.get(Column.TENANT_EMAIL)


def _check_existing_tenants(rows: Sequence[ParsedRow], matches: Sequence[ExistingTenancy]) -> None:
    for row in rows:
        if all(match.tenant_keys.isdisjoint(_get_tenant_key(row)) for match in matches):
            row.reject(Column.TENANT_NAME, "tenantNotOnTenancy")


def _check_terms(row: ParsedRow, values: Values, nation: Nation, today: date) -> None:
    if values.get(Column.END_DATE, date.max) < values[Column.START_DATE]:
        row.reject(Column.END_DATE, "endBeforeStart")
    missing_columns = [column for column in REQUIRED_TERMS if column not in values]
    for column in missing_columns:
        row.reject(column, REQUIRED_TERMS[column])
    if missing_columns:
        return
    terms = Terms(**get_attributes(values, TERMS_ATTRIBUTES), is_already_signed=True)
    for violation in find_terms_violations(terms, nation, today):
        column = Column(violation.field_name.removesuffix("Pence"))
        row.reject(column, violation.code, cap=format_pence(violation.details.get("capPence", 0)))


def _collect_tenants(rows: Sequence[ParsedRow]) -> list[Values]:
    """Return the distinct tenants of `rows`; a row that is repeated counts once."""
    tenant_rows = list({_get_tenant_key(row): row for row in rows}.values())
    if len(tenant_rows) > MAX_TENANT_COUNT:
        rows[0].reject(Column.TENANT_NAME, "tooManyTenants", limit=MAX_TENANT_COUNT)
        return []
    emails = [row.values.get(Column.TENANT_EMAIL) for row in tenant_rows]
    for violation in find_email_violations(emails, is_already_signed=True):
        index = int(violation.field_name.split(".")[1])
        tenant_rows[index].reject(Column.TENANT_EMAIL, violation.code)
    return [row.values for row in tenant_rows]
