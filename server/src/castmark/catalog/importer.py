"""Import of a snapshot as a new catalog version."""

import gc
from collections import Counter
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy.orm import Session

from castmark.catalog.changes import compute_changes
from castmark.catalog.completeness import check_retirements, check_snapshot_files
from castmark.catalog.normalization.castings import CastingNameResolver
from castmark.catalog.normalization.pipeline import normalize_snapshot
from castmark.catalog.repository import load_delta, lock_catalog, save_version
from castmark.catalog.snapshot import Snapshot
from castmark.catalog.types import Line


@dataclass(frozen=True)
class ImportReport:
    version: int
    is_new_version: bool
    casting_count: int
    release_counts: Counter[Line]
    added_release_count: int
    updated_release_count: int
    retired_release_count: int
    skipped_row_counts: Counter[str]


@contextmanager
def _pause_garbage_collection() -> Iterator[None]:
    """An import allocates many acyclic objects, which the collector would scan repeatedly."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@_pause_garbage_collection()
def import_snapshot(
    session: Session,
    snapshot: Snapshot,
    *,
    allow_mass_retirement: bool = False,
    report_progress: Callable[[str], None] = lambda _message: None,
) -> ImportReport:
    """Store what `snapshot` changes as a new version, in the transaction of `session`.

    The caller commits. A concurrent import waits for that commit and then builds on its result.
    """
    check_snapshot_files(snapshot)
    report_progress(f"Normalizing {len(snapshot.rows):,} rows")
    draft = normalize_snapshot(snapshot)

    report_progress(f"Comparing {len(draft.releases):,} releases with the stored catalog")
    lock_catalog(session)
    stored = load_delta(session, 0)
    changes = compute_changes(stored, draft, CastingNameResolver(snapshot.castings).resolve_title)
    if not allow_mass_retirement:
        check_retirements(stored, changes)

    is_new_version = bool(changes.castings or changes.releases)
    if is_new_version:
        report_progress(f"Writing version {changes.version}")
        save_version(session, changes)

    stored_ids = {release.id for release in stored.releases}
    added_count = sum(release.id not in stored_ids for release in changes.releases)
    retired_count = sum(release.is_retired for release in changes.releases)
    return ImportReport(
        version=changes.version if is_new_version else stored.version,
        is_new_version=is_new_version,
        casting_count=len(draft.castings),
        release_counts=Counter(release.line for release in draft.releases),
        added_release_count=added_count,
        updated_release_count=len(changes.releases) - added_count - retired_count,
        retired_release_count=retired_count,
        skipped_row_counts=draft.skipped_row_counts,
    )
