"""Download of the wiki's year lists and casting pages into a snapshot directory."""

from collections.abc import Callable
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from castmark.catalog.completeness import check_snapshot_files
from castmark.catalog.snapshot import YEAR_LIST_PAGE, Snapshot, write_snapshot
from castmark.catalog.wiki.client import BATCH_SIZE, WikiClient, WikiPage
from castmark.catalog.wiki.pages import (
    INFOBOX_TEMPLATE_NAME,
    find_list_year,
    parse_casting,
    parse_casting_rows,
    parse_year_list_rows,
)
from castmark.errors import OperatorError
from castmark.settings import Settings

FIRST_LIST_YEAR = 1968
REQUEST_TIMEOUT_SECONDS = 60

# Receives the number of completed pages and the total number of pages.
ProgressCallback = Callable[[int, int], None]


def download_snapshot(
    output_directory: Path,
    *,
    report_progress: ProgressCallback | None = None,
    transport: httpx.BaseTransport | None = None,
) -> Snapshot:
    """Download the wiki at WIKI_API_URL, write its snapshot to `output_directory` and return it.

    A failure raises OperatorError and leaves an existing snapshot unchanged.
    """
    try:
        output_directory.mkdir(parents=True, exist_ok=True)
        # Created first, so that an unwritable `output_directory` fails before any request.
        with TemporaryDirectory(prefix=".download-", dir=output_directory) as staging_directory:
            snapshot = _fetch_snapshot(Settings(), report_progress, transport)
            check_snapshot_files(snapshot)
            write_snapshot(snapshot, Path(staging_directory))
            for path in sorted(Path(staging_directory).iterdir()):
                path.replace(output_directory / path.name)
    except OSError as error:
        raise OperatorError(
            f"cannot write the snapshot to {output_directory} ({error.strerror})."
        ) from error
    return snapshot


def _fetch_snapshot(
    settings: Settings,
    report_progress: ProgressCallback | None,
    transport: httpx.BaseTransport | None,
) -> Snapshot:
    snapshot = Snapshot(rows=[], castings=[])
    image_base_url = str(settings.wiki_image_base_url).rstrip("/")
    with httpx.Client(
        headers={"User-Agent": settings.wiki_user_agent},
        timeout=REQUEST_TIMEOUT_SECONDS,
        follow_redirects=True,
        transport=transport,
    ) as http_client:
        client = WikiClient(http_client, str(settings.wiki_api_url))
        titles = _list_page_titles(client)
        for start_index in range(0, len(titles), BATCH_SIZE):
            batch = titles[start_index : start_index + BATCH_SIZE]
            for page in sorted(client.fetch_pages(batch), key=lambda page: page.title):
                _append_page(snapshot, page, image_base_url)
            if report_progress:
                report_progress(start_index + len(batch), len(titles))
    # The year lists come last, so that check_snapshot_files detects a truncated copy of the file.
    snapshot.rows.sort(key=lambda row: row.year if row.page_kind == YEAR_LIST_PAGE else "")
    return snapshot


def _list_page_titles(client: WikiClient) -> list[str]:
    # The list of a model year appears during the preceding calendar year.
    last_list_year = datetime.now(UTC).year + 1
    years = range(FIRST_LIST_YEAR, last_list_year + 1)
    casting_titles = client.list_transcluding_titles(f"Template:{INFOBOX_TEMPLATE_NAME}")
    return sorted({*casting_titles, *(f"List of {year} Hot Wheels" for year in years)})


def _append_page(snapshot: Snapshot, page: WikiPage, image_base_url: str) -> None:
    if year := find_list_year(page):
        snapshot.rows.extend(parse_year_list_rows(page, year, image_base_url))
    elif rows := parse_casting_rows(page, image_base_url):
        snapshot.castings.append(parse_casting(page))
        snapshot.rows.extend(rows)
