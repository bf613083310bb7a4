"""Google and Apple identities, and the accounts that they belong to."""

import logging

from sqlalchemy.orm import Session

from thirdhalf.auth.accounts import acquire_advisory_lock, find_user_by_email
from thirdhalf.auth.deletion import delete_credentials
from thirdhalf.auth.errors import ProviderUnavailableError
from thirdhalf.auth.models import Identity, IdentityProvider
from thirdhalf.auth.schemas import ProviderSignInRequest
from thirdhalf.core.clock import get_now
from thirdhalf.core.runtime import get_services
from thirdhalf.core.services import IdentityClaims
from thirdhalf.core.text import normalise_line
from thirdhalf.users.models import User

MAX_SUGGESTED_NAME_LENGTH = 30

logger = logging.getLogger(__name__)


def fetch_refresh_token(request: ProviderSignInRequest) -> str | None:
    """A failure does not block the sign-in, and the next sign-in repeats the exchange."""
    if request.provider != "apple" or request.authorization_code is None:
        return None
    try:
        return get_services().apple_token_client.exchange_code(request.authorization_code)
    except ProviderUnavailableError as error:
        logger.warning("exchanging Apple's authorization code failed: %s", error.message)
        return None


def resolve_user(db: Session, *, verified_email: str | None) -> User:
    """Return the account for a new provider identity: that of its address, or a new one."""
    user = find_user_by_email(db, email=verified_email) if verified_email else None
    if user is None:
        user = User(email=verified_email, email_verified_at=get_now() if verified_email else None)
        db.add(user)
        db.flush()
    elif user.email_verified_at is None:
        # Whoever registered the address never proved that it is theirs.
        delete_credentials(db, user_id=user.id)
        user.email_verified_at = get_now()
    return user


def store_identity(
    db: Session,
    *,
    request: ProviderSignInRequest,
    claims: IdentityClaims,
    refresh_token: str | None,
) -> Identity:
    provider = IdentityProvider(request.provider)
    acquire_advisory_lock(db, key=f"{provider}:{claims.subject}")
    identity = db.get(Identity, (provider, claims.subject))
    if identity is None:
        user = resolve_user(db, verified_email=claims.verified_email)
        identity = Identity(provider=provider, subject=claims.subject, user_id=user.id)
        db.add(identity)
    name = normalise_line(request.display_name or claims.given_name or "")
    identity.suggested_name = name[:MAX_SUGGESTED_NAME_LENGTH] or identity.suggested_name
    identity.refresh_token = refresh_token or identity.refresh_token
    return identity
