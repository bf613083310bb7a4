"""A session's conversation has the session's id, and its members follow the session's."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from thirdhalf.conversations.models import Conversation, ConversationKind, ConversationMember


def create_session_conversation(db: Session, *, session_id: UUID) -> None:
    db.add(Conversation(id=session_id, kind=ConversationKind.SESSION, session_id=session_id))
    db.flush()


def add_conversation_member(
    db: Session, *, session_id: UUID, user_id: UUID, sees_history: bool
) -> None:
    db.add(
        ConversationMember(conversation_id=session_id, user_id=user_id, sees_history=sees_history)
    )


def remove_conversation_member(db: Session, *, session_id: UUID, user_id: UUID) -> None:
    db.execute(delete(ConversationMember).filter_by(conversation_id=session_id, user_id=user_id))
