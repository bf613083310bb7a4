from typing import Annotated
from uuid import UUID

from pydantic import Field

from thirdhalf.core.schemas import Schema
from thirdhalf.core.text import SingleLine
from thirdhalf.moderation.models import ReportReason, ReportTargetType


class ReportRequest(Schema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[str, Field(max_length=500), SingleLine] = ""
