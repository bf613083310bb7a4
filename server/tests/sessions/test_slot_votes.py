from tests.support.clients import get_error, get_slot_ids


def test_request_replaces_the_whole_slot_set(member, session):
    member.set_slot_votes(session, [0, 1])

    member.set_slot_votes(session, [1])

    assert member.get_vote_counts(session) == [0, 1]


def test_repeated_slot_id_counts_once(member, session):
    member.set_slot_votes(session, [0, 0])

    assert member.get_vote_counts(session) == [1, 0]


def test_unchanged_vote_keeps_its_order(organiser, member, session):
    member.set_slot_votes(session, [0])
    voter_ids = organiser.set_slot_votes(session, [0]).json()["slots"][0]["voterIds"]

    response = member.set_slot_votes(session, [0, 1])

    assert response.json()["slots"][0]["voterIds"] == voter_ids


def test_vote_for_a_past_slot_is_ignored(member, session, clock):
    clock.move_to("2027-07-08T18:00Z")

    member.set_slot_votes(session, [0, 1])

    assert member.get_vote_counts(session) == [0, 1]


def test_slot_of_another_session_is_rejected(organiser, session):
    other_slots = organiser.create_session()["slots"]

    response = organiser.set_slot_votes(session | {"slots": other_slots}, [0])

    assert get_error(response) == (422, "slot_not_found")


def test_vote_after_lock_is_rejected(member, locked_session):
    assert member.set_slot_votes(locked_session, [1]).status_code == 409


def test_vote_with_the_share_code_makes_the_user_a_member(stranger, session):
    body = {"slotIds": get_slot_ids(session, [0]), "shareCode": session["shareCode"]}

    stranger.put(f"/sessions/{session['id']}/slot-votes", json=body)

    assert stranger.get_participants(session)["Tom"]["role"] == "member"


def test_stranger_cannot_vote_in_a_private_session(stranger, session):
    assert get_error(stranger.set_slot_votes(session, [0])) == (404, "session_not_found")
