"""What a card's text and color say about a release, apart from its casting name."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from rapidfuzz.distance import Indel, Levenshtein

from castmark.catalog.schemas import Release
from castmark.catalog.types import ColorFamily
from castmark.identification import codes
from castmark.identification.brands import shows_hot_wheels_mark, shows_other_brand
from castmark.identification.names import (
    NameIndex,
    NameMatch,
    is_boilerplate,
    list_phrases,
    list_series_keys,
)
from castmark.identification.text_line import TextLine

COLLECTOR_NUMBER_SCORE = 12
# International cards print another total than the catalog's: 003/172 for 003/196.
COLLECTOR_NUMBER_WITHOUT_TOTAL_SCORE = 6
SIMILAR_TOY_NUMBER_SCORE = 4
SERIES_NAME_SCORE = 3
SERIES_POSITION_SCORE = 2.5
YEAR_SCORE = 1.5
PREMIUM_SCORE = 2
COLOR_SCORE = 1.4

# A front has few lines of this length, and a back has paragraphs of them.
MIN_PROSE_LINE_LENGTH = 20
MIN_BACK_PROSE_LENGTH = 150
# A smaller total is that of a series, not of a year's collector numbers.
MIN_COLLECTOR_TOTAL = 50
LAST_YEAR_WITHOUT_TOTAL = 2010
# No card up to that year prints one of these.
MODERN_TOTALS = {"244", "247", "250", "365"}
FIRST_YEAR_WITH_CAR_ABOVE_NAME = 2013
# Shorter series names are makes (Porsche, Honda), which also appear on the cars.
MIN_SERIES_KEY_LENGTH = 8
MIN_SERIES_SIMILARITY = 0.8

_PREMIUM_PATTERN = re.compile(r"PREMIU|REAL ?RIDERS|METAL ?/ ?METAL")


@dataclass(frozen=True)
class CardEvidence:
    name_by_casting_id: Mapping[str, NameMatch]
    toy_numbers: Sequence[codes.ToyNumberReading]
    fractions: set[tuple[int, int]]
    bare_numbers: set[int]
    years: set[int]
    phrase_keys: set[str]
    is_back: bool
    is_premium: bool
    has_hot_wheels_mark: bool
    has_other_brand: bool


def collect_card_evidence(names: NameIndex, lines: Sequence[TextLine]) -> CardEvidence:
    texts = [line.text for line in lines]
    phrases = list(list_phrases(lines))
    prose_length = sum(len(text) for text in set(texts) if len(text) >= MIN_PROSE_LINE_LENGTH)
    return CardEvidence(
        name_by_casting_id=names.match_phrases(phrases),
        toy_numbers=list(codes.find_toy_numbers(lines)),
        fractions={fraction for text in texts for fraction in codes.find_fractions(text)},
        bare_numbers={number for text in texts for number in codes.find_bare_numbers(text)},
        years={year for text in texts for year in codes.find_years(text)},
        phrase_keys={phrase.key for phrase in phrases if not is_boilerplate(phrase.key)},
        is_back=prose_length >= MIN_BACK_PROSE_LENGTH,
        is_premium=any(_PREMIUM_PATTERN.search(text) for text in texts),
        has_hot_wheels_mark=shows_hot_wheels_mark(lines),
        has_other_brand=shows_other_brand(lines),
    )


def score_release(
    release: Release, evidence: CardEvidence, color_weights: Mapping[ColorFamily, float]
) -> float:
    is_color_sampled = release.year >= FIRST_YEAR_WITH_CAR_ABOVE_NAME
    return (
        score_collector_number(release, evidence)
        + SIMILAR_TOY_NUMBER_SCORE * _has_similar_toy_number(release, evidence)
        + SERIES_NAME_SCORE * measure_series_similarity(release, evidence)
        + SERIES_POSITION_SCORE * _has_series_position(release, evidence)
        + YEAR_SCORE * (release.year in evidence.years)
        + PREMIUM_SCORE * (evidence.is_premium and release.line == "premium")
        + COLOR_SCORE * is_color_sampled * color_weights.get(release.color_family, 0)
    )


def score_collector_number(release: Release, evidence: CardEvidence) -> float:
    number_text, _, total_text = (release.collector_number or "").partition("/")
    if not number_text.isdecimal():
        return 0
    totals = {
        str(total)
        for number, total in evidence.fractions
        if number == int(number_text) and total >= MIN_COLLECTOR_TOTAL
    }
    if total_text in totals:
        return COLLECTOR_NUMBER_SCORE
    is_read = bool(totals - MODERN_TOTALS) or int(number_text) in evidence.bare_numbers
    if is_read and release.year <= LAST_YEAR_WITHOUT_TOTAL:
        return COLLECTOR_NUMBER_WITHOUT_TOTAL_SCORE
    return 0


def measure_series_similarity(release: Release, evidence: CardEvidence) -> float:
    """Return the similarity of the phrase that names the release's series, or 0 without one."""
    return max(
        (
            Indel.normalized_similarity(key, phrase_key, score_cutoff=MIN_SERIES_SIMILARITY)
            for key in list_series_keys(release.series or "")
            if len(key) >= MIN_SERIES_KEY_LENGTH or key.startswith("hw")
            for phrase_key in evidence.phrase_keys
        ),
        default=0,
    )


def supports_release(release: Release, evidence: CardEvidence) -> bool:
    """Return whether any number or series in `evidence` agrees with `release`."""
    return bool(
        score_collector_number(release, evidence)
        or _has_similar_toy_number(release, evidence)
        or _has_series_position(release, evidence)
        or measure_series_similarity(release, evidence)
    )


def _has_series_position(release: Release, evidence: CardEvidence) -> bool:
    return bool(codes.find_fractions(release.series or "") & evidence.fractions)


def _has_similar_toy_number(release: Release, evidence: CardEvidence) -> bool:
    return any(
        Levenshtein.distance(reading.toy_number, release.toy_number or "")
        <= (1 if reading.has_suffix else 0)
        for reading in evidence.toy_numbers
    )
