"""Prepare a development database with a catalog and sample sales, then serve the API on it."""

import os
import sys
from datetime import UTC, datetime
from pathlib import Path

import typer
from sample_sales import replace_sample_sales
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from castmark.catalog.export import export_catalog
from castmark.catalog.importer import import_snapshot
from castmark.catalog.models import ReleaseRow
from castmark.catalog.snapshot import CASTING_PAGE, SnapshotCasting, SnapshotRow, read_snapshot
from castmark.cli import serve_api
from castmark.command_support import open_transaction
from castmark.errors import OperatorError
from castmark.provisioning import (
    create_database_if_absent,
    create_temporary_database,
    migrate_database,
)
from castmark.settings import Settings

SEED_DIRECTORY = Path(__file__).parent / "catalog"
SNAPSHOT_DIRECTORY = Path(os.environ.get("CATALOG_SNAPSHOT_DIRECTORY", "../shared/catalog"))
BUILD_DIRECTORY = Path(os.environ.get("BUILD_DIRECTORY", "build"))
API_HOST = os.environ.get("API_HOST", "127.0.0.1")
API_PORT = int(os.environ.get("API_PORT", "8000"))

# A database with more releases than this holds a full catalog, which is imported only once.
MAX_SEED_RELEASE_COUNT = 5000

SAMPLE_ROW = SnapshotRow(
    page_kind=CASTING_PAGE,
    casting_page="Sample Coupe",
    year="2023",
    toy_number="HKG12",
    series="Sample",
    color="Blue",
    wheel_type="5SP",
    notes="Base code(s): S01, S02",
)


def import_catalog(session: Session, snapshot_directory: Path) -> None:
    typer.echo(f"Importing the catalog from {snapshot_directory}.")
    snapshot = read_snapshot(snapshot_directory)
    snapshot.rows.append(SAMPLE_ROW)
    snapshot.castings.append(SnapshotCasting(title=SAMPLE_ROW.casting_page))
    import_snapshot(session, snapshot)
    if snapshot_directory == SEED_DIRECTORY:
        typer.echo("This is the seed catalog. `npm run catalog:import` downloads the full one.")


def seed_and_serve(snapshot_directory: Path) -> None:
    with open_transaction() as session:
        release_count = session.execute(select(func.count(ReleaseRow.id))).scalar_one()
        if release_count <= MAX_SEED_RELEASE_COUNT:
            import_catalog(session, snapshot_directory)
        replace_sample_sales(session, datetime.now(UTC).date())
        export_catalog(session, BUILD_DIRECTORY / "catalog")
    serve_api(API_HOST, API_PORT)


def run_development_server(temporary: bool = False) -> None:
    """Serve DATABASE_URL or, with --temporary, a seed database that is dropped on exit."""
    database_url = Settings().database_url
    try:
        if temporary:
            with create_temporary_database(database_url) as temporary_url:
                os.environ["DATABASE_URL"] = temporary_url
                seed_and_serve(SEED_DIRECTORY)
        else:
            create_database_if_absent(database_url)
            migrate_database(database_url)
            seed_and_serve(SNAPSHOT_DIRECTORY if SNAPSHOT_DIRECTORY.is_dir() else SEED_DIRECTORY)
    except OperatorError as error:
        sys.exit(f"Error: {error}")


if __name__ == "__main__":
    typer.run(run_development_server)
