import csv
from pathlib import Path

import pytest

from castmark.catalog.colors import classify_color
from castmark.catalog.grouping import group_by
from castmark.sales.matching.classifier import TitleClassifier
from tests.factories import build_casting, build_catalog, build_release, insert_catalog


@pytest.fixture(scope="session")
def catalog():
    """The releases of fixtures/releases.csv. A release id is its toy number and color."""
    with (Path(__file__).parent / "fixtures" / "releases.csv").open(encoding="utf-8") as file:
        releases = [parse_release(row) for row in csv.DictReader(file)]
    castings = [
        build_casting(id=name, name=name, first_year=group[0].year)
        for name, group in group_by(releases, lambda release: release.casting_id).items()
    ]
    return build_catalog(castings, releases)


@pytest.fixture(scope="session")
def classifier(catalog):
    return TitleClassifier(catalog)


@pytest.fixture
def stored_catalog(session, catalog):
    insert_catalog(session, catalog)


def parse_release(row):
    return build_release(
        id=f"{row['toy_number']} {row['color']}",
        casting_id=row.pop("casting"),
        color_family=classify_color(row["color"]),
        **{column: value or None for column, value in row.items()},
    )
