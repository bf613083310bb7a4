"""Discover's expressions over the sessions table, and the indexes that serve its queries.

Constants are inlined in the SQL: a prepared statement cannot match these indexes otherwise.
"""

from sqlalchemy import (
    ColumnElement,
    Function,
    Index,
    Text,
    and_,
    func,
    literal_column,
    quoted_name,
)

from thirdhalf.core.statements import inline_text
from thirdhalf.sessions.models import (
    RESTAURANT_PENDING_STATUSES,
    SessionStatus,
    Slot,
    SportSession,
    Visibility,
)

DISCOVERABLE_STATUSES = (SessionStatus.VOTING, *RESTAURANT_PENDING_STATUSES)
COMBINING_MARK_PATTERN = r"[\u0300-\u036f]"


def remove_accents(text: ColumnElement[str]) -> ColumnElement[str]:
    # The quotes select the function instead of the NORMALIZE keyword, whose syntax differs.
    decomposed_text = Function(
        quoted_name("normalize", quote=True), text, inline_text("NFKD"), type_=Text
    )
    return func.regexp_replace(
        decomposed_text, *map(inline_text, [COMBINING_MARK_PATTERN, "", "g"]), type_=Text
    )


IS_DISCOVERABLE = and_(
    SportSession.visibility == inline_text(Visibility.PUBLIC),
    SportSession.status.in_([inline_text(status) for status in DISCOVERABLE_STATUSES]),
)
SPOT_LOCATION = func.geography(
    func.ST_Point(SportSession.spot_lon, SportSession.spot_lat, literal_column("4326"))
)
# `op` renders the parentheses of PostgreSQL's own text of the index, which Alembic compares.
SEARCH_TEXT = remove_accents(
    SportSession.sport.op("||")(inline_text(" ")).op("||")(SportSession.spot_name)
)

Index(
    "ix_sessions_discover",
    SPOT_LOCATION,
    SEARCH_TEXT.label("search_text"),
    postgresql_using="gist",
    postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
    postgresql_where=IS_DISCOVERABLE,
)
Index("ix_slots_start", Slot.start)
