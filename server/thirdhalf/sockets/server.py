from typing import Any
from uuid import UUID

import socketio
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from thirdhalf.auth.tokens import authenticate_token
from thirdhalf.core.errors import DomainError, UnauthorizedError
from thirdhalf.core.events import get_login_room, get_member_room, get_user_room
from thirdhalf.core.runtime import get_event_channel
from thirdhalf.core.schemas import Schema
from thirdhalf.core.settings import Settings
from thirdhalf.sockets.client_manager import ClientManager
from thirdhalf.sockets.rooms import RoomRequest, authorise_room

# A client sends only its token and room ids.
MAX_PACKET_SIZE_BYTES = 4096

Acknowledgement = dict[str, Any]


class SocketCredentials(Schema):
    token: str


def create_socket_app(settings: Settings) -> socketio.ASGIApp:
    client_manager = ClientManager(
        redis_url=str(settings.redis_url), channel=get_event_channel(settings)
    )
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=client_manager,
        # Long polling would require sticky sessions across processes.
        transports=["websocket"],
        # The credential is a bearer token, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_SIZE_BYTES,
    )

    async def get_user_id(socket_id: str) -> UUID:
        user_id: UUID = (await server.get_session(socket_id))["user_id"]
        return user_id

    async def connect_socket(socket_id: str, environ: object, auth: object = None) -> None:
        try:
            credentials = SocketCredentials.model_validate(auth)
            await client_manager.wait_for_subscription()
            user = await run_in_threadpool(authenticate_token, credentials.token)
        except (ValidationError, UnauthorizedError) as error:
            raise socketio.exceptions.ConnectionRefusedError("invalid_token") from error
        except (TimeoutError, SQLAlchemyError) as error:
            # Socket.IO does not answer after any other exception, and the client would not retry.
            raise socketio.exceptions.ConnectionRefusedError("events_unavailable") from error
        await server.save_session(socket_id, {"user_id": user.id})
        await server.enter_room(socket_id, get_user_room(user.id))
        await server.enter_room(socket_id, get_login_room(user.login_id))

    async def join_room(socket_id: str, payload: object = None) -> Acknowledgement:
        try:
            room = RoomRequest.model_validate(payload)
        except ValidationError:
            return {"error": "invalid_input"}
        user_id = await get_user_id(socket_id)
        room_name = get_member_room(room.type, room.id, user_id)
        # Entering first loses no event. It leaks none: only members' partitions are addressed.
        await server.enter_room(socket_id, room_name)
        try:
            return await run_in_threadpool(authorise_room, room=room, user_id=user_id)
        except DomainError as error:
            await server.leave_room(socket_id, room_name)
            return {"error": error.code}
        except SQLAlchemyError:
            # The client joins its rooms again after reconnecting.
            await server.disconnect(socket_id, ignore_queue=True)
            return {"error": "events_unavailable"}

    async def leave_room(socket_id: str, payload: object = None) -> Acknowledgement:
        try:
            room = RoomRequest.model_validate(payload)
        except ValidationError:
            return {"error": "invalid_input"}
        user_id = await get_user_id(socket_id)
        await server.leave_room(socket_id, get_member_room(room.type, room.id, user_id))
        return {}

    server.on("connect", connect_socket)
    server.on("room:join", join_room)
    server.on("room:leave", leave_room)
    return socketio.ASGIApp(server)
