"""The snapshot format: the wiki's table cells, not normalized, in rows.csv and castings.csv."""

import csv
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from pathlib import Path
from typing import Final, NamedTuple, TextIO

from castmark.errors import OperatorError

ROWS_FILE_NAME = "rows.csv"
CASTINGS_FILE_NAME = "castings.csv"

# The values of `SnapshotRow.page_kind`.
CASTING_PAGE: Final = "casting"
YEAR_LIST_PAGE: Final = "year_list"

REDIRECT_SEPARATOR = "|"
SECTION_SEPARATOR = " > "


class SnapshotRow(NamedTuple):
    """One table row of a casting page or of a year list. An absent cell is an empty string."""

    page_kind: str
    # The title of the row's own page, or of the page that a year list links to.
    casting_page: str
    # The name that a year list displays, which is usually the one printed on the card.
    listed_name: str = ""
    # The headings above the table, joined by SECTION_SEPARATOR.
    section: str = ""
    year: str = ""
    toy_number: str = ""
    collector_number: str = ""
    series: str = ""
    series_number: str = ""
    color: str = ""
    wheel_type: str = ""
    notes: str = ""
    image_url: str = ""


class SnapshotCasting(NamedTuple):
    """The infobox of one casting page."""

    title: str
    production_years: str = ""
    casting_number: str = ""
    # The titles that redirect to the page, joined by REDIRECT_SEPARATOR.
    redirects: str = ""


class Snapshot(NamedTuple):
    rows: list[SnapshotRow]
    castings: list[SnapshotCasting]


ROW_COLUMNS = SnapshotRow._fields
CASTING_COLUMNS = SnapshotCasting._fields


def read_snapshot(snapshot_directory: Path) -> Snapshot:
    """Read both files of `snapshot_directory`. Raise OperatorError if one is absent or invalid."""
    rows = _read_records(snapshot_directory / ROWS_FILE_NAME, ROW_COLUMNS)
    castings = _read_records(snapshot_directory / CASTINGS_FILE_NAME, CASTING_COLUMNS)
    return Snapshot(
        rows=[SnapshotRow(*cells) for cells in rows],
        castings=[SnapshotCasting(*cells) for cells in castings],
    )


def write_snapshot(snapshot: Snapshot, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    _write_records(output_directory / ROWS_FILE_NAME, ROW_COLUMNS, snapshot.rows)
    _write_records(output_directory / CASTINGS_FILE_NAME, CASTING_COLUMNS, snapshot.castings)


def _read_records(path: Path, columns: Sequence[str]) -> list[list[str]]:
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            return list(_parse_records(file, columns))
    except OSError as error:
        raise OperatorError(
            f"cannot read {path} ({error.strerror}). `castmark catalog download` writes a snapshot."
        ) from error
    except (UnicodeDecodeError, csv.Error) as error:
        raise OperatorError(f"{path} is not a complete UTF-8 CSV file: {error}.") from error


def _parse_records(file: TextIO, columns: Sequence[str]) -> Iterator[list[str]]:
    """Yield the cells of each record in the order of `columns`."""
    delimiter = max(",;\t", key=file.readline().count)
    file.seek(0)
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
    records = (cells for cells in reader if any(map(str.strip, cells)))
    header = ["_".join(name.lower().split()) for name in next(records, [])]
    if missing_columns := [column for column in columns if column not in header]:
        raise csv.Error(
            f"its first row must be the header, but lacks the columns {', '.join(missing_columns)}"
        )
    column_indexes = [header.index(column) for column in columns]
    for cells in records:
        if len(cells) != len(header):
            raise csv.Error(f"line {reader.line_num} has {len(cells)} cells, not {len(header)}")
        yield [unicodedata.normalize("NFC", cells[index].strip()) for index in column_indexes]


def _write_records(path: Path, columns: Sequence[str], records: Iterable[Sequence[str]]) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(columns)
        writer.writerows(records)
