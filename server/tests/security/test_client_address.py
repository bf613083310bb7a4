import httpx2
import pytest

from tests.support.limits import exhaust_limit
from tests.support.servers import serve_app
from thirdhalf.core.client_address import normalise_address
from thirdhalf.core.rate_limits import GUESSES_PER_ADDRESS


def get_guess_status(app, *, forwarded_for):
    with serve_app(app) as origin:
        headers = {"X-Forwarded-For": forwarded_for}
        return httpx2.get(f"{origin}/s/AAAAAAAA", headers=headers, trust_env=False).status_code


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [("192.0.2.1", 429), ("192.0.2.2", 404), ("192.0.2.2, 192.0.2.1", 429)],
    ids=["limited client", "other client", "limited client with a forged entry"],
)
def test_trusted_proxy_supplies_the_address(app, monkeypatch, forwarded_for, expected_status):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "127.0.0.1")
    exhaust_limit(GUESSES_PER_ADDRESS, "192.0.2.1")

    assert get_guess_status(app, forwarded_for=forwarded_for) == expected_status


def test_header_of_an_untrusted_peer_is_ignored(app, monkeypatch):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "192.0.2.200")
    exhaust_limit(GUESSES_PER_ADDRESS, "127.0.0.1")

    assert get_guess_status(app, forwarded_for="192.0.2.2") == 429


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_address_identifies_one_subscriber(host, expected_address):
    assert normalise_address(host) == expected_address
