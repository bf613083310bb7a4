from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey


class QueuedMail(Model):
    """An email that has not been sent yet. The row is deleted once it is."""

    __tablename__ = "queued_mail"

    id: Mapped[PrimaryKey]
    # A serialised `MailMessage`.
    message: Mapped[dict[str, Any]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime] = mapped_column(index=True)
