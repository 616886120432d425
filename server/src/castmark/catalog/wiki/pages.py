"""Conversion of casting pages and year lists to snapshot records."""

import re

import wikitextparser

from castmark.catalog.snapshot import (
    CASTING_PAGE,
    REDIRECT_SEPARATOR,
    ROW_COLUMNS,
    YEAR_LIST_PAGE,
    SnapshotCasting,
    SnapshotRow,
)
from castmark.catalog.wiki.client import WikiPage
from castmark.catalog.wiki.markup import (
    build_image_url,
    find_linked_title,
    normalize_title,
    render_text,
)
from castmark.catalog.wiki.tables import TableRow, iterate_table_rows

INFOBOX_TEMPLATE_NAME = "Casting"

_YEAR_LIST_TITLE = re.compile(r"List of (\d{4}) Hot Wheels")


def find_list_year(page: WikiPage) -> int | None:
    """Return the year of a year list, also of a renamed one, and None for any other `page`."""
    for title in (page.title, *page.redirects):
        if match := _YEAR_LIST_TITLE.fullmatch(title):
            return int(match[1])
    return None


def parse_casting(page: WikiPage) -> SnapshotCasting:
    arguments = _find_infobox_arguments(page.wikitext)
    return SnapshotCasting(
        title=page.title,
        production_years=render_text(arguments.get("years", "")),
        casting_number=render_text(arguments.get("number", "")),
        redirects=REDIRECT_SEPARATOR.join(sorted(page.redirects)),
    )


def parse_casting_rows(page: WikiPage, image_base_url: str) -> list[SnapshotRow]:
    return [
        SnapshotRow(CASTING_PAGE, page.title, **_render_fields(row, image_base_url))
        for row in iterate_table_rows(page.wikitext)
        if _is_release_row(row)
    ]


def parse_year_list_rows(page: WikiPage, year: int, image_base_url: str) -> list[SnapshotRow]:
    rows = []
    for row in iterate_table_rows(page.wikitext):
        name_cell = row.cells.get("name", "")
        if listed_name := render_text(name_cell):
            casting_page = find_linked_title(name_cell)
            fields = _render_fields(row, image_base_url) | {"year": str(year)}
            rows.append(SnapshotRow(YEAR_LIST_PAGE, casting_page, listed_name, **fields))
    return rows


def _find_infobox_arguments(wikitext: str) -> dict[str, str]:
    """Return the arguments of the first infobox. Later ones describe variants of the casting."""
    for template in wikitextparser.parse(wikitext).templates:
        if normalize_title(template.name) == INFOBOX_TEMPLATE_NAME:
            return {argument.name.strip(): argument.value for argument in template.arguments}
    return {}


def _is_release_row(row: TableRow) -> bool:
    # Pages of series and play sets also use the infobox; their rows link to other castings.
    if find_linked_title(row.cells.get("name", "")):
        return False
    is_version_table = "year" in row.cells or "toy_number" in row.cells
    return is_version_table and any(render_text(cell) for cell in row.cells.values())


def _render_fields(row: TableRow, image_base_url: str) -> dict[str, str]:
    """Return the SnapshotRow fields that both page kinds read in the same way."""
    text_fields = {
        column: render_text(cell) for column, cell in row.cells.items() if column in ROW_COLUMNS
    }
    image_url = build_image_url(row.cells.get("image", ""), image_base_url)
    return text_fields | {"section": row.section, "image_url": image_url}
