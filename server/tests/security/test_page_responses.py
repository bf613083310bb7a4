import re

import pytest
from fastapi.routing import iter_route_contexts
from hypothesis import given, settings
from hypothesis import strategies as st

from thirdhalf.main import page_router

PAGE_ROUTES = sorted(
    (method, route.path)
    for route in iter_route_contexts(page_router.routes)
    for method in route.methods - {"HEAD"}
    if not route.path.startswith("/.well-known/")
)
FORM_PATHS = [path for method, path in PAGE_ROUTES if method == "POST" and "{token}" not in path]

FIELD_TEXT = st.text() | st.sampled_from(["\0", "a" * 5000, "a\0@example.com", "a@example.com"])
FIELD_ID = st.uuids().map(str) | FIELD_TEXT
FIELD_FLAG = st.sampled_from(["true", "false", "maybe"])
FORMS = st.fixed_dictionaries(
    {},
    optional={
        **dict.fromkeys(["displayName", "email", "token"], FIELD_TEXT),
        **dict.fromkeys(["participantId", "optionId", "slotIds"], FIELD_ID),
        **dict.fromkeys(["attending", "isDeclined"], FIELD_FLAG),
        "nameChange": st.sampled_from(["rename", "add_guest", "other"]),
        "confirmation": st.just("DELETE"),
    },
)


def is_protected_page(response):
    policy = response.headers.get("Content-Security-Policy", "")
    return response.text.startswith("<!doctype html>") and "script-src 'sha256-" in policy


@pytest.mark.parametrize(("method", "path"), PAGE_ROUTES)
def test_every_route_answers_a_malformed_request_with_a_protected_page(client, method, path):
    response = client.request(method, re.sub(r"\{\w+\}", "%00%ff", path), content=b"\xff")

    assert response.status_code < 500
    assert is_protected_page(response)


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/s/{share_code}", 200),
        ("/u/{user_id}", 200),
        ("/s/{share_code}?participantId=truncated", 422),
        ("/s/{share_code}/slot-votes", 405),
        ("/s/{share_code}/event.ics", 409),
        ("/s/{share_code}/unknown", 404),
        ("/s/", 404),
    ],
)
def test_link_leads_to_a_protected_page(client, organiser, session, path, expected_status):
    response = client.get(path.format(share_code=session["shareCode"], user_id=organiser.user_id))

    assert response.status_code == expected_status
    assert is_protected_page(response)


def test_browser_gets_a_page_for_an_unknown_path(client):
    assert is_protected_page(client.get("/missing", headers={"Accept": "text/html,*/*"}))


@pytest.mark.parametrize("path", FORM_PATHS)
def test_generated_form_gets_a_redirect_or_a_page(scenario, path):
    @given(form=FORMS, session_kind=st.sampled_from(["private", "locked"]))
    @settings(max_examples=25)
    def check_form(form, session_kind):
        url = path.format_map(scenario.session_values[session_kind])
        response = scenario.clients["guest"].post(url, data=form, follow_redirects=False)
        assert response.status_code < 500
        assert response.is_redirect or is_protected_page(response)

    check_form()
