from io import BytesIO

from tests.access.scenario import AccessCase, register_case
from tests.factories.documents import create_document
from tests.factories.files import build_pdf_content, create_file


def create_shared_file_path(scenario):
    return f"/files/{create_document(scenario.admin, scenario.property, scenario.tenancy).file_id}"


@register_case("POST /files")
def build_upload(scenario):
    return AccessCase(
        party=scenario.tenant,
        path="/files",
        build_form=lambda: {"file": (BytesIO(build_pdf_content()), "Scan.pdf")},
        private_values=[scenario.tenant.user_id],
    )


@register_case("GET /files/{file_id}")
def build_unattached_download(scenario):
    return AccessCase(party=scenario.tenant, path=f"/files/{create_file(scenario.tenant).id}")


@register_case("GET /files/{file_id}")
def build_attached_download(scenario):
    return AccessCase(party=scenario.tenant, path=create_shared_file_path(scenario))


@register_case("GET /files/{file_id}/metadata")
def build_metadata_read(scenario):
    return AccessCase(party=scenario.tenant, path=f"{create_shared_file_path(scenario)}/metadata")
