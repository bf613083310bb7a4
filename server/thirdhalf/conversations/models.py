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
    # The sorted user ids of a direct conversation, so that a pair has only one.
    direct_key: Mapped[str | None] = mapped_column(unique=True)
    last_sequence: Mapped[int] = mapped_column(server_default="0")


class ConversationMember(Model):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    sees_history: Mapped[bool]
    # Messages up to this sequence are hidden: they precede the join or a deletion by this member.
    hidden_sequence: Mapped[int] = mapped_column(server_default="0")
    read_sequence: Mapped[int] = mapped_column(server_default="0")
    is_muted: Mapped[bool] = mapped_column(server_default="false")
    joined_at: Mapped[CreationTime]
