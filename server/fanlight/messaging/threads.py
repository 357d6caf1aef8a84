"""Creates the thread of each property, tenancy and order."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, event, literal, null, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, UOWTransaction

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.deferred_writes import defer_insert
from fanlight.messaging.models import Thread, ThreadContextType
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy

THREAD_COLUMN_NAMES = (
    "id",
    "context_type",
    "property_id",
    "tenancy_id",
    "created_at",
    "last_activity_at",
)


def create_missing_threads(property_ids: Collection[UUID]) -> None:
    """Create the threads of `property_ids` and of their tenancies.

    A flush calls this by itself. A bulk INSERT bypasses the flush, so its caller must.
    """
    id_array = literal(list(property_ids), ARRAY(Uuid))
    property_threads = select(
        Property.id,
        literal(ThreadContextType.PROPERTY.value),
        Property.id,
        null(),
        Property.created_at,
        Property.created_at,
    ).where(Property.id == any_(id_array))
    tenancy_threads = select(
        Tenancy.id,
        literal(ThreadContextType.TENANCY.value),
        Tenancy.property_id,
        Tenancy.id,
        Tenancy.created_at,
        Tenancy.created_at,
    ).where(Tenancy.property_id == any_(id_array))
    statement = insert(Thread).from_select(
        THREAD_COLUMN_NAMES, union_all(property_threads, tenancy_threads)
    )
    db.session.connection().execute(statement.on_conflict_do_nothing())


@event.listens_for(db.session, "after_flush")
def create_threads_of_new_records(session: Session, _flush_context: UOWTransaction) -> None:
    """`properties` and `tenancies` are in a lower layer, so they cannot call this package."""
    property_ids = {record.id for record in session.new if isinstance(record, Property)}
    property_ids |= {record.property_id for record in session.new if isinstance(record, Tenancy)}
    if property_ids:
        create_missing_threads(property_ids)


def create_order_thread(
    order_id: UUID, *, property_id: UUID, supplier_id: UUID, subject: str
) -> None:
    defer_insert(
        Thread(
            id=order_id,
            context_type=ThreadContextType.ORDER,
            property_id=property_id,
            supplier_id=supplier_id,
            subject=subject,
            message_count=0,
            last_activity_at=get_now(),
        )
    )
