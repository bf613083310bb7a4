from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey

DEFAULT_WEEKLY_GOAL = 2

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Model):
    """An account. Deletion keeps the row, without personal data, as "Deleted user"."""

    __tablename__ = "users"
    __table_args__ = (CheckConstraint("weekly_goal BETWEEN 1 AND 14", name="weekly_goal_range"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(index=True)
    email_verified_at: Mapped[datetime | None]
    # Null until profile setup.
    display_name: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    weekly_goal: Mapped[int] = mapped_column(default=DEFAULT_WEEKLY_GOAL)
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class Contact(Model):
    __tablename__ = "contacts"

    owner_id: Mapped[UserId] = mapped_column(primary_key=True)
    contact_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Block(Model):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
