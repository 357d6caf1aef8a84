from datetime import date, timedelta
from typing import Any

from sqlalchemy import Select, SQLColumnExpression

from fanlight.core.access import Actor
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.tenancies.models import EndReason, Tenancy, TenancyStatus
from fanlight.tenancies.permissions import build_tenancy_filter

MOVE_OUT_LEAD_TIME = timedelta(days=30)


@register_task_query
def select_tenancy_tasks(actor: Actor, today: date) -> list[Select[Any]]:
    def select_visible_tasks(
        kind: str, priority: TaskPriority, due_date: SQLColumnExpression[Any]
    ) -> Select[Any]:
        return select_tasks(
            kind, priority, ref_id=Tenancy.id, property_id=Tenancy.property_id, due_date=due_date
        ).where(build_tenancy_filter(actor))

    is_active = Tenancy.status == TenancyStatus.ACTIVE
    return [
        select_visible_tasks("tenancyDraft", TaskPriority.WAITING, Tenancy.start_date).where(
            Tenancy.status == TenancyStatus.DRAFT
        ),
        select_visible_tasks(
            "tenantNoticeToRecord", TaskPriority.DUE_SOON, Tenancy.notice_end_date
        ).where(is_active, Tenancy.notice_end_date.is_not(None), Tenancy.end_date.is_(None)),
        select_visible_tasks("tenancyEnding", TaskPriority.DUE_SOON, Tenancy.end_date).where(
            is_active,
            Tenancy.end_date <= today + MOVE_OUT_LEAD_TIME,
            Tenancy.end_reason.is_distinct_from(EndReason.SHARER_REPLACED),
        ),
    ]
