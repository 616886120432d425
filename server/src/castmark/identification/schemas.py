"""Request and reply models of POST /identify."""

from typing import Literal

from pydantic import Field

from castmark.schemas import ApiModel

MAX_SUGGESTION_COUNT = 5

ScanMode = Literal["card", "base"]

MatchReason = Literal[
    "toyNumber", "collectorNumber", "castingName", "castingNumber", "baseCode", "sameCasting"
]


class Suggestion(ApiModel):
    release_id: str
    casting: str
    year: int
    color: str | None
    toy_number: str | None
    thumbnail_url: str | None
    match_reason: MatchReason


class IdentifyReply(ApiModel):
    suggestions: list[Suggestion] = Field(max_length=MAX_SUGGESTION_COUNT)
