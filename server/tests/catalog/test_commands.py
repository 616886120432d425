import pytest
from typer.testing import CliRunner

from castmark.catalog.commands import catalog_cli
from castmark.catalog.snapshot import write_snapshot
from tests.catalog.snapshots import build_importable_snapshot, build_page_row


def run_command(*arguments):
    return CliRunner().invoke(catalog_cli, list(map(str, arguments)), catch_exceptions=False)


@pytest.fixture
def snapshot_directory(engine, tmp_path):
    write_snapshot(build_importable_snapshot([build_page_row(), build_page_row(year="")]), tmp_path)
    return tmp_path


def test_import_reports_its_result_and_the_skipped_rows(snapshot_directory):
    assert run_command("import", snapshot_directory).stdout.splitlines() == [
        "Created catalog version 1: 2 releases added, 0 updated, 0 retired.",
        "Castings: 2",
        "Releases: 2",
        "  mainline: 2",
        "Skipped rows: 1",
        "  no year: 1",
    ]


def test_import_shows_progress_on_standard_error(snapshot_directory):
    assert "Normalizing 4 rows" in run_command("import", snapshot_directory).stderr


def test_option_allows_a_mass_retirement(snapshot_directory):
    run_command("import", snapshot_directory)
    write_snapshot(build_importable_snapshot([]), snapshot_directory)

    result = run_command("import", snapshot_directory, "--allow-mass-retirement")

    assert "1 retired" in result.stdout


def test_export_writes_the_imported_catalog(snapshot_directory, tmp_path):
    run_command("import", snapshot_directory)

    result = run_command("export", tmp_path / "bundle")

    assert result.stdout.startswith("Wrote version 1 with 2 releases")
