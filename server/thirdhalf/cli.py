"""Operator commands: `python -m thirdhalf.cli --help`."""

import typer

from thirdhalf.core.celery_app import celery_app
from thirdhalf.core.settings import Settings
from thirdhalf.moderation.commands import moderation_cli
from thirdhalf.places.commands import places_cli
from thirdhalf.production_services import create_production_services
from thirdhalf.worker import create_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(places_cli)
cli.add_typer(moderation_cli)


@cli.callback(help="Operator commands of Third Half.")
def configure_production() -> None:
    settings = Settings()
    create_worker(settings, create_production_services(settings))


@cli.command(context_settings={"allow_extra_args": True, "ignore_unknown_options": True})
def run_worker(context: typer.Context) -> None:
    """Run a Celery worker. Further arguments, such as --beat, go to `celery worker`."""
    celery_app.worker_main(["worker", *context.args])


if __name__ == "__main__":
    cli()
