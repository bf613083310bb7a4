from fastapi import APIRouter

from thirdhalf.auth.dependencies import CurrentUser
from thirdhalf.core.database import open_transaction
from thirdhalf.core.rate_limits import REPORTS_PER_USER, enforce_rate_limit
from thirdhalf.moderation import reporting
from thirdhalf.moderation.schemas import ReportRequest

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
def create_report(body: ReportRequest, user: CurrentUser) -> None:
    enforce_rate_limit(REPORTS_PER_USER, user.id)
    with open_transaction() as db:
        reporting.create_report(db, reporter_id=user.id, request=body)
