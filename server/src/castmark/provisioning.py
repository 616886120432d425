"""Creation, migration and removal of databases on the PostgreSQL server."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, text
from sqlalchemy.exc import DBAPIError

from castmark.database import create_database_engine, describe_database_error, parse_database_url
from castmark.errors import OperatorError

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def migrate_database(database_url: str) -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


def create_database_if_absent(database_url: str) -> None:
    name = parse_database_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new migrated database on the server of `server_url`, then drop it."""
    name = f"castmark_temporary_{uuid4().hex}"
    database_url = (
        parse_database_url(server_url).set(database=name).render_as_string(hide_password=False)
    )
    create_database_if_absent(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Connect to the maintenance database in autocommit mode, which CREATE DATABASE requires."""
    maintenance_url = parse_database_url(database_url).set(database="postgres")
    engine = create_database_engine(maintenance_url.render_as_string(hide_password=False))
    try:
        with engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    except DBAPIError as error:
        raise OperatorError(
            f"cannot create a database through DATABASE_URL ({describe_database_error(error)}). "
            "Start PostgreSQL and set DATABASE_URL to a role that has the CREATEDB privilege."
        ) from error
    finally:
        engine.dispose()
