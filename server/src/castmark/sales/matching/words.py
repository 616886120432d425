"""Tokenization, applied alike to listing titles, casting names and series names."""

import re
from collections.abc import Sequence

from castmark.catalog.text import normalize_name

MAX_COMPOUND_WORD_COUNT = 4

# Applied before punctuation is removed.
_SYMBOL_REPLACEMENTS = [
    # Emoji and trademark signs, which transliteration would turn into words.
    (re.compile(r"[©®\u2100-\u2bff\U0001f000-\U0001faff]"), " "),
    (re.compile(r"trea[$s]+ure[- ]?hunt\$|\$(?:uper\b|th\b|t[- ]?hunt)|\bt-?h(?:unt)?\$"), " sth "),
    (re.compile(r"trea\$s?ure"), "treasure"),
    # The usual scale, other scales, then fractions such as "03/15" and "3 of 15".
    (re.compile(r"\b1 ?[:/;.-] ?64(?:th)?\b"), " "),
    (re.compile(r"\b1 ?: ?(\d\d)\b|\b1/(\d\d) scale"), r" scale\1\2 "),
    (re.compile(r"(?<![\d/])0*(\d{1,3})(?: ?/ ?| of )0*(\d{1,3})(?![\d/])"), r" \1of\2 "),
    (re.compile(r"×"), "x"),
    # "Treasure Hunt?" is a doubt, whereas "??" is usually a corrupted emoji.
    (re.compile(r"\?(?<=hunt\?|\Wsth\?)(?!\?)"), " maybe "),
    (re.compile(r"2 ?\+ ?2"), "2plus2"),
    (re.compile(r"&amp;|[&+]"), " and "),
    (re.compile(r"\bw/o\b"), " without "),
    (re.compile(r"\bw/"), " with "),
]
# Also matches "T-Hunt" and misspellings such as "tresure hunt".
_TREASURE_HUNT = r"t(?:r[a-z]{3,6}e)? ?hunts?"
_PATTERN_BY_CANONICAL_WORD = {
    "hotwheels": r"hot ?whee?ls?",
    "sth": rf"(?:secret )?super ?(?:secret )?(?:{_TREASURE_HUNT}|th)|sth {_TREASURE_HUNT}|s t h",
    "th": _TREASURE_HUNT,
    "rare": r"super (?:rare|nice|clean|cool|sharp|htf|hard)",
    "supercar": r"super ?cars?",
    "rlc": r"red ?line club|hwc(?: com)?",
    "redline": r"red ?lines?",
    "realriders": r"real ?riders?|rrs?|rubber (?:tires?|tyres?|wheels?)",
    "spectraflame": r"spectra ?flame",
    "mainline": r"main ?liner?s?",
    "multipack": r"multi ?pack",
    "fastfurious": r"fast (?:and |n )?(?:the )?furious|f and f|fnf",
    "chevrolet": r"chevy",
    "volkswagen": r"vw|volkswagon",
    "corvette": r"vette",
    "lamborghini": r"lambo",
    "mercedes": r"mercedes benz",
    "belair": r"bel aire?",
    "sweetsixteen": r"sweet (?:16|sixteen)",
    "toysrus": r"toys ?r ?us",
    "oldsmobile": r"olds",
    "gtr": r"gt r",
    "pickup": r"pick up",
    "woodie": r"woody",
    "first": r"1st",
    "edition": r"editions",
    "exclusive": r"excl|exclusives?",
}
# A leading space is faster to search for than a word boundary.
_PHRASE_PATTERN = re.compile(
    r" (?:{})\b".format(
        "|".join(f"(?P<{word}>{pattern})" for word, pattern in _PATTERN_BY_CANONICAL_WORD.items())
    )
)
# Sellers shorten Skyline chassis codes: BNR34 and BCNR33 become R34 and R33.
_CHASSIS_CODE_PATTERN = re.compile(r"\b(?:bn|bcn|kd)(r3\d)\b")


def split_words(text: str) -> list[str]:
    """Split `text` into canonical words: "T-Hunt VW 03/15" becomes th, volkswagen, 3of15."""
    text = text.lower()
    for pattern, replacement in _SYMBOL_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    text = _PHRASE_PATTERN.sub(lambda match: f" {match.lastgroup}", f" {normalize_name(text)}")
    return _CHASSIS_CODE_PATTERN.sub(r"\1", text).split()


def index_compounds(words: Sequence[str]) -> dict[str, Sequence[str]]:
    """Index each short run of `words` by its concatenation, so that "F 150" equals "F150"."""
    return {
        "".join(run): run
        for length in range(MAX_COMPOUND_WORD_COUNT, 0, -1)
        for run in zip(*[words[offset:] for offset in range(length)], strict=False)
    }
