"""Recognizes a count that has no unit, as in "Ferrari F40 - 4"."""

import re

from castmark.sales.matching.candidate import Candidate
from castmark.sales.matching.mentions import Mentions
from castmark.sales.matching.title import Title
from castmark.sales.matching.vocabulary import parse_words

# A digit after one of these words is an ordinal or a part of a name, not a count.
NUMBER_PREFIX_WORDS = parse_words("""
    age ages bin box case fast fastfurious formula furious gen group horizon mach mark mix mk model
    no number phase series stage story type vol wave zamac
""")
# A digit before one of these words does not count cars. Packs have a rule of their own.
NUMBER_SUFFIX_WORDS = parse_words("""
    car day days door dot dr fast furious inch lug pack pk sp speed spoke spokes tone wheel window
    years
""")

# Not the digits of "2.7", "B-4", "#6" and "3+".
_SEPARATE_DIGIT_PATTERN = re.compile(r"[ (\[*]-?([2-9])(?![^ )\]*,!])")


def has_unexplained_digit(mentions: Mentions, candidate: Candidate) -> bool:
    """Return whether a digit belongs to no casting name, series name or adjacent word."""
    title = mentions.title
    digits = title.word_set.intersection(_SEPARATE_DIGIT_PATTERN.findall(title.original_text))
    digits.difference_update(mentions.name_matches[0].title_words, candidate.series.words)
    return any(not _is_labelled_number(digit, title) for digit in digits)


def _is_labelled_number(number_word: str, title: Title) -> bool:
    return any(
        (word in NUMBER_PREFIX_WORDS and next_word == number_word)
        or (word == number_word and next_word in NUMBER_SUFFIX_WORDS)
        for word, next_word in title.word_pairs
    )
