from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, NaiveDatetime

from thirdhalf.core.pagination import Page
from thirdhalf.core.schemas import Schema
from thirdhalf.sessions.models import Attendance, SessionStatus, Visibility
from thirdhalf.users.avatars import Avatar


class Role(StrEnum):
    ORGANISER = "organiser"
    MEMBER = "member"
    GUEST = "guest"


class SlotTime(Schema):
    start: datetime
    local_start: NaiveDatetime
    local_end: NaiveDatetime
    duration_min: int


class SlotDetail(SlotTime):
    id: UUID
    vote_count: int
    voter_ids: list[UUID] = Field(description="Participant ids, in vote order.")


class ParticipantDetail(Schema):
    id: UUID
    user_id: UUID | None = Field(description="Null for a guest, and where the name is withheld.")
    display_name: str = Field(description="Only the initial, if the viewer is no participant.")
    avatar: Avatar
    role: Role
    attendance: Attendance
    waitlist_position: int | None = Field(description="1 for the next to be promoted.")


class RestaurantOptionDetail(Schema):
    id: UUID
    name: str
    address: str
    lat: float | None
    lon: float | None
    distance_meters: int | None
    walking_minutes: int | None
    cuisine: str | None
    rating: float | None
    has_listed_hours: bool
    local_closing_time: NaiveDatetime | None = Field(description="Null if unknown or always open.")
    vote_count: int
    voter_ids: list[UUID]


class CalendarEvent(Schema):
    title: str
    start: datetime
    end: datetime
    location: str
    notes: str


class SessionBase(Schema):
    id: UUID
    revision: int
    status: SessionStatus
    sport: str
    spot_name: str
    time_zone: str
    time_zone_label: str
    max_players: int | None


class SessionDetail(SessionBase):
    spot_lat: float
    spot_lon: float
    visibility: Visibility
    share_code: str | None = Field(description="Null if the viewer is no participant.")
    share_url: str | None
    note: str = Field(description="Empty if the viewer is no participant.")
    local_vote_deadline: NaiveDatetime | None
    locks_at_deadline: bool
    next_reminder_at: datetime | None = Field(description="No reminder can be sent before it.")
    next_session_id: UUID | None = Field(description="The latest repeat. Organiser only.")
    organiser_name: str
    viewer_participant_id: UUID | None
    locked_slot_id: UUID | None
    restaurant_id: UUID | None
    is_restaurant_pending: bool = Field(description="The organiser can still choose or skip.")
    slots: list[SlotDetail]
    participants: list[ParticipantDetail]
    restaurant_options: list[RestaurantOptionDetail]
    calendar_event: CalendarEvent | None


class SessionSummary(SessionBase):
    is_organiser: bool
    attendance: Attendance
    has_voted: bool = Field(description="The viewer has a vote on a future slot.")
    locked_slot: SlotTime | None
    future_slot_count: int
    restaurant_name: str | None
    player_count: int = Field(description="Participants before the lock, confirmed ones after.")
    player_avatars: list[Avatar] = Field(description="The first four players.")


class SessionPage(Page[SessionSummary]):
    pass


class SessionEvent(Schema):
    session_id: UUID
    revision: int
    status: SessionStatus


class RecentSpot(Schema):
    name: str
    lat: float
    lon: float


class RecentSpotList(Schema):
    items: list[RecentSpot]


class UnreachableParticipants(Schema):
    participant_ids: list[UUID]


class PersonalLinkResponse(Schema):
    url: str


class MergePreview(Schema):
    display_name: str
