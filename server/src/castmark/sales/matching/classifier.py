"""Classifies a listing title as a clean sale of one release, or gives the rejection reason."""

from typing import NamedTuple

from castmark.catalog.schemas import CatalogDelta, Release
from castmark.sales.matching.candidate import build_candidate
from castmark.sales.matching.casting_names import build_casting_names
from castmark.sales.matching.conditions import classify_condition
from castmark.sales.matching.counts import has_unexplained_digit
from castmark.sales.matching.exclusions import find_exclusion
from castmark.sales.matching.mentions import MentionFinder
from castmark.sales.matching.releases import ReleaseSelector
from castmark.sales.matching.second_car import find_possible_second_names
from castmark.sales.matching.title import parse_title
from castmark.sales.rejections import RejectionReason
from castmark.sales.schemas import Condition

# Marketplaces allow 80 to 140 characters. The limit bounds the time that one row can take.
MAX_TITLE_LENGTH = 500


class Classification(NamedTuple):
    release: Release | None
    condition: Condition | None
    # None for a clean sale.
    rejection_reason: RejectionReason | None


class TitleClassifier:
    def __init__(self, catalog: CatalogDelta) -> None:
        candidates = [
            build_candidate(release) for release in catalog.releases if not release.is_retired
        ]
        casting_ids = {candidate.release.casting_id for candidate in candidates}
        names = build_casting_names(
            [casting for casting in catalog.castings if casting.id in casting_ids]
        )
        self._mention_finder = MentionFinder(names, candidates)
        self._release_selector = ReleaseSelector(names, candidates)

    def classify_title(self, title_text: str, marketplace_condition: str) -> Classification:
        if len(title_text) > MAX_TITLE_LENGTH:
            return Classification(None, None, "unsupported_item")
        mentions = self._mention_finder.find_mentions(parse_title(title_text))
        if rejection_reason := find_exclusion(mentions):
            return Classification(None, None, rejection_reason)
        if not mentions.name_matches:
            return Classification(None, None, "unknown_release")
        condition = classify_condition(mentions.title.text, marketplace_condition)
        candidate = self._release_selector.select_candidate(mentions, condition == "carded")
        if candidate is None:
            return Classification(None, None, "ambiguous_release")
        if has_unexplained_digit(mentions, candidate) or any(
            self._release_selector.has_related_release(match.name.casting_id, candidate)
            for match in find_possible_second_names(mentions)
        ):
            return Classification(None, None, "lot")
        if condition == "carded" and candidate.is_pack_car:
            # A pack's car has no card of its own, so the listing may be the whole pack.
            condition = None
        return Classification(
            candidate.release, condition, None if condition else "unknown_condition"
        )
