"""The Celery worker and its schedule."""

from celery import Celery

from thirdhalf.core.celery_app import celery_app
from thirdhalf.core.runtime import configure_runtime
from thirdhalf.core.services import Services
from thirdhalf.core.settings import Settings
from thirdhalf.notifications.tasks import push_notifications
from thirdhalf.sessions.tasks import cancel_expired_sessions, complete_ended_sessions

TASK_INTERVALS_SECONDS = {
    push_notifications.name: 15,
    complete_ended_sessions.name: 30,
    cancel_expired_sessions.name: 600,
}


def create_worker(settings: Settings, services: Services) -> Celery:
    configure_runtime(settings, services)
    celery_app.conf.beat_schedule = {
        name: {"task": name, "schedule": seconds, "options": {"expires": seconds}}
        for name, seconds in TASK_INTERVALS_SECONDS.items()
    }
    # The tasks find their work in the database, so the scheduler needs no state file.
    celery_app.conf.beat_scheduler = "celery.beat:Scheduler"
    return celery_app
