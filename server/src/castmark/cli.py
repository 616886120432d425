"""The `castmark` operator command."""

import json
import sys

import typer
import uvicorn
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from castmark.catalog.commands import catalog_cli
from castmark.database import describe_database_error
from castmark.errors import OperatorError
from castmark.main import create_app
from castmark.provisioning import migrate_database
from castmark.sales.commands import sales_cli
from castmark.settings import Settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(catalog_cli, name="catalog")
cli.add_typer(sales_cli, name="sales")


@cli.callback()
def describe_cli() -> None:
    """Operate the Castmark server. DATABASE_URL is the address of its PostgreSQL database."""


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API."""
    # The access log is disabled because it records client addresses.
    uvicorn.run(create_app(), host=host, port=port, access_log=False)


@cli.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database to the current schema."""
    migrate_database(Settings().database_url)


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))


def run_cli() -> None:
    try:
        cli()
    except OperatorError as error:
        sys.exit(f"Error: {error}")
    except ValidationError as error:
        if error.title != Settings.__name__:
            raise
        details = error.errors()[0]
        variable_name = str(details["loc"][0]).upper()
        sys.exit(f"Error: {variable_name} is invalid. {details['msg']}.")
    except OperationalError as error:
        sys.exit(
            f"Error: cannot use PostgreSQL at DATABASE_URL ({describe_database_error(error)}). "
            "Start PostgreSQL or correct DATABASE_URL."
        )
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        sys.exit("Error: the database at DATABASE_URL lacks a table. Run `castmark migrate`.")
