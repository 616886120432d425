"""The Celery application, whose beat schedule refreshes the catalog and imports the sales feed."""

import logging
from pathlib import Path
from tempfile import TemporaryDirectory

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError

from castmark.catalog.commands import format_import_report
from castmark.catalog.importer import import_snapshot
from castmark.catalog.wiki.download import download_snapshot
from castmark.command_support import open_transaction
from castmark.errors import OperatorError
from castmark.sales.dates import get_utc_date
from castmark.sales.feed import download_feed
from castmark.sales.importing.importer import import_sales
from castmark.settings import Settings

MAX_RETRY_COUNT = 5
INITIAL_BACKOFF_SECONDS = 60

logger = logging.getLogger(__name__)
# At level INFO, httpx logs each URL, and SALES_FEED_URL can contain an access token.
logging.getLogger("httpx").setLevel(logging.WARNING)

app = Celery("castmark", broker=Settings().celery_broker_url)

register_retrying_task = app.task(
    autoretry_for=(OperatorError, OperationalError),
    max_retries=MAX_RETRY_COUNT,
    retry_backoff=INITIAL_BACKOFF_SECONDS,
)


@register_retrying_task
def refresh_catalog() -> None:
    with TemporaryDirectory() as directory:
        snapshot = download_snapshot(Path(directory))
    with open_transaction() as session:
        report = import_snapshot(session, snapshot)
    logger.info("%s", format_import_report(report))


@register_retrying_task
def import_sales_feed() -> None:
    feed_url = Settings().sales_feed_url
    if feed_url is None:
        logger.info("SALES_FEED_URL is not set, so no sales were imported.")
        return
    with TemporaryDirectory() as directory:
        path = Path(directory) / "sales.csv"
        download_feed(str(feed_url), path)
        with open_transaction() as session:
            summary = import_sales(session, path, get_utc_date())
    logger.info("%s", summary.format_text())


app.conf.beat_schedule = {
    "refresh-catalog": {"task": refresh_catalog.name, "schedule": crontab(hour=3, minute=0)},
    "import-sales-feed": {"task": import_sales_feed.name, "schedule": crontab(minute=30)},
}
