"""Recognizes the lots that state no count and only name a second car."""

import re

from castmark.sales.matching.mentions import Mentions
from castmark.sales.matching.name_index import NameMatch
from castmark.sales.matching.vocabulary import DESCRIPTIVE_WORDS, GROUP_BY_MAKE

_MODEL_YEAR_PATTERN = re.compile(r"['’‘](\d\d) (?!hot ?wheels)", re.IGNORECASE)


def has_second_car(mentions: Mentions) -> bool:
    """Return whether the title has a second toy number, model year, make or casting name."""
    if not mentions.name_matches:
        return False
    title = mentions.title
    model_years = set(_MODEL_YEAR_PATTERN.findall(title.original_text))
    if len(mentions.toy_number_words) > 1 or len(model_years) > 1:
        return True
    best_match, *other_matches = mentions.name_matches
    other_words = title.word_set - best_match.title_words - mentions.likely_series_words
    own_makes = best_match.name.make_groups
    if len(own_makes.union(filter(None, map(GROUP_BY_MAKE.get, other_words)))) > (
        len(own_makes) or 1
    ):
        return True
    model_words = other_words.difference(DESCRIPTIVE_WORDS, title.year_words)
    return any(
        _is_second_name(match, mentions)
        for match in other_matches
        if match.name.distinctive_words & model_words
    )


def _is_second_name(match: NameMatch, mentions: Mentions) -> bool:
    """Distinguish another car from search keywords, such as "Quattro" after an Audi."""
    title, best_match = mentions.title, mentions.name_matches[0]
    new_words = match.title_words - best_match.title_words
    if any(("and", word) in title.word_pairs for word in match.title_words):
        return True
    # A lot seldom has the collector number or the toy number of exactly one car.
    if len(title.fraction_by_word) == 1 or mentions.toy_number_words:
        return False
    if match.missing_words:
        has_other_make = not match.name.make_groups <= best_match.name.make_groups
        is_whole_model = match.name.distinctive_words <= new_words
        is_listed = "," in title.original_text
        return is_whole_model and (
            is_listed or (has_other_make and bool(best_match.name.make_groups))
        )
    has_model_code = not all(map(str.isalpha, new_words))
    shared_words = match.title_words & best_match.title_words
    return has_model_code or all(title.words.count(word) > 1 for word in shared_words)
