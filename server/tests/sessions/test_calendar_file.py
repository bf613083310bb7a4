from icalendar import Calendar


def fetch_event(client, session):
    response = client.get(f"/s/{session['shareCode']}/event.ics")
    [event] = Calendar.from_ical(response.content).events
    return event


def test_event_covers_both_acts(client, locked_session):
    event = fetch_event(client, locked_session)

    assert event.start.isoformat() == "2027-07-08T17:00:00+00:00"
    assert event.end.isoformat() == "2027-07-08T20:30:00+00:00"


def test_event_describes_both_acts(client, organiser, locked_session):
    organiser.finalise_session(locked_session, 0)

    assert fetch_event(client, locked_session)["description"].splitlines() == [
        "Act 1: Padel at Riverside Club, 19:00 – 20:30",
        "Act 2: Sole, Mill Street 14, from 20:30",
    ]


def test_special_characters_in_the_spot_survive_parsing(client, organiser):
    session = organiser.vote_and_lock(organiser.create_session(spotName=r"Chez Léa; 3, rue A\B"))

    assert fetch_event(client, session)["location"] == r"Chez Léa; 3, rue A\B"


def test_cancellation_updates_the_same_event(client, organiser, locked_session):
    original_event = fetch_event(client, locked_session)

    organiser.cancel_session(locked_session)

    event = fetch_event(client, locked_session)
    assert (event["uid"], event["status"]) == (original_event["uid"], "CANCELLED")
    assert event["sequence"] > original_event["sequence"]


def test_file_requires_a_locked_slot(client, session):
    assert client.get(f"/s/{session['shareCode']}/event.ics").status_code == 409
