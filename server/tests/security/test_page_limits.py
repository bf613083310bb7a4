from tests.support.clients import Guest
from tests.support.limits import CLIENT_ADDRESS, exhaust_limit
from thirdhalf.core import rate_limits


def test_forty_players_vote_and_poll_from_one_address(app, organiser, session):
    poll_statuses = set()

    for index in range(40):
        guest = Guest(app)
        guest.set_slot_votes(session, f"Player {index}", [0])
        guest.set_slot_votes(session, f"Player {index}", [0, 1])
        poll_statuses.add(guest.get_page(session).status_code)

    assert organiser.get_vote_counts(session) == [40, 40]
    assert poll_statuses == {200}


def test_polling_is_not_counted(guest, session):
    exhaust_limit(rate_limits.GUESSES_PER_ADDRESS, CLIENT_ADDRESS)
    exhaust_limit(rate_limits.ANSWERS_PER_SESSION_AND_ADDRESS, session["shareCode"], CLIENT_ADDRESS)

    assert guest.get_page(session).status_code == 200


def test_refused_vote_keeps_the_typed_name(guest, session):
    exhaust_limit(rate_limits.ANSWERS_PER_SESSION_AND_ADDRESS, session["shareCode"], CLIENT_ADDRESS)

    page = guest.set_slot_votes(session, "Sam", [0])

    assert (page.status_code, "Retry-After" in page.headers) == (429, True)
    assert "A lot of answers came from this network" in page.text
    assert 'value="Sam"' in page.text


def test_guess_over_the_limit_gets_a_page_with_the_waiting_time(guest):
    exhaust_limit(rate_limits.GUESSES_PER_ADDRESS, CLIENT_ADDRESS)

    page = guest.get("/s/AAAAAAAA")

    assert page.status_code == 429
    assert "try again in 10 minutes" in page.text


def test_correct_guess_over_the_limit_is_refused_too(guest, session):
    exhaust_limit(rate_limits.GUESSES_PER_ADDRESS, CLIENT_ADDRESS)
    guest.get("/s/AAAAAAAA")

    assert guest.get_page(session).status_code == 429


def test_valid_code_works_again_after_the_window(guest, session, clock):
    exhaust_limit(rate_limits.GUESSES_PER_ADDRESS, CLIENT_ADDRESS)
    guest.get("/s/AAAAAAAA")

    clock.shift(601)

    assert guest.get_page(session).status_code == 200


def test_guest_email_is_limited_by_recipient(guest, session, mail_sender):
    guest.set_slot_votes(session, "Sam", [0])

    pages = [guest.submit_form(session, "email", email="sam@example.com") for _ in range(9)]

    assert len(mail_sender.messages) == 8
    assert "sent a lot of emails just now" in pages[-1].text


def test_deletion_link_is_limited_by_recipient(client, organiser, mail_sender):
    form = {"email": organiser.get("/me").json()["email"]}

    pages = [client.post("/delete-account", data=form) for _ in range(9)]

    assert len(mail_sender.messages) == 8
    assert "Too many tries" in pages[-1].text


def test_deletion_link_is_limited_by_address(client):
    exhaust_limit(rate_limits.EMAILS_PER_ADDRESS, CLIENT_ADDRESS)

    assert client.post("/delete-account", data={"email": "sam@example.com"}).status_code == 429
