from functools import partial

import pytest

from fanlight.core.clock import get_now
from tests.factories.accounts import create_agent, create_landlord, create_tenant
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.referencing.support import get_statuses, order_paid_reference, run_jobs_after
from tests.support.client import get_error, get_item_ids, run_concurrently, sign_in
from tests.support.pdf import extract_pdf_pages
from tests.support.tasks import get_task_kinds

UNANSWERED_EMAIL = "sam+unanswered@example.test"


@pytest.fixture
def failed_path(client, provider, clock):
    provider.set_reachable(False)
    path = order_paid_reference(client)
    run_jobs_after(clock, hours=24)
    return path


def get_notification_kinds(client):
    return [item["kind"] for item in client.get("/notifications").json["items"]]


def test_unfinished_check_is_in_progress(client, clock):
    path = order_paid_reference(client)
    run_jobs_after(clock, seconds=6)

    assert get_statuses(client, path) == ("inProgress", "paid")


def test_finished_check_has_a_report_marked_as_a_sample(client, clock):
    path = order_paid_reference(client)
    run_jobs_after(clock, minutes=1)

    reference = client.get(path).json
    pages = extract_pdf_pages(client.get(f"/files/{reference['resultFileId']}").data)
    assert (reference["status"], reference["outcome"]) == ("completed", "acceptable")
    assert "This is a sample report" in pages[0]


def test_result_reaches_only_the_orderer_once(agent, client, clock, outbox):
    colleague = sign_in(create_agent(agent.agency_id))
    path = order_paid_reference(client)
    run_jobs_after(clock, minutes=1)
    run_jobs_after(clock, hours=1)

    assert get_notification_kinds(client) == ["referenceCompleted"]
    assert get_notification_kinds(colleague) == []
    assert [path in message.body for message in outbox] == [True]


def test_result_reaches_the_agency_if_the_orderer_has_left(agent, client, clock):
    colleague = sign_in(create_agent(agent.agency_id))
    order_paid_reference(client)
    agent.removed_at = get_now()
    run_jobs_after(clock, minutes=1)

    assert get_notification_kinds(colleague) == ["referenceCompleted"]


def test_applicant_sees_nothing_of_their_own_reference(agent, client, clock):
    tenant = create_tenant(email="sam@example.test")
    tenancy = create_tenancy(create_property(agent, create_landlord()), tenant)
    path = order_paid_reference(client, tenancyId=str(tenancy.id))
    run_jobs_after(clock, minutes=1)
    tenant_client = sign_in(tenant)

    assert tenant_client.get(path).status_code == 403
    assert tenant_client.get(f"/files/{client.get(path).json['resultFileId']}").status_code == 403
    assert get_item_ids(tenant_client.get("/references")) == []
    assert get_item_ids(tenant_client.get(f"/tenancies/{tenancy.id}/events")) == []


def test_submission_is_retried_within_24_hours(client, provider, clock):
    provider.set_reachable(False)
    path = order_paid_reference(client)
    run_jobs_after(clock, hours=23, minutes=59)
    assert get_statuses(client, path) == ("submitted", "paid")

    provider.set_reachable(True)
    run_jobs_after(clock, seconds=30)

    assert len(provider.submissions.list_items()) == 1


def test_submission_fails_after_24_hours_with_a_refund_offer(client, failed_path):
    assert get_statuses(client, failed_path) == ("failed", "paid")
    assert get_notification_kinds(client) == ["referenceFailed"]
    assert get_task_kinds(client, "reference") == ["referenceRefundOffered"]


def test_failed_reference_is_never_submitted(failed_path, provider, clock):
    provider.set_reachable(True)
    run_jobs_after(clock, hours=1)

    assert provider.submissions.list_items() == []


def test_refund_returns_the_charge_and_clears_the_task(client, failed_path, gateway):
    assert client.post(f"{failed_path}/refund").json["paymentStatus"] == "refunded"
    assert [charge["isRefunded"] for charge in gateway.list_charges()] == [True]
    assert get_task_kinds(client, "reference") == []


def test_refund_happens_once(client, failed_path):
    responses = run_concurrently(*[partial(client.post, f"{failed_path}/refund")] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_reference_within_its_time_is_not_refundable(client, clock):
    path = order_paid_reference(client, applicantEmail=UNANSWERED_EMAIL)
    run_jobs_after(clock, days=2)

    assert get_error(client.post(f"{path}/refund")) == (409, "referenceNotRefundable")
    assert get_task_kinds(client, "reference") == []


def test_unanswered_check_raises_a_task(client, clock):
    order_paid_reference(client, applicantEmail=UNANSWERED_EMAIL)
    run_jobs_after(clock, days=3)

    assert get_task_kinds(client, "reference") == ["referenceOverdue"]


def test_overdue_check_can_be_abandoned_for_a_refund(client, clock):
    path = order_paid_reference(client, applicantEmail=UNANSWERED_EMAIL)
    run_jobs_after(clock, days=3)

    client.post(f"{path}/refund")

    assert get_statuses(client, path) == ("failed", "refunded")


def test_check_that_the_provider_abandons_is_refundable(client, clock):
    path = order_paid_reference(client, applicantEmail="sam+abandoned@example.test")
    run_jobs_after(clock, minutes=1)

    assert client.get(path).json["isRefundable"] is True


def test_accepted_check_outlasts_a_long_outage(client, provider, clock):
    path = order_paid_reference(client)
    provider.set_reachable(False)
    run_jobs_after(clock, days=2)
    provider.set_reachable(True)
    run_jobs_after(clock, hours=1)

    assert get_statuses(client, path) == ("completed", "paid")
