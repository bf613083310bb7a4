"""A user's own data. It has no credentials, share codes or content of other people."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from thirdhalf.account_data.schemas import AccountExport, ExportRecord
from thirdhalf.auth.models import Identity, Login
from thirdhalf.chat.models import Message
from thirdhalf.conversations.models import ConversationMember
from thirdhalf.core.clock import get_now
from thirdhalf.core.statements import AnySelect
from thirdhalf.core.url_signing import build_media_url
from thirdhalf.media.models import Media, MediaState
from thirdhalf.memories.models import Comment, Like, Memory
from thirdhalf.moderation.models import Report
from thirdhalf.notifications.models import Notification, NotificationPreference
from thirdhalf.sessions.models import (
    Participant,
    RestaurantOption,
    RestaurantVote,
    Slot,
    SlotVote,
    SportSession,
)
from thirdhalf.users.models import Block, Contact, User
from thirdhalf.users.schemas import build_account

USER_ID = bindparam("user_id", type_=User.id.type)

STATEMENTS: dict[str, AnySelect] = {
    "identities": select(Identity.provider, Identity.subject).filter_by(user_id=USER_ID),
    "logins": select(Login.created_at, Login.last_used_at).filter_by(user_id=USER_ID),
    "contacts": select(User.id, User.display_name, Contact.created_at).where(
        Contact.owner_id == USER_ID, Contact.contact_id == User.id
    ),
    "blockedUsers": select(User.id, User.display_name, Block.created_at).where(
        Block.blocker_id == USER_ID, Block.blocked_id == User.id
    ),
    "sessions": select(
        SportSession.id,
        SportSession.sport,
        SportSession.spot_name,
        SportSession.spot_lat,
        SportSession.spot_lon,
        SportSession.note,
        SportSession.visibility,
        SportSession.status,
        Slot.start,
        Slot.duration_min,
        (SportSession.organiser_id == USER_ID).label("is_organiser"),
        Participant.attendance,
        Participant.joined_at,
    )
    .join_from(Participant, SportSession)
    .outerjoin(Slot, Slot.id == SportSession.locked_slot_id)
    .where(Participant.user_id == USER_ID)
    .order_by(Participant.joined_at),
    "slotVotes": select(Slot.session_id, Slot.start, SlotVote.created_at)
    .join_from(SlotVote, Slot)
    .join_from(SlotVote, Participant)
    .where(Participant.user_id == USER_ID),
    "restaurantVotes": select(
        RestaurantOption.session_id, RestaurantOption.name, RestaurantVote.created_at
    )
    .join_from(RestaurantVote, RestaurantOption)
    .join_from(RestaurantVote, Participant)
    .where(Participant.user_id == USER_ID),
    "conversations": select(ConversationMember.__table__).filter_by(user_id=USER_ID),
    "messages": select(Message.__table__).filter_by(sender_id=USER_ID).order_by("sent_at"),
    "memories": select(Memory.__table__).filter_by(author_id=USER_ID),
    "comments": select(Comment.__table__).filter_by(author_id=USER_ID),
    "likes": select(Like.__table__).filter_by(user_id=USER_ID),
    "files": select(Media.id, Media.type, Media.created_at).where(
        Media.owner_id == USER_ID, Media.state != MediaState.DISCARDED
    ),
    "notifications": select(
        Notification.kind, Notification.title, Notification.is_read, Notification.created_at
    ).filter_by(user_id=USER_ID),
    "notificationPreferences": select(NotificationPreference.__table__).filter_by(user_id=USER_ID),
    "reports": select(
        Report.target_type, Report.target_id, Report.reason, Report.details, Report.created_at
    ).filter_by(reporter_id=USER_ID),
}


def fetch_records(db: Session, statement: AnySelect, *, user_id: UUID) -> list[ExportRecord]:
    result = db.execute(statement, {"user_id": user_id})
    keys = list(map(to_camel, result.keys()))
    return [dict(zip(keys, row, strict=True)) for row in result]


def export_account(db: Session, *, user_id: UUID) -> AccountExport:
    records = {
        category: fetch_records(db, statement, user_id=user_id)
        for category, statement in STATEMENTS.items()
    }
    for file_record in records["files"]:
        file_record["url"] = build_media_url(file_record["id"], "original")
    account = build_account(db.get_one(User, user_id))
    return AccountExport(exported_at=get_now(), account=account, records=records)
