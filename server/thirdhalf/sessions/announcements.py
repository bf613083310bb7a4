"""Stored notifications for a session's members, and emails for its guests."""

from uuid import UUID

from sqlalchemy.orm import Session

from thirdhalf.notifications.creation import create_notifications
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import get_member, list_participants
from thirdhalf.sessions.guest_mail import email_guests
from thirdhalf.sessions.models import Participant, SportSession


def notify_participants(
    db: Session,
    *,
    session: SportSession,
    kind: NotificationKind,
    title: str,
    body: str,
    actor_id: UUID | None = None,
    recipients: list[Participant] | None = None,
    calendar_file: str | None = None,
) -> None:
    """Notify `recipients`, by default everyone, except `actor_id`, who caused the event."""
    if recipients is None:
        recipients = list_participants(db, session_id=session.id)
    user_ids = [recipient.user_id for recipient in recipients if recipient.user_id is not None]
    create_notifications(
        db,
        user_ids=[user_id for user_id in user_ids if user_id != actor_id],
        kind=kind,
        session_id=session.id,
        actor_id=actor_id,
        title=title,
        body=body,
    )
    if kind != NotificationKind.ARRIVAL:
        email_guests(
            db,
            session=session,
            guests=recipients,
            subject=title,
            text=body,
            calendar_file=calendar_file,
        )


def notify_organiser(
    db: Session,
    *,
    session: SportSession,
    kind: NotificationKind,
    title: str,
    body: str,
    actor_id: UUID | None = None,
) -> None:
    organiser = get_member(db, session_id=session.id, user_id=session.organiser_id)
    notify_participants(
        db,
        session=session,
        kind=kind,
        title=title,
        body=body,
        actor_id=actor_id,
        recipients=[organiser],
    )
