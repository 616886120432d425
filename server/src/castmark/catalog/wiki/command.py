"""The `castmark catalog download` command."""

from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

from castmark.catalog.wiki.download import download_snapshot


def download_catalog(
    output_directory: Annotated[
        Path, typer.Argument(help="The directory for rows.csv and castings.csv.")
    ],
) -> None:
    """Download a snapshot of the wiki at WIKI_API_URL."""
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    with Progress(*columns, console=Console(stderr=True), transient=True) as progress:
        task_id = progress.add_task("Downloading pages", total=None)

        def report_progress(completed_count: int, total_count: int) -> None:
            progress.update(task_id, completed=completed_count, total=total_count)

        snapshot = download_snapshot(output_directory, report_progress=report_progress)
    typer.echo(
        f"Wrote {len(snapshot.rows):,} rows and {len(snapshot.castings):,} castings "
        f"to {output_directory}."
    )
