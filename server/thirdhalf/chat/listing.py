"""A user's conversations, each with its last message and unread count."""

from uuid import UUID

from sqlalchemy import (
    and_,
    bindparam,
    func,
    select,
    true,
)
from sqlalchemy.orm import Session, aliased

from thirdhalf.chat.direct_conversations import IS_RECIPIENT
from thirdhalf.chat.history import (
    DELETED_USER_NAME,
    IS_VISIBLE_MESSAGE,
    SELECT_LATEST_MESSAGES,
    build_message,
)
from thirdhalf.chat.models import Message
from thirdhalf.chat.schemas import (
    ConversationDetail,
    ConversationPage,
    MemberSummary,
)
from thirdhalf.conversations.access import ConversationNotFoundError
from thirdhalf.conversations.models import Conversation, ConversationKind, ConversationMember
from thirdhalf.core.pagination import PagedSelect, PageQuery
from thirdhalf.core.statements import (
    AnyRow,
    execute_statement,
    inline_number,
    nest_rows,
)
from thirdhalf.sessions.models import Slot, SportSession
from thirdhalf.sessions.slot_times import build_slot_time
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.blocks import HIDDEN_USER_IDS, VIEWER_ID
from thirdhalf.users.models import User
from thirdhalf.users.schemas import USER_SUMMARY_COLUMNS

MAX_LISTED_MEMBER_COUNT = 3


OtherMember = aliased(ConversationMember)

IS_UNREAD = and_(
    Message.conversation_id == ConversationMember.conversation_id,
    Message.sequence > ConversationMember.read_sequence,
    Message.sender_id != VIEWER_ID,
    Message.sender_id.not_in(HIDDEN_USER_IDS),
    ~Message.deleted,
)
COUNT_UNMUTED_UNREAD = select(func.count()).where(
    ConversationMember.user_id == VIEWER_ID, ~ConversationMember.is_muted, IS_UNREAD
)
SELECT_OTHER_MEMBERS = (
    select(*USER_SUMMARY_COLUMNS, IS_RECIPIENT.label("is_recipient"))
    .add_columns(func.count().over().label("total_count"))
    .join_from(OtherMember, User)
    .where(OtherMember.conversation_id == Conversation.id)
    .where(User.id != VIEWER_ID, User.deleted_at.is_(None))
    .order_by(OtherMember.joined_at, User.id)
    .limit(inline_number(MAX_LISTED_MEMBER_COUNT))
)
SELECT_LAST_MESSAGE = SELECT_LATEST_MESSAGES.limit(inline_number(1))
SELECT_CONVERSATIONS = (
    select(
        Conversation.id,
        Conversation.kind,
        Conversation.session_id,
        ConversationMember.is_muted,
        SportSession.sport,
        SportSession.time_zone,
        Slot.start,
        Slot.duration_min,
        nest_rows(SELECT_OTHER_MEMBERS).label("first_members"),
        nest_rows(SELECT_LAST_MESSAGE).label("last_messages"),
        select(func.count()).where(IS_UNREAD).label("unread_count"),
    )
    .join_from(ConversationMember, Conversation)
    .outerjoin(SportSession, SportSession.id == Conversation.session_id)
    .outerjoin(Slot, Slot.id == SportSession.locked_slot_id)
    .where(ConversationMember.user_id == VIEWER_ID)
)
SELECT_CONVERSATION = SELECT_CONVERSATIONS.where(Conversation.id == bindparam("conversation_id"))
LAST_ACTIVITY = (
    select(Message.sent_at)
    .where(IS_VISIBLE_MESSAGE)
    .order_by(Message.sequence.desc())
    .limit(inline_number(1))
    .lateral()
)
SELECT_ACTIVE_CONVERSATIONS = PagedSelect(
    SELECT_CONVERSATIONS.join(LAST_ACTIVITY, true()),
    timestamp_column=LAST_ACTIVITY.c.sent_at,
    id_column=Conversation.id,
    is_descending=True,
)


def build_member(row: AnyRow) -> MemberSummary:
    avatar = build_avatar(owner_id=row.id, display_name=row.display_name, photo_id=row.photo_id)
    return MemberSummary(user_id=row.id, display_name=row.display_name, avatar=avatar)


def build_conversation(row: AnyRow) -> ConversationDetail:
    other_members = row.first_members
    title, can_send, locked_slot = row.sport, True, None
    if row.kind == ConversationKind.DIRECT:
        title = other_members[0].display_name if other_members else DELETED_USER_NAME
        can_send = any(member.is_recipient for member in other_members)
    if row.start is not None:
        locked_slot = build_slot_time(
            start=row.start, duration_min=row.duration_min, time_zone=row.time_zone
        )
    return ConversationDetail(
        **row._asdict(),
        title=title,
        can_send=can_send,
        locked_slot=locked_slot,
        member_count=other_members[0].total_count + 1 if other_members else 1,
        other_members=[build_member(member) for member in other_members],
        last_message=build_message(row.last_messages[0]) if row.last_messages else None,
    )


def get_conversation(db: Session, *, conversation_id: UUID, user_id: UUID) -> ConversationDetail:
    row = execute_statement(
        db, SELECT_CONVERSATION, conversation_id=conversation_id, viewer_id=user_id
    ).first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    return build_conversation(row)


def list_conversations(db: Session, *, user_id: UUID, query: PageQuery) -> ConversationPage:
    """Return the conversations that have a visible message, latest message first."""
    rows, next_cursor = SELECT_ACTIVE_CONVERSATIONS.fetch_page(db, query, viewer_id=user_id)
    return ConversationPage(
        items=[build_conversation(row) for row in rows],
        next_cursor=next_cursor,
        unread_count=execute_statement(db, COUNT_UNMUTED_UNREAD, viewer_id=user_id).scalar_one(),
    )
