"""The period of Act 2."""

from datetime import datetime, timedelta

from thirdhalf.core.clock import get_now
from thirdhalf.sessions.models import RESTAURANT_PENDING_STATUSES, SessionStatus

MEAL_DURATION = timedelta(hours=2)


def get_meal_end(*, start: datetime, duration_min: int) -> datetime:
    return start + timedelta(minutes=duration_min) + MEAL_DURATION


def can_decide_restaurant(*, status: SessionStatus, is_decided: bool, meal_end: datetime) -> bool:
    """After the slot ends, the organiser can settle an undecided vote until `meal_end`."""
    if status == SessionStatus.DONE:
        return not is_decided and get_now() < meal_end
    return status in RESTAURANT_PENDING_STATUSES
