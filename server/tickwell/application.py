"""Builds the FastAPI application from its settings and its clock."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.middleware.errors import ServerErrorMiddleware

from tickwell.access.app_version import APP_VERSION_HEADER, require_supported_app
from tickwell.auth.router import router as auth_router
from tickwell.core.body_limit import BodyLimitMiddleware
from tickwell.core.cache_control import NoStoreMiddleware
from tickwell.core.clock import Clock, get_current_time
from tickwell.core.database import create_database_engine
from tickwell.core.error_handlers import handle_unexpected_error, register_error_handlers
from tickwell.core.errors import ErrorBody
from tickwell.core.settings import ApiSettings
from tickwell.core.transactions import Database
from tickwell.departments.router import router as departments_router
from tickwell.efficiency.router import router as efficiency_router
from tickwell.events.hub import EventHub
from tickwell.events.listener import run_listener
from tickwell.events.router import router as events_router
from tickwell.health.router import router as health_router
from tickwell.photos.router import router as photos_router
from tickwell.photos.storage import check_photo_directory
from tickwell.recurrence.router import router as recurrence_router
from tickwell.reports.router import router as reports_router
from tickwell.reviews.router import router as reviews_router
from tickwell.shifts.router import router as shifts_router
from tickwell.sync.page_size import GZIP_LEVEL
from tickwell.sync.router import router as sync_router
from tickwell.tasks.router import router as tasks_router
from tickwell.tech_requests.router import router as tech_requests_router
from tickwell.templates.router import router as templates_router
from tickwell.users.router import router as users_router

MIN_COMPRESSED_BYTES = 1_000
# With the default of 700, a request's objects are traversed many times before it frees them.
GC_ALLOCATION_THRESHOLD = 10_000

ROUTERS = (
    health_router,
    auth_router,
    departments_router,
    users_router,
    templates_router,
    tasks_router,
    recurrence_router,
    reviews_router,
    photos_router,
    shifts_router,
    tech_requests_router,
    efficiency_router,
    reports_router,
    sync_router,
    events_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise every full garbage collection would traverse all imported modules and schemas.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    state = app.state
    check_photo_directory(state.settings.photo_directory)
    listener = asyncio.create_task(run_listener(state.event_hub, state.settings.database_url))
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    state.engine.dispose()


def create_api() -> FastAPI:
    """Declare the routes. The result describes the API but has no database to serve it."""
    app = FastAPI(
        title="Tickwell API",
        version="2.0.0",
        dependencies=[Depends(require_supported_app)],
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        lifespan=manage_lifespan,
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: ApiSettings, clock: Clock = get_current_time) -> FastAPI:
    app = create_api()
    engine = create_database_engine(settings.database_url)
    app.state.settings = settings
    app.state.clock = clock
    app.state.engine = engine
    app.state.database = Database(engine)
    app.state.event_hub = EventHub(app.state.database)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    # Inside CORSMiddleware, so that a browser can tell a 500 from a lost connection.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization", APP_VERSION_HEADER],
    )
    return app
