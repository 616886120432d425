"""PostgreSQL engine creation and the per-request session."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import JSONResponse
from sqlalchemy import URL, Engine, MetaData, create_engine, make_url
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlalchemy.orm import DeclarativeBase, Session

from castmark.errors import OperatorError

CONNECT_TIMEOUT_SECONDS = 5
RETRY_AFTER_SECONDS = 5

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )


def parse_database_url(database_url: str) -> URL:
    try:
        return make_url(database_url)
    except ArgumentError:
        # The cause is omitted because its message can quote part of the password.
        raise OperatorError(
            "DATABASE_URL is not a valid URL. Use postgresql://USER:PASSWORD@HOST:PORT/DATABASE."
        ) from None


def create_database_engine(database_url: str) -> Engine:
    """Create a pooled engine that replaces the connections closed by a PostgreSQL restart."""
    return create_engine(
        parse_database_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def describe_database_error(error: DBAPIError) -> str:
    """Return the first line of the driver's message, which omits the statement and parameters."""
    return str(error.orig).splitlines()[0]


def reply_database_unavailable(_request: Request, error: DBAPIError) -> JSONResponse:
    logger.error("PostgreSQL is unavailable: %s", describe_database_error(error))
    return JSONResponse(
        {"detail": "The database is unavailable."},
        HTTPStatus.SERVICE_UNAVAILABLE,
        {"Retry-After": str(RETRY_AFTER_SECONDS)},
    )


def open_request_session(request: Request) -> Iterator[Session]:
    with Session(request.app.state.engine) as session:
        yield session


RequestSession = Annotated[Session, Depends(open_request_session)]
