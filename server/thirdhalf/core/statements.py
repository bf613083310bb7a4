"""Support for statements that are built once, at import, and take their values as parameters.

Building a statement and its cache key costs several times more than executing it.
"""

from collections import namedtuple
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    CursorResult,
    DateTime,
    Dialect,
    Executable,
    Integer,
    Row,
    Select,
    Text,
    TypeDecorator,
    bindparam,
    cast,
    func,
    literal_column,
    text,
    type_coerce,
)
from sqlalchemy.orm import Session

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

NOW = bindparam("now", type_=DateTime(timezone=True))


def execute_statement(
    db: Session, statement: Executable, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Execute a statement that returns columns, not entities, without the ORM's overhead."""
    db.flush()
    return db.connection().execute(statement, parameters)


def inline_text(constant: str) -> ColumnElement[str]:
    """Put a constant of the source code into the SQL, where the planner sees it. No escaping."""
    return type_coerce(text(f"'{constant}'"), Text)


def inline_number(constant: int) -> ColumnElement[int]:
    """PostgreSQL assumes that a parameter in LIMIT keeps a tenth of the rows."""
    return literal_column(str(constant), Integer)


class NestedRows(TypeDecorator[list[Any]]):
    """Converts a JSON array of arrays to named tuples with the columns of `statement`."""

    impl = Text
    cache_ok = True

    def __init__(self, statement: AnySelect) -> None:
        super().__init__()
        self.statement = statement
        columns = statement.selected_columns
        value_types = tuple(column.type.python_type | None for column in columns)
        self.adapter = TypeAdapter(list[tuple[value_types]])  # type: ignore[valid-type]
        self.row_class = namedtuple("NestedRow", columns.keys())  # type: ignore[misc]

    def process_result_value(self, value: Any, dialect: Dialect) -> list[Any]:
        return [self.row_class(*values) for values in self.adapter.validate_json(value)]


def nest_rows(statement: AnySelect) -> ColumnElement[list[Any]]:
    """Return a column that holds the rows of a correlated `statement`, which saves a query."""
    values = func.json_build_array(*statement.selected_columns)
    subquery = statement.with_only_columns(values, maintain_column_froms=True).scalar_subquery()
    return cast(func.array_to_json(func.array(subquery)), NestedRows(statement))
