"""Answers a failed request with a page for browsers, and with JSON for the app."""

import math

from fastapi import Request, Response

from thirdhalf.core.error_handlers import ErrorDescription, render_json_error
from thirdhalf.web_pages.rendering import render_page

# The first path segment of each page.
PAGE_ROOTS = frozenset(
    ["s", "p", "u", "updates", "unsubscribe", "delete-account", "terms", "privacy", "support"]
)


def is_page_request(request: Request) -> bool:
    root = request.scope["path"].lstrip("/").partition("/")[0]
    return root in PAGE_ROOTS or request.headers.get("accept", "").startswith("text/html")


def render_error(request: Request, description: ErrorDescription) -> Response:
    if not is_page_request(request):
        return render_json_error(description)
    response = render_page(
        "not_found.html" if description.status == 404 else "error.html",
        status=description.status,
        error_status=description.status,
        can_reload=request.method == "GET" and description.status in (429, 500, 503),
        retry_after_minutes=math.ceil(int(description.headers.get("Retry-After", 0)) / 60),
    )
    response.headers.update(description.headers)
    return response
