from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey
from thirdhalf.sessions.models import SessionId
from thirdhalf.users.models import UserId

MemoryId = Annotated[UUID, mapped_column(ForeignKey("memories.id", ondelete="CASCADE"))]


class Memory(Model):
    __tablename__ = "memories"
    __table_args__ = (Index(None, "session_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    session_id: Mapped[SessionId]
    author_id: Mapped[UserId] = mapped_column(index=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), unique=True)
    created_at: Mapped[CreationTime]


class Like(Model):
    __tablename__ = "likes"

    memory_id: Mapped[MemoryId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Comment(Model):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "memory_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    memory_id: Mapped[MemoryId]
    author_id: Mapped[UserId] = mapped_column(index=True)
    text: Mapped[str]
    created_at: Mapped[CreationTime]
