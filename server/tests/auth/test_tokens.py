from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.accounts import CREDENTIALS, update_user
from tests.support.clients import get_error
from thirdhalf.auth.models import Login
from thirdhalf.auth.tasks import delete_expired_credentials
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction


def test_idle_login_expires(password_user, clock):
    clock.shift(timedelta(days=366))

    assert get_error(password_user.get("/me")) == (401, "invalid_token")


def test_weekly_user_stays_signed_in(password_user, clock):
    for _ in range(60):
        clock.shift(timedelta(weeks=1))
        password_user.get("/me")
    delete_expired_credentials()

    assert password_user.get("/me").status_code == 200


def test_expired_login_is_deleted(password_user, clock):
    clock.shift(timedelta(days=366))

    delete_expired_credentials()

    with open_transaction() as db:
        assert db.scalar(select(func.count(Login.id))) == 0


@pytest.mark.parametrize("column_name", ["suspended_at", "deleted_at"])
def test_token_of_an_inactive_account_is_refused(password_user, column_name):
    update_user(password_user, **{column_name: get_now()})

    assert get_error(password_user.get("/me")) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("column_name", "expected_error"),
    [("suspended_at", (403, "account_suspended")), ("deleted_at", (401, "invalid_credentials"))],
)
def test_inactive_account_gets_no_token(client, password_user, column_name, expected_error):
    update_user(password_user, **{column_name: get_now()})

    assert get_error(client.post("/auth/login", json=CREDENTIALS)) == expected_error


def test_concurrent_registrations_issue_one_token(client):
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(client.post, "/auth/register", json=CREDENTIALS) for _ in range(3)
        ]

    assert sorted(future.result().status_code for future in futures) == [201, 409, 409]
