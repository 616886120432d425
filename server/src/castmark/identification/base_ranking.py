"""Ranking of releases by the text cast into a base."""

import re
from collections import defaultdict
from collections.abc import Sequence

from rapidfuzz.distance import Levenshtein

from castmark.catalog.schemas import Release
from castmark.identification import brands, codes
from castmark.identification.catalog_index import CatalogIndex
from castmark.identification.matches import Match, select_best_castings, sort_matches
from castmark.identification.names import (
    CLOSE_SIMILARITY,
    EXACT_SIMILARITY,
    NameMatch,
    list_phrases,
)
from castmark.identification.schemas import MatchReason
from castmark.identification.text_line import TextLine

CASTING_NUMBER_SCORE = 10
FIRST_YEAR_SCORE = 2
BASE_CODE_SCORE = 4
NOT_BEFORE_COPYRIGHT_SCORE = 2
COPYRIGHT_YEAR_SCORE = 0.5

MIN_UNCONFIRMED_NUMBER_CONFIDENCE = 0.8
MAX_YEARS_FROM_COPYRIGHT_TO_RELEASE = 2
MIN_NAME_LENGTH = 4
MIN_LONG_NAME_LENGTH = 8

# Years, patent and factory numbers (1186), and a copyright sign read as a letter (C1993).
_STRAY_NUMBER_PATTERN = re.compile(r"\d+|[A-Z](?:19[6-9]|20[0-4])\d")


def rank_base(index: CatalogIndex, lines: Sequence[TextLine]) -> list[Match]:
    """Return the releases of the matching casting, best first."""
    if brands.shows_other_brand_base(lines):
        return []
    names = index.names.match_phrases(list_phrases(lines))
    has_mark = brands.shows_hot_wheels_mark(lines)
    years = [year for line in lines for year in codes.find_copyright_years(line.text)]
    copyright_year = max(years, key=years.count, default=None)
    named_ids = [
        casting_id
        for casting_id, name in names.items()
        if _is_credible_name(name, has_mark)
        and (name.similarity == 1 or _fits_copyright_year(index, casting_id, copyright_year))
    ]
    readings = [
        reading
        for reading in codes.find_toy_numbers(lines)
        if not _is_misreading(index, reading.toy_number, named_ids)
    ]
    number_confidences = _match_casting_numbers(index, readings, names, has_mark)
    base_codes = {code for line in lines for code in codes.find_base_codes(line.text)}

    matches = []
    for casting_id in dict.fromkeys([*number_confidences, *named_ids]):
        casting_score = CASTING_NUMBER_SCORE * number_confidences.get(casting_id, 0)
        if name := names.get(casting_id):
            casting_score += max(name.score, name.similarity)
        reason: MatchReason = "castingNumber" if casting_id in number_confidences else "castingName"
        for release in index.releases_by_casting_id[casting_id]:
            score = casting_score + _score_copyright_year(index, release, copyright_year)
            if base_codes.intersection(release.base_codes):
                matches.append(Match(release, "baseCode", score + BASE_CODE_SCORE))
            else:
                matches.append(Match(release, reason, score))
    return sort_matches(select_best_castings(matches))


def _match_casting_numbers(
    index: CatalogIndex,
    readings: Sequence[codes.ToyNumberReading],
    names: dict[str, NameMatch],
    has_mark: bool,
) -> dict[str, float]:
    """Return the best confidence of each casting whose number was read, by its id."""
    confidences: dict[str, float] = defaultdict(float)
    for reading in readings:
        is_stray = bool(_STRAY_NUMBER_PATTERN.fullmatch(reading.toy_number))
        is_certain = has_mark and reading.confidence >= MIN_UNCONFIRMED_NUMBER_CONFIDENCE
        for casting_id in _find_casting_ids(index, reading.toy_number):
            similarity = names[casting_id].similarity if casting_id in names else 0
            if similarity >= CLOSE_SIMILARITY or (not is_stray and (is_certain or similarity)):
                confidences[casting_id] = max(confidences[casting_id], reading.confidence)
    return confidences


def _is_misreading(index: CatalogIndex, number: str, named_ids: Sequence[str]) -> bool:
    """Return whether `number` is not a named casting's, but one character away from one's."""
    return set(named_ids).isdisjoint(_find_casting_ids(index, number)) and any(
        Levenshtein.distance(number, casting_number) == 1
        for casting_id in named_ids
        for casting_number in (
            *index.casting_by_id[casting_id].casting_numbers,
            *(release.toy_number or "" for release in index.releases_by_casting_id[casting_id]),
        )
    )


def _find_casting_ids(index: CatalogIndex, number: str) -> list[str]:
    if casting_ids := index.casting_ids_by_casting_number.get(number):
        return casting_ids
    # A retooled base carries the toy number of a later single release.
    retooled_ids = {release.casting_id for release in index.releases_by_toy_number.get(number, [])}
    return list(retooled_ids) if len(retooled_ids) == 1 else []


def _is_credible_name(name: NameMatch, has_mark: bool) -> bool:
    if name.is_ambiguous:
        return False
    is_exact = name.similarity >= EXACT_SIMILARITY and name.name_length >= MIN_NAME_LENGTH
    is_long = name.similarity >= CLOSE_SIMILARITY and name.name_length >= MIN_LONG_NAME_LENGTH
    return (is_exact or is_long) if has_mark else (is_exact and is_long)


def _fits_copyright_year(index: CatalogIndex, casting_id: str, year: int | None) -> bool:
    return year is None or any(
        abs(release.year - year) <= MAX_YEARS_FROM_COPYRIGHT_TO_RELEASE
        for release in index.releases_by_casting_id[casting_id]
    )


def _score_copyright_year(index: CatalogIndex, release: Release, year: int | None) -> float:
    """The copyright year is that of the tooling, which is first sold in that year or the next."""
    if year is None:
        return 0
    first_year = index.casting_by_id[release.casting_id].first_year
    return (
        FIRST_YEAR_SCORE * (first_year - year in (0, 1))
        + NOT_BEFORE_COPYRIGHT_SCORE * (release.year >= year)
        + COPYRIGHT_YEAR_SCORE * (release.year - year in (0, 1))
    )
