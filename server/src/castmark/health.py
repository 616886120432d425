"""Readiness route."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from castmark.database import RequestSession
from castmark.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: RequestSession) -> Health:
    """Report that the server has started and that PostgreSQL answers."""
    session.execute(select(1))
    return Health(status="ok")
