"""Concurrent writers that record what the server acknowledged."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field

MAX_ROUND_COUNT = 200
ROUND_INTERVAL_SECONDS = 0.2
ROUNDS_PER_NEW_SESSION = 10


@dataclass
class Acknowledgements:
    message_ids: list[str] = field(default_factory=list)
    session_ids: list[str] = field(default_factory=list)
    vote_revisions: list[int] = field(default_factory=list)
    last_slot_index_by_email: dict[str, int] = field(default_factory=dict)


def run_writer(user, session, acknowledgements, stop_event):
    for round_index in range(MAX_ROUND_COUNT):
        slot_index = round_index % 2
        revision = user.set_slot_votes(session, [slot_index])["revision"]
        acknowledgements.vote_revisions.append(revision)
        acknowledgements.last_slot_index_by_email[user.email] = slot_index
        message = user.send_message(session, f"Round {round_index}")
        acknowledgements.message_ids.append(message["id"])
        if round_index % ROUNDS_PER_NEW_SESSION == 0:
            acknowledgements.session_ids.append(user.create_session()["id"])
        if stop_event.wait(ROUND_INTERVAL_SECONDS):
            return


@contextmanager
def generate_load(users, session):
    """Each of `users` votes, sends messages and creates sessions until the context exits."""
    acknowledgements, stop_event = Acknowledgements(), threading.Event()
    with ThreadPoolExecutor(len(users)) as executor:
        writers = [
            executor.submit(run_writer, user, session, acknowledgements, stop_event)
            for user in users
        ]
        try:
            yield acknowledgements
        finally:
            stop_event.set()
    for writer in writers:
        writer.result()
