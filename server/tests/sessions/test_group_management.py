from tests.support.clients import get_error, get_slot_ids
from thirdhalf.core.database import open_transaction
from thirdhalf.users.models import Contact


def add_contact(owner, contact):
    with open_transaction() as db:
        db.add(Contact(owner_id=owner.user_id, contact_id=contact.user_id))


def invite_user(organiser, session, user):
    body = {"userIds": [str(user.user_id)]}
    return organiser.post(f"/sessions/{session['id']}/invitations", json=body)


def transfer_session(organiser, session, display_name):
    body = {"participantId": organiser.get_participants(session)[display_name]["id"]}
    return organiser.post(f"/sessions/{session['id']}/transfer", json=body)


def vote_for(organiser, session, display_name):
    participant_id = organiser.get_participants(session)[display_name]["id"]
    url = f"/sessions/{session['id']}/guests/{participant_id}/slot-votes"
    return organiser.put(url, json={"slotIds": get_slot_ids(session, [0])})


def test_invited_contact_is_notified(organiser, stranger, session, push_sender):
    add_contact(organiser, stranger)

    invite_user(organiser, session, stranger)

    [message] = push_sender.list_messages(stranger, "invited")
    assert message.title == "Léa invited you"


def test_only_contacts_can_be_invited(organiser, stranger, session):
    assert get_error(invite_user(organiser, session, stranger)) == (422, "contact_not_found")


def test_invitation_readmits_a_removed_member(organiser, member, session):
    add_contact(organiser, member)
    organiser.remove_participant(session, "Noor")

    invite_user(organiser, session, member)

    assert member.get_attendance(session)["Noor"] == "unanswered"


def test_former_organiser_can_leave_after_a_transfer(organiser, member, session):
    transfer_session(organiser, session, "Noor")

    organiser.post(f"/sessions/{session['id']}/leave")

    [participant] = member.get_session(session)["participants"]
    assert (participant["displayName"], participant["role"]) == ("Noor", "organiser")


def test_session_cannot_be_transferred_to_a_guest(organiser, guest, session):
    guest.set_slot_votes(session, "Sam", [0])

    assert get_error(transfer_session(organiser, session, "Sam")) == (409, "member_required")


def test_organiser_answers_for_a_player_added_by_name(organiser, session):
    organiser.post(f"/sessions/{session['id']}/guests", json={"displayName": "Kim"})

    vote_for(organiser, session, "Kim")

    assert organiser.get_vote_counts(session) == [1, 0]


def test_organiser_cannot_answer_for_a_member(organiser, member, session):
    assert get_error(vote_for(organiser, session, "Noor")) == (409, "guest_required")


def test_replaced_share_code_stops_working(organiser, stranger, session):
    updated_session = organiser.post(f"/sessions/{session['id']}/share-code").json()

    assert stranger.join_session(session).status_code == 404
    assert stranger.join_session(updated_session).status_code == 200


def test_note_is_hidden_from_non_participants(organiser, stranger, guest):
    session = organiser.vote_and_lock(organiser.create_session(visibility="public", note="Door 42"))

    assert "Door 42" in session["calendarEvent"]["notes"]
    assert "Door 42" not in str(stranger.get_session(session))
    assert "Door 42" not in guest.get_page(session).text


def test_recent_spots_are_distinct_and_latest_first(organiser):
    for spot_name in ["North Park", "City courts", "North Park"]:
        organiser.create_session(spotName=spot_name)

    spots = organiser.get("/sessions/recent-spots").json()["items"]

    assert [spot["name"] for spot in spots] == ["North Park", "City courts"]


def test_organiser_learns_who_cannot_be_emailed(organiser, member, guest, session, mail_sender):
    guest.set_slot_votes(session, "Sam", [0])
    guest.submit_form(session, "email", email="sam@example.com")
    guest.post(mail_sender.messages[-1].action_url)

    response = organiser.get(f"/sessions/{session['id']}/unreachable-participants")

    assert response.json()["participantIds"] == [organiser.get_participants(session)["Noor"]["id"]]


def test_session_cannot_be_transferred_across_a_block(organiser, member, session):
    member.put(f"/me/blocks/{organiser.user_id}")
    body = {"participantId": organiser.get_participants(session)["Noor"]["id"]}

    response = organiser.post(f"/sessions/{session['id']}/transfer", json=body)

    assert get_error(response) == (409, "member_required")
