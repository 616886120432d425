"""Conversion of a snapshot into castings and releases. It needs no database."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from castmark.catalog.drafts import CatalogDraft
from castmark.catalog.normalization.castings import CastingNameResolver, build_castings
from castmark.catalog.normalization.corrections import apply_corrections
from castmark.catalog.normalization.listings import Listing, link_listings
from castmark.catalog.normalization.releases import build_releases
from castmark.catalog.normalization.rows import ParsedRow, UnusableRowError, parse_row
from castmark.catalog.snapshot import CASTING_PAGE, YEAR_LIST_PAGE, Snapshot


def normalize_snapshot(snapshot: Snapshot) -> CatalogDraft:
    resolver = CastingNameResolver(snapshot.castings)
    rows_by_page_kind: dict[str, list[ParsedRow]] = defaultdict(list)
    skipped_row_counts: Counter[str] = Counter()
    for row in apply_corrections(snapshot.rows):
        try:
            parsed_row = parse_row(row, resolver.resolve_title(row.casting_page))
            rows_by_page_kind[row.page_kind].append(parsed_row)
        except UnusableRowError as error:
            skipped_row_counts[str(error)] += 1

    page_rows = rows_by_page_kind[CASTING_PAGE]
    listings = link_listings(rows_by_page_kind[YEAR_LIST_PAGE], page_rows)
    releases = build_releases(page_rows, listings)
    printed_names = _collect_printed_names(page_rows, listings)
    castings = build_castings(releases, snapshot.castings, printed_names)
    return CatalogDraft(castings, releases, skipped_row_counts)


def _collect_printed_names(
    page_rows: Iterable[ParsedRow], listings: Iterable[Listing]
) -> dict[str, set[str]]:
    names_by_casting: dict[str, set[str]] = defaultdict(set)
    for row in page_rows:
        if row.printed_name:
            names_by_casting[row.casting_name].add(row.printed_name)
    for listing in listings:
        owner = (listing.page_rows or listing.list_rows)[0]
        for row in listing.list_rows:
            # A link to another casting by toy number alone can come from a mistyped number.
            is_confirmed = row.collector_index and row.collector_index == owner.collector_index
            if row.printed_name and (row.casting_name == owner.casting_name or is_confirmed):
                names_by_casting[owner.casting_name].add(row.printed_name)
    return names_by_casting
