"""Authorisation of the rooms that a client asks to join."""

from typing import Literal
from uuid import UUID

from thirdhalf.conversations.access import get_conversation_member
from thirdhalf.core.database import open_transaction
from thirdhalf.core.schemas import Schema
from thirdhalf.sessions.access import get_member_revision


class RoomRequest(Schema):
    type: Literal["session", "conversation"]
    id: UUID


def authorise_room(*, room: RoomRequest, user_id: UUID) -> dict[str, int]:
    """Return the acknowledgement of a join, or raise a `DomainError` for a non-member.

    The revision tells the client whether the session changed before the join took effect.
    """
    with open_transaction() as db:
        if room.type == "session":
            return {"revision": get_member_revision(db, session_id=room.id, user_id=user_id)}
        get_conversation_member(db, conversation_id=room.id, user_id=user_id)
        return {}
