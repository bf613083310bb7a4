from pathlib import Path
from typing import Annotated

import typer

from thirdhalf.core.database import open_transaction
from thirdhalf.places import importing

places_cli = typer.Typer()


@places_cli.command()
def import_bundled_places() -> None:
    """Import the towns of the world and the places of central Helsinki."""
    with open_transaction() as db:
        place_count = importing.import_bundled_places(db)
    typer.echo(f"Imported {place_count} places.")


@places_cli.command()
def import_places(path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Import the restaurants, sports venues and parks of an OpenStreetMap .osm.pbf file."""
    try:
        with open_transaction() as db:
            place_count = importing.import_osm_extract(db, path=path)
    except RuntimeError as error:
        # osmium raises RuntimeError for every unknown, truncated or corrupt file.
        raise typer.BadParameter(f"{path} is not a valid OpenStreetMap file: {error}") from error
    typer.echo(f"Imported {place_count} places.")
