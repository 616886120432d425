import json

import pytest

from castmark.catalog.export import export_catalog
from castmark.errors import OperatorError
from tests.catalog.exports import read_exported_tables
from tests.catalog.snapshots import build_page_row, build_super_rows


def test_tables_have_the_columns_that_the_app_copies(session, import_rows, tmp_path):
    import_rows(*build_super_rows())

    export_catalog(session, tmp_path)

    assert {name: " ".join(rows[0]) for name, rows in read_exported_tables(tmp_path).items()} == {
        "castings": "id name first_year aliases",
        "releases": "id casting_id year toy_number collector_number series line color "
        "color_family wheel_type base_codes image_url is_retired",
        "chase_entries": "release_id year kind",
    }


def test_manifest_has_the_version_and_the_release_count(session, import_rows, tmp_path):
    import_rows(build_page_row())

    export_catalog(session, tmp_path)

    assert json.loads((tmp_path / "catalog.json").read_text()) == {"version": 1, "releaseCount": 2}


def test_retired_super_is_exported_without_its_chase_entry(session, import_rows, tmp_path):
    import_rows(*build_super_rows())
    import_rows()

    export_catalog(session, tmp_path)

    tables = read_exported_tables(tmp_path)
    assert [row["toy_number"] for row in tables["releases"] if row["is_retired"]] == ["HKL08"]
    assert tables["chase_entries"] == []


def test_repeated_export_leaves_only_the_two_files(session, import_rows, tmp_path):
    import_rows()

    export_catalog(session, tmp_path)
    export_catalog(session, tmp_path)

    assert sorted(path.name for path in tmp_path.iterdir()) == ["catalog.json", "catalog.sqlite"]


def test_empty_catalog_is_refused(session, tmp_path):
    with pytest.raises(OperatorError, match="the catalog is empty"):
        export_catalog(session, tmp_path)


def test_output_directory_that_is_a_file_is_refused(session, import_rows, tmp_path):
    import_rows()
    (tmp_path / "file").touch()

    with pytest.raises(OperatorError, match="cannot write to"):
        export_catalog(session, tmp_path / "file")
