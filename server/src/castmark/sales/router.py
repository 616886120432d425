"""Price routes."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Query, Response
from pydantic import StringConstraints

from castmark.database import RequestSession
from castmark.sales.dates import get_utc_date
from castmark.sales.repository import load_recent_sales
from castmark.sales.schemas import BatchPricesReply, PricesReply, ReleaseSales
from castmark.schemas import ErrorReply

MAX_BATCH_SIZE = 100
CACHE_HEADERS = {"Cache-Control": "public, max-age=300"}

# The pattern excludes NUL, which PostgreSQL rejects in text parameters.
ReleaseId = Annotated[str, StringConstraints(max_length=300, pattern=r"^[^\x00]+$")]

router = APIRouter(tags=["prices"])


@router.get(
    "/prices/{releaseId}",
    responses={HTTPStatus.NOT_FOUND: {"model": ErrorReply, "description": "Unknown release"}},
)
def get_prices(
    session: RequestSession,
    response: Response,
    release_id: Annotated[ReleaseId, Path(alias="releaseId")],
) -> PricesReply:
    """Return the release's clean sales of the last 180 days, newest first."""
    sales = load_recent_sales(session, [release_id], get_utc_date()).get(release_id)
    if sales is None:
        raise HTTPException(HTTPStatus.NOT_FOUND, "releaseId is not in the catalog.")
    response.headers.update(CACHE_HEADERS)
    return PricesReply(sales=sales)


@router.get("/prices")
def get_batch_prices(
    session: RequestSession,
    response: Response,
    release_ids: Annotated[
        list[ReleaseId], Query(alias="releaseId", min_length=1, max_length=MAX_BATCH_SIZE)
    ],
) -> BatchPricesReply:
    """Return the clean sales of the last 180 days for each release. Unknown ids are omitted."""
    sales_by_release = load_recent_sales(session, release_ids, get_utc_date())
    response.headers.update(CACHE_HEADERS)
    return BatchPricesReply(
        releases=[
            ReleaseSales(release_id=release_id, sales=sales)
            for release_id, sales in sales_by_release.items()
        ]
    )
