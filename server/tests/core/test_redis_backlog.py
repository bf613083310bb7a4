import threading
from functools import partial

import pytest
from redis import RedisError

from tests.support.polling import wait_until
from thirdhalf.core import redis_backlog


class FakeRedis:
    def __init__(self):
        self.is_available = False
        self.messages = []
        self.calling_threads = []

    def publish_message(self, message):
        self.calling_threads.append(threading.current_thread())
        if not self.is_available:
            raise RedisError
        self.messages.append(message)


@pytest.fixture
def redis():
    fake_redis = FakeRedis()
    yield fake_redis
    fake_redis.is_available = True


@pytest.fixture
def backlog(monkeypatch):
    monkeypatch.setattr(redis_backlog, "RETRY_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(redis_backlog, "MAX_BACKLOG_LENGTH", 3)
    return redis_backlog.RedisBacklog()


def submit_messages(backlog, redis, messages):
    for message in messages:
        backlog.submit_operation(partial(redis.publish_message, message))


def end_outage(backlog, redis):
    redis.is_available = True
    wait_until(lambda: not backlog.operations)


def test_operations_from_an_outage_run_in_order_afterwards(backlog, redis):
    submit_messages(backlog, redis, ["a", "b", "c"])

    end_outage(backlog, redis)

    assert redis.messages == ["a", "b", "c"]


def test_only_the_first_caller_waits_for_an_unavailable_redis(backlog, redis):
    submit_messages(backlog, redis, ["a", "b", "c"])

    assert redis.calling_threads.count(threading.current_thread()) == 1


def test_full_backlog_drops_new_operations(backlog, redis):
    submit_messages(backlog, redis, ["a", "b", "c", "d"])

    end_outage(backlog, redis)

    assert redis.messages == ["a", "b", "c"]


def test_defective_operation_does_not_block_the_next(backlog, redis):
    submit_messages(backlog, redis, ["a"])
    backlog.submit_operation(lambda: 1 / 0)
    submit_messages(backlog, redis, ["b"])

    end_outage(backlog, redis)

    assert redis.messages == ["a", "b"]
