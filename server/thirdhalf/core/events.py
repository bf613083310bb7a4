"""Socket.IO room names and event publishing, for API and worker processes."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.core.database import run_after_commit
from thirdhalf.core.runtime import get_runtime
from thirdhalf.core.schemas import Schema


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_login_room(login_id: UUID) -> str:
    return f"login:{login_id}"


def get_member_room(room_type: str, resource_id: UUID, user_id: UUID) -> str:
    """Return one member's partition of a resource's room.

    Publishers address the partitions of the current members, so a former member's open socket
    receives nothing, whichever process holds it.
    """
    return f"{room_type}:{resource_id}:{user_id}"


def emit_event(*, name: str, payload: Schema, rooms: list[str]) -> None:
    """Publish the event now, or raise `RedisError`."""
    # An empty room list must not reach the publisher, which can treat it as a broadcast.
    if rooms:
        get_runtime().event_publisher.emit(name, payload.model_dump(mode="json"), room=rooms)


def publish_event(db: Session, *, name: str, payload: Schema, rooms: Iterable[str]) -> None:
    """Emit the event once the transaction of `db` has committed."""
    operation = partial(emit_event, name=name, payload=payload, rooms=list(rooms))
    run_after_commit(db, lambda: get_runtime().redis_backlog.submit_operation(operation))


def disconnect_room(db: Session, *, room: str) -> None:
    """Disconnect the sockets in `room`, in every process, once the transaction has committed."""
    operation = partial(get_runtime().event_publisher.close_room, room)
    run_after_commit(db, lambda: get_runtime().redis_backlog.submit_operation(operation))
