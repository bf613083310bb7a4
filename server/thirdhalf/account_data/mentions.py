"""Erases the rows that contain a user's address or name but no reference to the account."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from thirdhalf.core.text import isolate_direction
from thirdhalf.mail.models import QueuedMail
from thirdhalf.notifications.inbox import delete_notifications
from thirdhalf.notifications.models import Notification, NotificationKind
from thirdhalf.sessions.models import GuestSubscription, Participant
from thirdhalf.users.models import User

# The titles of these kinds, and the subjects of their emails, begin with a player's name.
NAMING_KINDS = (NotificationKind.ARRIVAL, NotificationKind.INVITED, NotificationKind.PLAYER_LEFT)


def erase_mentions(db: Session, *, user: User, session_ids: list[UUID]) -> None:
    recipient = QueuedMail.message["recipient"].astext
    db.execute(delete(QueuedMail).where(recipient == user.email))
    if user.display_name is None:
        return

    # Mail has no `actor_id`, and neither has a notification from the user's time as a guest.
    name_prefix = f"{isolate_direction(user.display_name)} "
    delete_notifications(
        db,
        Notification.session_id.in_(session_ids),
        Notification.kind.in_(NAMING_KINDS),
        Notification.actor_id.is_(None),
        Notification.title.startswith(name_prefix, autoescape=True),
    )
    participant_emails = (
        select(func.coalesce(User.email, GuestSubscription.email))
        .outerjoin_from(Participant, User)
        .outerjoin_from(Participant, GuestSubscription)
        .where(Participant.session_id.in_(session_ids))
    )
    subject = QueuedMail.message["subject"].astext
    db.execute(
        delete(QueuedMail).where(
            recipient.in_(participant_emails), subject.startswith(name_prefix, autoescape=True)
        )
    )
