import pytest
from sqlalchemy import event

from thirdhalf.core.redis_backlog import RedisBacklog
from thirdhalf.core.runtime import get_runtime


@pytest.fixture
def count_queries(monkeypatch):
    """A function that sends a request and returns the number of statements that it executed."""
    # Tests run tasks eagerly, but their queries are not part of a request.
    monkeypatch.setattr(RedisBacklog, "submit_operation", lambda *_: None)
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    def count_request_queries(client, method, path, body=None):
        statements.clear()
        client.request(method, path, json=body).raise_for_status()
        return len(statements)

    event.listen(get_runtime().engine, "before_cursor_execute", record_statement)
    yield count_request_queries
    event.remove(get_runtime().engine, "before_cursor_execute", record_statement)
