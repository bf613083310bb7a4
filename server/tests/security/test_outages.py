"""Each outage is a loopback port that the test itself holds."""

import socket
from dataclasses import replace

import pytest
from sqlalchemy import create_engine

from tests.support.accounts import CREDENTIALS
from tests.support.clients import get_error
from thirdhalf.core import runtime
from thirdhalf.core.rate_limits import get_rate_limiter


@pytest.fixture
def closed_socket():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture(params=["refused", "unresponsive"])
def limiter_outage(request, closed_socket, settings, monkeypatch):
    if request.param == "unresponsive":
        closed_socket.listen()
    monkeypatch.setattr(
        settings, "redis_url", f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
    )
    get_rate_limiter.cache_clear()


@pytest.fixture
def database_outage(closed_socket, monkeypatch):
    engine = create_engine(f"postgresql+psycopg://127.0.0.1:{closed_socket.getsockname()[1]}/none")
    monkeypatch.setattr(runtime, "_runtime", replace(runtime.get_runtime(), engine=engine))


def test_guest_vote_works_without_the_counters(guest, organiser, session, limiter_outage):
    guest.set_slot_votes(session, "Sam", [0])

    assert organiser.get_vote_counts(session) == [1, 0]


def test_sign_in_works_without_the_counters(client, limiter_outage):
    client.post("/auth/register", json=CREDENTIALS)

    assert client.post("/auth/login", json=CREDENTIALS).status_code == 200


def test_limits_apply_in_memory_without_redis(client, limiter_outage):
    statuses = [client.post("/auth/login", json=CREDENTIALS).status_code for _ in range(11)]

    assert statuses == [401] * 10 + [429]


def test_only_the_first_counter_waits_for_redis(client, limiter_outage, caplog):
    client.post("/auth/login", json=CREDENTIALS)

    assert caplog.text.count("rate limits are counted in memory") == 1


def test_api_reports_an_unreachable_database(organiser, database_outage):
    response = organiser.get("/me")

    assert get_error(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"


def test_page_reports_an_unreachable_database(guest, session, database_outage):
    page = guest.get_page(session)

    assert page.status_code == 503
    assert "Something went wrong on our side" in page.text
