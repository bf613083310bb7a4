"""Push tokens and the delivery of stored notifications."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, exists, func, select, update
from sqlalchemy.orm import Session

from thirdhalf.auth.models import Login
from thirdhalf.core.clock import get_now
from thirdhalf.core.events import emit_event, get_user_room
from thirdhalf.core.runtime import get_services
from thirdhalf.core.services import PushMessage
from thirdhalf.notifications.models import Notification, NotificationPreference

PUSH_BATCH_SIZE = 100
REPLAY_WINDOW = timedelta(minutes=10)
MAX_REPLAY_COUNT = 5

IS_KIND_MUTED = exists().where(
    NotificationPreference.user_id == Notification.user_id,
    Notification.kind == any_(NotificationPreference.muted_kinds),
)

logger = logging.getLogger(__name__)


class SocketPushSender:
    """Delivers to the user's connected devices, which needs no push vendor."""

    def send_message(self, *, user_id: UUID, push_tokens: list[str], message: PushMessage) -> None:
        emit_event(name="notification:new", payload=message, rooms=[get_user_room(user_id)])


def set_push_token(db: Session, *, login_id: UUID, push_token: str) -> None:
    """Assign `push_token` to `login_id` only: a device belongs to its latest sign-in."""
    # Concurrent assignments of one token would violate its unique constraint.
    db.execute(select(func.pg_advisory_xact_lock(func.hashtext(push_token))))
    db.execute(update(Login).where(Login.push_token == push_token).values(push_token=None))
    db.execute(update(Login).where(Login.id == login_id).values(push_token=push_token))


def push_notification(
    notification: Notification, *, push_tokens: Sequence[str | None], is_muted: bool
) -> None:
    message = PushMessage.model_validate(notification, from_attributes=True)
    if is_muted:
        # The devices still update their badge and their local reminders.
        rooms = [get_user_room(notification.user_id)]
        emit_event(name="notification:silent", payload=message, rooms=rooms)
    else:
        get_services().push_sender.send_message(
            user_id=notification.user_id,
            push_tokens=[str(token) for token in push_tokens],
            message=message,
        )


def push_next_batch(db: Session) -> int:
    """Send the oldest unsent notifications that no other worker holds; return their count.

    A failure ends the batch, and the next run of the task resumes at the failed notification.
    """
    token_array = (
        select(func.array_agg(Login.push_token))
        .where(Login.user_id == Notification.user_id, Login.push_token.is_not(None))
        .scalar_subquery()
    )
    rows = db.execute(
        select(Notification, token_array, IS_KIND_MUTED)
        .where(Notification.pushed_at.is_(None))
        .order_by(Notification.created_at)
        .limit(PUSH_BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    ).all()
    for sent_count, (notification, push_tokens, is_muted) in enumerate(rows):
        try:
            push_notification(notification, push_tokens=push_tokens or [], is_muted=is_muted)
        except Exception as error:
            # Raising would roll back `pushed_at` of the notifications that were sent.
            logger.warning("push %s failed with %s", notification.id, type(error).__name__)
            return sent_count
        notification.pushed_at = get_now()
    return len(rows)


def list_recent_push_messages(db: Session, *, user_id: UUID) -> list[PushMessage]:
    """Return the unread alerts that a reconnecting device may have missed, oldest first."""
    rows = db.execute(
        select(*(getattr(Notification, name) for name in PushMessage.model_fields))
        .where(Notification.user_id == user_id, ~Notification.is_read, ~IS_KIND_MUTED)
        .where(Notification.created_at > get_now() - REPLAY_WINDOW)
        .order_by(Notification.created_at.desc())
        .limit(MAX_REPLAY_COUNT)
    ).all()
    return [PushMessage.model_validate(row, from_attributes=True) for row in reversed(rows)]
