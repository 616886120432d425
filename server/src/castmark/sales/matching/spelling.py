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
        self._name_words = {word for name in names for word in name.words}
        self._known_words = self._name_words | series_words
        self._name_words_by_compound = {
            compound: words
            for name in names
            for compound, words in index_compounds(name.ordered_words).items()
            if len(words) > 1 and not compound.isdigit()
        }
        self._name_words_by_initial: defaultdict[str, list[str]] = defaultdict(list)
        for word in sorted(filter(str.isalpha, self._name_words)):
            self._name_words_by_initial[word[0]].append(word)
        self._get_name_words = lru_cache(maxsize=20_000)(self._find_name_words)

    def find_variants(self, title: Title) -> dict[str, Sequence[str]]:
        """Map name words to the title words that spell them: "f150" to "F 150", for example."""
        variants: dict[str, Sequence[str]] = {
            name_word: (word,) for word in title.words for name_word in self._get_name_words(word)
        }
        for compound in (title.compounds - title.word_set) & self._name_words:
            variants[compound] = title.words_by_compound[compound]
        return {word: words for word, words in variants.items() if word not in title.word_set}

    def _find_name_words(self, word: str) -> Sequence[str]:
        """Split a joined `word` such as "boneshaker", or correct a misspelled one."""
        if word in MINOR_WORDS:
            return ()
        if word in self._name_words_by_compound:
            return self._name_words_by_compound[word]
        if word in self._known_words or len(word) < MIN_ONE_EDIT_WORD_LENGTH or not word.isalpha():
            return ()
        result = process.extractOne(
            word,
            self._name_words_by_initial[word[0]],
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= MIN_TWO_EDIT_WORD_LENGTH else 1,
        )
        return (result[0],) if result else ()
