from datetime import UTC, datetime


def get_now() -> datetime:
    """Return the current UTC time. Queries use it too, so tests control a single clock."""
    return datetime.now(UTC)
