"""The operator commands with the development settings: `python -m dev.cli --help`."""

from dev.services import create_dev_services
from dev.settings import load_dev_settings
from thirdhalf.cli import cli
from thirdhalf.worker import create_worker


@cli.callback(help="Operator commands on the development database.")
def configure_development() -> None:
    settings = load_dev_settings()
    create_worker(settings, create_dev_services(settings))


cli()
