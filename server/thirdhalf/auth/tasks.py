import logging
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from thirdhalf.auth.email_codes import ISSUE_WINDOW
from thirdhalf.auth.errors import ProviderUnavailableError
from thirdhalf.auth.models import EmailCode, Login, PendingRevocation, UsedNonce
from thirdhalf.auth.nonces import NONCE_LIFETIME
from thirdhalf.auth.tokens import LOGIN_IDLE_TIMEOUT
from thirdhalf.core.celery_app import register_periodic_task
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.core.runtime import get_services

REVOCATION_BATCH_SIZE = 10
REVOCATION_RETRY_DELAY = timedelta(hours=1)
REVOCATION_TIMEOUT = timedelta(days=30)

logger = logging.getLogger(__name__)


def attempt_revocation(db: Session, *, revocation: PendingRevocation) -> None:
    try:
        get_services().apple_token_client.revoke_token(revocation.refresh_token)
    except ProviderUnavailableError as error:
        logger.warning("revocation %s failed: %s", revocation.id, error.message)
        revocation.next_attempt_at = get_now() + REVOCATION_RETRY_DELAY
    else:
        db.delete(revocation)


@register_periodic_task(interval_seconds=60)
def revoke_apple_tokens() -> None:
    with open_transaction() as db:
        revocations = db.scalars(
            select(PendingRevocation)
            .where(PendingRevocation.next_attempt_at <= get_now())
            .order_by(PendingRevocation.next_attempt_at)
            .limit(REVOCATION_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for revocation in revocations:
            attempt_revocation(db, revocation=revocation)


@register_periodic_task(interval_seconds=3600)
def delete_expired_credentials() -> None:
    now = get_now()
    with open_transaction() as db:
        db.execute(delete(Login).where(Login.last_used_at < now - LOGIN_IDLE_TIMEOUT))
        db.execute(delete(EmailCode).where(EmailCode.issued_at < now - ISSUE_WINDOW))
        # The factor leaves a margin for clock differences between processes.
        db.execute(delete(UsedNonce).where(UsedNonce.created_at < now - 2 * NONCE_LIFETIME))
        db.execute(
            delete(PendingRevocation).where(PendingRevocation.created_at < now - REVOCATION_TIMEOUT)
        )
