"""Who sees a memory. Memories have the audience of their session's conversation."""

from uuid import UUID

from sqlalchemy import (
    and_,
    bindparam,
    exists,
    or_,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.conversations.models import ConversationMember
from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.events import get_member_room, publish_event
from thirdhalf.memories.models import Memory
from thirdhalf.memories.schemas import MemoryEvent
from thirdhalf.users.blocks import HIDDEN_USER_IDS, VIEWER_ID, select_hidden_user_ids
from thirdhalf.users.locking import lock_against_deletion

IS_IN_AUDIENCE = and_(
    ConversationMember.conversation_id == Memory.session_id,
    or_(
        ConversationMember.sees_history,
        ConversationMember.joined_at <= Memory.created_at,
        # An author who left and rejoined must still be able to delete the memory.
        ConversationMember.user_id == Memory.author_id,
    ),
)
IS_VISIBLE_MEMORY = and_(
    exists().where(ConversationMember.user_id == VIEWER_ID, IS_IN_AUDIENCE),
    Memory.author_id.not_in(HIDDEN_USER_IDS),
)
SELECT_VISIBLE_MEMORY = select(Memory).where(Memory.id == bindparam("memory_id"), IS_VISIBLE_MEMORY)


class MemoryNotFoundError(NotFoundError):
    def __init__(self, memory_id: UUID) -> None:
        super().__init__("memory_not_found", f"memory {memory_id} does not exist or is hidden")


def get_visible_memory(db: Session, *, memory_id: UUID, viewer_id: UUID) -> Memory:
    memory = db.scalar(SELECT_VISIBLE_MEMORY, {"memory_id": memory_id, "viewer_id": viewer_id})
    if memory is None:
        raise MemoryNotFoundError(memory_id)
    return memory


def get_memory_for_update(db: Session, *, memory_id: UUID, user_id: UUID) -> Memory:
    """Return a visible memory. Neither it nor the user can be deleted before the commit."""
    lock_against_deletion(db, user_id=user_id)
    db.execute(select(Memory.id).filter_by(id=memory_id).with_for_update())
    return get_visible_memory(db, memory_id=memory_id, viewer_id=user_id)


def publish_memory_event(db: Session, *, name: str, memory: Memory, actor_id: UUID) -> None:
    """Send the event to the members who see both the memory and `actor_id`."""
    user_ids = db.scalars(
        select(ConversationMember.user_id)
        .join(Memory, IS_IN_AUDIENCE)
        .where(Memory.id == memory.id)
        .where(ConversationMember.user_id.not_in(select_hidden_user_ids(memory.author_id)))
        .where(ConversationMember.user_id.not_in(select_hidden_user_ids(actor_id)))
    )
    rooms = [get_member_room("session", memory.session_id, user_id) for user_id in user_ids]
    payload = MemoryEvent(session_id=memory.session_id, memory_id=memory.id)
    publish_event(db, name=name, payload=payload, rooms=rooms)
