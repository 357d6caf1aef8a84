"""The tasks that certificates and move-in duties give a manager."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    CompoundSelect,
    Date,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)

from fanlight.compliance.certificate_kinds import CERTIFICATES
from fanlight.compliance.certificate_queries import IS_ACTIVE, build_status_filter
from fanlight.compliance.models import MoveInRecord
from fanlight.compliance.move_in_queries import (
    DEPOSIT_DEADLINE,
    IS_DEPOSIT_HELD,
    IS_DEPOSIT_INCOMPLETE,
    IS_OPEN,
    IS_SAFETY_INCOMPLETE,
    build_recent_setup_filter,
    join_move_in_tables,
)
from fanlight.core.access import Actor
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.properties.models import EpcRating, Property
from fanlight.properties.permissions import build_property_filter
from fanlight.properties.rules import CertificateStatus
from fanlight.tenancies.models import Tenancy, TenancyStatus

MOVE_IN_LEAD_TIME = timedelta(days=14)
FOLLOW_UP_LEAD_TIME = timedelta(days=30)
UNLETTABLE_EPC_RATINGS = (EpcRating.F, EpcRating.G)

CREATED_DATE = cast(Property.created_at, Date)
IS_CURRENT = Tenancy.status.in_([TenancyStatus.AWAITING_SIGNATURE, TenancyStatus.ACTIVE])


@register_task_query
def select_certificate_tasks(actor: Actor, today: date) -> list[Select[Any]]:
    def select_visible_tasks(
        kind: str, priority: TaskPriority, due_date: SQLColumnExpression[Any]
    ) -> Select[Any]:
        return select_tasks(
            kind, priority, ref_id=Property.id, property_id=Property.id, due_date=due_date
        ).where(build_property_filter(actor), IS_ACTIVE)

    statements = [
        select_visible_tasks("epcRatingTooLow", TaskPriority.OVERDUE, CREATED_DATE).where(
            Property.epc_rating.in_(UNLETTABLE_EPC_RATINGS)
        )
    ]
    for kind, definition in CERTIFICATES.items():
        statements += [
            select_visible_tasks(
                f"{kind}Expired", TaskPriority.OVERDUE, definition.expiry_column
            ).where(build_status_filter(definition, CertificateStatus.EXPIRED, today)),
            select_visible_tasks(
                f"{kind}DueSoon", TaskPriority.DUE_SOON, definition.expiry_column
            ).where(build_status_filter(definition, CertificateStatus.DUE_SOON, today)),
            select_visible_tasks(f"{kind}Missing", TaskPriority.WAITING, CREATED_DATE).where(
                build_status_filter(definition, CertificateStatus.MISSING, today)
            ),
        ]
    return statements


@register_task_query
def select_move_in_tasks(actor: Actor, today: date) -> list[Select[Any]]:
    def select_by_priority(
        kind: str | SQLColumnExpression[str], due_date: SQLColumnExpression[Any]
    ) -> list[Select[Any]]:
        date_filters = {
            TaskPriority.OVERDUE: due_date < today,
            TaskPriority.DUE_SOON: due_date >= today,
        }
        return [
            join_move_in_tables(
                select_tasks(
                    kind, priority, ref_id=Tenancy.id, property_id=Property.id, due_date=due_date
                )
            ).where(build_property_filter(actor), date_filter)
            for priority, date_filter in date_filters.items()
        ]

    duties = select_incomplete_duties(today).lateral()
    duty_tasks = [
        statement.join_from(Tenancy, duties, true()).where(Tenancy.is_move_in_open)
        for statement in select_by_priority(duties.c.kind, duties.c.due_date)
    ]
    follow_up_date = MoveInRecord.right_to_rent_follow_up_date
    follow_up_tasks = [
        statement.where(IS_CURRENT, follow_up_date <= today + FOLLOW_UP_LEAD_TIME)
        for statement in select_by_priority("rightToRentFollowUp", follow_up_date)
    ]
    return duty_tasks + follow_up_tasks


def select_incomplete_duties(today: date) -> CompoundSelect[Any]:
    """Select a kind and a due date per incomplete group of the enclosing statement's tenancy."""

    def select_group(kind: str, due_date: SQLColumnExpression[Any]) -> Select[Any]:
        statement: Select[Any] = select(
            literal(kind, Text).label("kind"), due_date.label("due_date")
        )
        return statement.correlate(Tenancy, Property, MoveInRecord)

    is_moving_in = and_(
        IS_CURRENT,
        Tenancy.start_date <= today + MOVE_IN_LEAD_TIME,
        build_recent_setup_filter(today),
    )
    return union_all(
        select_group("moveInIncomplete", Tenancy.start_date).where(
            is_moving_in, IS_SAFETY_INCOMPLETE
        ),
        select_group(
            "depositUnprotected", func.coalesce(DEPOSIT_DEADLINE, Tenancy.start_date)
        ).where(is_moving_in | (IS_OPEN & IS_DEPOSIT_HELD), IS_DEPOSIT_INCOMPLETE),
    )
