"""Parses sale dates as marketplaces and spreadsheets write them."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache

from dateutil import parser

from castmark.errors import OperatorError
from castmark.sales.importing.csv_rows import CsvRow

MONTH_COUNT = 12
SPREADSHEET_EPOCH = date(1899, 12, 30)

_SERIAL_NUMBER_PATTERN = re.compile(r"([3-6]\d{4})(?:[.,]\d+)?")
# Day and month as numbers in either order, followed by the year.
_NUMERIC_DATE_PATTERN = re.compile(r"\D*(\d\d?)[-/. ]+(\d\d?)[-/. ]+\d\d")
# dateutil takes absent fields from its default, so an incomplete date differs between these two.
_DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 3, tzinfo=UTC))


def has_numeric_day_and_month(text: str) -> bool:
    return _NUMERIC_DATE_PATTERN.match(text) is not None


def detect_day_first(rows: Iterable[CsvRow]) -> bool:
    """Return whether the numeric dates of `rows` start with the day. Raise if that is ambiguous."""
    examples: dict[str, str] = {}
    for line_number, cells in rows:
        if cells and (order := _classify_order(cells.sold_at)):
            examples.setdefault(order, f"{cells.sold_at!r} on line {line_number}")
    if "day_first" in examples and "month_first" in examples:
        raise OperatorError(
            f"ambiguous sold_at dates: {examples['day_first']} starts with the day, but "
            f"{examples['month_first']} starts with the month. Write the dates as YYYY-MM-DD."
        )
    if examples.keys() == {"either"}:
        raise OperatorError(
            f"ambiguous sold_at dates: {examples['either']} can start with the day or the month, "
            "and no other date in the file decides. Write the dates as YYYY-MM-DD."
        )
    return "day_first" in examples


def _classify_order(text: str) -> str | None:
    match = _NUMERIC_DATE_PATTERN.match(text)
    if match is None:
        return None
    first, second = int(match[1]), int(match[2])
    if first == second or min(first, second) > MONTH_COUNT:
        return None
    if first > MONTH_COUNT:
        return "day_first"
    return "month_first" if second > MONTH_COUNT else "either"


@lru_cache(maxsize=4096)
def parse_sale_date(text: str, is_day_first: bool) -> date:
    """Return the calendar date that `text` states. Raise ValueError if it states none."""
    if serial_number := _SERIAL_NUMBER_PATTERN.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(serial_number[1]))
    try:
        return datetime.fromisoformat(text).date()
    except ValueError:
        return _parse_free_form_date(text, is_day_first)


def _parse_free_form_date(text: str, is_day_first: bool) -> date:
    text = text.lower().removeprefix("sold")
    try:
        (sale_date,) = {
            parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in _DEFAULT_DATES
        }
    except (ValueError, ArithmeticError) as error:
        raise ValueError("sold_at is not a date with a day, a month and a year") from error
    return sale_date
