import jwt
import pytest

from tests.support.clients import get_error

CREDENTIALS = {"email": "ana@example.com", "password": "correct horse"}


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


@pytest.fixture
def token(client):
    return client.post("/auth/register", json=CREDENTIALS).json()["token"]


def test_registration_token_identifies_the_new_account(client, token):
    account = client.get("/me", headers=build_headers(token)).json()

    assert (account["email"], account["displayName"]) == ("ana@example.com", None)


def test_registration_rejects_an_existing_email_in_another_case(client, token):
    response = client.post("/auth/register", json=CREDENTIALS | {"email": "ANA@example.com"})

    assert get_error(response) == (409, "email_taken")


def test_registration_names_the_invalid_field(client):
    response = client.post("/auth/register", json=CREDENTIALS | {"password": "short"})

    assert response.json()["fields"] == {"password": "string_too_short"}


def test_login_ignores_case_and_outer_spaces_of_the_email(client, token):
    response = client.post("/auth/login", json=CREDENTIALS | {"email": " Ana@Example.COM "})

    assert response.status_code == 200


@pytest.mark.parametrize("change", [{"password": "wrong password"}, {"email": "bo@example.com"}])
def test_login_rejects_wrong_credentials(client, token, change):
    response = client.post("/auth/login", json=CREDENTIALS | change)

    assert get_error(response) == (401, "invalid_credentials")


def test_logout_revokes_only_its_own_token(client, token):
    other_token = client.post("/auth/login", json=CREDENTIALS).json()["token"]

    client.post("/auth/logout", headers=build_headers(token))

    assert client.get("/me", headers=build_headers(token)).status_code == 401
    assert client.get("/me", headers=build_headers(other_token)).status_code == 200


def test_missing_token_is_refused(client):
    assert get_error(client.get("/me")) == (401, "invalid_token")


def test_token_signed_with_another_key_is_refused(client, token):
    claims = jwt.decode(token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))

    response = client.get("/me", headers=build_headers(forged_token))

    assert get_error(response) == (401, "invalid_token")


def test_sessions_require_profile_setup(client, token):
    response = client.get("/sessions", headers=build_headers(token))

    assert get_error(response) == (403, "profile_incomplete")
