from uuid import UUID

from sqlalchemy import (
    delete,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.core.errors import InvalidInputError
from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.profiles.schemas import BlockedUserPage
from thirdhalf.users.blocks import VIEWER_ID
from thirdhalf.users.models import Block, Contact, User
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS, build_user_summary
from thirdhalf.users.visibility import get_visible_user

SELECT_BLOCKED_USERS = PagedSelect(
    select(*USER_SUMMARY_COLUMNS)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == VIEWER_ID),
    timestamp_column=Block.created_at,
    id_column=Block.blocked_id,
    is_descending=True,
)


def list_blocked_users(db: Session, *, blocker_id: UUID, query: PageQuery) -> BlockedUserPage:
    rows, next_cursor = SELECT_BLOCKED_USERS.fetch_page(db, query, viewer_id=blocker_id)
    return BlockedUserPage(items=[build_user_summary(row) for row in rows], next_cursor=next_cursor)


def block_user(db: Session, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Store the block and remove each user from the other's contacts."""
    if blocked_id == blocker_id:
        raise InvalidInputError("target_is_caller", "the caller cannot block themselves")
    # Without a viewer, so that the block can be mutual.
    get_visible_user(db, user_id=blocked_id, viewer_id=None)
    db.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    pairs = [(blocker_id, blocked_id), (blocked_id, blocker_id)]
    db.execute(delete(Contact).where(tuple_(Contact.owner_id, Contact.contact_id).in_(pairs)))


def unblock_user(db: Session, *, blocker_id: UUID, blocked_id: UUID) -> None:
    db.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
