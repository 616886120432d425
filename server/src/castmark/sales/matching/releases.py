"""Selects the one release that a title describes."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from castmark.catalog.grouping import group_by
from castmark.sales.matching.candidate import Candidate
from castmark.sales.matching.casting_names import CastingName
from castmark.sales.matching.checks import MAX_COPYRIGHT_AGE_YEARS, Check, select_checks
from castmark.sales.matching.claims import Claims, build_claims
from castmark.sales.matching.mentions import Mentions
from castmark.sales.matching.name_index import NameMatch
from castmark.sales.matching.vocabulary import MAKE_WORDS, MINOR_WORDS

RARE_CAR_WORDS = frozenset({"exclusive", "redline", "rlc", "vintage"})


class _Fit(NamedTuple):
    """A release that the title does not contradict."""

    candidate: Candidate
    claims: Claims
    # The title words that the attributes of the release explain.
    evidence: set[str]

    def collect_explained_words(self) -> set[str]:
        return (self.evidence | self.claims.name_match.title_words) - MAKE_WORDS


class ReleaseSelector:
    def __init__(self, names: Sequence[CastingName], candidates: Sequence[Candidate]) -> None:
        self._candidates_by_casting_id = group_by(candidates, lambda item: item.release.casting_id)
        self._casting_ids_by_word: defaultdict[str, set[str]] = defaultdict(set)
        for name in names:
            for word in name.ordered_words:
                self._casting_ids_by_word[word].add(name.casting_id)

    def select_candidate(self, mentions: Mentions, is_carded: bool) -> Candidate | None:
        """Return the release that explains every title word that any other explains, and more."""
        fits = list(self._iterate_fits(mentions))
        if not fits:
            return self._select_by_shortened_name(mentions)
        best_fit = _find_unique_fit(_remove_pack_cars(fits) if is_carded else fits)
        if best_fit is None or not _has_enough_evidence(best_fit):
            return None
        if self._has_recolor_fit(mentions, best_fit) or self._has_other_casting_fit(
            mentions, best_fit
        ):
            return None
        return best_fit.candidate

    def has_related_release(self, casting_id: str, candidate: Candidate) -> bool:
        """Return whether another casting has a release that sellers bundle with `candidate`."""
        return casting_id != candidate.release.casting_id and any(
            other.release.line == candidate.release.line
            and (candidate.chase_kind or abs(other.year - candidate.year) <= 1)
            for other in self._candidates_by_casting_id[casting_id]
        )

    def _iterate_fits(self, mentions: Mentions) -> Iterator[_Fit]:
        """Yield the fits whose name, year and series explain the title's best casting name."""
        checks = select_checks(mentions)
        best_words = mentions.name_matches[0].title_words
        required_words = (best_words - MINOR_WORDS) or best_words
        release_words = mentions.series_words.union(mentions.title.year_words)
        for match in mentions.name_matches:
            is_alternative = _is_alternative_name(match, best_words, mentions.series_words)
            remaining_words = set() if is_alternative else required_words - match.title_words
            if not remaining_words <= release_words:
                continue
            claims = build_claims(mentions, match)
            for candidate in self._get_candidates(match.name.casting_id, claims):
                evidence = _collect_evidence(checks, claims, candidate)
                if evidence is not None and remaining_words - evidence <= {str(candidate.year - 1)}:
                    yield _Fit(candidate, claims, evidence)

    def _has_recolor_fit(self, mentions: Mentions, fit: _Fit) -> bool:
        """Return whether the title's second color, as in "orange white", fits another release."""
        color = fit.candidate.color
        other_color_words = fit.claims.color_words - color.matching_words - color.similar_words
        if not other_color_words or "zamac" in fit.claims.color_words:
            return False
        claims = fit.claims._replace(color_words=other_color_words)
        checks = select_checks(mentions)
        required_words = (fit.evidence & claims.words) - color.matching_words
        return any(
            (_collect_evidence(checks, claims, candidate) or set()) > required_words
            for candidate in self._get_candidates(fit.candidate.release.casting_id, claims)
        )

    def _has_other_casting_fit(self, mentions: Mentions, fit: _Fit) -> bool:
        """Return whether a partial name, or a chase car's name, fits another casting as well."""
        is_partial = not fit.claims.name_match.missing_words <= MAKE_WORDS
        if not (is_partial or mentions.title.chase_claim) or _has_number(fit):
            return False
        return any(
            other.evidence >= fit.evidence
            for other in self._iterate_longer_name_fits(mentions, fit.claims)
        )

    def _select_by_shortened_name(self, mentions: Mentions) -> Candidate | None:
        """Select the F40 Competizione for "2026 Ferrari F40 STH", which no Ferrari F40 fits."""
        title, match = mentions.title, mentions.name_matches[0]
        has_other_model_year = (
            not match.name.model_year_word and match.name.words & title.words_after_short_year
        )
        if not title.chase_claim or match.missing_words or has_other_model_year:
            return None
        fits = list(self._iterate_longer_name_fits(mentions, build_claims(mentions, match)))
        # The chase claim is one word of the evidence.
        if len(fits) != 1 or len(fits[0].evidence) < 2:
            return None
        candidate = fits[0].candidate
        has_whole_name = candidate.release.casting_id in self._find_casting_ids(
            match.name.main_words
        )
        return candidate if has_whole_name else None

    def _iterate_longer_name_fits(self, mentions: Mentions, claims: Claims) -> Iterator[_Fit]:
        """Yield the fits, except pack cars, of the other castings that have the matched words."""
        match = claims.name_match
        name_words = match.name.main_words - match.missing_words - MINOR_WORDS
        name_words |= match.name.distinctive_words & match.title_words
        checks = select_checks(mentions)
        for casting_id in self._find_casting_ids(name_words) - {match.name.casting_id}:
            for candidate in self._get_candidates(casting_id, claims):
                evidence = _collect_evidence(checks, claims, candidate)
                if evidence is not None and not candidate.is_pack_car:
                    yield _Fit(candidate, claims, evidence)

    def _find_casting_ids(self, name_words: frozenset[str]) -> set[str]:
        """Return the castings whose names contain all of `name_words`, or none if it is empty."""
        id_sets = [self._casting_ids_by_word[word] for word in name_words]
        return set.intersection(*id_sets) if id_sets else set()

    def _get_candidates(self, casting_id: str, claims: Claims) -> list[Candidate]:
        """Return the casting's releases, limited to the chase kinds and years that can fit."""
        candidates = self._candidates_by_casting_id[casting_id]
        if claims.title.chase_claim:
            candidates = [candidate for candidate in candidates if candidate.chase_kind]
        if not claims.release_years:
            return candidates
        first_year = min(claims.release_years) - 1
        last_year = max(claims.release_years) + MAX_COPYRIGHT_AGE_YEARS
        return [candidate for candidate in candidates if first_year <= candidate.year <= last_year]


