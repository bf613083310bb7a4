"""Account deletion, in two transactions: the first ends all access and the second erases.

Requests lock a session or a conversation before they reference the user, so one transaction that
held the user's row lock throughout could deadlock with them.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.account_data.models import PendingErasure
from thirdhalf.account_data.tasks import run_erasure
from thirdhalf.auth.deletion import delete_credentials
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import run_after_commit
from thirdhalf.users.locking import get_user_for_update


def delete_account(db: Session, *, user_id: UUID) -> None:
    get_user_for_update(db, user_id=user_id).deleted_at = get_now()
    delete_credentials(db, user_id=user_id)
    db.add(PendingErasure(user_id=user_id))
    run_after_commit(db, lambda: run_erasure(user_id))
