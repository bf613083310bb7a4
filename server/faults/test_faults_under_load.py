"""Each fault is injected once under load. The tests examine its outcome."""

import time
from contextlib import contextmanager
from types import SimpleNamespace

import psutil
import pytest

from faults.api_client import IMMINENT_LEAD_TIME, ApiClient
from faults.load import generate_load
from faults.processes import wait_until
from faults.socket_client import SocketClient

OUTAGE_SECONDS = 3


@contextmanager
def kill_api_workers(api_instance):
    """Kill the children of uvicorn's supervisor, which must replace them."""
    for child in psutil.Process(api_instance.process.pid).children():
        if "--multiprocessing-fork" in child.cmdline():
            child.kill()
    yield
    api_instance.wait_until_ready()


FAULTS = {
    "api_worker_kill": lambda deployment: kill_api_workers(deployment.api_instances[0]),
    "celery_worker_kill": lambda deployment: deployment.workers[0].simulate_crash(),
    "redis_restart": lambda deployment: deployment.redis.simulate_crash(),
    "postgres_restart": lambda deployment: deployment.postgres.simulate_crash(),
}


def wait_for_more_writes(acknowledgements):
    expected_count = len(acknowledgements.message_ids) + 20
    wait_until(lambda: len(acknowledgements.message_ids) >= expected_count)


@pytest.fixture(scope="module", params=FAULTS)
def outcome(request, deployment):
    organiser = ApiClient(deployment.api_urls, "Léa")
    session = organiser.create_session()
    due_sessions = [organiser.create_session(lead_time=IMMINENT_LEAD_TIME) for _ in range(2)]
    players = [ApiClient(deployment.api_urls, name) for name in ["Ana", "Ben"]]
    players += [ApiClient(deployment.api_urls[::-1], name) for name in ["Cam", "Dee"]]
    for player in players:
        player.join_session(session)

    with SocketClient(organiser, session) as socket:
        socket.wait_until_connected()
        with generate_load(players, session) as acknowledgements:
            wait_for_more_writes(acknowledgements)
            organiser.vote_and_lock(due_sessions[0])
            with FAULTS[request.param](deployment):
                time.sleep(OUTAGE_SECONDS)
            organiser.vote_and_lock(due_sessions[1])
            wait_for_more_writes(acknowledgements)
        yield SimpleNamespace(
            organiser=organiser,
            players=players,
            session=session,
            socket=socket,
            acknowledgements=acknowledgements,
            due_session_ids={due_session["id"] for due_session in due_sessions},
        )


def test_each_acknowledged_message_is_stored_once(outcome):
    messages = outcome.organiser.list_items(f"/conversations/{outcome.session['id']}/messages")

    stored_ids = [message["id"] for message in messages]
    assert sorted(stored_ids) == sorted(outcome.acknowledgements.message_ids)


def test_each_acknowledged_session_is_stored_once(outcome):
    sessions = [item for player in outcome.players for item in player.list_items("/sessions")]

    stored_ids = [item["id"] for item in sessions if item["id"] != outcome.session["id"]]
    assert sorted(stored_ids) == sorted(outcome.acknowledgements.session_ids)


def test_tally_counts_the_last_acknowledged_vote_of_each_player(outcome):
    slot_indexes = list(outcome.acknowledgements.last_slot_index_by_email.values())

    expected_counts = [slot_indexes.count(0), slot_indexes.count(1)]
    assert outcome.organiser.get_vote_counts(outcome.session) == expected_counts


def test_no_acknowledged_vote_is_rolled_back(outcome):
    """A rollback would assign the vote's revision a second time."""
    revisions = outcome.acknowledgements.vote_revisions

    assert len(set(revisions)) == len(revisions)


def test_socket_receives_events_again(outcome):
    outcome.socket.wait_until_connected()

    revision = outcome.organiser.set_slot_votes(outcome.session, [])["revision"]

    assert wait_until(lambda: outcome.socket.revision == revision)


def test_each_due_reminder_is_sent_once(outcome):
    socket = outcome.socket
    wait_until(lambda: socket.get_alerted_session_ids("reminder") == outcome.due_session_ids)

    inbox = outcome.organiser.list_items("/notifications")
    stored_session_ids = [item["sessionId"] for item in inbox if item["kind"] == "reminder"]
    pushed_ids = [push["id"] for push in socket.list_pushes("reminder")]
    assert sorted(stored_session_ids) == sorted(outcome.due_session_ids)
    assert len(set(pushed_ids)) == len(pushed_ids)


def test_no_deadlock_occurred(outcome, deployment):
    assert "deadlock detected" not in deployment.postgres.log_path.read_text()
