"""Catalog records, as the delta route returns them and as the other packages read them."""

from castmark.catalog.types import ChaseKind, ColorFamily, Line
from castmark.schemas import ApiModel


class Casting(ApiModel):
    id: str
    name: str
    first_year: int
    aliases: list[str]
    casting_numbers: list[str]


class Release(ApiModel):
    id: str
    casting_id: str
    year: int
    toy_number: str | None
    collector_number: str | None
    series: str | None
    line: Line
    color: str | None
    color_family: ColorFamily
    wheel_type: str | None
    base_codes: list[str]
    image_url: str | None
    is_retired: bool


class ChaseEntry(ApiModel):
    release_id: str
    year: int
    kind: ChaseKind
    is_retired: bool


class CatalogDelta(ApiModel):
    """The records changed after the requested version, up to and including `version`."""

    version: int
    castings: list[Casting]
    releases: list[Release]
    chase_entries: list[ChaseEntry]
