"""The `castmark catalog` commands."""

from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from castmark.catalog.export import DATABASE_FILE_NAME, export_catalog
from castmark.catalog.importer import ImportReport, import_snapshot
from castmark.catalog.snapshot import read_snapshot
from castmark.catalog.wiki.command import download_catalog
from castmark.command_support import open_transaction

catalog_cli = typer.Typer(no_args_is_help=True, help="Download, import and export the catalog.")
catalog_cli.command("download")(download_catalog)


@catalog_cli.command("import")
def run_import(
    snapshot_directory: Annotated[Path, typer.Argument(help="Holds rows.csv and castings.csv.")],
    allow_mass_retirement: Annotated[
        bool,
        typer.Option(
            "--allow-mass-retirement", help="Accept a snapshot that lacks many stored releases."
        ),
    ] = False,
) -> None:
    """Import a wiki snapshot. An import that changes anything creates a catalog version."""
    snapshot = read_snapshot(snapshot_directory)
    with open_transaction() as session:
        report = import_snapshot(
            session,
            snapshot,
            allow_mass_retirement=allow_mass_retirement,
            report_progress=partial(typer.echo, err=True),
        )
    typer.echo(format_import_report(report))


@catalog_cli.command("export")
def run_export(
    output_directory: Annotated[
        Path, typer.Argument(help="Receives catalog.sqlite and catalog.json.")
    ],
) -> None:
    """Write the catalog that the app bundles."""
    with open_transaction() as session:
        manifest = export_catalog(session, output_directory)
    typer.echo(
        f"Wrote version {manifest.version} with {manifest.release_count:,} releases "
        f"to {output_directory / DATABASE_FILE_NAME}."
    )


def format_import_report(report: ImportReport) -> str:
    summary = (
        f"Created catalog version {report.version}: {report.added_release_count:,} releases added, "
        f"{report.updated_release_count:,} updated, {report.retired_release_count:,} retired."
        if report.is_new_version
        else f"Catalog version {report.version} is unchanged."
    )
    return "\n".join(
        [
            summary,
            f"Castings: {report.casting_count:,}",
            f"Releases: {report.release_counts.total():,}",
            *(f"  {line}: {count:,}" for line, count in report.release_counts.most_common()),
            f"Skipped rows: {report.skipped_row_counts.total():,}",
            *(
                f"  {reason}: {count:,}"
                for reason, count in report.skipped_row_counts.most_common()
            ),
        ]
    )
