"""The SQLAlchemy session, the model base class and the transaction boundary."""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from psycopg import ClientCursor
from sqlalchemy import (
    DateTime,
    Engine,
    Enum,
    MetaData,
    ScalarSelect,
    Select,
    Text,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from fanlight.core.clock import get_now

logger = logging.getLogger(__name__)

ItemT = TypeVar("ItemT")
JsonObject = dict[str, Any]


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=get_enum_values),
    }


class Record(Base):
    """A table whose rows have a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


@event.listens_for(Engine, "do_execute")
def execute_with_custom_plan(cursor: Any, statement: str, parameters: Any, context: Any) -> bool:
    """Avoid a prepared statement's generic plan, which suits a portfolio of average size only.

    The execution option `is_unprepared` plans every execution for its parameters. `is_inlined` has
    psycopg quote them into the text, so that a plan is reused for the same parameters only.
    """
    options = {} if context is None else context.execution_options
    if options.get("is_inlined"):
        cursor.execute(ClientCursor(cursor.connection).mogrify(statement, parameters))
    elif options.get("is_unprepared"):
        cursor.execute(statement, parameters, prepare=False)
    else:
        return False
    return True


def build_database_url(database_url: str, scheme: str = "postgresql+psycopg") -> str:
    """Return `database_url` with its scheme replaced by `scheme`."""
    return make_url(database_url).set(drivername=scheme).render_as_string(hide_password=False)


def count_rows(statement: Select[Any]) -> ScalarSelect[int]:
    """Return the subquery that counts the rows of `statement`."""
    return select(func.count()).select_from(statement.subquery()).scalar_subquery()


def acquire_transaction_lock(key: str) -> None:
    """Block until no other transaction holds the advisory lock `key`, and hold it until commit."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def call_after_commit(callback: Callable[[list[ItemT]], object], item: ItemT) -> None:
    """After the commit, call `callback` once with every `item` that the transaction gave it."""
    items_by_callback = db.session.info.setdefault("commit_callbacks", {})
    items_by_callback.setdefault(callback, []).append(item)


def commit_transaction() -> None:
    items_by_callback = db.session.info.pop("commit_callbacks", {})
    db.session.commit()
    for callback, items in items_by_callback.items():
        try:
            callback(items)
        except Exception:
            # The write is durable, so the caller must still see success. Jobs are republished
            # from their rows, and clients refetch when their socket reconnects.
            logger.exception("Commit callback failed")


def rollback_transaction() -> None:
    db.session.info.pop("commit_callbacks", None)
    db.session.rollback()
