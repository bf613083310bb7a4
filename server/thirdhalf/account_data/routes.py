from fastapi import APIRouter

from thirdhalf.account_data import deletion, export
from thirdhalf.account_data.schemas import AccountExport
from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.core.database import open_transaction
from thirdhalf.core.rate_limits import EXPORTS_PER_USER, enforce_rate_limit

router = APIRouter(tags=["account_data"])


@router.get("/me/export")
def export_account(user: SignedInUser) -> AccountExport:
    enforce_rate_limit(EXPORTS_PER_USER, user.id)
    with open_transaction() as db:
        return export.export_account(db, user_id=user.id)


@router.delete("/me", status_code=204)
def delete_account(user: SignedInUser) -> None:
    with open_transaction() as db:
        deletion.delete_account(db, user_id=user.id)
