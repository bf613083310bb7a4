import pytest

from tests.support.clients import Guest


@pytest.fixture
def link_url(organiser, guest, session):
    guest.set_slot_votes(session, "Sam", [0])
    sam_id = organiser.get_participants(session)["Sam"]["id"]
    return organiser.post(f"/sessions/{session['id']}/guests/{sam_id}/personal-link").json()["url"]


@pytest.fixture
def other_browser(app):
    return Guest(app)


def test_opening_the_link_only_asks(other_browser, session, link_url):
    assert "Are you <bdi>Sam</bdi>?" in other_browser.get(link_url).text
    assert other_browser.set_slot_votes(session, "Sam", [1]).status_code == 409


def test_link_restores_the_guest_in_another_browser(organiser, other_browser, session, link_url):
    other_browser.post(link_url)

    other_browser.set_slot_votes(session, "Sam", [1])

    assert organiser.get_vote_counts(session) == [0, 1]


def test_link_works_once(client, other_browser, link_url):
    other_browser.post(link_url)

    assert client.post(link_url).status_code == 404


def test_used_link_still_opens_the_session_for_its_guest(other_browser, session, link_url):
    other_browser.post(link_url)

    assert other_browser.get(link_url).url.path == f"/s/{session['shareCode']}"


def test_link_grants_nothing_in_another_session(organiser, guest, other_browser, link_url):
    other_session = organiser.create_session()
    guest.set_slot_votes(other_session, "Sam", [0])

    other_browser.post(link_url)

    assert other_browser.set_slot_votes(other_session, "Sam", [1]).status_code == 409
