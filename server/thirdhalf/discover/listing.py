"""The read model of public sessions."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, exists, func, select
from sqlalchemy.orm import Session, aliased

from thirdhalf.core.clock import get_now
from thirdhalf.core.pagination import AnyRow, AnySelect, PageQuery, fetch_page
from thirdhalf.discover.distance_pagination import fetch_nearest_page
from thirdhalf.discover.models import IS_DISCOVERABLE, SPOT_LOCATION
from thirdhalf.discover.schemas import DiscoverQuery, PublicSession, PublicSessionPage
from thirdhalf.discover.search import build_search_condition
from thirdhalf.places.geography import build_point
from thirdhalf.places.time_zones import format_time_zone
from thirdhalf.sessions.listing import MAX_AVATAR_COUNT, list_players
from thirdhalf.sessions.models import (
    OPEN_STATUSES,
    Participant,
    RemovedMember,
    Slot,
    SportSession,
    Visibility,
)
from thirdhalf.sessions.slot_times import build_slot_time
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.models import User
from thirdhalf.users.visibility import build_listed_user_condition

NEARBY_RADIUS_METERS = 50_000

NextSlot = aliased(Slot)


def select_upcoming_sessions(viewer_id: UUID) -> AnySelect:
    """Select the sessions that have not started and that `viewer_id` is not barred from."""
    now = get_now()
    is_future_slot = (Slot.session_id == SportSession.id) & (Slot.start > now)
    is_locked = SportSession.locked_slot_id.is_not(None)
    has_earlier_slot = exists().where(is_future_slot, Slot.start < NextSlot.start)
    is_next_slot = case(
        (is_locked, NextSlot.id == SportSession.locked_slot_id), else_=~has_earlier_slot
    )
    is_member = exists().where(
        Participant.session_id == SportSession.id, Participant.user_id == viewer_id
    )
    was_removed = exists().where(
        RemovedMember.session_id == SportSession.id, RemovedMember.user_id == viewer_id
    )
    return (
        select(
            SportSession.id,
            SportSession.sport,
            SportSession.spot_name,
            SportSession.time_zone,
            SportSession.max_players,
            NextSlot.start,
            NextSlot.duration_min,
            is_locked.label("is_locked"),
            is_member.label("is_member"),
            select(func.count()).where(is_future_slot).label("future_slot_count"),
        )
        .join_from(SportSession, NextSlot, NextSlot.session_id == SportSession.id)
        .join(User, User.id == SportSession.organiser_id)
        .where(NextSlot.start > now, is_next_slot)
        .where(build_listed_user_condition(viewer_id), ~was_removed)
    )


def build_public_session(row: AnyRow, *, players: list[AnyRow]) -> PublicSession:
    columns = row._asdict()
    return PublicSession(
        **columns,
        time_zone_label=format_time_zone(row.time_zone),
        next_slot=build_slot_time(
            start=row.start, duration_min=row.duration_min, time_zone=row.time_zone
        ),
        distance_meters=round(row.distance) if "distance" in columns else None,
        player_count=len(players),
        player_avatars=[
            build_avatar(owner_id=player.owner_id, display_name=player.display_name, photo_id=None)
            for player in players[:MAX_AVATAR_COUNT]
        ],
    )


def build_page(
    db: Session, *, rows: Sequence[AnyRow], next_cursor: str | None
) -> PublicSessionPage:
    players = list_players(db, session_ids=[row.id for row in rows])
    items = [build_public_session(row, players=players[row.id]) for row in rows]
    return PublicSessionPage(items=items, next_cursor=next_cursor)


def list_by_date(db: Session, statement: AnySelect, *, query: PageQuery) -> PublicSessionPage:
    rows, next_cursor = fetch_page(
        db,
        statement,
        page_query=query,
        timestamp_column=statement.selected_columns.start,
        id_column=SportSession.id,
        is_descending=False,
    )
    return build_page(db, rows=rows, next_cursor=next_cursor)


def discover_sessions(db: Session, *, viewer_id: UUID, query: DiscoverQuery) -> PublicSessionPage:
    """Return the nearest sessions first, or the soonest if `query` has no position."""
    statement = select_upcoming_sessions(viewer_id).where(IS_DISCOVERABLE)
    if query.sport:
        statement = statement.where(func.lower(SportSession.sport) == func.lower(query.sport))
    if query.query:
        statement = statement.where(build_search_condition(db, query=query.query))
    if query.lat is None or query.lon is None:
        return list_by_date(db, statement, query=query)

    origin = build_point(lat=query.lat, lon=query.lon)
    if not query.query:
        statement = statement.where(func.ST_DWithin(SPOT_LOCATION, origin, NEARBY_RADIUS_METERS))
    rows, next_cursor = fetch_nearest_page(db, statement, page_query=query, origin=origin)
    return build_page(db, rows=rows, next_cursor=next_cursor)


def list_organised_sessions(
    db: Session, *, organiser_id: UUID, viewer_id: UUID, query: PageQuery
) -> PublicSessionPage:
    statement = select_upcoming_sessions(viewer_id).where(
        SportSession.organiser_id == organiser_id,
        SportSession.visibility == Visibility.PUBLIC,
        SportSession.status.in_(OPEN_STATUSES),
    )
    return list_by_date(db, statement, query=query)
