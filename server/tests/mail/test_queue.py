from datetime import timedelta

import pytest

from thirdhalf.core.database import open_transaction
from thirdhalf.core.services import MailMessage
from thirdhalf.mail.queue import queue_mail
from thirdhalf.mail.tasks import send_queued_mail

MESSAGE = MailMessage(recipient="ana@example.com", subject="Hello", paragraphs=["Hello"])


@pytest.fixture
def refused_mail(smtp_server):
    smtp_server.is_available = False
    with open_transaction() as db:
        queue_mail(db, message=MESSAGE)


def test_queued_mail_is_sent_once(smtp_server):
    with open_transaction() as db:
        queue_mail(db, message=MESSAGE)

    send_queued_mail()

    assert len(smtp_server.messages) == 1


def test_rollback_sends_nothing(smtp_server):
    with pytest.raises(RuntimeError), open_transaction() as db:
        queue_mail(db, message=MESSAGE)
        raise RuntimeError

    send_queued_mail()

    assert smtp_server.messages == []


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(10, 0), (61, 1)])
def test_refused_mail_is_retried_after_a_minute(
    refused_mail, smtp_server, clock, elapsed_seconds, expected_count
):
    smtp_server.is_available = True
    clock.shift(timedelta(seconds=elapsed_seconds))

    send_queued_mail()

    assert len(smtp_server.messages) == expected_count


def test_mail_is_dropped_after_ten_attempts(refused_mail, smtp_server, clock):
    for _ in range(9):
        clock.shift(timedelta(days=1))
        send_queued_mail()
    smtp_server.is_available = True
    clock.shift(timedelta(days=1))

    send_queued_mail()

    assert smtp_server.messages == []
