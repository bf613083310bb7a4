from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import (
    bindparam,
    func,
)
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import InvalidInputError
from thirdhalf.core.statements import execute_statement
from thirdhalf.profiles.played_sessions import select_player_sessions
from thirdhalf.profiles.schemas import WeekDay, WeeklyProgress, WeekSession
from thirdhalf.sessions.models import SCHEDULED_STATUSES, SessionStatus, Slot, SportSession

TIME_ZONE_NAMES = available_timezones()

SELECT_WEEK_SESSIONS = (
    select_player_sessions(SessionStatus.DONE, *SCHEDULED_STATUSES)
    .add_columns(
        SportSession.id,
        SportSession.sport,
        (SportSession.status == SessionStatus.DONE).label("is_done"),
        Slot.start,
    )
    .join(Slot, Slot.id == SportSession.locked_slot_id)
    .where(Slot.start >= bindparam("week_start"), Slot.start < bindparam("week_end"))
    .order_by(Slot.start)
)
COUNT_DONE_SESSIONS = select_player_sessions(SessionStatus.DONE).add_columns(func.count())


def parse_time_zone(name: str) -> ZoneInfo:
    if name not in TIME_ZONE_NAMES:
        raise InvalidInputError("invalid_time_zone", "timeZone is no IANA name", field="timeZone")
    return ZoneInfo(name)


def get_weekly_progress(db: Session, *, user_id: UUID, time_zone: str) -> WeeklyProgress:
    """A session belongs to the Monday-to-Sunday week of its start in `time_zone`."""
    zone = parse_time_zone(time_zone)
    today = get_now().astimezone(zone).date()
    dates = [today + timedelta(days=index - today.weekday()) for index in range(7)]
    week_start = datetime.combine(dates[0], time.min, zone)
    rows = execute_statement(
        db,
        SELECT_WEEK_SESSIONS,
        viewer_id=user_id,
        week_start=week_start,
        week_end=week_start + timedelta(weeks=1),
    ).all()
    days = [WeekDay(day=day, is_today=day == today, sessions=[]) for day in dates]
    for row in rows:
        days[row.start.astimezone(zone).weekday()].sessions.append(WeekSession(**row._asdict()))

    total_done_count = execute_statement(db, COUNT_DONE_SESSIONS, viewer_id=user_id).scalar_one()
    return WeeklyProgress(
        done_count=sum(row.is_done for row in rows), total_done_count=total_done_count, days=days
    )
