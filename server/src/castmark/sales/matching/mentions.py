"""Finds the castings, series and toy numbers of the catalog that a title mentions."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from castmark.catalog.grouping import group_by
from castmark.sales.matching.candidate import Candidate
from castmark.sales.matching.casting_names import CastingName
from castmark.sales.matching.name_index import CastingNameIndex, NameMatch
from castmark.sales.matching.spelling import SpellingIndex
from castmark.sales.matching.title import Title
from castmark.sales.matching.vocabulary import GENERIC_WORDS, MAKE_WORDS, MINOR_WORDS

# A number that more releases share, such as X6999, denotes an assortment.
MAX_TOY_NUMBER_RELEASE_COUNT = 30
MIN_LARGE_SERIES_CASTING_COUNT = 10


class Mentions(NamedTuple):
    title: Title
    # The best match comes first.
    name_matches: list[NameMatch]
    words_by_series_phrase: dict[str, Sequence[str]]
    # The union of the values of `words_by_series_phrase`.
    series_words: set[str]
    # Those of a large series, or of a casting with the best name. "Twin Mill" is also a series.
    likely_series_words: set[str]
    toy_number_words: set[str]


class MentionFinder:
    def __init__(self, names: Sequence[CastingName], candidates: Sequence[Candidate]) -> None:
        all_series = {candidate.series for candidate in candidates}
        self._casting_ids_by_series_phrase: defaultdict[str, set[str]] = defaultdict(set)
        for candidate in candidates:
            for phrase in candidate.series.phrases:
                self._casting_ids_by_series_phrase[phrase].add(candidate.release.casting_id)
        name_words = {word for name in names for word in name.words}
        series_words = {word for series in all_series for word in series.words}
        self._name_index = CastingNameIndex(names, SpellingIndex(names, series_words))
        self._candidates_by_toy_number = {
            word: group
            for word, group in group_by(candidates, lambda item: item.toy_number_word).items()
            # Digits alone can be a year or a count, so they confirm a release but exclude none.
            if not word.isdigit() and word not in name_words
            if len(group) <= MAX_TOY_NUMBER_RELEASE_COUNT
        }

    def find_mentions(self, title: Title) -> Mentions:
        toy_number_words = {word for word in title.words if word in self._candidates_by_toy_number}
        words_by_series_phrase = {
            phrase: title.words_by_compound[phrase]
            for phrase in self._casting_ids_by_series_phrase.keys() & title.compounds
        }
        series_words = set[str]().union(*words_by_series_phrase.values())
        matches = self._name_index.find_matches(title, series_words)
        matches = _rank_matches(matches, title, series_words)
        matches += self._match_numbered_castings(title, toy_number_words, matches)
        likely_series_words = {
            word
            for phrase, words in words_by_series_phrase.items()
            if self._is_likely_series(phrase, matches)
            for word in words
        }
        return Mentions(
            title,
            matches,
            words_by_series_phrase,
            series_words,
            likely_series_words,
            toy_number_words,
        )

    def _is_likely_series(self, phrase: str, matches: list[NameMatch]) -> bool:
        casting_ids = self._casting_ids_by_series_phrase[phrase]
        return len(casting_ids) >= MIN_LARGE_SERIES_CASTING_COUNT or any(
            match.name.casting_id in casting_ids and match.title_words == matches[0].title_words
            for match in matches
        )

    def _match_numbered_castings(
        self, title: Title, toy_number_words: set[str], matches: list[NameMatch]
    ) -> list[NameMatch]:
        """Match the castings of `toy_number_words` that are not yet among `matches`."""
        casting_ids = {
            candidate.release.casting_id
            for word in toy_number_words
            for candidate in self._candidates_by_toy_number[word]
        }
        casting_ids -= {match.name.casting_id for match in matches}
        return [self._name_index.match_casting(id_, title) for id_ in sorted(casting_ids)]


def _rank_matches(
    matches: list[NameMatch], title: Title, series_words: set[str]
) -> list[NameMatch]:
    """Move the match that the title most likely means to the front of `matches`."""
    # A match within a series name, such as "Dream" in "Dream Garage", is the last choice.
    specific_matches = (
        match for match in matches if match.title_words - series_words - GENERIC_WORDS
    )
    best_match = next(specific_matches, None)
    if best_match is None:
        return matches
    best_match = _find_longer_match(best_match, matches, title, series_words) or best_match
    return [best_match, *(match for match in matches if match is not best_match)]


def _find_longer_match(
    best_match: NameMatch, matches: list[NameMatch], title: Title, series_words: set[str]
) -> NameMatch | None:
    """Find the name that "custom" or the next word extends: "'55 Chevy" to "'55 Chevy Gasser"."""
    best_words = best_match.title_words
    next_words = {next_word for word, next_word in title.word_pairs if word in best_words}
    next_words.difference_update(series_words, title.year_words)
    extra_words = ((next_words - MINOR_WORDS) | {"custom"}) - best_words
    model_words = best_words.difference(title.year_words) - MAKE_WORDS
    for match in matches:
        if extra_words & match.title_words and model_words <= match.title_words:
            return match
    return None
