"""Development API: `uvicorn dev.api:app`."""

import os
import re

from fastapi.middleware.cors import CORSMiddleware

from dev.identity_provider import router as identity_provider_router
from dev.mailbox import router as mailbox_router
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from thirdhalf.main import create_app

settings = load_dev_settings()
api = create_app(settings, create_dev_services(settings))
api.include_router(identity_provider_router)
api.include_router(mailbox_router)

# Metro serves the browser preview from another origin. Phones need no CORS headers.
app = CORSMiddleware(
    api,
    allow_origin_regex=rf"http://{re.escape(os.environ.get('BIND_ADDRESS', '127.0.0.1'))}:\d+",
    allow_methods=["*"],
    allow_headers=["*"],
)
