"""Reading the messages that a member may see."""

from uuid import UUID

from sqlalchemy import (
    FromClause,
    and_,
    bindparam,
    select,
)
from sqlalchemy.orm import Session

from thirdhalf.chat.models import Message, MessageType
from thirdhalf.chat.schemas import MessageDetail, MessagePage, MessagePageQuery
from thirdhalf.conversations.access import ConversationNotFoundError
from thirdhalf.conversations.models import ConversationMember
from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.statements import (
    AnyRow,
    AnySelect,
    execute_statement,
    nest_rows,
)
from thirdhalf.core.url_signing import build_media_url
from thirdhalf.media.models import Media
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.blocks import HIDDEN_USER_IDS, VIEWER_ID
from thirdhalf.users.models import User

DELETED_USER_NAME = "Deleted user"
MAX_SEQUENCE = 2**31 - 1


def select_messages(source: FromClause) -> AnySelect:
    """Select the input of `build_message` from the messages table, or from a CTE like it."""
    return (
        select(
            *source.columns,
            User.display_name,
            User.photo_id,
            User.deleted_at.is_not(None).label("is_sender_deleted"),
            Media.width,
            Media.height,
            Media.duration_sec,
        )
        .join_from(source, User, User.id == source.c.sender_id)
        .outerjoin(Media, Media.id == source.c.media_id)
    )


# The messages that a `ConversationMember` row of the viewer gives access to.
IS_VISIBLE_MESSAGE = and_(
    Message.conversation_id == ConversationMember.conversation_id,
    Message.sequence > ConversationMember.hidden_sequence,
    Message.sender_id.not_in(HIDDEN_USER_IDS),
)
SELECT_MESSAGES = select_messages(Message.__table__)
SELECT_MESSAGE = SELECT_MESSAGES.where(Message.id == bindparam("message_id"))
SELECT_VISIBLE_MESSAGE = select(Message).where(
    Message.id == bindparam("message_id"),
    ConversationMember.user_id == VIEWER_ID,
    IS_VISIBLE_MESSAGE,
)
SELECT_LATEST_MESSAGES = SELECT_MESSAGES.where(IS_VISIBLE_MESSAGE).order_by(Message.sequence.desc())
MESSAGE_PAGE = nest_rows(
    SELECT_LATEST_MESSAGES.where(Message.sequence < bindparam("end_sequence")).limit(
        bindparam("row_count")
    )
)
SELECT_MESSAGE_PAGE = select(MESSAGE_PAGE).where(
    ConversationMember.conversation_id == bindparam("conversation_id"),
    ConversationMember.user_id == VIEWER_ID,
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


def get_message_detail(db: Session, *, message_id: UUID) -> MessageDetail:
    return build_message(execute_statement(db, SELECT_MESSAGE, message_id=message_id).one())


def get_visible_message(db: Session, *, message_id: UUID, user_id: UUID) -> Message:
    message = db.scalar(SELECT_VISIBLE_MESSAGE, {"message_id": message_id, "viewer_id": user_id})
    if message is None:
        raise NotFoundError("message_not_found", f"message {message_id} is not visible to caller")
    return message


def list_messages(
    db: Session, *, conversation_id: UUID, user_id: UUID, query: MessagePageQuery
) -> MessagePage:
    """Return one page, newest first. The cursor is the sequence of the previous page's end."""
    rows = execute_statement(
        db,
        SELECT_MESSAGE_PAGE,
        conversation_id=conversation_id,
        viewer_id=user_id,
        end_sequence=int(query.cursor or MAX_SEQUENCE),
        row_count=query.limit + 1,
    ).scalar()
    if rows is None:
        raise ConversationNotFoundError(conversation_id)
    items = [build_message(row) for row in rows[: query.limit]]
    has_next_page = len(rows) > query.limit
    return MessagePage(items=items, next_cursor=str(items[-1].sequence) if has_next_page else None)
