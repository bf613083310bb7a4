import pytest

from tests.support.accounts import EMAIL, create_user_client, log_in_with_provider


@pytest.fixture
def google_user(app, client):
    return create_user_client(app, log_in_with_provider(client, "google"))


@pytest.fixture
def deletion_url(client, google_user, mail_sender):
    client.post("/delete-account", data={"email": " Ana@Example.com "})
    return mail_sender.messages[-1].action_url


def confirm_deletion(client, url, confirmation="DELETE"):
    form = {"token": url.partition("token=")[2], "confirmation": confirmation}
    return client.post("/delete-account/confirm", data=form)


def test_emailed_link_deletes_an_account_without_a_password(client, google_user, deletion_url):
    page = confirm_deletion(client, deletion_url)

    assert "Your account is deleted" in page.text
    assert google_user.get("/me").status_code == 401


def test_opening_the_link_deletes_nothing(client, google_user, deletion_url):
    page = client.get(deletion_url)

    assert EMAIL in page.text
    assert google_user.get("/me").status_code == 200


def test_wrong_confirmation_deletes_nothing(client, google_user, deletion_url):
    page = confirm_deletion(client, deletion_url, "yes")

    assert (page.status_code, google_user.get("/me").status_code) == (422, 200)


def test_link_expires_after_an_hour(client, google_user, deletion_url, clock):
    clock.move_to("2027-01-10T13:01Z")

    page = confirm_deletion(client, deletion_url)

    assert (page.status_code, google_user.get("/me").status_code) == (404, 200)


def test_used_link_is_explained(client, deletion_url):
    confirm_deletion(client, deletion_url)

    assert "expired or was already used" in client.get(deletion_url).text


def test_unknown_address_gets_the_same_page(client, google_user):
    known_page = client.post("/delete-account", data={"email": EMAIL})
    unknown_page = client.post("/delete-account", data={"email": "nobody@example.com"})

    assert (unknown_page.status_code, unknown_page.text) == (200, known_page.text)


def test_invalid_address_stays_in_the_form(client):
    page = client.post("/delete-account", data={"email": "ana@"})

    assert page.status_code == 422
    assert 'value="ana@"' in page.text
