"""Streams the sale columns of a CSV file. Other columns never leave this module."""

import csv
from collections.abc import Iterable, Iterator
from itertools import islice
from typing import NamedTuple

from castmark.catalog.text import normalize_name
from castmark.errors import OperatorError

ENCODING = "utf-8-sig"
DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50
REQUIRED_COLUMNS = ("id", "title", "price", "sold_at", "url")


class SaleCells(NamedTuple):
    id: str = ""
    title: str = ""
    price: str = ""
    currency: str = ""
    sold_at: str = ""
    url: str = ""
    marketplace_condition: str = ""
    quantity: str = ""
    best_offer_accepted: str = ""


class CsvRow(NamedTuple):
    line_number: int
    # None if the row has more cells than the header, which leaves each cell's column unknown.
    cells: SaleCells | None


class _Header(NamedTuple):
    line_number: int
    delimiter: str
    # The SaleCells field of each cell, or None for an extra column.
    columns: list[str | None]


_COLUMN_BY_KEY = {column.replace("_", ""): column for column in SaleCells._fields}


def read_csv_rows(lines: Iterable[str]) -> Iterator[CsvRow]:
    """Yield the rows after the header, except empty rows and repetitions of the header."""
    line_iterator = iter(lines)
    try:
        header = _find_header(line_iterator)
        yield from _read_data_rows(line_iterator, header)
    except UnicodeDecodeError as error:
        raise OperatorError('the sales file is not UTF-8 text. Save it as "CSV UTF-8".') from error
    except csv.Error as error:
        raise OperatorError(f"the sales file is not valid CSV: {error}.") from error


def _find_header(lines: Iterator[str]) -> _Header:
    fewest_missing_columns = list(REQUIRED_COLUMNS)
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            names = next(csv.reader([line], delimiter=delimiter))
            columns = [_identify_column(name) for name in names]
            missing_columns = [column for column in REQUIRED_COLUMNS if column not in columns]
            if not missing_columns:
                _check_unique_columns(columns)
                return _Header(line_number, delimiter, columns)
            fewest_missing_columns = min(fewest_missing_columns, missing_columns, key=len)
    raise OperatorError(
        f"the sales file has no header row with the columns {', '.join(REQUIRED_COLUMNS)} "
        f"(missing: {', '.join(fewest_missing_columns)})."
    )


def _identify_column(name: str) -> str | None:
    return _COLUMN_BY_KEY.get(normalize_name(name).replace(" ", ""))


def _check_unique_columns(columns: list[str | None]) -> None:
    for column in SaleCells._fields:
        if columns.count(column) > 1:
            raise OperatorError(f"the sales file has several {column} columns. Keep only one.")


def _read_data_rows(lines: Iterator[str], header: _Header) -> Iterator[CsvRow]:
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for values in reader:
            cells = _select_cells(values, header)
            if cells is None or (any(cells) and cells.url.lower() != "url"):
                yield CsvRow(line_number, cells)
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        raise csv.Error(f"check the quotation marks on line {line_number} ({error})") from error


def _select_cells(values: list[str], header: _Header) -> SaleCells | None:
    if any(value.strip() for value in values[len(header.columns) :]):
        return None
    pairs = zip(header.columns, values, strict=False)
    return SaleCells(**{column: value.strip() for column, value in pairs if column})