def _remove_pack_cars(fits: list[_Fit]) -> list[_Fit]:
    """Remove each pack car, which has no card, unless it explains more than the other fits do."""
    carded_words = [fit.collect_explained_words() for fit in fits if not fit.candidate.is_pack_car]
    return [
        fit
        for fit in fits
        if not fit.candidate.is_pack_car
        or not any(map(fit.collect_explained_words().issubset, carded_words))
    ]


def _find_unique_fit(fits: list[_Fit]) -> _Fit | None:
    if not fits:
        return None
    *other_fits, best_fit = sorted(fits, key=lambda fit: len(fit.collect_explained_words()))
    best_words = best_fit.collect_explained_words()
    is_unique = all(fit.collect_explained_words() < best_words for fit in other_fits)
    return best_fit if is_unique else None


def _is_alternative_name(match: NameMatch, best_words: set[str], series_words: set[str]) -> bool:
    """Return whether `match` is as likely as the best name: "'69 Corvette Stingray" has two."""
    return (
        match.missing_words <= MAKE_WORDS
        and bool(match.name.distinctive_words & best_words)
        and bool(match.title_words - best_words - series_words - MINOR_WORDS)
    )


def _collect_evidence(checks: list[Check], claims: Claims, candidate: Candidate) -> set[str] | None:
    """Return the title words that `candidate` explains, or None if any check fails."""
    evidence: set[str] = set()
    for check in checks:
        words = check(claims, candidate)
        if words is None:
            return None
        evidence |= words
    return evidence


def _has_number(fit: _Fit) -> bool:
    """Return whether the title has the release's toy number, collector number or position."""
    claims = fit.claims
    return bool(claims.toy_number_words or fit.evidence.intersection(claims.title.fraction_by_word))


def _has_enough_evidence(fit: _Fit) -> bool:
    """Require more evidence for a rare car, and the less of the casting name the title has."""
    title, match = fit.claims.title, fit.claims.name_match
    is_rare = fit.candidate.is_redline or fit.candidate.is_collector_car
    non_color_evidence = (fit.evidence & title.word_set) - fit.candidate.color.matching_words
    if is_rare and not non_color_evidence and RARE_CAR_WORDS.isdisjoint(title.word_set):
        return False
    if not match.missing_words:
        return True
    missing_count = len(match.name.distinctive_words & match.missing_words)
    if 2 * missing_count < len(match.name.distinctive_words):
        return bool(fit.evidence)
    has_make = match.title_words & MAKE_WORDS
    return bool(_has_number(fit) or title.chase_claim or (has_make and len(fit.evidence) > 1))
