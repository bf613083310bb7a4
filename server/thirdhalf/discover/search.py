"""The condition that Discover's search field stands for."""

import unicodedata
from collections.abc import Iterable
from functools import lru_cache
from itertools import combinations

import regex
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    and_,
    any_,
    bindparam,
    false,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import Session

from thirdhalf.core.statements import AnyRow, execute_statement
from thirdhalf.discover.models import SEARCH_TEXT, SPOT_LOCATION, remove_accents
from thirdhalf.places.geography import bind_point
from thirdhalf.places.models import IS_TOWN, Place
from thirdhalf.places.search_key import build_search_key

TOWN_RADIUS_METERS = 15_000
MIN_TOWN_NAME_LENGTH = 3
# Excludes punctuation, and with it the wildcards and the escape character of LIKE.
WORD = regex.compile(r"[^\s\p{P}]+")


SELECT_TOWN = (
    select(Place.search_name, Place.lat, Place.lon)
    .where(IS_TOWN, Place.search_name == any_(bindparam("names", type_=ARRAY(Text))))
    .order_by(
        func.length(Place.search_name).desc(),
        Place.location.op("<->")(bind_point("origin_lat", "origin_lon")),
        Place.population.desc().nulls_last(),
    )
    .limit(1)
)
IS_IN_TOWN = func.ST_DWithin(SPOT_LOCATION, bind_point("town_lat", "town_lon"), TOWN_RADIUS_METERS)


def match_patterns(parameter_names: Iterable[str]) -> ColumnElement[bool]:
    patterns = [remove_accents(bindparam(name, type_=Text)) for name in parameter_names]
    return and_(true(), *map(SEARCH_TEXT.ilike, patterns))


@lru_cache
def build_search_condition(
    other_parameters: tuple[str, ...], town_parameters: tuple[str, ...]
) -> ColumnElement[bool]:
    """The result is cached, so that it can be the cache key of a statement."""
    matches_town = or_(match_patterns(town_parameters), IS_IN_TOWN) if town_parameters else true()
    return and_(match_patterns(other_parameters), matches_town)


def build_patterns(words: list[str], *, prefix: str) -> dict[str, object]:
    return {f"{prefix}_{index}": f"%{word}%" for index, word in enumerate(words)}


def find_named_town(
    db: Session, *, query: str, lat: float | None, lon: float | None
) -> AnyRow | None:
    """Return the town with the longest name in `query`; of several, the nearest or the largest."""
    words = build_search_key(query).split()
    phrases = [" ".join(words[start:end]) for start, end in combinations(range(len(words) + 1), 2)]
    names = [f" {phrase} " for phrase in phrases if len(phrase) >= MIN_TOWN_NAME_LENGTH]
    return execute_statement(db, SELECT_TOWN, names=names, origin_lat=lat, origin_lon=lon).first()


def parse_search(
    db: Session, *, query: str, lat: float | None, lon: float | None
) -> tuple[ColumnElement[bool], dict[str, object]]:
    """Return a condition and its parameters.

    It matches if each word of `query` is in the sport or spot name, or names a town near the spot.
    """
    words = WORD.findall(unicodedata.normalize("NFKC", query))
    if not words:
        return false(), {}
    town = find_named_town(db, query=query, lat=lat, lon=lon)
    town_words = [word for word in words if town and build_search_key(word) in town.search_name]
    other_words = [word for word in words if word not in town_words]
    town_patterns = build_patterns(town_words, prefix="town_word")
    other_patterns = build_patterns(other_words, prefix="other_word")
    town_position = {"town_lat": town.lat, "town_lon": town.lon} if town else {}
    condition = build_search_condition(tuple(other_patterns), tuple(town_patterns))
    return condition, {**other_patterns, **town_patterns, **town_position}
