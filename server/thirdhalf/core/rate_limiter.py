"""Fixed-window counters in Redis. While Redis is unreachable, each process counts in memory."""

import logging
import math
import time
from contextlib import suppress

from limits import RateLimitItem
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

REDIS_TIMEOUT_SECONDS = 0.25
REDIS_RETRY_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


class RateLimiter:
    def __init__(self, *, redis_url: str, key_prefix: str) -> None:
        self.shared_counters = FixedWindowRateLimiter(
            RedisStorage(
                redis_url,
                key_prefix=f"{key_prefix}:limits",
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            )
        )
        self.local_counters = FixedWindowRateLimiter(MemoryStorage())
        # The keys that this process has seen over their limit. Each expires with its window.
        self.exceeded_keys = MemoryStorage()
        self.next_redis_attempt_at = 0.0

    def increment_counter(self, limit: RateLimitItem, key: str) -> int:
        """Return 0 within `limit`, or else the seconds until its window ends."""
        if time.monotonic() >= self.next_redis_attempt_at:
            try:
                return self.record_hit(self.shared_counters, limit, key)
            except RedisError as error:
                logger.warning("rate limits are counted in memory after %s", type(error).__name__)
                self.next_redis_attempt_at = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
        return self.record_hit(self.local_counters, limit, key)

    def record_hit(self, counters: FixedWindowRateLimiter, limit: RateLimitItem, key: str) -> int:
        if counters.hit(limit, key):
            return 0
        reset_time = counters.get_window_stats(limit, key).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        self.exceeded_keys.incr(key, expiry=retry_after_seconds)
        return retry_after_seconds

    def get_cached_retry_after(self, key: str) -> int:
        """Return the seconds for which `key` is known to be over its limit, without Redis."""
        if not self.exceeded_keys.get(key):
            return 0
        return max(1, math.ceil(self.exceeded_keys.get_expiry(key) - time.time()))

    def clear_counter(self, limit: RateLimitItem, key: str) -> None:
        self.local_counters.clear(limit, key)
        if time.monotonic() >= self.next_redis_attempt_at:
            with suppress(RedisError):
                self.shared_counters.clear(limit, key)
