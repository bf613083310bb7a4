"""Which accounts other people can see."""

from uuid import UUID

from sqlalchemy import (
    and_,
    bindparam,
    exists,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.statements import execute_statement
from thirdhalf.users.blocks import HIDDEN_USER_IDS, VIEWER_ID
from thirdhalf.users.models import Block, User
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, UserSummary, build_user_summary

HAS_PROFILE = and_(
    User.display_name.is_not(None), User.deleted_at.is_(None), User.suspended_at.is_(None)
)


# The users who have a profile and no block with the viewer in either direction.
IS_LISTED_USER = HAS_PROFILE & User.id.not_in(HIDDEN_USER_IDS)

SELECT_VISIBLE_USER = select(*USER_SUMMARY_COLUMNS).where(
    User.id == bindparam("user_id"),
    HAS_PROFILE,
    ~exists().where(Block.blocker_id == User.id, Block.blocked_id == VIEWER_ID),
)


def get_visible_user(db: Session, *, user_id: UUID, viewer_id: UUID | None) -> UserSummary:
    """A user who blocked `viewer_id` is not found. One whom the viewer blocked still is."""
    row = execute_statement(db, SELECT_VISIBLE_USER, user_id=user_id, viewer_id=viewer_id).first()
    if row is None:
        raise NotFoundError("user_not_found", f"user {user_id} does not exist or is hidden")
    return build_user_summary(row)
