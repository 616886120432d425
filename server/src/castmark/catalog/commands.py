"""The `castmark catalog` commands."""

import typer

catalog_cli = typer.Typer(no_args_is_help=True, help="Download, import and export the catalog.")
