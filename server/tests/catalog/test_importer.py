from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy.orm import Session

from castmark.catalog.completeness import TruncatedSnapshotError
from castmark.catalog.importer import import_snapshot
from castmark.catalog.repository import get_catalog_version, load_delta
from castmark.catalog.schemas import ChaseEntry
from tests.catalog.snapshots import (
    build_importable_snapshot,
    build_page_row,
    build_snapshot,
    build_super_rows,
)

HUNDRED_ROWS = [build_page_row(toy_number=f"HKG{index:02}") for index in range(100)]


class TestVersions:
    def test_unchanged_snapshot_creates_no_version(self, session, import_rows):
        import_rows(build_page_row())
        import_rows(build_page_row())

        assert get_catalog_version(session) == 1

    def test_new_version_holds_only_the_changed_release(self, session, import_rows):
        import_rows(build_page_row(), *build_super_rows())
        import_rows(build_page_row(wheel_type="FC3"), *build_super_rows())

        delta = load_delta(session, 1)

        assert (delta.version, delta.castings, delta.chase_entries) == (2, [], [])
        assert [release.wheel_type for release in delta.releases] == ["FC3"]

    def test_concurrent_imports_run_one_after_the_other(self, engine, session):
        barrier = Barrier(2)

        def import_rows_in_own_session(rows):
            with Session(engine) as own_session, own_session.begin():
                own_session.connection()
                barrier.wait(timeout=30)
                snapshot = build_importable_snapshot(rows)
                return import_snapshot(own_session, snapshot, allow_mass_retirement=True).version

        with ThreadPoolExecutor() as executor:
            versions = executor.map(
                import_rows_in_own_session, [HUNDRED_ROWS[:50], HUNDRED_ROWS[50:]]
            )

        assert sorted(versions) == [1, 2]
        assert sum(release.is_retired for release in load_delta(session, 0).releases) == 50


class TestRetirement:
    def test_absent_release_is_retired_with_its_values(self, import_rows):
        [release] = import_rows(build_page_row())

        assert import_rows() == [release.model_copy(update={"is_retired": True})]

    def test_retired_release_returns_with_its_id(self, import_rows):
        releases = import_rows(build_page_row())
        import_rows()

        assert import_rows(build_page_row()) == releases

    def test_chase_entry_is_retired_when_the_list_drops_it(self, session, import_rows):
        page_row, list_row = build_super_rows()
        [release] = import_rows(page_row, list_row)

        import_rows(page_row)

        assert load_delta(session, 1).chase_entries == [
            ChaseEntry(release_id=release.id, year=2023, kind="STH", is_retired=True)
        ]


class TestTruncation:
    def test_loss_of_many_releases_is_refused_and_changes_nothing(self, session, import_rows):
        import_rows(*HUNDRED_ROWS)
        expected = load_delta(session, 0)

        with pytest.raises(TruncatedSnapshotError, match="lacks 10 of the 101 stored releases"):
            import_snapshot(session, build_importable_snapshot(HUNDRED_ROWS[:90]))

        assert load_delta(session, 0) == expected

    def test_loss_of_one_release_is_accepted(self, session, import_rows):
        import_rows(*HUNDRED_ROWS)

        report = import_snapshot(session, build_importable_snapshot(HUNDRED_ROWS[:99]))

        assert report.retired_release_count == 1

    def test_loss_of_a_chase_list_is_refused(self, session, import_rows):
        page_row, list_row = build_super_rows()
        import_rows(page_row, list_row)

        with pytest.raises(TruncatedSnapshotError, match="chase entries of 2023"):
            import_snapshot(session, build_importable_snapshot([page_row]))

    def test_snapshot_without_year_lists_is_refused(self, session):
        with pytest.raises(TruncatedSnapshotError, match="no row of page_kind year_list"):
            import_snapshot(session, build_snapshot([build_page_row()]))

    def test_first_import_without_the_list_of_a_year_is_refused(self, session):
        snapshot = build_importable_snapshot(HUNDRED_ROWS * 2)

        with pytest.raises(TruncatedSnapshotError, match="rows of 2023, but no list of that year"):
            import_snapshot(session, snapshot)

    def test_year_before_the_chase_lists_requires_no_list(self, session):
        rows = [row._replace(year="1973") for row in HUNDRED_ROWS * 2]

        assert import_snapshot(session, build_importable_snapshot(rows)).is_new_version

    def test_snapshot_without_the_castings_of_its_rows_is_refused(self, session):
        snapshot = build_importable_snapshot([build_page_row()])

        with pytest.raises(TruncatedSnapshotError, match=r"castings\.csv lacks 1 of the 2"):
            import_snapshot(session, snapshot._replace(castings=snapshot.castings[:1]))
