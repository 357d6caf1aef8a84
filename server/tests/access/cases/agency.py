from fanlight.core.access import Role
from fanlight.core.records import RecordType
from fanlight.files.attachments import attach_files
from tests.access.cases.accounts import create_staff_invite
from tests.access.scenario import AccessCase, register_case
from tests.factories.accounts import create_agent
from tests.factories.logos import create_logo


def build_own_agency_case(scenario, json=None):
    private_values = [scenario.admin.agency_id]
    return AccessCase(
        party=scenario.admin, path="/agency", json=json, private_values=private_values
    )


def build_staff_case(scenario, json=None):
    member = create_agent(scenario.admin.agency_id, Role.AGENT_STAFF)
    return AccessCase(party=scenario.admin, path=f"/agency/staff/{member.user_id}", json=json)


def build_invite_case(scenario, action):
    path = f"/invites/{create_staff_invite(scenario).id}/{action}"
    return AccessCase(party=scenario.admin, path=path)


@register_case("GET /agency")
def build_agency_read(scenario):
    return build_own_agency_case(scenario)


@register_case("PATCH /agency")
def build_agency_update(scenario):
    return build_own_agency_case(scenario, {"name": "Harbour Lettings"})


@register_case("PATCH /agency")
def build_logo_update(scenario):
    body = {"logoFileId": create_logo(scenario.admin)}
    return AccessCase(party=scenario.admin, path="/agency", json=body)


@register_case("GET /files/{file_id}")
def build_logo_download(scenario):
    file_id = create_logo(scenario.admin)
    attach_files([file_id], RecordType.AGENCY, scenario.admin.agency_id)
    return AccessCase(party=scenario.admin, path=f"/files/{file_id}")


@register_case("GET /agency/staff")
def build_staff_list(scenario):
    private_values = [scenario.admin.user_id]
    return AccessCase(party=scenario.admin, path="/agency/staff", private_values=private_values)


@register_case("GET /agency/staff/{user_id}")
def build_staff_read(scenario):
    return build_staff_case(scenario)


@register_case("PATCH /agency/staff/{user_id}")
def build_promotion(scenario):
    return build_staff_case(scenario, {"role": "agentAdmin"})


@register_case("DELETE /agency/staff/{user_id}")
def build_removal(scenario):
    return build_staff_case(scenario)


@register_case("GET /invites")
def build_invite_list(scenario):
    private_values = [create_staff_invite(scenario).id]
    return AccessCase(party=scenario.admin, path="/invites", private_values=private_values)


@register_case("POST /invites/{invite_id}/resend")
def build_invite_resending(scenario):
    return build_invite_case(scenario, "resend")


@register_case("POST /invites/{invite_id}/revoke")
def build_invite_revocation(scenario):
    return build_invite_case(scenario, "revoke")
