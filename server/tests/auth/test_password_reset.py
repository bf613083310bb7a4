from datetime import timedelta

import pytest

from tests.support.accounts import (
    CREDENTIALS,
    EMAIL,
    build_wrong_code,
    create_user_client,
    log_in_with_provider,
)
from tests.support.clients import get_error

NEW_CREDENTIALS = {"email": EMAIL, "password": "a new password"}


def request_code(client, email=EMAIL):
    return client.post("/auth/password-reset/code", json={"email": email})


def submit_code(client, code, **overrides):
    return client.post("/auth/password-reset", json=NEW_CREDENTIALS | {"code": code} | overrides)


@pytest.fixture
def code(client, password_user, mail_sender):
    request_code(client, " Ana@Example.com ")
    return mail_sender.messages[-1].code


def test_reset_replaces_the_password(client, code):
    submit_code(client, code)

    assert client.post("/auth/login", json=NEW_CREDENTIALS).status_code == 200
    assert client.post("/auth/login", json=CREDENTIALS).status_code == 401


def test_reset_signs_in_with_a_verified_address(app, client, code):
    user = create_user_client(app, submit_code(client, code))

    assert user.get("/me").json()["isEmailVerified"] is True


def test_reset_revokes_earlier_tokens(client, password_user, code):
    submit_code(client, code)

    assert get_error(password_user.get("/me")) == (401, "invalid_token")


def test_unknown_address_gets_a_success_response_and_no_email(client, mail_sender):
    assert (request_code(client).status_code, mail_sender.messages) == (204, [])


def test_unknown_address_gets_the_error_of_a_wrong_code(client):
    assert get_error(submit_code(client, "123456")) == (422, "code_invalid")


def test_daily_limit_is_not_revealed(client, password_user, mail_sender, clock):
    for _ in range(11):
        clock.shift(timedelta(minutes=1))
        response = request_code(client)

    assert (response.status_code, len(mail_sender.messages)) == (204, 10)


def test_code_works_once(client, code):
    submit_code(client, code).raise_for_status()

    assert get_error(submit_code(client, code)) == (422, "code_invalid")


def test_code_expires(client, code, clock):
    clock.shift(timedelta(minutes=16))

    assert get_error(submit_code(client, code)) == (422, "code_invalid")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        submit_code(client, build_wrong_code(code))

    assert submit_code(client, code).status_code == expected_status


def test_short_password_does_not_consume_the_code(client, code):
    submit_code(client, code, password="short")

    assert submit_code(client, code).status_code == 200


def test_verification_code_cannot_reset_the_password(client, password_user, mail_sender):
    password_user.post("/auth/email-verification/code")

    assert get_error(submit_code(client, mail_sender.messages[0].code)) == (422, "code_invalid")


def test_reset_gives_a_provider_account_a_password(client, mail_sender):
    user_id = log_in_with_provider(client, "apple").json()["user"]["id"]
    request_code(client)

    submit_code(client, mail_sender.messages[0].code)

    assert client.post("/auth/login", json=NEW_CREDENTIALS).json()["user"]["id"] == user_id
