"""Operator commands: `python -m thirdhalf.cli --help`."""

from pathlib import Path
from typing import Annotated

import typer

from thirdhalf.core.database import open_transaction
from thirdhalf.core.runtime import configure_runtime
from thirdhalf.core.settings import Settings
from thirdhalf.places import importing
from thirdhalf.production_services import create_production_services
from thirdhalf.worker import create_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command(context_settings={"allow_extra_args": True, "ignore_unknown_options": True})
def run_worker(context: typer.Context) -> None:
    """Run a Celery worker. Further arguments, such as --beat, go to `celery worker`."""
    create_worker(Settings(), create_production_services()).worker_main(["worker", *context.args])


@cli.command()
def import_bundled_places() -> None:
    """Import the towns of the world and the places of central Helsinki."""
    configure_runtime(Settings(), create_production_services())
    with open_transaction() as db:
        place_count = importing.import_bundled_places(db)
    typer.echo(f"Imported {place_count} places.")


@cli.command()
def import_places(path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Import the restaurants, sports venues and parks of an OpenStreetMap .osm.pbf file."""
    configure_runtime(Settings(), create_production_services())
    try:
        with open_transaction() as db:
            place_count = importing.import_osm_extract(db, path=path)
    except RuntimeError as error:
        # osmium raises RuntimeError for every unknown, truncated or corrupt file.
        raise typer.BadParameter(f"{path} is not a valid OpenStreetMap file: {error}") from error
    typer.echo(f"Imported {place_count} places.")


if __name__ == "__main__":
    cli()
