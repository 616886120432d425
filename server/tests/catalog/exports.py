"""Reading of an exported catalog, for tests."""

import sqlite3
from contextlib import closing


def read_exported_tables(output_directory):
    """Return the rows of each table of catalog.sqlite as dictionaries, by table name."""
    with closing(sqlite3.connect(output_directory / "catalog.sqlite")) as connection:
        connection.row_factory = sqlite3.Row
        names = [row["name"] for row in connection.execute("SELECT name FROM sqlite_schema")]
        return {
            name: list(map(dict, connection.execute(f"SELECT * FROM {name}"))) for name in names
        }
