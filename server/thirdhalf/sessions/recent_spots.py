from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.statements import execute_statement
from thirdhalf.sessions.models import SportSession
from thirdhalf.sessions.response_schemas import RecentSpot

MAX_SPOT_COUNT = 5
SCANNED_SESSION_COUNT = 50

SELECT_LATEST_SPOTS = (
    select(SportSession.spot_name, SportSession.spot_lat, SportSession.spot_lon)
    .filter_by(organiser_id=bindparam("organiser_id"))
    .order_by(SportSession.created_at.desc())
    .limit(SCANNED_SESSION_COUNT)
)


def list_recent_spots(db: Session, *, organiser_id: UUID) -> list[RecentSpot]:
    """Return the distinct spots of the organiser's latest sessions, latest first."""
    rows = execute_statement(db, SELECT_LATEST_SPOTS, organiser_id=organiser_id)
    spots_by_name: dict[str, RecentSpot] = {}
    for name, lat, lon in rows:
        spots_by_name.setdefault(name, RecentSpot(name=name, lat=lat, lon=lon))
    return list(spots_by_name.values())[:MAX_SPOT_COUNT]
