from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from fanlight.core.database import db
from fanlight.documents.models import DocumentCategory
from fanlight.tenancies.models import Tenancy
from tests.factories.accounts import create_tenant
from tests.factories.documents import create_document
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, run_jobs, sign_in
from tests.support.tasks import get_task_kinds, get_tasks

SIGNED_AT = datetime(2027, 1, 2, tzinfo=UTC)
SAFETY_FIELD_NAMES = [
    "rightToRentDate",
    "gasSafetyGivenDate",
    "epcGivenDate",
    "eicrGivenDate",
    "alarmsTestedDate",
]
PROTECTION = {
    "depositReceivedDate": "2027-01-04",
    "depositScheme": "tds",
    "depositReference": "EW1234567",
    "depositProtectedDate": "2027-01-06",
}


@pytest.fixture
def tenant(app):
    return create_tenant()


@pytest.fixture
def tenancy(home, tenant):
    return create_tenancy(home, tenant, start_date=date(2027, 1, 8), signed_at=SIGNED_AT)


def get_items(client, tenancy):
    return {
        item["key"]: item for item in client.get(f"/tenancies/{tenancy.id}/move-in").json["items"]
    }


def update_checklist(client, tenancy, **changes):
    return client.patch(f"/tenancies/{tenancy.id}/move-in", changes)


def test_signed_agreement_completes_its_duty(client, tenancy):
    assert get_items(client, tenancy)["agreementSigned"]["doneDate"] == "2027-01-02"


def test_shared_certificate_completes_its_duty(client, landlord, home, tenancy):
    create_document(landlord, home, tenancy, category=DocumentCategory.EPC)

    assert get_items(client, tenancy)["epcGiven"]["doneDate"] == "2027-01-10"


def test_share_with_a_tenant_who_has_no_account_is_not_a_copy(client, landlord, home):
    tenancy = create_tenancy(home)
    create_document(landlord, home, tenancy, category=DocumentCategory.EPC)

    assert get_items(client, tenancy)["epcGiven"]["doneDate"] is None


def test_emailed_certificate_completes_its_duty(client, landlord, home):
    tenancy = create_tenancy(home)
    create_document(landlord, home, category=DocumentCategory.EPC)
    client.post(f"/tenancies/{tenancy.id}/move-in/send-certificate", {"kind": "epc"})
    run_jobs()

    assert get_items(client, tenancy)["epcGiven"]["doneDate"] == "2027-01-10"


def test_certificate_that_is_not_on_file_cannot_be_sent(client, tenancy):
    response = client.post(f"/tenancies/{tenancy.id}/move-in/send-certificate", {"kind": "epc"})

    assert get_error(response) == (409, "certificateNotOnFile")


def test_duties_that_do_not_apply_are_left_out(client, home, tenancy):
    home.has_gas, tenancy.deposit_pence = False, 0

    assert list(get_items(client, tenancy)) == [
        "rightToRent",
        "epcGiven",
        "eicrGiven",
        "alarmsTested",
        "agreementSigned",
    ]


def test_deposit_deadline_counts_receipt_as_day_one(client, tenancy):
    update_checklist(client, tenancy, depositReceivedDate="2027-01-01")

    assert get_items(client, tenancy)["depositProtected"]["dueDate"] == "2027-01-30"


@pytest.mark.parametrize(("minute", "hour", "expected_priority"), [(59, 22, 2), (0, 23, 1)])
def test_deposit_becomes_overdue_at_london_midnight_in_summer_time(
    landlord, tenancy, clock, hour, minute, expected_priority
):
    clock.move_to(datetime(2027, 3, 30, hour, minute, tzinfo=UTC))
    client = sign_in(landlord)
    update_checklist(client, tenancy, depositReceivedDate="2027-03-01")

    assert [task["priority"] for task in get_tasks(client, "deposit")] == [expected_priority]


def test_deposit_task_remains_until_the_prescribed_information_is_given(client, tenancy):
    update_checklist(client, tenancy, **PROTECTION)
    kinds_before = get_task_kinds(client, "deposit")
    update_checklist(client, tenancy, prescribedInformationDate="2027-01-07")

    assert (kinds_before, get_task_kinds(client, "deposit")) == (["depositUnprotected"], [])


def test_completed_safety_duties_clear_the_move_in_task(client, tenancy):
    kinds_before = get_task_kinds(client, "moveIn")
    update_checklist(client, tenancy, **dict.fromkeys(SAFETY_FIELD_NAMES, "2027-01-08"))

    assert (kinds_before, get_task_kinds(client, "moveIn")) == (["moveInIncomplete"], [])


def test_long_running_signed_tenancy_raises_no_move_in_task(client, home):
    create_tenancy(home, is_already_signed=True)

    assert get_task_kinds(client, "moveIn") + get_task_kinds(client, "deposit") == []


def test_time_limited_right_to_rent_raises_a_follow_up(client, tenancy):
    update_checklist(client, tenancy, rightToRentFollowUpDate="2027-02-01")

    assert get_task_kinds(client, "rightToRent") == ["rightToRentFollowUp"]


def test_future_date_is_refused(client, tenancy):
    assert get_error(update_checklist(client, tenancy, alarmsTestedDate="2027-01-11")) == (
        422,
        "moveInDateInFuture",
    )


def test_protection_needs_its_scheme(client, tenancy):
    response = update_checklist(client, tenancy, **PROTECTION | {"depositScheme": None})

    assert get_error(response) == (422, "depositDetailMissing")


def test_tenant_reads_where_the_deposit_is_protected(client, tenant, tenancy):
    update_checklist(client, tenancy, **PROTECTION)

    protection = sign_in(tenant).get(f"/tenancies/{tenancy.id}/deposit-protection").json

    assert protection == {
        "depositScheme": "tds",
        "depositReference": "EW1234567",
        "depositProtectedDate": "2027-01-06",
    }


def complete_checklist(client, tenancy):
    names = [*SAFETY_FIELD_NAMES, "prescribedInformationDate"]
    update_checklist(client, tenancy, **PROTECTION, **dict.fromkeys(names, "2027-01-08"))
    run_jobs()


def test_completed_checklist_closes_the_move_in(client, tenancy):
    complete_checklist(client, tenancy)

    assert db.session.scalar(select(Tenancy.is_move_in_open)) is False


def test_incomplete_checklist_keeps_its_tasks_after_the_periodic_run(client, tenancy):
    run_jobs()

    assert sorted(get_task_kinds(client, ("moveIn", "deposit"))) == [
        "depositUnprotected",
        "moveInIncomplete",
    ]


def test_removed_entry_restores_the_task_at_once(client, tenancy):
    complete_checklist(client, tenancy)
    update_checklist(client, tenancy, alarmsTestedDate=None)

    assert get_task_kinds(client, "moveIn") == ["moveInIncomplete"]


def test_new_duty_restores_the_task_at_the_periodic_run(client, home, tenancy):
    home.has_gas = False
    complete_checklist(client, tenancy)
    update_checklist(client, tenancy, gasSafetyGivenDate=None)
    run_jobs()
    client.patch(f"/properties/{home.id}", {"hasGas": True})
    run_jobs()

    assert get_task_kinds(client, "moveIn") == ["moveInIncomplete"]


def test_deposit_received_for_a_long_running_tenancy_raises_its_task(client, home):
    tenancy = create_tenancy(home, is_already_signed=True, signed_at=SIGNED_AT)
    run_jobs()
    update_checklist(client, tenancy, depositReceivedDate="2027-01-04")
    run_jobs()

    assert get_task_kinds(client, "deposit") == ["depositUnprotected"]
