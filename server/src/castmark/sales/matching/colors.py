"""The color words of titles, and the ones that fit the color of a release."""

from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from castmark.catalog.colors import FAMILY_BY_COLOR_WORD, FAMILY_BY_SHADE_WORD
from castmark.catalog.text import normalize_name
from castmark.catalog.types import ColorFamily
from castmark.sales.matching.vocabulary import COLORED_PART_WORDS, TRIM_COLOR_WORDS

# In a title, "mint" is a condition and "steel" a material.
_FAMILY_BY_WORD = {
    word: family
    for word, family in (FAMILY_BY_COLOR_WORD | FAMILY_BY_SHADE_WORD).items()
    if word not in ("mint", "steel")
}
# The families that sellers and wiki editors confuse with a family.
_SIMILAR_FAMILIES: dict[ColorFamily, frozenset[ColorFamily]] = {
    "blue": frozenset({"teal"}),
    "gold": frozenset({"yellow"}),
    "gray": frozenset({"silver"}),
    "green": frozenset({"teal"}),
    "pink": frozenset({"purple"}),
    "purple": frozenset({"pink"}),
    "silver": frozenset({"gray"}),
    "teal": frozenset({"blue", "green"}),
    "yellow": frozenset({"gold"}),
}


class Color(NamedTuple):
    family: ColorFamily
    words: frozenset[str]
    # The color words that name this color or its family.
    matching_words: frozenset[str]
    similar_words: frozenset[str]
    # The members of `words` that are more specific than a family, such as "olive".
    shade_words: frozenset[str]


def find_body_colors(word_pairs: Sequence[tuple[str, str]]) -> set[str]:
    """Return the color words except those of a part: "red interior" and "with black"."""
    return {
        word
        for word, next_word in word_pairs
        if word in _FAMILY_BY_WORD and (next_word not in COLORED_PART_WORDS or word == "zamac")
        if word not in TRIM_COLOR_WORDS or ("with", word) not in word_pairs
    }


@lru_cache(maxsize=8192)
def parse_color(text: str, family: ColorFamily) -> Color:
    """Parse the body color of a release, which for "Blue with black roof" is only blue."""
    words = frozenset(normalize_name(text).partition(" with ")[0].split())
    families = frozenset({family, *filter(None, map(FAMILY_BY_COLOR_WORD.get, words))})
    return Color(
        family=family,
        words=words,
        matching_words=words | _get_family_words(families),
        similar_words=_get_family_words(_SIMILAR_FAMILIES.get(family, frozenset())),
        shade_words=frozenset(word for word in words if _FAMILY_BY_WORD.get(word, word) != word),
    )


@lru_cache(maxsize=1024)
def _get_family_words(families: frozenset[ColorFamily]) -> frozenset[str]:
    """Return the words of `families` except "zamac", which other silver cars do not match."""
    words = frozenset(word for word, family in _FAMILY_BY_WORD.items() if family in families)
    return words - {"zamac"}
