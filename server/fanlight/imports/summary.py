"""Describes a plan as the attributes of a `PortfolioImport`."""

from typing import Any

from fanlight.core.database import JsonObject
from fanlight.imports.columns import LABELS
from fanlight.imports.planning import Plan
from fanlight.imports.workbooks import build_rejected_rows

MAX_LISTED_PROBLEM_COUNT = 500
MAX_QUOTED_LENGTH = 120


def summarize_plan(plan: Plan, *, is_agency: bool) -> dict[str, Any]:
    added_homes = [home for home in plan.homes if home.is_new or home.is_completed_draft]
    tenancies = [tenancy for home in plan.homes for tenancy in home.tenancies]
    landlords = {home.landlord for home in added_homes if home.landlord}
    rejected_numbers = {problem.row_number for problem in plan.problems}
    rejected_numbers.discard(plan.table.header.number)
    return {
        "sheet_name": plan.table.sheet_name,
        "columns": _describe_columns(plan),
        "errors": _describe_problems(plan),
        "error_count": len(plan.problems),
        "rejected_row_count": len(rejected_numbers),
        "rejected_content": build_rejected_rows(plan) if rejected_numbers else None,
        "property_count": len(added_homes),
        "draft_count": sum(is_agency and home.landlord is None for home in added_homes),
        "tenancy_count": len(tenancies),
        "tenant_count": sum(len(tenancy.tenants) for tenancy in tenancies),
        "landlord_count": sum(landlord.is_new for landlord in landlords),
        "existing_property_count": len(plan.homes) - len(added_homes),
        "existing_tenancy_count": plan.existing_tenancy_count,
    }


def _describe_columns(plan: Plan) -> list[JsonObject]:
    table = plan.table
    fields = {index: column for column, index in plan.column_indexes.items()}
    descriptions = []
    for index in range(max(len(row.cells) for row in (table.header, *table.rows))):
        heading = table.header.get_cell(index)
        example = next(filter(None, (row.get_cell(index) for row in table.rows)), "")
        if heading or example:
            descriptions.append(
                {
                    "index": index,
                    "heading": heading[:MAX_QUOTED_LENGTH] or f"Column {index + 1}",
                    "example": example[:MAX_QUOTED_LENGTH],
                    "field": fields.get(index),
                }
            )
    return descriptions


def _describe_problems(plan: Plan) -> list[JsonObject]:
    header = plan.table.header
    rows = {row.number: row for row in plan.table.rows}
    descriptions = []
    for problem in plan.problems[:MAX_LISTED_PROBLEM_COUNT]:
        index = plan.column_indexes.get(problem.column)
        heading = "" if index is None else header.get_cell(index)
        value = "" if index is None else rows[problem.row_number].get_cell(index)
        descriptions.append(
            {
                "row_number": problem.row_number,
                "column": heading[:MAX_QUOTED_LENGTH] or LABELS[problem.column],
                "code": problem.code,
                "value": value[:MAX_QUOTED_LENGTH],
                "explanation": problem.explanation,
            }
        )
    return descriptions
