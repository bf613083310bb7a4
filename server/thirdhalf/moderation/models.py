from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey
from thirdhalf.users.models import UserId


class ReportTargetType(StrEnum):
    MESSAGE = "message"
    MEMORY = "memory"
    COMMENT = "comment"
    PROFILE = "profile"
    SESSION = "session"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class Report(Model):
    """A reference to the reported content. It holds no copy, so deleted content stays deleted."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("target_id", "target_type", "reporter_id"),
        Index("ix_reports_unresolved", "created_at", postgresql_where=text("resolved_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The sender, author or organiser of the target, or the user of a profile.
    author_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str]
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
