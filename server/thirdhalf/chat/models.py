from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey


class MessageType(StrEnum):
    TEXT = "text"
    PHOTO = "photo"
    VOICE = "voice"


class Message(Model):
    """Deletion erases the content and keeps the row as a placeholder."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence"),)

    # Chosen by the client, so that a retry is recognised.
    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # 1, 2, 3... within the conversation, in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[MessageType]
    body: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    deleted: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[CreationTime]
