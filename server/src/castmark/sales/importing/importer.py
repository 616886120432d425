"""Imports a sales file: validates and classifies each row, then stores the clean sales."""

import logging
from collections import Counter, deque
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date
from pathlib import Path

import rich.progress
from sqlalchemy.orm import Session

from castmark.catalog.repository import load_delta
from castmark.errors import OperatorError
from castmark.sales.importing.classification import ClassifiedRow, classify_rows
from castmark.sales.importing.csv_rows import ENCODING, read_csv_rows
from castmark.sales.importing.listings import InvalidRow, Listing, ListingParser
from castmark.sales.importing.report import ReportWriter
from castmark.sales.matching.classifier import Classification, TitleClassifier
from castmark.sales.rejections import RejectionReason
from castmark.sales.storage import MergeCounts, SaleRecord, merge_sales

logger = logging.getLogger(__name__)


@dataclass
class ImportSummary:
    # The key None counts the clean rows.
    row_counts: Counter[RejectionReason | None] = field(default_factory=Counter)
    # None after a dry run.
    merge_counts: MergeCounts | None = None

    def format_text(self) -> str:
        lines = [f"Read {self.row_counts.total():,} rows: {self.row_counts[None]:,} clean."]
        lines += [
            f"  {reason}: {row_count:,}"
            for reason, row_count in self.row_counts.most_common()
            if reason
        ]
        if self.merge_counts is None:
            return "\n".join([*lines, "Dry run: nothing was stored."])
        written_count, deleted_count, repeated_id_count = self.merge_counts
        if repeated_id_count:
            lines.append(f"Rows replaced by a later row with the same id: {repeated_id_count:,}.")
        lines.append(f"Sales added or changed: {written_count:,}. Removed: {deleted_count:,}.")
        return "\n".join(lines)


def import_sales(
    session: Session,
    path: Path,
    today: date,
    *,
    is_dry_run: bool = False,
    process_count: int = 1,
    report: ReportWriter | None = None,
    progress: rich.progress.Progress | None = None,
) -> ImportSummary:
    """Import the CSV file at `path` and log each invalid row. The caller commits."""
    classifier = _load_classifier(session)
    parser = ListingParser(path, today)
    summary = ImportSummary()
    progress = progress or rich.progress.Progress(disable=True)
    with progress.open(path, "rt", encoding=ENCODING, newline="", description="Matching") as file:
        rows = map(parser.parse_row, read_csv_rows(file))
        records = _iterate_records(classify_rows(rows, classifier, process_count), summary, report)
        if is_dry_run:
            deque(records, maxlen=0)
        else:
            summary.merge_counts = merge_sales(session, records)
    return summary


def _load_classifier(session: Session) -> TitleClassifier:
    catalog = load_delta(session, 0)
    if not catalog.releases:
        raise OperatorError("the catalog is empty. Run `castmark catalog import` first.")
    return TitleClassifier(catalog)


def _iterate_records(
    rows: Iterable[ClassifiedRow], summary: ImportSummary, report: ReportWriter | None
) -> Iterator[SaleRecord]:
    """Yield a record for each valid row, and add every row to `summary` and `report`."""
    for row, classification in rows:
        summary.row_counts[classification.rejection_reason] += 1
        if report:
            report.write_row(row.id, row.title, classification)
        if isinstance(row, InvalidRow):
            logger.warning("Skipped line %d: %s.", row.line_number, row.cause)
        else:
            yield _build_record(row, classification)


def _build_record(listing: Listing, classification: Classification) -> SaleRecord:
    release, condition, rejection_reason = classification
    return SaleRecord(
        id=listing.id,
        release_id=release.id if release and not rejection_reason else None,
        condition=condition,
        sold_at=listing.sold_at,
        price=listing.price,
        currency=listing.currency,
        url=listing.url,
    )
