"""Schemathesis requests as the organiser. FUZZ_EXAMPLE_COUNT=300 makes a thorough run."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.support.access_rules import RULES, fill_placeholders

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
RULES_BY_OPERATION = {rule.operation: rule for rule in reversed(RULES)}


@pytest.fixture(scope="module")
def api_schema(app):
    return schemathesis.openapi.from_asgi("/openapi.json", app)


@st.composite
def generate_cases(draw, operation, *, values, valid_body):
    """Use real ids in the path, and valid values in some body fields, to reach the handlers."""
    path_parameters = {item.name: values[item.name] for item in operation.path_parameters}
    has_input = operation.body or operation.query
    mode = draw(st.sampled_from(list(GenerationMode))) if has_input else GenerationMode.POSITIVE
    case = draw(operation.as_strategy(mode, path_parameters=path_parameters))
    if isinstance(case.body, dict) and valid_body:
        fuzzed_names = draw(st.sets(st.sampled_from(sorted(valid_body)), max_size=2))
        case.body |= {name: valid_body[name] for name in valid_body if name not in fuzzed_names}
    return case


@pytest.mark.parametrize("operation_name", sorted(RULES_BY_OPERATION))
def test_generated_request_causes_no_server_error(api_schema, scenario, operation_name):
    rule = RULES_BY_OPERATION[operation_name]
    method, path = operation_name.split()
    values = scenario.get_values(session_kind=rule.session_kind, role="organiser")
    valid_body = fill_placeholders(rule.body, values)
    headers = {"Authorization": f"Bearer {scenario.clients['organiser'].token}"}

    @given(generate_cases(api_schema[path][method], values=values, valid_body=valid_body))
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def check_case(case):
        status = case.call(headers=headers).status_code
        assert status < 500
        if (status < 300 and method != "GET") or status == 429:
            scenario.snapshot.restore_data()

    check_case()
