"""Socket events and stored notifications for the members of a conversation."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.chat.direct_conversations import IS_RECIPIENT
from thirdhalf.chat.models import MessageType
from thirdhalf.chat.schemas import ConversationEvent, MessageDetail
from thirdhalf.conversations.models import ConversationMember
from thirdhalf.core.events import get_member_room, get_user_room, publish_event
from thirdhalf.core.statements import AnyRow, execute_statement
from thirdhalf.core.text import GRAPHEME, isolate_direction, normalise_line
from thirdhalf.notifications.creation import create_notifications
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.users.models import User

MAX_PREVIEW_LENGTH = 140
MEDIA_PREVIEWS = {MessageType.PHOTO: "Photo", MessageType.VOICE: "Voice message"}


SELECT_RECIPIENTS = (
    select(ConversationMember.user_id, ConversationMember.is_muted)
    .join_from(ConversationMember, User)
    .where(ConversationMember.conversation_id == bindparam("conversation_id"), IS_RECIPIENT)
)


def list_recipients(db: Session, *, conversation_id: UUID, sender_id: UUID) -> Sequence[AnyRow]:
    """Return `user_id` and `is_muted` of the other members who see the sender's messages."""
    return execute_statement(
        db, SELECT_RECIPIENTS, conversation_id=conversation_id, viewer_id=sender_id
    ).all()


def publish_conversation_change(
    db: Session, *, conversation_id: UUID, user_ids: list[UUID]
) -> None:
    """Tell all devices of `user_ids` that their conversation list is outdated."""
    payload = ConversationEvent(conversation_id=conversation_id)
    rooms = map(get_user_room, user_ids)
    publish_event(db, name="conversation:changed", payload=payload, rooms=rooms)


def publish_message(
    db: Session, *, name: str, message: MessageDetail, recipients: Sequence[AnyRow]
) -> None:
    conversation_id = message.conversation_id
    user_ids = [message.sender_id, *(recipient.user_id for recipient in recipients)]
    rooms = [get_member_room("conversation", conversation_id, user_id) for user_id in user_ids]
    publish_event(db, name=name, payload=message, rooms=rooms)
    publish_conversation_change(db, conversation_id=conversation_id, user_ids=user_ids)


def format_preview(message: MessageDetail) -> str:
    if message.body is None:
        return MEDIA_PREVIEWS[message.type]
    graphemes = GRAPHEME.findall(normalise_line(message.body))
    suffix = "…" if len(graphemes) > MAX_PREVIEW_LENGTH else ""
    return "".join(graphemes[:MAX_PREVIEW_LENGTH]) + suffix


def notify_recipients(
    db: Session,
    *,
    message: MessageDetail,
    session_id: UUID | None,
    sport: str | None,
    recipients: Sequence[AnyRow],
) -> None:
    title_parts = [message.sender_name, sport] if sport else [message.sender_name]
    create_notifications(
        db,
        user_ids=[recipient.user_id for recipient in recipients if not recipient.is_muted],
        kind=NotificationKind.MESSAGE,
        session_id=session_id,
        title=" · ".join(map(isolate_direction, title_parts)),
        body=format_preview(message),
        conversation_id=message.conversation_id,
        source_id=message.id,
        actor_id=message.sender_id,
    )
