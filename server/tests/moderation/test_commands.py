import re
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from tests.support.accounts import CREDENTIALS, create_user_client
from tests.support.chat import list_bodies
from tests.support.clients import get_error
from tests.support.community import create_public_session, create_report, discover_sessions
from tests.support.memories import list_comment_texts, list_memories
from thirdhalf.moderation.commands import moderation_cli


def run_command(*arguments):
    return CliRunner().invoke(moderation_cli, list(map(str, arguments)), catch_exceptions=False)


def list_report_ids():
    return re.findall(r"^Report (\S+)", run_command("list-reports").output, re.MULTILINE)


@pytest.fixture
def remove_content(member, target_ids):
    def report_and_remove(target_type):
        create_report(member, target_type, target_ids[target_type])
        run_command("remove-content", *list_report_ids())

    return report_and_remove


@pytest.mark.parametrize(
    ("target_type", "expected_content"),
    [
        ("message", "'Buy my rackets'"),
        ("memory", "http://testserver/media/"),
        ("comment", "'Cheap rackets'"),
        ("profile", "'Léa'"),
        ("session", "'Padel | Riverside Club"),
    ],
)
def test_report_is_listed_with_its_content(member, target_ids, target_type, expected_content):
    create_report(member, target_type, target_ids[target_type])

    assert f"content:  {expected_content}" in run_command("list-reports").output


def test_repeated_report_is_listed_once(member, session):
    create_report(member, "session", session["id"])
    create_report(member, "session", session["id"]).raise_for_status()

    assert len(list_report_ids()) == 1


def test_report_of_deleted_content_says_so(organiser, member, target_ids):
    create_report(member, "memory", target_ids["memory"])

    organiser.delete(f"/memories/{target_ids['memory']}")

    assert "content:  (deleted)" in run_command("list-reports").output


def test_dismissal_resolves_all_reports_of_the_target(organiser, member, stranger):
    create_report(member, "profile", organiser.user_id)
    create_report(stranger, "profile", organiser.user_id)

    run_command("dismiss-report", list_report_ids()[1])

    assert run_command("list-reports").output == "No unresolved reports.\n"


def test_removal_resolves_the_report(remove_content):
    remove_content("message")

    assert list_report_ids() == []


def test_removed_message_has_no_body(remove_content, member, session):
    remove_content("message")

    assert list_bodies(member, session) == [None]


def test_removed_memory_is_not_listed(remove_content, member, session):
    remove_content("memory")

    assert list_memories(member, session) == []


def test_removed_comment_is_not_listed(remove_content, member, target_ids):
    remove_content("comment")

    assert list_comment_texts(member, {"id": target_ids["memory"]}) == []


def test_removed_profile_has_a_neutral_name(remove_content, organiser):
    remove_content("profile")

    assert organiser.get("/me").json()["displayName"] == "Player"


def test_removed_session_is_cancelled_without_its_text(remove_content, member, session):
    remove_content("session")

    detail = member.get_session(session)
    assert (detail["status"], detail["spotName"]) == ("cancelled", "a removed spot")


def test_suspension_ends_the_users_logins(organiser):
    run_command("suspend-account", organiser.user_id)

    assert organiser.get("/me").status_code == 401


def test_suspension_hides_public_sessions(organiser, stranger):
    create_public_session(organiser)

    run_command("suspend-account", organiser.user_id)

    assert discover_sessions(stranger) == []


def test_suspended_user_signs_in_only_once_restored(app, client):
    user = create_user_client(app, client.post("/auth/register", json=CREDENTIALS))

    run_command("suspend-account", user.user_id)
    assert get_error(client.post("/auth/login", json=CREDENTIALS)) == (403, "account_suspended")

    run_command("restore-account", user.user_id)
    assert client.post("/auth/login", json=CREDENTIALS).status_code == 200


def test_unknown_id_is_a_usage_error():
    result = run_command("suspend-account", uuid4())

    assert result.exit_code == 2
    assert "no user has the id" in result.output
