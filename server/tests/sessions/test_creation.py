import pytest

from tests.support.clients import build_session_body, build_slots, get_error


def test_new_session_is_private_and_voting(session):
    assert (session["status"], session["visibility"]) == ("voting", "private")


def test_share_url_contains_the_share_code(session):
    assert session["shareUrl"] == f"http://testserver/s/{session['shareCode']}"


def test_organiser_does_not_vote_automatically(organiser, session):
    assert organiser.get_vote_counts(session) == [0, 0]


def test_time_zone_comes_from_the_spot(organiser):
    session = organiser.create_session(spotLat=28.07864, spotLon=-15.4172)

    assert session["timeZone"] == "Atlantic/Canary"


@pytest.mark.parametrize(
    ("local_start", "expected_start", "expected_local_end"),
    [
        ("2027-07-08T19:00:00", "2027-07-08T17:00:00Z", "2027-07-08T20:30:00"),
        ("2027-03-28T01:30:00", "2027-03-28T00:30:00Z", "2027-03-28T04:00:00"),
        ("2027-10-31T02:30:00", "2027-10-31T00:30:00Z", "2027-10-31T03:00:00"),
        ("2027-01-17T23:30:00", "2027-01-17T22:30:00Z", "2027-01-18T01:00:00"),
    ],
    ids=["summer", "clocks go forward", "ambiguous start", "past midnight"],
)
def test_slot_times(organiser, local_start, expected_start, expected_local_end):
    [slot] = organiser.create_session(slots=build_slots(local_start))["slots"]

    assert (slot["start"], slot["localEnd"]) == (expected_start, expected_local_end)


@pytest.mark.parametrize(
    ("local_start", "expected_code"),
    [
        ("2027-01-10T12:30:00", "slot_in_past"),
        ("0001-01-01T00:00:00", "slot_in_past"),
        ("9999-12-31T23:59:00", "slot_too_far"),
        ("2027-03-28T02:30:00", "slot_time_skipped"),
        ("2027-07-08T19:00:30", "slot_duplicate"),
        ("2027-07-09T19:00:00Z", "timezone_naive"),
    ],
)
def test_invalid_slot_start_is_reported_with_its_index(organiser, local_start, expected_code):
    body = build_session_body(slots=build_slots("2027-07-08T19:00:00", local_start))

    response = organiser.post("/sessions", json=body)

    assert response.json()["fields"] == {"slots.1.localStart": expected_code}


@pytest.mark.parametrize(
    "overrides",
    [
        {"sport": "  "},
        {"sport": "x" * 31},
        {"spotLat": 91},
        {"slots": []},
        {"slots": build_slots("2020-07-08T19:00:00")},
        {"slots": build_slots("2027-07-08T19:00:00", duration_min=14)},
        {"slots": build_slots(*(f"2027-07-0{day}T19:00:00" for day in range(1, 8)))},
    ],
)
def test_invalid_request_stores_nothing(organiser, overrides):
    response = organiser.post("/sessions", json=build_session_body(**overrides))

    assert response.status_code == 422
    assert organiser.get("/sessions").json()["items"] == []


def test_repeated_request_returns_the_same_session(organiser, session):
    assert organiser.create_session(id=session["id"]) == session


def test_id_of_another_organiser_is_refused(stranger, session):
    response = stranger.post("/sessions", json=build_session_body(id=session["id"]))

    assert get_error(response) == (409, "session_id_taken")
