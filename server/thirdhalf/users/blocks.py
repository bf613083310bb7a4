"""A block applies in both directions, whoever created it."""

from uuid import UUID

from sqlalchemy import CompoundSelect, select, union_all
from sqlalchemy.orm import Session

from thirdhalf.users.models import Block


def select_hidden_user_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """Select the users whom `user_id` has blocked or is blocked by."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )


def is_blocked(db: Session, *, user_id: UUID, other_id: UUID) -> bool:
    return other_id in db.scalars(select_hidden_user_ids(user_id)).all()
