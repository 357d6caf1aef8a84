import pytest

from fanlight.documents.models import DocumentCategory
from fanlight.documents.services import file_protected_document
from fanlight.files.storage import get_storage_path
from tests.factories.documents import create_document
from tests.factories.files import create_file
from tests.support.client import get_error, get_item_ids, run_jobs, sign_in


def file_agreement(house, file=None, **options):
    return file_protected_document(
        property_id=house.property.id,
        file_id=(file or create_file(house.admin)).id,
        title="Signed agreement",
        category=DocumentCategory.AGREEMENT,
        tenancy_ids=[house.tenancy.id],
        **options,
    )


def test_renaming_changes_only_the_title(house):
    path = f"/documents/{create_document(house.admin, house.property, house.tenancy).id}"
    client = sign_in(house.admin)
    original = client.get(path).json

    assert client.patch(path, {"title": " CP12 "}).json == original | {"title": "CP12"}


def test_deleting_a_document_removes_its_bytes(house):
    document = create_document(house.admin, house.property, house.tenancy)

    sign_in(house.admin).delete(f"/documents/{document.id}")
    run_jobs()

    assert not get_storage_path(document.file_id).exists()


def test_deleting_a_document_keeps_a_file_that_another_record_uses(house):
    file_id = str(file_agreement(house).file_id)
    client = sign_in(house.admin)
    body = {
        "propertyId": str(house.property.id),
        "fileId": file_id,
        "title": "Copy",
        "category": "other",
    }

    client.delete(f"/documents/{client.post('/documents', body).json['id']}")
    run_jobs()

    assert sign_in(house.tenant).get(f"/files/{file_id}").status_code == 200


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"visibleTo": []})])
def test_the_other_manager_cannot_withdraw_a_document(house, method, body):
    document = create_document(house.admin, house.property, visible_to=["landlord"])

    response = sign_in(house.landlord).send_request(method, f"/documents/{document.id}", json=body)

    assert get_error(response) == (403, "documentNotOwned")


def test_a_protected_document_is_listed_for_the_managers_and_its_tenants(house):
    expected_ids = [str(file_agreement(house).id)]

    readers = [house.admin, house.landlord, house.tenant, house.housemate]
    ids_by_reader = [get_item_ids(sign_in(reader).get("/documents")) for reader in readers]
    assert ids_by_reader == [expected_ids, expected_ids, expected_ids, []]


def test_filing_a_file_twice_gives_one_document(house):
    file = create_file(house.admin)

    assert file_agreement(house, file).id == file_agreement(house, file).id


@pytest.mark.parametrize(
    ("method", "body"),
    [
        ("DELETE", None),
        ("PATCH", {"title": "Draft"}),
        ("PATCH", {"visibleTo": []}),
        ("PATCH", {"isSharedWithAllTenancies": True}),
    ],
)
def test_a_signed_agreement_cannot_be_changed(house, method, body):
    path = f"/documents/{file_agreement(house).id}"

    response = sign_in(house.admin).send_request(method, path, json=body)

    assert get_error(response) == (409, "documentProtected")


def test_a_protected_document_with_unlocked_sharing_can_be_shared(house):
    path = f"/documents/{file_agreement(house, is_sharing_locked=False).id}"

    sign_in(house.landlord).patch(path, {"visibleTo": ["tenant"], "isSharedWithAllTenancies": True})

    readers = (house.housemate, house.admin)
    assert [sign_in(reader).get(path).status_code for reader in readers] == [200, 200]


def test_a_search_treats_wildcards_as_text(house):
    document = create_document(house.admin, house.property, title="10% discount")
    create_document(house.admin, house.property, title="100 keys")

    response = sign_in(house.admin).get("/documents", query_string={"search": "10%"})

    assert get_item_ids(response) == [str(document.id)]


def test_a_list_takes_one_query_after_authentication(house, sql_statements):
    for _ in range(3):
        create_document(house.admin, house.property, house.tenancy)
    client = sign_in(house.admin)
    client.get("/me")
    sql_statements.clear()

    assert len(get_item_ids(client.get(f"/documents?propertyId={house.property.id}"))) == 3
    assert len(sql_statements) == 2
