"""Erases the data of a deleted account. Every step is idempotent."""

from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import Session

from thirdhalf.account_data.mentions import erase_mentions
from thirdhalf.account_data.session_erasure import erase_membership, lock_member_sessions
from thirdhalf.auth.deletion import delete_credentials
from thirdhalf.chat.deletion import erase_user_messages
from thirdhalf.chat.history import DELETED_USER_NAME
from thirdhalf.cleanup.tasks import delete_discarded_media
from thirdhalf.conversations.models import Conversation, ConversationMember
from thirdhalf.core.task_queue import queue_task
from thirdhalf.media.models import Media, MediaState
from thirdhalf.memories.models import Comment, Like, Memory
from thirdhalf.moderation.models import Report
from thirdhalf.notifications.inbox import delete_user_notifications
from thirdhalf.notifications.models import Notification
from thirdhalf.sessions.models import GuestSubscription, RemovedMember
from thirdhalf.users.models import DEFAULT_WEEKLY_GOAL, Block, Contact, User

# A row is deleted if one of these columns references the user.
REFERENCING_COLUMNS = (
    Memory.author_id,
    Comment.author_id,
    Like.user_id,
    Contact.owner_id,
    Contact.contact_id,
    Block.blocker_id,
    Block.blocked_id,
    Report.reporter_id,
    Report.author_id,
    RemovedMember.user_id,
)


def lock_member_conversations(db: Session, *, user_id: UUID) -> None:
    """Wait for the messages that are being stored, so that the erasure includes them."""
    db.execute(
        select(Conversation.id)
        .join(ConversationMember)
        .where(ConversationMember.user_id == user_id)
        .order_by(Conversation.id)
        .with_for_update(of=Conversation, key_share=True)
    )


def lock_affected_notifications(db: Session, *, user_id: UUID, session_ids: list[UUID]) -> None:
    """Lock the rows of all later steps in order of id, as `mark_notifications_read` does."""
    is_affected = or_(
        Notification.user_id == user_id,
        Notification.actor_id == user_id,
        Notification.session_id.in_(session_ids),
    )
    db.execute(
        select(Notification.id).where(is_affected).order_by(Notification.id).with_for_update()
    )


def anonymise_user(db: Session, *, user: User) -> None:
    # An unverified address can be someone else's.
    if user.email_verified_at is not None:
        db.execute(delete(GuestSubscription).filter_by(email=user.email))
    user.email = None
    user.email_verified_at = None
    user.display_name = DELETED_USER_NAME
    user.photo_id = None
    user.weekly_goal = DEFAULT_WEEKLY_GOAL
    user.terms_accepted_at = None
    user.suspended_at = None


def erase_personal_data(db: Session, *, user: User) -> None:
    # Sessions, conversations, notifications: the lock order of every other transaction.
    sessions = lock_member_sessions(db, user_id=user.id)
    session_ids = [session.id for session in sessions]
    lock_member_conversations(db, user_id=user.id)
    lock_affected_notifications(db, user_id=user.id, session_ids=session_ids)

    delete_credentials(db, user_id=user.id)
    erase_mentions(db, user=user, session_ids=session_ids)
    erase_user_messages(db, user_id=user.id)
    for session in sessions:
        erase_membership(db, session=session, user_id=user.id)
    delete_user_notifications(db, user_id=user.id)
    # A direct conversation keeps both members, so that the other one keeps its history.
    db.execute(
        update(ConversationMember)
        .filter_by(user_id=user.id)
        .values(is_muted=False, read_sequence=0, hidden_sequence=0)
    )
    for column in REFERENCING_COLUMNS:
        db.execute(delete(column.table).where(column == user.id))
    db.execute(update(Media).filter_by(owner_id=user.id).values(state=MediaState.DISCARDED))
    queue_task(db, delete_discarded_media)
    anonymise_user(db, user=user)
