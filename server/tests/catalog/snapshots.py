"""Snapshot records with default values, for tests."""

from castmark.catalog.snapshot import Snapshot, SnapshotCasting, SnapshotRow

SUPRA = "'82 Toyota Supra"


def build_page_row(**overrides):
    defaults = {"casting_page": SUPRA, "year": "2023", "toy_number": "HKG87", "color": "Red"}
    return SnapshotRow("casting", **defaults | overrides)


def build_list_row(**overrides):
    defaults = {"casting_page": SUPRA, "year": "2023", "toy_number": "HKG87"}
    return SnapshotRow("year_list", **defaults | overrides)


def build_super_rows(**overrides):
    """Build the casting page row and the year list row of a Super."""
    values = {"toy_number": "HKL08"} | overrides
    return [
        build_page_row(color="Spectraflame Red", notes="Super Treasure Hunt", **values),
        build_list_row(series="HW: The '80s\nSuper Treasure Hunt", **values),
    ]


def build_snapshot(rows, castings=()):
    """Build a snapshot that has a casting for each casting page of `rows`."""
    titles = {row.casting_page for row in rows if row.page_kind == "casting"}
    missing_titles = sorted(titles - {casting.title for casting in castings})
    return Snapshot(list(rows), [*castings, *map(SnapshotCasting, missing_titles)])


def build_importable_snapshot(rows, castings=()):
    """Add a Twin Mill of 1969, so that the snapshot has both kinds of page."""
    values = {"casting_page": "Twin Mill", "year": "1969", "toy_number": "6258"}
    return build_snapshot([*rows, build_page_row(**values), build_list_row(**values)], castings)
