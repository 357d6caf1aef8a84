from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.access import MANAGER_ROLES, allow_roles, get_actor
from fanlight.core.records import get_visible_record
from fanlight.evidence.models import EvidencePack
from fanlight.evidence.permissions import build_pack_filter
from fanlight.evidence.schemas import EvidencePackCreateSchema, EvidencePackSchema
from fanlight.evidence.services import request_pack
from fanlight.tenancies.permissions import get_visible_tenancy

blueprint = Blueprint("evidence", __name__)


@blueprint.post("/evidence-packs")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(EvidencePackCreateSchema)
@blueprint.response(201, EvidencePackSchema)
def create_evidence_pack(body: dict[str, Any]) -> EvidencePack:
    """Request a PDF of the tenancy's history. It is deleted after 7 days."""
    actor = get_actor()
    return request_pack(actor, get_visible_tenancy(actor, body["tenancy_id"]).id)


@blueprint.get("/evidence-packs/<uuid:pack_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, EvidencePackSchema)
def get_evidence_pack(pack_id: UUID) -> EvidencePack:
    return get_visible_record(EvidencePack, pack_id, build_pack_filter(get_actor()))
