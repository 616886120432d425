"""Bounded execution of scans outside the event loop."""

import asyncio
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import TypeVar

Result = TypeVar("Result")

# The rest of the timeout is reserved for OCR, so that overload is never reported as "no match".
MAX_QUEUE_WAIT_FRACTION = 0.6


class OverloadError(Exception):
    """The scan did not start because every worker was busy."""


@dataclass(frozen=True)
class Deadline:
    monotonic_time: float

    def get_remaining_seconds(self) -> float:
        return self.monotonic_time - time.monotonic()


class ScanScheduler:
    """Runs `concurrency` scans at a time in worker threads, with at most `queue_size` waiting."""

    def __init__(self, concurrency: int, queue_size: int, timeout_seconds: float) -> None:
        self._executor = ThreadPoolExecutor(concurrency, thread_name_prefix="scan")
        self._idle_workers = asyncio.Semaphore(concurrency)
        self._queue_size = queue_size
        self._waiting_count = 0
        self._timeout_seconds = timeout_seconds

    async def run_scan(self, scan: Callable[[Deadline], Result]) -> Result:
        """Call `scan` with a deadline that includes its wait in the queue."""
        deadline = Deadline(time.monotonic() + self._timeout_seconds)
        await self._acquire_worker()
        try:
            return await asyncio.wrap_future(self._executor.submit(scan, deadline))
        finally:
            self._idle_workers.release()

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)

    async def _acquire_worker(self) -> None:
        if self._idle_workers.locked() and self._waiting_count >= self._queue_size:
            raise OverloadError("the identification queue is full")
        self._waiting_count += 1
        try:
            async with asyncio.timeout(self._timeout_seconds * MAX_QUEUE_WAIT_FRACTION):
                await self._idle_workers.acquire()
        except TimeoutError as error:
            raise OverloadError("the wait in the identification queue timed out") from error
        finally:
            self._waiting_count -= 1
