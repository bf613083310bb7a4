from typing import Annotated

from pydantic import Field

from thirdhalf.core.schemas import Schema
from thirdhalf.core.text import SingleLine

DisplayName = Annotated[str, Field(min_length=2, max_length=30), SingleLine]


class AccountUpdate(Schema):
    """An omitted field keeps its value."""

    display_name: DisplayName | None = None
    weekly_goal: Annotated[int, Field(ge=1, le=14)] | None = None
    terms_accepted: bool | None = None
