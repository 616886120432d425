"""Checks that refuse a truncated snapshot."""

from collections import Counter

from castmark.catalog.normalization.cells import parse_year
from castmark.catalog.schemas import CatalogDelta
from castmark.catalog.snapshot import (
    CASTING_PAGE,
    CASTINGS_FILE_NAME,
    ROWS_FILE_NAME,
    YEAR_LIST_PAGE,
    Snapshot,
)
from castmark.errors import OperatorError

MAX_LOSS_FRACTION = 0.02
MAX_CHASE_LIST_LOSS_FRACTION = 0.25
FIRST_CHASE_YEAR = 1995
# Casting pages can announce a few releases of a year before the wiki has that year's list.
MAX_ROW_COUNT_WITHOUT_YEAR_LIST = 100


class TruncatedSnapshotError(OperatorError):
    def __init__(self, symptom: str, remedy: str = "Download it again.") -> None:
        super().__init__(f"the snapshot looks truncated: {symptom}. Nothing was changed. {remedy}")


def check_snapshot_files(snapshot: Snapshot) -> None:
    """Raise TruncatedSnapshotError if pages are absent from `snapshot` or its files disagree."""
    _check_page_kinds(snapshot)
    _check_year_lists(snapshot)
    _check_casting_titles(snapshot)


def _check_page_kinds(snapshot: Snapshot) -> None:
    page_kinds = {row.page_kind for row in snapshot.rows}
    for page_kind in (CASTING_PAGE, YEAR_LIST_PAGE):
        if page_kind not in page_kinds:
            raise TruncatedSnapshotError(f"{ROWS_FILE_NAME} has no row of page_kind {page_kind}")


def _check_year_lists(snapshot: Snapshot) -> None:
    listed_years = {
        parse_year(row.year) for row in snapshot.rows if row.page_kind == YEAR_LIST_PAGE
    }
    row_counts = Counter(year for row in snapshot.rows if (year := parse_year(row.year)))
    for year, row_count in sorted(row_counts.items()):
        requires_list = year >= FIRST_CHASE_YEAR and row_count > MAX_ROW_COUNT_WITHOUT_YEAR_LIST
        if requires_list and year not in listed_years:
            raise TruncatedSnapshotError(
                f"{ROWS_FILE_NAME} has {row_count:,} casting page rows of {year}, "
                "but no list of that year"
            )


def _check_casting_titles(snapshot: Snapshot) -> None:
    titles = {row.casting_page for row in snapshot.rows if row.page_kind == CASTING_PAGE}
    missing_titles = titles - {casting.title for casting in snapshot.castings}
    if len(missing_titles) > MAX_LOSS_FRACTION * len(snapshot.castings):
        raise TruncatedSnapshotError(
            f"{CASTINGS_FILE_NAME} lacks {len(missing_titles):,} of the {len(titles):,} casting "
            f"pages of {ROWS_FILE_NAME}, such as {min(missing_titles)!r}"
        )


def check_retirements(stored: CatalogDelta, changes: CatalogDelta) -> None:
    """Raise TruncatedSnapshotError if `changes` retires more than ordinary wiki edits do."""
    remedy = "Download it again, or pass --allow-mass-retirement if the wiki removed them."
    active_count = sum(not release.is_retired for release in stored.releases)
    retired_count = sum(release.is_retired for release in changes.releases)
    if retired_count > MAX_LOSS_FRACTION * active_count:
        raise TruncatedSnapshotError(
            f"it lacks {retired_count:,} of the {active_count:,} stored releases", remedy
        )
    entry_counts = Counter(entry.year for entry in stored.chase_entries if not entry.is_retired)
    retired_counts = Counter(entry.year for entry in changes.chase_entries if entry.is_retired)
    for year, retired_count in sorted(retired_counts.items()):
        if retired_count > MAX_CHASE_LIST_LOSS_FRACTION * entry_counts[year]:
            raise TruncatedSnapshotError(
                f"it lacks {retired_count} of the {entry_counts[year]} chase entries of {year}",
                remedy,
            )
