"""Template environment, response headers and static files of the web pages."""

import base64
import hashlib
import json
from pathlib import Path

from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from markupsafe import Markup

from thirdhalf.core.runtime import get_settings
from thirdhalf.sessions.slot_times import format_day

PACKAGE_DIRECTORY = Path(__file__).parent

# The script and styles are inlined, so a page is usable after one round trip.
PAGE_SCRIPT = (PACKAGE_DIRECTORY / "templates" / "session.js").read_text(encoding="utf-8")
PAGE_SCRIPT_HASH = base64.b64encode(hashlib.sha256(PAGE_SCRIPT.encode()).digest()).decode()

PAGE_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": (
        f"default-src 'self'; script-src 'sha256-{PAGE_SCRIPT_HASH}'; style-src 'unsafe-inline'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

static_files = StaticFiles(directory=PACKAGE_DIRECTORY / "static")

environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters["format_day"] = format_day
environment.globals.update(
    page_script=Markup(PAGE_SCRIPT),
    # Path data from Material Design Icons (Apache License 2.0).
    icon_paths=json.loads((PACKAGE_DIRECTORY / "icons.json").read_bytes()),
)


def render_page(template_name: str, *, status: int = 200, **context: object) -> HTMLResponse:
    html = environment.get_template(template_name).render(settings=get_settings(), **context)
    return HTMLResponse(html, status_code=status, headers=PAGE_HEADERS)
