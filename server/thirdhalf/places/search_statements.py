"""The statements of spot search.

Each ranks a bounded set of candidates, the nearest spots and the best towns, so its cost does not
depend on the number of places that match.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    Double,
    Integer,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    null,
    select,
    union_all,
)

from thirdhalf.core.statements import AnySelect, inline_number
from thirdhalf.places.geography import ORIGIN
from thirdhalf.places.models import IS_SPOT, IS_TOWN, Place

MAX_RESULT_COUNT = 12
MAX_NEAREST_CANDIDATE_COUNT = 48
MAX_PREFIX_CANDIDATE_COUNT = 300
NEARBY_RADIUS_METERS = 50_000
# Ranks a distant venue or park like a town of this size.
DEFAULT_POPULATION = 10_000

SEARCH_KEY = bindparam("search_key", type_=Text)
DISTANCE = Place.location.op("<->", return_type=Double)(ORIGIN)
IS_NEARBY = func.ST_DWithin(Place.location, ORIGIN, NEARBY_RADIUS_METERS, False)
POPULATION = func.greatest(Place.population, DEFAULT_POPULATION)


def match_prefixes(column: SQLColumnExpression[str], word_count: int) -> ColumnElement[bool]:
    return and_(*(column.like(bindparam(f"pattern_{index}")) for index in range(word_count)))


def select_nearest_spots(
    *conditions: ColumnElement[bool], limit: int = MAX_NEAREST_CANDIDATE_COUNT
) -> AnySelect:
    return (
        select(Place.id).where(IS_SPOT, *conditions).order_by(DISTANCE).limit(inline_number(limit))
    )


def select_similar_spots(*, has_origin: bool) -> AnySelect:
    """Similarity alone excludes few index pages, so a radius or a prefix bounds the scan."""
    if has_origin:
        return select_nearest_spots(IS_NEARBY, Place.search_text.op("%>")(SEARCH_KEY))
    has_prefix = Place.search_text.like(bindparam("start_pattern"))
    prefix_matches = select_nearest_spots(has_prefix, limit=MAX_PREFIX_CANDIDATE_COUNT)
    spots = prefix_matches.add_columns(Place.search_text).subquery()
    similar_spots = select(spots.c.id).where(spots.c.search_text.op("%>")(SEARCH_KEY))
    return similar_spots.limit(inline_number(MAX_NEAREST_CANDIDATE_COUNT))


def select_candidates(spots: AnySelect, best_towns: AnySelect) -> AnySelect:
    towns = best_towns.where(IS_TOWN).limit(inline_number(MAX_RESULT_COUNT))
    candidate_ids: CompoundSelect[str] = union_all(spots, towns)
    columns = (Place.id, Place.kind, Place.name, Place.locality, Place.lat, Place.lon)
    return select(*columns).where(Place.id.in_(candidate_ids))


def rank_candidates(
    candidates: AnySelect, *relevance_keys: ColumnElement[Any], has_origin: bool
) -> AnySelect:
    """Sort by `relevance_keys`, highest first, and then prefer nearer places and larger towns."""
    distance = cast(DISTANCE if has_origin else null(), Integer)
    weighted_distance = func.coalesce(distance, 1).op("/")(func.sqrt(POPULATION))
    return (
        candidates.add_columns(distance.label("distance_meters"))
        .order_by(*(key.desc() for key in relevance_keys), weighted_distance)
        .limit(inline_number(MAX_RESULT_COUNT))
    )


@cache
def select_prefix_matches(*, word_count: int, has_origin: bool) -> AnySelect:
    matches_name = match_prefixes(Place.search_name, word_count)
    # A partial word counts in the name only: large cities have hundreds of other names.
    is_strong_match = matches_name | Place.search_text.contains(SEARCH_KEY)
    candidates = select_candidates(
        select_nearest_spots(match_prefixes(Place.search_text, word_count)),
        select(Place.id).where(is_strong_match).order_by(POPULATION.desc()),
    )
    is_exact = Place.search_name == SEARCH_KEY
    nearby_keys = [IS_NEARBY, IS_NEARBY & is_exact, IS_NEARBY & matches_name] if has_origin else []
    return rank_candidates(candidates, *nearby_keys, is_strong_match, has_origin=has_origin)


@cache
def select_typo_matches(*, has_origin: bool) -> AnySelect:
    # Similarity is rounded to steps of 0.2, so distance decides between similar names.
    similarity = func.floor(func.word_similarity(SEARCH_KEY, Place.search_name) * 5)
    # Two swapped letters change four trigrams, so similarity underrates the most common typo.
    matches_swap = Place.search_text.like(any_(bindparam("swap_patterns", type_=ARRAY(Text))))
    candidates = select_candidates(
        select_similar_spots(has_origin=has_origin),
        select(Place.id)
        .where(Place.search_name.op("%>")(SEARCH_KEY))
        .order_by(matches_swap.desc(), similarity.desc(), POPULATION.desc()),
    )
    nearby_keys = [IS_NEARBY] if has_origin else []
    return rank_candidates(
        candidates, matches_swap, *nearby_keys, similarity, has_origin=has_origin
    )
