"""Complete a locked session as if played today: `python -m dev.end_session SESSION_ID`."""

from datetime import timedelta
from uuid import UUID

import time_machine
import typer

from dev.services import create_dev_services
from dev.settings import load_dev_settings
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.sessions.models import Slot, SportSession
from thirdhalf.sessions.tasks import complete_ended_sessions
from thirdhalf.worker import create_worker


def end_session(session_id: UUID) -> None:
    settings = load_dev_settings()
    create_worker(settings, create_dev_services(settings))
    # The slot starts now and the task runs at its end. An earlier start could be in last week.
    with open_transaction() as db:
        slot = db.get_one(Slot, db.get_one(SportSession, session_id).locked_slot_id)
        slot.start = get_now()
    with time_machine.travel(slot.start + timedelta(minutes=slot.duration_min + 1)):
        complete_ended_sessions()


if __name__ == "__main__":
    typer.run(end_session)
