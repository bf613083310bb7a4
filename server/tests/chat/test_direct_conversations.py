from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support.chat import get_messages_path, open_direct_conversation
from tests.support.clients import build_session_body, get_error
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.users.models import User


def test_pair_that_opens_concurrently_shares_one_conversation(organiser, stranger):
    with ThreadPoolExecutor(2) as executor:
        first, second = executor.map(
            open_direct_conversation, [organiser, stranger], [stranger, organiser]
        )

    assert first.json()["id"] == second.json()["id"]


def test_title_is_the_other_users_name(organiser, stranger):
    assert open_direct_conversation(organiser, stranger).json()["title"] == "Tom"


def test_third_user_cannot_read(organiser, member, stranger):
    conversation = open_direct_conversation(organiser, member).json()

    assert stranger.get(get_messages_path(conversation)).status_code == 404


def test_conversation_with_oneself_is_rejected(organiser):
    assert open_direct_conversation(organiser, organiser).status_code == 404


def test_unknown_recipient_is_rejected(organiser):
    response = organiser.post("/conversations", json={"userId": str(uuid4())})

    assert get_error(response) == (404, "recipient_unavailable")


def test_session_cannot_take_the_id_of_a_direct_conversation(organiser, stranger):
    conversation = open_direct_conversation(organiser, stranger).json()

    response = organiser.post("/sessions", json=build_session_body(id=conversation["id"]))

    assert get_error(response) == (409, "session_id_taken")


def test_suspended_user_cannot_be_messaged(organiser, stranger):
    with open_transaction() as db:
        db.get_one(User, stranger.user_id).suspended_at = get_now()

    response = open_direct_conversation(organiser, stranger)

    assert get_error(response) == (404, "recipient_unavailable")
