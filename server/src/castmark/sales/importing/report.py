"""The CSV report, which states the outcome of each row of a sales file."""

import csv
from typing import TextIO

from castmark.sales.matching.classifier import Classification

COLUMNS = ("id", "title", "release_id", "toy_number", "condition", "clean", "rejection_reason")
FORMULA_PREFIXES = ("=", "+", "-", "@")


class ReportWriter:
    def __init__(self, file: TextIO) -> None:
        # Quoting keeps a title in one cell when a spreadsheet also splits on semicolons or tabs.
        self._writer = csv.writer(file, quoting=csv.QUOTE_ALL)
        csv.writer(file).writerow(COLUMNS)

    def write_row(self, sale_id: str, title: str, classification: Classification) -> None:
        release, condition, rejection_reason = classification
        cells = (
            sale_id,
            title,
            release.id if release else None,
            release.toy_number if release else None,
            condition,
            "false" if rejection_reason else "true",
            rejection_reason,
        )
        self._writer.writerow(_escape_formula(cell or "") for cell in cells)


def _escape_formula(text: str) -> str:
    """Prefix an apostrophe to `text` if a spreadsheet would evaluate it."""
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text
