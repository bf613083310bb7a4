"""The read model of a member's session list."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session, aliased

from thirdhalf.core.clock import get_now
from thirdhalf.core.pagination import AnyRow, fetch_page
from thirdhalf.places.time_zones import format_time_zone
from thirdhalf.sessions.models import (
    OPEN_STATUSES,
    Attendance,
    Participant,
    RestaurantOption,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.sessions.request_schemas import SessionListQuery, SessionPeriod
from thirdhalf.sessions.response_schemas import SessionPage, SessionSummary
from thirdhalf.sessions.slot_times import build_slot_time
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.models import User

MAX_AVATAR_COUNT = 4

LockedSlot = aliased(Slot)


def list_players(db: Session, *, session_ids: list[UUID]) -> dict[UUID, list[AnyRow]]:
    """Return each session's participants, or only the confirmed ones once it is locked."""
    rows = db.execute(
        select(
            Participant.session_id,
            User.photo_id,
            func.coalesce(Participant.user_id, Participant.id).label("owner_id"),
            func.coalesce(Participant.guest_name, User.display_name).label("display_name"),
        )
        .join(SportSession, SportSession.id == Participant.session_id)
        .outerjoin(User, User.id == Participant.user_id)
        .where(
            Participant.session_id.in_(session_ids),
            or_(
                SportSession.locked_slot_id.is_(None),
                Participant.attendance == Attendance.CONFIRMED,
            ),
        )
        .order_by(Participant.joined_at, Participant.id)
    )
    players: dict[UUID, list[AnyRow]] = defaultdict(list)
    for row in rows:
        players[row.session_id].append(row)
    return players


def build_summary(row: AnyRow, *, players: list[AnyRow]) -> SessionSummary:
    locked_slot = None
    if row.start is not None:
        locked_slot = build_slot_time(
            start=row.start, duration_min=row.duration_min, time_zone=row.time_zone
        )
    return SessionSummary(
        **row._asdict(),
        time_zone_label=format_time_zone(row.time_zone),
        locked_slot=locked_slot,
        player_count=len(players),
        player_avatars=[
            build_avatar(
                owner_id=player.owner_id, display_name=player.display_name, photo_id=player.photo_id
            )
            for player in players[:MAX_AVATAR_COUNT]
        ],
    )


def list_member_sessions(db: Session, *, user_id: UUID, query: SessionListQuery) -> SessionPage:
    """Return open sessions soonest first, or done and cancelled ones latest first."""
    is_upcoming = query.period == SessionPeriod.UPCOMING
    is_open = SportSession.status.in_(OPEN_STATUSES)
    is_own_slot = Slot.session_id == SportSession.id
    is_future_slot = is_own_slot & (Slot.start > get_now())
    has_voted = exists().where(
        SlotVote.participant_id == Participant.id, SlotVote.slot_id == Slot.id, is_future_slot
    )
    statement = (
        select(
            SportSession.id,
            SportSession.revision,
            SportSession.status,
            SportSession.sport,
            SportSession.spot_name,
            SportSession.time_zone,
            SportSession.max_players,
            Participant.attendance,
            LockedSlot.start,
            LockedSlot.duration_min,
            RestaurantOption.name.label("restaurant_name"),
            (SportSession.organiser_id == user_id).label("is_organiser"),
            select(func.count()).where(is_future_slot).label("future_slot_count"),
            has_voted.label("has_voted"),
        )
        .select_from(SportSession)
        .join(Participant, Participant.session_id == SportSession.id)
        .outerjoin(LockedSlot, LockedSlot.id == SportSession.locked_slot_id)
        .outerjoin(RestaurantOption, RestaurantOption.id == SportSession.restaurant_id)
        .where(Participant.user_id == user_id, is_open if is_upcoming else ~is_open)
    )
    first_start = select(func.min(Slot.start)).where(is_own_slot).scalar_subquery()
    rows, next_cursor = fetch_page(
        db,
        statement,
        page_query=query,
        timestamp_column=func.coalesce(LockedSlot.start, first_start),
        id_column=SportSession.id,
        is_descending=not is_upcoming,
    )
    players = list_players(db, session_ids=[row.id for row in rows])
    return SessionPage(
        items=[build_summary(row, players=players[row.id]) for row in rows], next_cursor=next_cursor
    )
