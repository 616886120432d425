import io

import pytest

from castmark.errors import OperatorError
from castmark.sales.importing.csv_rows import SaleCells, read_csv_rows
from tests.sales.files import CLEAN_ROW, format_sales_csv

HEADER, ROW = format_sales_csv({}).splitlines(keepends=True)
EQUIVALENT_FILES = {
    "semicolons": format_sales_csv({}, delimiter=";"),
    "tabs": format_sales_csv({}, delimiter="\t"),
    "extra column": format_sales_csv({"buyer": "Ada Example"}),
    "title and padding rows": f"Sold items\n,,,\n{HEADER}\n,,,\n{ROW}",
    "header in another case": HEADER.title().replace("_", " ") + ROW,
    "repeated header": HEADER + ROW + HEADER,
    "spaces around cells": (HEADER + ROW).replace(",", " , "),
}


def read_text(text):
    return list(read_csv_rows(io.StringIO(text)))


@pytest.mark.parametrize("text", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_spreadsheet_variant_reads_like_the_canonical_file(text):
    assert [row.cells for row in read_text(text)] == [SaleCells(**CLEAN_ROW)]


def test_line_numbers_count_the_title_row_and_line_breaks_in_cells():
    text = "Sold items\n" + format_sales_csv({"title": "first\nsecond"}, {})

    assert [row.line_number for row in read_text(text)] == [3, 5]


def test_row_with_shifted_cells_exposes_none_of_them():
    assert read_text(HEADER + ROW.replace(" red", ", red"))[0].cells is None


def test_missing_column_is_named():
    with pytest.raises(OperatorError, match="missing: sold_at"):
        read_text(HEADER.replace("sold_at", "listed_at") + ROW)


def test_repeated_column_is_named():
    with pytest.raises(OperatorError, match="several price columns"):
        read_text(f"Price,{HEADER}")


def test_unclosed_quotation_mark_names_its_line():
    with pytest.raises(OperatorError, match="quotation marks on line 3"):
        read_text(f'{HEADER}{ROW}"{ROW}{ROW}')
