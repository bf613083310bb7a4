from uuid import uuid4

import pytest

from tests.support.chat import send_message
from tests.support.clients import get_error
from tests.support.community import create_public_session, create_report

CONTENT_TYPES = ["message", "memory", "comment", "session"]


@pytest.mark.parametrize("target_type", CONTENT_TYPES)
def test_hidden_content_cannot_be_reported(stranger, target_ids, target_type):
    response = create_report(stranger, target_type, target_ids[target_type])

    assert get_error(response) == (404, "report_target_not_found")


@pytest.mark.parametrize("target_type", [*CONTENT_TYPES, "profile"])
def test_unknown_target_cannot_be_reported(stranger, target_type):
    response = create_report(stranger, target_type, uuid4())

    assert get_error(response) == (404, "report_target_not_found")


def test_public_session_can_be_reported_without_joining(organiser, stranger):
    session = create_public_session(organiser)

    assert create_report(stranger, "session", session["id"]).status_code == 204


def test_message_from_before_joining_a_public_session_cannot_be_reported(organiser, stranger):
    session = create_public_session(organiser)
    message = send_message(organiser, session, "Early message").json()
    stranger.join_session(session)

    assert create_report(stranger, "message", message["id"]).status_code == 404


def test_own_content_cannot_be_reported(organiser, session):
    assert get_error(create_report(organiser, "session", session["id"])) == (
        422,
        "target_is_caller",
    )
