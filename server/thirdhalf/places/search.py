"""Search-as-you-type over sports venues, parks and towns."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from thirdhalf.core.statements import execute_statement
from thirdhalf.places.schemas import Spot
from thirdhalf.places.search_key import build_search_key
from thirdhalf.places.search_statements import select_prefix_matches, select_typo_matches

MIN_QUERY_LENGTH = 2
MIN_SWAP_WORD_LENGTH = 4
MIN_TYPO_SIMILARITY = 0.35
# Applies to venues and parks in a search without a position.
TYPO_FREE_PREFIX_LENGTH = 3

# The setting lasts for the connection, because a reader has no transaction to scope it to.
SET_TYPO_THRESHOLD = select(
    func.set_config("pg_trgm.word_similarity_threshold", str(MIN_TYPO_SIMILARITY), False)
)


def build_swap_patterns(words: list[str]) -> list[str]:
    """Return a LIKE pattern for each way to swap two adjacent letters of one of `words`."""
    return [
        f"% {word[:index]}{word[index + 1]}{word[index]}{word[index + 2 :]} %"
        for word in words
        if len(word) >= MIN_SWAP_WORD_LENGTH
        for index in range(len(word) - 1)
    ]


def search_spots(db: Session, *, query: str, lat: float | None, lon: float | None) -> list[Spot]:
    """Return nearby matches, then distant ones; with no match at all, assume a typo."""
    search_key = build_search_key(query)
    if len(search_key.strip()) < MIN_QUERY_LENGTH:
        return []
    words = search_key.split()
    has_origin = lat is not None and lon is not None
    # Without a position, the index scan starts at an arbitrary point.
    parameters = {"search_key": search_key, "lat": lat or 0.0, "lon": lon or 0.0}
    patterns = {f"pattern_{index}": f"% {word}%" for index, word in enumerate(words)}
    statement = select_prefix_matches(word_count=len(words), has_origin=has_origin)
    rows = execute_statement(db, statement, **parameters, **patterns).all()
    if not rows:
        execute_statement(db, SET_TYPO_THRESHOLD)
        rows = execute_statement(
            db,
            select_typo_matches(has_origin=has_origin),
            **parameters,
            start_pattern=f"% {words[0][:TYPO_FREE_PREFIX_LENGTH]}%",
            swap_patterns=build_swap_patterns(words),
        ).all()
    return [Spot(**row._asdict()) for row in rows]
