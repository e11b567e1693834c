"""The application factory: `uvicorn vitrine.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from sqlalchemy.orm import sessionmaker

from vitrine.audits.router import router as audits_router
from vitrine.auth.router import router as auth_router
from vitrine.config import Settings
from vitrine.corrections.router import router as corrections_router
from vitrine.database import create_database_engine
from vitrine.error_handlers import ERROR_RESPONSES, add_error_handlers
from vitrine.health import router as health_router
from vitrine.items.router import router as items_router
from vitrine.jobs import run_scheduler
from vitrine.locations.router import router as locations_router
from vitrine.mail import Mailer, SmtpMailer
from vitrine.middleware import BodyLimitMiddleware, NoStoreMiddleware
from vitrine.photos.router import router as photos_router
from vitrine.spreadsheets.router import router as spreadsheets_router
from vitrine.stores.router import router as stores_router
from vitrine.sync.notifications import NotificationHub
from vitrine.sync.router import router as sync_router

ROUTERS: list[APIRouter] = [
    health_router,
    auth_router,
    stores_router,
    locations_router,
    items_router,
    photos_router,
    audits_router,
    corrections_router,
    spreadsheets_router,
    sync_router,
]


def _configure_garbage_collector() -> None:
    # Otherwise a full collection pauses a request to traverse every imported module.
    gc.freeze()
    # At the default of 700 allocations, collections take a tenth of a bulk request's time.
    gc.set_threshold(10_000)


def create_app(settings: Settings | None = None, mailer: Mailer | None = None) -> FastAPI:
    settings = settings or Settings()
    engine = create_database_engine(settings.database_url)
    notification_hub = NotificationHub(settings.database_url)

    @asynccontextmanager
    async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
        settings.photo_directory.mkdir(parents=True, exist_ok=True)
        _configure_garbage_collector()
        async with notification_hub.run_listener():
            with run_scheduler(app.state.session_factory, settings):
                yield
        engine.dispose()

    app = FastAPI(
        title="Vitrine",
        version="1.0.0",
        lifespan=run_background_work,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.session_factory = sessionmaker(engine, expire_on_commit=False)
    app.state.mailer = mailer or SmtpMailer(settings.smtp_url.get_secret_value())
    app.state.notification_hub = notification_hub

    app.add_middleware(BodyLimitMiddleware, settings=settings)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
