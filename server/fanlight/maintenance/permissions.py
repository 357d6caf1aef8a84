"""A request is visible to its property's managers and to the tenancies that it is shared with."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, select
from sqlalchemy.orm import aliased, joinedload

from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.errors import ForbiddenError
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.maintenance.models import MaintenanceRequest, MaintenanceShare
from fanlight.properties.models import Property
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.models import Tenancy, TenancyStatus, TenancyTenant
from fanlight.tenancies.permissions import build_tenant_filter
from fanlight.tenancies.sharing import CLOSED_STATUSES


def build_current_tenancy_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition on `Tenancy` that it is `actor`'s own and has not ended."""
    return and_(build_tenant_filter(actor, Tenancy.id), Tenancy.status.not_in(CLOSED_STATUSES))


def select_residents(column: SQLColumnExpression[UUID]) -> Select[tuple[UUID]]:
    """Select `column` of each `TenancyTenant` whose tenancy, or its successor, has not ended.

    A sharer who stays keeps their contact, and so keeps following the repairs of the old tenancy.
    """
    current_tenant = aliased(TenancyTenant)
    current_tenancy = (
        select(current_tenant.tenancy_id)
        .join(Tenancy, Tenancy.id == current_tenant.tenancy_id)
        .where(current_tenant.contact_id == TenancyTenant.contact_id)
        .where(Tenancy.status.not_in(CLOSED_STATUSES))
        .correlate(TenancyTenant)
    )
    return select(column).select_from(TenancyTenant).where(current_tenancy.exists())


def build_repair_filter(actor: Actor, *, is_write: bool = False) -> ColumnElement[bool]:
    """Return the condition that `actor` may read the request. A former tenant may not write."""
    if actor.is_manager:
        return build_manager_filter(actor, MaintenanceRequest.property_id)
    shares = select(MaintenanceShare.request_id).where(
        build_tenant_filter(actor, MaintenanceShare.tenancy_id)
    )
    if is_write:
        tenancy_ids = select_residents(TenancyTenant.tenancy_id).where(
            TenancyTenant.contact_id.in_(actor.contact_ids)
        )
        shares = shares.where(MaintenanceShare.tenancy_id.in_(tenancy_ids))
    return MaintenanceRequest.id.in_(shares.correlate(None))


def get_visible_repair(
    actor: Actor, request_id: UUID, *, is_write: bool = False
) -> MaintenanceRequest:
    """Return the request with its `property` loaded. With `is_write`, its row is locked."""
    return get_visible_record(
        MaintenanceRequest,
        request_id,
        build_repair_filter(actor, is_write=is_write),
        lock=is_write,
        options=[joinedload(MaintenanceRequest.property, innerjoin=True)],
    )


def get_reporter_tenancy(actor: Actor, property_id: UUID, tenancy_id: UUID | None) -> Tenancy:
    """Return the tenant `actor`'s current tenancy at `property_id`, an active one by preference."""
    statement = (
        select(Tenancy)
        .options(joinedload(Tenancy.property, innerjoin=True).joinedload(Property.landlord))
        .where(Tenancy.property_id == property_id, build_current_tenancy_filter(actor))
        .order_by(Tenancy.status != TenancyStatus.ACTIVE, Tenancy.start_date)
    )
    if tenancy_id is not None:
        statement = statement.where(Tenancy.id == tenancy_id)
    own_tenancy = db.session.scalar(statement)
    if own_tenancy is None:
        message = f"The caller has no current tenancy {tenancy_id} at property {property_id}"
        raise ForbiddenError("noCurrentTenancy", message)
    return own_tenancy


@register_file_policy(RecordType.MAINTENANCE_REQUEST)
def can_read_repair_photo(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(MaintenanceRequest, attachment.record_id, build_repair_filter(actor))
