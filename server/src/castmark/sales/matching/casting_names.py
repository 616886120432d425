"""Parses casting names, and weights their words by how well each identifies a casting."""

import math
import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise

from castmark.catalog.schemas import Casting
from castmark.sales.matching.title import YEAR_PATTERN
from castmark.sales.matching.vocabulary import (
    GENERIC_WORDS,
    GROUP_BY_MAKE,
    GROUP_BY_MODEL,
    MINOR_WORDS,
)
from castmark.sales.matching.words import split_words

# Weights are integers, so that their sum does not depend on the iteration order of a set.
DISTINCTIVE_WORD_SCALE = 100
MINOR_WORD_SCALE = 25

_QUALIFIER_PATTERN = re.compile(r"\(.*?\)")
_CHASSIS_CODE_PATTERN = re.compile(r"[a-z]{1,4}\d+[a-z]?|9\d\d")
_MODEL_YEAR_PATTERN = re.compile(rf"(?:['’‘]|^)(\d\d)\b(?!/)|^({YEAR_PATTERN.pattern})\b")


@dataclass(slots=True, eq=False)
class CastingName:
    """The name of a casting, or one of its aliases."""

    casting_id: str
    first_year: int
    ordered_words: list[str]
    # `ordered_words` without `model_year_word`, which titles spell in two or four digits.
    words: frozenset[str]
    # The words outside parentheses. A qualifier, as in "Nissan Silvia (S15)", is optional.
    main_words: frozenset[str]
    # The main words and chassis codes that are not a make, a model year or a generic word.
    distinctive_words: frozenset[str]
    weight_by_word: dict[str, int]
    # The concatenation of each two adjacent words.
    pair_compounds: frozenset[str]
    # The "82" of "'82 Toyota Supra".
    model_year_word: str | None
    make_groups: frozenset[str]
    model_groups: frozenset[str]

    def sum_weights(self, words: Iterable[str]) -> int:
        return sum(map(self.weight_by_word.__getitem__, words))


def build_casting_names(castings: Sequence[Casting]) -> list[CastingName]:
    """Parse every name and alias, and weight each word by its inverse frequency among them."""
    names = [
        _parse_name(casting, text)
        for casting in castings
        for text in (casting.name, *casting.aliases)
    ]
    name_counts = Counter(word for name in names for word in name.weight_by_word)
    for name in names:
        for word in name.weight_by_word:
            is_minor = len(word) == 1 or word not in name.distinctive_words
            scale = MINOR_WORD_SCALE if is_minor else DISTINCTIVE_WORD_SCALE
            name.weight_by_word[word] = round(scale * math.log1p(len(names) / name_counts[word]))
    return names


def _parse_name(casting: Casting, text: str) -> CastingName:
    main_text = _QUALIFIER_PATTERN.sub(" ", text)
    main_words = [word for word in split_words(main_text) if word != "hotwheels"]
    qualifier_words = [
        word
        for qualifier in _QUALIFIER_PATTERN.findall(text)
        for word in split_words(qualifier)
        if word not in GENERIC_WORDS and not YEAR_PATTERN.fullmatch(word)
    ]
    code_words = list(filter(_CHASSIS_CODE_PATTERN.fullmatch, qualifier_words))
    model_year_word = _find_model_year_word(main_text, main_words)
    words = main_words + qualifier_words
    return CastingName(
        casting_id=casting.id,
        first_year=casting.first_year,
        ordered_words=words,
        words=frozenset(words) - {model_year_word},
        main_words=frozenset(main_words),
        distinctive_words=frozenset(main_words + code_words) - MINOR_WORDS - {model_year_word},
        weight_by_word=dict.fromkeys(words, 0),
        pair_compounds=frozenset(map("".join, pairwise(words))),
        model_year_word=model_year_word,
        make_groups=frozenset(filter(None, map(GROUP_BY_MAKE.get, main_words))),
        model_groups=frozenset(filter(None, map(GROUP_BY_MODEL.get, words))),
    )


def _find_model_year_word(text: str, words: list[str]) -> str | None:
    match = _MODEL_YEAR_PATTERN.search(text)
    word = (match[1] or match[2]) if match else None
    return word if word in words else None
