from datetime import date

import pytest

from fanlight.tenancies.models import EndReason, TenancyStatus
from tests.factories.tenancies import create_tenancy
from tests.support.tasks import get_task_kinds

TENANCY_TASK_KINDS = {"tenancyDraft", "tenantNoticeToRecord", "tenancyEnding"}


@pytest.mark.parametrize(
    ("values", "expected_kinds"),
    [
        ({}, set()),
        ({"status": TenancyStatus.DRAFT}, {"tenancyDraft"}),
        ({"notice_end_date": date(2027, 3, 1)}, {"tenantNoticeToRecord"}),
        ({"end_date": date(2027, 2, 9)}, {"tenancyEnding"}),
        ({"end_date": date(2027, 2, 10)}, set()),
        ({"end_date": date(2027, 2, 9), "end_reason": EndReason.SHARER_REPLACED}, set()),
    ],
)
def test_tenancy_state_gives_tasks(landlord_client, home, values, expected_kinds):
    create_tenancy(home, **values)

    assert set(get_task_kinds(landlord_client)) & TENANCY_TASK_KINDS == expected_kinds
