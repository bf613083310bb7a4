"""Interpretation of OpenStreetMap tags."""

from thirdhalf.core.text import normalise_line
from thirdhalf.places.models import PlaceKind
from thirdhalf.places.records import PlaceRecord

VENUE_LABELS = {
    "pitch": "Sports pitch",
    "track": "Running track",
    "sports_centre": "Sports centre",
    "sports_hall": "Sports hall",
    "stadium": "Stadium",
    "fitness_centre": "Gym",
    "fitness_station": "Outdoor gym",
    "ice_rink": "Ice rink",
    "golf_course": "Golf course",
}
PLACE_KINDS = {
    ("amenity", "restaurant"): PlaceKind.RESTAURANT,
    **{("leisure", value): PlaceKind.VENUE for value in VENUE_LABELS},
    # These have no generic label: an unnamed pool or garden is usually private.
    ("leisure", "swimming_pool"): PlaceKind.VENUE,
    ("leisure", "park"): PlaceKind.PARK,
    ("leisure", "garden"): PlaceKind.PARK,
    ("leisure", "recreation_ground"): PlaceKind.PARK,
}
PITCH_LABELS = {
    "soccer": "Football pitch",
    "futsal": "Futsal court",
    "tennis": "Tennis court",
    "padel": "Padel court",
    "paddle_tennis": "Padel court",
    "basketball": "Basketball court",
    "volleyball": "Volleyball court",
    "beachvolleyball": "Beach volleyball court",
    "badminton": "Badminton court",
    "handball": "Handball court",
    "squash": "Squash court",
    "table_tennis": "Table tennis table",
    "skateboard": "Skate park",
    "multi": "Multi-sport pitch",
}
OTHER_NAME_KEYS = ("name:en", "alt_name", "short_name", "official_name", "loc_name")


def get_first_value(tags: dict[str, str], key: str) -> str:
    """Return the first entry of a semicolon-separated tag value, or an empty string."""
    return tags.get(key, "").replace(",", ";").split(";")[0].strip().lower()


def format_tag_value(value: str) -> str:
    return normalise_line(value.replace("_", " ")).capitalize()


def get_venue_label(tags: dict[str, str]) -> str:
    sport = get_first_value(tags, "sport")
    if tags.get("leisure") == "pitch" and sport:
        return PITCH_LABELS.get(sport, f"{format_tag_value(sport)} pitch")
    return VENUE_LABELS.get(tags.get("leisure", ""), "")


def get_street_address(tags: dict[str, str]) -> str | None:
    if "addr:street" not in tags:
        return None
    return normalise_line(f"{tags['addr:street']} {tags.get('addr:housenumber', '')}")


def build_place_record(
    *, place_id: str, tags: dict[str, str], lat: float, lon: float
) -> PlaceRecord | None:
    """Return None for an unnamed object, unless it is a venue open to the public."""
    kind = next(kind for (key, value), kind in PLACE_KINDS.items() if tags.get(key) == value)
    name = normalise_line(tags.get("name", ""))
    label = get_venue_label(tags) if kind == PlaceKind.VENUE else ""
    if not name and (not label or tags.get("access") in ("private", "no")):
        return None
    other_names = [tags[key] for key in OTHER_NAME_KEYS if key in tags]
    sports = tags.get("sport", "").replace("soccer", "soccer football")
    return PlaceRecord(
        id=place_id,
        kind=kind,
        name=name or label,
        is_named=bool(name),
        lat=lat,
        lon=lon,
        keywords=" ".join([*other_names, sports, "park" if kind == PlaceKind.PARK else label]),
        street_address=get_street_address(tags),
        locality=normalise_line(tags.get("addr:city", "")) or None,
        cuisine=format_tag_value(get_first_value(tags, "cuisine")) or None,
        opening_hours=tags.get("opening_hours"),
    )
