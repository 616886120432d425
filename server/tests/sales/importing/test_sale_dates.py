from datetime import date

import pytest

from castmark.errors import OperatorError
from castmark.sales.importing.csv_rows import CsvRow, SaleCells
from castmark.sales.importing.sale_dates import detect_day_first, parse_sale_date


def build_rows(*texts):
    return [CsvRow(number, SaleCells(sold_at=text)) for number, text in enumerate(texts, start=2)]


@pytest.mark.parametrize(
    "text",
    [
        "2026-09-18",
        "2026-09-18T23:30:00-07:00",
        "2026/9/18",
        "Sep-18-26",
        "18-Sep-26",
        "Sold  Sep 18, 2026",
        "9/18/2026 1:05 PM",
        "46283",
    ],
)
def test_date_is_parsed(text):
    assert parse_sale_date(text, is_day_first=False) == date(2026, 9, 18)


@pytest.mark.parametrize("text", ["", "Sep 2026", "18-Sep", "2026-02-30", "yesterday", "9" * 30])
def test_incomplete_or_impossible_date_is_invalid(text):
    with pytest.raises(ValueError, match="sold_at is not a date"):
        parse_sale_date(text, is_day_first=False)


@pytest.mark.parametrize(("text", "expected"), [("25/04/2026", True), ("04/25/2026", False)])
def test_one_unambiguous_date_decides_the_order(text, expected):
    assert detect_day_first(build_rows("03/04/2026", text)) is expected


def test_undecided_order_is_an_error_that_names_the_line():
    with pytest.raises(OperatorError, match="'03/04/2026' on line 2 can start with the day or"):
        detect_day_first(build_rows("03/04/2026", "05/06/2026"))


def test_mixed_orders_are_an_error_that_names_both_lines():
    with pytest.raises(OperatorError, match=r"line 2 starts with the day.*line 3 starts with the"):
        detect_day_first(build_rows("25/04/2026", "04/25/2026"))
