"""Classification of color text into color families."""

import re
from itertools import product

from castmark.catalog.text import normalize_name
from castmark.catalog.types import ColorFamily

_COLOR_SEPARATOR_PATTERN = re.compile(r"[&/,:]|\b(?:and|or|over|with)\b", re.IGNORECASE)

_COLOR_WORDS_BY_FAMILY: dict[ColorFamily, str] = {
    "red": "red maroon burgundy burgandy crimson oxblood rosso",
    "orange": "orange arancio",
    "yellow": "yellow giallo",
    "gold": "gold oro",
    "green": "green verde",
    "teal": "teal turquoise aqua aquamarine cyan",
    "blue": "blue blu",
    "purple": "purple violet viola",
    "pink": "pink magenta fuchsia fuscia",
    "brown": "brown tan",
    "black": "black nero",
    "gray": "gray grey grigio",
    "silver": "silver argento zamac",
    "white": "white bianco",
}

# A shade decides only without a color word: "Lime" is green, but "Lime Yellow" is yellow.
_SHADE_WORDS_BY_FAMILY: dict[ColorFamily, str] = {
    "red": "ruby cherry wine brick garnet scarlet",
    "orange": "papaya peach pumpkin amber tangerine",
    "yellow": "lemon mustard goldenrod",
    "gold": "golden champagne brass",
    "green": "olive lime antifreeze freeze mint seafoam emerald chartreuse sage jade evergreen",
    "blue": "navy azure indigo cerulean cobalt sapphire ultramarine",
    "purple": "plum lavender lilac amethyst",
    "pink": "rose salmon watermelon",
    "brown": "copper bronze beige khaki sand rust beer rootbeer mahogany",
    "black": "ebony",
    "gray": "gunmetal charcoal anthracite graphite slate pewter primer shadowchrome",
    "silver": "chrome unpainted steel zinc nickel",
    "white": "cream ivory",
}


def _index_words(words_by_family: dict[ColorFamily, str]) -> dict[str, ColorFamily]:
    return {word: family for family, words in words_by_family.items() for word in words.split()}


FAMILY_BY_COLOR_WORD = _index_words(_COLOR_WORDS_BY_FAMILY)
FAMILY_BY_SHADE_WORD = _index_words(_SHADE_WORDS_BY_FAMILY)


def classify_color(color: str) -> ColorFamily:
    """Return the family of the first color that `color` names, or "other"."""
    for part in _COLOR_SEPARATOR_PATTERN.split(color):
        words = normalize_name(part).split()
        for family_by_word, word in product((FAMILY_BY_COLOR_WORD, FAMILY_BY_SHADE_WORD), words):
            if word in family_by_word:
                return family_by_word[word]
    return "other"
