from celery import Celery

from thirdhalf.core.settings import Settings

BROKER_CONNECT_TIMEOUT_SECONDS = 1

celery_app = Celery("thirdhalf")


def configure_celery(settings: Settings) -> None:
    celery_app.conf.update(
        broker_url=str(settings.redis_url),
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_CONNECT_TIMEOUT_SECONDS,
            # A request must not wait for Redis: periodic tasks find the work that was not queued.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
