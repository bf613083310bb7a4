from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from thirdhalf.core.pagination import Page
from thirdhalf.core.schemas import Schema
from thirdhalf.core.text import SingleLine
from thirdhalf.users.schemas import UserSummary

DisplayName = Annotated[str, Field(min_length=2, max_length=30), SingleLine]


class AccountUpdate(Schema):
    """An omitted field keeps its value."""

    display_name: DisplayName | None = None
    photo_id: UUID | None = Field(default=None, description="An upload's id. Null removes it.")
    weekly_goal: Annotated[int, Field(ge=1, le=14)] | None = None
    terms_accepted: bool | None = None


class ContactSummary(UserSummary):
    shared_session_count: int = Field(description="Done sessions played with the viewer.")


class ContactPage(Page[ContactSummary]):
    pass


class UserProfile(ContactSummary):
    is_contact: bool
    is_blocked: bool = Field(description="The viewer has blocked this user.")


class Teammate(UserSummary):
    last_sport: str
    last_played_at: datetime


class TeammatePage(Page[Teammate]):
    pass


class BlockedUserPage(Page[UserSummary]):
    pass


class WeekSession(Schema):
    id: UUID
    sport: str
    is_done: bool


class WeekDay(Schema):
    day: date
    is_today: bool
    sessions: list[WeekSession] = Field(description="Done and scheduled sessions, by start.")


class WeeklyProgress(Schema):
    done_count: int = Field(description="Sessions played in the current week.")
    total_done_count: int
    days: list[WeekDay] = Field(description="Monday to Sunday.")
