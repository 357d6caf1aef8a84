"""Changes elsewhere that would leave an open notice void."""

import pytest

from tests.factories.rent_notices import create_notice
from tests.support.client import get_error

NEW_EMAIL = {"email": "l.zak@example.test"}


@pytest.fixture
def tenant_path(tenancy):
    return f"/tenancies/{tenancy.id}/tenants/{tenancy.tenants[0].id}"


def test_address_of_an_emailed_notice_cannot_change(manager, notice_path, tenant_path):
    assert get_error(manager.patch(tenant_path, NEW_EMAIL)) == (409, "noticeServedAtEmail")


def test_address_can_change_once_the_notice_is_withdrawn(manager, notice_path, tenant_path):
    manager.post(f"{notice_path}/withdraw")

    assert manager.patch(tenant_path, NEW_EMAIL).status_code == 200


def test_address_can_change_during_a_paper_notice(landlord, manager, tenancy, tenant_path):
    create_notice(landlord, tenancy, serviceMethod="handDelivery", servedDate="2027-01-10")

    assert manager.patch(tenant_path, NEW_EMAIL).status_code == 200


def test_phone_can_change_during_an_emailed_notice(manager, notice_path, tenant_path):
    changes = {"email": "lukasz@example.test", "phone": "07700 900412"}

    assert manager.patch(tenant_path, changes).status_code == 200


def test_nation_cannot_change_during_a_notice(manager, tenancy, notice_path):
    response = manager.patch(f"/properties/{tenancy.property_id}", {"nation": "wales"})

    assert get_error(response) == (409, "rentIncreasePending")
