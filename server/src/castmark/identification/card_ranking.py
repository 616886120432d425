"""Ranking of releases by the evidence on a card."""

from collections.abc import Mapping

from rapidfuzz.distance import Levenshtein

from castmark.catalog.schemas import Release
from castmark.catalog.types import ColorFamily
from castmark.identification.card_evidence import (
    CardEvidence,
    measure_series_similarity,
    score_collector_number,
    score_release,
    supports_release,
)
from castmark.identification.catalog_index import CatalogIndex
from castmark.identification.codes import ToyNumberReading
from castmark.identification.matches import Match, select_best_castings, sort_matches
from castmark.identification.names import CLOSE_SIMILARITY, EXACT_SIMILARITY

# Nearly every toy number has a valid neighbor one character away, so these limits apply to the
# least certain character.
HIGH_CONFIDENCE = 0.9
MIN_UNCONFIRMED_CONFIDENCE = 0.75
# A number that more castings share is that of an assortment, not of a multipack.
MAX_PACK_CASTING_COUNT = 10
# Printed on every mainline card. The catalog also lists L2593 as the toy number of one release.
MAINLINE_ASSORTMENT_NUMBERS = ("L2593", "C4982")

# Shorter names (Mario, Taxi) also occur in card art and on the cars themselves.
MIN_DISTINCT_NAME_LENGTH = 6
MIN_LONG_NAME_LENGTH = 9


def rank_card(
    index: CatalogIndex, evidence: CardEvidence, color_weights: Mapping[ColorFamily, float]
) -> list[Match]:
    """Return the matching releases, best first. `color_weights` are between 0 and 1."""
    # The legal text of a Hot Wheels card can mention Matchbox, which is also Mattel's.
    has_toy_number = any(is_conclusive(index, reading) for reading in evidence.toy_numbers)
    if evidence.has_other_brand and not has_toy_number:
        return []
    casting_ids = _list_named_castings(index, evidence)
    if numbered_releases := _find_numbered_releases(index, evidence, casting_ids):
        return _rank_numbered_releases(index, numbered_releases, evidence, color_weights)
    names = [evidence.name_by_casting_id[casting_id] for casting_id in casting_ids]
    if all(name.similarity < EXACT_SIMILARITY for name in names):
        # The blister's edge can hide the name.
        casting_ids += [
            release.casting_id
            for release in _find_releases_by_collector_number(index, evidence)
            if measure_series_similarity(release, evidence)
        ]
    matches = [
        _match_release(release, evidence, color_weights)
        for casting_id in casting_ids
        for release in index.releases_by_casting_id[casting_id]
    ]
    return sort_matches(select_best_castings(matches))


def is_conclusive(index: CatalogIndex, reading: ToyNumberReading) -> bool:
    """Return whether `reading` identifies the card without any other text."""
    return (
        reading.has_suffix
        and reading.confidence >= MIN_UNCONFIRMED_CONFIDENCE
        and reading.toy_number not in MAINLINE_ASSORTMENT_NUMBERS
        and 1 <= _count_castings(index, reading) <= MAX_PACK_CASTING_COUNT
    )


def _is_clear_modern_number(index: CatalogIndex, reading: ToyNumberReading) -> bool:
    """Unlike the older formats, AAA99 does not resemble a postal code or a year."""
    return (
        reading.toy_number[:3].isalpha()
        and reading.confidence >= HIGH_CONFIDENCE
        and _count_castings(index, reading) == 1
    )


def _count_castings(index: CatalogIndex, reading: ToyNumberReading) -> int:
    releases = index.releases_by_toy_number.get(reading.toy_number, [])
    return len({release.casting_id for release in releases})


def _find_numbered_releases(
    index: CatalogIndex, evidence: CardEvidence, named_casting_ids: list[str]
) -> list[Release]:
    """Return the releases of the most credible toy number, or none."""
    readings = sorted(
        evidence.toy_numbers, key=lambda reading: (-reading.has_suffix, -reading.confidence)
    )
    is_suffix_optional = evidence.has_hot_wheels_mark and not named_casting_ids
    for reading in readings:
        releases = index.releases_by_toy_number.get(reading.toy_number, [])
        if named := [release for release in releases if release.casting_id in named_casting_ids]:
            return named
        if _is_misreading(index, reading, named_casting_ids):
            continue
        if is_conclusive(index, reading):
            return releases
        if is_suffix_optional and _is_clear_modern_number(index, reading):
            return releases
    return []


def _is_misreading(index: CatalogIndex, reading: ToyNumberReading, casting_ids: list[str]) -> bool:
    """Return whether one of the castings that the card names has a number close to `reading`."""
    max_distance = 1 if reading.confidence >= HIGH_CONFIDENCE else 2
    return any(
        Levenshtein.distance(reading.toy_number, release.toy_number or "") <= max_distance
        for casting_id in casting_ids
        for release in index.releases_by_casting_id[casting_id]
    )


def _rank_numbered_releases(
    index: CatalogIndex,
    releases: list[Release],
    evidence: CardEvidence,
    color_weights: Mapping[ColorFamily, float],
) -> list[Match]:
    matches = sort_matches(
        Match(release, "toyNumber", score_release(release, evidence, color_weights))
        for release in releases
    )
    best = matches[0].release
    return matches + sort_matches(
        Match(sibling, "sameCasting", -abs(sibling.year - best.year))
        for sibling in index.releases_by_casting_id[best.casting_id]
        if sibling not in releases
    )


def _match_release(
    release: Release, evidence: CardEvidence, color_weights: Mapping[ColorFamily, float]
) -> Match:
    name = evidence.name_by_casting_id.get(release.casting_id)
    return Match(
        release,
        "collectorNumber" if score_collector_number(release, evidence) else "castingName",
        max(0, name.score if name else 0) + score_release(release, evidence, color_weights),
    )


def _find_releases_by_collector_number(
    index: CatalogIndex, evidence: CardEvidence
) -> list[Release]:
    return [
        release
        for fraction in sorted(evidence.fractions)
        for release in index.releases_by_collector_number.get(fraction, [])
        if score_collector_number(release, evidence)
    ]


def _list_named_castings(index: CatalogIndex, evidence: CardEvidence) -> list[str]:
    """A collector number with its total confirms even a weak match of the name."""
    confirmed_ids = {
        release.casting_id for release in _find_releases_by_collector_number(index, evidence)
    }
    return [
        casting_id
        for casting_id in evidence.name_by_casting_id
        if casting_id in confirmed_ids or _is_credible_name(index, casting_id, evidence)
    ]


def _is_credible_name(index: CatalogIndex, casting_id: str, evidence: CardEvidence) -> bool:
    """Require a closer and longer name, the less the rest of the card supports the casting."""
    name = evidence.name_by_casting_id[casting_id]
    releases = index.releases_by_casting_id[casting_id]
    if name.similarity < CLOSE_SIMILARITY or name.is_ambiguous:
        return False
    is_exact = name.similarity >= EXACT_SIMILARITY
    is_long = name.name_length >= MIN_LONG_NAME_LENGTH
    is_distinct = name.name_length >= MIN_DISTINCT_NAME_LENGTH
    if any(supports_release(release, evidence) for release in releases):
        return is_exact or is_distinct
    if evidence.has_hot_wheels_mark:
        return is_long or (is_exact and is_distinct)
    return is_exact and is_long
