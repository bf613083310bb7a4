import logging

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from tests.support.chat import send_message
from tests.support.clients import get_error
from tests.support.servers import serve_app
from thirdhalf.chat import sending
from thirdhalf.core.celery_app import celery_app
from thirdhalf.core.database import open_transaction
from thirdhalf.core.services import PushMessage

SECRET = "s3cr3tvalue"


def fail_in_database(*args, **kwargs):
    with open_transaction() as db:
        db.execute(text("SELECT CAST(:value AS integer)"), {"value": SECRET})


def fail_in_validation():
    PushMessage.model_validate({"body": SECRET})


def fail_in_group():
    raise ExceptionGroup("tasks failed", [KeyError(SECRET)])


@pytest.mark.parametrize(
    ("path", "expected_path"),
    [
        (f"/s/{SECRET}/event.ics", "/s/[redacted]/event.ics"),
        (f"/p/{SECRET}", "/p/[redacted]"),
        (f"/updates/{SECRET}/stop", "/updates/[redacted]/stop"),
        (f"/unsubscribe/{SECRET}", "/unsubscribe/[redacted]"),
        (f"/delete-account/confirm?token={SECRET}", "/delete-account/confirm"),
        (f"/sessions/preview?shareCode={SECRET}", "/sessions/preview"),
        (f"/media/1/original?expires=1&signature={SECRET}", "/media/1/original"),
    ],
)
def test_access_log_omits_the_secret_of_a_url(app, capsys, path, expected_path):
    with serve_app(app, log_level="info") as origin:
        httpx2.get(f"{origin}{path}", trust_env=False)

    assert f'"GET {expected_path} HTTP/1.1"' in capsys.readouterr().out


@pytest.mark.parametrize(
    ("raise_error", "expected_type"),
    [
        (fail_in_database, "InvalidTextRepresentation"),
        (fail_in_validation, "ValidationError"),
        (fail_in_group, "KeyError"),
    ],
)
def test_logged_exception_has_its_type_but_no_value(caplog, raise_error, expected_type):
    try:
        raise_error()
    except Exception:
        logging.getLogger("any.library").exception("operation failed")

    assert expected_type in caplog.text
    assert SECRET not in caplog.text


def test_failed_request_logs_its_stack_but_no_message_or_token(
    app, organiser, session, monkeypatch, capsys
):
    monkeypatch.setattr(sending, "send_message", fail_in_database)

    with serve_app(app) as origin:
        sender = httpx2.Client(base_url=origin, headers=organiser.headers, trust_env=False)
        send_message(sender, session, SECRET)

    log = capsys.readouterr().err
    assert "in fail_in_database" in log
    assert SECRET not in log
    assert organiser.token not in log


def test_failed_request_has_the_standard_error_body(app, organiser, session, monkeypatch):
    monkeypatch.setattr(sending, "send_message", fail_in_database)
    sender = TestClient(app, headers=organiser.headers, raise_server_exceptions=False)

    assert get_error(send_message(sender, session, "Hi")) == (500, "internal_error")


def test_failed_task_logs_no_value(caplog):
    celery_app.task(fail_in_validation).apply()

    assert "ValidationError" in caplog.text
    assert SECRET not in caplog.text
