"""A release under comparison with a title."""

from typing import NamedTuple

from castmark.catalog.schemas import Release
from castmark.catalog.text import get_printed_toy_number
from castmark.catalog.types import CHASE_KIND_BY_LINE, ChaseKind
from castmark.sales.matching.colors import Color, parse_color
from castmark.sales.matching.series import Series, parse_series

LAST_REDLINE_YEAR = 1977
# Premium and exclusive packs do not have the multipack line.
PACK_WORDS = frozenset({"pack", "packs", "multipack", "set", "bundle", "teamtransport"})


class Candidate(NamedTuple):
    """A release with its attributes in the form in which titles state them."""

    release: Release
    year: int
    chase_kind: ChaseKind | None
    toy_number_word: str
    collector_number: int | None
    series: Series
    color: Color
    has_rubber_tires: bool
    # The rare car of a premium series, usually numbered 0/5.
    is_premium_chase: bool
    is_pack_car: bool
    is_redline: bool
    # A club, convention or promotional car, as opposed to a store's recolor of a mainline.
    is_collector_car: bool


def build_candidate(release: Release) -> Candidate:
    series = parse_series(release.series or "")
    collector_number = (release.collector_number or "").partition("/")[0]
    is_numbered_zero = series.position is not None and series.position[0] == 0
    return Candidate(
        release=release,
        year=release.year,
        chase_kind=CHASE_KIND_BY_LINE.get(release.line),
        toy_number_word=get_printed_toy_number(release.toy_number or "").lower(),
        collector_number=int(collector_number) if collector_number.isdecimal() else None,
        series=series,
        color=parse_color(release.color or "", release.color_family),
        has_rubber_tires=release.line == "superTreasureHunt" or "RR" in (release.wheel_type or ""),
        is_premium_chase=release.line == "premium" and is_numbered_zero,
        is_pack_car=release.line == "multipack"
        or not PACK_WORDS.isdisjoint(series.words | series.phrases),
        is_redline=release.year <= LAST_REDLINE_YEAR,
        is_collector_car=release.line == "exclusive" and not collector_number,
    )
