"""The transition table of a maintenance request, and who may make each transition."""

from dataclasses import dataclass
from enum import StrEnum

from fanlight.core.access import MANAGER_ROLES, Role
from fanlight.maintenance.models import OPEN_STATUSES, MaintenanceStatus


class MaintenanceAction(StrEnum):
    ACKNOWLEDGE = "acknowledge"
    START = "start"
    RESOLVE = "resolve"
    CONFIRM = "confirm"
    CLOSE = "close"
    REOPEN = "reopen"


@dataclass(frozen=True)
class Transition:
    source_statuses: tuple[MaintenanceStatus, ...]
    target_status: MaintenanceStatus
    roles: tuple[Role, ...]
    # The audit event's type and summary. The summary is also the notification's title.
    event_type: str
    summary: str


TRANSITIONS = {
    MaintenanceAction.ACKNOWLEDGE: Transition(
        (MaintenanceStatus.REPORTED,),
        MaintenanceStatus.ACKNOWLEDGED,
        MANAGER_ROLES,
        "repairAcknowledged",
        "Repair acknowledged",
    ),
    MaintenanceAction.START: Transition(
        (MaintenanceStatus.REPORTED, MaintenanceStatus.ACKNOWLEDGED),
        MaintenanceStatus.IN_PROGRESS,
        MANAGER_ROLES,
        "repairStarted",
        "Repair in progress",
    ),
    MaintenanceAction.RESOLVE: Transition(
        OPEN_STATUSES,
        MaintenanceStatus.RESOLVED,
        MANAGER_ROLES,
        "repairResolved",
        "Repair marked as fixed",
    ),
    MaintenanceAction.CONFIRM: Transition(
        (MaintenanceStatus.RESOLVED,),
        MaintenanceStatus.CLOSED,
        (Role.TENANT,),
        "repairConfirmed",
        "Repair confirmed as fixed",
    ),
    MaintenanceAction.CLOSE: Transition(
        (*OPEN_STATUSES, MaintenanceStatus.RESOLVED),
        MaintenanceStatus.CLOSED,
        MANAGER_ROLES,
        "repairClosed",
        "Repair closed",
    ),
    MaintenanceAction.REOPEN: Transition(
        (MaintenanceStatus.RESOLVED, MaintenanceStatus.CLOSED),
        MaintenanceStatus.REPORTED,
        (*MANAGER_ROLES, Role.TENANT),
        "repairReopened",
        "Repair reopened",
    ),
}


def get_allowed_actions(status: MaintenanceStatus, role: Role | None) -> list[MaintenanceAction]:
    return [
        action
        for action, transition in TRANSITIONS.items()
        if status in transition.source_statuses and role in transition.roles
    ]
