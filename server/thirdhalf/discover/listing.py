"""The read model of public sessions."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Text,
    bindparam,
    case,
    exists,
    func,
    select,
)
from sqlalchemy.orm import Session, aliased

from thirdhalf.core.clock import get_now
from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.core.statements import (
    NOW,
    AnyRow,
    AnySelect,
)
from thirdhalf.discover.distance_pagination import NearestFirstSelect
from thirdhalf.discover.models import IS_DISCOVERABLE, SPOT_LOCATION
from thirdhalf.discover.schemas import DiscoverQuery, PublicSession, PublicSessionPage
from thirdhalf.discover.search import parse_search
from thirdhalf.places.geography import ORIGIN
from thirdhalf.places.time_zones import format_time_zone
from thirdhalf.sessions.listing import (
    FUTURE_SLOT_COUNT,
    IS_FUTURE_SLOT,
    IS_OPEN,
    PLAYER_COLUMNS,
)
from thirdhalf.sessions.models import (
    Participant,
    RemovedMember,
    Slot,
    SportSession,
    Visibility,
)
from thirdhalf.sessions.slot_times import build_slot_time
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.blocks import VIEWER_ID
from thirdhalf.users.models import User
from thirdhalf.users.visibility import IS_LISTED_USER

NEARBY_RADIUS_METERS = 50_000

NextSlot = aliased(Slot)


IS_LOCKED = SportSession.locked_slot_id.is_not(None)
HAS_EARLIER_SLOT = exists().where(IS_FUTURE_SLOT, Slot.start < NextSlot.start)
IS_NEXT_SLOT = case(
    (IS_LOCKED, NextSlot.id == SportSession.locked_slot_id), else_=~HAS_EARLIER_SLOT
)
IS_MEMBER = exists().where(
    Participant.session_id == SportSession.id, Participant.user_id == VIEWER_ID
)
WAS_REMOVED = exists().where(
    RemovedMember.session_id == SportSession.id, RemovedMember.user_id == VIEWER_ID
)

# The sessions that have not started and that the viewer is not barred from.
SELECT_UPCOMING_SESSIONS = (
    select(
        SportSession.id,
        SportSession.sport,
        SportSession.spot_name,
        SportSession.time_zone,
        SportSession.max_players,
        NextSlot.start,
        NextSlot.duration_min,
        IS_LOCKED.label("is_locked"),
        IS_MEMBER.label("is_member"),
        FUTURE_SLOT_COUNT,
        *PLAYER_COLUMNS,
    )
    .join_from(SportSession, NextSlot, NextSlot.session_id == SportSession.id)
    .join(User, User.id == SportSession.organiser_id)
    .where(NextSlot.start > NOW, IS_NEXT_SLOT, IS_LISTED_USER, ~WAS_REMOVED)
)


def order_by_date(statement: AnySelect) -> PagedSelect:
    return PagedSelect(
        statement, timestamp_column=NextSlot.start, id_column=SportSession.id, is_descending=False
    )


SELECT_ORGANISED_SESSIONS = order_by_date(
    SELECT_UPCOMING_SESSIONS.where(
        SportSession.organiser_id == bindparam("organiser_id"),
        SportSession.visibility == Visibility.PUBLIC,
        IS_OPEN,
    )
)


@lru_cache
def select_discoverable_sessions(
    *, has_sport: bool, has_position: bool, search_condition: ColumnElement[bool] | None
) -> PagedSelect | NearestFirstSelect:
    statement = SELECT_UPCOMING_SESSIONS.where(IS_DISCOVERABLE)
    if has_sport:
        statement = statement.where(
            func.lower(SportSession.sport) == func.lower(bindparam("sport", type_=Text))
        )
    if search_condition is not None:
        statement = statement.where(search_condition)
    elif has_position:
        statement = statement.where(func.ST_DWithin(SPOT_LOCATION, ORIGIN, NEARBY_RADIUS_METERS))
    return NearestFirstSelect(statement) if has_position else order_by_date(statement)


def build_public_session(row: AnyRow) -> PublicSession:
    columns = row._asdict()
    return PublicSession(
        **columns,
        time_zone_label=format_time_zone(row.time_zone),
        next_slot=build_slot_time(
            start=row.start, duration_min=row.duration_min, time_zone=row.time_zone
        ),
        distance_meters=round(row.distance) if "distance" in columns else None,
        player_avatars=[
            build_avatar(owner_id=player.owner_id, display_name=player.display_name, photo_id=None)
            for player in row.first_players
        ],
    )


def discover_sessions(db: Session, *, viewer_id: UUID, query: DiscoverQuery) -> PublicSessionPage:
    """Return the nearest sessions first, or the soonest if `query` has no position."""
    condition, search_parameters = (
        parse_search(db, query=query.query, lat=query.lat, lon=query.lon)
        if query.query
        else (None, {})
    )
    statement = select_discoverable_sessions(
        has_sport=bool(query.sport),
        has_position=query.lat is not None and query.lon is not None,
        search_condition=condition,
    )
    rows, next_cursor = statement.fetch_page(
        db,
        query,
        viewer_id=viewer_id,
        now=get_now(),
        sport=query.sport,
        lat=query.lat,
        lon=query.lon,
        **search_parameters,
    )
    return PublicSessionPage(items=list(map(build_public_session, rows)), next_cursor=next_cursor)


def list_organised_sessions(
    db: Session, *, organiser_id: UUID, viewer_id: UUID, query: PageQuery
) -> PublicSessionPage:
    rows, next_cursor = SELECT_ORGANISED_SESSIONS.fetch_page(
        db, query, organiser_id=organiser_id, viewer_id=viewer_id, now=get_now()
    )
    return PublicSessionPage(items=list(map(build_public_session, rows)), next_cursor=next_cursor)
