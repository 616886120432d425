"""Catalog routes."""

from typing import Annotated

from fastapi import APIRouter, Query

from castmark.catalog.repository import load_delta
from castmark.catalog.schemas import CatalogDelta
from castmark.database import RequestSession

router = APIRouter(tags=["catalog"])


@router.get("/catalog/delta")
def get_catalog_delta(
    session: RequestSession, from_version: Annotated[int, Query(alias="from", ge=0)]
) -> CatalogDelta:
    """Return the records changed after version `from`. Version 0 returns the whole catalog."""
    return load_delta(session, from_version)
