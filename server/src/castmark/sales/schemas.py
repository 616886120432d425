"""Reply models of the price routes."""

from datetime import date
from decimal import Decimal
from typing import Literal

from castmark.schemas import ApiModel

Condition = Literal["loose", "carded"]


class Sale(ApiModel):
    id: str
    condition: Condition
    sold_at: date
    price: Decimal
    currency: str
    url: str
    clean: bool


class PricesReply(ApiModel):
    sales: list[Sale]


class ReleaseSales(PricesReply):
    release_id: str


class BatchPricesReply(ApiModel):
    """One entry for each requested release that the catalog holds."""

    releases: list[ReleaseSales]
