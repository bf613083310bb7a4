from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey


class MediaType(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    VOICE = "voice"


class MediaState(StrEnum):
    UPLOADED = "uploaded"
    ATTACHED = "attached"
    # No longer served. A task deletes the files and then the row.
    DISCARDED = "discarded"


class Media(Model):
    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[MediaType]
    state: Mapped[MediaState] = mapped_column(default=MediaState.UPLOADED, index=True)
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[int | None]
    created_at: Mapped[CreationTime]
