from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import CREDENTIALS, log_in_with_provider, update_user
from tests.support.clients import get_error
from thirdhalf.core.clock import get_now


def get_user_id(response):
    return response.raise_for_status().json()["user"]["id"]


def test_subject_identifies_the_account_after_an_email_change(client):
    user_id = get_user_id(log_in_with_provider(client, "google"))

    assert get_user_id(log_in_with_provider(client, "google", email="new@example.com")) == user_id


def test_concurrent_first_sign_ins_create_one_account(client):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(log_in_with_provider, [client] * 4, ["google", "apple"] * 2)

    assert len({get_user_id(response) for response in responses}) == 1


def test_provider_opens_the_account_with_the_same_address(client, password_user):
    response = log_in_with_provider(client, "google", email="Ana@Example.com")

    assert get_user_id(response) == password_user.user_id


def test_verified_account_keeps_its_password(client, password_user):
    update_user(password_user, email_verified_at=get_now())

    log_in_with_provider(client, "google")

    assert client.post("/auth/login", json=CREDENTIALS).status_code == 200


def test_unverified_account_loses_its_password(client, password_user):
    log_in_with_provider(client, "google")

    assert get_error(client.post("/auth/login", json=CREDENTIALS)) == (401, "invalid_credentials")


def test_unverified_account_loses_its_tokens(client, password_user):
    log_in_with_provider(client, "google")

    assert get_error(password_user.get("/me")) == (401, "invalid_token")


@pytest.mark.parametrize(("provider", "flag"), [("google", False), ("apple", "false")])
def test_address_that_the_provider_did_not_verify_is_ignored(client, password_user, provider, flag):
    response = log_in_with_provider(client, provider, email_verified=flag)

    assert response.json()["user"]["email"] is None


def test_registration_rejects_the_address_of_a_provider_account(client):
    log_in_with_provider(client, "apple", email_verified="true")

    assert get_error(client.post("/auth/register", json=CREDENTIALS)) == (409, "email_taken")


def test_apple_name_outlives_the_first_sign_in(client):
    log_in_with_provider(client, "apple", fields={"displayName": " Ana\u0000 Silva "})

    assert log_in_with_provider(client, "apple").json()["suggestedName"] == "Ana Silva"


def test_google_name_is_suggested_without_skipping_profile_setup(client):
    body = log_in_with_provider(client, "google", given_name="Ana").json()

    assert (body["suggestedName"], body["user"]["displayName"]) == ("Ana", None)


def test_suspended_account_cannot_use_a_provider(client, password_user):
    update_user(password_user, suspended_at=get_now())

    assert get_error(log_in_with_provider(client, "google")) == (403, "account_suspended")
