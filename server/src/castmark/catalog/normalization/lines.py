"""Chase markers and the product line that a series belongs to."""

import re
from functools import lru_cache

from castmark.catalog.normalization.cells import CELL_CACHE_SIZE
from castmark.catalog.text import normalize_name
from castmark.catalog.types import ChaseKind, Line

FIRST_SUPER_YEAR = 2007

# "Trea$ure Hunt$" is a Super. "Trea$ure Hunt", the spelling of 1995, is not.
_SUPER_PATTERN = re.compile(r"[s$]uper\s+trea[s$]+ure\s+hunt|ure\s+hunt\$", re.IGNORECASE)
_TREASURE_HUNT_PATTERN = re.compile(r"trea[s$]+ure\s+hunt|\bt-hunt", re.IGNORECASE)


def _compile_phrases(phrases: str) -> re.Pattern[str]:
    """Compile comma-separated patterns that match whole words of a normalized name."""
    return re.compile(rf"\b(?:{'|'.join(phrase.strip() for phrase in phrases.split(','))})\b")


_EXCLUSIVE_PATTERN = _compile_phrases(
    """exclusives?, promo\\w*, rlc, red ?line club, hwc, collectors club,
    convention, nationals, comic con, sdcc, toy fair, custom (?:car )?show, mail in, mail away,
    collector edition, mattel creations, elite 64, employee, mea, dream halloween, charity,
    mcdonalds, happy meal, cereal, general mills, fao schwarz, jc whitney, service merchandise,
    m d toys, bonus car, legends tour, nft, virtual garage, target, walmart, kmart, kroger,
    toys r us"""
)
_PREMIUM_PATTERN = _compile_phrases(
    """(?<!leo hot wheels )premium, car culture, pop culture, boulevard, team transport,
    (?:replica|retro|hot wheels) entertainment, (?:hot wheels|larrys|waynes|phils) garage,
    ^100 (?!years), ^(?:hot wheels |hw |cool |modern )?classics, since 68, collectibles, showcase,
    nostalgia, nostalgic brands, vintage racing, hot wheels (?:delivery|heritage|id), hall of fame,
    (?:slick|sweet) rides, dragstrip demons, auto affinity, ferrari racer, ^legends$"""
)
_MULTIPACK_PATTERN = _compile_phrases(
    """(?<!attack )[0-9]*(?:packs?|paks?|pk), (?:gift|play|track)?sets?,
    advent calendar, [0-9]+ car, demolition doubles"""
)
# The first match decides: "Multipack Exclusive" is a multipack, "Car Culture 2-Pack" is premium.
_LINE_RULES: list[tuple[Line, re.Pattern[str]]] = [
    ("multipack", _compile_phrases("multipacks?, pack exclusives?")),
    ("exclusive", _EXCLUSIVE_PATTERN),
    ("premium", _PREMIUM_PATTERN),
    ("multipack", _MULTIPACK_PATTERN),
]
# "Also released on Target exclusive snowflake card" describes a card, not an exclusive car.
_STORE_EXCLUSIVE_PATTERN = re.compile(
    r"(?<!on )(?<!on a )(?:k-?mart|wal-?mart|target|kroger|walgreens|gamestop|best buy|zamac"
    r"|toys.{1,3}r.{1,3}us|dollar general|dollar tree|family dollar)\s+exclusive(?![\w ]* card)",
    re.IGNORECASE,
)


def find_chase_marker(text: str, year: int) -> ChaseKind | None:
    if year >= FIRST_SUPER_YEAR and _SUPER_PATTERN.search(text):
        return "STH"
    return "TH" if _TREASURE_HUNT_PATTERN.search(text) else None


def has_store_exclusive_marker(text: str) -> bool:
    return "exclusive" in text.lower() and bool(_STORE_EXCLUSIVE_PATTERN.search(text))


@lru_cache(CELL_CACHE_SIZE)
def classify_series(series: str | None) -> Line | None:
    """Return the line that the name of `series` implies, if any."""
    # The earlier part decides: "Pop Culture: General Mills" is premium and not a cereal promotion.
    for part in (series or "").split(": "):
        for line, pattern in _LINE_RULES:
            if pattern.search(normalize_name(part)):
                return line
    return None
