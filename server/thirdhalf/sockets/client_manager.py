"""Delivers the events on the Redis channel to the sockets of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator

import socketio
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

HEARTBEAT_INTERVAL_SECONDS = 5
RESUBSCRIBE_INTERVAL_SECONDS = 1
SUBSCRIPTION_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


async def read_messages(subscription: PubSub) -> AsyncIterator[bytes]:
    """Yield the published messages. Raise `RedisError` if Redis stops answering."""
    while True:
        message = await subscription.get_message(timeout=HEARTBEAT_INTERVAL_SECONDS)
        if message is None:
            await subscription.ping()
            message = await subscription.get_message(timeout=HEARTBEAT_INTERVAL_SECONDS)
        if message is None:
            raise RedisError(f"no reply to PING within {HEARTBEAT_INTERVAL_SECONDS} s")
        if message["type"] == "message":
            yield message["data"]


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    """Closing a room disconnects its sockets.

    `close_room` is the only operation by which a write-only manager, which knows no socket ids, can
    act on the sockets of other processes. It is ordered with the events on the same channel.
    """

    async def close_room(self, room: str, namespace: str) -> None:
        await self.disconnect_sockets(room=room, namespace=namespace)

    async def disconnect_sockets(self, *, room: str | None = None, namespace: str = "/") -> None:
        """Disconnect this process's sockets in `room`, by default all of them."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class ClientManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc]
    """Keeps sockets connected only while the process is subscribed to the channel.

    Redis stores no message for an absent subscriber. A socket that outlived the subscription would
    miss events, or the revocation of its token, without noticing.
    """

    def __init__(self, *, redis_url: str, channel: str) -> None:
        super().__init__(redis_url, channel=channel)
        self.subscribed = asyncio.Event()

    async def wait_for_subscription(self) -> None:
        """Raise `TimeoutError` if Redis is unavailable."""
        async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
            await self.subscribed.wait()

    async def _listen(self) -> AsyncIterator[bytes]:
        while True:
            try:
                async with Redis.from_url(self.redis_url) as redis, redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    self.subscribed.set()
                    async for message in read_messages(subscription):
                        yield message
            except (RedisError, OSError) as error:
                logger.warning("Redis subscription failed with %s", type(error).__name__)
            self.subscribed.clear()
            # Sleeping first includes the sockets whose handshake was under way.
            await asyncio.sleep(RESUBSCRIBE_INTERVAL_SECONDS)
            await self.disconnect_sockets()
