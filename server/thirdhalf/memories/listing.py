from uuid import UUID

from sqlalchemy import (
    bindparam,
    exists,
    func,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.core.statements import (
    AnyRow,
    execute_statement,
)
from thirdhalf.media.models import Media
from thirdhalf.media.schemas import build_media_detail
from thirdhalf.memories.access import (
    IS_VISIBLE_MEMORY,
    MemoryNotFoundError,
)
from thirdhalf.memories.models import Comment, Like, Memory
from thirdhalf.memories.schemas import AUTHOR_COLUMNS, MemoryDetail, MemoryPage, build_author
from thirdhalf.users.blocks import HIDDEN_USER_IDS, VIEWER_ID
from thirdhalf.users.models import User

LIKE_COUNT = select(func.count()).where(
    Like.memory_id == Memory.id, Like.user_id.not_in(HIDDEN_USER_IDS)
)
COMMENT_COUNT = select(func.count()).where(
    Comment.memory_id == Memory.id, Comment.author_id.not_in(HIDDEN_USER_IDS)
)
IS_LIKED = exists().where(Like.memory_id == Memory.id, Like.user_id == VIEWER_ID)
SELECT_MEMORIES = (
    select(
        Memory.id.label("memory_id"),
        Memory.session_id,
        Memory.created_at,
        *AUTHOR_COLUMNS,
        LIKE_COUNT.label("like_count"),
        IS_LIKED.label("is_liked"),
        COMMENT_COUNT.label("comment_count"),
    )
    .add_columns(Media.id, Media.type, Media.width, Media.height, Media.duration_sec)
    .join_from(Memory, User, User.id == Memory.author_id)
    .join(Media, Media.id == Memory.media_id)
    .where(IS_VISIBLE_MEMORY)
)
SELECT_MEMORY = SELECT_MEMORIES.where(Memory.id == bindparam("memory_id"))
SELECT_SESSION_MEMORIES = PagedSelect(
    SELECT_MEMORIES.where(Memory.session_id == bindparam("session_id")),
    timestamp_column=Memory.created_at,
    id_column=Memory.id,
    is_descending=True,
)


def build_memory_detail(row: AnyRow) -> MemoryDetail:
    return MemoryDetail(
        id=row.memory_id,
        session_id=row.session_id,
        author=build_author(row),
        media=build_media_detail(row),
        like_count=row.like_count,
        is_liked=row.is_liked,
        comment_count=row.comment_count,
        created_at=row.created_at,
    )


def get_memory_detail(db: Session, *, memory_id: UUID, viewer_id: UUID) -> MemoryDetail:
    row = execute_statement(db, SELECT_MEMORY, memory_id=memory_id, viewer_id=viewer_id).first()
    if row is None:
        raise MemoryNotFoundError(memory_id)
    return build_memory_detail(row)


def list_memories(
    db: Session, *, session_id: UUID, viewer_id: UUID, page_query: PageQuery
) -> MemoryPage:
    rows, next_cursor = SELECT_SESSION_MEMORIES.fetch_page(
        db, page_query, session_id=session_id, viewer_id=viewer_id
    )
    return MemoryPage(items=[build_memory_detail(row) for row in rows], next_cursor=next_cursor)
