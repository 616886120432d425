"""Recognizes the lots that state no count and only name a second car."""

import re

from castmark.sales.matching.mentions import Mentions
from castmark.sales.matching.name_index import NameMatch
from castmark.sales.matching.title import Title
from castmark.sales.matching.vocabulary import (
    DESCRIPTIVE_WORDS,
    GENERIC_WORDS,
    GROUP_BY_MAKE,
    GROUP_BY_MODEL,
    MAKE_WORDS,
    MINOR_WORDS,
)
from castmark.sales.matching.words import split_words

# In "Treasure Hunts '11 '58 Impala", only '58 is a model year.
_MODEL_YEAR_PATTERN = re.compile(r"['’‘](\d\d) (?!hot ?wheels|\W)", re.IGNORECASE)
# "#145 #146" and "1/5, 2/5".
_NUMBER_LIST_PATTERN = re.compile(r"#\d{2,3}[ ,&+]+#\d{2,3}\b(?!/)|\d/(\d+)[ ,&+]+\d+/\1\b")
_LIST_SEPARATOR_PATTERN = re.compile(r",(?!\d{3}\b)| / ")
_DIGIT_PATTERN = re.compile(r"\d")


def has_second_car(mentions: Mentions) -> bool:
    """Return whether the title has a second number, model year, make, model or casting name."""
    if not mentions.name_matches:
        return False
    title = mentions.title
    best_match, *other_matches = mentions.name_matches
    other_words = title.word_set - best_match.title_words - mentions.likely_series_words
    model_words = other_words.difference(DESCRIPTIVE_WORDS, title.year_words)
    return (
        _has_second_number(mentions)
        or _has_second_make(best_match, other_words)
        or _has_second_model(mentions)
        or any(
            _is_second_name(match, mentions)
            for match in other_matches
            if match.name.distinctive_words & model_words
        )
    )


def find_possible_second_names(mentions: Mentions) -> list[NameMatch]:
    """Return the other whole names in the title. One such as "Demon" can also be a keyword."""
    if _has_one_number(mentions):
        return []
    best_match, *other_matches = mentions.name_matches
    used_words = {word for word in best_match.title_words if mentions.title.words.count(word) == 1}
    return [
        match
        for match in other_matches
        if _is_independent_name(match, used_words, mentions.likely_series_words)
        and not _is_synonym(match, best_match)
    ]


def _is_independent_name(match: NameMatch, used_words: set[str], series_words: set[str]) -> bool:
    """Accept "Humvee" and "SF90 Stradale", but not a "Quattro" that lacks its own "Audi"."""
    own_words = match.title_words - used_words
    if not own_words - series_words - DESCRIPTIVE_WORDS - MINOR_WORDS:
        return False
    if not match.missing_words and own_words == match.title_words:
        return True
    return len(own_words) > 1 and match.name.distinctive_words <= own_words


def _has_one_number(mentions: Mentions) -> bool:
    """A lot seldom has the collector number or the toy number of exactly one car."""
    return len(mentions.title.fraction_by_word) == 1 or bool(mentions.toy_number_words)


def _has_second_number(mentions: Mentions) -> bool:
    text = mentions.title.original_text
    release_years = {word[2:] for word in mentions.title.year_words}
    return (
        len(mentions.toy_number_words) > 1
        or len(set(_MODEL_YEAR_PATTERN.findall(text)) - release_years) > 1
        or _NUMBER_LIST_PATTERN.search(text) is not None
    )


def _has_second_make(best_match: NameMatch, other_words: set[str]) -> bool:
    """Allow one make beside a name that has none, as in "Chevy '67 Camaro"."""
    own_makes = best_match.name.make_groups
    makes = own_makes.union(filter(None, map(GROUP_BY_MAKE.get, other_words)))
    return len(makes) > max(len(own_makes), 1)


def _has_second_model(mentions: Mentions) -> bool:
    """Allow one model beside a name that has none, as in "Hot Bird Firebird"."""
    own_models = mentions.name_matches[0].name.model_groups
    models = own_models.union(filter(None, map(GROUP_BY_MODEL.get, mentions.title.words)))
    return len(models) > max(len(own_models), 1) and not _has_one_number(mentions)


def _is_synonym(match: NameMatch, best_match: NameMatch) -> bool:
    """Return whether `match` only renames the model, as "VW Beetle" does after "Käfer Racer"."""
    words = match.title_words - best_match.title_words - MAKE_WORDS
    models = {GROUP_BY_MODEL.get(word) for word in words if len(word) > 1}
    return bool(models) and models <= best_match.name.model_groups


def _is_second_name(match: NameMatch, mentions: Mentions) -> bool:
    """Distinguish another car from search keywords, such as "Quattro" after an Audi."""
    title, best_match = mentions.title, mentions.name_matches[0]
    if any(("and", word) in title.word_pairs for word in match.title_words):
        return True
    is_whole_model = match.missing_words.isdisjoint(match.name.distinctive_words)
    if is_whole_model and _is_other_list_item(match, best_match, title):
        return True
    if _has_one_number(mentions) or _is_synonym(match, best_match):
        return False
    own_makes = best_match.name.make_groups
    has_other_make = own_makes and not match.name.make_groups <= own_makes
    model_words = match.name.main_words - MAKE_WORDS - {match.name.model_year_word}
    if has_other_make and model_words <= title.word_set - best_match.title_words:
        return True
    return _is_separate_complete_name(match, best_match, title)


def _is_other_list_item(match: NameMatch, best_match: NameMatch, title: Title) -> bool:
    """Return whether a comma or a slash separates `match` from `best_match`."""
    items = [set(split_words(text)) for text in _LIST_SEPARATOR_PATTERN.split(title.original_text)]
    return any(match.title_words <= item and not best_match.title_words <= item for item in items)


def _is_separate_complete_name(match: NameMatch, best_match: NameMatch, title: Title) -> bool:
    """Require that the words it shares repeat, unless the codes are alike, as in "R32 R33"."""
    if match.missing_words or len(match.title_words - GENERIC_WORDS) < 2:
        return False
    words, best_words = match.title_words, best_match.title_words
    if _get_code_formats(words - best_words) & _get_code_formats(best_words - words):
        return True
    return all(title.words.count(word) > 1 for word in words & best_words)


def _get_code_formats(words: set[str]) -> set[str]:
    return {_DIGIT_PATTERN.sub("9", word) for word in words if not word.isalpha()}
