from dataclasses import replace
from datetime import UTC, datetime

import pytest
import time_machine
from fastapi import FastAPI
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev import identity_provider
from dev.databases import prepare_database
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from tests.support.clients import Guest, create_user
from tests.support.fakes import RecordingMailSender, RecordingPushSender
from tests.support.servers import serve_app
from tests.support.snapshots import clear_stored_data
from thirdhalf.core.celery_app import celery_app
from thirdhalf.core.rate_limits import get_rate_limiter
from thirdhalf.main import create_app

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    test_settings = load_dev_settings(database_suffix="_test")
    prepare_database(str(test_settings.database_url), drop_existing=True)
    return test_settings.model_copy(
        update={
            "public_base_url": "http://testserver",
            "app_store_url": "https://apps.example.com/third-half",
        }
    )


@pytest.fixture(scope="session")
def provider_origin():
    provider_app = FastAPI()
    provider_app.include_router(identity_provider.router)
    with serve_app(provider_app) as origin:
        yield origin


@pytest.fixture(scope="session")
def services(settings, provider_origin):
    return replace(
        create_dev_services(settings, provider_origin=provider_origin),
        push_sender=RecordingPushSender(),
        mail_sender=RecordingMailSender(),
    )


@pytest.fixture(scope="session")
def app(settings, services):
    celery_app.conf.task_always_eager = True
    return create_app(settings, services)


@pytest.fixture(scope="session")
def server_url(app):
    """The one server for sockets: the app's Redis listener stays on its first event loop."""
    with serve_app(app) as url:
        yield url


@pytest.fixture(autouse=True)
def reset_state(app, services):
    get_rate_limiter.cache_clear()
    services.push_sender.deliveries.clear()
    services.mail_sender.messages.clear()
    clear_stored_data()


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 1, 10, 12, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def push_sender(services):
    return services.push_sender


@pytest.fixture
def mail_sender(services):
    return services.mail_sender


@pytest.fixture
def client(app):
    return TestClient(app)


@pytest.fixture
def organiser(app):
    return create_user(app, "Léa")


@pytest.fixture
def stranger(app):
    return create_user(app, "Tom")


@pytest.fixture
def session(organiser):
    """A private padel session in Paris with slots on 8 and 9 July 2027."""
    return organiser.create_session()


@pytest.fixture
def member(app, session):
    user = create_user(app, "Noor")
    user.join_session(session)
    return user


@pytest.fixture
def guest(app):
    return Guest(app)
