"""A session's conversation has the session's id, and its members follow the session's."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from thirdhalf.conversations.access import get_conversation_for_update
from thirdhalf.conversations.models import Conversation, ConversationKind, ConversationMember
from thirdhalf.core.errors import ConflictError


def create_session_conversation(db: Session, *, session_id: UUID) -> None:
    # Clients choose session ids, so one can equal the id of a direct conversation.
    if db.get(Conversation, session_id) is not None:
        raise ConflictError("session_id_taken", f"id {session_id} belongs to a conversation")
    db.add(Conversation(id=session_id, kind=ConversationKind.SESSION, session_id=session_id))
    db.flush()


def add_conversation_members(
    db: Session, *, session_id: UUID, user_ids: list[UUID], sees_history: bool
) -> None:
    conversation = get_conversation_for_update(db, conversation_id=session_id)
    db.add_all(
        ConversationMember(
            conversation_id=session_id,
            user_id=user_id,
            sees_history=sees_history,
            hidden_sequence=0 if sees_history else conversation.last_sequence,
            read_sequence=conversation.last_sequence,
        )
        for user_id in user_ids
    )


def remove_conversation_member(db: Session, *, session_id: UUID, user_id: UUID) -> None:
    get_conversation_for_update(db, conversation_id=session_id)
    db.execute(delete(ConversationMember).filter_by(conversation_id=session_id, user_id=user_id))
