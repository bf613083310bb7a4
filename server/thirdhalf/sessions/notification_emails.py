"""Emails for the session notifications that stayed unread."""

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.core.services import MailMessage
from thirdhalf.core.statements import AnyRow
from thirdhalf.mail.queue import queue_mail
from thirdhalf.notifications.email_fallback import IS_USER_EMAILABLE, build_unsubscribe_url
from thirdhalf.notifications.models import Notification
from thirdhalf.sessions.models import Participant, SportSession
from thirdhalf.sessions.share_codes import build_share_url
from thirdhalf.users.models import User

EMAIL_BATCH_SIZE = 100

# A former member must not receive the session's current share link.
IS_RECIPIENT_MEMBER = exists().where(
    Participant.session_id == Notification.session_id, Participant.user_id == Notification.user_id
)


def build_message(row: AnyRow) -> MailMessage:
    return MailMessage(
        recipient=row.email,
        subject=row.title,
        paragraphs=[row.body],
        action_label="Open the session",
        action_url=build_share_url(row.share_code),
        unsubscribe_url=build_unsubscribe_url(row.user_id),
    )


def email_next_batch(db: Session) -> int:
    """Queue or drop the due emails that no other worker holds; return their count."""
    rows = db.execute(
        select(Notification.id, Notification.user_id, Notification.title, Notification.body)
        .add_columns(User.email, SportSession.share_code)
        .add_columns((IS_USER_EMAILABLE & IS_RECIPIENT_MEMBER).label("is_deliverable"))
        .join_from(Notification, User, User.id == Notification.user_id)
        .join(SportSession, SportSession.id == Notification.session_id)
        .where(Notification.email_due_at <= get_now(), ~Notification.is_read)
        .order_by(Notification.email_due_at)
        .limit(EMAIL_BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    ).all()
    for row in rows:
        if row.is_deliverable:
            queue_mail(db, message=build_message(row))
    is_in_batch = Notification.id.in_([row.id for row in rows])
    db.execute(update(Notification).where(is_in_batch).values(email_due_at=None))
    return len(rows)


def email_unread_notifications() -> None:
    row_count = EMAIL_BATCH_SIZE
    while row_count == EMAIL_BATCH_SIZE:
        with open_transaction() as db:
            row_count = email_next_batch(db)
