from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.compliance.certificate_queries import get_newest_documents
from fanlight.compliance.certificates import give_certificate
from fanlight.compliance.models import MoveInRecord
from fanlight.compliance.move_in import update_move_in_record
from fanlight.compliance.move_in_queries import get_checklist
from fanlight.compliance.schemas import (
    CertificateCopySchema,
    DepositProtectionSchema,
    MoveInChecklistSchema,
    MoveInRecordSchema,
)
from fanlight.core.access import MANAGER_ROLES, allow_roles, allow_signed_in, get_actor
from fanlight.core.database import db
from fanlight.core.errors import ConflictError
from fanlight.tenancies.permissions import get_visible_tenancy
from fanlight.tenancies.sharing import resolve_shared_tenancy_ids

blueprint = Blueprint("move_in", __name__, url_prefix="/tenancies/<uuid:tenancy_id>")


@blueprint.get("/move-in")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, MoveInChecklistSchema)
def get_move_in_checklist(tenancy_id: UUID) -> dict[str, Any]:
    return get_checklist(get_visible_tenancy(get_actor(), tenancy_id).id)


@blueprint.patch("/move-in")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(MoveInRecordSchema)
@blueprint.response(200, MoveInChecklistSchema)
def update_move_in_checklist(body: dict[str, Any], tenancy_id: UUID) -> dict[str, Any]:
    """Record duties as done. Null removes an entry."""
    actor = get_actor()
    update_move_in_record(actor, get_visible_tenancy(actor, tenancy_id), body)
    return get_checklist(tenancy_id)


@blueprint.post("/move-in/send-certificate")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(CertificateCopySchema)
@blueprint.response(200, MoveInChecklistSchema)
def send_certificate(body: dict[str, Any], tenancy_id: UUID) -> dict[str, Any]:
    """Give the tenants the newest copy on file of one certificate."""
    actor, kind = get_actor(), body["kind"]
    property_id = get_visible_tenancy(actor, tenancy_id).property_id
    resolve_shared_tenancy_ids(property_id, tenancy_id, is_shared_with_all_tenancies=False)
    document = get_newest_documents(actor, property_id).get(kind)
    if document is None:
        raise ConflictError(
            "certificateNotOnFile", f"Property {property_id} has no document of kind {kind}"
        )
    give_certificate(actor, [tenancy_id], kind, document)
    return get_checklist(tenancy_id)


@blueprint.get("/deposit-protection")
@allow_signed_in
@blueprint.response(200, DepositProtectionSchema)
def get_deposit_protection(tenancy_id: UUID) -> MoveInRecord:
    """Return where the deposit is protected, which the tenants may read too."""
    get_visible_tenancy(get_actor(), tenancy_id)
    return db.session.get(MoveInRecord, tenancy_id) or MoveInRecord()
