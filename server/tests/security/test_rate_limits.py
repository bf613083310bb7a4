import pytest
from fastapi.testclient import TestClient

from tests.support.accounts import CREDENTIALS, EMAIL
from tests.support.clients import get_error
from tests.support.community import create_report
from tests.support.limits import CLIENT_ADDRESS, exhaust_limit
from tests.support.media import build_photo, post_media
from thirdhalf.core import rate_limits

WRONG_CREDENTIALS = {"email": EMAIL, "password": "wrong password"}


def fail_sign_ins(client, attempt_count):
    for _ in range(attempt_count):
        client.post("/auth/login", json=WRONG_CREDENTIALS)


@pytest.fixture
def registered_client(client):
    client.post("/auth/register", json=CREDENTIALS)
    return client


def test_correct_password_is_refused_after_ten_failures(registered_client):
    fail_sign_ins(registered_client, 10)

    response = registered_client.post("/auth/login", json=CREDENTIALS)

    assert get_error(response) == (429, "too_many_sign_ins")


def test_failures_from_one_address_do_not_lock_out_another(app, registered_client):
    fail_sign_ins(registered_client, 31)

    response = TestClient(app, client=("192.0.2.1", 1)).post("/auth/login", json=CREDENTIALS)

    assert response.status_code == 200


def test_successful_sign_in_resets_the_failure_count(registered_client):
    fail_sign_ins(registered_client, 9)
    registered_client.post("/auth/login", json=CREDENTIALS)

    assert registered_client.post("/auth/login", json=CREDENTIALS).status_code == 200


def test_sign_ins_to_one_email_are_limited_across_addresses(client):
    exhaust_limit(rate_limits.SIGN_INS_PER_EMAIL, EMAIL)

    assert get_error(client.post("/auth/login", json=CREDENTIALS)) == (429, "too_many_sign_ins")


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/login", CREDENTIALS),
        ("/auth/password-reset", CREDENTIALS | {"code": "123456"}),
        ("/auth/provider-login", {"provider": "apple", "idToken": "a", "nonce": "b"}),
    ],
)
def test_sign_ins_are_limited_by_address(client, path, body):
    exhaust_limit(rate_limits.SIGN_INS_PER_ADDRESS, CLIENT_ADDRESS)

    assert get_error(client.post(path, json=body)) == (429, "too_many_sign_ins")


def test_registrations_are_limited_by_address(client):
    exhaust_limit(rate_limits.REGISTRATIONS_PER_ADDRESS, CLIENT_ADDRESS)

    response = client.post("/auth/register", json=CREDENTIALS)

    assert get_error(response) == (429, "too_many_registrations")


@pytest.mark.parametrize("path", ["/auth/password-reset/code", "/auth/email-verification/code"])
def test_emailed_codes_are_limited_by_address(organiser, path):
    exhaust_limit(rate_limits.EMAILS_PER_ADDRESS, CLIENT_ADDRESS)

    assert get_error(organiser.post(path, json={"email": EMAIL})) == (429, "too_many_emails")


def test_previews_of_unknown_share_codes_are_limited(stranger):
    exhaust_limit(rate_limits.GUESSES_PER_ADDRESS, CLIENT_ADDRESS)

    response = stranger.get("/sessions/preview?shareCode=AAAAAAAA")

    assert get_error(response) == (429, "too_many_guesses")


def test_joins_with_unknown_share_codes_are_limited(stranger):
    exhaust_limit(rate_limits.GUESSES_PER_ADDRESS, CLIENT_ADDRESS)

    assert get_error(stranger.join_session({"shareCode": "AAAAAAAA"})) == (429, "too_many_guesses")


def test_uploads_are_limited_by_user(organiser):
    exhaust_limit(rate_limits.UPLOADS_PER_USER, organiser.user_id)

    assert get_error(post_media(organiser, build_photo())) == (429, "too_many_uploads")


def test_reports_are_limited_by_user(organiser, stranger):
    exhaust_limit(rate_limits.REPORTS_PER_USER, organiser.user_id)

    response = create_report(organiser, "profile", stranger.user_id)

    assert get_error(response) == (429, "too_many_reports")


def test_eleventh_export_is_refused(organiser):
    statuses = [organiser.get("/me/export").status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


def test_limit_of_one_user_does_not_affect_another(organiser, stranger):
    exhaust_limit(rate_limits.EXPORTS_PER_USER, organiser.user_id)

    assert stranger.get("/me/export").status_code == 200


def test_refusal_states_the_seconds_until_the_window_ends(organiser):
    exhaust_limit(rate_limits.EXPORTS_PER_USER, organiser.user_id)

    response = organiser.get("/me/export")

    assert 3500 < int(response.headers["Retry-After"]) <= 3600
