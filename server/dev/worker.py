"""Development worker: `celery --app dev.worker worker --beat`."""

from dev.services import create_dev_services
from dev.settings import load_dev_settings
from thirdhalf.worker import create_worker

settings = load_dev_settings()
app = create_worker(settings, create_dev_services(settings))
