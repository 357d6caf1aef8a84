from io import BytesIO
from typing import Any
from uuid import UUID

from flask import Response, request, send_file
from flask_smorest import Blueprint
from sqlalchemy import select

from fanlight.accounts.models import ContactKind
from fanlight.accounts.permissions import get_owned_contact
from fanlight.core.access import (
    AGENT_ROLES,
    MANAGER_ROLES,
    Role,
    allow_roles,
    allow_signed_in,
    get_actor,
)
from fanlight.core.errors import ConflictError
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.schemas import PageQuerySchema, build_page_schema
from fanlight.downloads.routes import DOWNLOAD_HEADERS
from fanlight.files.routes import MULTIPART_OVERHEAD_BYTES, get_upload_name, parse_multipart_body
from fanlight.files.rules import create_size_error
from fanlight.files.schemas import FileUploadSchema
from fanlight.imports import services
from fanlight.imports.invites import request_invites
from fanlight.imports.models import PortfolioImport
from fanlight.imports.permissions import build_import_filter, get_visible_import
from fanlight.imports.queries import stream_export_batches
from fanlight.imports.reading import MAX_SHEET_BYTES
from fanlight.imports.schemas import (
    ColumnChoiceSchema,
    DefaultLandlordSchema,
    ImportSchema,
    ImportSummarySchema,
)
from fanlight.imports.workbooks import XLSX_MIME, build_export, build_template

blueprint = Blueprint("imports", __name__)

BINARY_SCHEMA = {"type": "string", "format": "binary"}


@blueprint.before_request
def parse_upload() -> None:
    if request.endpoint != "imports.create_import":
        return
    if (request.content_length or 0) > MAX_SHEET_BYTES + MULTIPART_OVERHEAD_BYTES:
        raise create_size_error(MAX_SHEET_BYTES)
    parse_multipart_body()


def send_workbook(content: bytes, name: str) -> Response:
    response = send_file(BytesIO(content), XLSX_MIME, as_attachment=True, download_name=name)
    response.headers.update(DOWNLOAD_HEADERS)
    return response


@blueprint.get("/imports")
@allow_signed_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ImportSummarySchema))
def list_imports(query: dict[str, Any]) -> Page:
    """List the caller's imports, which are deleted after 7 days."""
    statement = select(
        PortfolioImport.id,
        PortfolioImport.created_at,
        PortfolioImport.status,
        PortfolioImport.file_name,
    ).where(build_import_filter(get_actor()))
    return fetch_page(statement, query, [PortfolioImport.created_at, PortfolioImport.id])


@blueprint.post("/imports")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.response(201, ImportSchema)
def create_import(files: dict[str, Any]) -> PortfolioImport:
    """Upload a CSV or XLSX file of up to 10 MB and 20,000 rows. A job previews it."""
    upload = files["file"]
    return services.create_import(get_actor(), upload.read(), get_upload_name(upload))


@blueprint.get("/imports/<uuid:import_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, ImportSchema)
def get_import(import_id: UUID) -> PortfolioImport:
    return get_visible_import(get_actor(), import_id)


@blueprint.patch("/imports/<uuid:import_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(ColumnChoiceSchema)
@blueprint.response(200, ImportSchema)
def choose_import_column(body: dict[str, Any], import_id: UUID) -> PortfolioImport:
    """Correct the match of one column. A null `field` leaves it unused."""
    actor = get_actor()
    record = get_visible_import(actor, import_id, lock=True)
    services.choose_column(actor, record, **body)
    return record


@blueprint.post("/imports/<uuid:import_id>/default-landlord")
@allow_roles(*AGENT_ROLES)
@blueprint.arguments(DefaultLandlordSchema)
@blueprint.response(200, ImportSchema)
def choose_default_landlord(body: dict[str, Any], import_id: UUID) -> PortfolioImport:
    """Give the homes for which the sheet names no landlord to `landlordId`. Null undoes it."""
    actor = get_actor()
    record = get_visible_import(actor, import_id, lock=True)
    if body["landlord_id"] is not None:
        get_owned_contact(actor, body["landlord_id"], ContactKind.LANDLORD)
    services.choose_default_landlord(record, body["landlord_id"])
    return record


@blueprint.post("/imports/<uuid:import_id>/confirm")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, ImportSchema)
def confirm_import(import_id: UUID) -> PortfolioImport:
    """Import the valid rows. No email is sent."""
    record = get_visible_import(get_actor(), import_id, lock=True)
    services.confirm_import(record)
    return record


@blueprint.post("/imports/<uuid:import_id>/invite-tenants")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, ImportSchema)
def invite_imported_tenants(import_id: UUID) -> PortfolioImport:
    record = get_visible_import(get_actor(), import_id, lock=True)
    request_invites(get_actor(), record, Role.TENANT)
    return record


@blueprint.post("/imports/<uuid:import_id>/invite-landlords")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, ImportSchema)
def invite_imported_landlords(import_id: UUID) -> PortfolioImport:
    record = get_visible_import(get_actor(), import_id, lock=True)
    request_invites(get_actor(), record, Role.LANDLORD)
    return record


@blueprint.get("/imports/<uuid:import_id>/rejected-rows")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, BINARY_SCHEMA, content_type=XLSX_MIME)
def download_rejected_rows(import_id: UUID) -> Response:
    """Return the rows that have problems, each with what to fix."""
    content = get_visible_import(get_actor(), import_id).rejected_content
    if content is None:
        raise ConflictError("noRejectedRows", f"Import {import_id} has no rejected rows")
    return send_workbook(content, "Rows to fix.xlsx")


@blueprint.get("/portfolio/template")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, BINARY_SCHEMA, content_type=XLSX_MIME)
def download_template() -> Response:
    return send_workbook(build_template(), "Fanlight template.xlsx")


@blueprint.get("/portfolio/export")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, BINARY_SCHEMA, content_type=XLSX_MIME)
def export_portfolio() -> Response:
    """Return the caller's properties and current tenancies, in the columns of an import."""
    content = build_export(stream_export_batches(get_actor()))
    return send_workbook(content, "Fanlight portfolio.xlsx")
