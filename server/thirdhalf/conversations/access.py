from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.conversations.models import Conversation, ConversationMember
from thirdhalf.core.errors import NotFoundError


class ConversationNotFoundError(NotFoundError):
    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(
            "conversation_not_found",
            f"conversation {conversation_id} does not exist or the caller is no member",
        )


def get_conversation_for_update(db: Session, *, conversation_id: UUID) -> Conversation:
    """Lock the row until the commit, which serialises messages and membership changes."""
    conversation = db.scalar(
        select(Conversation)
        .filter_by(id=conversation_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if conversation is None:
        raise ConversationNotFoundError(conversation_id)
    return conversation


def get_conversation_member(
    db: Session, *, conversation_id: UUID, user_id: UUID
) -> ConversationMember:
    member = db.get(ConversationMember, {"conversation_id": conversation_id, "user_id": user_id})
    if member is None:
        raise ConversationNotFoundError(conversation_id)
    return member
