"""Keyset pagination over the distance to a session's spot and the session's id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Double, tuple_
from sqlalchemy.orm import Session

from thirdhalf.core.errors import InvalidInputError
from thirdhalf.core.pagination import AnyRow, AnySelect, PageQuery
from thirdhalf.discover.models import SPOT_LOCATION
from thirdhalf.sessions.models import SportSession

CURSOR_ADAPTER = TypeAdapter(tuple[FiniteFloat, UUID])


def decode_distance_cursor(cursor: str) -> tuple[float, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        message = "cursor is not the nextCursor of a request with lat and lon"
        raise InvalidInputError("invalid_cursor", message, field="cursor") from error


def fetch_nearest_page(
    db: Session, statement: AnySelect, *, page_query: PageQuery, origin: ColumnElement[Any]
) -> tuple[Sequence[AnyRow], str | None]:
    """Return one page of sessions, each with its `distance` in metres, and the next cursor."""
    distance = SPOT_LOCATION.op("<->", return_type=Double)(origin)
    if page_query.cursor:
        boundary = decode_distance_cursor(page_query.cursor)
        statement = statement.where(tuple_(distance, SportSession.id) > boundary)
    rows = db.execute(
        statement.add_columns(distance.label("distance"))
        .order_by("distance", SportSession.id)
        .limit(page_query.limit + 1)
    ).all()
    if len(rows) <= page_query.limit:
        return rows, None
    last_row = rows[page_query.limit - 1]
    cursor = urlsafe_b64encode(CURSOR_ADAPTER.dump_json((last_row.distance, last_row.id)))
    return rows[: page_query.limit], cursor.decode()
