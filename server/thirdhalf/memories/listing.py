from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Bundle, Session

from thirdhalf.core.pagination import AnyRow, AnySelect, PageQuery, fetch_page
from thirdhalf.media.models import Media
from thirdhalf.media.schemas import build_media_detail
from thirdhalf.memories.access import MemoryNotFoundError, build_visibility_condition
from thirdhalf.memories.models import Comment, Like, Memory
from thirdhalf.memories.schemas import AUTHOR_COLUMNS, MemoryDetail, MemoryPage, build_author
from thirdhalf.users.blocks import select_hidden_user_ids
from thirdhalf.users.models import User


def select_memories(viewer_id: UUID) -> AnySelect:
    hidden_user_ids = select_hidden_user_ids(viewer_id)
    like_count = select(func.count()).where(
        Like.memory_id == Memory.id, Like.user_id.not_in(hidden_user_ids)
    )
    comment_count = select(func.count()).where(
        Comment.memory_id == Memory.id, Comment.author_id.not_in(hidden_user_ids)
    )
    is_liked = exists().where(Like.memory_id == Memory.id, Like.user_id == viewer_id)
    return (
        select(
            Memory.id,
            Memory.session_id,
            Memory.created_at,
            *AUTHOR_COLUMNS,
            Bundle("media", Media.id, Media.type, Media.width, Media.height, Media.duration_sec),
            like_count.label("like_count"),
            is_liked.label("is_liked"),
            comment_count.label("comment_count"),
        )
        .join(User, User.id == Memory.author_id)
        .join(Media, Media.id == Memory.media_id)
        .where(build_visibility_condition(viewer_id))
    )


def build_memory_detail(row: AnyRow) -> MemoryDetail:
    return MemoryDetail(
        id=row.id,
        session_id=row.session_id,
        author=build_author(row),
        media=build_media_detail(row.media),
        like_count=row.like_count,
        is_liked=row.is_liked,
        comment_count=row.comment_count,
        created_at=row.created_at,
    )


def get_memory_detail(db: Session, *, memory_id: UUID, viewer_id: UUID) -> MemoryDetail:
    row = db.execute(select_memories(viewer_id).where(Memory.id == memory_id)).one_or_none()
    if row is None:
        raise MemoryNotFoundError(memory_id)
    return build_memory_detail(row)


def list_memories(
    db: Session, *, session_id: UUID, viewer_id: UUID, page_query: PageQuery
) -> MemoryPage:
    rows, next_cursor = fetch_page(
        db,
        select_memories(viewer_id).where(Memory.session_id == session_id),
        page_query=page_query,
        timestamp_column=Memory.created_at,
        id_column=Memory.id,
        is_descending=True,
    )
    return MemoryPage(items=[build_memory_detail(row) for row in rows], next_cursor=next_cursor)
