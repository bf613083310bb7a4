"""Which notifications are emailed when they stay unread, and to whom."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, exists, update
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.runtime import get_settings
from thirdhalf.core.url_signing import create_link_token, read_link_token
from thirdhalf.notifications.models import Notification, NotificationKind, NotificationPreference
from thirdhalf.users.models import User

EMAIL_DELAY = timedelta(minutes=10)
UNSUBSCRIBE_PURPOSE = "notification-unsubscribe"

# Each of these states when, or whether, the session takes place.
SCHEDULE_KINDS = (NotificationKind.LOCKED, NotificationKind.RESCHEDULED, NotificationKind.CANCELLED)
EMAILED_KINDS = (*SCHEDULE_KINDS, NotificationKind.INVITED, NotificationKind.WAITLIST_PROMOTED)

IS_USER_EMAILABLE = and_(
    User.email.is_not(None),
    User.email_verified_at.is_not(None),
    User.suspended_at.is_(None),
    ~exists().where(
        NotificationPreference.user_id == User.id, ~NotificationPreference.is_email_enabled
    ),
)


def get_email_due_time(kind: NotificationKind) -> datetime | None:
    return get_now() + EMAIL_DELAY if kind in EMAILED_KINDS else None


def cancel_outdated_emails(
    db: Session, *, user_ids: list[UUID], kind: NotificationKind, session_id: UUID
) -> None:
    """Cancel the pending emails that a new notification of `kind` contradicts."""
    if kind in SCHEDULE_KINDS:
        db.execute(
            update(Notification)
            .where(Notification.session_id == session_id, Notification.user_id.in_(user_ids))
            .where(Notification.kind.in_(SCHEDULE_KINDS), Notification.email_due_at.is_not(None))
            .values(email_due_at=None)
        )


def build_unsubscribe_url(user_id: UUID) -> str:
    token = create_link_token(str(user_id), purpose=UNSUBSCRIBE_PURPOSE)
    return f"{get_settings().public_base_url}/unsubscribe/{token}"


def read_unsubscribe_token(token: str) -> UUID:
    return UUID(read_link_token(token, purpose=UNSUBSCRIBE_PURPOSE))
