"""Computation of the delta that turns the stored catalog into a normalized snapshot."""

from base64 import b32encode
from collections.abc import Callable, Iterator, Mapping, Sequence
from hashlib import blake2b
from itertools import chain, count

from castmark.catalog.drafts import CastingDraft, CatalogDraft, ReleaseDraft
from castmark.catalog.matching import match_releases
from castmark.catalog.normalization.descriptions import get_color_key
from castmark.catalog.schemas import Casting, CatalogDelta, ChaseEntry, Release
from castmark.catalog.text import normalize_name
from castmark.catalog.types import CHASE_KIND_BY_LINE

# Five bytes are eight characters of Base32.
RELEASE_ID_BYTE_COUNT = 5


def compute_changes(
    stored: CatalogDelta, draft: CatalogDraft, resolve_title: Callable[[str], str]
) -> CatalogDelta:
    """Return the new, changed and retired records of the version after `stored`."""
    stored_by_id = _convert_to_drafts(stored)
    matches = match_releases(stored_by_id, draft.releases, resolve_title)
    castings = _assign_casting_ids(draft.castings, stored.castings, matches.new_name_by_stored_name)
    casting_id_by_name = {casting.name: casting.id for casting in castings}
    active_releases = {release.id: release for release in stored.releases if not release.is_retired}

    used_ids = set(stored_by_id)
    changed_releases = []
    for release_draft in draft.releases:
        release_id = matches.id_by_draft.get(release_draft) or _reserve_id(
            _generate_release_ids(release_draft), used_ids
        )
        release = Release(
            **release_draft._asdict(),
            id=release_id,
            casting_id=casting_id_by_name[release_draft.casting_name],
            is_retired=False,
        )
        if active_releases.pop(release_id, None) != release:
            changed_releases.append(release)
    changed_releases.extend(
        release.model_copy(update={"is_retired": True}) for release in active_releases.values()
    )

    stored_castings = {casting.id: casting for casting in stored.castings}
    return CatalogDelta(
        version=stored.version + 1,
        castings=[casting for casting in castings if stored_castings.get(casting.id) != casting],
        releases=changed_releases,
        chase_entries=list(_compute_chase_changes(stored.chase_entries, changed_releases)),
    )


def _convert_to_drafts(stored: CatalogDelta) -> dict[str, ReleaseDraft]:
    """Return the stored releases by id, the retired ones last."""
    name_by_casting_id = {casting.id: casting.name for casting in stored.castings}
    return {
        release.id: ReleaseDraft(
            casting_name=name_by_casting_id[release.casting_id],
            year=release.year,
            toy_number=release.toy_number,
            collector_number=release.collector_number,
            series=release.series,
            line=release.line,
            color=release.color,
            color_family=release.color_family,
            wheel_type=release.wheel_type,
            base_codes=tuple(release.base_codes),
            image_url=release.image_url,
        )
        for release in sorted(stored.releases, key=lambda release: release.is_retired)
    }


def _assign_casting_ids(
    drafts: Sequence[CastingDraft],
    stored_castings: Sequence[Casting],
    new_name_by_stored_name: Mapping[str, str],
) -> list[Casting]:
    id_by_name = {casting.name: casting.id for casting in stored_castings}
    current_names = {draft.name for draft in drafts}
    for stored_name, new_name in new_name_by_stored_name.items():
        if stored_name not in current_names:
            id_by_name.setdefault(new_name, id_by_name[stored_name])
    used_ids = {casting.id for casting in stored_castings}
    return [
        Casting(
            **draft._asdict(),
            id=id_by_name.get(draft.name) or _reserve_id(_generate_casting_ids(draft), used_ids),
        )
        for draft in drafts
    ]


def _generate_casting_ids(draft: CastingDraft) -> Iterator[str]:
    slug = normalize_name(draft.name).replace(" ", "-")
    return chain([slug], (f"{slug}-{suffix}" for suffix in count(2)))


def _generate_release_ids(draft: ReleaseDraft) -> Iterator[str]:
    product = draft.toy_number or draft.series
    identity = f"{draft.casting_name}|{draft.year}|{product}|{get_color_key(draft.color)}"
    for attempt in count():
        digest = blake2b(f"{identity}|{attempt}".encode(), digest_size=RELEASE_ID_BYTE_COUNT)
        yield b32encode(digest.digest()).decode().lower()


def _reserve_id(candidates: Iterator[str], used_ids: set[str]) -> str:
    """Return the first of `candidates` that is not in `used_ids`, and add it."""
    new_id = next(candidate for candidate in candidates if candidate not in used_ids)
    used_ids.add(new_id)
    return new_id


def _compute_chase_changes(
    stored_entries: Sequence[ChaseEntry], changed_releases: Sequence[Release]
) -> Iterator[ChaseEntry]:
    active_entries = {entry.release_id: entry for entry in stored_entries if not entry.is_retired}
    for release in changed_releases:
        stored_entry = active_entries.get(release.id)
        kind = None if release.is_retired else CHASE_KIND_BY_LINE.get(release.line)
        if kind:
            entry = ChaseEntry(
                release_id=release.id, year=release.year, kind=kind, is_retired=False
            )
            if entry != stored_entry:
                yield entry
        elif stored_entry:
            yield stored_entry.model_copy(update={"is_retired": True})
