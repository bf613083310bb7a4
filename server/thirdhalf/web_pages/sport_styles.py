"""Colour, icon and court lines by sport. `sports.json` is generated from the app's copy."""

import json
from pathlib import Path

from thirdhalf.core.schemas import Schema


class SportStyle(Schema):
    color: str
    icon: str
    court_path: str


CATALOGUE = json.loads(Path(__file__).with_name("sports.json").read_bytes())
CUSTOM_STYLE = SportStyle.model_validate(CATALOGUE["custom"])
LISTED_STYLES = {
    sport["name"].lower(): SportStyle.model_validate(sport) for sport in CATALOGUE["listed"]
}


def get_sport_style(sport: str) -> SportStyle:
    return LISTED_STYLES.get(sport.lower(), CUSTOM_STYLE)
