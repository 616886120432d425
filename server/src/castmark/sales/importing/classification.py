"""Classifies a stream of rows, in this process or in forked ones."""

import multiprocessing
from collections import deque
from collections.abc import Iterator
from concurrent.futures import Future, ProcessPoolExecutor
from itertools import islice

from castmark.sales.importing.listings import InvalidRow, Listing
from castmark.sales.matching.classifier import Classification, TitleClassifier

BATCH_SIZE = 500

Row = Listing | InvalidRow
ClassifiedRow = tuple[Row, Classification]

# Set in each forked process, which shares the parent's index instead of building its own.
_process_classifier: TitleClassifier


def classify_rows(
    rows: Iterator[Row], classifier: TitleClassifier, process_count: int
) -> Iterator[ClassifiedRow]:
    """Yield each of `rows` with its classification, in their order."""
    if process_count > 1:
        return _classify_in_processes(rows, classifier, process_count)
    return ((row, _classify_row(row, classifier)) for row in rows)


def _classify_row(row: Row, classifier: TitleClassifier) -> Classification:
    if isinstance(row, InvalidRow):
        return Classification(None, None, "invalid_row")
    if row.quantity > 1:
        return Classification(None, None, "lot")
    classification = classifier.classify_title(row.title, row.marketplace_condition)
    if row.is_best_offer and classification.rejection_reason is None:
        return classification._replace(rejection_reason="best_offer")
    return classification


def _classify_in_processes(
    rows: Iterator[Row], classifier: TitleClassifier, process_count: int
) -> Iterator[ClassifiedRow]:
    """Keep two batches pending for each process. `Executor.map` would read all of `rows` first."""
    context = multiprocessing.get_context("fork")
    futures: deque[Future[list[ClassifiedRow]]] = deque()
    with ProcessPoolExecutor(process_count, context, _set_classifier, (classifier,)) as executor:
        while batch := list(islice(rows, BATCH_SIZE)):
            futures.append(executor.submit(_classify_batch, batch))
            if len(futures) > 2 * process_count:
                yield from futures.popleft().result()
        for future in futures:
            yield from future.result()


def _set_classifier(classifier: TitleClassifier) -> None:
    global _process_classifier
    _process_classifier = classifier


def _classify_batch(rows: list[Row]) -> list[ClassifiedRow]:
    return [(row, _classify_row(row, _process_classifier)) for row in rows]
