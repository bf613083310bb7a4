"""The periodic tasks of sessions."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, and_, exists, func, select

from thirdhalf.core.celery_app import register_periodic_task
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.notifications.creation import create_notifications
from thirdhalf.notifications.models import NotificationKind
from thirdhalf.sessions.access import get_session_for_update
from thirdhalf.sessions.lifecycle import cancel_session, complete_session
from thirdhalf.sessions.models import SCHEDULED_STATUSES, SessionStatus, Slot, SportSession
from thirdhalf.sessions.notification_emails import email_unread_notifications
from thirdhalf.sessions.reminders import store_due_reminders
from thirdhalf.sessions.titles import format_session_title
from thirdhalf.sessions.vote_deadlines import apply_vote_deadline, send_deadline_reminder

UNLOCKED_SESSION_TIMEOUT = timedelta(days=7)
NEW_SLOTS_REQUEST_WINDOW = timedelta(hours=3)


def apply_transition(*, condition: ColumnElement[bool], transition: Callable[..., None]) -> None:
    """Call `transition(db, session=...)` for each session that matches `condition`.

    Each session has its own transaction, which rechecks `condition` under the row lock.
    """
    select_due_ids = select(SportSession.id).where(condition)
    with open_transaction() as db:
        session_ids = db.scalars(select_due_ids).all()
    for session_id in session_ids:
        with open_transaction() as db:
            session = get_session_for_update(db, session_id=session_id)
            if db.scalar(select_due_ids.where(SportSession.id == session_id)):
                transition(db, session=session)


@register_periodic_task(interval_seconds=30)
def complete_ended_sessions() -> None:
    slot_end = Slot.start + func.make_interval(0, 0, 0, 0, 0, Slot.duration_min)
    has_ended = exists().where(Slot.id == SportSession.locked_slot_id, slot_end <= get_now())
    apply_transition(
        condition=and_(SportSession.status.in_(SCHEDULED_STATUSES), has_ended),
        transition=complete_session,
    )


@register_periodic_task(interval_seconds=600)
def request_new_slots() -> None:
    """Notify the organiser once when the last slot of an unlocked session has passed."""
    last_start = func.max(Slot.start)
    with open_transaction() as db:
        rows = db.execute(
            select(SportSession, last_start)
            .join(Slot, Slot.session_id == SportSession.id)
            .where(SportSession.status == SessionStatus.VOTING)
            .group_by(SportSession.id)
            .having(last_start.between(get_now() - NEW_SLOTS_REQUEST_WINDOW, get_now()))
        ).all()
        for session, start in rows:
            title = format_session_title(sport=session.sport, spot_name=session.spot_name)
            create_notifications(
                db,
                user_ids=[session.organiser_id],
                kind=NotificationKind.VOTE_REMINDER,
                session_id=session.id,
                title="Offer new times",
                body=f"All the times for {title} have passed",
                event_key=f"slots-passed:{session.id}:{start.isoformat()}",
            )


@register_periodic_task(interval_seconds=600)
def cancel_expired_sessions() -> None:
    has_recent_slot = exists().where(
        Slot.session_id == SportSession.id, Slot.start > get_now() - UNLOCKED_SESSION_TIMEOUT
    )
    apply_transition(
        condition=and_(SportSession.status == SessionStatus.VOTING, ~has_recent_slot),
        transition=partial(cancel_session, actor_id=None),
    )


@register_periodic_task(interval_seconds=30)
def process_vote_deadlines() -> None:
    is_voting = SportSession.status == SessionStatus.VOTING
    apply_transition(
        condition=and_(is_voting, SportSession.vote_deadline <= get_now()),
        transition=apply_vote_deadline,
    )
    apply_transition(
        condition=and_(is_voting, SportSession.deadline_reminder_at <= get_now()),
        transition=send_deadline_reminder,
    )


register_periodic_task(interval_seconds=30)(store_due_reminders)
register_periodic_task(interval_seconds=30)(email_unread_notifications)
