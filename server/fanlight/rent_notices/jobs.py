from uuid import UUID

from sqlalchemy import or_, select

from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.core.periodic import register_periodic_task
from fanlight.rent_notices.form import ServiceMethod
from fanlight.rent_notices.models import RentChange, RentNotice
from fanlight.rent_notices.permissions import lock_notice
from fanlight.rent_notices.services.lifecycle import apply_notice_if_due
from fanlight.rent_notices.services.rent_changes import apply_local_change_if_due
from fanlight.rent_notices.services.serving import SEND_EMAIL_JOB, email_notice, mark_not_served
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.services.lifecycle import lock_tenancy


@register_job(SEND_EMAIL_JOB)
def send_notice_email(notice_id: UUID, position: int) -> None:
    notice = lock_notice(notice_id)
    email_notice(notice, notice.recipients[position])


@register_periodic_task()
def close_undelivered_notices() -> None:
    """Mark as not served each notice whose emails were not all sent by midnight in London."""
    notice_ids = select(RentNotice.id).where(
        RentNotice.closed_at.is_(None),
        RentNotice.service_method == ServiceMethod.EMAIL,
        RentNotice.emailed_at.is_(None),
        RentNotice.served_date < get_today(),
    )
    for notice_id in db.session.scalars(notice_ids.order_by(RentNotice.tenancy_id)).all():
        notice = lock_notice(notice_id)
        if notice.is_awaiting_email:
            mark_not_served(notice)


@register_periodic_task()
def apply_due_notices() -> None:
    notice_ids = (
        select(RentNotice.id)
        .join(Tenancy)
        .where(
            RentNotice.closed_at.is_(None),
            or_(
                RentNotice.new_rent_start_date <= get_today(), Tenancy.status == TenancyStatus.ENDED
            ),
        )
        .order_by(RentNotice.tenancy_id)
    )
    for notice_id in db.session.scalars(notice_ids).all():
        apply_notice_if_due(lock_notice(notice_id))


@register_periodic_task()
def apply_due_local_changes() -> None:
    tenancy_ids = select(RentChange.tenancy_id).where(
        RentChange.applied_at.is_(None), RentChange.start_date <= get_today()
    )
    for tenancy_id in db.session.scalars(tenancy_ids.order_by(RentChange.tenancy_id)).all():
        apply_local_change_if_due(lock_tenancy(tenancy_id))
