"""Single-use nonces for provider sign-in. They are signed, so issuing one stores nothing."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.auth.errors import InvalidIdentityTokenError
from thirdhalf.auth.models import UsedNonce
from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.url_signing import create_link_token, read_link_token

NONCE_PURPOSE = "sign-in-nonce"
NONCE_LIFETIME = timedelta(minutes=15)


def issue_nonce() -> str:
    return create_link_token(secrets.token_hex(16), purpose=NONCE_PURPOSE)


def consume_nonce(db: Session, *, nonce: str) -> None:
    try:
        value = read_link_token(nonce, purpose=NONCE_PURPOSE, max_age=NONCE_LIFETIME)
    except NotFoundError as error:
        raise InvalidIdentityTokenError("nonce is expired or was not issued here") from error
    statement = insert(UsedNonce).values(value=value).on_conflict_do_nothing()
    if db.scalar(statement.returning(UsedNonce.value)) is None:
        raise InvalidIdentityTokenError("nonce has been used")
