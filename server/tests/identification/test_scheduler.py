import asyncio
import threading
import time
from contextlib import asynccontextmanager

import pytest

from castmark.identification.scheduler import OverloadError, ScanScheduler

pytestmark = pytest.mark.anyio


@asynccontextmanager
async def occupy_worker(scheduler):
    release_event = threading.Event()
    task = asyncio.create_task(scheduler.run_scan(lambda _: release_event.wait()))
    await asyncio.sleep(0)
    try:
        yield
    finally:
        release_event.set()
        await task


async def test_scan_runs_outside_the_event_loop_thread():
    scheduler = ScanScheduler(concurrency=1, queue_size=0, timeout_seconds=60)
    assert await scheduler.run_scan(lambda _: threading.get_ident()) != threading.get_ident()


async def test_full_queue_rejects_a_scan():
    scheduler = ScanScheduler(concurrency=1, queue_size=0, timeout_seconds=60)
    async with occupy_worker(scheduler):
        with pytest.raises(OverloadError, match="queue is full"):
            await scheduler.run_scan(lambda _: None)


async def test_queued_scan_is_rejected_after_its_timeout():
    scheduler = ScanScheduler(concurrency=1, queue_size=1, timeout_seconds=0.01)
    async with occupy_worker(scheduler):
        with pytest.raises(OverloadError, match="timed out"):
            await scheduler.run_scan(lambda _: None)


async def test_deadline_includes_the_wait_in_the_queue():
    scheduler = ScanScheduler(concurrency=1, queue_size=1, timeout_seconds=60)
    async with occupy_worker(scheduler):
        task = asyncio.create_task(scheduler.run_scan(lambda deadline: deadline))
        await asyncio.sleep(0)
        queued_time = time.monotonic()
    assert (await task).monotonic_time <= queued_time + 60


async def test_failed_scan_releases_its_worker():
    scheduler = ScanScheduler(concurrency=1, queue_size=0, timeout_seconds=60)
    with pytest.raises(ZeroDivisionError):
        await scheduler.run_scan(lambda _: 1 / 0)
    assert await scheduler.run_scan(lambda _: "result") == "result"
