from datetime import UTC, datetime, timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev import identity_provider
from tests.support.accounts import EMAIL, build_provider_request, log_in_with_provider
from tests.support.clients import get_error
from thirdhalf.auth.identity_tokens import AppleVerifier, GoogleVerifier

REFUSAL = (401, "invalid_identity_token")


@pytest.fixture(params=["google", "apple"])
def provider(request):
    return request.param


def test_valid_token_creates_a_verified_account(client, provider):
    account = log_in_with_provider(client, provider).json()["user"]

    assert (account["email"], account["isEmailVerified"]) == ("ana@example.com", True)


@pytest.mark.parametrize(
    "claim",
    [
        {"iss": "https://issuer.example.com"},
        {"aud": "another.app"},
        {"exp": datetime(2027, 1, 10, 11, 55, tzinfo=UTC)},
        {"nonce": "another-nonce"},
        {"nonce": None},
    ],
    ids=["issuer", "audience", "expiry", "nonce", "missing nonce"],
)
def test_wrong_claim_is_refused(client, provider, claim):
    assert get_error(log_in_with_provider(client, provider, **claim)) == REFUSAL


def test_token_signed_with_another_key_is_refused(client, provider):
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert get_error(log_in_with_provider(client, provider, key=key)) == REFUSAL


def test_unsigned_token_is_refused(client, provider):
    body = build_provider_request(client, provider)
    claims = identity_provider.build_claims(provider=provider, email=EMAIL, nonce=body["nonce"])
    body["idToken"] = jwt.encode(claims, None, "none", headers={"kid": identity_provider.KEY_ID})

    assert get_error(client.post("/auth/provider-login", json=body)) == REFUSAL


def test_malformed_token_is_refused(client, provider):
    assert get_error(log_in_with_provider(client, provider, fields={"idToken": "a.b"})) == REFUSAL


def test_nonce_works_once(client, provider):
    body = build_provider_request(client, provider)
    client.post("/auth/provider-login", json=body).raise_for_status()

    assert get_error(client.post("/auth/provider-login", json=body)) == REFUSAL


def test_nonce_must_come_from_the_server(client):
    assert get_error(log_in_with_provider(client, "google", issued_nonce="chosen")) == REFUSAL


def test_nonce_expires(client, clock):
    nonce = client.post("/auth/nonce").json()["nonce"]
    clock.shift(timedelta(minutes=16))

    assert get_error(log_in_with_provider(client, "google", issued_nonce=nonce)) == REFUSAL


def test_keys_are_cached(client, provider):
    log_in_with_provider(client, provider)
    identity_provider.request_counts.clear()

    log_in_with_provider(client, provider).raise_for_status()

    assert identity_provider.request_counts["keys"] == 0


def test_key_outage_is_not_a_refusal(client, services, provider_origin, monkeypatch):
    verifier = AppleVerifier(keys_url=f"{provider_origin}/missing")
    monkeypatch.setitem(services.identity_verifiers, "apple", verifier)

    assert get_error(log_in_with_provider(client, "apple")) == (503, "provider_unavailable")


def test_google_requires_a_client_id(client, services, provider_origin, monkeypatch):
    verifier = GoogleVerifier(client_ids=[], keys_url=f"{provider_origin}/dev/auth/keys")
    monkeypatch.setitem(services.identity_verifiers, "google", verifier)

    assert get_error(log_in_with_provider(client, "google")) == (503, "provider_unavailable")
