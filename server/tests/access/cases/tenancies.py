from datetime import date

from fanlight.tenancies.models import TenancyStatus
from tests.access.scenario import AccessCase, register_case
from tests.factories.files import create_file
from tests.factories.tenancies import build_tenancy_body, create_tenancy


def create_room_let(scenario, **values):
    return create_tenancy(scenario.property, room_name="Room 3", **values)


def build_action_case(scenario, action, json=None, tenancy=None):
    path = f"/tenancies/{(tenancy or scenario.tenancy).id}/{action}"
    return AccessCase(party=scenario.admin, path=path, json=json)


@register_case("GET /deposit-cap")
def build_deposit_cap(scenario):
    path = "/deposit-cap?nation=england&rentPence=130000&rentPeriod=monthly"
    return AccessCase(party=scenario.admin, path=path, private_values=[scenario.tenancy.id])


@register_case("GET /tenancies")
def build_list(scenario):
    path = f"/tenancies?propertyId={scenario.property.id}"
    return AccessCase(party=scenario.tenant, path=path, private_values=[scenario.tenancy.id])


@register_case("POST /tenancies")
def build_creation(scenario):
    body = build_tenancy_body(scenario.property, roomName="Room 3")
    return AccessCase(party=scenario.landlord, path="/tenancies", json=body)


@register_case("GET /tenancies/{tenancy_id}")
def build_read_case(scenario):
    return AccessCase(party=scenario.tenant, path=f"/tenancies/{scenario.tenancy.id}")


@register_case("PATCH /tenancies/{tenancy_id}")
def build_update(scenario):
    draft = create_room_let(scenario, status=TenancyStatus.DRAFT)
    return AccessCase(party=scenario.admin, path=f"/tenancies/{draft.id}", json={"depositPence": 0})


@register_case("GET /tenancies/{tenancy_id}/events")
def build_history(scenario):
    return AccessCase(party=scenario.tenant, path=f"/tenancies/{scenario.tenancy.id}/events")


@register_case("POST /tenancies/{tenancy_id}/invites")
def build_invites(scenario):
    return build_action_case(scenario, "invites")


@register_case("POST /tenancies/{tenancy_id}/tenants/{contact_id}/invite")
def build_invite_resend(scenario):
    tenancy = create_room_let(scenario)
    return build_action_case(scenario, f"tenants/{tenancy.tenants[0].id}/invite", tenancy=tenancy)


@register_case("PATCH /tenancies/{tenancy_id}/tenants/{contact_id}")
def build_tenant_correction(scenario):
    return build_action_case(scenario, f"tenants/{scenario.tenancy.tenants[0].id}", {"name": "Sam"})


@register_case("POST /tenancies/{tenancy_id}/correct")
def build_terms_correction(scenario):
    return build_action_case(scenario, "correct", {"rentPence": 131_000})


@register_case("POST /tenancies/{tenancy_id}/agreement-file")
def build_agreement_file(scenario):
    tenancy = create_room_let(scenario, is_already_signed=True)
    body = {"fileId": str(create_file(scenario.admin).id)}
    return build_action_case(scenario, "agreement-file", body, tenancy)


@register_case("POST /tenancies/{tenancy_id}/cancel")
def build_cancellation(scenario):
    draft = create_room_let(scenario, status=TenancyStatus.DRAFT)
    return build_action_case(scenario, "cancel", tenancy=draft)


@register_case("POST /tenancies/{tenancy_id}/give-notice")
def build_tenant_notice(scenario):
    path = f"/tenancies/{scenario.tenancy.id}/give-notice"
    return AccessCase(party=scenario.tenant, path=path, json={"endDate": "2027-04-09"})


@register_case("POST /tenancies/{tenancy_id}/end")
def build_end(scenario):
    return build_action_case(scenario, "end", {"endDate": "2027-04-09"})


@register_case("POST /tenancies/{tenancy_id}/withdraw-end")
def build_end_withdrawal(scenario):
    tenancy = create_room_let(scenario, end_date=date(2027, 4, 9))
    return build_action_case(scenario, "withdraw-end", tenancy=tenancy)


@register_case("POST /tenancies/{tenancy_id}/successors")
def build_successor(scenario):
    body = {"startDate": "2027-02-10", "newTenants": [{"name": "Sam", "email": "sam@example.test"}]}
    return build_action_case(scenario, "successors", body)
