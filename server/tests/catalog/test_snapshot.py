import pytest

from castmark.catalog.snapshot import SnapshotCasting, read_snapshot, write_snapshot
from castmark.errors import OperatorError
from tests.catalog.snapshots import build_page_row, build_snapshot

SNAPSHOT = build_snapshot([build_page_row(series='Huracán, "Evo"\n1/5', notes="x")])


@pytest.fixture
def snapshot_directory(tmp_path):
    write_snapshot(SNAPSHOT, tmp_path)
    return tmp_path


def test_written_snapshot_reads_back_equal(snapshot_directory):
    assert read_snapshot(snapshot_directory) == SNAPSHOT


def test_file_saved_by_a_spreadsheet_reads_like_a_clean_one(snapshot_directory):
    content = "\ufeffRedirects;Title;Casting Number;Production Years\r\n;Deora;6210;1968\r\n;;;\r\n"
    (snapshot_directory / "castings.csv").write_bytes(content.encode())

    assert read_snapshot(snapshot_directory).castings == [SnapshotCasting("Deora", "1968", "6210")]


@pytest.mark.parametrize("cell", [' "Huracán"', "Huracán ", "Huraca\u0301n"])
def test_padding_and_unicode_form_do_not_change_a_cell(snapshot_directory, cell):
    content = f"title,production_years,casting_number,redirects\n{cell},,,\n"
    (snapshot_directory / "castings.csv").write_bytes(content.encode())

    assert read_snapshot(snapshot_directory).castings == [SnapshotCasting("Huracán")]


def test_absent_file_is_named(tmp_path):
    with pytest.raises(OperatorError, match=r"cannot read .*rows\.csv"):
        read_snapshot(tmp_path)


def test_absent_column_is_named(snapshot_directory):
    (snapshot_directory / "castings.csv").write_text("title,production_years,redirects\n")

    with pytest.raises(OperatorError, match="lacks the columns casting_number"):
        read_snapshot(snapshot_directory)


@pytest.mark.parametrize("last_bytes", [b"Evo", b"HKG87"])
def test_file_that_ends_within_a_record_is_refused(snapshot_directory, last_bytes):
    path = snapshot_directory / "rows.csv"
    path.write_bytes(path.read_bytes().partition(last_bytes)[0] + last_bytes)

    with pytest.raises(OperatorError, match="is not a complete"):
        read_snapshot(snapshot_directory)
