from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, NotFoundError
from thirdhalf.core.text import get_comparison_key
from thirdhalf.places.restaurants import find_nearby_restaurants, format_address
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.announcements import publish_status_change
from thirdhalf.sessions.models import (
    RESTAURANT_PENDING_STATUSES,
    RestaurantOption,
    SessionStatus,
    SportSession,
)

MAX_OPTION_COUNT = 20


def get_option(db: Session, *, session_id: UUID, option_id: UUID) -> RestaurantOption:
    option = db.get(RestaurantOption, option_id)
    if option is None or option.session_id != session_id:
        raise NotFoundError("option_not_found", f"session {session_id} has no option {option_id}")
    return option


def add_nearby_options(db: Session, *, session: SportSession) -> list[RestaurantOption]:
    options = [
        RestaurantOption(
            session_id=session.id,
            place_id=restaurant.place.id,
            name=restaurant.place.name,
            address=format_address(restaurant),
            lat=restaurant.place.lat,
            lon=restaurant.place.lon,
            distance_meters=restaurant.distance_meters,
            cuisine=restaurant.place.cuisine,
        )
        for restaurant in find_nearby_restaurants(db, lat=session.spot_lat, lon=session.spot_lon)
    ]
    db.add_all(options)
    return options


def add_named_option(db: Session, *, session: SportSession, name: str, address: str) -> None:
    require_status(session, *RESTAURANT_PENDING_STATUSES)
    names = db.scalars(select(RestaurantOption.name).filter_by(session_id=session.id)).all()
    if get_comparison_key(name) in map(get_comparison_key, names):
        raise ConflictError("option_duplicate", "name belongs to another option", field="name")
    if len(names) >= MAX_OPTION_COUNT:
        raise ConflictError("too_many_options", f"session has {MAX_OPTION_COUNT} options already")
    db.add(RestaurantOption(session_id=session.id, name=name, address=address))
    session.status = SessionStatus.RESTAURANT_VOTING
    publish_status_change(db, session=session)
