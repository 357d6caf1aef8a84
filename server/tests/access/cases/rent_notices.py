from fanlight.properties.models import Nation
from tests.access.scenario import AccessCase, register_case
from tests.factories.rent_notices import build_notice_body, build_proposal_body, create_notice
from tests.support.client import sign_in

LOCAL_CHANGE = {"rentPence": 140_000, "startDate": "2027-03-10"}


def build_notice_case(scenario, party, action="", json=None):
    path = create_notice(scenario.admin, scenario.tenancy) + action
    return AccessCase(party=party, path=path, json=json)


def build_tenancy_case(scenario, party, action, json=None):
    return AccessCase(party=party, path=f"/tenancies/{scenario.tenancy.id}/{action}", json=json)


@register_case("GET /rent-notices")
def build_list(scenario):
    create_notice(scenario.admin, scenario.tenancy)
    path = f"/rent-notices?propertyId={scenario.property.id}"
    return AccessCase(party=scenario.tenant, path=path, private_values=[scenario.tenancy.id])


@register_case("POST /rent-notices/validate")
def build_validation(scenario):
    body = build_proposal_body(scenario.tenancy)
    return AccessCase(party=scenario.landlord, path="/rent-notices/validate", json=body)


@register_case("POST /rent-notices/preview")
def build_preview(scenario):
    body = build_proposal_body(scenario.tenancy, serviceMethod="email")
    return AccessCase(party=scenario.admin, path="/rent-notices/preview", json=body)


@register_case("POST /rent-notices")
def build_service(scenario):
    body = build_notice_body(scenario.tenancy)
    return AccessCase(party=scenario.landlord, path="/rent-notices", json=body)


@register_case("GET /rent-notices/{notice_id}")
def build_read_case(scenario):
    return build_notice_case(scenario, scenario.tenant)


@register_case("GET /files/{file_id}")
def build_pdf_download(scenario):
    notice = sign_in(scenario.admin).get(create_notice(scenario.admin, scenario.tenancy)).json
    return AccessCase(party=scenario.tenant, path=f"/files/{notice['pdfFileId']}")


@register_case("POST /rent-notices/{notice_id}/accept")
def build_acceptance(scenario):
    return build_notice_case(scenario, scenario.tenant, "/accept")


@register_case("POST /rent-notices/{notice_id}/challenge")
def build_challenge(scenario):
    return build_notice_case(scenario, scenario.tenant, "/challenge", {"note": "Too high"})


@register_case("POST /rent-notices/{notice_id}/record-challenge")
def build_recorded_challenge(scenario):
    return build_notice_case(scenario, scenario.admin, "/record-challenge")


@register_case("POST /rent-notices/{notice_id}/record-outcome")
def build_outcome(scenario):
    body = {"outcome": "agreed", "rentPence": 135_000}
    return build_notice_case(scenario, scenario.admin, "/record-outcome", body)


@register_case("POST /rent-notices/{notice_id}/withdraw")
def build_withdrawal(scenario):
    return build_notice_case(scenario, scenario.landlord, "/withdraw")


@register_case("GET /tenancies/{tenancy_id}/rent-history")
def build_history(scenario):
    return build_tenancy_case(scenario, scenario.tenant, "rent-history")


@register_case("GET /tenancies/{tenancy_id}/rent-notice-defaults")
def build_defaults(scenario):
    return build_tenancy_case(scenario, scenario.admin, "rent-notice-defaults")


@register_case("POST /tenancies/{tenancy_id}/change-rent")
def build_local_change(scenario):
    scenario.property.nation = Nation.WALES
    return build_tenancy_case(scenario, scenario.admin, "change-rent", LOCAL_CHANGE)


@register_case("POST /tenancies/{tenancy_id}/cancel-rent-change")
def build_local_change_cancellation(scenario):
    sign_in(scenario.admin).post(build_local_change(scenario).path, LOCAL_CHANGE)
    return build_tenancy_case(scenario, scenario.admin, "cancel-rent-change")
