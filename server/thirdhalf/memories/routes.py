from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from thirdhalf.auth.dependencies import LoginId, get_current_user
from thirdhalf.core.database import open_reader, open_transaction
from thirdhalf.core.errors import ForbiddenError
from thirdhalf.core.pagination import PageQuery
from thirdhalf.memories import comments, likes, listing, posting
from thirdhalf.memories.access import get_memory_for_update, get_visible_memory
from thirdhalf.memories.models import Comment, Memory
from thirdhalf.memories.schemas import (
    CommentDetail,
    CommentPage,
    CommentRequest,
    LikePage,
    LikeRequest,
    MemoryDetail,
    MemoryPage,
    MemoryRequest,
)
from thirdhalf.sessions.access import get_member

PageParameters = Annotated[PageQuery, Query()]

router = APIRouter(tags=["memories"])


def require_author(item: Memory | Comment, user_id: UUID) -> None:
    if item.author_id != user_id:
        raise ForbiddenError("author_required", f"caller is not the author of {item.id}")


@router.get("/sessions/{session_id}/memories")
def list_memories(session_id: UUID, query: PageParameters, login_id: LoginId) -> MemoryPage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        get_member(db, session_id=session_id, user_id=user.id)
        return listing.list_memories(db, session_id=session_id, viewer_id=user.id, page_query=query)


@router.post("/sessions/{session_id}/memories", status_code=201)
def create_memory(session_id: UUID, body: MemoryRequest, login_id: LoginId) -> MemoryDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        get_member(db, session_id=session_id, user_id=user.id)
        posting.create_memory(db, session_id=session_id, author_id=user.id, request=body)
        return listing.get_memory_detail(db, memory_id=body.id, viewer_id=user.id)


@router.delete("/memories/{memory_id}", status_code=204)
def delete_memory(memory_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        memory = get_memory_for_update(db, memory_id=memory_id, user_id=user.id)
        require_author(memory, user.id)
        posting.delete_memory(db, memory=memory)


@router.get("/memories/{memory_id}/likes")
def list_likes(memory_id: UUID, query: PageParameters, login_id: LoginId) -> LikePage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        get_visible_memory(db, memory_id=memory_id, viewer_id=user.id)
        return likes.list_likes(db, memory_id=memory_id, viewer_id=user.id, page_query=query)


@router.put("/memories/{memory_id}/like")
def set_like(memory_id: UUID, body: LikeRequest, login_id: LoginId) -> MemoryDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        memory = get_memory_for_update(db, memory_id=memory_id, user_id=user.id)
        likes.set_like(db, memory=memory, user_id=user.id, is_liked=body.is_liked)
        return listing.get_memory_detail(db, memory_id=memory_id, viewer_id=user.id)


@router.get("/memories/{memory_id}/comments")
def list_comments(memory_id: UUID, query: PageParameters, login_id: LoginId) -> CommentPage:
    with open_reader() as db:
        user = get_current_user(db, login_id)
        get_visible_memory(db, memory_id=memory_id, viewer_id=user.id)
        return comments.list_comments(db, memory_id=memory_id, viewer_id=user.id, page_query=query)


@router.post("/memories/{memory_id}/comments", status_code=201)
def create_comment(memory_id: UUID, body: CommentRequest, login_id: LoginId) -> CommentDetail:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        memory = get_memory_for_update(db, memory_id=memory_id, user_id=user.id)
        return comments.create_comment(db, memory=memory, author_id=user.id, request=body)


@router.delete("/memories/{memory_id}/comments/{comment_id}", status_code=204)
def delete_comment(memory_id: UUID, comment_id: UUID, login_id: LoginId) -> None:
    with open_transaction() as db:
        user = get_current_user(db, login_id)
        get_memory_for_update(db, memory_id=memory_id, user_id=user.id)
        comment = comments.get_visible_comment(
            db, memory_id=memory_id, comment_id=comment_id, viewer_id=user.id
        )
        require_author(comment, user.id)
        comments.delete_comment(db, comment=comment)
