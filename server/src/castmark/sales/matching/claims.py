"""What a title says about a release, given the casting name that it contains."""

from collections.abc import Sequence
from typing import NamedTuple

from castmark.sales.matching.mentions import Mentions
from castmark.sales.matching.name_index import NameMatch
from castmark.sales.matching.title import Title


class Claims(NamedTuple):
    title: Title
    name_match: NameMatch
    # The words of the title outside the casting name.
    words: set[str]
    release_years: set[int]
    color_words: set[str]
    toy_number_words: set[str]
    words_by_series_phrase: dict[str, Sequence[str]]


def build_claims(mentions: Mentions, match: NameMatch) -> Claims:
    title = mentions.title
    words = title.word_set - match.title_words
    # The "Silver" of "Silver Series" is not a color. ZAMAC is both a series and a color.
    color_words = (title.color_words & words) - (mentions.series_words - {"zamac"})
    return Claims(
        title=title,
        name_match=match,
        words=words,
        release_years=_find_release_years(title, match),
        color_words=color_words,
        toy_number_words=mentions.toy_number_words,
        words_by_series_phrase=mentions.words_by_series_phrase,
    )


def _find_release_years(title: Title, match: NameMatch) -> set[int]:
    """Return the years in `title`, except the model year of the real car."""
    year_words = list(title.year_words)
    for word in (match.title_words | match.missing_words).intersection(year_words):
        year_words.remove(word)
    years = set(map(int, year_words))
    if match.missing_words or match.name.model_year_word:
        return years
    return {year for year in years if year >= match.name.first_year - 1}
