"""The settings, services and connections of this process, set once by its entry point."""

from dataclasses import dataclass

from sqlalchemy import URL, Engine, create_engine, make_url

from thirdhalf.core.celery_app import configure_celery
from thirdhalf.core.event_publisher import EventPublisher
from thirdhalf.core.redis_backlog import RedisBacklog
from thirdhalf.core.services import Services
from thirdhalf.core.settings import Settings

DATABASE_POOL_SIZE = 20
DATABASE_POOL_TIMEOUT_SECONDS = 10
DATABASE_CONNECT_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    services: Services
    engine: Engine
    event_publisher: EventPublisher
    redis_backlog: RedisBacklog


_runtime: Runtime | None = None


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:socketio"


def configure_runtime(settings: Settings, services: Services) -> None:
    global _runtime
    _runtime = Runtime(
        settings=settings,
        services=services,
        engine=create_engine(
            build_driver_url(str(settings.database_url)),
            pool_size=DATABASE_POOL_SIZE,
            max_overflow=0,
            pool_timeout=DATABASE_POOL_TIMEOUT_SECONDS,
            # Without the ping, the first request after a database restart fails in each process.
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={
                "options": "-c timezone=UTC",
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
            },
        ),
        event_publisher=EventPublisher(
            redis_url=str(settings.redis_url), channel=get_event_channel(settings)
        ),
        redis_backlog=RedisBacklog(),
    )
    configure_celery(settings)


def get_runtime() -> Runtime:
    if _runtime is None:
        raise RuntimeError("configure_runtime(settings, services) has not been called")
    return _runtime


def get_settings() -> Settings:
    return get_runtime().settings


def get_services() -> Services:
    return get_runtime().services
