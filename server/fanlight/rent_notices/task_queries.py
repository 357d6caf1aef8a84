from datetime import date, timedelta
from typing import Any

from dateutil.relativedelta import relativedelta
from sqlalchemy import Date, Select, SQLColumnExpression, and_, cast, func, or_, select
from sqlalchemy.orm import aliased

from fanlight.core.access import Actor
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.properties.models import Nation, Property
from fanlight.properties.permissions import build_property_filter
from fanlight.rent_notices.form import ServiceMethod
from fanlight.rent_notices.models import INTERVAL_START_DATE, RentNotice, RentNoticeStatus
from fanlight.rent_notices.permissions import build_notice_filter
from fanlight.rent_notices.rules import MINIMUM_INTERVAL, MINIMUM_NOTICE
from fanlight.tenancies.models import RentPeriod, Tenancy, TenancyStatus
from fanlight.tenancies.rules import ASSURED_MAX_ANNUAL_RENT_PENCE, calculate_annual_rent

NOT_SERVED_REMINDER_PERIOD = timedelta(days=30)
# The task appears this long before the first date on which a notice could be served in time.
REVIEW_LEAD_TIME = relativedelta(months=2)


@register_task_query
def select_notice_tasks(actor: Actor, today: date) -> list[Select[Any]]:
    def select_visible_tasks(
        kind: str, priority: TaskPriority, due_date: SQLColumnExpression[Any]
    ) -> Select[Any]:
        return select_tasks(
            kind,
            priority,
            ref_id=RentNotice.id,
            property_id=RentNotice.property_id,
            due_date=due_date,
        ).where(build_notice_filter(actor))

    later_notice = aliased(RentNotice)
    later_notices = select(later_notice.id).where(
        later_notice.tenancy_id == RentNotice.tenancy_id,
        later_notice.created_at > RentNotice.created_at,
    )
    is_open = RentNotice.closed_at.is_(None)
    return [
        select_visible_tasks(
            "rentNoticeNotServed", TaskPriority.OVERDUE, RentNotice.served_date
        ).where(
            RentNotice.status == RentNoticeStatus.NOT_SERVED,
            RentNotice.served_date >= today - NOT_SERVED_REMINDER_PERIOD,
            ~later_notices.exists(),
        ),
        select_visible_tasks(
            "rentNoticeToDeliver", TaskPriority.DUE_SOON, RentNotice.served_date
        ).where(
            is_open,
            RentNotice.service_method != ServiceMethod.EMAIL,
            RentNotice.served_date >= today,
        ),
        select_visible_tasks(
            "rentNoticeChallenged", TaskPriority.WAITING, RentNotice.effective_date
        ).where(
            is_open, RentNotice.status == RentNoticeStatus.CHALLENGED, RentNotice.outcome.is_(None)
        ),
    ]


@register_task_query
def select_rent_review_tasks(actor: Actor, today: date) -> list[Select[Any]]:
    """Select the assured tenancies whose 12 months end within, or soon after, a notice period."""
    latest_start_date = today + MINIMUM_NOTICE - MINIMUM_INTERVAL
    interval = func.make_interval(MINIMUM_INTERVAL.years, MINIMUM_INTERVAL.months)
    twelve_month_date = cast(INTERVAL_START_DATE + interval, Date)
    return [
        _select_reviewable_tenancies(actor, "rentIncreaseAvailable", INTERVAL_START_DATE).where(
            latest_start_date >= INTERVAL_START_DATE
        ),
        _select_reviewable_tenancies(actor, "rentIncreaseUpcoming", twelve_month_date).where(
            latest_start_date < INTERVAL_START_DATE,
            latest_start_date + REVIEW_LEAD_TIME >= INTERVAL_START_DATE,
        ),
    ]


def _select_reviewable_tenancies(
    actor: Actor, kind: str, due_date: SQLColumnExpression[Any]
) -> Select[Any]:
    is_within_rent_limit = or_(
        *(
            and_(
                Tenancy.rent_period == period,
                Tenancy.rent_pence
                <= ASSURED_MAX_ANNUAL_RENT_PENCE // calculate_annual_rent(1, period),
            )
            for period in RentPeriod
        )
    )
    open_notices = select(RentNotice.id).filter_by(tenancy_id=Tenancy.id, closed_at=None)
    return select_tasks(
        kind,
        TaskPriority.SUGGESTION,
        ref_id=Tenancy.id,
        property_id=Tenancy.property_id,
        due_date=due_date,
    ).where(
        Property.id == Tenancy.property_id,
        build_property_filter(actor),
        Property.nation == Nation.ENGLAND,
        is_within_rent_limit,
        Tenancy.status == TenancyStatus.ACTIVE,
        Tenancy.end_date.is_(None),
        Tenancy.notice_end_date.is_(None),
        ~open_notices.exists(),
    )
