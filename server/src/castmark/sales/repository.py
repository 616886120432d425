"""Sales queries."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import Engine, text

PRICE_WINDOW = timedelta(days=180)

# PostgreSQL renders `schemas.Sale`, which avoids two Python objects for each sale.
_SELECT_SALES_JSON = text("""
    SELECT releases.id, (
        SELECT array_to_json(coalesce(array_agg(sale ORDER BY "soldAt" DESC, id COLLATE "C"), '{}'))
        FROM (
            SELECT id, condition, sold_at AS "soldAt", price::text, currency, url, true AS clean
            FROM sales
            WHERE release_id = releases.id AND sold_at >= :first_date
        ) AS sale
    )::text AS sales_json
    FROM unnest(CAST(:release_ids AS text[])) AS requested (id)
    JOIN releases USING (id)
""")


def load_recent_sales_json(
    engine: Engine, release_ids: Sequence[str], today: date
) -> dict[str, str]:
    """Map each known release id to a JSON array of its sales within PRICE_WINDOW, newest first."""
    parameters = {"release_ids": sorted(set(release_ids)), "first_date": today - PRICE_WINDOW}
    # One statement needs no transaction, and autocommit saves its two round trips.
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        rows = connection.execute(_SELECT_SALES_JSON, parameters)
        return {row.id: row.sales_json for row in rows}
