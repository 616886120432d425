"""The facts that a listing title states, read without the catalog."""

import re
from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from castmark.catalog.types import ChaseKind
from castmark.sales.matching.colors import find_body_colors
from castmark.sales.matching.words import index_compounds, split_words

YEAR_PATTERN = re.compile(r"19[2-9]\d|20[0-4]\d")

_FRACTION_PATTERN = re.compile(r"\b(\d+)of(\d+)\b")
_NEGATED_CLAIM_PATTERN = re.compile(
    r"\b(?:not|non|no) (?:a |an |the )?(?:sth|th|super|chase)(?: (?:or )?(?:sth|th))*\b"
)
_SHORT_YEAR_PATTERN = re.compile(r" \d\d ([a-z]\w*)")
_HASH_NUMBER_PATTERN = re.compile(r"(?:#|\bno\.) ?(\d{1,4})\b(?! ?/| of )", re.IGNORECASE)


class Title(NamedTuple):
    original_text: str
    # `words`, joined by spaces.
    text: str
    words: list[str]
    word_set: set[str]
    # Each word with the next one. The last word has an empty string.
    word_pairs: list[tuple[str, str]]
    words_by_compound: dict[str, Sequence[str]]
    # The keys of `words_by_compound`.
    compounds: set[str]
    chase_claim: ChaseKind | None
    color_words: set[str]
    year_words: list[str]
    # "'67 Camaro" is {"camaro"}.
    words_after_short_year: set[str]
    # "167/250" is {"167of250": (167, 250)}.
    fraction_by_word: dict[str, tuple[int, int]]
    # "#355" is [355].
    hash_numbers: list[int]


def parse_title(original_text: str) -> Title:
    text = _NEGATED_CLAIM_PATTERN.sub("nonchase", " ".join(split_words(original_text)))
    words = text.split()
    word_pairs = list(pairwise([*words, ""]))
    year_words = list(filter(YEAR_PATTERN.fullmatch, words))
    # "1957 Chevy" also spells the compound of "'57 Chevy".
    words_by_compound = index_compounds(words) | {
        word[2:] + next_word: (word, next_word)
        for word, next_word in word_pairs
        if word in year_words and next_word.isalpha()
    }
    return Title(
        original_text=original_text,
        text=text,
        words=words,
        word_set=set(words),
        word_pairs=word_pairs,
        words_by_compound=words_by_compound,
        compounds=set(words_by_compound),
        chase_claim=_find_chase_claim(words),
        color_words=find_body_colors(word_pairs),
        year_words=year_words,
        words_after_short_year=set(_SHORT_YEAR_PATTERN.findall(f" {text}")),
        fraction_by_word={
            match[0]: (int(match[1]), int(match[2])) for match in _FRACTION_PATTERN.finditer(text)
        },
        hash_numbers=[int(number) for number in _HASH_NUMBER_PATTERN.findall(original_text)],
    )


def _find_chase_claim(words: list[str]) -> ChaseKind | None:
    if "sth" in words:
        return "STH"
    return "TH" if "th" in words else None
