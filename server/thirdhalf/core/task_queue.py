from celery import Task
from sqlalchemy.orm import Session

from thirdhalf.core.database import run_after_commit
from thirdhalf.core.runtime import get_runtime


def queue_task(db: Session, task: "Task[[], None]") -> None:
    """Run the periodic `task` ahead of its schedule, once the transaction of `db` has committed."""
    run_after_commit(db, lambda: get_runtime().redis_backlog.submit_operation(task.delay))
