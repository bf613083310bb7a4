import time

POLL_INTERVAL_SECONDS = 0.02


def wait_until(condition, *, timeout_seconds=10, interval_seconds=POLL_INTERVAL_SECONDS):
    """Return the first truthy result of `condition()`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__qualname__} stayed false for {timeout_seconds} s")
        time.sleep(interval_seconds)
    return result
