"""The operator commands with the development settings: `python -m dev.cli --help`."""

import os

from dev.settings import DEFAULTS
from thirdhalf.cli import cli

for name, default in DEFAULTS.items():
    os.environ.setdefault(name, default)
cli()
