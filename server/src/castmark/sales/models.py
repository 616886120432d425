"""The sales table."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ForeignKey, Index, Numeric, Text
from sqlalchemy.orm import Mapped, mapped_column

from castmark.catalog.models import ReleaseRow
from castmark.database import Base
from castmark.sales.schemas import Condition


class SaleRow(Base):
    """A clean sale. Rejected listings and listing titles are never stored."""

    __tablename__ = "sales"
    __table_args__ = (Index(None, "release_id", "sold_at"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    release_id: Mapped[str] = mapped_column(ForeignKey(ReleaseRow.id))
    condition: Mapped[Condition] = mapped_column(Text)
    sold_at: Mapped[date]
    price: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    currency: Mapped[str]
    url: Mapped[str]
