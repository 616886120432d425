"""Sales queries."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from castmark.catalog.models import ReleaseRow
from castmark.sales.models import SaleRow
from castmark.sales.schemas import Sale

PRICE_WINDOW = timedelta(days=180)


def load_recent_sales(
    session: Session, release_ids: Sequence[str], today: date
) -> dict[str, list[Sale]]:
    """Load the sales within PRICE_WINDOW, newest first, of each release that the catalog holds."""
    is_recent_sale = (SaleRow.release_id == ReleaseRow.id) & (
        SaleRow.sold_at >= today - PRICE_WINDOW
    )
    statement = (
        select(ReleaseRow.id, SaleRow)
        .outerjoin(SaleRow, is_recent_sale)
        .where(ReleaseRow.id.in_(release_ids))
        .order_by(SaleRow.sold_at.desc(), SaleRow.id)
    )
    sales_by_release: dict[str, list[Sale]] = {}
    for release_id, row in session.execute(statement):
        sales = sales_by_release.setdefault(release_id, [])
        if row is not None:
            sales.append(Sale.model_validate({**vars(row), "clean": True}))
    return sales_by_release
