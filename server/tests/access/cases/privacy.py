from fanlight.privacy.exports import request_export
from tests.access.scenario import AccessCase, register_case
from tests.factories.referencing import create_reference
from tests.factories.tenancies import create_tenancy
from tests.support.client import run_jobs, sign_in


@register_case("POST /me/exports")
def build_export_request(scenario):
    export = request_export(scenario.tenant.user_id)
    return AccessCase(party=scenario.tenant, path="/me/exports", private_values=[export.id])


@register_case("GET /me/exports")
def build_export_list(scenario):
    return build_export_request(scenario)


@register_case("GET /me/exports/{export_id}")
def build_export_read(scenario):
    export = request_export(scenario.tenant.user_id)
    return AccessCase(party=scenario.tenant, path=f"/me/exports/{export.id}")


@register_case("GET /files/{file_id}")
def build_export_download(scenario):
    export = request_export(scenario.tenant.user_id)
    run_jobs()
    file_id = sign_in(scenario.tenant).get(f"/me/exports/{export.id}").json["fileId"]
    return AccessCase(party=scenario.tenant, path=f"/files/{file_id}")


@register_case("GET /me/deletion-preview")
def build_deletion_preview(scenario):
    agency_name = sign_in(scenario.admin).get("/agency").json["name"]
    return AccessCase(
        party=scenario.admin, path="/me/deletion-preview", private_values=[agency_name]
    )


@register_case("POST /me/deletion-request")
def build_deletion_request(scenario):
    return AccessCase(
        party=scenario.tenant, path="/me/deletion-request", private_values=[scenario.tenant.user_id]
    )


@register_case("POST /contacts/{contact_id}/erasure")
def build_contact_erasure(scenario):
    (contact,) = create_tenancy(scenario.property, room_name="Room 3").tenants
    return AccessCase(party=scenario.admin, path=f"/contacts/{contact.id}/erasure")


@register_case("POST /references/{reference_id}/erasure")
def build_applicant_erasure(scenario):
    reference = create_reference(scenario.admin, scenario.tenancy)
    return AccessCase(party=scenario.admin, path=f"/references/{reference.id}/erasure")
