"""Socket.IO events. They go to per-user rooms after the commit, and carry ids only."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from contextvars import ContextVar
from functools import partial
from typing import Any
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched
from socketio import PubSubManager

from fanlight.core.config import Config
from fanlight.core.database import build_database_url, call_after_commit
from fanlight.core.postgres_pubsub import PostgresManager
from fanlight.core.redis_pubsub import ResyncingRedisManager

# PostgreSQL limits a notification to 8,000 bytes, and each message lists its rooms.
ROOMS_PER_MESSAGE = 100

socketio = SocketIO()
# While `run_commands` runs, the messages that the current thread or greenlet has yet to publish.
message_buffer: ContextVar[list[dict[str, Any]] | None] = ContextVar("message_buffer", default=None)


class DisconnectingManager(PubSubManager):  # type: ignore[misc]
    """Closing a room disconnects its sockets, in every process."""

    def _handle_close_room(self, message: dict[str, Any]) -> None:
        namespace = message["namespace"]
        for socket_id, _ in list(self.get_participants(namespace, message["room"])):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class PostgresClientManager(DisconnectingManager, PostgresManager):
    def _publish(self, data: dict[str, Any]) -> None:
        messages = message_buffer.get()
        if messages is None:
            super()._publish(data)
        else:
            messages.append(data)


class RedisClientManager(DisconnectingManager, ResyncingRedisManager):
    pass


def init_realtime(app: Flask, config: Config) -> None:
    client_manager = (
        RedisClientManager(config.redis_url)
        if config.redis_url
        else PostgresClientManager(build_database_url(config.database_url, "postgresql"))
    )
    socketio.init_app(
        app,
        client_manager=client_manager,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        transports=["websocket"],
        # A socket is authenticated by its token and never by a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def run_commands(commands: Sequence[Callable[[], object]]) -> None:
    """Call each Socket.IO command. On PostgreSQL, one statement publishes all of them."""
    messages: list[dict[str, Any]] = []
    token = message_buffer.set(messages)
    try:
        for command in commands:
            command()
    finally:
        message_buffer.reset(token)
        if messages:
            socketio.server.manager.publish_messages(messages)


def emit_after_commit(user_ids: Iterable[UUID], event: str, ids: Mapping[str, UUID]) -> None:
    payload = {name: str(value) for name, value in ids.items()}
    rooms = [get_user_room(user_id) for user_id in set(user_ids)]
    for index in range(0, len(rooms), ROOMS_PER_MESSAGE):
        batch = rooms[index : index + ROOMS_PER_MESSAGE]
        call_after_commit(run_commands, partial(socketio.emit, event, payload, to=batch))


def disconnect_after_commit(user_id: UUID) -> None:
    """Disconnect the user's sockets. Those whose session is still valid connect again."""
    call_after_commit(run_commands, partial(socketio.close_room, get_user_room(user_id)))
