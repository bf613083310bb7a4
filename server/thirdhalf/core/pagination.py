"""Keyset pagination over a timestamp and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import DateTime, Label, SQLColumnExpression, Uuid, bindparam, tuple_
from sqlalchemy.orm import Session

from thirdhalf.core.errors import InvalidInputError
from thirdhalf.core.schemas import Schema
from thirdhalf.core.statements import AnyRow, AnySelect, execute_statement

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageQuery(Schema):
    cursor: str | None = None
    limit: int = Field(default=20, ge=1, le=100)


@dataclass(frozen=True)
class CursorCodec(Generic[SortKey]):
    """Converts between a cursor and the sort key and id of a page's last row."""

    adapter: TypeAdapter[tuple[SortKey, UUID]]
    error_message: str

    def encode_cursor(self, sort_key: SortKey, row_id: UUID) -> str:
        return urlsafe_b64encode(self.adapter.dump_json((sort_key, row_id))).decode()

    def decode_cursor(self, cursor: str) -> tuple[SortKey, UUID]:
        try:
            return self.adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("invalid_cursor", self.error_message, field="cursor") from error


TIME_CODEC: CursorCodec[datetime] = CursorCodec(
    TypeAdapter(tuple[AwareDatetime, UUID]), "cursor is not a nextCursor value"
)


class PagedSelect:
    """The statements for the first and the later pages of a select."""

    def __init__(
        self,
        statement: AnySelect,
        *,
        timestamp_column: SQLColumnExpression[datetime],
        id_column: SQLColumnExpression[UUID],
        is_descending: bool,
    ) -> None:
        key_columns: list[Label[Any]] = [
            timestamp_column.label("cursor_time"),
            id_column.label("cursor_id"),
        ]
        self.first_page = (
            statement.add_columns(*key_columns)
            .order_by(*(column.desc() if is_descending else column.asc() for column in key_columns))
            .limit(bindparam("row_count"))
        )
        key = tuple_(timestamp_column, id_column)
        boundary = tuple_(
            bindparam("boundary_time", type_=DateTime(timezone=True)),
            bindparam("boundary_id", type_=Uuid),
        )
        self.later_page = self.first_page.where(key < boundary if is_descending else key > boundary)

    def fetch_page(
        self, db: Session, page_query: PageQuery, **parameters: object
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return the rows of one page, and the cursor of the next page."""
        statement = self.first_page
        if page_query.cursor:
            statement = self.later_page
            boundary_time, boundary_id = TIME_CODEC.decode_cursor(page_query.cursor)
            parameters.update(boundary_time=boundary_time, boundary_id=boundary_id)
        rows = execute_statement(db, statement, row_count=page_query.limit + 1, **parameters).all()
        if len(rows) <= page_query.limit:
            return rows, None
        page_rows = rows[:-1]
        return page_rows, TIME_CODEC.encode_cursor(
            page_rows[-1].cursor_time, page_rows[-1].cursor_id
        )
