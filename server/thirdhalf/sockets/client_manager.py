"""A Socket.IO client manager for which closing a room disconnects its sockets.

`close_room` is the only operation by which a write-only manager, which knows no socket ids, can
act on the sockets of other processes. It is ordered with the events on the same channel.
"""

import socketio


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class ClientManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc]
    """`AsyncRedisManager` relays each operation to `DisconnectingManager` in every process."""
