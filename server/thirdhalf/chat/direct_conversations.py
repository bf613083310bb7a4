from uuid import UUID, uuid4

from sqlalchemy import (
    and_,
    bindparam,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.conversations.models import Conversation, ConversationKind, ConversationMember
from thirdhalf.core.errors import NotFoundError
from thirdhalf.users.blocks import HIDDEN_USER_IDS, VIEWER_ID
from thirdhalf.users.models import User

# The condition under which a `User` row receives the viewer's messages.
IS_RECIPIENT = and_(
    User.id != VIEWER_ID,
    User.display_name.is_not(None),
    User.deleted_at.is_(None),
    User.id.not_in(HIDDEN_USER_IDS),
)
SELECT_RECIPIENT = select(User.id).where(
    User.id == bindparam("recipient_id"), User.suspended_at.is_(None), IS_RECIPIENT
)


def open_direct_conversation(db: Session, *, user_id: UUID, recipient_id: UUID) -> UUID:
    """Return the id of the pair's conversation, which is created on first use."""
    if db.scalar(SELECT_RECIPIENT, {"recipient_id": recipient_id, "viewer_id": user_id}) is None:
        raise NotFoundError("recipient_unavailable", f"caller cannot message user {recipient_id}")
    member_ids = sorted([user_id, recipient_id])
    direct_key = ":".join(map(str, member_ids))
    new_id = db.scalar(
        insert(Conversation)
        .values(id=uuid4(), kind=ConversationKind.DIRECT, direct_key=direct_key)
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if new_id is None:
        return db.scalars(select(Conversation.id).filter_by(direct_key=direct_key)).one()
    db.add_all(
        ConversationMember(conversation_id=new_id, user_id=member_id, sees_history=True)
        for member_id in member_ids
    )
    return new_id
