import logging
import threading
import time
from collections import deque
from collections.abc import Callable

from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

MAX_BACKLOG_LENGTH = 10_000
RETRY_INTERVAL_SECONDS = 0.5

Operation = Callable[[], object]

logger = logging.getLogger(__name__)


def attempt_operation(operation: Operation) -> bool:
    """Return False if `operation` needs a retry because Redis is unavailable."""
    try:
        operation()
    except (RedisError, BrokerError):
        return False
    except Exception:
        logger.exception("Redis operation failed and will not be retried")
    return True


class RedisBacklog:
    """Moves Redis writes to a background thread during an outage, so that no request waits.

    The backlog is in memory: PostgreSQL holds everything that must survive the process.
    """

    def __init__(self) -> None:
        self.operations: deque[Operation] = deque()
        self.lock = threading.Lock()

    def submit_operation(self, operation: Operation) -> None:
        """Run `operation` now, or after the earlier ones once Redis is available again."""
        if not self.operations and attempt_operation(operation):
            return
        with self.lock:
            if len(self.operations) < MAX_BACKLOG_LENGTH:
                self.operations.append(operation)
            if len(self.operations) == 1:
                logger.warning("Redis is unavailable; events and tasks are deferred")
                threading.Thread(target=self.drain_operations, daemon=True).start()

    def drain_operations(self) -> None:
        while True:
            while not attempt_operation(self.operations[0]):
                time.sleep(RETRY_INTERVAL_SECONDS)
            with self.lock:
                self.operations.popleft()
                if not self.operations:
                    return
