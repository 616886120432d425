"""Identification route."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from functools import partial
from typing import Annotated, Any

from fastapi import APIRouter, FastAPI, File, Form, HTTPException, Request, UploadFile
from fastapi.concurrency import run_in_threadpool
from starlette.formparsers import MultiPartParser

from castmark.identification.scheduler import OverloadError, ScanScheduler
from castmark.identification.schemas import IdentifyReply, ScanMode
from castmark.identification.upload import (
    MAX_UPLOAD_BYTES,
    SIZE_LIMIT_MESSAGE,
    InvalidImageError,
    open_jpeg,
)
from castmark.schemas import ErrorReply

RETRY_AFTER_SECONDS = 3

# Starlette moves an upload above this size to a temporary file. No accepted body is that large.
MultiPartParser.spool_max_size = MAX_UPLOAD_BYTES

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    400: {"model": ErrorReply, "description": "The form or the JPEG is truncated or corrupt."},
    413: {
        "model": ErrorReply,
        "description": f"The body exceeds {MAX_UPLOAD_BYTES} bytes, or the {SIZE_LIMIT_MESSAGE}.",
        # Starlette rejects an excessive Content-Length in plain text.
        "content": {"text/plain": {"schema": {"type": "string"}}},
    },
    415: {"model": ErrorReply, "description": "The image is not a JPEG."},
    503: {
        "model": ErrorReply,
        "description": "The server is overloaded or its database is unavailable.",
        "headers": {"Retry-After": {"description": "Seconds", "schema": {"type": "integer"}}},
    },
}


@asynccontextmanager
async def manage_identifier(app: FastAPI) -> AsyncIterator[None]:
    # Imported here so that the operator commands do not load OpenCV and ONNX Runtime.
    from castmark.identification.service import Identifier

    settings = app.state.settings
    app.state.identifier = await run_in_threadpool(
        Identifier, app.state.engine, settings.identify_thread_count
    )
    app.state.scan_scheduler = ScanScheduler(
        settings.identify_concurrency,
        settings.identify_queue_size,
        settings.identify_timeout_seconds,
    )
    with closing(app.state.scan_scheduler):
        yield


router = APIRouter(
    tags=["identification"], lifespan=manage_identifier, max_body_size=MAX_UPLOAD_BYTES
)


@router.post("/identify", responses=ERROR_RESPONSES)
async def identify_photo(
    request: Request,
    image: Annotated[UploadFile, File(description="A JPEG photo. It is never stored.")],
    mode: Annotated[ScanMode, Form()],
) -> IdentifyReply:
    """Suggest the releases that match a photo of a card or of a loose car's base, best first."""
    state = request.app.state
    try:
        jpeg = await run_in_threadpool(open_jpeg, await image.read())
        suggestions = await state.scan_scheduler.run_scan(
            partial(state.identifier.identify_photo, jpeg, mode)
        )
    except InvalidImageError as error:
        raise HTTPException(error.status_code, str(error)) from error
    except OverloadError as error:
        raise HTTPException(503, str(error), {"Retry-After": str(RETRY_AFTER_SECONDS)}) from error
    return IdentifyReply(suggestions=suggestions)
