"""The append-only event log behind timelines, tenancy history and evidence packs."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from marshmallow import fields
from sqlalchemy import ColumnElement, Index, Row, Select, column, select, table
from sqlalchemy.orm import Mapped

from fanlight.core.access import Actor
from fanlight.core.database import Record, db
from fanlight.core.deferred_writes import defer_insert
from fanlight.core.records import RecordType, get_column_values
from fanlight.core.schemas import Choice, RecordSchema

USERS = table("users", column("id"), column("name"))


class AuditEvent(Record):
    """A database trigger refuses UPDATE and DELETE, so no column has a foreign key."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "record_id", "created_at"),
        Index(None, "tenancy_id", "created_at"),
        Index(None, "property_id", "created_at"),
    )

    actor_user_id: Mapped[UUID | None]
    type: Mapped[str]
    summary: Mapped[str]
    record_type: Mapped[RecordType]
    record_id: Mapped[UUID]
    property_id: Mapped[UUID | None]
    tenancy_id: Mapped[UUID | None]
    is_internal: Mapped[bool]


class AuditEventSchema(RecordSchema):
    type = fields.String(required=True)
    summary = fields.String(required=True)
    record_type = Choice(RecordType, required=True)
    record_id = fields.UUID(required=True)
    actor_name = fields.String(required=True, allow_none=True)


def record_event(
    actor: Actor | None,
    record_type: RecordType,
    record_id: UUID,
    event_type: str,
    summary: str,
    *,
    property_id: UUID | None = None,
    tenancy_id: UUID | None = None,
    is_internal: bool = False,
) -> AuditEvent:
    """Append an event. `actor` is None for a change that the system made.

    `summary` is shown to users. It can never be erased, so it must hold no person's name,
    contact details or free text. An event with `is_internal` is never shown to tenants.
    """
    return defer_insert(
        AuditEvent(
            actor_user_id=actor.user_id if actor else None,
            type=event_type,
            summary=summary,
            record_type=record_type,
            record_id=record_id,
            property_id=property_id,
            tenancy_id=tenancy_id,
            is_internal=is_internal,
        )
    )


def build_timeline_entry(event: AuditEvent, actor: Actor) -> dict[str, Any]:
    """Return the `event` that `actor` has just caused, for `AuditEventSchema`."""
    return {**get_column_values(event), "actor_name": actor.name}


def select_events(*conditions: ColumnElement[bool]) -> Select[Any]:
    """Select the events that satisfy `conditions`, as rows for `AuditEventSchema`."""
    return (
        select(*AuditEvent.__table__.columns, USERS.c.name.label("actor_name"))
        .outerjoin(USERS, USERS.c.id == AuditEvent.actor_user_id)
        .where(*conditions)
    )


def get_timeline(record_id: UUID, actor: Actor) -> Sequence[Row[Any]]:
    """Return the events of one record that `actor` may see, oldest first."""
    statement = select_events(AuditEvent.record_id == record_id).order_by(AuditEvent.created_at)
    if not actor.is_manager:
        statement = statement.where(~AuditEvent.is_internal)
    return db.session.execute(statement).all()
