"""Requests and state changes for the tests of sign-in and email."""

from sqlalchemy import update

from dev.identity_provider import SIGNING_KEY, build_claims, sign_claims
from tests.support.clients import UserClient
from thirdhalf.core.database import open_transaction
from thirdhalf.users.models import User

EMAIL = "ana@example.com"
CREDENTIALS = {"email": EMAIL, "password": "correct horse"}


def create_user_client(app, auth_response):
    body = auth_response.raise_for_status().json()
    return UserClient(app, user_id=body["user"]["id"], token=body["token"])


def build_provider_request(client, provider, *, key=SIGNING_KEY, issued_nonce=None, **overrides):
    """Return the body of a provider sign-in as `EMAIL`. `overrides` replace token claims."""
    nonce = issued_nonce or client.post("/auth/nonce").json()["nonce"]
    claims = build_claims(provider=provider, email=EMAIL, nonce=nonce) | overrides
    return {"provider": provider, "nonce": nonce, "idToken": sign_claims(claims, key)}


def log_in_with_provider(client, provider, *, fields=None, **options):
    body = build_provider_request(client, provider, **options)
    return client.post("/auth/provider-login", json=body | (fields or {}))


def update_user(user, **values):
    with open_transaction() as db:
        db.execute(update(User).where(User.id == user.user_id).values(**values))


def build_wrong_code(code):
    return "111111" if code == "000000" else "000000"
