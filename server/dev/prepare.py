"""Check the services, then create, migrate and seed the database: `python -m dev.prepare`."""

import sys

import redis
import typer
from sqlalchemy import make_url, select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from dev.databases import prepare_database
from dev.seed.chat import seed_chat
from dev.seed.community import seed_community
from dev.seed.group import SEED_NAMES, SEED_PASSWORD, get_seed_email, seed_group
from dev.seed.memories import seed_memories
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.core.rate_limits import get_rate_limiter
from thirdhalf.notifications.models import Notification
from thirdhalf.places.importing import import_bundled_places
from thirdhalf.places.models import Place
from thirdhalf.users.models import User
from thirdhalf.worker import create_worker


def seed_database(db: Session) -> None:
    user_ids = seed_group(db)
    seed_memories(db)
    seed_chat(db, user_ids)
    seed_community(db)
    # Seeded history must not alert or email anyone.
    db.execute(update(Notification).values(pushed_at=get_now(), email_due_at=None))


def prepare_environment(drop_existing: bool = False) -> None:
    settings = load_dev_settings()
    database_url, redis_url = str(settings.database_url), str(settings.redis_url)
    # The string form of `make_url` masks the password.
    try:
        redis.Redis.from_url(redis_url, socket_connect_timeout=3).ping()
    except redis.RedisError:
        sys.exit(f"Redis is unreachable at {make_url(redis_url)}. Start it or set REDIS_URL.")
    try:
        prepare_database(database_url, drop_existing=drop_existing)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is unusable at DATABASE_URL={make_url(database_url)}: {reason}")

    create_worker(settings, create_dev_services(settings))
    if drop_existing:
        get_rate_limiter().shared_counters.storage.reset()
    with open_transaction() as db:
        if db.scalar(select(Place.id).limit(1)) is None:
            import_bundled_places(db)
        if db.scalar(select(User.id).limit(1)) is None:
            seed_database(db)
    print(f"Test logins: {', '.join(map(get_seed_email, SEED_NAMES))}")
    print(f"Password:    {SEED_PASSWORD}")


if __name__ == "__main__":
    typer.run(prepare_environment)
