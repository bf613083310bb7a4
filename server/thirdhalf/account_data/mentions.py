"""Erases the rows that contain a user's address or name but no reference to the account."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from thirdhalf.mail.models import QueuedMail
from thirdhalf.notifications.inbox import delete_notifications
from thirdhalf.notifications.models import Notification
from thirdhalf.sessions.models import GuestSubscription, Participant
from thirdhalf.sessions.titles import NAMED_TITLE_TEMPLATES, format_named_title
from thirdhalf.users.models import User


def erase_mentions(db: Session, *, user: User, session_ids: list[UUID]) -> None:
    recipient = QueuedMail.message["recipient"].astext
    db.execute(delete(QueuedMail).where(recipient == user.email))
    if user.display_name is None:
        return

    # Mail has no `actor_id`, and neither has a notification from the user's time as a guest.
    titles = [format_named_title(kind, user.display_name) for kind in NAMED_TITLE_TEMPLATES]
    delete_notifications(
        db,
        Notification.session_id.in_(session_ids),
        Notification.actor_id.is_(None),
        Notification.title.in_(titles),
    )
    participant_emails = (
        select(func.coalesce(User.email, GuestSubscription.email))
        .outerjoin_from(Participant, User)
        .outerjoin_from(Participant, GuestSubscription)
        .where(Participant.session_id.in_(session_ids))
    )
    subject = QueuedMail.message["subject"].astext
    db.execute(delete(QueuedMail).where(recipient.in_(participant_emails), subject.in_(titles)))
