"""Resources shared by the operator commands and the worker tasks."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from castmark.database import create_database_engine
from castmark.settings import Settings


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Open a session on DATABASE_URL that commits on success and rolls back on an exception."""
    engine = create_database_engine(Settings().database_url)
    try:
        with Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()
