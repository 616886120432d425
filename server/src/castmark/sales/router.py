"""Price routes."""

import json
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Query, Request, Response
from pydantic import StringConstraints

from castmark.sales.dates import get_utc_date
from castmark.sales.repository import load_recent_sales_json
from castmark.sales.schemas import BatchPricesReply, PricesReply
from castmark.schemas import ErrorReply

MAX_BATCH_SIZE = 100
CACHE_HEADERS = {"Cache-Control": "public, max-age=300"}

# The pattern excludes NUL, which PostgreSQL rejects in text parameters.
ReleaseId = Annotated[str, StringConstraints(max_length=300, pattern=r"^[^\x00]+$")]

router = APIRouter(tags=["prices"])


@router.get(
    "/prices/{releaseId}",
    response_model=PricesReply,
    responses={HTTPStatus.NOT_FOUND: {"model": ErrorReply, "description": "Unknown release"}},
)
def get_prices(
    request: Request, release_id: Annotated[ReleaseId, Path(alias="releaseId")]
) -> Response:
    """Return the release's clean sales of the last 180 days, newest first."""
    sales_json = _load_sales_json(request, [release_id]).get(release_id)
    if sales_json is None:
        raise HTTPException(HTTPStatus.NOT_FOUND, "releaseId is not in the catalog.")
    return _build_response(f'{{"sales":{sales_json}}}')


@router.get("/prices", response_model=BatchPricesReply)
def get_batch_prices(
    request: Request,
    release_ids: Annotated[
        list[ReleaseId], Query(alias="releaseId", min_length=1, max_length=MAX_BATCH_SIZE)
    ],
) -> Response:
    """Return the clean sales of the last 180 days for each release. Unknown ids are omitted."""
    sales_json_by_release_id = _load_sales_json(request, release_ids)
    entries = ",".join(
        f'{{"releaseId":{json.dumps(release_id)},"sales":{sales_json}}}'
        for release_id, sales_json in sales_json_by_release_id.items()
    )
    return _build_response(f'{{"releases":[{entries}]}}')


def _load_sales_json(request: Request, release_ids: list[str]) -> dict[str, str]:
    return load_recent_sales_json(request.app.state.engine, release_ids, get_utc_date())


def _build_response(content: str) -> Response:
    return Response(content, media_type="application/json", headers=CACHE_HEADERS)
