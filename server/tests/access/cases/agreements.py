from tests.access.scenario import AccessCase, register_case
from tests.factories.agreements import (
    build_signature,
    create_draft_agreement,
    create_draft_tenancy,
    create_sent_agreement,
)
from tests.support.client import sign_in


def create_next_tenancy(scenario):
    return create_draft_tenancy(scenario.property, scenario.tenant, room_name="Room 3")


def send_agreement(scenario):
    return create_sent_agreement(sign_in(scenario.admin), create_next_tenancy(scenario))


def build_case(scenario, party, suffix="", json=None):
    path = f"/agreements/{send_agreement(scenario)['id']}{suffix}"
    return AccessCase(party=party, path=path, json=json)


@register_case("GET /agreements")
def list_agreements(scenario):
    agreement_id = send_agreement(scenario)["id"]
    return AccessCase(party=scenario.tenant, path="/agreements", private_values=[agreement_id])


@register_case("POST /agreements")
def create_agreement(scenario):
    body = {"tenancyId": str(create_next_tenancy(scenario).id)}
    return AccessCase(party=scenario.admin, path="/agreements", json=body)


@register_case("GET /agreements/{agreement_id}")
def get_agreement(scenario):
    return build_case(scenario, scenario.tenant)


@register_case("PATCH /agreements/{agreement_id}")
def update_agreement(scenario):
    return build_case(scenario, scenario.landlord, json={"extraClauses": ["No candles."]})


@register_case("POST /agreements/{agreement_id}/send")
def send_draft(scenario):
    draft = create_draft_agreement(sign_in(scenario.admin), create_next_tenancy(scenario))
    return AccessCase(party=scenario.admin, path=f"/agreements/{draft['id']}/send")


@register_case("POST /agreements/{agreement_id}/remind")
def remind_signers(scenario):
    return build_case(scenario, scenario.admin, "/remind")


@register_case("POST /agreements/{agreement_id}/reassign")
def reassign_signer(scenario):
    return build_case(scenario, scenario.landlord, "/reassign")


@register_case("POST /agreements/{agreement_id}/void")
def void_agreement(scenario):
    return build_case(scenario, scenario.admin, "/void")


@register_case("POST /agreements/{agreement_id}/sign")
def sign_agreement(scenario):
    agreement = send_agreement(scenario)
    path = f"/agreements/{agreement['id']}/sign"
    return AccessCase(party=scenario.tenant, path=path, json=build_signature(agreement))


@register_case("POST /agreements/{agreement_id}/decline")
def decline_agreement(scenario):
    return build_case(scenario, scenario.tenant, "/decline", {"reason": "Wrong rent"})


@register_case("GET /files/{file_id}")
def download_agreement(scenario):
    return AccessCase(party=scenario.tenant, path=f"/files/{send_agreement(scenario)['pdfFileId']}")
