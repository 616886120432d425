"""The `castmark sales` commands."""

import gc
import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from castmark.command_support import open_transaction
from castmark.errors import OperatorError
from castmark.sales.dates import get_utc_date
from castmark.sales.importing.importer import import_sales
from castmark.sales.importing.report import ReportWriter

MAX_PROCESS_COUNT = 4
# Forking is unsafe on macOS and unavailable on Windows.
PROCESS_COUNT = min(os.cpu_count() or 1, MAX_PROCESS_COUNT) if sys.platform == "linux" else 1
# At the default threshold, the garbage collector rescans the catalog many times while it loads.
GARBAGE_COLLECTION_THRESHOLD = 100_000

sales_cli = typer.Typer(no_args_is_help=True, help="Import completed sales.")


@sales_cli.command("import")
def import_sales_file(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="A CSV file of completed sales.")
    ],
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Store nothing.")] = False,
    report_path: Annotated[
        Path | None,
        typer.Option("--report", dir_okay=False, help="Write each row's outcome to this CSV file."),
    ] = None,
) -> None:
    """Match each sale in FILE to a release, and store the clean ones."""
    if not file.is_file():
        raise OperatorError(f"{file} is not a regular file. Save the sales to a file first.")
    if report_path and report_path.exists() and report_path.samefile(file):
        raise OperatorError(f"--report would overwrite {file}. Choose another path.")
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    with (
        open_transaction() as session,
        _open_report(report_path) if report_path else nullcontext() as report,
        Progress(console=Console(stderr=True)) as progress,
    ):
        summary = import_sales(
            session,
            file,
            get_utc_date(),
            is_dry_run=is_dry_run,
            process_count=PROCESS_COUNT,
            report=report,
            progress=progress,
        )
    typer.echo(summary.format_text())
    if summary.row_counts.keys() == {"invalid_row"}:
        raise OperatorError("every row is invalid. Correct the lines listed above.")


@contextmanager
def _open_report(path: Path) -> Iterator[ReportWriter]:
    try:
        file = path.open("w", encoding="utf-8", newline="")
    except OSError as error:
        raise OperatorError(f"cannot write --report {path} ({error.strerror}).") from error
    with file:
        yield ReportWriter(file)
