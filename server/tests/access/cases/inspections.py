from fanlight.core.records import RecordType
from fanlight.files.attachments import attach_files
from fanlight.files.models import JPEG_MIME
from tests.access.scenario import AccessCase, register_case
from tests.factories.files import create_file
from tests.factories.inspections import (
    InspectionItemFactory,
    build_item,
    create_inspection,
    create_report,
)

RECORD = "/inspections/{inspection_id}"


def create_shared_report(scenario):
    return create_report(scenario.property, scenario.admin, scenario.tenancy)


def build_draft_case(scenario, suffix="", json=None):
    inspection = create_inspection(scenario.property, scenario.admin)
    return AccessCase(party=scenario.admin, path=f"/inspections/{inspection.id}{suffix}", json=json)


@register_case("GET /inspections")
def build_inspection_list(scenario):
    report = create_shared_report(scenario)
    return AccessCase(party=scenario.tenant, path="/inspections", private_values=[report.id])


@register_case("GET /inspection-baselines")
def build_baseline_list(scenario):
    ids = [create_shared_report(scenario).id]
    return AccessCase(party=scenario.landlord, path="/inspection-baselines", private_values=ids)


@register_case("POST /inspections")
def build_inspection_create(scenario):
    body = {"propertyId": str(scenario.property.id), "type": "hmo"}
    return AccessCase(party=scenario.landlord, path="/inspections", json=body)


@register_case(f"GET {RECORD}")
def build_inspection_read(scenario):
    path = f"/inspections/{create_shared_report(scenario).id}"
    return AccessCase(party=scenario.tenant, path=path)


@register_case(f"PATCH {RECORD}")
def build_inspection_update(scenario):
    return build_draft_case(scenario, json={"items": [build_item()]})


@register_case(f"DELETE {RECORD}")
def build_inspection_discard(scenario):
    return build_draft_case(scenario)


@register_case(f"POST {RECORD}/finalise")
def build_inspection_finalise(scenario):
    return build_draft_case(scenario, "/finalise", {"sharedWithTenant": False})


@register_case(f"POST {RECORD}/share")
def build_report_share(scenario):
    path = f"/inspections/{create_report(scenario.property, scenario.admin).id}/share"
    return AccessCase(party=scenario.admin, path=path, json={"tenancyId": str(scenario.tenancy.id)})


@register_case(f"POST {RECORD}/comments")
def build_report_comment(scenario):
    path = f"/inspections/{create_shared_report(scenario).id}/comments"
    return AccessCase(party=scenario.tenant, path=path, json={"body": "That mark was there."})


@register_case(f"POST {RECORD}/items/{{item_id}}/repair")
def build_item_repair(scenario):
    item = InspectionItemFactory(inspection_id=create_shared_report(scenario).id, rating=1)
    path = f"/inspections/{item.inspection_id}/items/{item.id}/repair"
    return AccessCase(party=scenario.landlord, path=path)


@register_case("GET /files/{file_id}")
def build_report_photo_read(scenario):
    photo = create_file(scenario.admin, JPEG_MIME)
    attach_files([photo.id], RecordType.INSPECTION, create_shared_report(scenario).id)
    return AccessCase(party=scenario.tenant, path=f"/files/{photo.id}")
