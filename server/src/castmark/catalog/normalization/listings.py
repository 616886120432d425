"""Linking of year list entries to the casting page rows that describe the same car."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from castmark.catalog.grouping import group_by
from castmark.catalog.normalization.descriptions import get_color_key
from castmark.catalog.normalization.lines import classify_series
from castmark.catalog.normalization.rows import ParsedRow


@dataclass(slots=True)
class Listing:
    """The year list rows of one toy number, and the casting page rows linked to them."""

    list_rows: list[ParsedRow]
    page_rows: list[ParsedRow] = field(default_factory=list)

    @property
    def first_row(self) -> ParsedRow:
        return self.list_rows[0]


def link_listings(list_rows: Iterable[ParsedRow], page_rows: Sequence[ParsedRow]) -> list[Listing]:
    """Group `list_rows` into listings and link each of `page_rows` to at most one of them.

    A listing without page rows is a release that the casting pages lack. A listing that repeats
    the car of another listing is left out.
    """
    listings = [Listing(rows) for rows in group_by(list_rows, _get_listing_key).values()]
    listings.sort(key=lambda listing: listing.first_row.chase_marker is None)
    index = _PageRowIndex(page_rows, listings)
    # Each rule runs on all listings before the next, less certain one.
    for find_candidates in (
        index.find_by_toy_number_or_marker,
        index.find_by_collector_number,
        index.find_in_other_year,
        index.find_in_other_casting,
    ):
        for listing in listings:
            if not listing.page_rows:
                list_row = listing.first_row
                listing.page_rows = index.claim_rows(list_row, find_candidates(list_row))
    return [
        listing
        for listing in listings
        if listing.page_rows or not index.is_repetition(listing.first_row)
    ]


def _get_listing_key(row: ParsedRow) -> tuple[object, ...]:
    if row.chase_marker:
        return (row.year, row.chase_marker, row.toy_number or row.casting_name)
    return (row.year, row.casting_name, row.toy_number or get_color_key(row.color))


class _PageRowIndex:
    """Finds the candidate rows of a list row, and records the rows that are already linked."""

    def __init__(self, page_rows: Sequence[ParsedRow], listings: Sequence[Listing]) -> None:
        self._rows_by_casting_year = group_by(page_rows, lambda row: (row.casting_name, row.year))
        self._rows_by_toy_number: dict[str | None, list[ParsedRow]] = defaultdict(list)
        for row in page_rows:
            for toy_number in dict.fromkeys(row.toy_numbers):
                self._rows_by_toy_number[toy_number].append(row)
        self._listed_supers = {
            (listing.first_row.casting_name, listing.first_row.toy_number)
            for listing in listings
            if listing.first_row.chase_marker == "STH" and listing.first_row.toy_number
        }
        self._claimed_rows: set[ParsedRow] = set()

    def find_by_toy_number_or_marker(self, list_row: ParsedRow) -> list[ParsedRow]:
        """The marker finds a chase row with a wrong toy number, such as its regular version's."""
        rows = self._get_rows_of_year(list_row)
        numbered_rows = [row for row in rows if list_row.toy_number in row.toy_numbers]
        # Other product lines have Treasure Hunts of their own, but no Supers.
        if list_row.chase_marker is None or (list_row.chase_marker == "TH" and numbered_rows):
            return numbered_rows
        marked_rows = [
            row
            for row in rows
            if row.chase_marker == list_row.chase_marker
            and (row.casting_name, row.toy_number) not in self._listed_supers
        ]
        return list(dict.fromkeys(numbered_rows + marked_rows))

    def find_by_collector_number(self, list_row: ParsedRow) -> list[ParsedRow]:
        """Find the rows of one absent or mistyped toy number."""
        # A Super has the collector number of its regular version.
        if list_row.collector_index is None or list_row.chase_marker == "STH":
            return []
        rows = [
            row
            for row in self._get_rows_of_year(list_row)
            if row.collector_index == list_row.collector_index
            and classify_series(row.series) != "exclusive"
            and row not in self._claimed_rows
        ]
        return rows if len({row.toy_number for row in rows}) == 1 else []

    def find_in_other_year(self, list_row: ParsedRow) -> list[ParsedRow]:
        """Find the rows of the nearest year that has the toy number in a mainline series."""
        rows = [
            row
            for row in self._rows_by_toy_number.get(list_row.toy_number, [])
            if row.casting_name == list_row.casting_name and not classify_series(row.series)
        ]
        years = sorted({row.year for row in rows}, key=lambda year: abs(year - list_row.year))
        return [row for row in rows if row.year == years[0]]

    def find_in_other_casting(self, list_row: ParsedRow) -> list[ParsedRow]:
        """Find the rows of a car that the list links to the wrong page, or to none."""
        rows = [
            row
            for row in self._rows_by_toy_number.get(list_row.toy_number, [])
            if row.year == list_row.year and row not in self._claimed_rows
        ]
        return rows if len({row.casting_name for row in rows}) == 1 else []

    def claim_rows(self, list_row: ParsedRow, candidates: list[ParsedRow]) -> list[ParsedRow]:
        """Return the unclaimed `candidates` whose marker agrees with `list_row`, and claim them."""
        rows = [
            row
            for row in candidates
            if row not in self._claimed_rows
            and (row.chase_marker != "STH" or list_row.chase_marker == "STH")
        ]
        marked_colors = {get_color_key(row.color) for row in rows if row.chase_marker}
        if list_row.chase_marker and marked_colors:
            # An unmarked row in another color is a regular car that shares the toy number.
            rows = [row for row in rows if get_color_key(row.color) in {"", *marked_colors}]
        self._claimed_rows.update(rows)
        return rows

    def is_repetition(self, list_row: ParsedRow) -> bool:
        """Tell whether a casting page has the car of an unlinked `list_row`, as with a reissue."""
        if list_row.chase_marker:
            return False
        if list_row.toy_number is None:
            rows = self._get_rows_of_year(list_row)
            return any(not row.chase_marker and not classify_series(row.series) for row in rows)
        return any(
            row.chase_marker != "STH" and row.casting_name == list_row.casting_name
            for row in self._rows_by_toy_number.get(list_row.toy_number, [])
        )

    def _get_rows_of_year(self, list_row: ParsedRow) -> list[ParsedRow]:
        return self._rows_by_casting_year.get((list_row.casting_name, list_row.year), [])
