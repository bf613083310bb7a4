from tests.support.access_rules import RULES, fill_placeholders


def test_every_protected_operation_refuses_a_revoked_token(scenario):
    organiser = scenario.clients["organiser"]
    organiser.post("/auth/logout")
    protected_rules = [rule for rule in RULES if rule.statuses[0] == 401]

    statuses = {}
    for rule in protected_rules:
        values = scenario.get_values(session_kind=rule.session_kind, role="organiser")
        method, url = fill_placeholders(rule.request_line, values).split()
        response = organiser.request(method, url, json=fill_placeholders(rule.body, values))
        statuses[rule.operation] = response.status_code

    assert statuses == dict.fromkeys(statuses, 401)
