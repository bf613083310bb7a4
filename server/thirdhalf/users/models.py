from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey

DEFAULT_WEEKLY_GOAL = 2


class User(Model):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("weekly_goal BETWEEN 1 AND 14", name="weekly_goal_range"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str | None]
    # Null until profile setup.
    display_name: Mapped[str | None]
    weekly_goal: Mapped[int] = mapped_column(default=DEFAULT_WEEKLY_GOAL)
    terms_accepted_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
