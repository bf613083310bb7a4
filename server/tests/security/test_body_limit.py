from tests.support.chat import send_message
from tests.support.clients import get_error
from tests.support.media import build_voice_clip, post_media

JSON_HEADERS = {"Content-Type": "application/json"}


def test_declared_size_is_refused_before_the_body_is_read(client):
    response = client.post("/auth/login", headers=JSON_HEADERS | {"Content-Length": "131073"})

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_is_limited(client):
    response = client.post("/auth/login", content=iter([bytes(131_073)]), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_oversized_form_gets_a_page(guest, session):
    page = guest.set_slot_votes(session, "a" * 131_073, [0])

    assert page.status_code == 413
    assert "more text than we can take" in page.text


def test_longest_message_fits(organiser, session):
    assert send_message(organiser, session, "🎾" * 4000).status_code == 200


def test_upload_can_exceed_the_default_limit(organiser):
    clip_of_160_kilobytes = build_voice_clip(duration_sec=10)

    assert post_media(organiser, clip_of_160_kilobytes, "voice").status_code == 201
