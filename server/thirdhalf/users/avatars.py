from uuid import UUID

from pydantic import Field

from thirdhalf.core.schemas import Schema
from thirdhalf.core.text import get_initial
from thirdhalf.core.url_signing import build_media_url

AVATAR_COLOR_COUNT = 6


class Avatar(Schema):
    initial: str = Field(description="First grapheme of the display name.")
    color_index: int = Field(description="Index into the six avatar colours.")
    photo_url: str | None


def build_avatar(*, owner_id: UUID, display_name: str, photo_id: UUID | None) -> Avatar:
    """`owner_id` is the user id, or the participant id of a guest."""
    return Avatar(
        initial=get_initial(display_name),
        color_index=owner_id.int % AVATAR_COLOR_COUNT,
        photo_url=build_media_url(photo_id, "thumbnail") if photo_id else None,
    )
