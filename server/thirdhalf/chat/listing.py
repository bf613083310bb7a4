"""A user's conversations, each with its last message and unread count."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.orm import Session

from thirdhalf.chat.direct_conversations import build_recipient_condition
from thirdhalf.chat.history import DELETED_USER_NAME, get_message_details
from thirdhalf.chat.models import Message
from thirdhalf.chat.schemas import (
    ConversationDetail,
    ConversationPage,
    MemberSummary,
    MessageDetail,
)
from thirdhalf.conversations.access import ConversationNotFoundError
from thirdhalf.conversations.models import Conversation, ConversationKind, ConversationMember
from thirdhalf.core.pagination import AnyRow, AnySelect, PageQuery, fetch_page
from thirdhalf.sessions.models import Slot, SportSession
from thirdhalf.sessions.slot_times import build_slot_time
from thirdhalf.users.avatars import build_avatar
from thirdhalf.users.blocks import select_hidden_user_ids
from thirdhalf.users.models import User

MAX_LISTED_MEMBER_COUNT = 3


def build_unread_condition(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        Message.conversation_id == ConversationMember.conversation_id,
        Message.sequence > ConversationMember.read_sequence,
        Message.sender_id != user_id,
        Message.sender_id.not_in(select_hidden_user_ids(user_id)),
        ~Message.deleted,
    )


def select_conversations(user_id: UUID) -> AnySelect:
    last_message = (
        select(Message.id, Message.sent_at)
        .where(
            Message.conversation_id == ConversationMember.conversation_id,
            Message.sequence > ConversationMember.hidden_sequence,
            Message.sender_id.not_in(select_hidden_user_ids(user_id)),
        )
        .order_by(Message.sequence.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(
            Conversation.id,
            Conversation.kind,
            Conversation.session_id,
            ConversationMember.is_muted,
            SportSession.sport,
            SportSession.time_zone,
            Slot.start,
            Slot.duration_min,
            last_message.c.id.label("last_message_id"),
            last_message.c.sent_at,
            select(func.count()).where(build_unread_condition(user_id)).label("unread_count"),
        )
        .join_from(ConversationMember, Conversation)
        .outerjoin(last_message, true())
        .outerjoin(SportSession, SportSession.id == Conversation.session_id)
        .outerjoin(Slot, Slot.id == SportSession.locked_slot_id)
        .where(ConversationMember.user_id == user_id)
    )


def list_other_members(
    db: Session, *, conversation_ids: list[UUID], user_id: UUID
) -> dict[UUID, list[AnyRow]]:
    rows = db.execute(
        select(
            ConversationMember.conversation_id,
            User.id,
            User.display_name,
            User.photo_id,
            build_recipient_condition(user_id).label("is_recipient"),
        )
        .join_from(ConversationMember, User)
        .where(
            ConversationMember.conversation_id.in_(conversation_ids),
            User.id != user_id,
            User.deleted_at.is_(None),
        )
        .order_by(ConversationMember.joined_at, User.id)
    )
    members: dict[UUID, list[AnyRow]] = defaultdict(list)
    for row in rows:
        members[row.conversation_id].append(row)
    return members


def build_member(row: AnyRow) -> MemberSummary:
    avatar = build_avatar(owner_id=row.id, display_name=row.display_name, photo_id=row.photo_id)
    return MemberSummary(user_id=row.id, display_name=row.display_name, avatar=avatar)


def build_conversation(
    row: AnyRow, *, other_members: list[AnyRow], last_message: MessageDetail | None
) -> ConversationDetail:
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
        member_count=len(other_members) + 1,
        other_members=[build_member(member) for member in other_members[:MAX_LISTED_MEMBER_COUNT]],
        last_message=last_message,
    )


def load_details(db: Session, rows: Sequence[AnyRow], *, user_id: UUID) -> list[ConversationDetail]:
    members = list_other_members(db, conversation_ids=[row.id for row in rows], user_id=user_id)
    messages = get_message_details(db, message_ids=[row.last_message_id for row in rows])
    return [
        build_conversation(
            row, other_members=members[row.id], last_message=messages.get(row.last_message_id)
        )
        for row in rows
    ]


def get_conversation(db: Session, *, conversation_id: UUID, user_id: UUID) -> ConversationDetail:
    rows = db.execute(select_conversations(user_id).where(Conversation.id == conversation_id)).all()
    if not rows:
        raise ConversationNotFoundError(conversation_id)
    return load_details(db, rows, user_id=user_id)[0]


def list_conversations(db: Session, *, user_id: UUID, query: PageQuery) -> ConversationPage:
    """Return the conversations that have a visible message, latest message first."""
    statement = select_conversations(user_id)
    sent_at = statement.selected_columns.sent_at
    rows, next_cursor = fetch_page(
        db,
        statement.where(sent_at.is_not(None)),
        page_query=query,
        timestamp_column=sent_at,
        id_column=Conversation.id,
        is_descending=True,
    )
    is_unmuted = and_(ConversationMember.user_id == user_id, ~ConversationMember.is_muted)
    count_statement = select(func.count()).where(is_unmuted, build_unread_condition(user_id))
    return ConversationPage(
        items=load_details(db, rows, user_id=user_id),
        next_cursor=next_cursor,
        unread_count=db.scalars(count_statement).one(),
    )
