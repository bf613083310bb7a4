from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.chat.announcements import list_recipients, notify_recipients, publish_message
from thirdhalf.chat.history import get_message_detail
from thirdhalf.chat.models import Message
from thirdhalf.chat.schemas import MessageDetail, MessageRequest
from thirdhalf.conversations.access import get_conversation_for_update, get_conversation_member
from thirdhalf.conversations.models import Conversation, ConversationKind
from thirdhalf.core.errors import ConflictError, ForbiddenError
from thirdhalf.media.attachments import attach_media
from thirdhalf.media.models import MediaType


def append_message(
    db: Session, *, conversation: Conversation, sender_id: UUID, request: MessageRequest
) -> None:
    """Store the message under the next sequence. The row of `conversation` must be locked."""
    if request.media_id is not None:
        allowed_types = [MediaType(request.type)]
        attach_media(db, media_id=request.media_id, owner_id=sender_id, allowed_types=allowed_types)
    conversation.last_sequence += 1
    inserted_id = db.scalar(
        insert(Message)
        .values(
            **request.model_dump(by_alias=False),
            conversation_id=conversation.id,
            sequence=conversation.last_sequence,
            sender_id=sender_id,
        )
        .on_conflict_do_nothing(index_elements=[Message.id])
        .returning(Message.id)
    )
    if inserted_id is None:
        raise ConflictError("message_id_taken", f"id {request.id} belongs to another message")


def send_message(
    db: Session, *, conversation_id: UUID, sender_id: UUID, request: MessageRequest
) -> MessageDetail:
    """Store and announce a message. A retry returns the stored one and announces nothing."""
    conversation = get_conversation_for_update(db, conversation_id=conversation_id)
    get_conversation_member(db, conversation_id=conversation_id, user_id=sender_id)
    stored_id = db.scalar(
        select(Message.id).filter_by(
            id=request.id, conversation_id=conversation_id, sender_id=sender_id
        )
    )
    if stored_id is not None:
        return get_message_detail(db, message_id=stored_id)

    recipients = list_recipients(db, conversation_id=conversation_id, sender_id=sender_id)
    if conversation.kind == ConversationKind.DIRECT and not recipients:
        raise ForbiddenError(
            "recipient_unavailable", f"conversation {conversation_id} has no available recipient"
        )
    append_message(db, conversation=conversation, sender_id=sender_id, request=request)
    message = get_message_detail(db, message_id=request.id)
    publish_message(db, name="message:new", message=message, recipients=recipients)
    notify_recipients(
        db, message=message, session_id=conversation.session_id, recipients=recipients
    )
    return message
