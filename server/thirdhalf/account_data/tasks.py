import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from thirdhalf.account_data.erasure import erase_personal_data
from thirdhalf.account_data.models import PendingErasure
from thirdhalf.core.celery_app import register_periodic_task
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.users.models import User

# A request that was authenticated before the deletion can still write for this long.
MAX_REQUEST_DURATION = timedelta(minutes=10)

logger = logging.getLogger(__name__)


def run_erasure(user_id: UUID) -> None:
    with open_transaction() as db:
        erasure = db.get(PendingErasure, user_id, with_for_update=True)
        if erasure is None:
            return
        erase_personal_data(db, user=db.get_one(User, user_id))
        if get_now() - erasure.created_at > MAX_REQUEST_DURATION:
            db.delete(erasure)


@register_periodic_task(interval_seconds=60)
def repeat_pending_erasures() -> None:
    """Complete interrupted erasures, and erase what late requests have written."""
    with open_transaction() as db:
        user_ids = db.scalars(select(PendingErasure.user_id)).all()
    for user_id in user_ids:
        try:
            run_erasure(user_id)
        except Exception:
            # The row stays for the next run, and must not delay the other accounts.
            logger.exception("erasure of user %s failed", user_id)
