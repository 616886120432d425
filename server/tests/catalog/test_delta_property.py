"""Any version plus its delta equals a fresh export."""

import json

from fastapi import FastAPI
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel
from sqlalchemy import delete

from castmark.catalog.export import export_catalog
from castmark.catalog.models import CastingRow, CatalogVersionRow, ChaseEntryRow, ReleaseRow
from castmark.catalog.repository import get_catalog_version, load_delta
from castmark.catalog.router import router
from castmark.catalog.types import CHASE_KIND_BY_LINE
from tests.catalog.exports import read_exported_tables
from tests.catalog.snapshots import build_list_row, build_page_row

KEY_BY_TABLE = {"castings": "id", "releases": "id", "chaseEntries": "releaseId"}
JSON_COLUMNS = {"aliases", "base_codes"}

# Few distinct values make consecutive snapshots overlap, so that releases change and return.
SHARED_CELLS = {
    "casting_page": st.sampled_from(["Deora", "Deora II", "Huracán"]),
    "year": st.sampled_from(["2023", "2024"]),
    "toy_number": st.sampled_from(["", "HKG87", "HKL08"]),
    "series": st.sampled_from(["", "HW Dirt", "Treasure Hunts", "Super Treasure Hunts"]),
}
PAGE_ROWS = st.builds(
    build_page_row,
    color=st.sampled_from(["", "Red", "Spectraflame Red"]),
    notes=st.sampled_from(["", "Base code: S08"]),
    **SHARED_CELLS,
)
LIST_ROWS = st.builds(build_list_row, listed_name=st.sampled_from(["", "Alias"]), **SHARED_CELLS)
HISTORIES = st.lists(st.lists(PAGE_ROWS | LIST_ROWS, max_size=8), min_size=2, max_size=4)

# Each example clears the tables itself.
database_settings = settings(
    max_examples=25,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def clear_catalog(session):
    for model in (ChaseEntryRow, ReleaseRow, CastingRow, CatalogVersionRow):
        session.execute(delete(model))
    session.commit()


def export_records(session, output_directory):
    """Export the catalog and return its records in the delta's shape, by table and key."""
    export_catalog(session, output_directory)
    records = {}
    for table_name, rows in read_exported_tables(output_directory).items():
        table = to_camel(table_name)
        for row in rows:
            record = {
                to_camel(column): json.loads(value) if column in JSON_COLUMNS else value
                for column, value in row.items()
            }
            records[table, record[KEY_BY_TABLE[table]]] = record
    return records


def apply_delta(records, delta):
    """Apply `delta` as the app does: upsert every record, and delete the retired chase entries."""
    result = dict(records)
    for table, key in KEY_BY_TABLE.items():
        for record in delta[table]:
            record.pop("castingNumbers", None)
            result[table, record[key]] = record
            if table == "chaseEntries" and record.pop("isRetired"):
                del result[table, record[key]]
    return result


@database_settings
@given(history=HISTORIES)
def test_any_version_plus_its_delta_equals_a_fresh_export(
    engine, session, import_rows, tmp_path, history
):
    clear_catalog(session)
    records_by_version = {0: {}}
    for rows in history:
        import_rows(*rows)
        records_by_version[get_catalog_version(session)] = export_records(session, tmp_path)
    expected = export_records(session, tmp_path)

    app = FastAPI()
    app.state.engine = engine
    app.include_router(router)
    with TestClient(app) as client:
        for version, records in records_by_version.items():
            delta = client.get("/catalog/delta", params={"from": version}).json()
            assert apply_delta(records, delta) == expected


@database_settings
@given(history=HISTORIES)
def test_repeating_any_import_changes_nothing(session, import_rows, history):
    clear_catalog(session)
    for rows in history:
        import_rows(*rows)
    expected = load_delta(session, 0)

    import_rows(*history[-1])

    assert load_delta(session, 0) == expected


@database_settings
@given(history=HISTORIES)
def test_active_release_has_a_chase_line_exactly_with_a_chase_entry(session, import_rows, history):
    clear_catalog(session)
    for rows in history:
        import_rows(*rows)

    catalog = load_delta(session, 0)

    assert {
        (entry.release_id, entry.year, entry.kind)
        for entry in catalog.chase_entries
        if not entry.is_retired
    } == {
        (release.id, release.year, CHASE_KIND_BY_LINE[release.line])
        for release in catalog.releases
        if release.line in CHASE_KIND_BY_LINE and not release.is_retired
    }
