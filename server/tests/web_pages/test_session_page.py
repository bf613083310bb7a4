import pytest

from tests.support.clients import Guest, build_slots


def test_page_sets_an_http_only_guest_cookie(guest, session):
    cookie = guest.get_page(session).headers["set-cookie"]

    assert cookie.startswith("guestToken=")
    assert "HttpOnly" in cookie


def test_get_changes_nothing(organiser, guest, session):
    guest.get_page(session)

    assert organiser.get_session(session) == session


def test_page_is_not_indexed_and_sends_no_referrer(guest, session):
    headers = guest.get_page(session).headers

    assert (headers["x-robots-tag"], headers["referrer-policy"]) == ("noindex", "no-referrer")


def test_link_preview_gives_sport_spot_and_wall_times(guest, session):
    html = guest.get_page(session).text

    assert '"og:title" content="Padel at Riverside Club"' in html
    assert '"og:description" content="Thu 8 Jul, 19:00 or Fri 9 Jul, 18:30 (Paris time).' in html


def test_slot_after_midnight_keeps_its_day_at_the_spot(organiser, guest):
    session = organiser.create_session(slots=build_slots("2027-07-09T00:30:00"))

    assert "Fri 9 Jul, 00:30 (Paris time)" in guest.get_page(session).text


def test_visitor_sees_no_voter_names(member, guest, session):
    member.set_slot_votes(session, [0])

    assert "Noor" not in guest.get_page(session).text


def test_markup_in_a_name_is_displayed_as_text(app, guest, session):
    Guest(app).set_slot_votes(session, "<b>Al</b>", [0])
    guest.set_slot_votes(session, "Sam", [0])

    html = guest.get_page(session).text

    assert "&lt;b&gt;Al&lt;/b&gt;" in html
    assert "<b>Al</b>" not in html


def test_markup_in_the_spot_is_escaped_in_the_link_preview(organiser, guest):
    session = organiser.create_session(spotName='"><b>Al</b>')

    assert 'content="Padel at &#34;&gt;&lt;b&gt;Al&lt;/b&gt;"' in guest.get_page(session).text


def test_page_links_to_the_app_and_its_store(guest, session):
    html = guest.get_page(session).text

    assert f'href="thirdhalf://s/{session["shareCode"]}"' in html
    assert 'href="https://apps.example.com/third-half"' in html


@pytest.mark.parametrize("suffix", ["", "/", ".", "?utm_source=chat&fbclid=1"])
def test_lower_case_link_with_a_suffix_opens_the_session(guest, session, suffix):
    assert "Riverside Club" in guest.get(f"/s/{session['shareCode'].lower()}{suffix}").text


def test_unknown_link_has_an_explanatory_page(guest):
    response = guest.get("/s/ZZZZZZZZ")

    assert response.status_code == 404
    assert "ask the organiser for a new one" in response.text


def test_cancelled_session_is_shown_as_cancelled(organiser, guest, session):
    organiser.cancel_session(session)

    assert "<h2>This session was cancelled</h2>" in guest.get_page(session).text


def test_page_says_when_every_slot_has_passed(guest, session, clock):
    clock.move_to("2027-07-10T00:00Z")

    assert "These times have passed" in guest.get_page(session).text
