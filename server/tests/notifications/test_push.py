from thirdhalf.notifications.tasks import push_notifications


def test_sender_receives_the_registered_push_token(organiser, stranger, session, push_sender):
    organiser.put("/me/push-token", json={"pushToken": "device-1"})

    stranger.join_session(session)

    assert [delivery.push_tokens for delivery in push_sender.deliveries] == [["device-1"]]


def test_push_token_moves_to_the_latest_user(organiser, stranger, session, push_sender):
    organiser.put("/me/push-token", json={"pushToken": "device-1"})
    stranger.put("/me/push-token", json={"pushToken": "device-1"})

    stranger.join_session(session)

    assert [delivery.push_tokens for delivery in push_sender.deliveries] == [[]]


def test_notification_is_pushed_once(organiser, member, push_sender):
    push_notifications()

    assert len(push_sender.list_messages(organiser, "arrival")) == 1


def test_periodic_task_pushes_a_notification_that_was_not_queued(
    organiser, stranger, session, push_sender, monkeypatch
):
    def raise_connection_error():
        raise ConnectionError

    monkeypatch.setattr(push_notifications, "delay", raise_connection_error)
    stranger.join_session(session).raise_for_status()

    push_notifications()

    assert len(push_sender.list_messages(organiser, "arrival")) == 1
