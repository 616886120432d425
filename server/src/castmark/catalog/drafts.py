"""Normalized catalog records that have no id yet."""

from collections import Counter
from typing import NamedTuple

from castmark.catalog.types import ColorFamily, Line


class CastingDraft(NamedTuple):
    name: str
    first_year: int
    aliases: tuple[str, ...]
    casting_numbers: tuple[str, ...]


class ReleaseDraft(NamedTuple):
    casting_name: str
    year: int
    toy_number: str | None
    collector_number: str | None
    series: str | None
    line: Line
    color: str | None
    color_family: ColorFamily
    wheel_type: str | None
    base_codes: tuple[str, ...]
    image_url: str | None


class CatalogDraft(NamedTuple):
    castings: list[CastingDraft]
    releases: list[ReleaseDraft]
    skipped_row_counts: Counter[str]
