"""Sales files for tests."""

import csv
import io

CLEAN_ROW = {
    "id": "1001",
    "title": "Hot Wheels 2023 '82 Toyota Supra red",
    "price": "4.50",
    "currency": "USD",
    "sold_at": "2026-04-25",
    "url": "https://example.com/1001",
    "marketplace_condition": "New",
}


def format_sales_csv(*row_overrides, delimiter=","):
    """Return a CSV text with one CLEAN_ROW for each of `row_overrides`."""
    rows = [CLEAN_ROW | overrides for overrides in row_overrides]
    output = io.StringIO()
    writer = csv.DictWriter(output, rows[0], delimiter=delimiter, lineterminator="\n")
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()
