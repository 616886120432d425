"""Scored releases and the order in which they are suggested."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from castmark.catalog.schemas import Release
from castmark.catalog.types import Line
from castmark.identification.schemas import MatchReason

# A casting that scores within this margin of the best one is an alternative reading of the photo.
CASTING_SCORE_MARGIN = 1.5

# With equal evidence, a single car is most likely from the line with the largest production.
_PRIOR_BY_LINE: dict[Line, float] = {
    "mainline": 0.4,
    "treasureHunt": 0.3,
    "premium": 0.3,
    "exclusive": 0.1,
    "superTreasureHunt": 0,
    "multipack": 0,
}


@dataclass(frozen=True)
class Match:
    release: Release
    reason: MatchReason
    # In units of one correctly read character of a name.
    score: float


def select_best_castings(matches: Sequence[Match]) -> list[Match]:
    """Keep every match of the castings whose best match is close to the best of all."""
    min_score = max((match.score for match in matches), default=0) - CASTING_SCORE_MARGIN
    casting_ids = {match.release.casting_id for match in matches if match.score >= min_score}
    return [match for match in matches if match.release.casting_id in casting_ids]


def sort_matches(matches: Iterable[Match]) -> list[Match]:
    """Sort by score, then newest first. A Super's regular versions move up to precede it."""
    ranked = sorted(
        matches,
        key=lambda match: (match.score + _PRIOR_BY_LINE[match.release.line], match.release.year),
        reverse=True,
    )
    match_by_release_id: dict[str, Match] = {}
    for match in ranked:
        for next_match in (*_list_regular_versions(match.release, ranked), match):
            match_by_release_id.setdefault(next_match.release.id, next_match)
    return list(match_by_release_id.values())


def _list_regular_versions(release: Release, matches: Sequence[Match]) -> list[Match]:
    if release.line != "superTreasureHunt":
        return []
    same_year = [
        match
        for match in matches
        if (match.release.casting_id, match.release.year) == (release.casting_id, release.year)
        and match.release.line in ("mainline", "treasureHunt")
    ]
    same_number = [
        match for match in same_year if match.release.collector_number == release.collector_number
    ]
    return same_number or same_year
