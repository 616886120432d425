from datetime import date
from decimal import Decimal
from itertools import count, islice

from castmark.sales.importing.classification import BATCH_SIZE, classify_rows
from castmark.sales.importing.listings import Listing

PROCESS_COUNT = 2


def build_listing(index):
    return Listing(
        id=str(index),
        title=f"Hot Wheels {2023 + index % 4} '82 Toyota Supra",
        price=Decimal(5),
        currency="USD",
        sold_at=date(2026, 4, 25),
        url="https://example.com/",
        marketplace_condition="New",
        quantity=1,
        is_best_offer=False,
    )


def test_several_processes_give_the_result_of_one(classifier):
    rows = [build_listing(index) for index in range(6 * BATCH_SIZE + 1)]

    results = list(classify_rows(iter(rows), classifier, PROCESS_COUNT))

    assert results == list(classify_rows(iter(rows), classifier, process_count=1))


def test_processes_read_a_bounded_number_of_rows_ahead(classifier):
    indexes = count()
    rows = map(build_listing, islice(indexes, 100 * BATCH_SIZE))

    next(classify_rows(rows, classifier, PROCESS_COUNT))

    assert next(indexes) <= 3 * PROCESS_COUNT * BATCH_SIZE
