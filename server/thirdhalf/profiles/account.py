from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.profiles.schemas import AccountUpdate
from thirdhalf.users.models import User


def update_account(db: Session, *, user_id: UUID, changes: AccountUpdate) -> User:
    user = db.get_one(User, user_id)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.weekly_goal is not None:
        user.weekly_goal = changes.weekly_goal
    if changes.terms_accepted and user.terms_accepted_at is None:
        user.terms_accepted_at = get_now()
    return user
