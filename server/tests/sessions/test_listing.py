from tests.support.clients import build_slots, get_error


def list_sessions(user, **parameters):
    return user.get("/sessions", params=parameters).json()


def test_list_omits_sessions_of_others(stranger, session):
    assert list_sessions(stranger)["items"] == []


def test_pages_list_sessions_soonest_first(organiser):
    for sport, day in [("Third", 3), ("First", 1), ("Second", 2)]:
        organiser.create_session(sport=sport, slots=build_slots(f"2027-07-0{day}T19:00:00"))

    first_page = list_sessions(organiser, limit=2)
    second_page = list_sessions(organiser, limit=2, cursor=first_page["nextCursor"])

    assert [item["sport"] for item in first_page["items"]] == ["First", "Second"]
    assert [item["sport"] for item in second_page["items"]] == ["Third"]
    assert second_page["nextCursor"] is None


def test_malformed_cursor_is_rejected(organiser):
    assert get_error(organiser.get("/sessions?cursor=é")) == (422, "invalid_cursor")


def test_cancelled_session_moves_to_past(organiser, session):
    organiser.cancel_session(session)

    assert list_sessions(organiser)["items"] == []
    assert list_sessions(organiser, period="past")["items"][0]["status"] == "cancelled"


def test_summary_tells_whether_the_viewer_has_voted(organiser, member, session):
    member.set_slot_votes(session, [0])

    assert list_sessions(member)["items"][0]["hasVoted"] is True
    assert list_sessions(organiser)["items"][0]["hasVoted"] is False


def test_summary_counts_only_future_slots(organiser, session, clock):
    clock.move_to("2027-07-08T18:00Z")

    assert list_sessions(organiser)["items"][0]["futureSlotCount"] == 1


def test_summary_counts_only_confirmed_players_after_lock(member, locked_session):
    assert list_sessions(member)["items"][0]["playerCount"] == 1
