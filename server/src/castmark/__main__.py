"""Entry point of `python -m castmark`."""

from castmark.cli import run_cli

run_cli()
