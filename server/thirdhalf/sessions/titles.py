from thirdhalf.core.text import isolate_direction


def format_session_title(*, sport: str, spot_name: str) -> str:
    return f"{isolate_direction(sport)} at {isolate_direction(spot_name)}"
