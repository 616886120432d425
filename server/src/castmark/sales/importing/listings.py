"""Validates the rows of a sales file."""

import re
from datetime import date
from decimal import Decimal
from functools import cached_property
from pathlib import Path
from typing import NamedTuple

from pydantic import HttpUrl, TypeAdapter, ValidationError

from castmark.sales.importing.csv_rows import ENCODING, CsvRow, SaleCells, read_csv_rows
from castmark.sales.importing.money import parse_money
from castmark.sales.importing.sale_dates import (
    detect_day_first,
    has_numeric_day_and_month,
    parse_sale_date,
)

MAX_ID_LENGTH = 200

_SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.IGNORECASE)
_INTEGER_PATTERN = re.compile(r"([1-9]\d{0,19})(?:[.,]00?)?")
_BOOLEAN_ADAPTER = TypeAdapter(bool)


class Listing(NamedTuple):
    id: str
    title: str
    price: Decimal
    currency: str
    sold_at: date
    url: str
    marketplace_condition: str
    quantity: int
    is_best_offer: bool


class InvalidRow(NamedTuple):
    id: str
    title: str
    line_number: int
    cause: str


class ListingParser:
    """Parses the rows of the file at `path`, which it rereads if it needs the date order."""

    def __init__(self, path: Path, today: date) -> None:
        self._path = path
        self._today = today

    def parse_row(self, row: CsvRow) -> Listing | InvalidRow:
        if row.cells is None:
            return InvalidRow("", "", row.line_number, "the row has more cells than the header")
        try:
            return self._parse_cells(row.cells)
        except ValueError as error:
            return InvalidRow(row.cells.id, row.cells.title, row.line_number, str(error))

    def _parse_cells(self, cells: SaleCells) -> Listing:
        if not cells.title:
            raise ValueError("title is empty")
        price, currency = parse_money(cells.price, cells.currency)
        return Listing(
            id=_parse_id(cells.id),
            title=cells.title,
            price=price,
            currency=currency,
            sold_at=self._parse_past_date(cells.sold_at),
            url=_parse_https_url(cells.url),
            marketplace_condition=cells.marketplace_condition,
            quantity=_parse_quantity(cells.quantity or "1"),
            is_best_offer=_parse_best_offer(cells.best_offer_accepted or "false"),
        )

    def _parse_past_date(self, text: str) -> date:
        sold_at = parse_sale_date(text, has_numeric_day_and_month(text) and self._is_day_first)
        if sold_at > self._today:
            raise ValueError(f"sold_at {sold_at} is in the future")
        return sold_at

    @cached_property
    def _is_day_first(self) -> bool:
        with self._path.open(encoding=ENCODING, newline="") as file:
            return detect_day_first(read_csv_rows(file))


def _parse_id(text: str) -> str:
    if not 0 < len(text) <= MAX_ID_LENGTH or not text.isprintable():
        raise ValueError(f"id is not 1 to {MAX_ID_LENGTH} printable characters")
    if _SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise ValueError(f"id {text} was rounded by a spreadsheet; format the id column as text")
    # A spreadsheet that read the id as a number can append zero decimals to it.
    integer = _INTEGER_PATTERN.fullmatch(text)
    return integer[1] if integer else text


def _parse_https_url(text: str) -> str:
    try:
        url = HttpUrl(text)
    except ValidationError as error:
        raise ValueError("url is not an https link") from error
    if url.scheme != "https":
        raise ValueError("url is not an https link")
    if url.username or url.password:
        raise ValueError("url contains a user name or a password")
    return str(url)


def _parse_quantity(text: str) -> int:
    match = _INTEGER_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("quantity is not a positive integer")
    return int(match[1])


def _parse_best_offer(text: str) -> bool:
    try:
        return _BOOLEAN_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise ValueError("best_offer_accepted is not true, false, yes, no, 1 or 0") from error
