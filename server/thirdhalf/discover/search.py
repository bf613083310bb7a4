"""The condition that Discover's search field stands for."""

import unicodedata

import regex
from sqlalchemy import ColumnElement, and_, false, func, literal, or_, select, true
from sqlalchemy.orm import Session

from thirdhalf.core.pagination import AnyRow
from thirdhalf.discover.models import SEARCH_TEXT, SPOT_LOCATION, remove_accents
from thirdhalf.places.geography import build_point
from thirdhalf.places.models import IS_SPOT, IS_TOWN, Place
from thirdhalf.places.search_key import build_search_key

TOWN_RADIUS_METERS = 15_000
# The trigram index cannot serve a shorter word.
MIN_TOWN_WORD_LENGTH = 3
# Excludes punctuation, and with it the wildcards and the escape character of LIKE.
WORD = regex.compile(r"[^\s\p{P}]+")


def build_text_condition(words: list[str]) -> ColumnElement[bool]:
    patterns = [remove_accents(literal(f"%{word}%")) for word in words]
    return and_(true(), *map(SEARCH_TEXT.ilike, patterns))


def find_named_town(db: Session, *, query: str) -> AnyRow | None:
    """Return the most populous town whose whole name occurs in `query`."""
    query_key = build_search_key(query)
    words = [word for word in query_key.split() if len(word) >= MIN_TOWN_WORD_LENGTH]
    if not words:
        return None
    return db.execute(
        select(Place.search_name, Place.lat, Place.lon)
        .where(
            IS_SPOT,
            IS_TOWN,
            or_(*(Place.search_text.like(f"% {word} %") for word in words)),
            literal(query_key).contains(Place.search_name),
        )
        .order_by(Place.population.desc().nulls_last())
        .limit(1)
    ).one_or_none()


def build_search_condition(db: Session, *, query: str) -> ColumnElement[bool]:
    """Match if each word of `query` is in the sport or spot name, or names a town near the spot."""
    words = WORD.findall(unicodedata.normalize("NFKC", query))
    if not words:
        return false()
    town = find_named_town(db, query=query)
    if town is None:
        return build_text_condition(words)
    other_words = [word for word in words if build_search_key(word) not in town.search_name]
    is_in_town = func.ST_DWithin(
        SPOT_LOCATION, build_point(lat=town.lat, lon=town.lon), TOWN_RADIUS_METERS
    )
    return or_(build_text_condition(words), and_(is_in_town, build_text_condition(other_words)))
