import pytest

from tests.support.accounts import CREDENTIALS, create_user_client


@pytest.fixture
def password_user(app, client):
    """A signed-in account with `CREDENTIALS` and an unverified address."""
    return create_user_client(app, client.post("/auth/register", json=CREDENTIALS))
