"""Builds the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from salpa.context import ServerContext, Services
from salpa.core.body_limits import BodyLimitMiddleware
from salpa.core.cache_control import NoStoreMiddleware
from salpa.core.error_handlers import add_error_handlers
from salpa.core.errors import ErrorResponse
from salpa.core.settings import Settings
from salpa.core.tasks import run_in_background
from salpa.notifications.event_hub import EventHub
from salpa.routers import ROUTERS

# Above the number of objects that one response allocates. The default is 700.
GARBAGE_COLLECTION_THRESHOLD = 30_000
PRECOMPRESSED_CONTENT_TYPES = ("image/*", "application/pdf")


def get_operation_id(route: APIRoute) -> str:
    """Name each operation, and so the app's generated function, after its endpoint function."""
    return to_camel(route.name)


def configure_garbage_collector() -> None:
    # Otherwise each full collection scans the objects of every imported module during a request.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: ServerContext = app.state.context
    app.state.event_hub = EventHub(context.settings.database_url)
    configure_garbage_collector()
    async with run_in_background(app.state.event_hub.listen_forever()):
        yield
    await context.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes and error handlers, which depend on no setting."""
    app = FastAPI(
        title="Salpa API",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        GZipMiddleware, compresslevel=1, exclude_content_types=PRECOMPRESSED_CONTENT_TYPES
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.context = ServerContext(settings, services)
    return app
