"""Extraction of a page's tables, with columns identified by their headers."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

import wikitextparser

from castmark.catalog.snapshot import SECTION_SEPARATOR
from castmark.catalog.wiki.markup import normalize_title, render_text

# Each pattern matches a whole header, reduced to its lower-case letters and `#`.
_HEADER_PATTERNS = {
    "name": re.compile(r"(model|casting|car|vehicle)(name)?|name"),
    "year": re.compile(r"years?"),
    "toy_number": re.compile(r"(toy|cast)(#|no|number)s?"),
    "collector_number": re.compile(r"(coll?|collector)(#|no|number)"),
    "series": re.compile(r"series"),
    "series_number": re.compile(r"series(#|no|number)"),
    "color": re.compile(r"(body)?colou?r"),
    "wheel_type": re.compile(r"wheels?(types?)?"),
    "notes": re.compile(r"note.*"),
    "image": re.compile(r"(photo|image).*"),
}
_ROW_TEMPLATE_CELL_COUNT = 5


class TableRow(NamedTuple):
    section: str
    # The wikitext of each recognized column, by its key in _HEADER_PATTERNS.
    cells: dict[str, str]


def iterate_table_rows(wikitext: str) -> Iterator[TableRow]:
    """Yield the data rows of every table. A `rowspan` cell is repeated in each of its rows."""
    headings: dict[int, str] = {}
    page = wikitextparser.parse(_expand_row_templates(wikitext))
    for section in page.get_sections(include_subsections=False):
        headings = {level: text for level, text in headings.items() if level < section.level}
        if section.title:
            headings[section.level] = render_text(section.title)
        for table in section.tables:
            for cells in _iterate_cells(table.data()):
                yield TableRow(SECTION_SEPARATOR.join(headings.values()), cells)


def _expand_row_templates(wikitext: str) -> str:
    """Replace each template like `{{List00Green|toy|collector|name|series|1/4|}}` with its row."""
    page = wikitextparser.parse(wikitext)
    for template in reversed(page.templates):
        cells = [argument.value for argument in template.arguments[:_ROW_TEMPLATE_CELL_COUNT]]
        is_list_template = normalize_title(template.name).startswith("List")
        if is_list_template and len(cells) == _ROW_TEMPLATE_CELL_COUNT:
            template.string = "\n|-" + "".join(f"\n| {cell}" for cell in cells)
    return page.string


def _iterate_cells(rows: Sequence[Sequence[str | None]]) -> Iterator[dict[str, str]]:
    column_indexes: dict[str, int] = {}
    for row in rows:
        # A title or separator row is one cell that spans the table.
        if len(set(row) - {None}) < 2:
            continue
        if column_indexes:
            yield {column: row[index] or "" for column, index in column_indexes.items()}
        else:
            column_indexes = _find_column_indexes(row)


def _find_column_indexes(header_row: Sequence[str | None]) -> dict[str, int]:
    column_indexes: dict[str, int] = {}
    for index, cell in enumerate(header_row):
        header = re.sub(r"[^a-z#]", "", render_text(cell or "").lower())
        for column, pattern in _HEADER_PATTERNS.items():
            if pattern.fullmatch(header):
                column_indexes.setdefault(column, index)
    return column_indexes
