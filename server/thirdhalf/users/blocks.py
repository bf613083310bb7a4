"""A block applies in both directions, whoever created it."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Uuid,
    bindparam,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from thirdhalf.core.statements import execute_statement
from thirdhalf.users.models import Block

VIEWER_ID = bindparam("viewer_id", type_=Uuid[UUID]())


def select_hidden_user_ids(user_id: UUID | ColumnElement[UUID]) -> CompoundSelect[UUID]:
    """Select the users whom `user_id` has blocked or is blocked by."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )


HIDDEN_USER_IDS = select_hidden_user_ids(VIEWER_ID)


def is_blocked(db: Session, *, user_id: UUID, other_id: UUID) -> bool:
    return other_id in execute_statement(db, HIDDEN_USER_IDS, viewer_id=user_id).scalars().all()
