from datetime import date

import pytest

from fanlight.core.clock import get_now
from fanlight.tenancies.models import TenancyStatus
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, get_item_ids


@pytest.fixture
def draft(home, tenant):
    return create_tenancy(home, tenant, status=TenancyStatus.DRAFT, start_date=date(2027, 2, 1))


@pytest.fixture
def patch_draft(landlord_client, draft):
    return lambda **changes: landlord_client.patch(f"/tenancies/{draft.id}", changes)


def get_summaries(client, tenancy):
    return [item["summary"] for item in client.get(f"/tenancies/{tenancy.id}/events").json["items"]]


def test_changing_one_field_changes_no_other(landlord_client, draft, patch_draft):
    original = landlord_client.get(f"/tenancies/{draft.id}").json

    assert patch_draft(rentPence=140_000).json == {**original, "rentPence": 140_000}


def test_default_period_start_follows_start_date(patch_draft):
    assert patch_draft(startDate="2027-02-15").json["periodStartDate"] == "2027-02-15"


def test_chosen_period_start_survives_new_start_date(patch_draft):
    patch_draft(periodStartDate="2027-03-01")

    assert patch_draft(startDate="2027-02-15").json["periodStartDate"] == "2027-03-01"


def test_lower_rent_is_checked_against_stored_deposit(patch_draft):
    assert get_error(patch_draft(rentPence=100_000)) == (422, "depositAboveCap")


def test_moved_start_date_is_checked_for_overlap(home, patch_draft):
    create_tenancy(home, end_date=date(2027, 1, 31))

    assert get_error(patch_draft(startDate="2027-01-31")) == (409, "tenancyOverlap")


@pytest.mark.parametrize("status", [TenancyStatus.AWAITING_SIGNATURE, TenancyStatus.ACTIVE])
def test_signed_tenancy_cannot_be_edited(draft, patch_draft, status):
    draft.status, draft.signed_at = status, get_now()

    assert patch_draft(rentPence=140_000).status_code == 409


def test_tenant_with_same_email_keeps_account(draft, patch_draft):
    tenants = [
        {"name": "Jo", "email": "jo@example.test"},
        {"name": "Renamed", "email": draft.tenants[0].email},
    ]

    reply_tenants = patch_draft(tenants=tenants).json["tenants"]

    assert [(item["name"], item["hasAccount"]) for item in reply_tenants] == [
        ("Jo", False),
        ("Renamed", True),
    ]


def test_removed_tenant_loses_access(patch_draft, tenant_client):
    patch_draft(tenants=[{"name": "Jo", "email": "jo@example.test"}])

    assert get_item_ids(tenant_client.get("/tenancies")) == []


def test_rent_correction_is_in_tenants_history(home, tenant, landlord_client, tenant_client):
    tenancy = create_tenancy(home, tenant)

    response = landlord_client.post(f"/tenancies/{tenancy.id}/correct", {"rentPence": 131_000})

    assert (response.json["rentPence"], response.json["lastRentIncreaseDate"]) == (131_000, None)
    assert get_summaries(tenant_client, tenancy) == ["Rent corrected from £1,300.00 to £1,310.00"]


@pytest.mark.parametrize(("is_already_signed", "expected_status_code"), [(True, 200), (False, 409)])
def test_only_transcribed_start_date_can_be_corrected(
    home, landlord_client, is_already_signed, expected_status_code
):
    tenancy = create_tenancy(home, is_already_signed=is_already_signed)

    response = landlord_client.post(f"/tenancies/{tenancy.id}/correct", {"startDate": "2025-06-01"})

    assert response.status_code == expected_status_code


def test_corrected_start_date_cannot_follow_end_date(home, landlord_client):
    tenancy = create_tenancy(home, is_already_signed=True, end_date=date(2027, 1, 9))

    response = landlord_client.post(f"/tenancies/{tenancy.id}/correct", {"startDate": "2027-01-10"})

    assert get_error(response) == (422, "startDateTooLate")
