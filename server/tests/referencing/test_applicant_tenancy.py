from datetime import date

import pytest

from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_landlord
from tests.factories.properties import create_property
from tests.factories.referencing import create_reference
from tests.factories.tenancies import create_tenancy


@pytest.fixture
def home(agent):
    return create_property(agent, create_landlord())


@pytest.fixture
def get_applicant_tenancy_id(agent, client, home):
    reference = create_reference(
        agent, property_id=home.id, applicant_name="Sam Reed", applicant_email="sam@example.test"
    )
    return lambda: client.get(f"/references/{reference.id}").json["applicantTenancyId"]


def create_tenancy_for(home, name, email, **values):
    tenancy = create_tenancy(home, **values)
    tenancy.tenants[0].name, tenancy.tenants[0].email = name, email
    return tenancy


def test_applicant_is_matched_by_email(home, get_applicant_tenancy_id):
    tenancy = create_tenancy_for(home, "Samuel Reed", "sam@example.test")

    assert get_applicant_tenancy_id() == str(tenancy.id)


def test_namesake_with_another_email_is_not_the_applicant(home, get_applicant_tenancy_id):
    create_tenancy_for(home, "Sam Reed", "other@example.test")

    assert get_applicant_tenancy_id() is None


def test_tenant_without_an_email_is_matched_by_name(home, get_applicant_tenancy_id):
    tenancy = create_tenancy_for(home, "Sam Reed", None)

    assert get_applicant_tenancy_id() == str(tenancy.id)


def test_cancelled_tenancy_is_ignored(home, get_applicant_tenancy_id):
    create_tenancy_for(home, "Sam Reed", "sam@example.test", status=TenancyStatus.CANCELLED)

    assert get_applicant_tenancy_id() is None


def test_tenancy_of_another_property_is_ignored(agent, get_applicant_tenancy_id):
    create_tenancy_for(create_property(agent, create_landlord()), "Sam Reed", "sam@example.test")

    assert get_applicant_tenancy_id() is None


def test_latest_of_two_tenancies_is_chosen(home, get_applicant_tenancy_id):
    tenancies = [
        create_tenancy_for(
            home,
            "Sam Reed",
            "sam@example.test",
            room_name=f"Room {year}",
            start_date=date(year, 1, 1),
        )
        for year in (2025, 2026)
    ]

    assert get_applicant_tenancy_id() == str(tenancies[1].id)
