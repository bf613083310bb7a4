from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey
from thirdhalf.users.models import UserId


class ConversationKind(StrEnum):
    SESSION = "session"
    DIRECT = "direct"


class Conversation(Model):
    __tablename__ = "conversations"

    id: Mapped[PrimaryKey]
    kind: Mapped[ConversationKind]
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), unique=True
    )


class ConversationMember(Model):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    sees_history: Mapped[bool]
    joined_at: Mapped[CreationTime]
