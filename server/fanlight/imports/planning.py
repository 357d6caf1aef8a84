"""Decides, without writing anything, what a table adds to a portfolio."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import uuid4

from fanlight.core.errors import InvalidInputError
from fanlight.imports.columns import LANDLORD_COLUMNS, Column
from fanlight.imports.grouping import (
    group_by_home,
    merge_values,
    reject_possible_joint_tenants,
    reject_row_group,
)
from fanlight.imports.landlords import LandlordIndex
from fanlight.imports.problems import Problem
from fanlight.imports.reading import Table
from fanlight.imports.records import (
    PROPERTY_ATTRIBUTES,
    ExistingHome,
    Landlord,
    PlannedHome,
    Portfolio,
    Values,
)
from fanlight.imports.rows import ColumnIndexes, ParsedRow, match_columns, parse_rows
from fanlight.imports.tenancy_planning import plan_tenancies
from fanlight.properties.models import PropertyStatus
from fanlight.properties.services import resolve_nation

STREET_COLUMNS = (Column.ADDRESS1, Column.ADDRESS2)
HOME_COLUMNS = [
    key for key in (*PROPERTY_ATTRIBUTES, *LANDLORD_COLUMNS) if key not in STREET_COLUMNS
]


@dataclass
class Plan:
    table: Table
    column_indexes: ColumnIndexes
    problems: list[Problem]
    homes: list[PlannedHome] = field(default_factory=list)
    existing_tenancy_count: int = 0


def build_plan(
    table: Table, chosen_indexes: ColumnIndexes | None, portfolio: Portfolio, today: date
) -> Plan:
    ignored_columns = () if portfolio.is_agency else LANDLORD_COLUMNS
    plan = Plan(table, *match_columns(table, chosen_indexes, ignored_columns))
    if plan.problems:
        return plan
    rows = parse_rows(table, plan.column_indexes)
    reject_possible_joint_tenants(rows)
    valid_rows = [row for row in rows if not row.problems]
    landlords = LandlordIndex(portfolio.landlords, valid_rows)

    for key, home_rows in group_by_home(valid_rows).items():
        existing_home = portfolio.homes.get(key)
        home = _plan_home(home_rows, existing_home, landlords, portfolio.default_landlord)
        if reject_row_group(home_rows, Column.ADDRESS1):
            continue
        home.tenancies, existing_count = plan_tenancies(
            home_rows,
            existing_home.tenancies if existing_home else [],
            nation=home.values[Column.NATION],
            refusal=_find_tenancy_refusal(home, existing_home, portfolio),
            today=today,
        )
        plan.existing_tenancy_count += existing_count
        if any(not row.problems for row in home_rows):
            plan.homes.append(home)
    plan.problems = [problem for row in rows for problem in row.problems]
    return plan


def _plan_home(
    rows: Sequence[ParsedRow],
    existing_home: ExistingHome | None,
    landlords: LandlordIndex,
    default_landlord: Landlord | None,
) -> PlannedHome:
    values: Values = {column: rows[0].values.get(column) for column in STREET_COLUMNS}
    values |= merge_values(rows, HOME_COLUMNS, "home")
    try:
        chosen_nation = existing_home.nation if existing_home else values.get(Column.NATION)
        values[Column.NATION] = resolve_nation(values[Column.POSTCODE], chosen_nation)
    except InvalidInputError as error:
        rows[0].reject(Column.POSTCODE, error.code)
    landlord = None
    if existing_home is None or not existing_home.has_landlord:
        landlord = _resolve_landlord(rows[0], values, landlords) or default_landlord
    return PlannedHome(
        id=existing_home.id if existing_home else uuid4(),
        values=values,
        landlord=landlord,
        tenancies=[],
        is_new=existing_home is None,
        is_completed_draft=existing_home is not None and landlord is not None,
    )


def _resolve_landlord(row: ParsedRow, values: Values, landlords: LandlordIndex) -> Landlord | None:
    matches = landlords.resolve_landlords(*map(values.get, LANDLORD_COLUMNS))
    if len(matches) > 1:
        row.reject(Column.LANDLORD_NAME, "landlordAmbiguous")
    return matches[0] if matches else None


def _find_tenancy_refusal(
    home: PlannedHome, existing_home: ExistingHome | None, portfolio: Portfolio
) -> tuple[Column, str] | None:
    """Return the column and the problem code if `home` will not be active, as a let must be."""
    if existing_home is not None and existing_home.has_landlord:
        is_active = existing_home.status is PropertyStatus.ACTIVE
        return None if is_active else (Column.ADDRESS1, "propertyNotActive")
    if portfolio.is_agency and home.landlord is None:
        return Column.LANDLORD_NAME, "landlordMissing"
    return None
