from datetime import datetime
from typing import Any

from pydantic import Field

from thirdhalf.core.schemas import Schema
from thirdhalf.users.schemas import Account

ExportRecord = dict[str, Any]


class AccountExport(Schema):
    exported_at: datetime
    account: Account
    records: dict[str, list[ExportRecord]] = Field(description="The stored rows by category.")
