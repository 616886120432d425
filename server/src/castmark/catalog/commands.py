"""The `castmark catalog` commands."""

import typer

from castmark.catalog.wiki.command import download_catalog

catalog_cli = typer.Typer(no_args_is_help=True, help="Download, import and export the catalog.")
catalog_cli.command("download")(download_catalog)
