"""Socket.IO fan-out between processes over PostgreSQL's LISTEN and NOTIFY."""

import json
import logging
import threading
from collections.abc import Iterator, Sequence
from typing import Any

import psycopg
from socketio import PubSubManager
from sqlalchemy import create_engine, text
from sqlalchemy.exc import OperationalError

logger = logging.getLogger(__name__)

CHANNEL = "socketio"
APPLICATION_NAME = "fanlight-pubsub"
RESYNC_EVENT = "sync.required"
CONNECT_TIMEOUT_SECONDS = 3
KEEPALIVE_IDLE_SECONDS = 30
INITIAL_RETRY_DELAY_SECONDS = 0.1
MAX_RETRY_DELAY_SECONDS = 5.0
POLL_TIMEOUT_SECONDS = 1
NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))")


class PostgresManager(PubSubManager):  # type: ignore[misc]
    """Relay Socket.IO commands to every process that shares `database_url`.

    A NOTIFY payload must be shorter than 8,000 bytes, so events carry ids only. With
    `write_only`, the manager publishes and does not listen, which suits the worker.
    """

    name = "postgres"

    def __init__(self, database_url: str, write_only: bool = False) -> None:
        super().__init__(channel=CHANNEL, write_only=write_only)
        self._database_url = database_url
        self._stop_event = threading.Event()
        self.thread: threading.Thread | None = None
        self._publisher = create_engine(
            "postgresql+psycopg://",
            creator=self._open_connection,
            isolation_level="AUTOCOMMIT",
            pool_size=1,
            max_overflow=0,
            hide_parameters=True,
        )

    def _open_connection(self) -> psycopg.Connection[Any]:
        return psycopg.connect(
            self._database_url,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        )

    def _send_payloads(self, payloads: list[str]) -> None:
        with self._publisher.connect() as connection:
            connection.execute(NOTIFY_STATEMENT, {"channel": CHANNEL, "payloads": payloads})

    def _publish(self, data: dict[str, Any]) -> None:
        self.publish_messages([data])

    def publish_messages(self, messages: Sequence[dict[str, Any]]) -> None:
        """Publish `messages` in one statement. A failure is logged: the caller has committed."""
        payloads = [json.dumps(message) for message in messages]
        try:
            try:
                self._send_payloads(payloads)
            except OperationalError:
                # A connection broken by a database restart reports it only on its next use.
                self._send_payloads(payloads)
        except OperationalError:
            logger.exception("Could not publish %d messages on channel=%s", len(payloads), CHANNEL)

    def stop_listener(self) -> None:
        """End the listening thread, which the first socket starts, and close its connection."""
        self._stop_event.set()
        if self.thread is not None:
            self.thread.join()

    def _listen(self) -> Iterator[str]:
        """Yield each payload on the channel, and reconnect with exponential backoff."""
        retry_delay_seconds = INITIAL_RETRY_DELAY_SECONDS
        while not self._stop_event.is_set():
            try:
                with self._open_connection() as connection:
                    connection.execute(f"LISTEN {CHANNEL}")
                    retry_delay_seconds = INITIAL_RETRY_DELAY_SECONDS
                    # PostgreSQL does not store what was published before LISTEN took effect.
                    self.emit(RESYNC_EVENT, {}, namespace="/", ignore_queue=True)
                    while not self._stop_event.is_set():
                        for notification in connection.notifies(timeout=POLL_TIMEOUT_SECONDS):
                            yield notification.payload
            except psycopg.OperationalError as error:
                logger.warning(
                    "Listener disconnected; retry_delay_seconds=%s: %s", retry_delay_seconds, error
                )
                self._stop_event.wait(retry_delay_seconds)
                retry_delay_seconds = min(retry_delay_seconds * 2, MAX_RETRY_DELAY_SECONDS)
