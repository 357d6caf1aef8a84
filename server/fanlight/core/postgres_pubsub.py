"""Socket.IO fan-out between processes over PostgreSQL's LISTEN and NOTIFY."""

import json
import logging
import threading
import time
from collections.abc import Iterator
from typing import Any

import psycopg
from socketio import PubSubManager

logger = logging.getLogger(__name__)

CHANNEL = "socketio"
APPLICATION_NAME = "fanlight-pubsub"
RESYNC_EVENT = "sync.required"
CONNECT_TIMEOUT_SECONDS = 3
KEEPALIVE_IDLE_SECONDS = 30
INITIAL_RETRY_DELAY_SECONDS = 0.1
MAX_RETRY_DELAY_SECONDS = 5.0


class PostgresManager(PubSubManager):  # type: ignore[misc]
    """Relay Socket.IO commands to every process that shares `database_url`.

    A NOTIFY payload must be shorter than 8,000 bytes, so events carry ids only. With
    `write_only`, the manager publishes and does not listen, which suits the worker.
    """

    name = "postgres"

    def __init__(self, database_url: str, write_only: bool = False) -> None:
        super().__init__(channel=CHANNEL, write_only=write_only)
        self._database_url = database_url
        self._publisher: psycopg.Connection[Any] | None = None
        self._publisher_lock = threading.Lock()

    def _open_connection(self) -> psycopg.Connection[Any]:
        return psycopg.connect(
            self._database_url,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        )

    def _send_payload(self, payload: str) -> None:
        with self._publisher_lock:
            if self._publisher is None or self._publisher.closed:
                self._publisher = self._open_connection()
            self._publisher.execute("SELECT pg_notify(%s, %s)", (CHANNEL, payload))

    def _publish(self, data: dict[str, Any]) -> None:
        """Publish `data`. A failure is logged, since the caller has already committed."""
        payload = json.dumps(data)
        try:
            try:
                self._send_payload(payload)
            except psycopg.OperationalError:
                # A connection broken by a database restart reports it only on its next use.
                self._send_payload(payload)
        except psycopg.OperationalError:
            logger.exception("Could not publish method=%s on channel=%s", data["method"], CHANNEL)

    def _listen(self) -> Iterator[str]:
        """Yield each payload on the channel, and reconnect with exponential backoff."""
        retry_delay_seconds = INITIAL_RETRY_DELAY_SECONDS
        while True:
            try:
                with self._open_connection() as connection:
                    connection.execute(f"LISTEN {CHANNEL}")
                    retry_delay_seconds = INITIAL_RETRY_DELAY_SECONDS
                    # PostgreSQL does not store what was published before LISTEN took effect.
                    self.emit(RESYNC_EVENT, {}, namespace="/", ignore_queue=True)
                    for notification in connection.notifies():
                        yield notification.payload
            except psycopg.OperationalError as error:
                logger.warning(
                    "Listener disconnected; retry_delay_seconds=%s: %s", retry_delay_seconds, error
                )
                time.sleep(retry_delay_seconds)
                retry_delay_seconds = min(retry_delay_seconds * 2, MAX_RETRY_DELAY_SECONDS)
