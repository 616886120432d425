import logging
from functools import partial
from unittest.mock import Mock

import httpx
import pytest
from sqlalchemy import select

from castmark import worker
from castmark.catalog.repository import get_catalog_version
from castmark.errors import OperatorError
from castmark.sales.feed import download_feed
from castmark.sales.models import SaleRow
from tests.catalog.snapshots import build_importable_snapshot, build_page_row
from tests.factories import build_casting, build_catalog, build_release, insert_catalog
from tests.sales.files import format_sales_csv

ACCESS_TOKEN = "secret-token"
SNAPSHOT = build_importable_snapshot([build_page_row()])


@pytest.fixture
def feed_handler(session, monkeypatch):
    """The mock that answers the requests to SALES_FEED_URL."""
    insert_catalog(session, build_catalog([build_casting()], [build_release()]))
    handler = Mock(return_value=httpx.Response(200, text=format_sales_csv({})))
    transport = httpx.MockTransport(handler)
    monkeypatch.setattr(worker, "download_feed", partial(download_feed, transport=transport))
    monkeypatch.setenv("SALES_FEED_URL", f"https://feed.example/sales.csv?token={ACCESS_TOKEN}")
    return handler


@pytest.fixture
def download_snapshot(monkeypatch):
    mock = Mock(return_value=SNAPSHOT)
    monkeypatch.setattr(worker, "download_snapshot", mock)
    return mock


def test_beat_schedules_both_tasks():
    scheduled_tasks = {entry["task"] for entry in worker.app.conf.beat_schedule.values()}

    assert scheduled_tasks == {name for name in worker.app.tasks if name.startswith("castmark")}


def test_feed_task_stores_the_sales_of_the_feed(feed_handler, session):
    worker.import_sales_feed.apply()

    assert session.scalars(select(SaleRow.id)).all() == ["1001"]


@pytest.mark.parametrize("failure", [httpx.Response(503), httpx.ReadTimeout("timed out")])
def test_feed_task_retries_a_failed_download(feed_handler, session, failure):
    feed_handler.side_effect = [failure, feed_handler.return_value]

    worker.import_sales_feed.apply()

    assert session.scalars(select(SaleRow.id)).all() == ["1001"]


def test_feed_task_fails_after_the_last_retry(feed_handler):
    feed_handler.return_value = httpx.Response(503)

    result = worker.import_sales_feed.apply()

    assert result.failed()
    assert feed_handler.call_count == 1 + worker.MAX_RETRY_COUNT


def test_log_omits_the_feed_url(feed_handler, caplog):
    caplog.set_level(logging.INFO)
    feed_handler.return_value = httpx.Response(403)

    worker.import_sales_feed.apply()

    assert "HTTP status 403" in caplog.text
    assert ACCESS_TOKEN not in caplog.text


def test_feed_task_does_nothing_without_a_feed_url(feed_handler, monkeypatch):
    monkeypatch.delenv("SALES_FEED_URL")

    assert worker.import_sales_feed.apply().successful()
    feed_handler.assert_not_called()


def test_catalog_task_imports_the_downloaded_snapshot(download_snapshot, session):
    worker.refresh_catalog.apply()

    assert get_catalog_version(session) == 1


def test_catalog_task_retries_a_failed_download(download_snapshot, session):
    download_snapshot.side_effect = [OperatorError("cannot read the wiki"), SNAPSHOT]

    worker.refresh_catalog.apply()

    assert get_catalog_version(session) == 1
