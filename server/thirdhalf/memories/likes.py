from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.memories.access import publish_memory_event
from thirdhalf.memories.models import Like, Memory
from thirdhalf.memories.schemas import LikePage
from thirdhalf.users.blocks import HIDDEN_USER_IDS
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, build_user_summary

SELECT_LIKES = PagedSelect(
    select(*USER_SUMMARY_COLUMNS)
    .join(Like)
    .where(Like.memory_id == bindparam("memory_id"), Like.user_id.not_in(HIDDEN_USER_IDS)),
    timestamp_column=Like.created_at,
    id_column=Like.user_id,
    is_descending=True,
)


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
    rows, next_cursor = SELECT_LIKES.fetch_page(
        db, page_query, memory_id=memory_id, viewer_id=viewer_id
    )
    return LikePage(items=[build_user_summary(row) for row in rows], next_cursor=next_cursor)
