from uuid import UUID

from sqlalchemy import (
    bindparam,
    exists,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from thirdhalf.chat.announcements import (
    SELECT_RECIPIENTS,
    notify_recipients,
    publish_message,
)
from thirdhalf.chat.history import build_message, get_message_detail, select_messages
from thirdhalf.chat.models import Message
from thirdhalf.chat.schemas import MessageDetail, MessageRequest
from thirdhalf.conversations.access import (
    ConversationNotFoundError,
    get_conversation_for_update,
)
from thirdhalf.conversations.models import Conversation, ConversationKind, ConversationMember
from thirdhalf.core.clock import get_now
from thirdhalf.core.errors import ConflictError, ForbiddenError
from thirdhalf.core.statements import NOW, execute_statement, nest_rows
from thirdhalf.media.attachments import attach_media
from thirdhalf.media.models import MediaType
from thirdhalf.sessions.models import SportSession
from thirdhalf.users.blocks import VIEWER_ID
from thirdhalf.users.locking import lock_against_deletion

# No row is returned for a sender who is not a member.
SELECT_SEND_CONTEXT = select(
    exists()
    .where(Message.id == bindparam("message_id"), Message.sender_id == VIEWER_ID)
    .where(Message.conversation_id == ConversationMember.conversation_id)
    .label("is_stored"),
    select(SportSession.sport).filter_by(id=bindparam("session_id")).label("sport"),
    nest_rows(SELECT_RECIPIENTS.correlate(None)).label("recipients"),
).where(
    ConversationMember.conversation_id == bindparam("conversation_id"),
    ConversationMember.user_id == VIEWER_ID,
)
NEXT_SEQUENCE = (
    update(Conversation)
    .where(Conversation.id == bindparam("target_id"))
    .values(last_sequence=Conversation.last_sequence + 1)
    .returning(Conversation.last_sequence)
    .cte()
)
NEW_MESSAGE = (
    insert(Message)
    .values(
        id=bindparam("message_id"),
        conversation_id=bindparam("target_id"),
        sequence=select(NEXT_SEQUENCE).scalar_subquery(),
        sender_id=VIEWER_ID,
        type=bindparam("message_type"),
        body=bindparam("message_body"),
        media_id=bindparam("attachment_id"),
        deleted=False,
        sent_at=NOW,
    )
    .on_conflict_do_nothing(index_elements=[Message.id])
    .returning(*Message.__table__.columns)
    .cte()
)
APPEND_MESSAGE = select_messages(NEW_MESSAGE)


def append_message(
    db: Session, *, conversation_id: UUID, sender_id: UUID, request: MessageRequest
) -> MessageDetail:
    """Store the message under the conversation's next sequence."""
    if request.media_id is not None:
        allowed_types = [MediaType(request.type)]
        attach_media(db, media_id=request.media_id, owner_id=sender_id, allowed_types=allowed_types)
    row = execute_statement(
        db,
        APPEND_MESSAGE,
        message_id=request.id,
        target_id=conversation_id,
        viewer_id=sender_id,
        message_type=request.type,
        message_body=request.body,
        attachment_id=request.media_id,
        now=get_now(),
    ).first()
    if row is None:
        raise ConflictError("message_id_taken", f"id {request.id} belongs to another message")
    return build_message(row)


def send_message(
    db: Session, *, conversation_id: UUID, sender_id: UUID, request: MessageRequest
) -> MessageDetail:
    """Store and announce a message. A retry returns the stored one and announces nothing."""
    lock_against_deletion(db, user_id=sender_id)
    conversation = get_conversation_for_update(db, conversation_id=conversation_id)
    context = execute_statement(
        db,
        SELECT_SEND_CONTEXT,
        conversation_id=conversation_id,
        session_id=conversation.session_id,
        viewer_id=sender_id,
        message_id=request.id,
    ).first()
    if context is None:
        raise ConversationNotFoundError(conversation_id)
    if context.is_stored:
        return get_message_detail(db, message_id=request.id)
    if conversation.kind == ConversationKind.DIRECT and not context.recipients:
        raise ForbiddenError(
            "recipient_unavailable", f"conversation {conversation_id} has no available recipient"
        )

    message = append_message(
        db, conversation_id=conversation_id, sender_id=sender_id, request=request
    )
    publish_message(db, name="message:new", message=message, recipients=context.recipients)
    notify_recipients(
        db,
        message=message,
        session_id=conversation.session_id,
        sport=context.sport,
        recipients=context.recipients,
    )
    return message
