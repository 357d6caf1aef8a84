from datetime import date
from smtplib import SMTPRecipientsRefused

import pytest

from fanlight.compliance import jobs
from fanlight.tenancies.models import TenancyStatus
from tests.factories.accounts import create_tenant
from tests.factories.files import create_file
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, get_item_ids, run_jobs, sign_in
from tests.support.tasks import get_task_kinds


@pytest.fixture
def upload_certificate(client, landlord, home):
    def post_certificate(kind="gasSafety", **dates):
        body = {
            "kind": kind,
            "fileId": str(create_file(landlord).id),
            **(dates or {"issueDate": "2027-01-08"}),
        }
        return client.post(f"/properties/{home.id}/certificates", body)

    return post_certificate


@pytest.mark.parametrize(
    ("expiry_date", "expected_status", "expected_kinds"),
    [
        (None, "missing", ["gasSafetyMissing"]),
        (date(2027, 1, 9), "expired", ["gasSafetyExpired"]),
        (date(2027, 1, 10), "dueSoon", ["gasSafetyDueSoon"]),
        (date(2027, 3, 11), "dueSoon", ["gasSafetyDueSoon"]),
        (date(2027, 3, 12), "inDate", []),
    ],
)
def test_status_filter_and_task_agree(client, home, expiry_date, expected_status, expected_kinds):
    home.gas_safety_expiry = expiry_date

    items = client.get(f"/certificates?status={expected_status}").json["items"]

    assert [item["status"] for item in items if item["kind"] == "gasSafety"] == [expected_status]
    assert get_task_kinds(client) == expected_kinds


def test_home_without_gas_raises_no_gas_task(client, home):
    home.has_gas, home.gas_safety_expiry = False, None

    assert get_task_kinds(client) == []


@pytest.mark.parametrize(("bedrooms", "expected_kinds"), [(4, []), (5, ["hmoLicenceMissing"])])
def test_hmo_needs_a_licence_from_five_bedrooms(client, home, bedrooms, expected_kinds):
    home.is_hmo, home.bedrooms = True, bedrooms

    assert get_task_kinds(client) == expected_kinds


def test_epc_below_e_raises_a_task(client, upload_certificate):
    upload_certificate("epc", issueDate="2027-01-08", epcRating="F")

    assert get_task_kinds(client) == ["epcRatingTooLow"]


def test_upload_updates_the_date(client, home, upload_certificate):
    upload_certificate()

    assert client.get(f"/properties/{home.id}").json["gasSafetyExpiry"] == "2028-01-08"


def test_upload_clears_the_task(client, home, upload_certificate):
    home.gas_safety_expiry = None
    upload_certificate()

    assert get_task_kinds(client) == []


def test_tenant_without_an_account_is_emailed_a_copy(home, upload_certificate, outbox):
    tenancy = create_tenancy(home)
    upload_certificate()
    run_jobs()

    assert [(item.recipients, len(item.attachments)) for item in outbox] == [
        ([tenancy.tenants[0].email], 1)
    ]


@pytest.mark.parametrize(("smtp_code", "expected_indexes"), [(451, [0]), (550, [0, 2])])
def test_refused_address_repeats_no_other_tenants_copy(
    home, upload_certificate, clock, monkeypatch, smtp_code, expected_indexes
):
    tenancy = create_tenancy(home, create_tenant(), create_tenant(), create_tenant())
    emails = [tenant.email for tenant in tenancy.tenants]
    recipients = []

    def send_mail_or_raise(recipient, *_arguments):
        if recipient == emails[1]:
            raise SMTPRecipientsRefused({recipient: (smtp_code, b"Refused")})
        recipients.append(recipient)

    monkeypatch.setattr(jobs, "send_mail", send_mail_or_raise)
    upload_certificate()
    run_jobs()
    clock.advance(minutes=1)
    run_jobs()

    assert recipients == [emails[index] for index in expected_indexes]


def test_only_current_tenants_can_read_the_copy(home, upload_certificate):
    tenant, former_tenant = create_tenant(), create_tenant()
    create_tenancy(home, tenant)
    create_tenancy(
        home,
        former_tenant,
        status=TenancyStatus.ENDED,
        start_date=date(2024, 1, 1),
        end_date=date(2024, 6, 1),
    )
    upload_certificate()

    counts = [
        len(get_item_ids(sign_in(reader).get("/documents"))) for reader in (tenant, former_tenant)
    ]

    assert counts == [1, 0]


@pytest.mark.parametrize(
    ("dates", "expected_code"),
    [
        ({"issueDate": "2027-01-11"}, "issueDateInFuture"),
        ({"issueDate": "2025-01-11"}, "certificateExpired"),
        ({"expiryDate": "2029-01-10"}, "certificateExpiryTooLate"),
        ({"epcRating": "C"}, "invalidInput"),
    ],
)
def test_impossible_dates_are_refused(upload_certificate, dates, expected_code):
    assert get_error(upload_certificate(**dates)) == (422, expected_code)
