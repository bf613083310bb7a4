"""Overlapping requests, each in its own thread and on its own database connection."""

import threading
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from tests.support.polling import wait_until
from thirdhalf.core.database import open_transaction

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_concurrently(*requests):
    """Start all `requests` at the same instant and return their results."""
    barrier = threading.Barrier(len(requests), timeout=10)

    def run_request(request):
        barrier.wait()
        return request()

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(run_request, requests))


def run_behind_row_lock(model, row_id, *requests):
    """Lock a row, start each request once the previous one is blocked, then release the row.

    All transactions are therefore open at once, and proceed in the order of `requests`.
    """
    futures = []

    def is_every_request_blocked():
        with open_transaction() as db:
            return db.scalar(COUNT_BLOCKED_CONNECTIONS) == len(futures)

    with ThreadPoolExecutor(len(requests)) as executor, open_transaction() as db:
        db.execute(select(model.id).filter_by(id=row_id).with_for_update()).one()
        for request in requests:
            futures.append(executor.submit(request))
            wait_until(is_every_request_blocked)
    return [future.result() for future in futures]


def list_status_codes(responses):
    return [response.status_code for response in responses]
