from sqlalchemy import select

from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.periodic import register_periodic_task
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.services.lifecycle import (
    end_tenancy_if_due,
    lock_tenancy,
    start_tenancy_if_due,
)


@register_periodic_task()
def end_and_start_due_tenancies() -> None:
    """Apply both in one transaction, so that a home never has two active lets, or none between."""
    today = get_today()
    ending_ids = select(Tenancy.id).where(
        Tenancy.status == TenancyStatus.ACTIVE, Tenancy.end_date < today
    )
    starting_ids = select(Tenancy.id).where(
        Tenancy.status == TenancyStatus.AWAITING_SIGNATURE,
        Tenancy.signed_at.is_not(None),
        Tenancy.start_date <= today,
    )
    for tenancy_id in db.session.scalars(ending_ids).all():
        end_tenancy_if_due(lock_tenancy(tenancy_id))
    for tenancy_id in db.session.scalars(starting_ids).all():
        start_tenancy_if_due(lock_tenancy(tenancy_id))
