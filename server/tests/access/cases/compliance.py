from fanlight.documents.models import DocumentCategory
from tests.access.scenario import AccessCase, register_case
from tests.factories.documents import create_document
from tests.factories.files import create_file


@register_case("GET /certificates")
def build_portfolio_list(scenario):
    return AccessCase(
        party=scenario.admin, path="/certificates", private_values=[scenario.property.id]
    )


@register_case("GET /properties/{property_id}/certificates")
def build_property_list(scenario):
    return AccessCase(
        party=scenario.landlord, path=f"/properties/{scenario.property.id}/certificates"
    )


@register_case("POST /properties/{property_id}/certificates")
def build_upload(scenario):
    body = {"kind": "epc", "fileId": str(create_file(scenario.admin).id), "issueDate": "2027-01-01"}
    return AccessCase(
        party=scenario.admin, path=f"/properties/{scenario.property.id}/certificates", json=body
    )


@register_case("GET /tenancies/{tenancy_id}/move-in")
def build_checklist_read(scenario):
    return AccessCase(party=scenario.admin, path=f"/tenancies/{scenario.tenancy.id}/move-in")


@register_case("PATCH /tenancies/{tenancy_id}/move-in")
def build_checklist_update(scenario):
    path = f"/tenancies/{scenario.tenancy.id}/move-in"
    return AccessCase(party=scenario.admin, path=path, json={"alarmsTestedDate": "2027-01-01"})


@register_case("POST /tenancies/{tenancy_id}/move-in/send-certificate")
def build_certificate_copy(scenario):
    create_document(scenario.admin, scenario.property, category=DocumentCategory.EPC)
    path = f"/tenancies/{scenario.tenancy.id}/move-in/send-certificate"
    return AccessCase(party=scenario.admin, path=path, json={"kind": "epc"})


@register_case("GET /tenancies/{tenancy_id}/deposit-protection")
def build_protection_read(scenario):
    return AccessCase(
        party=scenario.tenant, path=f"/tenancies/{scenario.tenancy.id}/deposit-protection"
    )
