"""FastAPI application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from sqlalchemy.exc import OperationalError

from castmark import health
from castmark.catalog.router import router as catalog_router
from castmark.database import create_database_engine, reply_database_unavailable
from castmark.exchange_rates.router import router as exchange_rates_router
from castmark.identification.router import router as identification_router
from castmark.rate_limit import RateLimitMiddleware
from castmark.sales.router import router as prices_router
from castmark.schemas import ErrorReply
from castmark.settings import Settings


@asynccontextmanager
async def manage_engine(app: FastAPI) -> AsyncIterator[None]:
    app.state.engine = create_database_engine(app.state.settings.database_url)
    yield
    app.state.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    app = FastAPI(
        title="Castmark",
        version=version("castmark"),
        lifespan=manage_engine,
        generate_unique_id_function=lambda route: route.name,
        responses={
            429: {"model": ErrorReply, "description": "The client exceeded its request rate."},
            503: {"model": ErrorReply, "description": "The database is unavailable."},
        },
        # These pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings or Settings()
    app.add_middleware(RateLimitMiddleware, settings=app.state.settings)
    app.exception_handler(OperationalError)(reply_database_unavailable)
    app.include_router(health.router)
    app.include_router(catalog_router)
    app.include_router(prices_router)
    app.include_router(exchange_rates_router)
    app.include_router(identification_router)
    return app
