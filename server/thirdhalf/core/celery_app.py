from collections.abc import Callable

from celery import Celery, Task

from thirdhalf.core.settings import Settings

BROKER_TIMEOUT_SECONDS = 1

celery_app = Celery("thirdhalf")
beat_schedule: dict[str, dict[str, object]] = {}


def register_periodic_task(
    *, interval_seconds: int
) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Return a decorator that makes a function a task and adds it to the beat schedule."""

    def register_function(function: Callable[[], None]) -> "Task[[], None]":
        name = f"{function.__module__}.{function.__name__}"
        options = {"expires": interval_seconds}
        beat_schedule[name] = {"task": name, "schedule": interval_seconds, "options": options}
        return celery_app.task(name=name)(function)

    return register_function


def configure_celery(settings: Settings) -> None:
    celery_app.conf.update(
        beat_schedule=beat_schedule,
        # The tasks find their work in the database, so the scheduler needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        broker_url=str(settings.redis_url),
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            # A request must not wait for Redis: periodic tasks find the work that was not queued.
            "max_retries": 0,
            # Periodic tasks need no redelivery, and kombu 5.7 crashes the worker when it tries to
            # restore an unacknowledged task on a lost connection.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
