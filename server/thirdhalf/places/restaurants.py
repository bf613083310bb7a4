from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import (
    Float,
    Integer,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.places.geography import ORIGIN
from thirdhalf.places.models import IS_RESTAURANT, Place
from thirdhalf.places.opening_hours import OpeningStatus, evaluate_opening_hours

SEARCH_RADII_METERS = (1500, 5000)
MAX_RESTAURANT_COUNT = 10
MAX_CANDIDATE_COUNT = 100

DISTANCE = Place.location.op("<->", return_type=Float[float]())(ORIGIN)
SELECT_CANDIDATES = (
    select(Place, DISTANCE)
    .where(
        IS_RESTAURANT, func.ST_DWithin(Place.location, ORIGIN, bindparam("radius", type_=Integer))
    )
    .order_by(DISTANCE)
    .limit(MAX_CANDIDATE_COUNT)
)


@dataclass(frozen=True)
class NearbyRestaurant:
    place: Place
    distance_meters: int
    opening_status: OpeningStatus


def find_nearby_restaurants(
    db: Session, *, lat: float, lon: float, meal_start: datetime, time_zone: str
) -> list[NearbyRestaurant]:
    """Return the nearest restaurants that are not known to be closed at `meal_start`.

    The result comes from the first search radius that contains any.
    """
    for radius_meters in SEARCH_RADII_METERS:
        candidates = db.execute(
            SELECT_CANDIDATES, {"lat": lat, "lon": lon, "radius": radius_meters}
        )
        restaurants = []
        for place, meters in candidates:
            status = evaluate_opening_hours(place, instant=meal_start, time_zone=time_zone)
            if status.is_open is not False:
                restaurants.append(NearbyRestaurant(place, round(meters), status))
        if restaurants:
            return restaurants[:MAX_RESTAURANT_COUNT]
    return []


def format_distance(distance_meters: int) -> str:
    rounded_meters = max(10, round(distance_meters, -1))
    return f"{rounded_meters} m" if rounded_meters < 1000 else f"{distance_meters / 1000:.1f} km"


def format_address(restaurant: NearbyRestaurant) -> str:
    """Return street and town, with the distance instead of an unknown street."""
    place = restaurant.place
    street = place.street_address or f"{format_distance(restaurant.distance_meters)} away"
    return f"{street}, {place.locality}" if place.locality else street
