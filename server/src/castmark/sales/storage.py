"""Writes a stream of sales to PostgreSQL in constant memory."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy.orm import Session

from castmark.sales.schemas import Condition


class SaleRecord(NamedTuple):
    """A sale to store. A `release_id` of None deletes the stored sale of the same `id`."""

    id: str
    release_id: str | None
    condition: Condition | None
    sold_at: date
    price: Decimal
    currency: str
    url: str


class MergeCounts(NamedTuple):
    written_count: int
    deleted_count: int
    repeated_id_count: int


COLUMNS = ", ".join(SaleRecord._fields)

CREATE_STAGING_TABLE = f"""
    CREATE TEMPORARY TABLE staged_sales AS SELECT {COLUMNS}, 0 AS row_index FROM sales WITH NO DATA
"""
DELETE_REPEATED_IDS = """
    DELETE FROM staged_sales
    USING (
        SELECT id, max(row_index) AS last_row_index
        FROM staged_sales GROUP BY id HAVING count(*) > 1
    ) AS repeated
    WHERE staged_sales.id = repeated.id AND row_index < last_row_index
"""
DELETE_REJECTED_SALES = """
    DELETE FROM sales WHERE id IN (SELECT id FROM staged_sales WHERE release_id IS NULL)
"""
UPSERT_CHANGED_SALES = f"""
    INSERT INTO sales ({COLUMNS})
    SELECT {COLUMNS} FROM staged_sales AS staged
    WHERE release_id IS NOT NULL AND NOT EXISTS (
        SELECT FROM sales
        WHERE {" AND ".join(f"sales.{name} = staged.{name}" for name in SaleRecord._fields)}
    )
    ON CONFLICT (id) DO UPDATE
    SET {", ".join(f"{name} = excluded.{name}" for name in SaleRecord._fields)}
"""


def merge_sales(session: Session, records: Iterable[SaleRecord]) -> MergeCounts:
    """Apply `records` to the sales table. The last record of an id wins; equal rows stay as is."""
    connection = session.connection()
    connection.exec_driver_sql(CREATE_STAGING_TABLE)
    with connection.connection.cursor().copy("COPY staged_sales FROM STDIN") as copy:
        for row_index, record in enumerate(records):
            copy.write_row((*record, row_index))
    connection.exec_driver_sql("ANALYZE staged_sales")
    # Serializes concurrent imports, which could otherwise deadlock. Readers are not blocked.
    connection.exec_driver_sql("LOCK TABLE sales IN SHARE ROW EXCLUSIVE MODE")
    counts = MergeCounts(
        repeated_id_count=connection.exec_driver_sql(DELETE_REPEATED_IDS).rowcount,
        deleted_count=connection.exec_driver_sql(DELETE_REJECTED_SALES).rowcount,
        written_count=connection.exec_driver_sql(UPSERT_CHANGED_SALES).rowcount,
    )
    connection.exec_driver_sql("DROP TABLE staged_sales")
    return counts
