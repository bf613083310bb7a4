import pytest

from tests.support.clients import get_error


def preview_session(user, text):
    return user.get("/sessions/preview", params={"shareCode": text})


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f" {code[:4]} {code[4:]} ".lower(),
        lambda code: f"{code[:4]}-{code[4:]}\n",
        lambda code: f"https://example.com/s/{code}?utm_source=chat&fbclid=1#top",
        lambda code: f"Padel on Thursday? https://example.com/s/{code}.",
        lambda code: f"thirdhalf://s/{code}",
    ],
    ids=["lower case and spaces", "hyphen", "tracking query", "message", "custom scheme"],
)
def test_join_accepts_a_code_as_typed_or_pasted(stranger, session, format_code):
    body = {"shareCode": format_code(session["shareCode"])}

    assert stranger.post("/sessions/join", json=body).json()["id"] == session["id"]


def test_unknown_share_code_is_not_found(stranger):
    assert get_error(preview_session(stranger, "ZZZZZZZZ")) == (404, "share_code_not_found")


def test_preview_does_not_join(organiser, stranger, session):
    preview_session(stranger, session["shareCode"]).raise_for_status()

    assert list(organiser.get_participants(session)) == ["Léa"]


def test_preview_names_only_the_organiser(member, stranger, session):
    participants = preview_session(stranger, session["shareCode"]).json()["participants"]

    assert [participant["displayName"] for participant in participants] == ["Léa", "N"]
    assert participants[1]["userId"] is None


def test_private_session_is_hidden_from_a_stranger(stranger, session):
    assert stranger.get(f"/sessions/{session['id']}").status_code == 404


def test_public_session_withholds_its_share_code_from_a_stranger(organiser, stranger):
    session = organiser.create_session(visibility="public")

    assert session["shareCode"] not in str(stranger.get_session(session))


@pytest.mark.parametrize(("visibility", "expected_status"), [("public", 200), ("private", 404)])
def test_join_by_id_requires_a_public_session(organiser, stranger, visibility, expected_status):
    session = organiser.create_session(visibility=visibility)

    assert stranger.post(f"/sessions/{session['id']}/join").status_code == expected_status


def test_joining_twice_announces_one_arrival(organiser, member, session, push_sender):
    member.join_session(session)

    messages = push_sender.list_messages(organiser, "arrival")
    assert [message.title for message in messages] == ["Noor joined"]


def test_member_who_joins_after_lock_is_confirmed(stranger, locked_session):
    stranger.join_session(locked_session)

    assert stranger.get_participants(locked_session)["Tom"]["attendance"] == "confirmed"


def test_cancelled_session_cannot_be_joined(organiser, stranger, session):
    organiser.cancel_session(session)

    assert get_error(stranger.join_session(session)) == (409, "session_cancelled")


def test_leaving_deletes_the_votes(organiser, member, session):
    member.set_slot_votes(session, [0])

    member.post(f"/sessions/{session['id']}/leave")

    assert organiser.get_vote_counts(session) == [0, 0]


def test_organiser_cannot_leave(organiser, session):
    response = organiser.post(f"/sessions/{session['id']}/leave")

    assert get_error(response) == (409, "organiser_cannot_leave")


def test_removed_member_loses_access(organiser, member, session):
    organiser.remove_participant(session, "Noor")

    assert member.get(f"/sessions/{session['id']}").status_code == 404


def test_removed_member_cannot_rejoin(organiser, member, session):
    organiser.remove_participant(session, "Noor")

    assert get_error(member.join_session(session)) == (403, "member_removed")


def test_member_cannot_remove_a_participant(member, session):
    assert get_error(member.remove_participant(session, "Léa")) == (403, "organiser_required")
