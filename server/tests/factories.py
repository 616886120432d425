"""Catalog records with default values, for tests."""

from castmark.catalog.models import CastingRow, CatalogVersionRow, ChaseEntryRow, ReleaseRow
from castmark.catalog.schemas import Casting, CatalogDelta, ChaseEntry, Release

CHASE_KIND_BY_LINE = {"treasureHunt": "TH", "superTreasureHunt": "STH"}


def build_casting(**overrides):
    defaults = {
        "id": "82-toyota-supra",
        "name": "'82 Toyota Supra",
        "first_year": 2019,
        "aliases": [],
        "casting_numbers": [],
    }
    return Casting(**defaults | overrides)


def build_release(**overrides):
    """Build a release whose id defaults to its toy number."""
    defaults = {
        "id": overrides.get("toy_number", "HKG87"),
        "casting_id": "82-toyota-supra",
        "year": 2023,
        "toy_number": "HKG87",
        "collector_number": None,
        "series": None,
        "line": "mainline",
        "color": "Red",
        "color_family": "red",
        "wheel_type": None,
        "base_codes": [],
        "image_url": None,
        "is_retired": False,
    }
    return Release(**defaults | overrides)


def build_catalog(castings, releases, version=1):
    """Build a catalog with a chase entry for each release of a chase line."""
    chase_entries = [
        ChaseEntry(release_id=release.id, year=release.year, kind=kind, is_retired=False)
        for release in releases
        if (kind := CHASE_KIND_BY_LINE.get(release.line))
    ]
    return CatalogDelta(
        version=version, castings=castings, releases=releases, chase_entries=chase_entries
    )


def insert_catalog(session, catalog):
    session.add(CatalogVersionRow(version=catalog.version))
    for model, records in [
        (CastingRow, catalog.castings),
        (ReleaseRow, catalog.releases),
        (ChaseEntryRow, catalog.chase_entries),
    ]:
        session.add_all(model(**record.model_dump(), version=catalog.version) for record in records)
        session.flush()
    session.commit()
