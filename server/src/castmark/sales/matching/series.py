"""Recognizes series names in titles."""

import re
from collections.abc import Iterator
from functools import lru_cache
from typing import NamedTuple

from castmark.sales.matching.title import YEAR_PATTERN
from castmark.sales.matching.vocabulary import (
    GENERIC_WORDS,
    GROUP_BY_MAKE,
    SERIES_STOP_WORDS,
    parse_words,
)
from castmark.sales.matching.words import MAX_COMPOUND_WORD_COUNT, index_compounds, split_words

MIN_PHRASE_LENGTH = 2
# Each of these names a series wherever it occurs in the series' full name.
KEY_PHRASES = parse_words("""
    boulevard carculture classics colorshifters convention fastfurious membership monsterjam
    monstertrucks mysterymodels nationals neoclassics neonspeeders popculture pullback rededition
    rlc selections
""")
# Series names that titles use as plain descriptions.
_INCIDENTAL_PHRASES = parse_words("""
    bluecard darkblue internationalcard lightblue limitededition longcard musclecar racecar
    shortcard sportscar
""")

_POSITION_PATTERN = re.compile(r"(\d+)/(\d+)")
_SEGMENT_SEPARATOR_PATTERN = re.compile(r"[:()]| [-–/] ")
_HASH_NUMBER_PATTERN = re.compile(r"#(\d+)")


class Series(NamedTuple):
    # The compounds that name the series or a segment of it, such as "carculture".
    phrases: frozenset[str]
    words: frozenset[str]
    # "2/5" is (2, 5).
    position: tuple[int, int] | None
    # "Boulevard #30" is 30.
    hash_number: int | None


@lru_cache(maxsize=32_768)
def parse_series(text: str) -> Series:
    hash_number = _HASH_NUMBER_PATTERN.search(text)
    position = _POSITION_PATTERN.search(text)
    phrases, words = _parse_name(_HASH_NUMBER_PATTERN.sub("", _POSITION_PATTERN.sub("", text)))
    return Series(
        phrases=phrases,
        words=words,
        position=(int(position[1]), int(position[2])) if position else None,
        hash_number=int(hash_number[1]) if hash_number else None,
    )


@lru_cache(maxsize=16_384)
def _parse_name(name: str) -> tuple[frozenset[str], frozenset[str]]:
    """Return the phrases and the words of a series `name`."""
    segments = [split_words(segment) for segment in _SEGMENT_SEPARATOR_PATTERN.split(name)]
    phrases = frozenset(phrase for segment in segments for phrase in _iterate_phrases(segment))
    return phrases - _INCIDENTAL_PHRASES, frozenset[str]().union(*segments)


def _iterate_phrases(segment: list[str]) -> Iterator[str]:
    """Yield the spellings of a series `segment`, with and without its stop words."""
    words = [word for word in segment if not YEAR_PATTERN.fullmatch(word)]
    yield from KEY_PHRASES.intersection(index_compounds(words))
    while words and (words[-1].isdigit() or words[-1] in SERIES_STOP_WORDS):
        words.pop()
    while words and words[0] in SERIES_STOP_WORDS:
        words.pop(0)
    phrase = "".join(words[:MAX_COMPOUND_WORD_COUNT])
    if phrase in GENERIC_WORDS or phrase in GROUP_BY_MAKE:
        yield from (f"hw{phrase}", f"{phrase}series")
    elif len(phrase) >= MIN_PHRASE_LENGTH:
        yield phrase
        yield "".join(word for word in words if word not in SERIES_STOP_WORDS)
