from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError
from thirdhalf.media.attachments import attach_media, discard_media
from thirdhalf.media.models import Media, MediaType
from thirdhalf.memories.access import publish_memory_event
from thirdhalf.memories.models import Memory
from thirdhalf.memories.schemas import MemoryRequest
from thirdhalf.users.locking import lock_against_deletion

MEMORY_MEDIA_TYPES = (MediaType.PHOTO, MediaType.VIDEO)


def create_memory(
    db: Session, *, session_id: UUID, author_id: UUID, request: MemoryRequest
) -> None:
    """Store the memory, unless the same request has stored it already."""
    media_id = request.media_id
    lock_against_deletion(db, user_id=author_id)
    # The row lock makes a concurrent retry wait for the first attempt.
    db.execute(select(Media.id).filter_by(id=media_id, owner_id=author_id).with_for_update())
    values = {"session_id": session_id, "author_id": author_id, "media_id": media_id}
    if db.scalar(select(Memory.id).filter_by(id=request.id, **values)):
        return
    attach_media(db, media_id=media_id, owner_id=author_id, allowed_types=MEMORY_MEDIA_TYPES)
    memory = db.scalar(
        insert(Memory).values(id=request.id, **values).on_conflict_do_nothing().returning(Memory)
    )
    if memory is None:
        raise ConflictError("memory_id_taken", f"id {request.id} is in use", field="id")
    publish_memory_event(db, name="memory:new", memory=memory, actor_id=author_id)


def delete_memory(db: Session, *, memory: Memory) -> None:
    """Delete the memory with its likes and comments, and stop serving its files."""
    publish_memory_event(db, name="memory:deleted", memory=memory, actor_id=memory.author_id)
    discard_media(db, media_ids=[memory.media_id])
    db.delete(memory)
