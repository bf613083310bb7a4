import signal
import statistics
import time

import psutil
import pytest

from faults.api_client import post_guest_vote
from faults.processes import wait_until
from tests.support.chat import send_message
from tests.support.clients import get_slot_ids


@pytest.fixture(params=["crash", "hang"])
def simulate_outage(request, deployment):
    redis = deployment.redis
    return {"crash": redis.simulate_crash, "hang": redis.simulate_hang}[request.param]


def test_members_vote_promptly(simulate_outage, member, session):
    path, body = f"/sessions/{session['id']}/slot-votes", {"slotIds": get_slot_ids(session, [0])}

    with simulate_outage():
        responses = [member.put(path, json=body).raise_for_status() for _ in range(9)]

    durations = [response.elapsed.total_seconds() for response in responses]
    assert statistics.median(durations) < 0.5
    assert max(durations) < 4


def test_guest_votes_promptly(simulate_outage, deployment, organiser, session):
    with simulate_outage():
        response = post_guest_vote(deployment.api_urls[1], session)

        assert organiser.get_vote_counts(session) == [1, 0]
    assert response.elapsed.total_seconds() < 4


def test_messages_are_sent_promptly(simulate_outage, member, session):
    with simulate_outage():
        responses = [send_message(member, session, "Hi").raise_for_status() for _ in range(9)]

    assert statistics.median(response.elapsed.total_seconds() for response in responses) < 0.5


def test_socket_learns_of_a_vote_from_the_outage(
    simulate_outage, organiser, member, session, open_socket
):
    socket = open_socket(organiser).wait_until_connected()

    with simulate_outage():
        member.set_slot_votes(session, [0])
        revision = member.set_slot_votes(session, [1])["revision"]

    assert wait_until(lambda: socket.revision == revision, timeout_seconds=20)


def test_token_revoked_during_the_outage_loses_its_socket(simulate_outage, member, open_socket):
    socket = open_socket(member).wait_until_connected()

    with simulate_outage():
        member.post(f"{member.api_urls[1]}/auth/logout").raise_for_status()

    assert wait_until(lambda: "invalid_token" in socket.refusals, timeout_seconds=20)


def test_socket_is_told_to_poll_during_the_outage(simulate_outage, organiser, open_socket):
    socket = open_socket(organiser).wait_until_connected()
    socket.refusals.clear()

    with simulate_outage():
        refusals = wait_until(lambda: socket.refusals, timeout_seconds=20)

    assert refusals[0] == "events_unavailable"


def test_idle_subscription_is_not_taken_for_an_outage(organiser, open_socket):
    socket = open_socket(organiser).wait_until_connected()

    # Longer than two heartbeat intervals.
    time.sleep(12)

    assert (socket.is_connected, socket.connection_count) == (True, 1)


def test_every_worker_schedules_and_runs_tasks_afterwards(simulate_outage, deployment):
    with simulate_outage():
        # Longer than the shortest task interval, so each scheduler fails to publish.
        time.sleep(17)
    workers = deployment.workers
    for worker in workers:
        worker.skip_existing_log()

    assert wait_until(lambda: all(worker.has_logged("Sending due task") for worker in workers))
    assert wait_until(lambda: all(worker.has_logged("succeeded in") for worker in workers))


def test_worker_with_an_unacknowledged_task_reconnects(deployment, member, session):
    worker = deployment.workers[0]
    # A task stays unacknowledged until a pool process accepts it.
    children = psutil.Process(worker.process.pid).children()
    for child in children:
        child.suspend()
    worker.skip_existing_log()
    wait_until(lambda: member.send_message(session, "Hi") and worker.has_logged("received"))

    with deployment.redis.simulate_crash():
        wait_until(lambda: worker.has_logged("Connection to broker lost"))
        worker.skip_existing_log()
        worker.send_signal(signal.SIGCONT)

    assert wait_until(lambda: worker.has_logged("Connected to redis"), timeout_seconds=20)


def test_notification_from_the_outage_alerts_afterwards(
    deployment, organiser, member, session, open_socket
):
    socket = open_socket(member).wait_until_connected()

    with deployment.redis.simulate_crash():
        organiser.vote_and_lock(session)

    assert wait_until(lambda: socket.get_alerted_session_ids("locked")) == {session["id"]}


def test_email_from_the_outage_is_sent_afterwards(deployment, organiser):
    with deployment.redis.simulate_crash():
        organiser.post("/auth/email-verification/code").raise_for_status()

    assert len(wait_until(lambda: deployment.mailbox.list_messages(organiser.email))) == 1
