from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey
from thirdhalf.users.models import UserId


class NotificationKind(StrEnum):
    ARRIVAL = "arrival"
    LOCKED = "locked"
    RESTAURANT_FINAL = "restaurant_final"
    CANCELLED = "cancelled"
    REMINDER = "reminder"
    MESSAGE = "message"
    RESCHEDULED = "rescheduled"
    INVITED = "invited"
    VOTE_REMINDER = "vote_reminder"
    SLOT_FULL = "slot_full"
    WAITLIST_PROMOTED = "waitlist_promoted"
    PLAYER_LEFT = "player_left"


def build_sparse_index(column_name: str, *other_names: str, unique: bool = False) -> Index:
    condition = text(f"{column_name} IS NOT NULL")
    return Index(None, column_name, *other_names, unique=unique, postgresql_where=condition)


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_unsent", "created_at", postgresql_where=text("pushed_at IS NULL")),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        build_sparse_index("conversation_id", "user_id", unique=True),
        build_sparse_index("source_id"),
        build_sparse_index("actor_id"),
        build_sparse_index("email_due_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    kind: Mapped[NotificationKind]
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # The content that the text quotes, such as a message.
    source_id: Mapped[UUID | None]
    # The user whom the text names. Deleting that account deletes the notification.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    body: Mapped[str]
    is_read: Mapped[bool] = mapped_column(default=False)
    pushed_at: Mapped[datetime | None]
    # Null once the notification is read or emailed, and for kinds that are never emailed.
    email_due_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class NotificationPreference(Model):
    """A user without a row has every alert and email enabled."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    muted_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    is_email_enabled: Mapped[bool] = mapped_column(default=True)
