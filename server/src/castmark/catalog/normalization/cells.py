"""Parsers of the cells that hold numbers, codes and URLs. None means unknown."""

import html
import re
from functools import lru_cache

from castmark.catalog.text import BASE_CODE_PATTERN, SUPER_SUFFIX, TOY_NUMBER_PATTERN

IMAGE_WIDTH_PIXELS = 480
# Collector numbers ran on across years until 1999. A higher value is a misplaced toy number.
MAX_COLLECTOR_NUMBER = 1121
# Colors, series and wheel types repeat, so their parsers cache this many distinct cells.
CELL_CACHE_SIZE = 32_768

_PLACEHOLDERS = {"", "-", "?", "??", "???", "n/a", "none", "tba", "tbd", "unknown"}
_ZERO_WIDTH_PATTERN = re.compile("[\x00\u200b-\u200f\u2060\ufeff]")
_YEAR_PATTERN = re.compile(r"\b(?:196[89]|19[7-9][0-9]|20[0-9]{2})\b")
_TOY_NUMBER_PATTERN = re.compile(
    rf"\b[A-Z][0-9]{{4}}{SUPER_SUFFIX}\b|{TOY_NUMBER_PATTERN.pattern}(?![0-9])"
)
# One or more toy numbers without a separator. A token after a hyphen is a packaging suffix.
_TOY_NUMBER_TOKEN_PATTERN = re.compile(rf"(?<![\w-])(?:{_TOY_NUMBER_PATTERN.pattern})+")
_COLLECTOR_NUMBER_PATTERN = re.compile(r"#?([0-9]{1,4})(?: ?/ ?([0-9]{1,3}))?(?![\w-])")
_BASE_CODE_LIST_PATTERN = re.compile(
    r"(?:base|production|date)\scode(.*?)(?:named?\b|series:|$)", re.IGNORECASE | re.DOTALL
)
_TIRE_LETTERING_PATTERN = re.compile(r'["“].*?["”]|(?i:\bBF ?Goodrich|\bGood ?Year|\bHot Wheels)')
# A wheel code has two capital letters ("AeroDisc"), or a letter and a digit ("Y5").
_WHEEL_CODE = r"(?:[A-Z]\w*[A-Z0-9]\w*|[0-9]+[A-Z]\w*|[0-9] Spoke|Skull|Bling)\b"
_WHEEL_CODE_PATTERN = re.compile(rf"\b{_WHEEL_CODE}(?: {_WHEEL_CODE})*")
_IMAGE_PATH_PATTERN = re.compile(
    r"(?:https?:)?//(static\.wikia\.nocookie\.net/hotwheels/images/\w/\w\w/([^/?\s]+))"
)
_PLACEHOLDER_IMAGE_PATTERN = re.compile(r"image_not_available|no_image|ina\.", re.IGNORECASE)


def clean_text(cell: str) -> str:
    """Decode entities and collapse whitespace. A placeholder such as "N/A" becomes empty."""
    text = " ".join(_ZERO_WIDTH_PATTERN.sub("", html.unescape(cell)).split())
    text = text.replace("\N{NON-BREAKING HYPHEN}", "-")
    return "" if text.lower() in _PLACEHOLDERS else text


def parse_year(cell: str) -> int | None:
    """Return the first year of `cell`, which can hold a range or a list."""
    match = _YEAR_PATTERN.search(cell)
    return int(match[0]) if match else None


def parse_toy_numbers(cell: str) -> tuple[str, ...]:
    tokens = _TOY_NUMBER_TOKEN_PATTERN.findall(clean_text(cell).upper())
    return tuple(number for token in tokens for number in _TOY_NUMBER_PATTERN.findall(token))


def parse_collector_number(cell: str) -> str | None:
    match = _COLLECTOR_NUMBER_PATTERN.match(clean_text(cell))
    if not match or int(match[1]) > MAX_COLLECTOR_NUMBER:
        return None
    return f"{match[1]}/{match[2]}" if match[2] else match[1]


def parse_base_codes(notes: str) -> tuple[str, ...]:
    code_lists = _BASE_CODE_LIST_PATTERN.findall(notes)
    return tuple(code for text in code_lists for code in BASE_CODE_PATTERN.findall(text))


@lru_cache(CELL_CACHE_SIZE)
def parse_wheel_type(cell: str) -> str | None:
    """Return the wheel codes without colors: "Red rim OH5 / Black MC3" becomes "OH5 & MC3"."""
    codes = _WHEEL_CODE_PATTERN.findall(_TIRE_LETTERING_PATTERN.sub(" ", clean_text(cell)))
    return " & ".join(dict.fromkeys(codes)) or None


def parse_image_url(cell: str) -> str | None:
    """Return the URL of a small rendition. An image that the wiki does not host is dropped."""
    match = _IMAGE_PATH_PATTERN.match(cell.strip())
    if not match or _PLACEHOLDER_IMAGE_PATTERN.match(match[2]):
        return None
    return f"https://{match[1]}/revision/latest/scale-to-width-down/{IMAGE_WIDTH_PIXELS}"
