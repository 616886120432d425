"""Export of the SQLite file that the app bundles."""

import json
import sqlite3
from collections.abc import Iterable
from contextlib import closing
from operator import attrgetter
from pathlib import Path
from tempfile import TemporaryDirectory

from pydantic_core import to_json
from sqlalchemy.orm import Session

from castmark.catalog.repository import load_delta
from castmark.catalog.schemas import CatalogDelta
from castmark.errors import OperatorError
from castmark.schemas import ApiModel

DATABASE_FILE_NAME = "catalog.sqlite"
MANIFEST_FILE_NAME = "catalog.json"

# The app copies the rows into its own indexed tables, by column position. Lists are JSON arrays.
_SCHEMA = """
CREATE TABLE castings (
    id TEXT NOT NULL, name TEXT NOT NULL, first_year INTEGER NOT NULL, aliases TEXT NOT NULL
);
CREATE TABLE releases (
    id TEXT NOT NULL, casting_id TEXT NOT NULL, year INTEGER NOT NULL, toy_number TEXT,
    collector_number TEXT, series TEXT, line TEXT NOT NULL, color TEXT, color_family TEXT NOT NULL,
    wheel_type TEXT, base_codes TEXT NOT NULL, image_url TEXT, is_retired INTEGER NOT NULL
);
CREATE TABLE chase_entries (release_id TEXT NOT NULL, year INTEGER NOT NULL, kind TEXT NOT NULL);
"""


class CatalogManifest(ApiModel):
    version: int
    # Retired releases are exported but not counted.
    release_count: int


def export_catalog(session: Session, output_directory: Path) -> CatalogManifest:
    """Write the database and its manifest to `output_directory`, each of them atomically."""
    catalog = load_delta(session, 0)
    if catalog.version == 0:
        raise OperatorError("the catalog is empty. Run `castmark catalog import` first.")
    release_count = sum(not release.is_retired for release in catalog.releases)
    manifest = CatalogManifest(version=catalog.version, release_count=release_count)
    try:
        _write_files(catalog, manifest, output_directory)
    except (OSError, sqlite3.OperationalError) as error:
        raise OperatorError(f"cannot write to {output_directory}: {error}.") from error
    return manifest


def _write_files(catalog: CatalogDelta, manifest: CatalogManifest, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=output_directory) as staging_directory:
        database_path = Path(staging_directory, DATABASE_FILE_NAME)
        manifest_path = Path(staging_directory, MANIFEST_FILE_NAME)
        _write_database(catalog, database_path)
        manifest_path.write_text(json.dumps(manifest.model_dump(by_alias=True)) + "\n")
        # The manifest moves last, so that it never announces a version that the database lacks.
        database_path.replace(output_directory / DATABASE_FILE_NAME)
        manifest_path.replace(output_directory / MANIFEST_FILE_NAME)


def _write_database(catalog: CatalogDelta, path: Path) -> None:
    active_entries = (entry for entry in catalog.chase_entries if not entry.is_retired)
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript(_SCHEMA)
        _insert_records(connection, "castings", catalog.castings)
        _insert_records(connection, "releases", catalog.releases)
        _insert_records(connection, "chase_entries", active_entries)
        connection.commit()
        connection.execute("VACUUM")


def _insert_records(
    connection: sqlite3.Connection, table_name: str, records: Iterable[ApiModel]
) -> None:
    columns = connection.execute("SELECT name FROM pragma_table_info(?)", [table_name]).fetchall()
    get_values = attrgetter(*(name for (name,) in columns))
    rows = ([_encode_value(value) for value in get_values(record)] for record in records)
    placeholders = ", ".join("?" * len(columns))
    connection.executemany(f"INSERT INTO {table_name} VALUES ({placeholders})", rows)


def _encode_value(value: object) -> object:
    return to_json(value).decode() if isinstance(value, list) else value
