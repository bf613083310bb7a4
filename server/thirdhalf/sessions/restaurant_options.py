from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from thirdhalf.core.errors import ConflictError, NotFoundError
from thirdhalf.core.text import get_comparison_key
from thirdhalf.places.restaurants import find_nearby_restaurants, format_address
from thirdhalf.sessions.access import require_status
from thirdhalf.sessions.events import publish_status_change
from thirdhalf.sessions.models import (
    RESTAURANT_PENDING_STATUSES,
    RestaurantOption,
    SessionStatus,
    Slot,
    SportSession,
)

MAX_OPTION_COUNT = 20


class OptionNotFoundError(NotFoundError):
    def __init__(self, *, session_id: UUID, option_id: UUID) -> None:
        super().__init__("option_not_found", f"session {session_id} has no option {option_id}")


def get_option(db: Session, *, session_id: UUID, option_id: UUID) -> RestaurantOption:
    option = db.get(RestaurantOption, option_id)
    if option is None or option.session_id != session_id:
        raise OptionNotFoundError(session_id=session_id, option_id=option_id)
    return option


def store_nearby_options(db: Session, *, session: SportSession) -> list[RestaurantOption]:
    """Add or update the options for the locked slot; return the earlier ones that dropped out."""
    slot = db.get_one(Slot, session.locked_slot_id)
    restaurants = find_nearby_restaurants(
        db,
        lat=session.spot_lat,
        lon=session.spot_lon,
        meal_start=slot.start + timedelta(minutes=slot.duration_min),
        time_zone=session.time_zone,
    )
    options = db.scalars(select(RestaurantOption).filter_by(session_id=session.id))
    earlier_options = {option.place_id: option for option in options if option.place_id}
    for restaurant in restaurants:
        place = restaurant.place
        option = earlier_options.pop(place.id, None) or RestaurantOption(
            session_id=session.id, place_id=place.id
        )
        option.name, option.lat, option.lon = place.name, place.lat, place.lon
        option.address = format_address(restaurant)
        option.distance_meters = restaurant.distance_meters
        option.cuisine = place.cuisine
        option.has_listed_hours = restaurant.opening_status.is_open is not None
        option.local_closing_time = restaurant.opening_status.local_closing_time
        db.add(option)
    return list(earlier_options.values())


def refresh_options(db: Session, *, session: SportSession) -> None:
    """Recompute the options and the status after a lock, or a change of its time or spot.

    Options added by name stay, and so do the votes of those that remain. If the winner drops out,
    the vote reopens.
    """
    for dropped_option in store_nearby_options(db, session=session):
        if dropped_option.id == session.restaurant_id:
            session.restaurant_id = None
            session.is_restaurant_decided = False
            db.flush()
        db.delete(dropped_option)
    if not session.is_restaurant_decided:
        has_options = db.scalar(select(exists().where(RestaurantOption.session_id == session.id)))
        session.status = SessionStatus.RESTAURANT_VOTING if has_options else SessionStatus.LOCKED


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
