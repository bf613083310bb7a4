"""Which accounts other people can see."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.orm import Session

from thirdhalf.core.errors import NotFoundError
from thirdhalf.users.blocks import select_hidden_user_ids
from thirdhalf.users.models import Block, User
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, UserSummary, build_user_summary

HAS_PROFILE = and_(
    User.display_name.is_not(None), User.deleted_at.is_(None), User.suspended_at.is_(None)
)


def build_listed_user_condition(viewer_id: UUID) -> ColumnElement[bool]:
    """Match the users who have a profile and no block with `viewer_id` in either direction."""
    return HAS_PROFILE & User.id.not_in(select_hidden_user_ids(viewer_id))


def get_visible_user(db: Session, *, user_id: UUID, viewer_id: UUID | None) -> UserSummary:
    """A user who blocked `viewer_id` is not found. One whom the viewer blocked still is."""
    has_blocked_viewer = exists().where(Block.blocker_id == user_id, Block.blocked_id == viewer_id)
    row = db.execute(
        select(*USER_SUMMARY_COLUMNS).where(User.id == user_id, HAS_PROFILE, ~has_blocked_viewer)
    ).one_or_none()
    if row is None:
        raise NotFoundError("user_not_found", f"user {user_id} does not exist or is hidden")
    return build_user_summary(row)
