"""API entry point: `uvicorn --factory thirdhalf.main:create_production_app`."""

import gc

from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

import thirdhalf.models  # noqa: F401
from thirdhalf.account_data.routes import router as account_data_router
from thirdhalf.auth.routes import router as auth_router
from thirdhalf.chat.routes import router as chat_router
from thirdhalf.core.body_limit import BodyLimitMiddleware
from thirdhalf.core.cache_control import NoStoreMiddleware
from thirdhalf.core.error_handlers import ErrorBody, add_error_handlers
from thirdhalf.core.health import router as health_router
from thirdhalf.core.log_redaction import configure_log_redaction
from thirdhalf.core.runtime import configure_runtime
from thirdhalf.core.services import Services
from thirdhalf.core.settings import Settings
from thirdhalf.discover.routes import router as discover_router
from thirdhalf.media.routes import router as media_router
from thirdhalf.memories.routes import router as memories_router
from thirdhalf.moderation.routes import router as moderation_router
from thirdhalf.notifications.routes import router as notifications_router
from thirdhalf.places.routes import router as places_router
from thirdhalf.production_services import create_production_services
from thirdhalf.profiles.routes import router as profiles_router
from thirdhalf.sessions.routes import router as sessions_router
from thirdhalf.sockets.server import create_socket_app
from thirdhalf.web_pages.account_routes import router as account_page_router
from thirdhalf.web_pages.app_link_routes import router as app_link_page_router
from thirdhalf.web_pages.error_pages import render_error
from thirdhalf.web_pages.guest_link_routes import router as guest_link_page_router
from thirdhalf.web_pages.information_routes import router as information_page_router
from thirdhalf.web_pages.rendering import static_files
from thirdhalf.web_pages.session_routes import router as session_page_router
from thirdhalf.web_pages.unsubscribe_routes import router as unsubscribe_page_router

# Above the allocations of one response, so that most objects are freed before a collection.
GC_ALLOCATION_THRESHOLD = 10_000

api_router = APIRouter(responses={"4XX": {"model": ErrorBody}})
api_router.include_router(health_router)
api_router.include_router(auth_router)
api_router.include_router(profiles_router)
api_router.include_router(notifications_router)
api_router.include_router(places_router)
api_router.include_router(sessions_router)
api_router.include_router(media_router)
api_router.include_router(memories_router)
api_router.include_router(chat_router)
api_router.include_router(discover_router)
api_router.include_router(moderation_router)
api_router.include_router(account_data_router)

page_router = APIRouter(include_in_schema=False)
page_router.include_router(session_page_router)
page_router.include_router(guest_link_page_router)
page_router.include_router(account_page_router)
page_router.include_router(information_page_router)
page_router.include_router(unsubscribe_page_router)
page_router.include_router(app_link_page_router)


def create_app(settings: Settings, services: Services) -> FastAPI:
    configure_log_redaction()
    configure_runtime(settings, services)
    app = FastAPI(
        title="Third Half",
        version="1.0.0",
        # The documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    add_error_handlers(app, render_error=render_error)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.include_router(api_router)
    app.include_router(page_router)
    app.mount("/static", static_files)
    app.mount("/socket.io", create_socket_app(settings))
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    app = create_app(settings, create_production_services(settings))
    # A full collection would otherwise traverse every imported module while requests wait.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
