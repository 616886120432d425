"""Corrections of the wiki errors that no general rule resolves."""

import csv
from collections import defaultdict
from collections.abc import Iterable, Iterator
from pathlib import Path

from castmark.catalog.snapshot import SnapshotRow

CORRECTIONS_PATH = Path(__file__).with_name("corrections.csv")


def apply_corrections(rows: Iterable[SnapshotRow]) -> Iterator[SnapshotRow]:
    """Yield `rows` with their corrected cells. A correction that matches no row has no effect."""
    cells_by_row_key = _load_corrections()
    for row in rows:
        cells = cells_by_row_key.get((row.page_kind, row.casting_page, row.year, row.toy_number))
        yield row._replace(**cells) if cells else row


def _load_corrections() -> dict[tuple[str, ...], dict[str, str]]:
    cells_by_row_key: dict[tuple[str, ...], dict[str, str]] = defaultdict(dict)
    with CORRECTIONS_PATH.open(encoding="utf-8", newline="") as file:
        for entry in csv.DictReader(file):
            key = (entry["page_kind"], entry["casting_page"], entry["year"], entry["toy_number"])
            cells_by_row_key[key][entry["column"]] = entry["value"]
    return cells_by_row_key
