"""Merging of rows into releases."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace

from castmark.catalog.colors import classify_color
from castmark.catalog.drafts import ReleaseDraft
from castmark.catalog.grouping import group_by
from castmark.catalog.normalization.descriptions import get_color_key, parse_color
from castmark.catalog.normalization.lines import classify_series, find_chase_marker
from castmark.catalog.normalization.listings import Listing
from castmark.catalog.normalization.rows import ParsedRow
from castmark.catalog.text import normalize_name
from castmark.catalog.types import LINE_BY_CHASE_KIND, Line

# Before this year a toy number stayed in production, and on the lists, for several years.
FIRST_YEAR_OF_ANNUAL_TOY_NUMBERS = 1995
MAX_WHEEL_VARIATION_COUNT = 3
RUBBER_TIRE_CODE = "RR"
VARIATION_SEPARATOR = " or "


def build_releases(
    page_rows: Sequence[ParsedRow], listings: Sequence[Listing]
) -> list[ReleaseDraft]:
    """Build the releases of `listings` and of the `page_rows` that are linked to none of them."""
    total_by_year = _find_collector_totals(listings)
    listed_releases = [
        _add_collector_total(release, total_by_year.get(release.year))
        for listing in listings
        for release in _build_listed_releases(listing)
    ]
    linked_rows = {row for listing in listings for row in listing.page_rows}
    unlisted_groups = _group_variations(row for row in page_rows if row not in linked_rows)
    unlisted_releases = [_merge_rows(rows, _classify_unlisted(rows)) for rows in unlisted_groups]
    return list(dict.fromkeys(listed_releases + unlisted_releases))


def _build_listed_releases(listing: Listing) -> Iterator[ReleaseDraft]:
    rows = [_apply_listing(row, listing) for row in listing.page_rows] or listing.list_rows
    if chase_kind := listing.first_row.chase_marker:
        # Every color variation of a chase car is that chase car, so they form one release.
        yield _merge_rows(rows, LINE_BY_CHASE_KIND[chase_kind])
    else:
        for group in _group_variations(rows):
            yield _merge_rows(group, _classify_listed(group))


def _apply_listing(row: ParsedRow, listing: Listing) -> ParsedRow:
    """Return `row` with the year and toy number of `listing`, and its unknown values filled in."""
    list_row = listing.first_row
    is_annual_number = min(row.year, list_row.year) >= FIRST_YEAR_OF_ANNUAL_TOY_NUMBERS
    preferred_row = list_row if list_row.chase_marker or is_annual_number else row
    has_chase_series = list_row.chase_marker and find_chase_marker(row.series or "", row.year)
    # With several list rows or colors, it is unknown which of them the list's image shows.
    is_only_color = len(listing.list_rows) == 1 and all(
        other_row.color == row.color for other_row in listing.page_rows
    )
    return replace(
        row,
        year=preferred_row.year,
        toy_numbers=preferred_row.toy_numbers or list_row.toy_numbers or row.toy_numbers,
        collector_number=row.collector_number or list_row.collector_number,
        series=list_row.series if has_chase_series else row.series or list_row.series,
        color=row.color or list_row.color,
        wheel_type=row.wheel_type or list_row.wheel_type,
        image_url=row.image_url or (list_row.image_url if is_only_color else None),
        is_store_exclusive=row.is_store_exclusive
        or all(other_row.is_store_exclusive for other_row in listing.list_rows),
    )


def _group_variations(rows: Iterable[ParsedRow]) -> Iterator[list[ParsedRow]]:
    """Group the rows that differ only in a minor variation, such as wheels, base or card."""
    for product_rows in group_by(rows, _get_product_key).values():
        rows_by_color = group_by(product_rows, lambda row: get_color_key(row.color))
        colorless_rows = rows_by_color.pop("", [])
        first_group, *other_groups = list(rows_by_color.values()) or [[]]
        yield first_group + colorless_rows
        yield from other_groups


def _get_product_key(row: ParsedRow) -> tuple[object, ...]:
    # Promotional cars reuse the toy number of the regular car, with other graphics.
    needs_series = row.toy_number is None or classify_series(row.series) == "exclusive"
    series_key = normalize_name(row.series or "") if needs_series else ""
    # Without a toy number and a color, only the image shows that two rows are different cars.
    image_key = None if row.toy_number or row.color else row.image_url
    is_super = row.chase_marker == "STH"
    return (
        row.casting_name,
        row.year,
        row.toy_number,
        is_super,
        series_key,
        row.edition,
        image_key,
    )


def _classify_listed(rows: Sequence[ParsedRow]) -> Line:
    if all(row.is_store_exclusive for row in rows):
        return "exclusive"
    # A mainline series can share its name with a premium one, but not with a pack or a promotion.
    lines = [classify_series(row.series) or "mainline" for row in rows]
    return "mainline" if "mainline" in lines or "premium" in lines else lines[0]


def _classify_unlisted(rows: Sequence[ParsedRow]) -> Line:
    if line := classify_series(_get_first(row.series for row in rows)):
        return line
    if all(row.is_store_exclusive for row in rows):
        return "exclusive"
    return "premium" if RUBBER_TIRE_CODE in (rows[0].wheel_type or "") else "mainline"


def _merge_rows(rows: Sequence[ParsedRow], line: Line) -> ReleaseDraft:
    first_row = rows[0]
    series = _get_first(row.series for row in rows)
    color = _merge_colors(rows)
    wheel_types = list(dict.fromkeys(row.wheel_type for row in rows if row.wheel_type))
    return ReleaseDraft(
        casting_name=first_row.casting_name,
        year=first_row.year,
        toy_number=first_row.toy_number,
        collector_number=_get_first(row.collector_number for row in rows),
        series=f"{series} ({first_row.edition})" if series and first_row.edition else series,
        line=line,
        color=color,
        color_family=classify_color(color or ""),
        wheel_type=VARIATION_SEPARATOR.join(wheel_types[:MAX_WHEEL_VARIATION_COUNT]) or None,
        base_codes=tuple(sorted({code for row in rows for code in row.base_codes})),
        image_url=_get_first(row.image_url for row in rows),
    )


def _merge_colors(rows: Sequence[ParsedRow]) -> str | None:
    wordings = group_by((row.color for row in rows if row.color), get_color_key).values()
    return parse_color(VARIATION_SEPARATOR.join(colors[0] for colors in wordings))


def _get_first(values: Iterable[str | None]) -> str | None:
    return next(filter(None, values), None)


def _find_collector_totals(listings: Iterable[Listing]) -> dict[int, str]:
    """Return the "250" of "167/250" for each year. It is empty where most cards print no total."""
    counts = Counter(
        (row.year, row.collector_number.partition("/")[2])
        for listing in listings
        for row in listing.page_rows
        if row.collector_number
    )
    # The most frequent total of a year comes last and overwrites the others.
    return dict(year_and_total for year_and_total, _ in reversed(counts.most_common()))


def _add_collector_total(release: ReleaseDraft, total: str | None) -> ReleaseDraft:
    if not total or not release.collector_number or "/" in release.collector_number:
        return release
    return release._replace(collector_number=f"{release.collector_number}/{total}")
