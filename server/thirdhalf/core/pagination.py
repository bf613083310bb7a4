"""Keyset pagination over a timestamp and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import Session

from thirdhalf.core.errors import InvalidInputError
from thirdhalf.core.schemas import Schema

Item = TypeVar("Item")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageQuery(Schema):
    cursor: str | None = None
    limit: int = Field(default=20, ge=1, le=100)


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor value", field="cursor"
        ) from error


def fetch_page(
    db: Session,
    statement: AnySelect,
    *,
    page_query: PageQuery,
    timestamp_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
    is_descending: bool,
) -> tuple[Sequence[AnyRow], str | None]:
    """Return one page of the rows of `statement`, and the cursor of the next page."""
    key_columns = (timestamp_column, id_column)
    if page_query.cursor:
        key, boundary = tuple_(*key_columns), decode_cursor(page_query.cursor)
        statement = statement.where(key < boundary if is_descending else key > boundary)
    rows = db.execute(
        statement.add_columns(timestamp_column.label("cursor_time"), id_column.label("cursor_id"))
        .order_by(*(column.desc() if is_descending else column.asc() for column in key_columns))
        .limit(page_query.limit + 1)
    ).all()
    if len(rows) <= page_query.limit:
        return rows, None
    page_rows = rows[:-1]
    return page_rows, encode_cursor(page_rows[-1].cursor_time, page_rows[-1].cursor_id)
