from datetime import UTC, datetime
from functools import partial

import httpx
import pytest
from typer.testing import CliRunner

from castmark.catalog.snapshot import read_snapshot
from castmark.catalog.wiki import command
from castmark.catalog.wiki.download import download_snapshot
from castmark.cli import cli
from castmark.errors import OperatorError

LIST_TITLE = "List of 2024 Hot Wheels"
LIST_WIKITEXT = "{|\n! Toy # !! Model Name\n|-\n| HTB11 || [[Comet]]\n|}"
CASTING_WIKITEXT = "{{casting|number=GHB11}}\n{|\n! Year !! Toy #\n|-\n| 2024 || HTB11\n|}"


class MockWiki:
    def __init__(self, pages):
        self.pages = pages
        self.requests = []
        self.forbidden_title = None
        self.transport = httpx.MockTransport(self.handle_request)

    def handle_request(self, request):
        self.requests.append(request)
        if request.url.params.get("eititle") == "Template:Casting":
            records = [{"title": title} for title in self.pages if "{{casting" in self.pages[title]]
            return httpx.Response(200, json={"query": {"embeddedin": records}})
        titles = request.url.params["titles"].split("|")
        if len(titles) > 50:
            return httpx.Response(200, json={"error": {"code": "toomanyvalues", "info": ""}})
        if self.forbidden_title in titles:
            return httpx.Response(403)
        records = [self.build_page_record(title) for title in titles]
        return httpx.Response(200, json={"query": {"pages": records}})

    def build_page_record(self, title):
        if title not in self.pages:
            return {"title": title, "missing": True}
        return {"title": title, "revisions": [{"slots": {"main": {"content": self.pages[title]}}}]}


@pytest.fixture
def wiki():
    return MockWiki({"Comet": CASTING_WIKITEXT, LIST_TITLE: LIST_WIKITEXT})


def read_files(directory):
    return {path.name: path.read_bytes() for path in directory.iterdir()}


def test_snapshot_has_rows_of_casting_pages_and_year_lists(wiki, tmp_path):
    download_snapshot(tmp_path / "snapshot", transport=wiki.transport)

    rows = read_snapshot(tmp_path / "snapshot").rows
    assert [(row.page_kind, row.casting_page, row.year, row.toy_number) for row in rows] == [
        ("casting", "Comet", "2024", "HTB11"),
        ("year_list", "Comet", "2024", "HTB11"),
    ]


def test_year_lists_follow_all_casting_pages(wiki, tmp_path):
    wiki.pages["Zephyr"] = CASTING_WIKITEXT

    snapshot = download_snapshot(tmp_path, transport=wiki.transport)

    assert [row.page_kind for row in snapshot.rows] == ["casting", "casting", "year_list"]


def test_page_without_versions_is_not_a_casting(wiki, tmp_path):
    wiki.pages["Loop Track"] = "{{casting|number=HXR11}} A play set."

    snapshot = download_snapshot(tmp_path, transport=wiki.transport)

    assert [casting.title for casting in snapshot.castings] == ["Comet"]


def test_list_of_the_next_year_is_downloaded(wiki, tmp_path):
    next_year = str(datetime.now(UTC).year + 1)
    wiki.pages[f"List of {next_year} Hot Wheels"] = LIST_WIKITEXT

    snapshot = download_snapshot(tmp_path, transport=wiki.transport)

    assert next_year in {row.year for row in snapshot.rows}


def test_titles_beyond_the_api_limit_are_requested_in_batches(wiki, tmp_path):
    wiki.pages |= {f"Meteor {index}": CASTING_WIKITEXT for index in range(120)}

    snapshot = download_snapshot(tmp_path, transport=wiki.transport)

    assert len(snapshot.castings) == 121


def test_progress_is_reported_after_each_batch(wiki, tmp_path):
    reports = []

    download_snapshot(
        tmp_path, report_progress=lambda *counts: reports.append(counts), transport=wiki.transport
    )

    total_count = reports[0][1]
    assert reports == [(50, total_count), (total_count, total_count)]


def test_requests_use_the_settings(wiki, tmp_path, monkeypatch):
    monkeypatch.setenv("WIKI_API_URL", "https://wiki.example/api.php")
    monkeypatch.setenv("WIKI_USER_AGENT", "Castmark/1.0 (operator@example.com)")

    download_snapshot(tmp_path, transport=wiki.transport)

    assert {(request.url.host, request.headers["User-Agent"]) for request in wiki.requests} == {
        ("wiki.example", "Castmark/1.0 (operator@example.com)")
    }


def test_failed_request_leaves_the_existing_snapshot_unchanged(wiki, tmp_path):
    download_snapshot(tmp_path, transport=wiki.transport)
    expected_files = read_files(tmp_path)
    wiki.pages["Asteroid"] = CASTING_WIKITEXT
    wiki.forbidden_title = LIST_TITLE

    with pytest.raises(OperatorError, match="HTTP status 403"):
        download_snapshot(tmp_path, transport=wiki.transport)
    assert read_files(tmp_path) == expected_files


@pytest.mark.parametrize(("title", "page_kind"), [("Comet", "casting"), (LIST_TITLE, "year_list")])
def test_download_without_one_page_kind_writes_nothing(wiki, tmp_path, title, page_kind):
    del wiki.pages[title]

    with pytest.raises(OperatorError, match=f"no row of page_kind {page_kind}"):
        download_snapshot(tmp_path, transport=wiki.transport)
    assert read_files(tmp_path) == {}


def test_unwritable_output_directory_fails_before_any_request(wiki, tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(OperatorError, match="cannot write the snapshot"):
        download_snapshot(tmp_path / "file", transport=wiki.transport)
    assert wiki.requests == []


def test_command_prints_the_record_counts(wiki, tmp_path, monkeypatch):
    wiki.pages["Meteor"] = CASTING_WIKITEXT
    download_from_mock = partial(download_snapshot, transport=wiki.transport)
    monkeypatch.setattr(command, "download_snapshot", download_from_mock)

    result = CliRunner().invoke(cli, ["catalog", "download", str(tmp_path)])

    assert result.stdout == f"Wrote 3 rows and 2 castings to {tmp_path}.\n"
