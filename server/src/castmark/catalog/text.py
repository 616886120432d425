"""The name normalizer and the patterns of the codes on cards and bases."""

import re

from anyascii import anyascii

# The formats are 9999 until 1993, 99999 until 2003, A9999 until 2013, and AAA99 without vowels
# since. The pattern has no group and no boundary, so that other patterns can embed it.
TOY_NUMBER_PATTERN = re.compile(r"(?:[B-DF-HJ-NP-TV-Z]{3}[0-9]{2}|[A-Z][0-9]{4}|[0-9]{4,5})")

# The wiki numbers a Super of 2007 or 2008 as its Treasure Hunt plus this suffix. The card omits it.
SUPER_SUFFIX = "S"

# A year letter and a week, followed by an optional factory suffix that the match excludes.
BASE_CODE_PATTERN = re.compile(r"(?<![A-Z0-9])[A-HJ-NPR-Z](?:0[1-9]|[1-4][0-9]|5[0-3])(?![0-9])")

_WORD_PATTERN = re.compile(r"[a-z0-9]+")


def normalize_name(name: str) -> str:
    """Reduce `name` to lower-case ASCII words: "’67 Huracán GT-R" becomes "67 huracan gt r"."""
    return " ".join(_WORD_PATTERN.findall(anyascii(name).lower().replace("'", "")))


def get_printed_toy_number(toy_number: str) -> str:
    """Return a stored `toy_number` as the card prints it: "K7612S" becomes "K7612"."""
    return toy_number.removesuffix(SUPER_SUFFIX)
