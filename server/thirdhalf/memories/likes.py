from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.core.pagination import PageQuery, fetch_page
from thirdhalf.memories.access import publish_memory_event
from thirdhalf.memories.models import Like, Memory
from thirdhalf.memories.schemas import LikePage
from thirdhalf.users.blocks import select_hidden_user_ids
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, build_user_summary


def set_like(db: Session, *, memory: Memory, user_id: UUID, is_liked: bool) -> None:
    """The caller holds the row lock of `memory`."""
    like = db.get(Like, (memory.id, user_id))
    if is_liked == (like is not None):
        return
    if is_liked:
        db.add(Like(memory_id=memory.id, user_id=user_id))
    else:
        db.delete(like)
    publish_memory_event(db, name="memory:like", memory=memory, actor_id=user_id)


def list_likes(db: Session, *, memory_id: UUID, viewer_id: UUID, page_query: PageQuery) -> LikePage:
    rows, next_cursor = fetch_page(
        db,
        select(*USER_SUMMARY_COLUMNS)
        .join(Like)
        .where(Like.memory_id == memory_id, Like.user_id.not_in(select_hidden_user_ids(viewer_id))),
        page_query=page_query,
        timestamp_column=Like.created_at,
        id_column=Like.user_id,
        is_descending=True,
    )
    return LikePage(items=[build_user_summary(row) for row in rows], next_cursor=next_cursor)
