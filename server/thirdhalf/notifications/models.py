from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey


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


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_unsent", "created_at", postgresql_where=text("pushed_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    body: Mapped[str]
    is_read: Mapped[bool] = mapped_column(default=False)
    pushed_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
