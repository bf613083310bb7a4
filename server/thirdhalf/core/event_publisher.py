import json
from typing import Any

import socketio
from redis import Redis

REDIS_TIMEOUT_SECONDS = 1


class EventPublisher(socketio.PubSubManager):  # type: ignore[misc]
    """A write-only Socket.IO manager that raises `RedisError`, which `RedisManager` only logs."""

    def __init__(self, *, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel, write_only=True)
        self.redis = Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )

    def _publish(self, data: dict[str, Any]) -> None:
        self.redis.publish(self.channel, json.dumps(data))
