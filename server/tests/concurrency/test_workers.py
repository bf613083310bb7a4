"""Every worker may run the same periodic task at the same time."""

from datetime import UTC, datetime

from tests.support.concurrency import run_behind_row_lock, run_concurrently
from thirdhalf.core.database import open_transaction
from thirdhalf.core.services import MailMessage
from thirdhalf.mail.models import QueuedMail
from thirdhalf.mail.tasks import send_queued_mail
from thirdhalf.sessions.reminders import store_due_reminders
from thirdhalf.users.models import User


def test_two_workers_send_one_reminder(organiser, session, clock, push_sender):
    organiser.vote_and_lock(session)
    clock.move_to(datetime(2027, 7, 8, 16, tzinfo=UTC))

    run_behind_row_lock(User, organiser.user_id, store_due_reminders, store_due_reminders)

    assert len(push_sender.list_messages(organiser, "reminder")) == 1


def test_three_workers_send_each_email_once(mail_sender):
    with open_transaction() as db:
        for subject in "ABCDEF":
            message = MailMessage(recipient="ana@example.com", subject=subject, paragraphs=[])
            db.add(QueuedMail(message=message.model_dump()))

    run_concurrently(send_queued_mail, send_queued_mail, send_queued_mail)

    assert sorted(message.subject for message in mail_sender.messages) == list("ABCDEF")
