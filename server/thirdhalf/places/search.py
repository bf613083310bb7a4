"""Search-as-you-type over sports venues, parks and towns."""

from typing import Any

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, and_, cast, func, null, select
from sqlalchemy.orm import Session

from thirdhalf.core.pagination import AnySelect
from thirdhalf.places.geography import build_point
from thirdhalf.places.models import IS_SPOT, Place
from thirdhalf.places.schemas import Spot
from thirdhalf.places.search_key import build_search_key, split_search_words

MAX_RESULT_COUNT = 12
MIN_QUERY_LENGTH = 2
NEARBY_RADIUS_METERS = 50_000
MIN_TYPO_SIMILARITY = 0.4
# Ranks a distant venue or park like a town of this size.
DEFAULT_POPULATION = 10_000

Origin = ColumnElement[Any] | None


def match_prefixes(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    return and_(*(column.like(f"% {word}%") for word in split_search_words(query)))


def build_distance(origin: Origin) -> ColumnElement[int]:
    return cast(null() if origin is None else Place.location.op("<->")(origin), Integer)


def build_weighted_distance(origin: Origin) -> ColumnElement[Any]:
    """Return a sort key that prefers nearer places and larger towns."""
    population = func.greatest(Place.population, DEFAULT_POPULATION)
    return func.coalesce(build_distance(origin), 1).op("/")(func.sqrt(population))


def select_spots(origin: Origin) -> AnySelect:
    distance = build_distance(origin).label("distance_meters")
    return (
        select(Place.id, Place.kind, Place.name, Place.locality, Place.lat, Place.lon, distance)
        .where(IS_SPOT)
        .limit(MAX_RESULT_COUNT)
    )


def select_nearby_matches(query: str, origin: Origin) -> AnySelect:
    return (
        select_spots(origin)
        .where(
            match_prefixes(Place.search_text, query),
            func.ST_DWithin(Place.location, origin, NEARBY_RADIUS_METERS, False),
        )
        .order_by(
            (Place.search_name == build_search_key(query)).desc(),
            match_prefixes(Place.search_name, query).desc(),
            build_distance(origin),
        )
    )


def select_worldwide_matches(query: str, origin: Origin) -> AnySelect:
    return (
        select_spots(origin)
        .where(match_prefixes(Place.search_text, query))
        .order_by(
            # A partial word counts in the name only: large cities have hundreds of other names.
            (
                match_prefixes(Place.search_name, query)
                | Place.search_text.contains(build_search_key(query))
            ).desc(),
            build_weighted_distance(origin),
        )
    )


def select_typo_matches(query: str, origin: Origin) -> AnySelect:
    search_key = build_search_key(query)
    name_similarity = func.word_similarity(search_key, Place.search_name)
    return (
        select_spots(origin)
        .where(Place.search_text.op("%>")(search_key))
        .order_by(
            (build_distance(origin) <= NEARBY_RADIUS_METERS).desc(),
            # Similarity is rounded to steps of 0.2, so distance decides between similar names.
            func.floor(name_similarity * 5).desc(),
            build_weighted_distance(origin),
        )
    )


def fetch_spots(db: Session, statement: AnySelect) -> list[Spot]:
    return [Spot.model_validate(row) for row in db.execute(statement).mappings()]


def search_spots(db: Session, *, query: str, lat: float | None, lon: float | None) -> list[Spot]:
    """Return nearby matches, then distant ones; with no match at all, assume a typo."""
    if len(build_search_key(query).strip()) < MIN_QUERY_LENGTH:
        return []
    origin = None if lat is None or lon is None else build_point(lat=lat, lon=lon)
    spots = [] if origin is None else fetch_spots(db, select_nearby_matches(query, origin))
    if len(spots) < MAX_RESULT_COUNT:
        distant_spots = fetch_spots(db, select_worldwide_matches(query, origin))
        spots += [spot for spot in distant_spots if spot not in spots]
    if not spots:
        threshold = str(MIN_TYPO_SIMILARITY)
        db.execute(select(func.set_config("pg_trgm.word_similarity_threshold", threshold, True)))
        spots = fetch_spots(db, select_typo_matches(query, origin))
    return spots[:MAX_RESULT_COUNT]
