"""Celery's PostgreSQL transport, changed to survive a restart of the database."""

import json
from contextlib import closing
from typing import Any

from kombu.transport.sqlalchemy import Channel, Transport
from sqlalchemy import insert, select
from sqlalchemy.exc import SQLAlchemyError


class PostgresChannel(Channel):
    """Closes its session after each use, since a failed transaction refuses every later query."""

    # A lost message is published again from its job row.
    do_restore = False

    def queue_declare(self, *arguments: Any, **options: Any) -> Any:
        with closing(self.session):
            return super().queue_declare(*arguments, **options)

    def basic_publish(self, *arguments: Any, **options: Any) -> Any:
        with closing(self.session):
            return super().basic_publish(*arguments, **options)

    def _put(self, queue: str, payload: Any, **_options: Any) -> None:  # type: ignore[override]
        """Insert the message without first reading the queue, which the producer has declared."""
        queue_id = select(self.queue_cls.id).filter_by(name=queue).scalar_subquery()
        values = {"queue_id": queue_id, "payload": json.dumps(payload)}
        self.session.execute(insert(self.message_cls).values(values))
        self.session.commit()


class PostgresTransport(Transport):
    Channel = PostgresChannel
    connection_errors = (SQLAlchemyError,)  # type: ignore[assignment]
    # The transport passes its options to `create_engine`, which rejects `polling_interval`.
    polling_interval = 0.05

    def establish_connection(self) -> Any:
        """Fail while the database is down, so that the worker reconnects with backoff."""
        channel: Any = self.create_channel(self)  # type: ignore[arg-type]
        with channel, closing(channel.session):
            channel.session.execute(select(1))
        return super().establish_connection()
