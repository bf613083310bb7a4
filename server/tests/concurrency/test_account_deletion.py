from tests.support.chat import list_bodies, open_direct_conversation, send_message
from tests.support.concurrency import list_status_codes, run_behind_row_lock
from thirdhalf.conversations.models import Conversation
from thirdhalf.sessions.models import SportSession
from thirdhalf.users.models import User


def test_message_just_before_the_deletion_is_erased(organiser, member, session):
    responses = run_behind_row_lock(
        Conversation,
        session["id"],
        lambda: send_message(member, session, "My number is 555 0100"),
        lambda: member.delete("/me"),
    )

    assert responses[0].status_code < 500
    assert not any(list_bodies(organiser, session))
    assert "555 0100" not in organiser.get("/notifications").text


def test_message_just_after_the_deletion_leaves_no_text(organiser, member):
    conversation = open_direct_conversation(member, organiser).json()

    responses = run_behind_row_lock(
        User,
        member.user_id,
        lambda: member.delete("/me"),
        lambda: send_message(member, conversation, "My number is 555 0100"),
    )

    assert responses[1].status_code < 500
    assert not any(list_bodies(organiser, conversation))
    assert "555 0100" not in organiser.get("/notifications").text


def test_message_to_a_member_who_is_being_deleted_is_stored(organiser, member, session):
    run_behind_row_lock(
        User,
        member.user_id,
        lambda: member.delete("/me"),
        lambda: send_message(organiser, session, "Who is in?"),
    )

    assert list_bodies(organiser, session) == ["Who is in?"]
    assert list(organiser.get_participants(session)) == ["Léa"]


def test_vote_just_before_the_deletion_is_erased(organiser, member, session):
    responses = run_behind_row_lock(
        SportSession,
        session["id"],
        lambda: member.set_slot_votes(session, [0]),
        lambda: member.delete("/me"),
    )

    assert list_status_codes(responses) == [200, 204]
    assert organiser.get_vote_counts(session) == [0, 0]


def test_members_who_joined_in_opposite_order_are_both_erased(organiser, member, stranger, session):
    other_session = organiser.create_session()
    member.join_session(other_session)
    stranger.join_session(other_session)
    stranger.join_session(session)

    run_behind_row_lock(
        SportSession, session["id"], lambda: member.delete("/me"), lambda: stranger.delete("/me")
    )

    assert list(organiser.get_participants(session)) == ["Léa"]
    assert list(organiser.get_participants(other_session)) == ["Léa"]
