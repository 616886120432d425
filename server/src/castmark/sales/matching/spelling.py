"""Finds the words of casting names that a title spells differently."""

from collections import defaultdict
from collections.abc import Sequence, Set
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from castmark.sales.matching.casting_names import CastingName
from castmark.sales.matching.title import Title
from castmark.sales.matching.vocabulary import MINOR_WORDS
from castmark.sales.matching.words import index_compounds

MIN_ONE_EDIT_WORD_LENGTH = 6
MIN_TWO_EDIT_WORD_LENGTH = 10


class SpellingIndex:
    def __init__(self, names: Sequence[CastingName], series_words: Set[str]) -> None:
        name_words = {word for name in names for word in name.words}
        self._known_words = name_words | series_words | MINOR_WORDS
        self._name_words_by_compound: defaultdict[str, set[str]] = defaultdict(set)
        for name in names:
            for compound, words in index_compounds(name.ordered_words).items():
                if compound not in MINOR_WORDS and not compound.isdigit():
                    self._name_words_by_compound[compound].update(words)
        self._name_words_by_initial: defaultdict[str, list[str]] = defaultdict(list)
        for word in sorted(filter(str.isalpha, name_words)):
            self._name_words_by_initial[word[0]].append(word)
        self._get_correction = lru_cache(maxsize=10_000)(self._find_correction)

    def find_variants(self, title: Title) -> dict[str, Sequence[str]]:
        """Map name words to the title words that misspell, join or split them."""
        variants: dict[str, Sequence[str]] = {
            correction: (word,)
            for word in title.words
            if word not in self._known_words and (correction := self._get_correction(word))
        }
        for compound in sorted(self._name_words_by_compound.keys() & title.compounds):
            for word in self._name_words_by_compound[compound] - title.word_set:
                variants[word] = title.words_by_compound[compound]
        return variants

    def _find_correction(self, word: str) -> str | None:
        if len(word) < MIN_ONE_EDIT_WORD_LENGTH or not word.isalpha():
            return None
        result = process.extractOne(
            word,
            self._name_words_by_initial[word[0]],
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= MIN_TWO_EDIT_WORD_LENGTH else 1,
        )
        return result[0] if result else None
