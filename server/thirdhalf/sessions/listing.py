"""The read model of a member's session list."""

from uuid import UUID

from sqlalchemy import (
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.orm import Session, aliased

from thirdhalf.core.clock import get_now
from thirdhalf.core.pagination import PagedSelect
from thirdhalf.core.statements import NOW, AnyRow, inline_number, inline_text, nest_rows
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
from thirdhalf.users.blocks import VIEWER_ID
from thirdhalf.users.models import User

MAX_AVATAR_COUNT = 4

LockedSlot = aliased(Slot)


# All participants are players before the lock, and only the confirmed ones after it.
IS_PLAYER = (Participant.session_id == SportSession.id) & or_(
    SportSession.locked_slot_id.is_(None), Participant.attendance == Attendance.CONFIRMED
)
SELECT_FIRST_PLAYERS = (
    select(
        func.coalesce(Participant.user_id, Participant.id).label("owner_id"),
        func.coalesce(Participant.guest_name, User.display_name).label("display_name"),
        User.photo_id,
    )
    .outerjoin_from(Participant, User)
    .where(IS_PLAYER)
    .order_by(Participant.joined_at, Participant.id)
    .limit(inline_number(MAX_AVATAR_COUNT))
)
PLAYER_COLUMNS = (
    select(func.count()).where(IS_PLAYER).correlate(SportSession).label("player_count"),
    nest_rows(SELECT_FIRST_PLAYERS.correlate(SportSession)).label("first_players"),
)

IS_OPEN = SportSession.status.in_([inline_text(status) for status in OPEN_STATUSES])
IS_OWN_SLOT = Slot.session_id == SportSession.id
IS_FUTURE_SLOT = IS_OWN_SLOT & (Slot.start > NOW)
FUTURE_SLOT_COUNT = select(func.count()).where(IS_FUTURE_SLOT).label("future_slot_count")
FIRST_START = select(func.min(Slot.start)).where(IS_OWN_SLOT).scalar_subquery()
HAS_VOTED = exists().where(
    SlotVote.participant_id == Participant.id, SlotVote.slot_id == Slot.id, IS_FUTURE_SLOT
)

SELECT_MEMBER_SESSIONS = (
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
        (SportSession.organiser_id == VIEWER_ID).label("is_organiser"),
        HAS_VOTED.label("has_voted"),
        FUTURE_SLOT_COUNT,
        *PLAYER_COLUMNS,
    )
    .select_from(SportSession)
    .join(Participant, Participant.session_id == SportSession.id)
    .outerjoin(LockedSlot, LockedSlot.id == SportSession.locked_slot_id)
    .outerjoin(RestaurantOption, RestaurantOption.id == SportSession.restaurant_id)
    .where(Participant.user_id == VIEWER_ID)
)
SELECT_BY_PERIOD = {
    period: PagedSelect(
        SELECT_MEMBER_SESSIONS.where(IS_OPEN if period == SessionPeriod.UPCOMING else ~IS_OPEN),
        timestamp_column=func.coalesce(LockedSlot.start, FIRST_START),
        id_column=SportSession.id,
        is_descending=period != SessionPeriod.UPCOMING,
    )
    for period in SessionPeriod
}


def build_summary(row: AnyRow) -> SessionSummary:
    locked_slot = None
    if row.start is not None:
        locked_slot = build_slot_time(
            start=row.start, duration_min=row.duration_min, time_zone=row.time_zone
        )
    return SessionSummary(
        **row._asdict(),
        time_zone_label=format_time_zone(row.time_zone),
        locked_slot=locked_slot,
        player_avatars=[
            build_avatar(
                owner_id=player.owner_id, display_name=player.display_name, photo_id=player.photo_id
            )
            for player in row.first_players
        ],
    )


def list_member_sessions(db: Session, *, user_id: UUID, query: SessionListQuery) -> SessionPage:
    """Return open sessions soonest first, or done and cancelled ones latest first."""
    statement = SELECT_BY_PERIOD[query.period]
    rows, next_cursor = statement.fetch_page(db, query, viewer_id=user_id, now=get_now())
    return SessionPage(items=[build_summary(row) for row in rows], next_cursor=next_cursor)
