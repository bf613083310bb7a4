from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from thirdhalf.chat.announcements import list_recipients, publish_message
from thirdhalf.chat.history import get_message_detail, get_visible_message
from thirdhalf.chat.models import Message
from thirdhalf.conversations.access import get_conversation_for_update
from thirdhalf.core.errors import ForbiddenError
from thirdhalf.media.attachments import discard_media
from thirdhalf.notifications.inbox import delete_source_notifications


def erase_messages(db: Session, condition: ColumnElement[bool]) -> None:
    media_ids = db.scalars(select(Message.media_id).where(condition).distinct())
    discard_media(db, media_ids=[media_id for media_id in media_ids if media_id is not None])
    db.execute(update(Message).where(condition).values(deleted=True, body=None, media_id=None))


def erase_user_messages(db: Session, *, user_id: UUID) -> None:
    """Replace all messages of a deleted account with placeholders."""
    erase_messages(db, Message.sender_id == user_id)


def delete_message(db: Session, *, message_id: UUID) -> None:
    """Replace the message with a placeholder for all members. The caller checks the right to."""
    # A new message locks the same notification rows, in another order.
    conversation_id = db.scalars(select(Message.conversation_id).filter_by(id=message_id)).one()
    get_conversation_for_update(db, conversation_id=conversation_id)
    erase_messages(db, Message.id == message_id)
    delete_source_notifications(db, source_id=message_id)
    message = get_message_detail(db, message_id=message_id)
    recipients = list_recipients(
        db, conversation_id=message.conversation_id, sender_id=message.sender_id
    )
    publish_message(db, name="message:deleted", message=message, recipients=recipients)


def delete_own_message(db: Session, *, message_id: UUID, user_id: UUID) -> None:
    if get_visible_message(db, message_id=message_id, user_id=user_id).sender_id != user_id:
        raise ForbiddenError("sender_required", f"caller did not send message {message_id}")
    delete_message(db, message_id=message_id)
