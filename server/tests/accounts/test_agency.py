import pytest

from fanlight.core.access import Role
from fanlight.files.branding import load_branding
from tests.factories.accounts import create_agent
from tests.factories.logos import create_logo
from tests.support.client import get_error, sign_in


@pytest.fixture
def admin(app):
    return create_agent()


def test_logo_and_footer_become_the_branding_of_pdfs(admin):
    body = {"logoFileId": create_logo(admin), "reportFooter": "A & B <Lettings>"}

    sign_in(admin).patch("/agency", body)

    branding = load_branding(admin.agency_id)
    assert branding.footer == "A & B <Lettings>"
    assert branding.logo.startswith(b"\x89PNG")


def test_changing_one_field_changes_no_other(admin):
    client = sign_in(admin)
    original_agency = client.patch(
        "/agency", {"logoFileId": create_logo(admin), "reportFooter": "A"}
    ).json

    assert client.patch("/agency", {"name": "New"}).json == {**original_agency, "name": "New"}


@pytest.mark.parametrize(("length", "expected_status"), [(0, 200), (300, 200), (301, 422)])
def test_footer_has_at_most_300_characters(admin, length, expected_status):
    response = sign_in(admin).patch("/agency", {"reportFooter": "x" * length})

    assert response.status_code == expected_status


def test_staff_cannot_change_the_agency(admin):
    staff = create_agent(admin.agency_id, Role.AGENT_STAFF)

    assert get_error(sign_in(staff).patch("/agency", {"name": "New"})) == (403, "forbidden")


def test_staff_can_read_the_logo_until_it_is_removed(admin):
    staff_client = sign_in(create_agent(admin.agency_id, Role.AGENT_STAFF))
    file_id = create_logo(admin)

    sign_in(admin).patch("/agency", {"logoFileId": file_id})
    assert staff_client.get(f"/files/{file_id}").status_code == 200

    sign_in(admin).patch("/agency", {"logoFileId": None})
    assert staff_client.get(f"/files/{file_id}").status_code == 403
