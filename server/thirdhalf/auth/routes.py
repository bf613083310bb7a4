from fastapi import APIRouter

from thirdhalf.auth import (
    email_verification,
    nonces,
    password_reset,
    passwords,
    provider_identities,
    tokens,
)
from thirdhalf.auth.accounts import sign_in_user
from thirdhalf.auth.dependencies import SignedInUser
from thirdhalf.auth.errors import InvalidCodeError
from thirdhalf.auth.schemas import (
    AuthResponse,
    EmailVerificationRequest,
    LoginRequest,
    NonceResponse,
    PasswordResetRequest,
    ProviderSignInRequest,
    RegisterRequest,
    ResetCodeRequest,
)
from thirdhalf.core.client_address import ClientAddress
from thirdhalf.core.database import open_transaction
from thirdhalf.core.rate_limits import (
    EMAILS_PER_ADDRESS,
    REGISTRATIONS_PER_ADDRESS,
    SIGN_INS_PER_ADDRESS,
    SIGN_INS_PER_EMAIL,
    SIGN_INS_PER_EMAIL_AND_ADDRESS,
    enforce_rate_limit,
    reset_rate_limit,
)
from thirdhalf.core.runtime import get_services
from thirdhalf.users.models import User
from thirdhalf.users.schemas import Account, build_account

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def register_user(body: RegisterRequest, client_address: ClientAddress) -> AuthResponse:
    enforce_rate_limit(REGISTRATIONS_PER_ADDRESS, client_address)
    with open_transaction() as db:
        user = passwords.create_password_user(db, email=body.email, password=body.password)
        return sign_in_user(db, user=user)


@router.post("/login")
def log_in_user(body: LoginRequest, client_address: ClientAddress) -> AuthResponse:
    enforce_rate_limit(SIGN_INS_PER_ADDRESS, client_address)
    # In this order, one address cannot use up the limit of somebody else's email.
    enforce_rate_limit(SIGN_INS_PER_EMAIL_AND_ADDRESS, body.email, client_address)
    enforce_rate_limit(SIGN_INS_PER_EMAIL, body.email)
    with open_transaction() as db:
        user = passwords.authenticate_password(db, email=body.email, password=body.password)
        response = sign_in_user(db, user=user)
    reset_rate_limit(SIGN_INS_PER_EMAIL_AND_ADDRESS, body.email, client_address)
    reset_rate_limit(SIGN_INS_PER_EMAIL, body.email)
    return response


@router.post("/logout", status_code=204)
def log_out_user(user: SignedInUser) -> None:
    with open_transaction() as db:
        tokens.revoke_token(db, login_id=user.login_id)


@router.post("/nonce")
def issue_nonce() -> NonceResponse:
    return NonceResponse(nonce=nonces.issue_nonce())


@router.post("/provider-login")
def log_in_with_provider(
    body: ProviderSignInRequest, client_address: ClientAddress
) -> AuthResponse:
    enforce_rate_limit(SIGN_INS_PER_ADDRESS, client_address)
    # The provider is called first, so that no transaction waits for it.
    verifier = get_services().identity_verifiers[body.provider]
    claims = verifier.verify_token(body.id_token, nonce=body.nonce)
    refresh_token = provider_identities.fetch_refresh_token(body)
    with open_transaction() as db:
        nonces.consume_nonce(db, nonce=body.nonce)
        identity = provider_identities.store_identity(
            db, request=body, claims=claims, refresh_token=refresh_token
        )
        user = db.get_one(User, identity.user_id)
        return sign_in_user(db, user=user, suggested_name=identity.suggested_name)


@router.post("/email-verification/code", status_code=204)
def send_verification_code(user: SignedInUser, client_address: ClientAddress) -> None:
    enforce_rate_limit(EMAILS_PER_ADDRESS, client_address)
    with open_transaction() as db:
        email_verification.send_verification_code(db, user_id=user.id)


@router.post("/email-verification")
def verify_email(body: EmailVerificationRequest, user: SignedInUser) -> Account:
    with open_transaction() as db:
        verified_user = email_verification.verify_email(db, user_id=user.id, code=body.code)
    if verified_user is None:
        raise InvalidCodeError
    return build_account(verified_user)


@router.post("/password-reset/code", status_code=204)
def send_reset_code(body: ResetCodeRequest, client_address: ClientAddress) -> None:
    enforce_rate_limit(EMAILS_PER_ADDRESS, client_address)
    with open_transaction() as db:
        password_reset.send_reset_code(db, email=body.email)


@router.post("/password-reset")
def reset_password(body: PasswordResetRequest, client_address: ClientAddress) -> AuthResponse:
    enforce_rate_limit(SIGN_INS_PER_ADDRESS, client_address)
    with open_transaction() as db:
        user = password_reset.reset_password(
            db, email=body.email, code=body.code, password=body.password
        )
        if user is not None:
            return sign_in_user(db, user=user)
    # Raised after the commit, which stores the failed attempt.
    raise InvalidCodeError
