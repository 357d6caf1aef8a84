from tests.access.scenario import AccessCase, register_case
from tests.factories.documents import create_document
from tests.factories.files import create_file


def create_shared_document(scenario):
    return create_document(
        scenario.admin, scenario.property, scenario.tenancy, visible_to=["landlord"]
    )


@register_case("GET /documents")
def build_document_list(scenario):
    return AccessCase(
        party=scenario.tenant,
        path=f"/documents?propertyId={scenario.property.id}",
        private_values=[create_shared_document(scenario).id],
    )


@register_case("POST /documents")
def build_document_creation(scenario):
    body = {
        "propertyId": str(scenario.property.id),
        "fileId": str(create_file(scenario.admin).id),
        "title": "Licence",
        "category": "other",
        "visibleTo": [],
    }
    return AccessCase(party=scenario.admin, path="/documents", json=body)


@register_case("GET /documents/{document_id}")
def build_document_read(scenario):
    return AccessCase(
        party=scenario.tenant, path=f"/documents/{create_shared_document(scenario).id}"
    )


@register_case("PATCH /documents/{document_id}")
def build_document_update(scenario):
    path = f"/documents/{create_shared_document(scenario).id}"
    return AccessCase(party=scenario.landlord, path=path, json={"title": "Renamed"})


@register_case("DELETE /documents/{document_id}")
def build_document_deletion(scenario):
    return AccessCase(
        party=scenario.admin, path=f"/documents/{create_shared_document(scenario).id}"
    )
