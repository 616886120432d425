"""Evidence of which toy maker a photo shows. Other makers model the same real cars."""

import re
from collections.abc import Iterable, Sequence

from rapidfuzz import fuzz

from castmark.identification.names import create_match_key
from castmark.identification.text_line import TextLine

_OTHER_BRAND_KEYS = [
    create_match_key(name)
    for name in (
        "Matchbox",
        "Majorette",
        "Greenlight",
        "Johnny Lightning",
        "Racing Champions",
        "Adventure Force",
        "Tarmac Works",
        "Kinsmart",
    )
]
# These names are too short, or too close to text on Hot Wheels cards, for approximate matching.
_OTHER_BRAND_PATTERN = re.compile(
    r"\b(?:TOMICA|TOMY|TAKARA|MAISTO|B?BURAGO|SIKU|WELLY|JADA|LESNEY|ERTL|SCHUCO|NOREV|KYOSHO"
    r"|REALTOY|YAT ?MING|MOTOR ?MAX|INNO ?64|MINI ?GT|AUTO ?WORLD|PLAYING MANTIS|MBX"
    r"|M2 ?MACHINES|DINKY|ZYLMEX|TOOTSIETOY|POP RACE)\b"
    # The totals of Matchbox collector numbers.
    r"|\d/(?:102|120|125)\b"
)
# Hot Wheels bases show no scale (1:64) and no Matchbox model number (MB667).
_OTHER_BASE_PATTERN = re.compile(r"(?<!\d)1 ?[:/] ?[4-9]\d\b|\bMB ?\d{3,4}\b")

_LOGO_KEY = create_match_key("Hot Wheels")
_OWN_MARK_KEYS = [_LOGO_KEY, create_match_key("Mattel"), create_match_key("Malaysia")]
_OWN_MARK_PATTERN = re.compile(r"^HW |\d/(?:250|365)\b|\b118\d ?MJ")

OTHER_BRAND_MIN_RATIO = 84
# Matchbox bases name Mattel too, and their embossed logo is often misread (MAYCHBO).
MATCHBOX_BASE_MIN_RATIO = 78
OWN_MARK_MIN_RATIO = 78
LOGO_MIN_RATIO = 70


def shows_other_brand(lines: Iterable[TextLine]) -> bool:
    return any(
        _OTHER_BRAND_PATTERN.search(line.text)
        or _contains_key(line, _OTHER_BRAND_KEYS, OTHER_BRAND_MIN_RATIO)
        for line in lines
    )


def shows_other_brand_base(lines: Sequence[TextLine]) -> bool:
    return shows_other_brand(lines) or any(
        _OTHER_BASE_PATTERN.search(line.text)
        or _contains_key(line, [create_match_key("Matchbox")], MATCHBOX_BASE_MIN_RATIO)
        for line in lines
    )


def shows_hot_wheels_mark(lines: Iterable[TextLine]) -> bool:
    return any(
        _OWN_MARK_PATTERN.search(line.text)
        or _contains_key(line, _OWN_MARK_KEYS, OWN_MARK_MIN_RATIO)
        for line in lines
    )


def is_hot_wheels_logo(line: TextLine) -> bool:
    return fuzz.ratio(_LOGO_KEY, create_match_key(line.text)) >= LOGO_MIN_RATIO


def _contains_key(line: TextLine, keys: Iterable[str], min_ratio: float) -> bool:
    line_key = create_match_key(line.text)
    return any(
        (fuzz.partial_ratio if len(line_key) > len(key) else fuzz.ratio)(key, line_key) >= min_ratio
        for key in keys
    )
