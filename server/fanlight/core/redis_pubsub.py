"""Socket.IO fan-out between processes over Redis."""

import logging
import time
from collections.abc import Iterator

from redis import Redis, RedisError
from socketio import RedisManager

from fanlight.core.postgres_pubsub import CONNECT_TIMEOUT_SECONDS, RESYNC_EVENT

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 30


class ResyncingRedisManager(RedisManager):  # type: ignore[misc]
    """Signals this process's clients to refetch whenever its subscription has been renewed."""

    def __init__(self, redis_url: str) -> None:
        timeouts = {
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": CONNECT_TIMEOUT_SECONDS,
            "health_check_interval": HEALTH_CHECK_INTERVAL_SECONDS,
        }
        super().__init__(redis_url, redis_options=timeouts)

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                yield from self._receive_payloads()
            except RedisError as error:
                logger.warning("Listener disconnected: %s", error)
                time.sleep(RETRY_DELAY_SECONDS)

    def _receive_payloads(self) -> Iterator[bytes]:
        with Redis.from_url(self.redis_url, **self.redis_options).pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                message = subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "message":
                    yield message["data"]
                elif message and message["type"] == "subscribe":
                    # Redis does not store what was published before the subscription took effect.
                    self.emit(RESYNC_EVENT, {}, namespace="/", ignore_queue=True)
