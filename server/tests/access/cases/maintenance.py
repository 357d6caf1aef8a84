from fanlight.core.records import RecordType
from fanlight.files.attachments import attach_files
from fanlight.files.models import JPEG_MIME
from fanlight.maintenance.rules import TRANSITIONS
from tests.access.scenario import AccessCase, register_case
from tests.factories.files import create_file
from tests.factories.maintenance import build_report, create_repair

COLLECTION = "/maintenance-requests"
RECORD = "/maintenance-requests/{request_id}"


def create_tenant_repair(scenario, **values):
    return create_repair(scenario.property, scenario.tenant, scenario.tenancy, **values)


def build_record_case(scenario, party, suffix="", json=None, **values):
    path = f"{COLLECTION}/{create_tenant_repair(scenario, **values).id}{suffix}"
    return AccessCase(party=party, path=path, json=json)


@register_case(f"GET {COLLECTION}")
def build_repair_list(scenario):
    repair = create_tenant_repair(scenario)
    return AccessCase(party=scenario.tenant, path=COLLECTION, private_values=[repair.id])


@register_case("GET /maintenance-homes")
def build_home_list(scenario):
    return AccessCase(
        party=scenario.tenant, path="/maintenance-homes", private_values=[scenario.tenancy.id]
    )


@register_case(f"POST {COLLECTION}")
def build_report_for_property(scenario):
    return AccessCase(
        party=scenario.tenant,
        path=COLLECTION,
        json=build_report(scenario.property),
        permitted_outsiders=["housemate"],
    )


@register_case(f"POST {COLLECTION}")
def build_report_for_tenancy(scenario):
    body = build_report(scenario.property, tenancyId=str(scenario.tenancy.id))
    return AccessCase(party=scenario.tenant, path=COLLECTION, json=body)


@register_case(f"POST {COLLECTION}")
def build_report_with_photo(scenario):
    photo = create_file(scenario.tenant, JPEG_MIME)
    body = build_report(scenario.property, photoFileIds=[str(photo.id)])
    return AccessCase(party=scenario.tenant, path=COLLECTION, json=body)


@register_case("GET /files/{file_id}")
def build_photo_read(scenario):
    photo = create_file(scenario.tenant, JPEG_MIME)
    attach_files([photo.id], RecordType.MAINTENANCE_REQUEST, create_tenant_repair(scenario).id)
    return AccessCase(party=scenario.landlord, path=f"/files/{photo.id}")


@register_case(f"GET {RECORD}")
def build_repair_read(scenario):
    return build_record_case(scenario, scenario.tenant)


@register_case(f"PATCH {RECORD}")
def build_repair_update(scenario):
    return build_record_case(scenario, scenario.landlord, json={"contractorName": "Aire Plumbing"})


@register_case(f"GET {RECORD}/assignees")
def build_assignee_list(scenario):
    return build_record_case(scenario, scenario.admin, "/assignees")


@register_case(f"POST {RECORD}/comments")
def build_comment(scenario):
    return build_record_case(scenario, scenario.tenant, "/comments", {"body": "It is worse."})


@register_case(f"POST {RECORD}/share")
def build_share(scenario):
    path = f"{COLLECTION}/{create_repair(scenario.property, scenario.admin).id}/share"
    return AccessCase(party=scenario.admin, path=path, json={"tenancyId": str(scenario.tenancy.id)})


def register_action_case(action, transition):
    @register_case(f"POST {RECORD}/{action}")
    def build_action(scenario):
        party = scenario.tenant if scenario.tenant.role in transition.roles else scenario.admin
        return build_record_case(
            scenario, party, f"/{action}", status=transition.source_statuses[0]
        )


for transition_item in TRANSITIONS.items():
    register_action_case(*transition_item)
