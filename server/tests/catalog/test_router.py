from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest

from castmark.catalog import delta_cache
from castmark.catalog.importer import import_snapshot
from castmark.catalog.repository import load_delta_json
from tests.catalog.snapshots import build_importable_snapshot, build_page_row, build_super_rows


@pytest.fixture(autouse=True)
def first_version(import_rows):
    return import_rows(*build_super_rows())


@pytest.fixture
def get_delta(client):
    return lambda from_version, headers=None: client.get(
        "/catalog/delta", params={"from": from_version}, headers=headers
    )


def test_version_zero_returns_everything(get_delta, first_version):
    delta = get_delta(0).json()

    assert {release["toyNumber"] for release in delta["releases"]} == {"HKL08", "6258"}
    assert delta["chaseEntries"] == [
        {"releaseId": first_version[0].id, "year": 2023, "kind": "STH", "isRetired": False}
    ]


def test_current_version_returns_an_empty_delta(get_delta):
    assert get_delta(1).json() == {"version": 1, "castings": [], "releases": [], "chaseEntries": []}


@pytest.mark.parametrize("from_version", [2, 10**30])
def test_future_version_is_a_conflict(get_delta, from_version):
    response = get_delta(from_version)

    assert response.status_code == 409
    assert "current catalog version 1" in response.json()["detail"]


@pytest.mark.parametrize("from_version", [-1, "latest", ""])
def test_invalid_version_is_rejected(get_delta, from_version):
    assert get_delta(from_version).status_code == 422


def test_reply_is_compressed(get_delta):
    assert get_delta(0, {"Accept-Encoding": "gzip"}).headers["Content-Encoding"] == "gzip"


def test_client_without_gzip_gets_the_same_json_uncompressed(get_delta):
    response = get_delta(0, {"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert response.json() == get_delta(0).json()


def test_matching_etag_returns_not_modified(get_delta):
    etag = get_delta(0).headers["ETag"]

    assert get_delta(0, {"If-None-Match": etag}).status_code == 304


def test_import_invalidates_the_cached_reply(get_delta, import_rows):
    etag = get_delta(1).headers["ETag"]

    import_rows(build_page_row(), *build_super_rows())

    assert get_delta(1, {"If-None-Match": etag}).json()["version"] == 2


def test_uncommitted_import_neither_blocks_nor_changes_the_reply(get_delta, session):
    import_snapshot(session, build_importable_snapshot([build_page_row(), *build_super_rows()]))

    delta = get_delta(0).json()

    assert (delta["version"], len(delta["releases"])) == (1, 2)


def test_concurrent_requests_build_the_delta_once(get_delta):
    with (
        patch.object(delta_cache, "load_delta_json", wraps=load_delta_json) as load_spy,
        ThreadPoolExecutor(20) as executor,
    ):
        status_codes = {response.status_code for response in executor.map(get_delta, [0] * 20)}

    assert (status_codes, load_spy.call_count) == ({200}, 1)
