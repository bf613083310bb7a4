from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    DateTime,
    ForeignKey,
    Identity,
    UniqueConstraint,
    false,
)
from sqlalchemy.orm import Mapped, mapped_column

from thirdhalf.core.models import CreationTime, Model, PrimaryKey

SessionId = Annotated[UUID, mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"))]
ParticipantId = Annotated[UUID, mapped_column(ForeignKey("participants.id", ondelete="CASCADE"))]


class SessionStatus(StrEnum):
    VOTING = "voting"
    LOCKED = "locked"
    RESTAURANT_VOTING = "restaurant_voting"
    FINALISED = "finalised"
    CANCELLED = "cancelled"
    DONE = "done"


RESTAURANT_PENDING_STATUSES = (SessionStatus.LOCKED, SessionStatus.RESTAURANT_VOTING)
SCHEDULED_STATUSES = (*RESTAURANT_PENDING_STATUSES, SessionStatus.FINALISED)
OPEN_STATUSES = (SessionStatus.VOTING, *SCHEDULED_STATUSES)


class Visibility(StrEnum):
    PUBLIC = "public"
    PRIVATE = "private"


class Attendance(StrEnum):
    UNANSWERED = "unanswered"
    CONFIRMED = "confirmed"
    WAITLISTED = "waitlisted"
    DECLINED = "declined"


class SportSession(Model):
    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    organiser_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    sport: Mapped[str]
    spot_name: Mapped[str]
    spot_lat: Mapped[float]
    spot_lon: Mapped[float]
    time_zone: Mapped[str]
    note: Mapped[str] = mapped_column(server_default="")
    max_players: Mapped[int | None]
    visibility: Mapped[Visibility]
    status: Mapped[SessionStatus] = mapped_column(default=SessionStatus.VOTING, index=True)
    locked_slot_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("slots.id", use_alter=True), index=True
    )
    restaurant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("restaurant_options.id", use_alter=True), index=True
    )
    # True once a restaurant is chosen or Act 2 is skipped. It outlives the `finalised` status.
    is_restaurant_decided: Mapped[bool] = mapped_column(default=False)
    share_code: Mapped[str] = mapped_column(unique=True)
    vote_deadline: Mapped[datetime | None] = mapped_column(index=True)
    locks_at_deadline: Mapped[bool] = mapped_column(server_default=false())
    # Cleared once the reminder before the deadline has been sent.
    deadline_reminder_at: Mapped[datetime | None] = mapped_column(index=True)
    # The organiser cannot send another reminder before this time.
    next_reminder_at: Mapped[datetime | None]
    # The latest repeat of this session.
    next_session_id: Mapped[UUID | None] = mapped_column(ForeignKey("sessions.id"))
    # Incremented by each write, so clients can order responses and events.
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]


class Slot(Model):
    __tablename__ = "slots"
    __table_args__ = (
        UniqueConstraint("session_id", "start"),
        CheckConstraint("duration_min BETWEEN 15 AND 300", name="duration_range"),
    )

    id: Mapped[PrimaryKey]
    session_id: Mapped[SessionId]
    start: Mapped[datetime]
    duration_min: Mapped[int]
    # True once the organiser has been told that the slot has enough votes.
    was_full: Mapped[bool] = mapped_column(server_default=false())


class Participant(Model):
    """A member, who has `user_id`, or a guest, who has the `guest_` columns."""

    __tablename__ = "participants"
    __table_args__ = (
        UniqueConstraint("user_id", "session_id"),
        UniqueConstraint("session_id", "guest_name_key"),
        CheckConstraint("(user_id IS NULL) <> (guest_name IS NULL)", name="member_or_guest"),
    )

    id: Mapped[PrimaryKey]
    session_id: Mapped[SessionId]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    guest_name: Mapped[str | None]
    guest_name_key: Mapped[str | None]
    attendance: Mapped[Attendance] = mapped_column(default=Attendance.UNANSWERED)
    # Sorts the waitlist. The values have gaps.
    waitlist_order: Mapped[int] = mapped_column(server_default="0")
    is_from_discover: Mapped[bool] = mapped_column(server_default=false())
    answered_at: Mapped[datetime | None]
    joined_at: Mapped[CreationTime]


class GuestBrowser(Model):
    """A browser, identified by the hash of its guest token, that can answer as a guest."""

    __tablename__ = "guest_browsers"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    participant_id: Mapped[ParticipantId] = mapped_column(primary_key=True, index=True)


class PersonalLink(Model):
    __tablename__ = "personal_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    participant_id: Mapped[ParticipantId] = mapped_column(index=True)
    is_used: Mapped[bool] = mapped_column(default=False)


class GuestSubscription(Model):
    """The address at which a guest receives updates, once its owner has confirmed it."""

    __tablename__ = "guest_subscriptions"

    id: Mapped[PrimaryKey]
    participant_id: Mapped[ParticipantId] = mapped_column(unique=True)
    email: Mapped[str]
    is_confirmed: Mapped[bool] = mapped_column(default=False)


class RemovedMember(Model):
    """A user whom the organiser removed, and who cannot rejoin uninvited."""

    __tablename__ = "removed_members"

    session_id: Mapped[SessionId] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class SlotVote(Model):
    __tablename__ = "slot_votes"
    __table_args__ = (UniqueConstraint("slot_id", "participant_id"),)

    # Ascending ids give the vote order, also for equal timestamps.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id", ondelete="CASCADE"))
    participant_id: Mapped[ParticipantId] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class RestaurantOption(Model):
    """A copy of a place at the time of the lock, or a restaurant added by name."""

    __tablename__ = "restaurant_options"
    __table_args__ = (UniqueConstraint("session_id", "place_id"),)

    id: Mapped[PrimaryKey]
    session_id: Mapped[SessionId]
    place_id: Mapped[str | None]
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    distance_meters: Mapped[int | None]
    cuisine: Mapped[str | None]
    rating: Mapped[float | None]
    has_listed_hours: Mapped[bool] = mapped_column(server_default=false())
    local_closing_time: Mapped[datetime | None] = mapped_column(DateTime(timezone=False))
    created_at: Mapped[CreationTime]


class RestaurantVote(Model):
    __tablename__ = "restaurant_votes"

    participant_id: Mapped[ParticipantId] = mapped_column(primary_key=True)
    option_id: Mapped[UUID] = mapped_column(
        ForeignKey("restaurant_options.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
