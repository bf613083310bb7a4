from fastapi import APIRouter
from pydantic import Field

from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.core.database import open_transaction
from thirdhalf.core.schemas import Schema
from thirdhalf.notifications import push

router = APIRouter(tags=["notifications"])


class PushTokenRequest(Schema):
    push_token: str = Field(pattern=r"^[!-~]{1,512}$")


@router.put("/me/push-token", status_code=204)
def set_push_token(body: PushTokenRequest, user: SignedInUser) -> None:
    with open_transaction() as db:
        push.set_push_token(db, login_id=user.login_id, push_token=body.push_token)
