"""Two API instances and two Celery workers, started from the production entry points."""

import secrets
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from faults.infrastructure import Mailbox, run_postgres, run_redis, run_smtp
from faults.processes import ServerProcess, find_free_port
from tests.support.s3 import serve_s3

SERVER_DIRECTORY = Path(__file__).parents[1]
MIGRATION_COMMAND = "alembic upgrade head"
IMPORT_COMMAND = "thirdhalf.cli import-places thirdhalf/places/data/helsinki.osm.pbf"
API_COMMAND = (
    "uvicorn --factory thirdhalf.main:create_production_app --host 127.0.0.1 --workers 2"
    " --no-access-log --timeout-worker-healthcheck 30"
)
WORKER_COMMAND = "thirdhalf.cli run-worker --beat --concurrency 2 --loglevel INFO"


@dataclass(frozen=True)
class Deployment:
    environment: dict[str, str]
    postgres: ServerProcess
    redis: ServerProcess
    mailbox: Mailbox
    api_urls: list[str]
    api_instances: list[ServerProcess]
    workers: list[ServerProcess]


def build_python_command(module_command):
    return [sys.executable, "-m", *module_command.split()]


def is_api_healthy(api_url):
    try:
        return httpx2.get(f"{api_url}/health", trust_env=False).is_success
    except httpx2.TransportError:
        return False


def create_api_instance(*, api_url, environment, log_directory):
    port = httpx2.URL(api_url).port
    return ServerProcess(
        build_python_command(f"{API_COMMAND} --port {port}"),
        log_path=log_directory / f"api-{port}.log",
        is_ready=lambda: is_api_healthy(api_url),
        env=environment,
        cwd=SERVER_DIRECTORY,
    )


def create_celery_worker(*, name, environment, log_directory):
    worker = ServerProcess(
        build_python_command(f"{WORKER_COMMAND} --hostname {name}"),
        log_path=log_directory / f"{name}.log",
        is_ready=lambda: worker.has_logged(f"{name} ready."),
        env=environment,
        cwd=SERVER_DIRECTORY,
    )
    return worker


@contextmanager
def run_deployment(log_directory):
    postgres_port, redis_port, smtp_port, *api_ports = (find_free_port() for _ in range(5))
    api_urls = [f"http://127.0.0.1:{port}" for port in api_ports]
    with ExitStack() as stack:
        start_server = stack.enter_context
        postgres = start_server(run_postgres(port=postgres_port, log_directory=log_directory))
        redis = start_server(run_redis(port=redis_port, log_directory=log_directory))
        mailbox = start_server(run_smtp(port=smtp_port))
        # No variable is inherited, so the processes cannot reach the developer's own services.
        environment = start_server(serve_s3()) | {
            "DATABASE_URL": f"postgresql://thirdhalf@127.0.0.1:{postgres_port}/postgres",
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
            "PUBLIC_BASE_URL": api_urls[0],
            "SECRET_KEY": secrets.token_hex(32),
            "SUPPORT_EMAIL": "support@example.com",
        }
        for command in map(build_python_command, [MIGRATION_COMMAND, IMPORT_COMMAND]):
            subprocess.run(command, env=environment, cwd=SERVER_DIRECTORY, check=True)

        options = {"environment": environment, "log_directory": log_directory}
        api_instances = [create_api_instance(api_url=url, **options) for url in api_urls]
        workers = [create_celery_worker(name=name, **options) for name in ["worker-1", "worker-2"]]
        for server in [*api_instances, *workers]:
            start_server(server)
        for server in [*api_instances, *workers]:
            server.wait_until_ready()
        yield Deployment(environment, postgres, redis, mailbox, api_urls, api_instances, workers)
