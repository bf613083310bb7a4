from sqlalchemy.orm import Session

from thirdhalf.core.services import MailMessage
from thirdhalf.mail.queue import queue_mail
from thirdhalf.sessions.calendar_file import render_calendar_file
from thirdhalf.sessions.detail import get_session_detail
from thirdhalf.sessions.guest_subscriptions import (
    build_subscription_url,
    list_confirmed_subscriptions,
)
from thirdhalf.sessions.models import Participant, SportSession
from thirdhalf.sessions.personal_links import create_personal_link


def email_guests(
    db: Session,
    *,
    session: SportSession,
    guests: list[Participant],
    subject: str,
    text: str,
    calendar_file: str | None,
) -> None:
    """Email the subscribed `guests`. The event of a locked session replaces `calendar_file`."""
    guest_ids = [guest.id for guest in guests if guest.user_id is None]
    if not guest_ids:
        return
    subscriptions = list_confirmed_subscriptions(db, guest_ids=guest_ids)
    if subscriptions and session.locked_slot_id is not None:
        detail = get_session_detail(db, session_id=session.id, guest_id=guest_ids[0])
        calendar_file = render_calendar_file(detail).decode()
    for subscription in subscriptions:
        message = MailMessage(
            recipient=subscription.email,
            subject=subject,
            paragraphs=[text],
            action_label="Open the session",
            # The mail app's browser may not have the guest's cookie.
            action_url=create_personal_link(db, guest_id=subscription.participant_id),
            unsubscribe_url=build_subscription_url(subscription, "stop"),
            calendar_file=calendar_file,
        )
        queue_mail(db, message=message)
