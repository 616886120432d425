"""FastAPI application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from castmark import health
from castmark.catalog.router import router as catalog_router
from castmark.database import create_database_engine
from castmark.exchange_rates.router import router as exchange_rates_router
from castmark.identification.router import router as identification_router
from castmark.sales.router import router as prices_router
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
    )
    app.state.settings = settings or Settings()
    app.include_router(health.router)
    app.include_router(catalog_router)
    app.include_router(prices_router)
    app.include_router(exchange_rates_router)
    app.include_router(identification_router)
    return app
