from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, NotFoundError
from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.core.statements import (
    AnyRow,
    execute_statement,
)
from thirdhalf.memories.access import publish_memory_event
from thirdhalf.memories.models import Comment, Memory
from thirdhalf.memories.schemas import (
    AUTHOR_COLUMNS,
    CommentDetail,
    CommentPage,
    CommentRequest,
    build_author,
)
from thirdhalf.users.blocks import HIDDEN_USER_IDS, VIEWER_ID, select_hidden_user_ids
from thirdhalf.users.models import User

SELECT_COMMENTS = (
    select(Comment.id, Comment.text, Comment.created_at, *AUTHOR_COLUMNS)
    .join(User, User.id == Comment.author_id)
    .where(Comment.memory_id == bindparam("memory_id"))
)
SELECT_OWN_COMMENT = SELECT_COMMENTS.where(
    Comment.id == bindparam("comment_id"), Comment.author_id == VIEWER_ID
)
SELECT_VISIBLE_COMMENTS = PagedSelect(
    SELECT_COMMENTS.where(Comment.author_id.not_in(HIDDEN_USER_IDS)),
    timestamp_column=Comment.created_at,
    id_column=Comment.id,
    is_descending=True,
)


def build_comment_detail(row: AnyRow) -> CommentDetail:
    author = build_author(row)
    return CommentDetail(id=row.id, author=author, text=row.text, created_at=row.created_at)


def list_comments(
    db: Session, *, memory_id: UUID, viewer_id: UUID, page_query: PageQuery
) -> CommentPage:
    rows, next_cursor = SELECT_VISIBLE_COMMENTS.fetch_page(
        db, page_query, memory_id=memory_id, viewer_id=viewer_id
    )
    return CommentPage(items=[build_comment_detail(row) for row in rows], next_cursor=next_cursor)


def create_comment(
    db: Session, *, memory: Memory, author_id: UUID, request: CommentRequest
) -> CommentDetail:
    """Store the comment, or return the one that the same request has stored already."""
    inserted_id = db.scalar(
        insert(Comment)
        .values(id=request.id, memory_id=memory.id, author_id=author_id, text=request.text)
        .on_conflict_do_nothing()
        .returning(Comment.id)
    )
    if inserted_id:
        publish_memory_event(db, name="memory:comment", memory=memory, actor_id=author_id)
    row = execute_statement(
        db, SELECT_OWN_COMMENT, memory_id=memory.id, comment_id=request.id, viewer_id=author_id
    ).one_or_none()
    if row is None:
        raise ConflictError("comment_id_taken", f"id {request.id} is in use", field="id")
    return build_comment_detail(row)


def get_visible_comment(
    db: Session, *, memory_id: UUID, comment_id: UUID, viewer_id: UUID
) -> Comment:
    comment = db.scalar(
        select(Comment)
        .filter_by(id=comment_id, memory_id=memory_id)
        .where(Comment.author_id.not_in(select_hidden_user_ids(viewer_id)))
    )
    if comment is None:
        raise NotFoundError("comment_not_found", f"memory {memory_id} has no comment {comment_id}")
    return comment


def delete_comment(db: Session, *, comment: Comment) -> None:
    memory = db.get_one(Memory, comment.memory_id)
    db.delete(comment)
    publish_memory_event(db, name="memory:comment", memory=memory, actor_id=comment.author_id)
