from tests.support.clients import get_error

SETTINGS_PATH = "/me/notification-settings"


def test_everything_is_enabled_by_default(organiser):
    assert organiser.get(SETTINGS_PATH).json() == {"mutedKinds": [], "isEmailEnabled": True}


def test_update_keeps_omitted_fields(organiser):
    organiser.patch(SETTINGS_PATH, json={"isEmailEnabled": False})

    response = organiser.patch(SETTINGS_PATH, json={"mutedKinds": ["arrival"]})

    assert response.json() == {"mutedKinds": ["arrival"], "isEmailEnabled": False}


def test_unknown_kind_is_rejected(organiser):
    response = organiser.patch(SETTINGS_PATH, json={"mutedKinds": ["advert"]})

    assert get_error(response) == (422, "invalid_input")


def test_muted_kind_is_stored_without_a_push(organiser, stranger, session, push_sender):
    organiser.patch(SETTINGS_PATH, json={"mutedKinds": ["arrival"]})

    stranger.join_session(session)

    assert push_sender.deliveries == []
    assert organiser.get("/notifications/unread-count").json() == {"count": 1}


def test_muting_one_kind_leaves_the_others(organiser, stranger, session, push_sender):
    organiser.patch(SETTINGS_PATH, json={"mutedKinds": ["message"]})

    stranger.join_session(session)

    assert len(push_sender.list_messages(organiser, "arrival")) == 1
