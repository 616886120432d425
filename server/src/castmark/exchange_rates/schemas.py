"""Reply model of GET /exchange-rates."""

from datetime import date
from decimal import Decimal

from castmark.schemas import ApiModel


class ExchangeRates(ApiModel):
    """`rates` holds the units of each currency that one euro bought on `published_on`."""

    published_on: date
    rates: dict[str, Decimal]
