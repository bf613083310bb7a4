from uuid import uuid4

import pytest

from tests.support.clients import create_user


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/support"])
def test_information_page_links_to_account_deletion(client, path):
    assert 'href="/delete-account"' in client.get(path).text


def test_support_page_has_the_configured_address(client):
    assert "mailto:support@example.com" in client.get("/support").text


def test_profile_link_leads_to_the_app(client, organiser):
    page = client.get(organiser.get("/me").json()["profileUrl"])

    assert f'href="thirdhalf://u/{organiser.user_id}"' in page.text


def test_profile_page_displays_markup_in_a_name_as_text(app, client):
    user = create_user(app, "<b>Al</b>")

    assert "<h1><bdi>&lt;b&gt;Al&lt;/b&gt;</bdi></h1>" in client.get(f"/u/{user.user_id}").text


@pytest.mark.parametrize("user_id", [uuid4(), "truncated"], ids=["unknown", "malformed"])
def test_invalid_profile_link_is_explained(client, user_id):
    page = client.get(f"/u/{user_id}")

    assert page.status_code == 404
    assert "This profile isn&#39;t available" in page.text
