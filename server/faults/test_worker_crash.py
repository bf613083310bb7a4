"""Both workers are killed in the middle of a task."""

from contextlib import contextmanager

import psycopg

from faults.api_client import IMMINENT_LEAD_TIME
from faults.processes import wait_until


@contextmanager
def kill_workers(deployment):
    with deployment.workers[0].simulate_crash(), deployment.workers[1].simulate_crash():
        yield


def test_interrupted_email_is_sent_once(deployment, organiser):
    mailbox = deployment.mailbox
    mailbox.is_stalling = True
    organiser.post("/auth/email-verification/code").raise_for_status()
    wait_until(lambda: mailbox.stalled_count)

    with kill_workers(deployment):
        mailbox.is_stalling = False

    assert len(wait_until(lambda: mailbox.list_messages(organiser.email))) == 1


def test_interrupted_reminder_is_sent_once(deployment, organiser, open_socket):
    socket = open_socket(organiser).wait_until_connected()
    due_session = organiser.create_session(lead_time=IMMINENT_LEAD_TIME)

    with psycopg.connect(deployment.environment["DATABASE_URL"]) as db:
        # The lock blocks the task at its INSERT. Locking a session alone notifies nobody.
        db.execute("LOCK TABLE notifications IN SHARE MODE")
        organiser.vote_and_lock(due_session)
        wait_until(lambda: db.execute("SELECT 1 FROM pg_locks WHERE NOT granted").fetchone())
        with kill_workers(deployment):
            db.rollback()

    pushes = wait_until(lambda: socket.list_pushes("reminder"))
    assert [push["sessionId"] for push in pushes] == [due_session["id"]]
