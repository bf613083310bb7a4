from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, NaiveDatetime

from thirdhalf.core.pagination import PageQuery
from thirdhalf.core.schemas import Latitude, Longitude, Schema
from thirdhalf.core.text import SingleLine
from thirdhalf.sessions.models import Visibility

MAX_FUTURE_SLOT_COUNT = 6


def truncate_to_minute(wall_time: datetime) -> datetime:
    return wall_time.replace(second=0, microsecond=0)


SportName = Annotated[str, Field(min_length=1, max_length=30), SingleLine]
PlaceName = Annotated[str, Field(min_length=1, max_length=100), SingleLine]
ShareCodeInput = Annotated[
    str, Field(max_length=2000, description="A share code as typed, or text with a share link.")
]


class SlotInput(Schema):
    local_start: Annotated[NaiveDatetime, AfterValidator(truncate_to_minute)] = Field(
        description="Wall time at the spot, without an offset."
    )
    duration_min: int = Field(ge=15, le=300)


class SlotsRequest(Schema):
    slots: list[SlotInput] = Field(min_length=1, max_length=MAX_FUTURE_SLOT_COUNT)


class SessionCreateRequest(SlotsRequest):
    id: UUID = Field(description="Client-generated. A repeated id returns the existing session.")
    sport: SportName
    spot_name: PlaceName
    spot_lat: Latitude
    spot_lon: Longitude
    visibility: Visibility = Visibility.PRIVATE


class JoinRequest(Schema):
    share_code: ShareCodeInput


class SlotVotesRequest(Schema):
    slot_ids: list[UUID] = Field(max_length=100, description="The voter's whole slot set.")
    share_code: ShareCodeInput | None = Field(
        default=None, description="Lets a non-member join a private session by voting."
    )


class LockRequest(Schema):
    slot_id: UUID


class RestaurantVoteRequest(Schema):
    option_id: UUID | None = Field(description="Null withdraws the vote.")


class RestaurantOptionRequest(Schema):
    name: PlaceName
    address: Annotated[str, Field(max_length=150), SingleLine] = ""


class FinaliseRequest(Schema):
    option_id: UUID | None = Field(description="Null skips Act 2.")


class SessionPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class SessionListQuery(PageQuery):
    period: SessionPeriod = SessionPeriod.UPCOMING
