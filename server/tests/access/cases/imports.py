from io import BytesIO

from tests.access.scenario import AccessCase, register_case
from tests.factories.imports import CLEAN_CSV, build_csv, import_sheet, preview_sheet
from tests.support.client import sign_in


def build_preview_case(scenario, suffix="", **options):
    record = preview_sheet(sign_in(scenario.admin), build_csv({"Postcode": "LS6"}))
    return AccessCase(party=scenario.admin, path=f"/imports/{record['id']}{suffix}", **options)


def build_invite_case(scenario, suffix):
    record = import_sheet(sign_in(scenario.admin))
    return AccessCase(party=scenario.admin, path=f"/imports/{record['id']}{suffix}")


def build_own_portfolio_case(scenario, path, **options):
    """Any manager may call `path`, which concerns only their own portfolio."""
    managers = ["another agency", "another landlord of the agency"]
    return AccessCase(party=scenario.admin, path=path, permitted_outsiders=managers, **options)


@register_case("GET /imports")
def build_import_list(scenario):
    record = preview_sheet(sign_in(scenario.admin))
    return AccessCase(party=scenario.admin, path="/imports", private_values=[record["id"]])


@register_case("POST /imports")
def build_upload(scenario):
    return build_own_portfolio_case(
        scenario, "/imports", build_form=lambda: {"file": (BytesIO(CLEAN_CSV), "clean.csv")}
    )


@register_case("GET /imports/{import_id}")
def build_import_read(scenario):
    return build_preview_case(scenario)


@register_case("PATCH /imports/{import_id}")
def build_column_choice(scenario):
    return build_preview_case(scenario, json={"columnIndex": 4, "field": None})


@register_case("POST /imports/{import_id}/default-landlord")
def build_default_landlord_choice(scenario):
    body = {"landlordId": str(scenario.property.landlord_id)}
    return build_preview_case(scenario, "/default-landlord", json=body)


@register_case("POST /imports/{import_id}/confirm")
def build_confirmation(scenario):
    return build_preview_case(scenario, "/confirm")


@register_case("GET /imports/{import_id}/rejected-rows")
def build_rejected_rows_download(scenario):
    return build_preview_case(scenario, "/rejected-rows")


@register_case("POST /imports/{import_id}/invite-tenants")
def build_tenant_invites(scenario):
    return build_invite_case(scenario, "/invite-tenants")


@register_case("POST /imports/{import_id}/invite-landlords")
def build_landlord_invites(scenario):
    return build_invite_case(scenario, "/invite-landlords")


@register_case("GET /portfolio/template")
def build_template_download(scenario):
    return build_own_portfolio_case(scenario, "/portfolio/template")


@register_case("GET /portfolio/export")
def build_export_download(scenario):
    return build_own_portfolio_case(scenario, "/portfolio/export")
