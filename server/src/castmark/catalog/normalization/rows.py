"""Conversion of one snapshot row into typed values."""

import re
from dataclasses import dataclass

from castmark.catalog.normalization import cells
from castmark.catalog.normalization.descriptions import (
    parse_color,
    parse_edition,
    parse_series,
    parse_series_note,
)
from castmark.catalog.normalization.lines import find_chase_marker, has_store_exclusive_marker
from castmark.catalog.snapshot import CASTING_PAGE, YEAR_LIST_PAGE, SnapshotRow
from castmark.catalog.text import SUPER_SUFFIX
from castmark.catalog.types import ChaseKind

_NAME_SUFFIX_PATTERN = re.compile(r" ?\((?:\w+ color|unreleased)[^)]*\)?", re.IGNORECASE)
_NAMED_PATTERN = re.compile(
    r"Named:? (.+?) ?(?:Base [Cc]ode|(?:Super )?Treasure Hunt|[;\n]|$)",
)
# Notes have no punctuation between sentences, so these words show that a name has run on.
_SENTENCE_PATTERN = re.compile(r'["“,:]| [a-z]|Exclusive|Edition|Variation|Card|New Model')


class UnusableRowError(Exception):
    """A row that cannot become a release. The message is the reason in the import report."""


@dataclass(slots=True, eq=False)
class ParsedRow:
    casting_name: str
    printed_name: str | None
    year: int
    toy_numbers: tuple[str, ...]
    collector_number: str | None
    series: str | None
    edition: str | None
    color: str | None
    wheel_type: str | None
    base_codes: tuple[str, ...]
    image_url: str | None
    # What the row itself claims. Only the marker of a year list makes a chase entry.
    chase_marker: ChaseKind | None
    is_store_exclusive: bool

    @property
    def toy_number(self) -> str | None:
        return self.toy_numbers[0] if self.toy_numbers else None

    @property
    def collector_index(self) -> int | None:
        """The 167 of the collector number "167/250"."""
        return int(self.collector_number.partition("/")[0]) if self.collector_number else None


def parse_row(row: SnapshotRow, casting_name: str) -> ParsedRow:
    """Parse a `row` of the casting `casting_name`, or raise UnusableRowError."""
    if row.page_kind not in (CASTING_PAGE, YEAR_LIST_PAGE):
        raise UnusableRowError("unknown page_kind")
    if not casting_name:
        raise UnusableRowError("no casting")
    year = cells.parse_year(row.year)
    if year is None:
        raise UnusableRowError("no year")
    is_list_row = row.page_kind == YEAR_LIST_PAGE
    # In a year list, the lines after the first are markers such as "New for 2023!".
    series_cell = row.series.strip().partition("\n")[0] if is_list_row else row.series
    toy_numbers = cells.parse_toy_numbers(row.toy_number)
    parsed_row = ParsedRow(
        casting_name=casting_name,
        printed_name=_parse_printed_name(row),
        year=year,
        toy_numbers=toy_numbers,
        collector_number=cells.parse_collector_number(row.collector_number),
        series=parse_series(series_cell, row.series_number) or parse_series_note(row.notes),
        edition=parse_edition(row.notes),
        color=parse_color(row.color),
        wheel_type=cells.parse_wheel_type(row.wheel_type),
        base_codes=cells.parse_base_codes(row.notes),
        image_url=cells.parse_image_url(row.image_url),
        chase_marker=_find_row_marker(row, year, toy_numbers),
        is_store_exclusive=has_store_exclusive_marker(f"{row.section};{row.series};{row.notes}"),
    )
    if not (is_list_row or toy_numbers or parsed_row.series or parsed_row.color):
        raise UnusableRowError("no toy number, series or color")
    return parsed_row


def _find_row_marker(row: SnapshotRow, year: int, toy_numbers: tuple[str, ...]) -> ChaseKind | None:
    if row.page_kind == YEAR_LIST_PAGE:
        return find_chase_marker(row.series, year) or find_chase_marker(row.section, year)
    if toy_numbers and toy_numbers[0].endswith(SUPER_SUFFIX):
        return "STH"
    # The notes of a regular release can mention a Super, so they count only with a Super's paint.
    if "spectraflame" in row.color.lower() and find_chase_marker(row.notes, year) == "STH":
        return "STH"
    return find_chase_marker(row.series, year)


def _parse_printed_name(row: SnapshotRow) -> str | None:
    if row.listed_name:
        return cells.clean_text(_NAME_SUFFIX_PATTERN.sub("", row.listed_name)) or None
    match = _NAMED_PATTERN.search(row.notes)
    if not match or _SENTENCE_PATTERN.search(match[1]):
        return None
    return cells.clean_text(match[1]).rstrip(" ./") or None
