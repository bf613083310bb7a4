"""Keyset pagination over the distance to a session's spot and the session's id."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import (
    Double,
    bindparam,
    tuple_,
)
from sqlalchemy.orm import Session

from thirdhalf.core.pagination import CursorCodec, PageQuery
from thirdhalf.core.statements import (
    AnyRow,
    AnySelect,
    execute_statement,
)
from thirdhalf.discover.models import SPOT_LOCATION
from thirdhalf.places.geography import ORIGIN
from thirdhalf.sessions.models import SportSession

DISTANCE_CODEC: CursorCodec[float] = CursorCodec(
    TypeAdapter(tuple[FiniteFloat, UUID]),
    "cursor is not the nextCursor of a request with lat and lon",
)
DISTANCE = SPOT_LOCATION.op("<->", return_type=Double)(ORIGIN)


class NearestFirstSelect:
    """The statements for the first and the later pages of a select of sessions."""

    def __init__(self, statement: AnySelect) -> None:
        # With the id as a second key, PostgreSQL sorts all matches instead of scanning the index.
        self.first_page = (
            statement.add_columns(DISTANCE.label("distance"))
            .order_by("distance")
            .fetch(bindparam("row_count"), with_ties=True)
        )
        boundary = tuple_(bindparam("boundary_distance"), bindparam("boundary_id"))
        self.later_page = self.first_page.where(tuple_(DISTANCE, SportSession.id) > boundary)

    def fetch_page(
        self, db: Session, page_query: PageQuery, **parameters: object
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return one page of sessions, each with its `distance` in metres, and the next cursor."""
        statement = self.first_page
        if page_query.cursor:
            statement = self.later_page
            boundary_distance, boundary_id = DISTANCE_CODEC.decode_cursor(page_query.cursor)
            parameters.update(boundary_distance=boundary_distance, boundary_id=boundary_id)
        result = execute_statement(db, statement, row_count=page_query.limit + 1, **parameters)
        rows = sorted(result, key=lambda row: (row.distance, row.id))
        if len(rows) <= page_query.limit:
            return rows, None
        last_row = rows[page_query.limit - 1]
        cursor = DISTANCE_CODEC.encode_cursor(last_row.distance, last_row.id)
        return rows[: page_query.limit], cursor
