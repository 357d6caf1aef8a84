import pytest

from fanlight.accounts.memberships import join_as_tenant
from fanlight.accounts.models import User
from fanlight.core.access import Role
from fanlight.core.database import db
from tests.factories.accounts import create_agent
from tests.factories.properties import create_property
from tests.support.client import get_error, get_item_ids, run_concurrently, sign_in


@pytest.fixture
def admin(app):
    return create_agent()


@pytest.fixture
def staff(admin):
    return create_agent(admin.agency_id, Role.AGENT_STAFF, email="tom@example.test")


def get_staff_path(membership):
    return f"/agency/staff/{membership.user_id}"


def test_removed_staff_are_refused_on_their_next_request(admin, staff):
    staff_client = sign_in(staff)

    sign_in(admin).delete(get_staff_path(staff))

    assert staff_client.get("/properties").status_code == 401


def test_removed_staff_leave_the_staff_list(admin, staff):
    sign_in(admin).delete(get_staff_path(staff))

    assert get_item_ids(sign_in(admin).get("/agency/staff")) == [str(admin.user_id)]


def test_removed_staff_keep_their_other_role_but_cannot_switch_back(admin, staff):
    create_property(admin)
    tenant_client = sign_in(join_as_tenant(db.session.get_one(User, staff.user_id)))

    sign_in(admin).delete(get_staff_path(staff))

    assert tenant_client.post(f"/me/memberships/{staff.id}/activate").status_code == 403
    assert get_item_ids(tenant_client.get("/properties")) == []


def test_promotion_applies_to_an_open_session(admin, staff):
    staff_client = sign_in(staff)

    sign_in(admin).patch(get_staff_path(staff), {"role": "agentAdmin"})

    assert staff_client.get("/me").json["role"] == "agentAdmin"


def test_staff_cannot_promote_themselves(staff):
    response = sign_in(staff).patch(get_staff_path(staff), {"role": "agentAdmin"})

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"role": "agentStaff"})])
def test_last_admin_cannot_be_removed_or_demoted(admin, staff, method, body):
    response = sign_in(admin).send_request(method, get_staff_path(admin), json=body)

    assert get_error(response) == (409, "lastAdmin")


def test_two_admins_who_remove_each_other_leave_one(admin):
    other_admin = create_agent(admin.agency_id)
    first_client, second_client = sign_in(admin), sign_in(other_admin)
    first_path, second_path = get_staff_path(other_admin), get_staff_path(admin)

    responses = run_concurrently(
        lambda: first_client.delete(first_path), lambda: second_client.delete(second_path)
    )

    assert [response.status_code for response in responses].count(204) == 1


def test_removing_an_admin_revokes_the_staff_invites_that_they_sent(admin):
    other_admin = create_agent(admin.agency_id)
    sign_in(other_admin).post("/invites", {"email": "spare@example.test", "role": "agentAdmin"})

    sign_in(admin).delete(get_staff_path(other_admin))

    assert get_item_ids(sign_in(admin).get("/invites")) == []


def test_a_member_cannot_be_invited_again(admin, staff):
    response = sign_in(admin).post("/invites", {"email": "Tom@example.test", "role": "agentAdmin"})

    assert get_error(response) == (409, "alreadyStaff")
