"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from towline_server.account.router import router as account_router
from towline_server.auth.router import router as auth_router
from towline_server.context import AppContext
from towline_server.database import (
    create_database_engine,
    create_session_factory,
)
from towline_server.errors import add_error_handlers
from towline_server.health import router as health_router
from towline_server.mail import Mailer, SmtpMailer
from towline_server.middleware import BodyLimitMiddleware, NoStoreMiddleware
from towline_server.scheduler import run_scheduler
from towline_server.settings import Settings
from towline_server.subscription.router import router as subscription_router
from towline_server.sync.notifications import ChangeListener
from towline_server.sync.router import router as sync_router


@asynccontextmanager
async def open_context(settings: Settings, mailer: Mailer | None) -> AsyncIterator[AppContext]:
    engine = create_database_engine(settings.database_url)
    context = AppContext(
        jwt_secret=settings.jwt_secret,
        engine=engine,
        autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
        session_factory=create_session_factory(engine),
        mailer=mailer or SmtpMailer(settings),
        change_listener=ChangeListener(settings.database_url),
    )
    with run_scheduler(context.session_factory):
        async with context.change_listener.run_in_background():
            yield context
    context.engine.dispose()


def create_app(settings: Settings | None = None, mailer: Mailer | None = None) -> FastAPI:
    """Without `settings`, the environment is read at start-up. `mailer` defaults to SMTP."""

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, AppContext]]:
        async with open_context(settings or Settings(), mailer) as context:
            yield {"context": context}

    app = FastAPI(
        title="Towline",
        version=version("towline-server"),
        lifespan=manage_lifespan,
        # These two pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    for router in (sync_router, auth_router, subscription_router, account_router, health_router):
        app.include_router(router)
    return app
