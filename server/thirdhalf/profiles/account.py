from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.statements import execute_statement
from thirdhalf.media.attachments import attach_media, discard_media
from thirdhalf.media.models import MediaType
from thirdhalf.profiles.schemas import AccountUpdate
from thirdhalf.users.locking import get_user_for_update
from thirdhalf.users.models import User
from thirdhalf.users.schemas import Account, build_account

SELECT_USER = select(User.__table__).where(User.id == bindparam("user_id"))


def get_account(db: Session, *, user_id: UUID) -> Account:
    return build_account(execute_statement(db, SELECT_USER, user_id=user_id).one())


def replace_photo(db: Session, *, user: User, photo_id: UUID | None) -> None:
    if photo_id == user.photo_id:
        return
    if photo_id is not None:
        attach_media(db, media_id=photo_id, owner_id=user.id, allowed_types=[MediaType.PHOTO])
    if user.photo_id is not None:
        discard_media(db, media_ids=[user.photo_id])
    user.photo_id = photo_id


def update_account(db: Session, *, user_id: UUID, changes: AccountUpdate) -> User:
    user = get_user_for_update(db, user_id=user_id)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if "photo_id" in changes.model_fields_set:
        replace_photo(db, user=user, photo_id=changes.photo_id)
    if changes.weekly_goal is not None:
        user.weekly_goal = changes.weekly_goal
    if changes.terms_accepted and user.terms_accepted_at is None:
        user.terms_accepted_at = get_now()
    return user
