"""Recognition of stored releases in a new snapshot, so that they keep their ids."""

from collections import Counter
from collections.abc import Callable, Hashable, Iterable, Mapping, Sequence
from typing import NamedTuple

from castmark.catalog.drafts import ReleaseDraft
from castmark.catalog.grouping import group_by
from castmark.catalog.normalization.descriptions import get_color_key
from castmark.catalog.text import normalize_name

# The results of comparing one field of two releases.
EQUAL, UNKNOWN, DIFFERENT = 1, 0, -1


class ReleaseMatches(NamedTuple):
    id_by_draft: dict[ReleaseDraft, str]
    # The castings that were renamed or merged into another one.
    new_name_by_stored_name: dict[str, str]


class _Similarity(NamedTuple):
    """The comparison of two releases, most significant field first."""

    toy_number: int
    year: int
    color: int
    color_family: int
    series: int
    line: int
    image_url: int


def match_releases(
    stored_by_id: Mapping[str, ReleaseDraft],
    drafts: Sequence[ReleaseDraft],
    resolve_title: Callable[[str], str],
) -> ReleaseMatches:
    """Pair `drafts` with stored releases one to one. On a tie, the earlier stored release wins.

    `resolve_title` follows the wiki's redirects from a stored casting name to the current one.
    """
    redirected_names = {
        release.casting_name: resolve_title(release.casting_name)
        for release in stored_by_id.values()
        if resolve_title(release.casting_name) != release.casting_name
    }
    shared_numbers = _find_shared_numbers(stored_by_id.values()) | _find_shared_numbers(drafts)

    def get_unshared_number(release: ReleaseDraft) -> Hashable:
        key = (release.year, release.toy_number)
        return key if release.toy_number and key not in shared_numbers else None

    matcher = _Matcher(stored_by_id, drafts)
    matcher.rename_castings(redirected_names)
    matcher.pair_similar(lambda release: release.casting_name)
    # These two keys find the releases that moved to another page without a redirect.
    matcher.pair_similar(_get_distinctive_values)
    matcher.pair_similar(get_unshared_number)
    inferred_names = _infer_renames(stored_by_id, matcher.id_by_draft, drafts)
    matcher.rename_castings(inferred_names)
    matcher.pair_similar(lambda release: release.casting_name)
    return ReleaseMatches(matcher.id_by_draft, inferred_names | redirected_names)


class _Matcher:
    """Holds the releases that are not paired yet. Identical releases are paired on creation."""

    def __init__(
        self, stored_by_id: Mapping[str, ReleaseDraft], drafts: Sequence[ReleaseDraft]
    ) -> None:
        self.id_by_draft: dict[ReleaseDraft, str] = {}
        self._stored_by_id = dict(stored_by_id)
        self._drafts = dict.fromkeys(drafts)
        for release_id, release in stored_by_id.items():
            self._pair_if_unpaired(release_id, release)

    def rename_castings(self, new_name_by_name: Mapping[str, str]) -> None:
        for release_id, release in self._stored_by_id.items():
            if new_name := new_name_by_name.get(release.casting_name):
                self._stored_by_id[release_id] = release._replace(casting_name=new_name)

    def pair_similar(self, get_key: Callable[[ReleaseDraft], Hashable]) -> None:
        """Pair the releases of equal key, most similar first. A key of None pairs nothing."""
        if not self._stored_by_id:
            return
        drafts_by_key = group_by(self._drafts, get_key)
        drafts_by_key.pop(None, None)
        candidates = [
            (similarity, release_id, draft)
            for release_id, stored in self._stored_by_id.items()
            for draft in drafts_by_key.get(get_key(stored), [])
            if _is_same_release(stored, draft, similarity := _compare_releases(stored, draft))
        ]
        candidates.sort(key=lambda candidate: candidate[0], reverse=True)
        for _, release_id, draft in candidates:
            self._pair_if_unpaired(release_id, draft)

    def _pair_if_unpaired(self, release_id: str, draft: ReleaseDraft) -> None:
        if release_id in self._stored_by_id and draft in self._drafts:
            self.id_by_draft[draft] = release_id
            del self._stored_by_id[release_id], self._drafts[draft]


