from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from thirdhalf.core.pagination import Page
from thirdhalf.core.schemas import Schema
from thirdhalf.core.statements import AnyRow
from thirdhalf.core.text import SingleLine
from thirdhalf.media.schemas import MediaDetail
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.models import User
from thirdhalf.users.schemas import UserSummary

AUTHOR_COLUMNS = (User.id.label("author_id"), User.display_name, User.photo_id)

ClientId = Annotated[UUID, Field(description="Chosen by the client. A repeated id adds nothing.")]


def build_author(row: AnyRow) -> UserSummary:
    """`row` has the `AUTHOR_COLUMNS`."""
    name = row.display_name
    avatar = build_avatar(owner_id=row.author_id, display_name=name, photo_id=row.photo_id)
    return UserSummary(id=row.author_id, display_name=name, avatar=avatar)


class MemoryRequest(Schema):
    id: ClientId
    media_id: UUID


class LikeRequest(Schema):
    is_liked: bool


class CommentRequest(Schema):
    id: ClientId
    text: Annotated[str, Field(min_length=1, max_length=500), SingleLine]


class MemoryDetail(Schema):
    id: UUID
    session_id: UUID
    author: UserSummary
    media: MediaDetail
    like_count: int
    is_liked: bool
    comment_count: int
    created_at: datetime


class CommentDetail(Schema):
    id: UUID
    author: UserSummary
    text: str
    created_at: datetime


class MemoryPage(Page[MemoryDetail]):
    pass


class LikePage(Page[UserSummary]):
    pass


class CommentPage(Page[CommentDetail]):
    pass


class MemoryEvent(Schema):
    """Carries no counts: blocks make them differ between viewers, so each client refetches."""

    session_id: UUID
    memory_id: UUID
