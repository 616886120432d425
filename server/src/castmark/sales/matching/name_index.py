"""Finds the castings whose name or alias a title contains, completely or in part."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence, Set
from itertools import chain
from operator import attrgetter
from typing import NamedTuple

from castmark.catalog.grouping import group_by
from castmark.sales.matching.casting_names import CastingName
from castmark.sales.matching.spelling import SpellingIndex
from castmark.sales.matching.title import Title
from castmark.sales.matching.vocabulary import GENERIC_WORDS

# The share of a name's weight that a title must contain.
MIN_COVERAGE = 0.45
# Added to the score for each two words that are adjacent in both the name and the title.
ADJACENCY_BONUS = 300


class NameMatch(NamedTuple):
    name: CastingName
    title_words: set[str]
    # The main words of the name that the title lacks.
    missing_words: frozenset[str]
    score: int


class CastingNameIndex:
    def __init__(self, names: Sequence[CastingName], spelling_index: SpellingIndex) -> None:
        self._spelling_index = spelling_index
        self._names_by_casting_id = group_by(names, lambda name: name.casting_id)
        names_by_key = defaultdict(list)
        for name in names:
            for key in _select_index_keys(name):
                names_by_key[key].append(name)
        self._names_by_key = dict(names_by_key)

    def find_matches(self, title: Title, series_words: Set[str]) -> list[NameMatch]:
        """Return the best match of each casting that reaches MIN_COVERAGE, best first."""
        variants = self._spelling_index.find_variants(title)
        keys = sorted(self._names_by_key.keys() & title.compounds.union(variants))
        indexed_names = dict.fromkeys(chain.from_iterable(self._names_by_key[key] for key in keys))
        names = _remove_other_model_years(indexed_names, title)
        names = _remove_subsumed_names(names, title.word_set.union(variants), series_words)
        matches = [_match_name(name, title, variants, MIN_COVERAGE) for name in names]
        match_by_casting_id: dict[str, NameMatch] = {}
        for match in sorted(filter(None, matches), key=attrgetter("score"), reverse=True):
            if match.name.casting_id not in match_by_casting_id and _is_plausible(match):
                match_by_casting_id[match.name.casting_id] = match
        return list(match_by_casting_id.values())

    def match_casting(self, casting_id: str, title: Title) -> NameMatch:
        """Return the best match of one casting, however little of its name `title` contains."""
        variants = self._spelling_index.find_variants(title)
        names = self._names_by_casting_id[casting_id]
        matches = [_match_name(name, title, variants, min_coverage=0) for name in names]
        return max(filter(None, matches), key=attrgetter("score"))


def _select_index_keys(name: CastingName) -> Set[str]:
    """Return the heaviest words of `name`, without which no title reaches MIN_COVERAGE."""
    light_words = sorted(sorted(name.main_words), key=name.weight_by_word.__getitem__)
    min_weight = MIN_COVERAGE * name.sum_weights(light_words)
    while light_words and name.sum_weights(light_words) >= min_weight:
        light_words.pop()
    # A name of minor words, such as "'57 Chevy", is found only by its adjacent words.
    return name.distinctive_words.difference(light_words) or name.pair_compounds


def _remove_other_model_years(names: Iterable[CastingName], title: Title) -> list[CastingName]:
    """Remove "'69 Camaro" from the names for a title that has only "'67 Camaro"."""
    short_years = _get_short_years(title.word_set)
    return [
        name
        for name in names
        if name.model_year_word is None
        or name.model_year_word[-2:] in short_years
        or name.words.isdisjoint(title.words_after_short_year)
    ]


def _get_short_years(words: set[str]) -> set[str]:
    return {word[-2:] for word in words if word.isdigit()}


def _remove_subsumed_names(
    names: list[CastingName], words: set[str], series_words: Set[str]
) -> list[CastingName]:
    """Skip the scoring of every other Mustang if `words` has all of "Ford Mustang GTD"."""
    complete_names = [name.distinctive_words & words for name in names if name.main_words <= words]
    longest_name = max(complete_names, key=len, default=frozenset[str]()) - series_words
    short_years = _get_short_years(words)
    return [
        name
        for name in names
        if not name.distinctive_words & words < longest_name
        or (name.model_year_word and name.model_year_word[-2:] in short_years)
    ]


def _match_name(
    name: CastingName, title: Title, variants: Mapping[str, Sequence[str]], min_coverage: float
) -> NameMatch | None:
    title_words = title.word_set & name.words
    name_words = title_words.copy()
    for word in name.words.intersection(variants):
        name_words.add(word)
        title_words.update(variants[word])
    if name.model_year_word and (year_word := _find_model_year(name.model_year_word, name, title)):
        name_words.add(name.model_year_word)
        title_words.add(year_word)
    missing_words = name.main_words - name_words
    weight = name.sum_weights(name_words)
    missing_weight = name.sum_weights(missing_words) if missing_words else 0
    if weight < min_coverage * (weight + missing_weight):
        return None
    bonus = ADJACENCY_BONUS * len(name.pair_compounds & title.compounds)
    return NameMatch(name, title_words, missing_words, weight - missing_weight + bonus)


def _find_model_year(model_year_word: str, name: CastingName, title: Title) -> str | None:
    """Return the word of `title` that spells `model_year_word` and is not the release year."""
    short_year = model_year_word[-2:]
    if short_year in title.word_set:
        return short_year
    for word in title.year_words:
        if word.endswith(short_year) and (
            int(word) < name.first_year - 1
            or word < max(title.year_words)
            or any((word, name_word) in title.word_pairs for name_word in name.words)
        ):
            return word
    return None


def _is_plausible(match: NameMatch) -> bool:
    """Reject a partial match that has only words like "355" and "RS"."""
    if not match.missing_words:
        return True
    return any(len(word) > 2 and not word.isdigit() for word in match.title_words - GENERIC_WORDS)
