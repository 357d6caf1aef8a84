from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.compliance import certificate_queries, certificates
from fanlight.compliance.schemas import (
    CertificateCreateSchema,
    CertificateQuerySchema,
    CertificateSchema,
    PropertyCertificateSchema,
)
from fanlight.core.access import MANAGER_ROLES, allow_roles, allow_signed_in, get_actor
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.files.attachments import authorize_files
from fanlight.properties.permissions import get_managed_property

blueprint = Blueprint("certificates", __name__)


@blueprint.get("/certificates")
@allow_signed_in
@blueprint.arguments(CertificateQuerySchema, location="query")
@blueprint.response(200, build_page_schema(CertificateSchema))
def list_certificates(query: dict[str, Any]) -> Page:
    """List the certificates of the caller's active properties, by expiry date."""
    return certificate_queries.list_certificates(get_actor(), query)


@blueprint.get("/properties/<uuid:property_id>/certificates")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, build_page_schema(PropertyCertificateSchema))
def list_property_certificates(property_id: UUID) -> Page:
    """Return the state of each kind of certificate."""
    actor = get_actor()
    home = get_managed_property(actor, property_id)
    return {
        "items": certificate_queries.get_property_certificates(actor, home),
        "next_cursor": None,
    }


@blueprint.post("/properties/<uuid:property_id>/certificates")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(CertificateCreateSchema)
@blueprint.response(201, PropertyCertificateSchema)
def create_certificate(body: dict[str, Any], property_id: UUID) -> dict[str, Any]:
    """File a certificate, update the property's date and give current tenants their copy."""
    actor, kind = get_actor(), body["kind"]
    home = get_managed_property(actor, property_id, lock=True)
    authorize_files(actor, [body["file_id"]])
    expiry_date = body["expiry_date"] or certificates.derive_expiry_date(
        home, kind, body["issue_date"]
    )
    certificates.record_certificate(
        actor,
        home,
        kind,
        file_id=body["file_id"],
        expiry_date=expiry_date,
        epc_rating=body["epc_rating"],
    )
    return next(
        item
        for item in certificate_queries.get_property_certificates(actor, home)
        if item["kind"] == kind
    )
