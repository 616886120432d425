"""In-memory cache of compressed catalog deltas."""

import asyncio
import gzip
from hashlib import blake2b
from typing import NamedTuple

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from castmark.catalog.repository import load_delta_json

MAX_CACHED_DELTA_COUNT = 64
GZIP_LEVEL = 6


class CompressedDelta(NamedTuple):
    gzip_body: bytes
    etag: str


class DeltaCache:
    """Builds one delta at a time. A waiting request holds no thread and no connection."""

    def __init__(self) -> None:
        self._deltas: dict[tuple[int, int], CompressedDelta] = {}
        self._build_lock = asyncio.Lock()

    async def get_delta(
        self, engine: Engine, from_version: int, current_version: int
    ) -> CompressedDelta:
        """Return the delta from `from_version` to `current_version` or to a newer version."""
        key = (from_version, current_version)
        if key in self._deltas:
            return self._deltas[key]
        async with self._build_lock:
            if key not in self._deltas:
                self._deltas[key] = await run_in_threadpool(_build_delta, engine, from_version)
            if len(self._deltas) > MAX_CACHED_DELTA_COUNT:
                oldest_key = next(iter(self._deltas))
                del self._deltas[oldest_key]
            return self._deltas[key]


def _build_delta(engine: Engine, from_version: int) -> CompressedDelta:
    with Session(engine) as session:
        body = load_delta_json(session, from_version).encode()
    # The ETag is weak because the compressed and the uncompressed reply share it.
    etag = f'W/"{blake2b(body, digest_size=16).hexdigest()}"'
    return CompressedDelta(gzip.compress(body, GZIP_LEVEL, mtime=0), etag)