def _is_same_release(stored: ReleaseDraft, draft: ReleaseDraft, similarity: _Similarity) -> bool:
    """Tell whether a wiki edit explains the differences between `stored` and `draft`."""
    if (stored.line == "superTreasureHunt") != (draft.line == "superTreasureHunt"):
        # A list can mark a Super late, but a Super never inherits the id of its regular version.
        evidence = (similarity.toy_number, similarity.color)
        return similarity.year == EQUAL and EQUAL in evidence and DIFFERENT not in evidence
    if similarity.toy_number == EQUAL:
        return similarity.year == EQUAL or similarity.color != DIFFERENT
    if similarity.year == DIFFERENT:
        return False
    if similarity.toy_number == DIFFERENT:
        return similarity.color != DIFFERENT and similarity.series == EQUAL
    if similarity.series == EQUAL:
        return similarity.color_family != DIFFERENT
    if similarity.series == UNKNOWN:
        return similarity.color_family != DIFFERENT and EQUAL in (similarity.color, similarity.line)
    return similarity.color == EQUAL and similarity.line == EQUAL


def _compare_releases(first: ReleaseDraft, second: ReleaseDraft) -> _Similarity:
    pairs = zip(_get_compared_values(first), _get_compared_values(second), strict=True)
    return _Similarity(*(_compare_values(*pair) for pair in pairs))


def _get_compared_values(release: ReleaseDraft) -> tuple[object, ...]:
    return (
        release.toy_number,
        release.year,
        get_color_key(release.color),
        release.color and release.color_family,
        normalize_name(release.series or ""),
        release.line,
        release.image_url,
    )


def _compare_values(first: object, second: object) -> int:
    if not first or not second:
        return UNKNOWN
    return EQUAL if first == second else DIFFERENT


def _get_distinctive_values(release: ReleaseDraft) -> Hashable:
    is_distinctive = release.image_url or (release.color and release.series)
    return _clear_casting_name(release) if is_distinctive else None


def _clear_casting_name(release: ReleaseDraft) -> ReleaseDraft:
    return release._replace(casting_name="")


def _find_shared_numbers(releases: Iterable[ReleaseDraft]) -> set[tuple[int, str | None]]:
    """Return each year and toy number that several castings have, as the cars of a pack do."""
    holders = {(release.year, release.toy_number, release.casting_name) for release in releases}
    casting_counts = Counter((year, toy_number) for year, toy_number, _ in holders)
    return {key for key, casting_count in casting_counts.items() if casting_count > 1}


def _infer_renames(
    stored_by_id: Mapping[str, ReleaseDraft],
    id_by_draft: Mapping[ReleaseDraft, str],
    drafts: Sequence[ReleaseDraft],
) -> dict[str, str]:
    """Map each casting name that has disappeared to a casting that has half of its releases."""
    current_names = {draft.casting_name for draft in drafts}
    orphans = [
        stored for stored in stored_by_id.values() if stored.casting_name not in current_names
    ]
    release_counts = Counter(orphan.casting_name for orphan in orphans)
    orphans_by_values = group_by(orphans, _clear_casting_name)
    move_counts: Counter[tuple[str, str]] = Counter()
    for draft in drafts:
        if draft in id_by_draft:
            move_counts[stored_by_id[id_by_draft[draft]].casting_name, draft.casting_name] += 1
        elif draft.toy_number or draft.series or draft.color:
            for orphan in orphans_by_values.get(_clear_casting_name(draft), []):
                move_counts[orphan.casting_name, draft.casting_name] += 1
    return {
        stored_name: new_name
        for (stored_name, new_name), move_count in reversed(move_counts.most_common())
        if stored_name in release_counts and 2 * move_count >= release_counts[stored_name]
    }
