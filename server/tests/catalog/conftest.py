import pytest

from castmark.catalog.importer import import_snapshot
from castmark.catalog.repository import load_delta
from tests.catalog.snapshots import build_importable_snapshot


@pytest.fixture
def import_rows(session):
    """Import and commit rows, and return the stored releases other than the Twin Mill."""

    def import_rows(*rows, castings=()):
        snapshot = build_importable_snapshot(rows, castings)
        import_snapshot(session, snapshot, allow_mass_retirement=True)
        releases = load_delta(session, 0).releases
        session.commit()
        return [release for release in releases if release.casting_id != "twin-mill"]

    return import_rows
