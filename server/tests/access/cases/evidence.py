from fanlight.core.records import add_record
from fanlight.evidence.models import EvidencePack
from tests.access.scenario import AccessCase, register_case
from tests.support.client import run_jobs, sign_in


@register_case("POST /evidence-packs")
def build_pack_request(scenario):
    return AccessCase(
        party=scenario.admin, path="/evidence-packs", json={"tenancyId": str(scenario.tenancy.id)}
    )


@register_case("GET /evidence-packs/{pack_id}")
def build_pack_read(scenario):
    pack = add_record(EvidencePack(tenancy_id=scenario.tenancy.id, membership_id=scenario.admin.id))
    return AccessCase(party=scenario.admin, path=f"/evidence-packs/{pack.id}")


@register_case("GET /files/{file_id}")
def build_pack_download(scenario):
    client = sign_in(scenario.admin)
    pack_id = client.post("/evidence-packs", {"tenancyId": str(scenario.tenancy.id)}).json["id"]
    run_jobs()
    file_id = client.get(f"/evidence-packs/{pack_id}").json["pdfFileId"]
    return AccessCase(party=scenario.admin, path=f"/files/{file_id}")
