import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from thirdhalf.core.runtime import get_runtime

logger = logging.getLogger(__name__)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commit on exit, or roll back on an exception. Service functions never commit.

    Routes call this in their body: a synchronous generator dependency stalls the thread pool.
    """
    callbacks: list[Callable[[], object]] = []
    db = Session(get_runtime().engine, expire_on_commit=False, info={"after_commit": callbacks})
    with db, db.begin():
        yield db
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The write is committed, so the caller must still receive a success response.
            logger.exception("after-commit callback failed")


def open_reader() -> Session:
    """Return a session for reads. It uses autocommit, which saves the BEGIN and the COMMIT."""
    return Session(get_runtime().engine, execution_options={"isolation_level": "AUTOCOMMIT"})


def run_after_commit(db: Session, callback: Callable[[], object]) -> None:
    db.info["after_commit"].append(callback)
