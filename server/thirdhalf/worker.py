"""The Celery worker. It runs the `tasks` module of every package."""

import pkgutil

from celery import Celery

import thirdhalf.models
from thirdhalf.core.celery_app import celery_app
from thirdhalf.core.log_redaction import configure_log_redaction
from thirdhalf.core.runtime import configure_runtime
from thirdhalf.core.services import Services
from thirdhalf.core.settings import Settings


def create_worker(settings: Settings, services: Services) -> Celery:
    configure_log_redaction()
    configure_runtime(settings, services)
    modules = pkgutil.iter_modules(thirdhalf.__path__, prefix="thirdhalf.")
    package_names = [module.name for module in modules if module.ispkg]
    celery_app.autodiscover_tasks(package_names, force=True)
    return celery_app
