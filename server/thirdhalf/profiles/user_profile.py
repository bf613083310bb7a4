from uuid import UUID

from sqlalchemy import (
    bindparam,
    exists,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.statements import execute_statement
from thirdhalf.profiles.played_sessions import SHARED_SESSION_COUNT
from thirdhalf.profiles.schemas import UserProfile
from thirdhalf.users.blocks import VIEWER_ID
from thirdhalf.users.models import Block, Contact, User
from thirdhalf.users.visibility import get_visible_user

IS_CONTACT = exists().where(Contact.owner_id == VIEWER_ID, Contact.contact_id == User.id)
IS_BLOCKED = exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == User.id)
SELECT_RELATION = (
    select(IS_CONTACT.label("is_contact"), IS_BLOCKED.label("is_blocked"), SHARED_SESSION_COUNT)
    .select_from(User)
    .where(User.id == bindparam("user_id"))
)


def get_user_profile(db: Session, *, user_id: UUID, viewer_id: UUID) -> UserProfile:
    summary = get_visible_user(db, user_id=user_id, viewer_id=viewer_id)
    relation = execute_statement(db, SELECT_RELATION, user_id=user_id, viewer_id=viewer_id).one()
    return UserProfile(**dict(summary), **relation._asdict())
