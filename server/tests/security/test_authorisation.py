import pytest

from tests.support.access_rules import OK, RULES, fill_placeholders
from tests.support.access_scenario import PRIVATE_WORD, ROLES
from tests.support.media import build_photo, post_media

READ_RULES = [rule for rule in RULES if rule.operation.startswith("GET ")]


def format_rule(rule):
    return f"{rule.operation} {rule.session_kind}"


def send_request(scenario, rule, role):
    client = scenario.clients[role]
    if rule.operation == "POST /media":
        return post_media(client, build_photo())
    values = scenario.get_values(session_kind=rule.session_kind, role=role)
    method, url = fill_placeholders(rule.request_line, values).split()
    return client.request(method, url, json=fill_placeholders(rule.body, values))


def get_status(scenario, rule, role):
    """Send the request, and undo its changes for the next role."""
    response = send_request(scenario, rule, role)
    if response.is_success and rule not in READ_RULES:
        scenario.snapshot.restore_data()
    return OK if response.is_success else response.status_code


def test_matrix_has_every_operation(app):
    paths = app.openapi()["paths"]

    operations = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert {rule.operation for rule in RULES} == operations


@pytest.mark.parametrize("rule", RULES, ids=format_rule)
def test_each_role_gets_its_status(scenario, rule):
    statuses = {role: get_status(scenario, rule, role) for role in ROLES}

    assert statuses == dict(zip(ROLES, rule.statuses, strict=True))


@pytest.mark.parametrize("role", ["stranger", "removed", "blocked"])
def test_non_participant_reads_no_name_note_message_or_share_code(scenario, role):
    secrets = [PRIVATE_WORD, *(values["share_code"] for values in scenario.session_values.values())]

    bodies = {format_rule(rule): send_request(scenario, rule, role).text for rule in READ_RULES}

    assert [name for name in bodies if any(secret in bodies[name] for secret in secrets)] == []


@pytest.mark.parametrize("role", ["member", "organiser"])
def test_participant_reads_no_email_address_of_others(scenario, role):
    own_email = scenario.clients[role].get("/me").json()["email"]

    bodies = {format_rule(rule): send_request(scenario, rule, role).text for rule in READ_RULES}

    assert [name for name in bodies if "@example.com" in bodies[name].replace(own_email, "")] == []
