from thirdhalf.core.celery_app import register_periodic_task
from thirdhalf.core.database import open_transaction
from thirdhalf.notifications.push import PUSH_BATCH_SIZE, push_next_batch


@register_periodic_task(interval_seconds=15)
def push_notifications() -> None:
    pushed_count = PUSH_BATCH_SIZE
    while pushed_count == PUSH_BATCH_SIZE:
        with open_transaction() as db:
            pushed_count = push_next_batch(db)
