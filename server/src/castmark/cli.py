"""The `castmark` operator command."""

import json
import sys

import typer
from sqlalchemy.exc import OperationalError

from castmark.database import describe_database_error
from castmark.errors import OperatorError
from castmark.main import create_app

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Operate the Castmark server. DATABASE_URL is the address of its PostgreSQL database."""


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))


def run_cli() -> None:
    try:
        cli()
    except OperatorError as error:
        sys.exit(f"Error: {error}")
    except OperationalError as error:
        sys.exit(
            f"Error: cannot use PostgreSQL at DATABASE_URL ({describe_database_error(error)}). "
            "Start PostgreSQL or correct DATABASE_URL."
        )
