"""Write `openapi.json`, or verify it with --check: `python -m dev.export_openapi`."""

import json
import sys
from pathlib import Path

import typer

from dev.services import create_dev_services
from dev.settings import load_dev_settings
from thirdhalf.main import create_app

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def export_openapi(check: bool = False) -> None:
    settings = load_dev_settings()
    document = create_app(settings, create_dev_services(settings)).openapi()
    content = json.dumps(document, indent=2) + "\n"
    if not check:
        OUTPUT_PATH.write_text(content)
    elif OUTPUT_PATH.read_text() != content:
        sys.exit("openapi.json differs from the routes. Run `npm run generate`.")


if __name__ == "__main__":
    typer.run(export_openapi)
