"""Display text for the free-form cells: color and series."""

import re
from functools import lru_cache

from castmark.catalog.normalization.cells import CELL_CACHE_SIZE, clean_text
from castmark.catalog.text import normalize_name

_SPELLING_BY_COLOR_WORD = {
    "burgandy": "burgundy",
    "dk": "dark",
    "flourescent": "fluorescent",
    "fuscia": "fuchsia",
    "grey": "gray",
    "lt": "light",
    "matt": "matte",
    "met": "metallic",
    "metaflake": "metalflake",
    "metalic": "metallic",
    "spectraflame": "Spectraflame",
    "spectrafrost": "Spectrafrost",
    "zamac": "ZAMAC",
}
# Editors use these words interchangeably. An empty synonym marks a word that they often omit.
_SYNONYM_BY_COLOR_WORD = {
    "and": "",
    "enamel": "",
    "flat": "matte",
    "gloss": "",
    "glossy": "",
    "metalflake": "metallic",
    "with": "",
}
_COLOR_WORD_PATTERN = re.compile(r"(\w+)\.?")
_JOINED_WORDS_PATTERN = re.compile(r"(?<=[a-z])(?=Warm|Cold)")
_WITH_PATTERN = re.compile(r"\bw/ ?")
_BROKEN_LINK_PATTERN = re.compile(r"^.*\||\[http\S*|[\[\]{}]")
_SERIES_NUMBER_PATTERN = re.compile(r"#?([0-9]{1,7}) ?/ ?([0-9]{1,3})$")
_UNKNOWN_SERIES_NUMBER_PATTERN = re.compile(r"(?:\?+/[0-9?]+|[0-9]+/\?+|N/A)$")
_SERIES_NOTE_PATTERN = re.compile(r"\b(?:Subset|Series): ([^;\n]+)")
# The rare version of a premium car, which is not a Treasure Hunt.
_CHASE_EDITION_PATTERN = re.compile(
    r"(?:^|[;\n]|Model) *Chase(?i: car| variation| version)? *(?:[;.\n]|Base [Cc]ode|$)"
)
_TEAM_PATTERN = re.compile(r"\b(?:Driver|Team|Team (#)): *([^;\n]{1,30}?) *(?:;|\n|Base [Cc]ode|$)")


@lru_cache(CELL_CACHE_SIZE)
def parse_color(cell: str) -> str | None:
    """Return the color in sentence case: "Met. Dk. Grey" becomes "Metallic dark gray"."""
    text = _JOINED_WORDS_PATTERN.sub(" ", clean_text(cell)).lower()
    text = _WITH_PATTERN.sub("with ", text).replace("->", "to")
    text = _COLOR_WORD_PATTERN.sub(_correct_spelling, text).strip(" .|")
    return text[0].upper() + text[1:] if text and not text.isdigit() else None


def _correct_spelling(match: re.Match[str]) -> str:
    return _SPELLING_BY_COLOR_WORD.get(match[1], match[0])


@lru_cache(CELL_CACHE_SIZE)
def get_color_key(color: str | None) -> str:
    """Return a key that is equal for two wordings of one color, and empty for an unknown color."""
    words = normalize_name(color or "").split()
    return "".join(_SYNONYM_BY_COLOR_WORD.get(word, word) for word in words)


@lru_cache(CELL_CACHE_SIZE)
def parse_series(cell: str, series_number: str) -> str | None:
    """Return the series and the position in it: "HW Modified3/5" becomes "HW Modified 3/5"."""
    text = _UNKNOWN_SERIES_NUMBER_PATTERN.sub("", clean_text(_BROKEN_LINK_PATTERN.sub("", cell)))
    name, position = _split_series_number(text)
    name = name.strip(" /:-")
    if not name or name.lower() == "mainline":
        return None
    return f"{name} {position or _split_series_number(clean_text(series_number))[1]}".strip()


def _split_series_number(text: str) -> tuple[str, str]:
    match = _SERIES_NUMBER_PATTERN.search(text)
    if not match:
        return text, ""
    name, index, total = text[: match.start()], match[1], match[2]
    # The leading digits of an overlong index end the name, as in "Since '681/10".
    if len(index.lstrip("0")) > len(total):
        while len(index) > 1 and (int(index) > int(total) or index.startswith("0")):
            name, index = name + index[0], index[1:]
    return name, f"{int(index)}/{int(total)}"


def parse_series_note(notes: str) -> str | None:
    """Return the series of a table that has no series column, such as a monster truck's."""
    match = _SERIES_NOTE_PATTERN.search(notes)
    return parse_series(match[1], "") if match else None


def parse_edition(notes: str) -> str | None:
    """Return what distinguishes a car within its series: a driver, a team or "Chase"."""
    if _CHASE_EDITION_PATTERN.search(notes):
        return "Chase"
    match = _TEAM_PATTERN.search(notes)
    name = clean_text(match[2]) if match else ""
    return f"{match[1] or ''}{name}" if match and name else None
