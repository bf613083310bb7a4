from tests.support.clients import build_slots, get_error

FIVE_STARTS = [f"2027-08-0{day}T19:00:00" for day in range(1, 6)]


def add_slots(user, session, *local_starts):
    return user.post(f"/sessions/{session['id']}/slots", json={"slots": build_slots(*local_starts)})


def remove_slot(user, session, slot_index):
    return user.delete(f"/sessions/{session['id']}/slots/{session['slots'][slot_index]['id']}")


def test_added_slot_leaves_existing_votes_in_place(organiser, member, guest, session):
    organiser.set_slot_votes(session, [0])
    member.set_slot_votes(session, [0])
    guest.set_slot_votes(session, "Sam", [0])

    add_slots(organiser, session, "2027-07-07T19:00:00")

    assert organiser.get_vote_counts(session) == [0, 3, 0]


def test_seventh_future_slot_is_rejected(organiser, session):
    assert get_error(add_slots(organiser, session, *FIVE_STARTS)) == (422, "too_many_slots")


def test_past_slots_do_not_count_towards_the_limit(organiser, session, clock):
    clock.move_to("2027-07-08T18:00Z")

    assert len(add_slots(organiser, session, *FIVE_STARTS).json()["slots"]) == 7


def test_member_cannot_add_a_slot(member, session):
    assert get_error(add_slots(member, session, FIVE_STARTS[0])) == (403, "organiser_required")


def test_slot_can_be_removed_before_the_first_vote(organiser, session):
    assert remove_slot(organiser, session, 0).json()["slots"] == session["slots"][1:]


def test_slot_cannot_be_removed_after_a_vote_on_any_slot(organiser, session):
    organiser.set_slot_votes(session, [0])

    assert get_error(remove_slot(organiser, session, 1)) == (409, "voting_started")


def test_last_slot_cannot_be_removed(organiser, session):
    remove_slot(organiser, session, 0)

    assert get_error(remove_slot(organiser, session, 1)) == (409, "last_slot")
