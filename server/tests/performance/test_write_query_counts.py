from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.support.clients import Guest, create_user, get_slot_ids
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions.models import GuestSubscription

GROUP_SIZES = (1, 4)
BODY_BUILDERS = {
    "PUT /sessions/{id}/slot-votes": lambda session: {"slotIds": get_slot_ids(session, [0])},
    "POST /sessions/{id}/lock": lambda session: {"slotId": session["slots"][0]["id"]},
    "POST /sessions/{id}/cancel": lambda _: None,
    "POST /sessions/{id}/repeat": lambda _: {"id": str(uuid4())},
    "POST /conversations/{id}/messages": lambda _: {
        "id": str(uuid4()),
        "type": "text",
        "body": "Hi",
    },
}


def create_group(app, organiser, *, size):
    """Return a session on which `size` members and `size` guests with email updates have voted."""
    session = organiser.create_session()
    for index in range(size):
        member, guest = create_user(app, f"Member {index}"), Guest(app)
        member.join_session(session)
        member.set_slot_votes(session, [0])
        guest.set_slot_votes(session, f"Guest {index}", [0])
        guest.submit_form(session, "email", email=f"{uuid4().hex}@example.com")
    with open_transaction() as db:
        db.execute(update(GuestSubscription).values(is_confirmed=True))
    return session


@pytest.mark.parametrize("route", BODY_BUILDERS)
def test_count_does_not_grow_with_participants(app, count_queries, organiser, route):
    sessions = [create_group(app, organiser, size=size) for size in GROUP_SIZES]

    small_count, large_count = [
        count_queries(organiser, *route.format_map(session).split(), BODY_BUILDERS[route](session))
        for session in sessions
    ]

    assert large_count == small_count


def test_join_count_does_not_grow_with_participants(app, count_queries, organiser, stranger):
    sessions = [create_group(app, organiser, size=size) for size in GROUP_SIZES]

    small_count, large_count = [
        count_queries(stranger, "POST", "/sessions/join", {"shareCode": session["shareCode"]})
        for session in sessions
    ]

    assert large_count == small_count


def test_invitation_count_does_not_grow_with_invitees(app, count_queries, organiser):
    user_ids = [str(create_user(app, "Contact").user_id) for _ in range(max(GROUP_SIZES))]
    for user_id in user_ids:
        organiser.put(f"/me/contacts/{user_id}")
    paths = {
        size: f"/sessions/{organiser.create_session()['id']}/invitations" for size in GROUP_SIZES
    }

    small_count, large_count = [
        count_queries(organiser, "POST", path, {"userIds": user_ids[:size]})
        for size, path in paths.items()
    ]

    assert large_count == small_count
