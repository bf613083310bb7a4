from datetime import timedelta

import pytest

from dev.identity_provider import revoked_tokens
from tests.support.accounts import CREDENTIALS, create_user_client, log_in_with_provider
from tests.support.clients import get_error
from thirdhalf.auth.deletion import delete_credentials
from thirdhalf.auth.tasks import revoke_apple_tokens
from thirdhalf.core.database import open_transaction


def delete_user_credentials(user):
    with open_transaction() as db:
        delete_credentials(db, user_id=user.user_id)


@pytest.fixture
def apple_user(app, client):
    revoked_tokens.clear()
    response = log_in_with_provider(client, "apple", fields={"authorizationCode": "code-1"})
    return create_user_client(app, response)


def test_deletion_revokes_the_tokens(password_user):
    delete_user_credentials(password_user)

    assert get_error(password_user.get("/me")) == (401, "invalid_token")


def test_deletion_removes_the_password(client, password_user):
    delete_user_credentials(password_user)

    assert get_error(client.post("/auth/login", json=CREDENTIALS)) == (401, "invalid_credentials")


def test_deletion_revokes_the_apple_token_once(apple_user):
    delete_user_credentials(apple_user)

    revoke_apple_tokens()
    revoke_apple_tokens()

    assert revoked_tokens == ["refresh-1"]


def test_failed_revocation_is_retried(apple_user, services, provider_origin, monkeypatch, clock):
    delete_user_credentials(apple_user)
    with monkeypatch.context() as patch:
        patch.setattr(services.apple_token_client, "base_url", f"{provider_origin}/missing")
        revoke_apple_tokens()
    clock.shift(timedelta(minutes=61))

    revoke_apple_tokens()

    assert revoked_tokens == ["refresh-1"]


def test_refused_authorization_code_does_not_block_sign_in(client):
    response = log_in_with_provider(client, "apple", fields={"authorizationCode": "expired"})

    assert response.status_code == 200
