"""In-memory lookup tables over the releases that are not retired."""

from collections import defaultdict
from dataclasses import dataclass

from castmark.catalog.schemas import Casting, CatalogDelta, Release
from castmark.catalog.text import get_printed_toy_number
from castmark.identification.codes import find_fractions
from castmark.identification.names import NameIndex


@dataclass(frozen=True)
class CatalogIndex:
    version: int
    casting_by_id: dict[str, Casting]
    releases_by_casting_id: dict[str, list[Release]]
    # The keys are toy numbers as cards print them.
    releases_by_toy_number: dict[str, list[Release]]
    releases_by_collector_number: dict[tuple[int, int], list[Release]]
    casting_ids_by_casting_number: dict[str, list[str]]
    names: NameIndex


def build_catalog_index(catalog: CatalogDelta) -> CatalogIndex:
    releases_by_casting_id = defaultdict(list)
    releases_by_toy_number = defaultdict(list)
    releases_by_collector_number = defaultdict(list)
    for release in catalog.releases:
        if release.is_retired:
            continue
        releases_by_casting_id[release.casting_id].append(release)
        if release.toy_number:
            releases_by_toy_number[get_printed_toy_number(release.toy_number)].append(release)
        for fraction in find_fractions(release.collector_number or ""):
            releases_by_collector_number[fraction].append(release)

    castings = [casting for casting in catalog.castings if casting.id in releases_by_casting_id]
    casting_ids_by_casting_number = defaultdict(list)
    for casting in castings:
        for casting_number in casting.casting_numbers:
            casting_ids_by_casting_number[casting_number].append(casting.id)

    return CatalogIndex(
        version=catalog.version,
        casting_by_id={casting.id: casting for casting in castings},
        releases_by_casting_id=dict(releases_by_casting_id),
        releases_by_toy_number=dict(releases_by_toy_number),
        releases_by_collector_number=dict(releases_by_collector_number),
        casting_ids_by_casting_number=dict(casting_ids_by_casting_number),
        names=NameIndex(castings, catalog.releases),
    )
