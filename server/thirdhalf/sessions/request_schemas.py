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


WallTime = Annotated[
    NaiveDatetime,
    AfterValidator(truncate_to_minute),
    Field(description="Wall time at the spot, without an offset."),
]


class SlotInput(Schema):
    local_start: WallTime
    duration_min: int = Field(ge=15, le=300)


class SlotsRequest(Schema):
    slots: list[SlotInput] = Field(min_length=1, max_length=MAX_FUTURE_SLOT_COUNT)


class SessionSettings(Schema):
    """What the organiser can change after creation."""

    spot_name: PlaceName
    spot_lat: Latitude
    spot_lon: Longitude
    note: Annotated[str, Field(max_length=200), SingleLine] = ""
    max_players: Annotated[int, Field(ge=2, le=100)] | None = None


class RepeatRequest(Schema):
    id: UUID = Field(description="Client-generated. A repeated id returns the existing session.")


class SessionCreateRequest(RepeatRequest, SessionSettings, SlotsRequest):
    sport: SportName
    visibility: Visibility = Visibility.PRIVATE


class VoteDeadlineRequest(Schema):
    local_deadline: WallTime | None
    locks_at_deadline: bool = False


class AttendanceRequest(Schema):
    attending: bool


class GuestRequest(Schema):
    display_name: str


class InvitationRequest(Schema):
    user_ids: list[UUID] = Field(min_length=1, max_length=100)


class TransferRequest(Schema):
    participant_id: UUID


class MergeRequest(Schema):
    merge_token: str = Field(max_length=500)


class JoinRequest(Schema):
    share_code: ShareCodeInput


class SlotSelection(Schema):
    slot_ids: list[UUID] = Field(max_length=100, description="The voter's whole slot set.")
    is_declined: bool = Field(default=False, description="With no slotIds: no slot works.")


class SlotVotesRequest(SlotSelection):
    share_code: ShareCodeInput | None = Field(
        default=None, description="Lets a non-member join a private session by voting."
    )


class LockRequest(Schema):
    slot_id: UUID
    adds_own_vote: bool = Field(
        default=False, description="The organiser votes for the slot first."
    )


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
