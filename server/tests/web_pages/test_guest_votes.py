import pytest
from sqlalchemy import select

from tests.support.clients import Guest
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions.models import Participant


def test_vote_redirects_to_the_page(guest, session):
    response = guest.set_slot_votes(session, "Sam", [0])

    assert response.status_code == 303
    assert response.headers["location"] == f"/s/{session['shareCode']}"


def test_repeat_vote_moves_the_earlier_one(organiser, guest, session):
    guest.set_slot_votes(session, "Sam", [0])

    guest.set_slot_votes(session, "Sam", [1])

    assert organiser.get_vote_counts(session) == [0, 1]


def test_only_the_first_vote_is_an_arrival(organiser, guest, session, push_sender):
    guest.set_slot_votes(session, "Sam", [0])
    guest.set_slot_votes(session, "Sam", [1])

    messages = push_sender.list_messages(organiser, "arrival")
    assert [message.title for message in messages] == ["Sam joined"]


def test_guest_token_is_not_stored(guest, session):
    guest.set_slot_votes(session, "Sam", [0])

    with open_transaction() as db:
        rows = db.execute(select(Participant.__table__)).all()
    assert guest.cookies["guestToken"] not in str(rows)


@pytest.mark.parametrize("display_name", [" sam ", "LÉA"])
def test_name_of_another_participant_is_refused(app, organiser, guest, session, display_name):
    guest.set_slot_votes(session, "Sam", [0])

    response = Guest(app).set_slot_votes(session, display_name, [1])

    assert response.status_code == 409
    assert "Add an initial" in response.text
    assert organiser.get_vote_counts(session) == [1, 0]


def test_missing_name_keeps_the_selection(guest, session):
    response = guest.set_slot_votes(session, " ", [1])

    assert response.status_code == 422
    assert f'value="{session["slots"][1]["id"]}" checked' in response.text


def test_name_is_prefilled_in_another_session(organiser, guest, session):
    guest.set_slot_votes(session, "Sam", [0])

    assert 'value="Sam"' in guest.get_page(organiser.create_session()).text


def test_changed_name_asks_for_its_meaning(organiser, guest, session):
    guest.set_slot_votes(session, "Ana", [0])

    response = guest.set_slot_votes(session, "Ben", [1])

    assert "Rename <bdi>Ana</bdi>, or answer as someone else?" in response.text
    assert organiser.get_vote_counts(session) == [1, 0]


def test_rename_keeps_one_guest(organiser, guest, session):
    guest.set_slot_votes(session, "Ana", [0])

    guest.set_slot_votes(session, "Ana B", [0], nameChange="rename")

    assert list(organiser.get_participants(session)) == ["Léa", "Ana B"]


def test_one_browser_can_answer_for_two_guests(organiser, guest, session):
    guest.set_slot_votes(session, "Ana", [0])
    guest.set_slot_votes(session, "Ben", [0], nameChange="add_guest")

    guest.set_slot_votes(session, "Ana", [1])

    assert organiser.get_vote_counts(session) == [1, 1]


def test_participant_id_of_another_browser_grants_nothing(app, organiser, guest, session):
    guest.set_slot_votes(session, "Ana", [0])
    ana_id = organiser.get_participants(session)["Ana"]["id"]

    Guest(app).set_slot_votes(session, "Ben", [1], participantId=ana_id, nameChange="rename")

    assert list(organiser.get_participants(session)) == ["Léa", "Ana", "Ben"]


def test_stale_page_cannot_vote_after_lock(organiser, guest, session):
    organiser.vote_and_lock(session)

    response = guest.set_slot_votes(session, "Sam", [1])

    assert response.status_code == 409
    assert "<dd>Thu 8 Jul</dd>" in response.text
    assert organiser.get_vote_counts(session) == [1, 0]


def test_removed_guest_can_vote_again(organiser, guest, session):
    guest.set_slot_votes(session, "Sam", [0])
    organiser.remove_participant(session, "Sam")

    guest.set_slot_votes(session, "Sam", [0])

    assert organiser.get_vote_counts(session) == [1, 0]


def test_cross_site_post_does_not_replace_the_cookie(guest, session):
    guest.headers["Sec-Fetch-Site"] = "cross-site"

    response = guest.set_slot_votes(session, "Sam", [0])

    assert response.status_code == 403
    assert "set-cookie" not in response.headers
