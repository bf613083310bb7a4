"""Reading the messages that a member may see."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.chat.models import Message, MessageType
from thirdhalf.chat.schemas import MessageDetail, MessagePage, MessagePageQuery
from thirdhalf.conversations.models import ConversationMember
from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.pagination import AnyRow
from thirdhalf.core.url_signing import build_media_url
from thirdhalf.media.models import Media
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.blocks import select_hidden_user_ids
from thirdhalf.users.models import User

DELETED_USER_NAME = "Deleted user"

SELECT_MESSAGES = (
    select(
        *Message.__table__.columns,
        User.display_name,
        User.photo_id,
        User.deleted_at.is_not(None).label("is_sender_deleted"),
        Media.width,
        Media.height,
        Media.duration_sec,
    )
    .join_from(Message, User, User.id == Message.sender_id)
    .outerjoin(Media, Media.id == Message.media_id)
)


def build_message(row: AnyRow) -> MessageDetail:
    sender_name, sender_avatar = DELETED_USER_NAME, None
    if not row.is_sender_deleted:
        sender_name = row.display_name
        sender_avatar = build_avatar(
            owner_id=row.sender_id, display_name=sender_name, photo_id=row.photo_id
        )
    has_thumbnail = row.media_id is not None and row.type == MessageType.PHOTO
    return MessageDetail(
        **row._asdict(),
        sender_name=sender_name,
        sender_avatar=sender_avatar,
        media_url=build_media_url(row.media_id, "original") if row.media_id else None,
        thumbnail_url=build_media_url(row.media_id, "thumbnail") if has_thumbnail else None,
    )


def get_message_details(db: Session, *, message_ids: Collection[UUID]) -> dict[UUID, MessageDetail]:
    rows = db.execute(SELECT_MESSAGES.where(Message.id.in_(message_ids)))
    return {row.id: build_message(row) for row in rows}


def get_message_detail(db: Session, *, message_id: UUID) -> MessageDetail:
    return build_message(db.execute(SELECT_MESSAGES.where(Message.id == message_id)).one())


def get_visible_message(db: Session, *, message_id: UUID, user_id: UUID) -> Message:
    message = db.scalar(
        select(Message)
        .join(ConversationMember, ConversationMember.conversation_id == Message.conversation_id)
        .where(
            Message.id == message_id,
            ConversationMember.user_id == user_id,
            Message.sequence > ConversationMember.hidden_sequence,
            Message.sender_id.not_in(select_hidden_user_ids(user_id)),
        )
    )
    if message is None:
        raise NotFoundError("message_not_found", f"message {message_id} is not visible to caller")
    return message


def list_messages(
    db: Session, *, member: ConversationMember, query: MessagePageQuery
) -> MessagePage:
    """Return one page, newest first. The cursor is the sequence of the previous page's end."""
    statement = SELECT_MESSAGES.where(
        Message.conversation_id == member.conversation_id,
        Message.sequence > member.hidden_sequence,
        Message.sender_id.not_in(select_hidden_user_ids(member.user_id)),
    )
    if query.cursor:
        statement = statement.where(Message.sequence < int(query.cursor))
    rows = db.execute(statement.order_by(Message.sequence.desc()).limit(query.limit + 1)).all()
    items = [build_message(row) for row in rows[: query.limit]]
    has_next_page = len(rows) > query.limit
    return MessagePage(items=items, next_cursor=str(items[-1].sequence) if has_next_page else None)
