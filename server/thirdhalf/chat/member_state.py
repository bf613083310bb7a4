"""The part of a conversation that belongs to one member: read position, mute, hidden history."""

from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.chat.announcements import publish_conversation_change
from thirdhalf.conversations.access import get_conversation_for_update, get_conversation_member
from thirdhalf.notifications.inbox import mark_conversation_notifications_read


def set_read_position(db: Session, *, conversation_id: UUID, user_id: UUID, sequence: int) -> None:
    """Advance the read position to `sequence`. It never moves back or past the last message."""
    conversation = get_conversation_for_update(db, conversation_id=conversation_id)
    member = get_conversation_member(db, conversation_id=conversation_id, user_id=user_id)
    member.read_sequence = max(member.read_sequence, min(sequence, conversation.last_sequence))
    mark_conversation_notifications_read(db, user_id=user_id, conversation_id=conversation_id)
    publish_conversation_change(db, conversation_id=conversation_id, user_ids=[user_id])


def set_muted(db: Session, *, conversation_id: UUID, user_id: UUID, is_muted: bool) -> None:
    member = get_conversation_member(db, conversation_id=conversation_id, user_id=user_id)
    member.is_muted = is_muted
    publish_conversation_change(db, conversation_id=conversation_id, user_ids=[user_id])


def hide_history(db: Session, *, conversation_id: UUID, user_id: UUID) -> None:
    """Hide all current messages from `user_id`, which unlists the conversation until the next."""
    sequence = get_conversation_for_update(db, conversation_id=conversation_id).last_sequence
    member = get_conversation_member(db, conversation_id=conversation_id, user_id=user_id)
    member.hidden_sequence = sequence
    set_read_position(db, conversation_id=conversation_id, user_id=user_id, sequence=sequence)
