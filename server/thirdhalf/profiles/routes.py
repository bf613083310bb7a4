from fastapi import APIRouter

from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.core.database import open_transaction
from thirdhalf.profiles import account
from thirdhalf.profiles.schemas import AccountUpdate
from thirdhalf.users.models import User
from thirdhalf.users.schemas import Account, build_account

router = APIRouter(tags=["profiles"])


@router.get("/me")
def get_account(user: SignedInUser) -> Account:
    with open_transaction() as db:
        return build_account(db.get_one(User, user.id))


@router.patch("/me")
def update_account(body: AccountUpdate, user: SignedInUser) -> Account:
    with open_transaction() as db:
        return build_account(account.update_account(db, user_id=user.id, changes=body))
