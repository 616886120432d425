"""Catalog routes."""

import gzip
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager
from io import BytesIO
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, HTTPException, Query, Request, Response, status
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from castmark.catalog.delta_cache import CompressedDelta, DeltaCache
from castmark.catalog.repository import get_catalog_version
from castmark.catalog.schemas import CatalogDelta
from castmark.schemas import ErrorReply

# A phone revalidates on each request. A shared cache may serve a reply for five minutes.
CACHE_CONTROL = "public, max-age=0, s-maxage=300"
CHUNK_SIZE_BYTES = 256 * 1024
JSON_MEDIA_TYPE = "application/json"


@asynccontextmanager
async def manage_delta_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.delta_cache = DeltaCache()
    yield


router = APIRouter(tags=["catalog"], lifespan=manage_delta_cache)


def read_current_version(request: Request) -> int:
    """Use a session of its own, whose connection is released before the request waits."""
    with Session(request.app.state.engine) as session:
        return get_catalog_version(session)


@router.get(
    "/catalog/delta",
    response_model=CatalogDelta,
    responses={
        304: {"description": "The reply has the ETag that If-None-Match names."},
        409: {"model": ErrorReply, "description": "`from` is newer than the server's catalog."},
    },
)
async def get_catalog_delta(
    request: Request,
    from_version: Annotated[int, Query(alias="from", ge=0)],
    current_version: Annotated[int, Depends(read_current_version)],
) -> Response:
    """Return the records changed after version `from`. Version 0 returns the whole catalog."""
    if from_version > current_version:
        raise HTTPException(
            status.HTTP_409_CONFLICT,
            f"from={from_version} is greater than the current catalog version {current_version}.",
        )
    cache: DeltaCache = request.app.state.delta_cache
    delta = await cache.get_delta(request.app.state.engine, from_version, current_version)
    return _build_response(request, delta)


def _build_response(request: Request, delta: CompressedDelta) -> Response:
    headers = {"ETag": delta.etag, "Cache-Control": CACHE_CONTROL, "Vary": "Accept-Encoding"}
    if delta.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(delta.gzip_body, headers=headers, media_type=JSON_MEDIA_TYPE)
    chunks = _decompress_chunks(delta.gzip_body)
    return StreamingResponse(chunks, headers=headers, media_type=JSON_MEDIA_TYPE)


def _decompress_chunks(gzip_body: bytes) -> Iterator[bytes]:
    with gzip.open(BytesIO(gzip_body)) as file:
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk
