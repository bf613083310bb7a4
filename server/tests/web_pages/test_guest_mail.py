import pytest

from thirdhalf.mail.rendering import render_html


@pytest.fixture
def session(organiser):
    return organiser.create_session(spotName="<b>Club</b>")


@pytest.fixture
def confirmation_url(guest, session, mail_sender):
    guest.set_slot_votes(session, "Sam", [0])
    guest.submit_form(session, "email", email=" Sam@Example.com ")
    return mail_sender.messages.pop().action_url


@pytest.fixture
def lock_mail(organiser, guest, session, confirmation_url, mail_sender):
    guest.post(confirmation_url)
    organiser.lock_slot(session)
    return mail_sender.messages.pop()


def test_invalid_address_is_explained_and_kept(guest, session):
    guest.set_slot_votes(session, "Sam", [0])

    response = guest.submit_form(session, "email", email="sam@example")

    assert "Enter an email like" in response.text
    assert 'value="sam@example"' in response.text


def test_address_gets_no_updates_until_it_is_confirmed(
    organiser, guest, session, confirmation_url, mail_sender
):
    guest.get(confirmation_url)

    organiser.lock_slot(session)

    assert mail_sender.messages == []


def test_lock_mail_gives_the_wall_time_as_text(lock_mail):
    assert lock_mail.recipient == "sam@example.com"
    assert "Thu 8 Jul, 19:00 at &lt;b&gt;Club&lt;/b&gt;" in render_html(lock_mail)


def test_lock_mail_carries_the_calendar_file(lock_mail):
    assert "DTSTART:20270708T170000Z" in lock_mail.calendar_file


def test_unsubscribe_link_ends_the_updates(organiser, client, session, lock_mail, mail_sender):
    client.post(lock_mail.unsubscribe_url)

    organiser.cancel_session(session)

    assert mail_sender.messages == []


def test_address_appears_neither_in_the_api_nor_on_the_page(organiser, guest, session, lock_mail):
    assert "sam@example.com" not in str(organiser.get_session(session))
    assert "sam@example.com" not in guest.get_page(session).text


def test_repeat_invites_the_guest_by_email(organiser, session, lock_mail, mail_sender):
    organiser.repeat_session(session)

    assert [message.subject for message in mail_sender.messages] == ["Léa invited you"]


def test_reopening_cancels_the_calendar_event(organiser, session, lock_mail, mail_sender):
    organiser.post(f"/sessions/{session['id']}/reopen")

    assert "STATUS:CANCELLED" in mail_sender.messages[-1].calendar_file
