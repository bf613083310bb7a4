from typing import Annotated
from uuid import UUID

from pydantic import Field

from thirdhalf.core.pagination import Page, PageQuery
from thirdhalf.core.schemas import Latitude, Longitude, Schema
from thirdhalf.core.text import SingleLine
from thirdhalf.sessions.response_schemas import SlotTime
from thirdhalf.users.avatars import Avatar


class DiscoverQuery(PageQuery):
    query: Annotated[str, Field(max_length=100), SingleLine] = ""
    sport: Annotated[str, Field(max_length=30), SingleLine] = ""
    lat: Latitude | None = None
    lon: Longitude | None = None


class PublicSession(Schema):
    """What anyone may know about a public session: no share code, names, photos or note."""

    id: UUID
    sport: str
    spot_name: str
    time_zone_label: str
    is_locked: bool
    next_slot: SlotTime = Field(description="The locked slot, or else the first future one.")
    future_slot_count: int
    distance_meters: int | None
    is_member: bool
    max_players: int | None
    player_count: int = Field(description="Participants before the lock, confirmed ones after.")
    player_avatars: list[Avatar]


class PublicSessionPage(Page[PublicSession]):
    pass
