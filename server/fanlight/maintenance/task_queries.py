from collections.abc import Sequence
from datetime import date
from functools import partial
from typing import Any

from sqlalchemy import Select

from fanlight.core.access import Actor
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.maintenance.models import (
    OPEN_STATUSES,
    MaintenanceRequest,
    MaintenanceStatus,
    Urgency,
)
from fanlight.maintenance.permissions import build_repair_filter


@register_task_query
def select_repair_tasks(actor: Actor, today: date) -> Sequence[Select[Any]]:
    """Select at most one task per open request."""
    select_repairs = partial(
        select_tasks,
        ref_id=MaintenanceRequest.id,
        property_id=MaintenanceRequest.property_id,
        due_date=MaintenanceRequest.reported_date,
    )
    urgency = MaintenanceRequest.urgency
    is_new = MaintenanceRequest.status == MaintenanceStatus.REPORTED
    statements = [
        select_repairs("emergencyRepair", TaskPriority.EMERGENCY).where(
            MaintenanceRequest.sort_rank == 0
        ),
        select_repairs("urgentRepairReported", TaskPriority.OVERDUE).where(
            is_new, urgency == Urgency.URGENT
        ),
        select_repairs("repairReported", TaskPriority.DUE_SOON).where(
            is_new, urgency == Urgency.ROUTINE
        ),
        select_repairs(
            "repairVisitPassed", TaskPriority.WAITING, due_date=MaintenanceRequest.visit_date
        ).where(~is_new, urgency != Urgency.EMERGENCY, MaintenanceRequest.visit_date < today),
    ]
    is_open = MaintenanceRequest.status.in_(OPEN_STATUSES)
    return [statement.where(is_open, build_repair_filter(actor)) for statement in statements]
