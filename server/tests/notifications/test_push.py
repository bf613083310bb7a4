from unittest.mock import Mock

from redis import RedisError

from tests.support.polling import wait_until
from thirdhalf.core.runtime import get_runtime
from thirdhalf.notifications.push import SocketPushSender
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


def test_push_that_redis_refused_is_sent_by_the_next_run(
    organiser, stranger, session, push_sender, monkeypatch
):
    with monkeypatch.context() as outage:
        outage.setattr(push_sender, "send_message", SocketPushSender().send_message)
        outage.setattr(get_runtime().event_publisher.redis, "publish", Mock(side_effect=RedisError))
        stranger.join_session(session).raise_for_status()
        push_notifications()
    wait_until(lambda: not get_runtime().redis_backlog.operations)

    push_notifications()

    assert len(push_sender.list_messages(organiser, "arrival")) == 1


def test_failure_within_a_batch_repeats_only_the_failed_push(
    member, stranger, session, push_sender, monkeypatch
):
    send_message = Mock(side_effect=[None, ConnectionError, None])
    monkeypatch.setattr(push_sender, "send_message", send_message)
    stranger.join_session(session)

    push_notifications()

    _, failed_call, repeated_call = send_message.call_args_list
    assert repeated_call == failed_call
