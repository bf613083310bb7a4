from fastapi import APIRouter

from thirdhalf.auth import passwords, tokens
from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.auth.schemas import AuthResponse, LoginRequest, RegisterRequest
from thirdhalf.core.database import open_transaction
from thirdhalf.users.schemas import build_account

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def register_user(body: RegisterRequest) -> AuthResponse:
    with open_transaction() as db:
        user = passwords.create_password_user(db, email=body.email, password=body.password)
        return AuthResponse(token=tokens.issue_token(db, user_id=user.id), user=build_account(user))


@router.post("/login")
def log_in_user(body: LoginRequest) -> AuthResponse:
    with open_transaction() as db:
        user = passwords.authenticate_password(db, email=body.email, password=body.password)
        return AuthResponse(token=tokens.issue_token(db, user_id=user.id), user=build_account(user))


@router.post("/logout", status_code=204)
def log_out_user(user: SignedInUser) -> None:
    with open_transaction() as db:
        tokens.revoke_token(db, login_id=user.login_id)
