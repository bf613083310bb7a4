import sys

import pytest
from alembic import command
from pydantic import ValidationError

from dev.databases import build_alembic_config
from tests.support.clients import get_error
from thirdhalf.main import create_production_app


def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_route_has_the_standard_error_body(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


@pytest.mark.parametrize("secret_key", ["", "short"])
def test_production_app_requires_a_strong_secret_key(monkeypatch, settings, secret_key):
    monkeypatch.setenv("DATABASE_URL", str(settings.database_url))
    monkeypatch.setenv("REDIS_URL", str(settings.redis_url))
    monkeypatch.setenv("PUBLIC_BASE_URL", "https://example.com")
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()


def test_migrations_match_the_models(settings, capsys):
    config = build_alembic_config(str(settings.database_url))
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_json_response_is_not_cached(organiser):
    assert organiser.get("/me").headers["cache-control"] == "no-store"
