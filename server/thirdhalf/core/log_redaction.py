"""Removes credentials and users' text from the records of every logger, libraries' included."""

import logging
import re
import traceback
from typing import Any

import psycopg
import redis

SECRET_PATH_SEGMENT = re.compile(r"(/(?:s|p|updates|unsubscribe)/+)[^/]+", re.IGNORECASE)
# Any other message can quote a value: a failing row, a validator's input, a dictionary key.
INFRASTRUCTURE_ERRORS = (
    ConnectionError,
    psycopg.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
)


def redact_url(url: str) -> str:
    """Remove the query, and the share code or link token of a page."""
    return SECRET_PATH_SEGMENT.sub(r"\1[redacted]", url.partition("?")[0])


def summarise_exception(error: BaseException) -> str:
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    if not isinstance(error, INFRASTRUCTURE_ERRORS):
        return type_name
    first_line = str(error).partition("\n")[0]
    return f"{type_name}: {first_line}"


def format_exception_chain(error: BaseException) -> str:
    """Return the summary and stack of `error` and of each of its causes."""
    errors = [error]
    for current in errors:
        context = None if current.__suppress_context__ else current.__context__
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        causes = [current.__cause__ or context, *members]
        errors.extend(cause for cause in causes if cause is not None and cause not in errors)
    return "Caused by ".join(
        f"{summarise_exception(item)}\n{''.join(traceback.format_tb(item.__traceback__))}"
        for item in errors
    ).rstrip()


def create_redacted_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)
    if record.name in ("uvicorn.access", "uvicorn.error") and isinstance(record.args, tuple):
        record.args = tuple(redact_url(arg) if isinstance(arg, str) else arg for arg in record.args)
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_info, record.exc_text = None, format_exception_chain(error)
        # Celery also puts the exception's text into the message.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = record.args | {"exc": summarise_exception(error)}
    return record


def configure_log_redaction() -> None:
    logging.setLogRecordFactory(create_redacted_record)
