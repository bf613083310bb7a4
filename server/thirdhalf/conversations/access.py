from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.conversations.models import Conversation, ConversationMember
from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.statements import (
    AnyRow,
    execute_statement,
)

LOCK_CONVERSATION = (
    select(Conversation.__table__)
    .filter_by(id=bindparam("conversation_id"))
    .with_for_update(key_share=True)
)
SELECT_MEMBER = select(ConversationMember).filter_by(
    conversation_id=bindparam("conversation_id"), user_id=bindparam("user_id")
)


class ConversationNotFoundError(NotFoundError):
    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(
            "conversation_not_found",
            f"conversation {conversation_id} does not exist or the caller is no member",
        )


def get_conversation_for_update(db: Session, *, conversation_id: UUID) -> AnyRow:
    """Lock the row until the commit, which serialises messages and membership changes."""
    conversation = execute_statement(db, LOCK_CONVERSATION, conversation_id=conversation_id).first()
    if conversation is None:
        raise ConversationNotFoundError(conversation_id)
    return conversation


def get_conversation_member(
    db: Session, *, conversation_id: UUID, user_id: UUID
) -> ConversationMember:
    member = db.scalar(SELECT_MEMBER, {"conversation_id": conversation_id, "user_id": user_id})
    if member is None:
        raise ConversationNotFoundError(conversation_id)
    return member
