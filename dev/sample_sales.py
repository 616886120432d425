"""Invented sales for the development database. Their links lead to example.com."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from sqlalchemy import delete, select, tuple_
from sqlalchemy.orm import Session

from castmark.catalog.models import ReleaseRow
from castmark.catalog.types import Line
from castmark.sales.models import SaleRow
from castmark.sales.schemas import Condition
from castmark.sales.storage import SaleRecord, merge_sales

SAMPLE_ID_PREFIX = "sample-"
RECENT_YEAR_COUNT = 4
# Shorter than the 180-day price window, so that no sale expires while the server is running.
SPAN_DAYS = 160

SALE_COUNTS_BY_TOY_NUMBER: dict[str | None, dict[Condition, int]] = {
    "HKG12": {"carded": 2, "loose": 5},
    "HKL08": {"carded": 14, "loose": 7},
    "HKG87": {"carded": 8, "loose": 4},
    "HKG27": {"carded": 11, "loose": 5},
    "DHT14": {"carded": 9, "loose": 4},
    "JJK28": {},
}
CARDED_USD_PRICE_RANGES: dict[Line, tuple[float, float]] = {
    "mainline": (3, 8),
    "treasureHunt": (6, 16),
    "superTreasureHunt": (35, 110),
    "premium": (10, 30),
    "multipack": (4, 9),
    "exclusive": (15, 60),
}
PRICE_FACTORS: dict[Condition, float] = {"carded": 1, "loose": 0.6}
YEARLY_APPRECIATION = 0.03
UNITS_PER_USD = {"USD": 1, "EUR": 0.91, "GBP": 0.76, "CAD": 1.44}
# Every sixth sale of a release and condition has a foreign currency; every tenth is an outlier.
FOREIGN_SALE_INTERVAL = 6
OUTLIER_INTERVAL = 10


def replace_sample_sales(session: Session, today: date) -> None:
    """Replace the sample sales with ones dated before `today`. The caller commits."""
    session.execute(delete(SaleRow).where(SaleRow.id.startswith(SAMPLE_ID_PREFIX)))
    releases = _load_sampled_releases(session, today)
    merge_sales(session, (sale for release in releases for sale in _generate_sales(release, today)))


def _load_sampled_releases(session: Session, today: date) -> Sequence[ReleaseRow]:
    is_chase = ReleaseRow.line.in_(["treasureHunt", "superTreasureHunt"])
    chase_keys = select(ReleaseRow.casting_id, ReleaseRow.year).where(is_chase).correlate(None)
    has_chase_version = tuple_(ReleaseRow.casting_id, ReleaseRow.year).in_(chase_keys)
    is_recent = ReleaseRow.year > today.year - RECENT_YEAR_COUNT
    is_sampled = (
        is_chase
        | ((ReleaseRow.line == "mainline") & (has_chase_version | is_recent))
        | ReleaseRow.toy_number.in_(list(SALE_COUNTS_BY_TOY_NUMBER))
    )
    return session.scalars(select(ReleaseRow).where(is_sampled, ~ReleaseRow.is_retired)).all()


def _generate_sales(release: ReleaseRow, today: date) -> Iterator[SaleRecord]:
    random = Random(release.id)
    appreciation = 1 + YEARLY_APPRECIATION * (today.year - release.year)
    carded_price = random.uniform(*CARDED_USD_PRICE_RANGES[release.line]) * appreciation
    sale_counts: dict[Condition, int] = SALE_COUNTS_BY_TOY_NUMBER.get(
        release.toy_number, {"carded": random.randint(3, 12), "loose": random.randint(1, 6)}
    )
    for condition, sale_count in sale_counts.items():
        typical_price = carded_price * PRICE_FACTORS[condition]
        for ordinal, sold_at in enumerate(_generate_dates(random, sale_count, today), start=1):
            sale_id = f"{SAMPLE_ID_PREFIX}{random.getrandbits(64):016x}"
            price, currency = _generate_price(random, typical_price, ordinal)
            url = f"https://example.com/sales/{sale_id}"
            yield SaleRecord(sale_id, release.id, condition, sold_at, price, currency, url)


def _generate_dates(random: Random, sale_count: int, today: date) -> list[date]:
    """Spread `sale_count` dates almost evenly over the SPAN_DAYS before `today`."""
    interval_days = SPAN_DAYS // max(sale_count - 1, 1)
    offset_days = random.randrange(5)
    return [
        today - timedelta(days=offset_days + index * interval_days + random.randint(1, 4))
        for index in range(sale_count)
    ]


def _generate_price(random: Random, typical_price: float, ordinal: int) -> tuple[Decimal, str]:
    is_foreign = ordinal % FOREIGN_SALE_INTERVAL == 0
    is_outlier = ordinal % OUTLIER_INTERVAL == 0
    currency = random.choice(["EUR", "GBP", "CAD"]) if is_foreign else "USD"
    factor = random.choice([0.45, 2.1]) if is_outlier else random.lognormvariate(0, 0.13)
    return Decimal(f"{typical_price * factor * UNITS_PER_USD[currency]:.2f}"), currency
